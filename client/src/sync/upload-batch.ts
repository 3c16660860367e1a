import type { BatchReply, BatchRequest } from '@catch/domain/api/sync';
import type { RecordUpload } from '@catch/domain/records/record';
import { MAX_FUTURE_MS } from '@catch/domain/records/validate-time';
import { formatInstant } from '@catch/domain/time';
import { estimateClockCorrection } from '../clock/capture-error';
import type { ClockReading } from '../clock/corrected-clock';
import { isBatchReply } from '../http/reply-guards';
import { getSyncState, updateSyncState } from '../store/profiles';
import { findCorrectedVersion, listUnsentReports, type StoredRecord } from '../store/stored-record';
import { applyBatchReply } from './server-copy';
import type { SyncContext } from './sync-context';

/**
 * Takes the next batch from the outbox and marks it attempted in the same commit, so that a
 * concurrent delete either removes a record before it is taken or queues its withdrawal.
 */
export function claimBatch(
  { store, profileId, batchSizer }: SyncContext,
  isCandidate: (record: StoredRecord) => boolean,
): Promise<StoredRecord[]> {
  return store.commitOrDefer((transaction) => {
    const outbox = store.listRows('record', { profileId, category: 'outbox' });
    const batch = batchSizer.selectBatch(outbox.filter(isCandidate));
    for (const record of batch) {
      if (!record.wasAttempted) transaction.putRecord(profileId, { ...record, wasAttempted: true });
    }
    return batch;
  });
}

export async function uploadBatch(context: SyncContext, batch: StoredRecord[]): Promise<void> {
  const { store, clock, profileId, sendRequest } = context;
  const recordIds = batch.map((record) => record.upload.id);
  store.setTransient('uploading', { profileId }, { recordIds });
  try {
    const reply = await clock.learnOffset(() =>
      sendRequest({
        method: 'POST',
        path: '/records:batch',
        query: { revision: getSyncState(store, profileId).knownRevision },
        body: buildRequest(batch, clock.readClock()),
        isReply: isBatchReply,
      }),
    );
    await storeReply(context, batch, reply);
  } finally {
    store.setTransient('uploading', { profileId }, { recordIds: [] });
  }
}

function buildRequest(batch: StoredRecord[], reading: ClockReading): BatchRequest {
  const pending = batch.filter((record) => record.state === 'pending');
  const withdrawing = batch.filter((record) => record.state === 'withdrawing');
  // A restored server may lack the correction that outranks an edit or a withdrawal.
  const correctedVersions = [
    ...pending.flatMap((record) => record.correctedVersion ?? []),
    ...withdrawing.flatMap((record) => findCorrectedVersion(record) ?? []),
  ];
  return {
    records: [...correctedVersions, ...pending.map((record) => flagClockError(record, reading))],
    withdrawals: withdrawing.map((record) => record.upload.id),
    reports: batch
      .flatMap(listUnsentReports)
      .map(({ id, recordId, message, reportedAt }) => ({ id, recordId, message, reportedAt })),
    deviceTime: formatInstant(reading.nowMs),
  };
}

/** Once the offset is learned, `deviceTime` no longer shows the server that the clock was wrong. */
function flagClockError(record: StoredRecord, reading: ClockReading): RecordUpload {
  const wasClockWrong =
    !reading.isSuspect && Math.abs(estimateClockCorrection(record, reading)) > MAX_FUTURE_MS;
  return wasClockWrong ? { ...record.upload, clockSuspect: true } : record.upload;
}

/** Records become sent in the same commit that stores the revision which covers them. */
function storeReply(
  { store, clock, profileId }: SyncContext,
  batch: StoredRecord[],
  reply: BatchReply,
): Promise<void> {
  const reading = { ...clock.readClock(), nowMs: Date.parse(reply.serverTime) };
  return store.commitOrDefer((transaction) => {
    for (const submitted of batch) {
      const current = store.getRow('record', { profileId, id: submitted.upload.id });
      const settled = current && applyBatchReply({ submitted, current }, reply, reading);
      if (settled) transaction.putRecord(profileId, settled);
    }
    const { pulledRevision } = getSyncState(store, profileId);
    updateSyncState(store, transaction, profileId, {
      knownRevision: reply.revision,
      pulledRevision: pulledRevision === reply.previousRevision ? reply.revision : pulledRevision,
    });
  });
}
