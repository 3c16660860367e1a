import { expect, it } from 'vitest';
import { createImportRunner } from './import-runner';

const JOB = { kind: 'sites', bytes: Buffer.from('Site\nGazi'), query: {} } as const;
const TOO_COMPLEX = { problem: { status: 413, note: { code: 'file_too_complex' } } };

it('ends a job at its timeout', async () => {
  await expect(createImportRunner({ timeoutMs: 1 })(JOB)).rejects.toMatchObject(TOO_COMPLEX);
});

it('ends a job that exceeds its heap', async () => {
  const job = { ...JOB, bytes: Buffer.from('\n'.repeat(1_500_000)) };
  await expect(createImportRunner({ heapMegabytes: 48 })(job)).rejects.toMatchObject(TOO_COMPLEX);
});

it('refuses a job while the queue is full', async () => {
  const runImport = createImportRunner({ concurrency: 1, maxQueueLength: 0, timeoutMs: 1 });
  const [, secondJob] = await Promise.allSettled([runImport(JOB), runImport(JOB)]);
  expect(secondJob).toMatchObject({ reason: { problem: { status: 429 } } });
});
