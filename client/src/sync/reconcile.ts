/** After the server is restored from a backup, queues again whatever it no longer has. */
import type { RecordCheckRequest } from '@catch/domain/api/sync';
import { isRecordCheckReply } from '../http/reply-guards';
import { getSyncState, updateSyncState } from '../store/profiles';
import type { StoredRecord } from '../store/stored-record';
import { lacksServerReference } from './held-records';
import type { SyncContext } from './sync-context';

/** Forgets every revision, so that a full pull follows the reconciliation. */
export function startReconciliation({ store, profileId }: SyncContext): Promise<void> {
  return store.commitOrDefer((transaction) =>
    updateSyncState(store, transaction, profileId, {
      isReconciling: true,
      knownRevision: undefined,
      pulledRevision: undefined,
      pullCursor: undefined,
    }),
  );
}

export async function reconcileRecords(context: SyncContext): Promise<void> {
  const { store, profileId } = context;
  await store.visitRecords(profileId, (records) => reconcilePage(context, records));
  await store.commitOrDefer((transaction) =>
    updateSyncState(store, transaction, profileId, { isReconciling: undefined }),
  );
}

async function reconcilePage(context: SyncContext, records: StoredRecord[]): Promise<void> {
  const { store, profileId, sendRequest } = context;
  const body: RecordCheckRequest = {
    records: records
      .filter((record) => record.state === 'sent')
      .map(({ upload: { id, updatedAt, correctionProof } }) => ({
        id,
        updatedAt,
        correctedAt: correctionProof?.correctedAt,
      })),
  };
  const { missing, revision } = await sendRequest({
    method: 'POST',
    path: '/sync/check',
    query: { revision: getSyncState(store, profileId).knownRevision },
    body,
    isReply: isRecordCheckReply,
  });
  const ids = records.map((record) => record.upload.id);
  await store.commitOrDefer(async (transaction) => {
    for (const [id, record] of await transaction.findRecords(profileId, ids)) {
      const requeued = requeueRecord(record, missing.includes(id));
      if (requeued) transaction.putRecord(profileId, requeued);
    }
    updateSyncState(store, transaction, profileId, { knownRevision: revision });
  });
}

/** Withdrawals and reports are all sent again, since the server ignores those that it has. */
function requeueRecord(record: StoredRecord, isMissing: boolean): StoredRecord | undefined {
  const { state, refusal, reports } = record;
  if (state === 'withdrawn') return { ...record, state: 'withdrawing' };
  const unsentReports = reports?.map((report) => ({ ...report, isSent: false }));
  if ((state === 'sent' && isMissing) || lacksServerReference(record)) {
    return { ...record, state: 'pending', refusal: undefined, reports: unsentReports };
  }
  if (!refusal && !reports) return undefined;
  // The pull that follows shows whether an earlier version still stands.
  return {
    ...record,
    refusal: refusal && { ...refusal, earlierVersionStands: false },
    reports: unsentReports,
  };
}
