/** After the server is restored from a backup, queues again whatever it no longer has. */
import type { RecordCheckRequest } from '@catch/domain/api/sync';
import { isRecordCheckReply } from '../http/reply-guards';
import type { Transaction } from '../store/open-store';
import { getSyncState, updateSyncState } from '../store/profiles';
import type { StoredRecord } from '../store/stored-record';
import { lacksServerReference } from './held-records';
import type { SyncContext } from './sync-context';

/** Forgets every revision. The full pull that follows also finds the reports that were lost. */
export function startReconciliation({ store, profileId }: SyncContext): Promise<void> {
  return store.commit((transaction) =>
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
  await store.commit((transaction) =>
    updateSyncState(store, transaction, profileId, { isReconciling: undefined }),
  );
}

async function reconcilePage(context: SyncContext, records: StoredRecord[]): Promise<void> {
  const { store, profileId, sendRequest } = context;
  const body: RecordCheckRequest = {
    records: records
      .filter((record) => record.state === 'sent')
      .map(({ upload: { id, updatedAt } }) => ({ id, updatedAt })),
  };
  const { missing, revision } = await sendRequest({
    method: 'POST',
    path: '/sync/check',
    query: { revision: getSyncState(store, profileId).knownRevision },
    body,
    isReply: isRecordCheckReply,
  });
  const ids = records.map((record) => record.upload.id);
  await store.commit(async (transaction) => {
    await requeueRecords(transaction, profileId, ids, new Set(missing));
    updateSyncState(store, transaction, profileId, { knownRevision: revision });
  });
}

async function requeueRecords(
  transaction: Transaction,
  profileId: string,
  ids: string[],
  missingIds: Set<string>,
): Promise<void> {
  for (const [id, record] of await transaction.findRecords(profileId, ids)) {
    if (record.state === 'withdrawn') {
      transaction.putRecord(profileId, { ...record, state: 'withdrawing' });
    } else if ((record.state === 'sent' && missingIds.has(id)) || lacksServerReference(record)) {
      transaction.putRecord(profileId, { ...record, state: 'pending', refusal: undefined });
    } else if (record.refusal?.earlierVersionStands) {
      const refusal = { ...record.refusal, earlierVersionStands: false };
      transaction.putRecord(profileId, { ...record, refusal });
    }
  }
}
