/** Converts between the API's records and rows of the `records` table. */
import { hash } from 'node:crypto';
import type { FieldDef } from '@catch/domain/forms/form';
import { getContentKey } from '@catch/domain/records/duplicate';
import type { CatchRecord, RecordVersion } from '@catch/domain/records/record';
import { isFullyWeighed, sumLineWeights } from '@catch/domain/records/weight';
import { getLocalDate } from '@catch/domain/time';
import type { Selectable } from 'kysely';
import type { CallerMember } from '../auth/identify-caller';
import type { RecordTables } from './tables';

/** 48 bits, which a JavaScript number holds exactly. */
const CONTENT_HASH_DIGITS = 12;

export type Author = Pick<CallerMember, 'orgId' | 'memberId' | 'utcOffsetMinutes'>;

/** Without the columns that `saveChanges` sets on every write. */
export type RecordRow = Omit<Selectable<RecordTables['records']>, 'changeXid' | 'revisionSequence'>;

export type ContentColumns = ReturnType<typeof buildContentColumns>;

const VERSION_COLUMNS = [
  'id',
  'configId',
  'configVersion',
  'landingSiteId',
  'occurredAt',
  'capturedAt',
  'updatedAt',
  'gpsStatus',
  'lat',
  'lon',
  'gpsAccuracyM',
  'answers',
  'lines',
] as const;

/** The columns that replies need. Parsing is most of the cost of a page of records. */
export const REPLY_COLUMNS = [
  ...VERSION_COLUMNS,
  'orgId',
  'memberId',
  'serverReceivedAt',
  'flags',
  'excluded',
  'corrected',
  'correctionProof',
  'reports',
  'needsReview',
  'changeCount',
  'duplicateOf',
] as const;

export type ReplyRow = Pick<RecordRow, (typeof REPLY_COLUMNS)[number]>;

export function buildContentColumns(version: RecordVersion, fields: FieldDef[], author: Author) {
  const speciesIds = version.lines.map((line) => line.values.species);
  const digest = hash('sha256', author.memberId + getContentKey(version), 'hex');
  return {
    id: version.id,
    configId: version.configId,
    configVersion: version.configVersion,
    landingSiteId: version.landingSiteId,
    occurredAt: version.occurredAt,
    localDate: getLocalDate(Date.parse(version.occurredAt), author.utcOffsetMinutes),
    capturedAt: version.capturedAt,
    updatedAt: version.updatedAt,
    gpsStatus: version.gpsStatus,
    lat: version.lat ?? null,
    lon: version.lon ?? null,
    gpsAccuracyM: version.gpsAccuracyM ?? null,
    answers: version.values,
    lines: version.lines,
    speciesIds: [...new Set(speciesIds.filter((id) => typeof id === 'string'))],
    totalWeightKg: sumLineWeights(version.lines),
    fullyWeighed: isFullyWeighed(version.lines, fields),
    contentHash: parseInt(digest.slice(0, CONTENT_HASH_DIGITS), 16),
  };
}

export function toRecordVersion(
  row: Pick<RecordRow, (typeof VERSION_COLUMNS)[number]>,
): RecordVersion {
  return {
    id: row.id,
    configId: row.configId,
    configVersion: row.configVersion,
    landingSiteId: row.landingSiteId,
    occurredAt: row.occurredAt,
    capturedAt: row.capturedAt,
    updatedAt: row.updatedAt,
    gpsStatus: row.gpsStatus,
    lat: row.lat ?? undefined,
    lon: row.lon ?? undefined,
    gpsAccuracyM: row.gpsAccuracyM ?? undefined,
    values: row.answers,
    lines: row.lines,
  };
}

export function toCatchRecord(row: ReplyRow): CatchRecord {
  // V8 is several times slower at adding properties after a spread.
  return Object.assign(toRecordVersion(row), {
    orgId: row.orgId,
    memberId: row.memberId,
    status: 'sent' as const,
    serverReceivedAt: row.serverReceivedAt,
    flags: row.flags,
    excluded: row.excluded,
    corrected: row.corrected,
    correctionProof: row.correctionProof ?? undefined,
    reports: row.reports ?? undefined,
  });
}

/** Whether the version `updatedAt`, or a newer one, is in the row or its history. */
export function hasReceivedVersion(
  row: Pick<RecordRow, 'updatedAt' | 'lateUpdatedAt'>,
  updatedAt: string,
): boolean {
  return Date.parse(updatedAt) <= Date.parse(row.lateUpdatedAt ?? row.updatedAt);
}
