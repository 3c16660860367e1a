/** The entry point of a worker thread, which runs one import job and exits. */
import { parentPort, workerData } from 'node:worker_threads';
import { ImportError } from './import-error';
import { executeJob, type ImportJob, type WorkerReply } from './import-jobs';

function sendReply(reply: WorkerReply<unknown>): void {
  parentPort?.postMessage(reply);
}

try {
  sendReply({ result: await executeJob(workerData as ImportJob) });
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  sendReply({ refusal: error.note });
}
