import type { Static } from 'typebox';
import type {
  CatchLineSchema,
  CatchRecordSchema,
  CorrectionProofSchema,
  MistakeReportSchema,
  RecordUploadSchema,
  RecordVersionSchema,
} from '../api/catch-record';

/** Limits a mistake report, its answer, and an admin's reason for a change. */
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REPORTS_PER_RECORD = 50;

/** Limits the records that an admin keeps, excludes or restores in one request. */
export const MAX_RECORDS_PER_DECISION = 250;
/** The review queue is counted up to this length, so that a neglected one costs no more. */
export const MAX_QUEUE_COUNT = 1000;

export const GPS_STATUSES = ['ok', 'low', 'unavailable'] as const;
export type GpsStatus = (typeof GPS_STATUSES)[number];

export const RECORD_FLAGS = [
  'possibleDuplicate',
  'amended',
  'clockSuspect',
  'unusual',
  'reported',
  'withdrawn',
] as const;
export type RecordFlag = (typeof RECORD_FLAGS)[number];

export type RecordStatus = 'draft' | 'pending' | 'uploading' | 'sent' | 'rejected';

export type CatchLine = Static<typeof CatchLineSchema>;

/** The content of one landing at one time. Instants are RFC 3339. */
export type RecordVersion = Static<typeof RecordVersionSchema>;

export type RecordPosition = Pick<RecordVersion, 'gpsStatus' | 'lat' | 'lon' | 'gpsAccuracyM'>;

/** The part of a record that a form describes. */
export type RecordAnswers = Pick<RecordVersion, 'landingSiteId' | 'values' | 'lines'>;

/** One landing, as a device uploads it. */
export type RecordUpload = Static<typeof RecordUploadSchema>;

/** A monitor's message about one of their sent records. */
export type MistakeReport = Static<typeof MistakeReportSchema>;

/** One landing, as the server holds it. */
export type CatchRecord = Static<typeof CatchRecordSchema>;

/** The server's signature on an admin's correction or exclusion. */
export type CorrectionProof = Static<typeof CorrectionProofSchema>;

/** Whether `record` has neither the correction made at `correctedAt` nor a later one. */
export function lacksCorrection(
  record: { correctionProof?: CorrectionProof | null } | undefined,
  correctedAt: string | undefined,
): boolean {
  if (correctedAt === undefined) return false;
  const proof = record?.correctionProof;
  return !proof || Date.parse(proof.correctedAt) < Date.parse(correctedAt);
}

export function isEditableStatus(status: RecordStatus): boolean {
  return status === 'draft' || status === 'pending' || status === 'rejected';
}
