import { parseJson } from '@catch/domain/json';
import type { RecordUpload } from '@catch/domain/records/record';
import { isInstant, isJsonObject } from '../json';
import type { LocalRecord } from '../model';

/** `uploading` is never stored, so no crash can leave a record in it. */
const RECORD_STATES = ['pending', 'rejected', 'sent', 'withdrawing', 'withdrawn'] as const;

export interface Refusal extends Pick<
  LocalRecord,
  'rejection' | 'rejectReason' | 'earlierVersionStands' | 'isHeld'
> {
  /** What to add to `capturedAt` and `occurredAt` to correct for the device's clock. */
  clockCorrectionMs?: number;
}

export interface StoredRecord extends Pick<
  LocalRecord,
  'serverReceivedAt' | 'corrected' | 'excluded' | 'reports'
> {
  upload: RecordUpload;
  /** A deleted record stays on disk, so that a server which turns out to hold it can be told. */
  state: (typeof RECORD_STATES)[number];
  /** Set before the first upload starts. A restart while the disk is full loses it. */
  wasAttempted: boolean;
  /** `ClockReading.steadyMs` at the first Save. Absent if another device saved the record. */
  capturedSteadyMs?: number;
  /** Present in the state `rejected` alone. */
  refusal?: Refusal;
  /** An admin's version, while `upload` holds an unsent edit of it. */
  correctedVersion?: RecordUpload;
}

/** `outbox` and `rejected` are loaded whole at launch, `sent` by pages and `withdrawn` never. */
export type RecordCategory = 'outbox' | 'rejected' | 'sent' | 'withdrawn';

export function getRecordCategory(record: StoredRecord): RecordCategory {
  if (record.state === 'pending' || record.state === 'withdrawing') return 'outbox';
  return listUnsentReports(record).length > 0 ? 'outbox' : record.state;
}

export function findCorrectedVersion({
  correctedVersion,
  upload,
}: StoredRecord): RecordUpload | undefined {
  return upload.correctionProof ? upload : correctedVersion;
}

/** A report waits until its record is on the server. */
export function listUnsentReports({ state, reports = [] }: StoredRecord) {
  return state === 'sent' ? reports.filter((report) => !report.isSent) : [];
}

/** Returns undefined if `body` is unreadable. */
export function parseStoredRecord(recordId: string, body: string): StoredRecord | undefined {
  const record = parseJson(body);
  return isStoredRecord(record) && record.upload.id === recordId ? record : undefined;
}

function isStoredRecord(value: unknown): value is StoredRecord {
  return (
    isJsonObject(value) &&
    RECORD_STATES.some((state) => state === value.state) &&
    hasRecordShape(value.upload)
  );
}

/** Checks the properties that the client itself reads. A schema is too slow for a launch. */
export function hasRecordShape(value: unknown): value is RecordUpload {
  return (
    isJsonObject(value) &&
    [value.id, value.configId, value.landingSiteId].every((id) => typeof id === 'string') &&
    [value.occurredAt, value.capturedAt, value.updatedAt].every(isInstant) &&
    isJsonObject(value.values) &&
    Array.isArray(value.lines) &&
    value.lines.every((line) => isJsonObject(line) && isJsonObject(line.values))
  );
}
