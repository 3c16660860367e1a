import type { StoredRecord } from '../store/stored-record';

const MAX_BATCH_SIZE = 50;
/** A failed try at a larger size costs a timeout and a backoff, so growth is slow. */
const SUCCESSES_BEFORE_GROWTH = 10;

export type BatchSizer = ReturnType<typeof createBatchSizer>;

/** Halves batches that fail, and moves a record that fails alone to the end of the queue. */
export function createBatchSizer() {
  let batchSize = MAX_BATCH_SIZE;
  let successCount = 0;
  /** Ids of records that failed alone, least recently tried first. */
  const isolatedIds = new Set<string>();

  function selectIsolatedRecord(candidates: StoredRecord[]): StoredRecord[] {
    const candidatesById = new Map(candidates.map((record) => [record.upload.id, record]));
    return [...isolatedIds].flatMap((id) => candidatesById.get(id) ?? []).slice(0, 1);
  }

  return {
    selectBatch(candidates: StoredRecord[]): StoredRecord[] {
      const records = candidates.filter((record) => !isolatedIds.has(record.upload.id));
      return records.length > 0 ? records.slice(0, batchSize) : selectIsolatedRecord(candidates);
    },
    recordSuccess(batch: StoredRecord[]): void {
      // A record that failed alone and now succeeds shows that the link was at fault.
      if (batch.some((record) => isolatedIds.has(record.upload.id))) isolatedIds.clear();
      successCount += 1;
      if (successCount % SUCCESSES_BEFORE_GROWTH === 0) {
        batchSize = Math.min(batchSize * 2, MAX_BATCH_SIZE);
      }
    },
    recordFailure(batch: StoredRecord[]): void {
      successCount = 0;
      const [first] = batch;
      if (!first || batch.length > 1) {
        batchSize = Math.ceil(batch.length / 2);
        return;
      }
      isolatedIds.delete(first.upload.id);
      isolatedIds.add(first.upload.id);
      batchSize = MAX_BATCH_SIZE;
    },
    resetSize(): void {
      batchSize = MAX_BATCH_SIZE;
    },
  };
}
