/** The only writer of `records`. In one transaction: `lockAuthor`, `loadRows`, `saveChanges`. */
import { DUPLICATE_WINDOW_MS } from '@catch/domain/records/duplicate';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import type { ChangeSet } from './change-set';
import type { Author, ContentColumns, RecordRow } from './record-rows';
import { createNextRevision, type Revision } from './revision-log';

const COLUMN_TYPES: Record<keyof RecordRow, string> = {
  orgId: 'uuid',
  id: 'uuid',
  memberId: 'uuid',
  configId: 'uuid',
  configVersion: 'integer',
  landingSiteId: 'uuid',
  occurredAt: 'timestamptz',
  localDate: 'date',
  capturedAt: 'timestamptz',
  updatedAt: 'timestamptz',
  lateUpdatedAt: 'timestamptz',
  serverReceivedAt: 'timestamptz',
  gpsStatus: 'text',
  lat: 'float8',
  lon: 'float8',
  gpsAccuracyM: 'float8',
  answers: 'jsonb',
  lines: 'jsonb',
  speciesIds: 'text[]',
  totalWeightKg: 'numeric',
  fullyWeighed: 'boolean',
  contentHash: 'bigint',
  duplicateOf: 'uuid',
  flags: 'text[]',
  withdrawn: 'boolean',
  excluded: 'boolean',
  corrected: 'boolean',
  needsReview: 'boolean',
  changeCount: 'integer',
  reports: 'jsonb',
};

const COLUMNS = Object.entries(COLUMN_TYPES).map(([key, type]) => ({
  name: key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  definition: `"${key}" ${type}`,
}));
const COLUMN_NAMES = sql.raw(COLUMNS.map(({ name }) => name).join());
const JSON_DEFINITIONS = sql.raw(COLUMNS.map(({ definition }) => definition).join());
const ASSIGNMENTS = sql.raw(COLUMNS.map(({ name }) => `${name} = EXCLUDED.${name}`).join());

/** Another member's transaction inserted one of the ids after `loadRows`. A retry will see it. */
export class ConcurrentInsertError extends ProblemError {
  constructor() {
    super('conflict', 'Another member uploaded a record with one of these ids at the same time.');
  }
}

/** Serialises the writers of one author's records, so that revisions commit in sequence. */
export async function lockAuthor(
  transaction: Queries,
  { orgId, memberId }: Pick<Author, 'orgId' | 'memberId'>,
): Promise<void> {
  // An admin can choose a member's id, so it is unique only within the organisation.
  const lockName = orgId + memberId;
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}

/** Returns the rows that have `ids`, and some that `contents` may duplicate. */
export async function loadRows(
  queries: Queries,
  orgId: string,
  ids: string[],
  contents: ContentColumns[] = [],
): Promise<RecordRow[]> {
  const hashes = contents.map((content) => content.contentHash);
  const instants = contents.map((content) => content.occurredAt);
  const window = sql`${`${DUPLICATE_WINDOW_MS} milliseconds`}::interval`;
  // LATERAL with LIMIT forces one index probe for each value, whatever the table's statistics.
  // One of the two matches by content may be the record itself.
  const { rows } = await sql<RecordRow>`
    SELECT stored.* FROM unnest(${ids}::uuid[]) AS input (id), LATERAL (
      SELECT * FROM records WHERE org_id = ${orgId} AND id = input.id LIMIT 1
    ) AS stored
    UNION ALL
    SELECT stored.*
    FROM unnest(${hashes}::bigint[], ${instants}::timestamptz[]) AS input (hash, instant), LATERAL (
      SELECT * FROM records
      WHERE org_id = ${orgId} AND content_hash = input.hash AND NOT withdrawn
        AND occurred_at BETWEEN input.instant - ${window} AND input.instant + ${window}
      LIMIT 2
    ) AS stored`.execute(queries);
  return rows;
}

/**
 * Stores the withdrawals of `requestedIds`, and returns the ids whose withdrawal has yet to be
 * applied: the new ones, and earlier ones among `unstoredIds`. A retry is therefore never applied
 * again, which would undo an admin's restore.
 */
export async function saveWithdrawals(
  transaction: Queries,
  { orgId, memberId }: Author,
  requestedIds: string[],
  unstoredIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ recordId: string }>`
    WITH added AS (
      INSERT INTO record_withdrawals (org_id, member_id, record_id)
      SELECT ${orgId}, ${memberId}, unnest(${requestedIds}::uuid[])
      ON CONFLICT DO NOTHING RETURNING record_id
    )
    SELECT record_id FROM added
    UNION
    SELECT record_id FROM record_withdrawals
    WHERE org_id = ${orgId} AND member_id = ${memberId} AND record_id = ANY (${unstoredIds})
  `.execute(transaction);
  return rows.map((row) => row.recordId);
}

/** Writes the rows, their history and their changed days as the revision after `revision`. */
export async function saveChanges(
  transaction: Queries,
  changes: ChangeSet,
  revision: Revision,
): Promise<Revision> {
  const { orgId, memberId } = changes.context.author;
  const { sequence, token } = createNextRevision(revision);
  const rowsJson = JSON.stringify([...changes.changedRows.values()]);
  // Inserting in order of id prevents a deadlock between two members who upload the same ids.
  const { numAffectedRows } = await sql`
    WITH revision AS (
      INSERT INTO record_revisions (org_id, member_id, sequence, token)
      VALUES (${orgId}, ${memberId}, ${sequence}, ${token})
    ), days AS (
      INSERT INTO changed_days (org_id, local_date)
      SELECT ${orgId}, unnest(${[...changes.changedDates]}::date[])
    )
    INSERT INTO records (${COLUMN_NAMES}, revision_sequence)
    SELECT *, ${sequence} FROM jsonb_to_recordset(${rowsJson}) AS input (${JSON_DEFINITIONS})
    ORDER BY id
    ON CONFLICT (org_id, id) DO UPDATE
    SET ${ASSIGNMENTS}, revision_sequence = ${sequence}, change_xid = pg_current_xact_id()
    WHERE records.member_id = EXCLUDED.member_id`.execute(transaction);
  if (Number(numAffectedRows) !== changes.changedRows.size) throw new ConcurrentInsertError();

  if (changes.historyRows.length > 0) {
    await transaction.insertInto('recordHistory').values(changes.historyRows).execute();
  }
  return { sequence, token };
}
