/** Bounds the exports that run at once in this process, and shares them among organisations. */
import { SECOND_MS } from '@catch/domain/time';
import { ProblemError } from '../http/problems';

export const MAX_RUNNING = 6;
export const MAX_RUNNING_BY_ORGANISATION = 2;
export const MAX_WAITING_BY_ORGANISATION = 20;
/** After this wait, an organisation with no running export evicts the oldest one. */
export const EVICTION_DELAY_MS = 15 * SECOND_MS;
/** Below Power BI's and Excel's request timeout of 100 s. */
export const QUEUE_TIMEOUT_MS = 90 * SECOND_MS;
const RETRY_AFTER_SECONDS = 60;

export interface ExportJob {
  orgId: string;
  /** The queue aborts it to evict the job. `run` must settle soon after any abort. */
  controller: AbortController;
  run(): Promise<void>;
}

export class ExportQueue {
  /** Oldest first. */
  private readonly runningJobs = new Set<ExportJob>();
  /** Each waiting job, with the function that ends its wait. */
  private readonly waitingJobs = new Map<ExportJob, () => void>();

  async runJob(job: ExportJob): Promise<void> {
    if (countJobs(this.waitingJobs.keys(), job.orgId) >= MAX_WAITING_BY_ORGANISATION) {
      throw createBusyError();
    }
    try {
      await this.waitForSlot(job);
      await job.run();
    } finally {
      this.runningJobs.delete(job);
      this.startJobs();
    }
  }

  private async waitForSlot(job: ExportJob): Promise<void> {
    const { signal } = job.controller;
    signal.throwIfAborted();
    const evictionTimer = setInterval(() => this.evictFor(job), EVICTION_DELAY_MS);
    let queueTimer: NodeJS.Timeout | undefined;
    try {
      await new Promise<void>((resolve, reject) => {
        queueTimer = setTimeout(() => reject(createBusyError()), QUEUE_TIMEOUT_MS);
        signal.addEventListener('abort', () => reject(signal.reason));
        this.waitingJobs.set(job, resolve);
        this.startJobs();
      });
    } finally {
      clearInterval(evictionTimer);
      clearTimeout(queueTimer);
      this.waitingJobs.delete(job);
    }
  }

  /** Organisations with fewer running exports go first. */
  private startJobs(): void {
    for (let runningCount = 0; runningCount < MAX_RUNNING_BY_ORGANISATION; runningCount++) {
      for (const [job, start] of this.waitingJobs) {
        if (this.runningJobs.size >= MAX_RUNNING) return;
        if (countJobs(this.runningJobs, job.orgId) !== runningCount) continue;
        this.waitingJobs.delete(job);
        this.runningJobs.add(job);
        start();
      }
    }
  }

  private evictFor({ orgId }: ExportJob): void {
    if (countJobs(this.runningJobs, orgId) > 0) return;
    const oldestJob = [...this.runningJobs].find((job) => !job.controller.signal.aborted);
    oldestJob?.controller.abort(createBusyError());
  }
}

function countJobs(jobs: Iterable<ExportJob>, orgId: string): number {
  return [...jobs].filter((job) => job.orgId === orgId).length;
}

function createBusyError(): ProblemError {
  return new ProblemError('rate_limited', 'Too many exports are running.', {
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  });
}
