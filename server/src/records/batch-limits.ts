import { MAX_BATCH_SIZE, type RawBatch } from '@catch/domain/api/sync';
import { ProblemError } from '../http/problems';

/** Applies after decompression. */
export const RECORDS_BODY_LIMIT_BYTES = 4 * 1024 * 1024;

/** Not a schema's `maxItems`, which would answer 400: a device halves its batch on a 413. */
export function assertBatchSize({ records, withdrawals = [], reports = [] }: RawBatch): void {
  if (Math.max(records.length, withdrawals.length, reports.length) > MAX_BATCH_SIZE) {
    throw new ProblemError('too_large', `Each list holds at most ${MAX_BATCH_SIZE} items.`);
  }
}
