import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  EVICTION_DELAY_MS,
  ExportQueue,
  MAX_RUNNING,
  MAX_RUNNING_BY_ORGANISATION,
  MAX_WAITING_BY_ORGANISATION,
  QUEUE_TIMEOUT_MS,
} from './export-queue';

let queue: ExportQueue;

beforeEach(() => {
  vi.useFakeTimers();
  queue = new ExportQueue();
});
afterEach(() => void vi.useRealTimers());

/** The job runs until its controller is aborted. */
function submitJob(orgId: string) {
  const controller = new AbortController();
  const job = { state: 'waiting', controller };
  const run = () =>
    new Promise<void>((resolve) => {
      job.state = 'running';
      controller.signal.addEventListener('abort', () => resolve());
    });
  queue.runJob({ orgId, controller, run }).then(
    () => (job.state = 'ended'),
    () => (job.state = 'refused'),
  );
  return job;
}

function submitJobs(orgId: string, length: number) {
  return Array.from({ length }, () => submitJob(orgId));
}

function fillAllSlots() {
  return Array.from({ length: MAX_RUNNING }, (_, index) => submitJob(`org-${index}`));
}

test('an organisation at its limit waits, and delays no other', async () => {
  submitJobs('busy', MAX_RUNNING_BY_ORGANISATION);
  const jobs = [submitJob('busy'), submitJob('other')];
  await vi.advanceTimersByTimeAsync(0);
  expect(jobs).toMatchObject([{ state: 'waiting' }, { state: 'running' }]);
});

test('a free slot goes to an organisation that has none', async () => {
  const [oldestJob] = fillAllSlots();
  const jobs = [submitJob('org-1'), submitJob('other')];
  await vi.advanceTimersByTimeAsync(0);
  oldestJob!.controller.abort();
  await vi.advanceTimersByTimeAsync(0);
  expect(jobs).toMatchObject([{ state: 'waiting' }, { state: 'running' }]);
});

test('slow readers in every slot delay another organisation only until one is evicted', async () => {
  const slowJobs = fillAllSlots();
  const job = submitJob('other');
  await vi.advanceTimersByTimeAsync(EVICTION_DELAY_MS);
  expect(job.state).toBe('running');
  expect(slowJobs.filter(({ state }) => state === 'ended')).toEqual([slowJobs[0]]);
});

test('an organisation with a running export evicts nobody, and times out', async () => {
  const slowJobs = fillAllSlots();
  const job = submitJob('org-1');
  await vi.advanceTimersByTimeAsync(QUEUE_TIMEOUT_MS);
  expect(job.state).toBe('refused');
  expect(slowJobs.filter(({ state }) => state !== 'running')).toEqual([]);
});

test('a job past the waiting limit is refused at once', async () => {
  submitJobs('busy', MAX_RUNNING_BY_ORGANISATION + MAX_WAITING_BY_ORGANISATION);
  const job = submitJob('busy');
  await vi.advanceTimersByTimeAsync(0);
  expect(job.state).toBe('refused');
});

test('a job whose reader disconnects leaves the queue', async () => {
  fillAllSlots();
  const job = submitJob('other');
  job.controller.abort();
  await vi.advanceTimersByTimeAsync(EVICTION_DELAY_MS);
  expect(job.state).toBe('refused');
});
