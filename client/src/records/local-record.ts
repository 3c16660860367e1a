/** Presents stored records as screens see them. */
import { formatInstant } from '@catch/domain/time';
import type { LocalRecord } from '../model';
import type { Store } from '../store/open-store';
import type { RecordCategory, StoredRecord } from '../store/stored-record';

const LISTED_CATEGORIES: RecordCategory[] = ['sent', 'rejected', 'outbox'];

/** Keeps a row's identity while its record is unchanged, so that lists redraw only what changed. */
const localRecords = new WeakMap<StoredRecord, LocalRecord>();

/** Returns the loaded records, newest first. */
export function listLocalRecords(store: Store, profileId: string): LocalRecord[] {
  const uploadingIds = getUploadingIds(store, profileId);
  return LISTED_CATEGORIES.flatMap((category) => store.listRows('record', { profileId, category }))
    .map((record) => convertToLocalRecord(record, uploadingIds))
    .filter((record) => record !== undefined)
    .sort(compareByAge)
    .reverse();
}

export function getUploadingIds(store: Store, profileId: string): Set<string> {
  return new Set(store.getRow('uploading', { profileId })?.recordIds);
}

/** Returns undefined for a deleted record. */
export function convertToLocalRecord(
  record: StoredRecord,
  uploadingIds: Set<string>,
): LocalRecord | undefined {
  const { state, upload } = record;
  if (state === 'withdrawing' || state === 'withdrawn') return undefined;
  const status = state === 'pending' && uploadingIds.has(upload.id) ? 'uploading' : state;
  if (localRecords.get(record)?.status !== status) {
    localRecords.set(record, buildLocalRecord(record, status));
  }
  return localRecords.get(record);
}

function buildLocalRecord(record: StoredRecord, status: LocalRecord['status']): LocalRecord {
  const { upload, serverReceivedAt, corrected, excluded, reports } = record;
  const { clockCorrectionMs, ...refusal } = record.refusal ?? {};
  const correctedOccurredAt =
    clockCorrectionMs === undefined
      ? undefined
      : formatInstant(Date.parse(upload.occurredAt) + clockCorrectionMs);
  return {
    ...upload,
    ...refusal,
    status,
    correctedOccurredAt,
    serverReceivedAt,
    corrected,
    excluded,
    reports,
  };
}

/** Instants are stored in UTC in one format, so their text sorts by time. */
function compareByAge(first: LocalRecord, second: LocalRecord): number {
  if (first.occurredAt !== second.occurredAt) return first.occurredAt < second.occurredAt ? -1 : 1;
  if (first.capturedAt !== second.capturedAt) return first.capturedAt < second.capturedAt ? -1 : 1;
  return 0;
}
