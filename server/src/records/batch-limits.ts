/** Bounds the work of one batch. A device halves a batch that is refused with 413. */
import type { RawUpload } from '@catch/domain/api/catch-record';
import { MAX_BATCH_SIZE, type RawBatch } from '@catch/domain/api/sync';
import { ProblemError } from '../http/problems';
import { listAnswerSets } from './references';

/** Applies after decompression. */
export const RECORDS_BODY_LIMIT_BYTES = 4 * 1024 * 1024;

/** An empty individual takes 3 bytes but is checked against every field, so bytes are no bound. */
export const MAX_ANSWER_SETS = 20_000;

/** Not a schema's `maxItems`, which would answer 400. */
export function assertBatchSize({ records, withdrawals = [], reports = [] }: RawBatch): void {
  if (Math.max(records.length, withdrawals.length, reports.length) > MAX_BATCH_SIZE) {
    throw new ProblemError('too_large', `Each list holds at most ${MAX_BATCH_SIZE} items.`);
  }
}

export function assertAnswerSetCount(uploads: RawUpload[]): void {
  if (countAnswerSets(uploads) > MAX_ANSWER_SETS) {
    const detail = `A batch holds at most ${MAX_ANSWER_SETS} trips, lines and individuals in all.`;
    throw new ProblemError('too_large', detail);
  }
}

/** Halves `uploads` until every part is within the limits, as a single parsed upload always is. */
export function splitIntoBatches(uploads: RawUpload[]): RawUpload[][] {
  if (uploads.length <= MAX_BATCH_SIZE && countAnswerSets(uploads) <= MAX_ANSWER_SETS) {
    return [uploads];
  }
  const middleIndex = Math.ceil(uploads.length / 2);
  return [uploads.slice(0, middleIndex), uploads.slice(middleIndex)].flatMap(splitIntoBatches);
}

function countAnswerSets(uploads: RawUpload[]): number {
  return uploads.reduce((total, upload) => total + listAnswerSets(upload).length, 0);
}
