import { ClientError, hasErrorCode } from '../errors';
import { listUnsentReports, type StoredRecord } from '../store/stored-record';
import type { SyncContext } from './sync-context';
import { claimBatch, uploadBatch } from './upload-batch';

/** The server or a proxy refused the body itself, so a smaller one is tried at once. */
const REFUSED_BODY_STATUSES = [400, 413];

/** Offers every entry of the outbox to the server once. Rejects if any is left unanswered. */
export async function uploadOutbox(context: SyncContext): Promise<void> {
  const { store, profileId, batchSizer } = context;
  const offeredKeys = new Set<string>();
  const wasOffered = (record: StoredRecord) => offeredKeys.has(getEntryKey(record));
  let refusal: unknown;

  for (;;) {
    const batch = await claimBatch(context, (record) => !wasOffered(record));
    if (batch.length === 0) break;
    try {
      await uploadBatch(context, batch);
      batchSizer.recordSuccess(batch);
    } catch (error) {
      if (couldBeCausedByBatch(error)) batchSizer.recordFailure(batch);
      if (!isBodyRefused(error)) throw error;
      if (batch.length > 1) continue;
      // A second record refused alone suggests that every request is, so the run stops here.
      if (refusal) throw error;
      refusal = error;
    }
    for (const record of batch) offeredKeys.add(getEntryKey(record));
  }
  batchSizer.resetSize();

  if (store.listRows('record', { profileId, category: 'outbox' }).some(wasOffered)) {
    throw refusal ?? new ClientError('foreign_reply', 'The batch reply omits a submitted id.');
  }
}

/** Changes whenever the record has something new to send. */
function getEntryKey(record: StoredRecord): string {
  const { id, updatedAt } = record.upload;
  const reportIds = listUnsentReports(record).map((report) => report.id);
  return [id, record.state, updatedAt, ...reportIds].join();
}

function isBodyRefused(error: unknown): boolean {
  return error instanceof ClientError && REFUSED_BODY_STATUSES.includes(error.status ?? 0);
}

function couldBeCausedByBatch(error: unknown): boolean {
  const isInternalError = error instanceof ClientError && error.status === 500;
  return isBodyRefused(error) || isInternalError || hasErrorCode(error, 'timeout');
}
