import type { Answers } from '../forms/answers';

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

export interface CatchLine {
  values: Answers;
  /** A measured sample of the line. Its weights never add to the line's. */
  individuals?: Answers[];
}

export interface RecordPosition {
  gpsStatus: GpsStatus;
  lat?: number;
  lon?: number;
  gpsAccuracyM?: number;
}

/** The part of a record that a form describes. */
export interface RecordAnswers {
  landingSiteId: string;
  values: Answers;
  /** Empty for a trip that caught nothing. */
  lines: CatchLine[];
}

/** One landing, as a device uploads it. Instants are RFC 3339. */
export interface RecordUpload extends RecordAnswers, RecordPosition {
  id: string;
  configId: string;
  configVersion: number;
  occurredAt: string;
  /** The time of the first Save. */
  capturedAt: string;
  /** Rises with each edit, and orders the versions of a record. */
  updatedAt: string;
  /** The device had reason to doubt its clock. */
  clockSuspect?: boolean;
  /** The monitor confirmed a value outside the usual bounds. */
  unusual?: boolean;
}

/** A monitor's message about one of their sent records. */
export interface MistakeReport {
  id: string;
  recordId: string;
  message: string;
  reportedAt: string;
  /** The admin's reply. */
  answer?: string;
}

/** One landing, as the server holds it. */
export interface CatchRecord extends Omit<RecordUpload, 'clockSuspect' | 'unusual'> {
  orgId: string;
  memberId: string;
  status: 'sent';
  serverReceivedAt: string;
  flags: RecordFlag[];
  excluded: boolean;
  /** An admin has corrected or excluded it, so its author's changes only enter the history. */
  corrected: boolean;
  reports?: MistakeReport[];
}

export function isEditableStatus(status: RecordStatus): boolean {
  return status === 'draft' || status === 'pending' || status === 'rejected';
}
