/** Runs each import in a worker thread of its own, so that no file can stall or exhaust the server. */
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createNote, type ImportNote, type NoteCode } from '@catch/domain/imports/notes';
import pLimit from 'p-limit';
import { ProblemError } from '../http/problems';
import type { ImportJob, ImportResults, WorkerReply } from './import-jobs';

export type ImportRunner = <Job extends ImportJob>(job: Job) => Promise<ImportResults[Job['kind']]>;

const DEFAULT_LIMITS = {
  concurrency: 2,
  maxQueueLength: 16,
  heapMegabytes: 256,
  /** Below the app's 20 s, so that the admin learns the cause. */
  timeoutMs: 18_000,
};
type RunnerLimits = typeof DEFAULT_LIMITS;

const EXHAUSTION_ERROR_CODES: unknown[] = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];
const SIZE_NOTE_CODES: NoteCode[] = [
  'file_too_large',
  'unpacked_too_large',
  'too_many_cells',
  'too_many_rows',
  'too_many_columns',
  'too_many_questions',
  'too_many_choices',
  'file_too_complex',
];

export function createImportRunner(overrides: Partial<RunnerLimits> = {}): ImportRunner {
  const limits = { ...DEFAULT_LIMITS, ...overrides };
  const queue = pLimit(limits.concurrency);
  return async <Job extends ImportJob>(job: Job) => {
    if (queue.activeCount + queue.pendingCount >= limits.concurrency + limits.maxQueueLength) {
      throw new ProblemError('rate_limited', 'Too many imports are waiting.');
    }
    const reply = await queue(() => runWorker<ImportResults[Job['kind']]>(job, limits));
    if ('refusal' in reply) throw createRefusal(reply.refusal);
    return reply.result;
  };
}

export function createRefusal(note: ImportNote): ProblemError {
  const code = SIZE_NOTE_CODES.includes(note.code) ? 'too_large' : 'file_unreadable';
  return new ProblemError(code, note.message, { note });
}

async function runWorker<Result>(
  job: ImportJob,
  limits: RunnerLimits,
): Promise<WorkerReply<Result>> {
  const worker = new Worker(new URL('./import-worker.js', import.meta.url), {
    workerData: job,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: limits.heapMegabytes },
  });
  try {
    const [reply] = await once(worker, 'message', {
      signal: AbortSignal.timeout(limits.timeoutMs),
    });
    return reply as WorkerReply<Result>;
  } catch (error) {
    if (!EXHAUSTION_ERROR_CODES.includes((error as NodeJS.ErrnoException).code)) throw error;
    return { refusal: createNote('file_too_complex') };
  } finally {
    // Without a listener, an error during termination would end the server's process.
    await worker.on('error', () => {}).terminate();
  }
}
