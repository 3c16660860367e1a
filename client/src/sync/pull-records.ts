import type { RecordChanges } from '@catch/domain/api/sync';
import { isRecordChanges } from '../http/reply-guards';
import { getUnreadableKey, RECORD_PAGE_SIZE } from '../store/disk-reader';
import { getSyncState, updateSyncState } from '../store/profiles';
import { downloadConfig } from './download-catalogue';
import { mergeServerCopy } from './server-copy';
import type { SyncContext } from './sync-context';

/** Fetches corrections, answers to reports, and records that other devices have sent. */
export async function pullRecords(context: SyncContext): Promise<void> {
  const { store, profileId } = context;
  try {
    await pullPages(context);
  } finally {
    await store.query((reader) => {
      const loadedCount = store.countRows('record', { profileId, category: 'sent' });
      return reader.loadSentRecords(profileId, Math.max(loadedCount, RECORD_PAGE_SIZE));
    });
  }
}

async function pullPages(context: SyncContext): Promise<void> {
  const { store, profileId, sendRequest } = context;
  for (;;) {
    const { pulledRevision, pullCursor, knownRevision } = getSyncState(store, profileId);
    const page = await sendRequest({
      method: 'GET',
      path: '/sync/records',
      query: { since: pulledRevision, cursor: pullCursor, revision: knownRevision },
      isReply: isRecordChanges,
    });
    for (const { configId } of page.records) await downloadConfig(context, configId);
    await storePage(context, page);
    if (page.nextCursor === null) return;
  }
}

function storePage({ store, profileId }: SyncContext, page: RecordChanges): Promise<void> {
  return store.commit(async (transaction) => {
    const ids = page.records.map((record) => record.id);
    const localRecords = await transaction.findRecords(profileId, ids);
    for (const serverCopy of page.records) {
      const { id } = serverCopy;
      // An unreadable row that was never sent may hold a newer version, so it is left alone.
      const unreadable = store.getRow('unreadable', getUnreadableKey('record', { profileId, id }));
      if (unreadable && !unreadable.isOnServer) continue;
      transaction.putRecord(profileId, mergeServerCopy(serverCopy, localRecords.get(id)));
    }
    const { pulledRevision } = getSyncState(store, profileId);
    updateSyncState(store, transaction, profileId, {
      knownRevision: page.revision,
      pullCursor: page.nextCursor ?? undefined,
      pulledRevision: page.nextCursor === null ? page.revision : pulledRevision,
    });
  });
}
