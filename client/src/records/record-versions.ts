/** Builds each new version of a record: the first Save, an edit, and a correction for the clock. */
import type { RecordPosition, RecordUpload } from '@catch/domain/records/record';
import { validateRecordTime } from '@catch/domain/records/validate-time';
import { formatInstant } from '@catch/domain/time';
import isDeepEqual from 'fast-deep-equal';
import type { ClockReading } from '../clock/corrected-clock';
import type { RecordInput } from '../model';
import { findCorrectedVersion, type StoredRecord } from '../store/stored-record';

/** About 0.1 m. Further digits are noise that costs airtime. */
const COORDINATE_DECIMAL_PLACES = 6;
const ACCURACY_DECIMAL_PLACES = 1;

type RecordTimes = Pick<RecordUpload, 'occurredAt' | 'capturedAt'>;

export function createRecord(
  input: RecordInput,
  configVersion: number,
  reading: ClockReading,
): StoredRecord {
  const content = getEditableContent(input);
  const now = formatInstant(reading.nowMs);
  const clockSuspect = reading.isSuspect || input.clockSuspect || undefined;
  // A suspect clock must not refuse the date that the monitor gave in its place.
  const usesGivenTime = clockSuspect && !areTimesConsistent({ ...content, capturedAt: now });
  const capturedAt = usesGivenTime ? content.occurredAt : now;
  return {
    upload: {
      id: input.id,
      configId: input.configId,
      configVersion,
      capturedAt,
      updatedAt: capturedAt,
      ...roundPosition(input),
      ...content,
      clockSuspect,
    },
    state: 'pending',
    wasAttempted: false,
    capturedSteadyMs: reading.steadyMs,
  };
}

/** Keeps the position, and keeps `capturedAt` unless the edit is a correction for the clock. */
export function editRecord(record: StoredRecord, input: RecordInput, nowMs: number): StoredRecord {
  const { upload, refusal } = record;
  const content = getEditableContent(input);
  const wasClockInDoubt = upload.clockSuspect || refusal?.clockCorrectionMs !== undefined;
  const correctsClock = wasClockInDoubt && !areTimesConsistent({ ...upload, ...content });
  const shiftMs = Date.parse(content.occurredAt) - Date.parse(upload.occurredAt);
  const changes = correctsClock ? { ...content, ...shiftTimes(upload, shiftMs) } : content;
  return reviseRecord(record, changes, nowMs);
}

export function shiftTimes({ occurredAt, capturedAt }: RecordTimes, shiftMs: number): RecordTimes {
  return {
    occurredAt: formatInstant(Date.parse(occurredAt) + shiftMs),
    capturedAt: formatInstant(Date.parse(capturedAt) + shiftMs),
  };
}

/** `updatedAt` rises whatever the clock does, because the server keeps the highest. */
export function reviseRecord(
  record: StoredRecord,
  changes: Partial<RecordUpload>,
  nowMs: number,
): StoredRecord {
  const updatedAt = formatInstant(Math.max(nowMs, Date.parse(record.upload.updatedAt) + 1));
  const upload = { ...record.upload, ...changes, updatedAt, correctionProof: undefined };
  const correctedVersion = findCorrectedVersion(record);
  return { ...record, upload, correctedVersion, state: 'pending', refusal: undefined };
}

export function hasSameContent(record: StoredRecord, input: RecordInput): boolean {
  // The round trip drops undefined properties, as storing does.
  const normaliseContent = (source: RecordInput): unknown =>
    JSON.parse(JSON.stringify(getEditableContent(source)));
  return isDeepEqual(normaliseContent(record.upload), normaliseContent(input));
}

function getEditableContent({ occurredAt, landingSiteId, values, lines, unusual }: RecordInput) {
  return {
    occurredAt: formatInstant(Date.parse(occurredAt)),
    landingSiteId,
    values,
    lines,
    unusual: unusual || undefined,
  };
}

function areTimesConsistent(times: RecordTimes): boolean {
  return validateRecordTime(times, Infinity) === undefined;
}

function roundPosition({ gpsStatus, lat, lon, gpsAccuracyM }: RecordPosition): RecordPosition {
  const roundValue = (value: number | undefined, decimalPlaces: number) =>
    value === undefined ? undefined : Number(value.toFixed(decimalPlaces));
  return {
    gpsStatus,
    lat: roundValue(lat, COORDINATE_DECIMAL_PLACES),
    lon: roundValue(lon, COORDINATE_DECIMAL_PLACES),
    gpsAccuracyM: roundValue(gpsAccuracyM, ACCURACY_DECIMAL_PLACES),
  };
}
