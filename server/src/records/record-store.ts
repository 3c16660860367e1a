/**
 * The only writer of `records`. In one transaction: `lockAuthor`, `loadRows`, `saveChanges`.
 * New rows need no transaction: `readRevisionIfNew`, then `tryInsertRows`.
 */
import type { RecordsRevision } from '@catch/domain/api/sync';
import { DUPLICATE_WINDOW_MS } from '@catch/domain/records/duplicate';
import { sql, type RawBuilder } from 'kysely';
import type { Queries } from '../database/connect';
import { isUniqueViolation } from '../database/errors';
import type { RunStatement } from '../database/reserve-connection';
import { ProblemError } from '../http/problems';
import type { ChangeSet } from './change-set';
import type { Author, ContentColumns, RecordRow } from './record-rows';
import {
  createNextRevision,
  resolveRevision,
  selectRevisions,
  type Revision,
} from './revision-log';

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
  correctionProof: 'jsonb',
};

const COLUMN_KEYS = Object.keys(COLUMN_TYPES) as (keyof RecordRow)[];
const COLUMNS = COLUMN_KEYS.map((key, index) => ({
  name: key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  expression: selectElement(index, COLUMN_TYPES[key]),
}));
const COLUMN_NAMES = sql.raw(COLUMNS.map(({ name }) => name).join());
const COLUMN_EXPRESSIONS = sql.raw(COLUMNS.map(({ expression }) => expression).join());
const ASSIGNMENTS = sql.raw(COLUMNS.map(({ name }) => `${name} = EXCLUDED.${name}`).join());

/** Returns the SQL that reads element `index` of the jsonb array `tuple` as `type`. */
function selectElement(index: number, type: string): string {
  if (type === 'jsonb') return `nullif(tuple -> ${index}, 'null')`;
  if (type === 'text[]') return `ARRAY(SELECT jsonb_array_elements_text(tuple -> ${index}))`;
  return `(tuple ->> ${index})::${type}`;
}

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
  await sql`SELECT ${buildAuthorLock(orgId, memberId)}`.execute(transaction);
}

/** An admin can choose a member's id, so it is unique only within the organisation. */
function buildAuthorLock(orgId: string, memberId: string) {
  return sql`pg_advisory_xact_lock(hashtextextended(${orgId + memberId}, 0))`;
}

/** Returns the rows that have `ids`, and some that `contents` may duplicate. */
export async function loadRows(
  queries: Queries,
  orgId: string,
  ids: string[],
  contents: ContentColumns[] = [],
): Promise<RecordRow[]> {
  const { rows } = await selectRows(sql`*`, orgId, ids, contents).execute(queries);
  return rows;
}

function selectRows(
  columns: RawBuilder<unknown>,
  orgId: string,
  ids: string[],
  contents: ContentColumns[],
) {
  const hashes = formatArray(contents.map((content) => content.contentHash));
  const instants = formatArray(contents.map((content) => content.occurredAt));
  const window = sql`${`${DUPLICATE_WINDOW_MS} milliseconds`}::interval`;
  // LATERAL with LIMIT forces one index probe for each value, whatever the table's statistics.
  // One of the two matches by content may be the record itself.
  return sql<RecordRow>`
    SELECT stored.* FROM unnest(${formatArray(ids)}::uuid[]) AS input (id), LATERAL (
      SELECT ${columns} FROM records WHERE org_id = ${orgId} AND id = input.id LIMIT 1
    ) AS stored
    UNION ALL
    SELECT stored.*
    FROM unnest(${hashes}::bigint[], ${instants}::timestamptz[]) AS input (hash, instant), LATERAL (
      SELECT ${columns} FROM records
      WHERE org_id = ${orgId} AND content_hash = input.hash AND NOT withdrawn
        AND occurred_at BETWEEN input.instant - ${window} AND input.instant + ${window}
      LIMIT 2
    ) AS stored`;
}

/** For UUIDs, numbers and instants, which need none of the quoting that pg gives each element. */
function formatArray(elements: (string | number)[]): string {
  return `{${elements.join()}}`;
}

/** As `readRevision`, but undefined if `loadRows` would find a row or one of `ids` is withdrawn. */
export async function readRevisionIfNew(
  runStatement: RunStatement,
  author: Author,
  { ids, contents }: { ids: string[]; contents: ContentColumns[] },
  claimedRevision: RecordsRevision | undefined,
): Promise<Revision | undefined> {
  const statement = sql<{ revisions: Revision[]; isKnown: boolean }>`
    SELECT
      (SELECT coalesce(json_agg(log), '[]') FROM (${selectRevisions(author, [claimedRevision])}) AS log)
        AS revisions,
      EXISTS (${selectRows(sql`1`, author.orgId, ids, contents)})
        OR EXISTS (${selectWithdrawals(author, ids)}) AS "isKnown"`;
  const rows = await runStatement(statement, 'read-revision-if-new');
  const { revisions, isKnown } = rows[0]!;
  return isKnown ? undefined : resolveRevision(revisions, [claimedRevision]);
}

function selectWithdrawals({ orgId, memberId }: Author, ids: string[]) {
  return sql`
    SELECT record_id FROM record_withdrawals
    WHERE org_id = ${orgId} AND member_id = ${memberId} AND record_id = ANY (${formatArray(ids)})`;
}

/**
 * Stores the withdrawals of `requestedIds`, and returns the ids whose withdrawal has yet to be
 * applied: the new ones, and earlier ones among `unstoredIds`. A retry is therefore never applied
 * again, which would undo an admin's restore.
 */
export async function saveWithdrawals(
  transaction: Queries,
  author: Author,
  requestedIds: string[],
  unstoredIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ recordId: string }>`
    WITH added AS (
      INSERT INTO record_withdrawals (org_id, member_id, record_id)
      SELECT ${author.orgId}, ${author.memberId}, unnest(${requestedIds}::uuid[])
      ON CONFLICT DO NOTHING RETURNING record_id
    )
    SELECT record_id FROM added
    UNION ${selectWithdrawals(author, unstoredIds)}`.execute(transaction);
  return rows.map((row) => row.recordId);
}

/** Writes the rows, their history and their changed days as the revision after `revision`. */
export async function saveChanges(
  transaction: Queries,
  changes: ChangeSet,
  revision: Revision,
): Promise<Revision> {
  const nextRevision = createNextRevision(revision);
  const { numAffectedRows } = await sql`
    ${buildInsert(changes, nextRevision)}
    ON CONFLICT (org_id, id) DO UPDATE
    SET ${ASSIGNMENTS}, revision_sequence = ${nextRevision.sequence}, change_xid = pg_current_xact_id()
    WHERE records.member_id = EXCLUDED.member_id`.execute(transaction);
  if (Number(numAffectedRows) !== changes.changedRows.size) throw new ConcurrentInsertError();

  if (changes.historyRows.length > 0) {
    await transaction.insertInto('recordHistory').values(changes.historyRows).execute();
  }
  return nextRevision;
}

/**
 * Commits rows that have no history as the revision after `revision`. Returns undefined, having
 * written nothing, if another writer has since taken that revision or one of the ids.
 */
export async function tryInsertRows(
  runStatement: RunStatement,
  changes: ChangeSet,
  revision: Revision,
): Promise<Revision | undefined> {
  const nextRevision = createNextRevision(revision);
  try {
    await runStatement(buildInsert(changes, nextRevision), 'insert-records');
    return nextRevision;
  } catch (error) {
    if (isUniqueViolation(error)) return undefined;
    throw error;
  }
}

/**
 * The rows select from the revision, and the revision from the lock, so the lock comes first.
 * Inserting in order of id prevents a deadlock between two members who upload the same ids.
 */
function buildInsert(changes: ChangeSet, { sequence, token }: Revision) {
  const { orgId, memberId } = changes.context.author;
  const rows = [...changes.changedRows.values()].sort((left, right) =>
    left.id < right.id ? -1 : 1,
  );
  // Keys would be two fifths of the JSON.
  const tuplesJson = JSON.stringify(rows.map((row) => COLUMN_KEYS.map((key) => row[key])));
  return sql`
    WITH revision AS (
      INSERT INTO record_revisions (org_id, member_id, sequence, token)
      SELECT ${orgId}, ${memberId}, ${sequence}, ${token} FROM ${buildAuthorLock(orgId, memberId)}
      RETURNING sequence
    ), days AS (
      INSERT INTO changed_days (org_id, local_date)
      SELECT ${orgId}, unnest(${[...changes.changedDates]}::date[])
    )
    INSERT INTO records (revision_sequence, ${COLUMN_NAMES})
    SELECT sequence, ${COLUMN_EXPRESSIONS} FROM revision, jsonb_array_elements(${tuplesJson}) AS tuple`;
}
