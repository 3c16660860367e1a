/**
 * The incremental feed. A pass delivers the rows whose last writer had committed in the snapshot
 * `until` but not in `since`. A snapshot lists the transactions still open, so one that commits
 * late falls in a later pass, and none delays another's changes.
 */
import { createHash } from 'node:crypto';
import type { FeedPage, FeedQuery } from '@catch/domain/api/exports';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import { REPLY_COLUMNS, toCatchRecord } from '../records/record-rows';
import { decodeCursor, encodeCursor, type FeedCursor } from './feed-cursor';

const DEFAULT_PAGE_SIZE = 500;

interface DatabaseState {
  epoch: string;
  snapshot: string;
}

export async function readFeedPage(
  queries: Queries,
  orgId: string,
  { cursor: cursorText, limit = DEFAULT_PAGE_SIZE }: FeedQuery,
): Promise<FeedPage> {
  const state = await readDatabaseState(queries, orgId);
  const cursor = cursorText ? decodeCursor(cursorText) : { epoch: state.epoch };
  if (isExpired(cursor, state)) throw new ProblemError('cursor_expired');

  const until = cursor.pass?.until ?? state.snapshot;
  const rows = await selectChangedRows(queries, orgId, cursor, until)
    .limit(limit + 1)
    .execute();
  const pageRows = rows.slice(0, limit);
  const lastRow = rows.length > limit ? pageRows.at(-1) : undefined;
  const nextCursor: FeedCursor = lastRow
    ? { ...cursor, pass: { until, changeXid: lastRow.changeXid, id: lastRow.id } }
    : { epoch: cursor.epoch, since: until };

  const speciesIds = new Set(pageRows.flatMap((row) => row.speciesIds));
  return {
    records: pageRows.map((row) =>
      Object.assign(toCatchRecord(row), {
        date: row.localDate,
        landingSiteName: row.landingSiteName ?? '',
        withdrawn: row.withdrawn,
        reports: undefined,
        correctionProof: undefined,
      }),
    ),
    species: await listSpecies(queries, orgId, [...speciesIds]),
    nextCursor: encodeCursor(nextCursor),
    // A pass that began in an earlier request lacks the changes made since.
    hasMore: lastRow !== undefined || cursor.pass !== undefined,
  };
}

/**
 * The epoch changes with the cluster, the timeline (point-in-time recovery), the database, and the
 * table's file, which pg_restore creates anew.
 */
async function readDatabaseState(queries: Queries, orgId: string): Promise<DatabaseState> {
  const { identity, snapshot } = await queries
    .selectNoFrom([
      sql<string>`pg_current_snapshot()::text`.as('snapshot'),
      sql<string>`concat_ws(':',
        (SELECT system_identifier FROM pg_control_system()),
        (SELECT timeline_id FROM pg_control_checkpoint()),
        (SELECT oid FROM pg_database WHERE datname = current_database()),
        pg_relation_filenode('records'))`.as('identity'),
    ])
    .executeTakeFirstOrThrow();
  const epoch = createHash('sha256').update(`${orgId}:${identity}`).digest('base64url');
  return { epoch, snapshot };
}

/** A snapshot ahead of the present one means that the cluster's files were rolled back. */
function isExpired(cursor: FeedCursor, state: DatabaseState): boolean {
  if (cursor.epoch !== state.epoch) return true;
  const newestSnapshot = cursor.pass?.until ?? cursor.since;
  return newestSnapshot !== undefined && parseXmax(newestSnapshot) > parseXmax(state.snapshot);
}

function parseXmax(snapshot: string): number {
  return Number(snapshot.split(':')[1]);
}

/**
 * The first pass takes every row, whatever its transaction id: a row restored from another cluster
 * can hold an id that this one has not reached, and that no snapshot shows as committed.
 */
function selectChangedRows(queries: Queries, orgId: string, cursor: FeedCursor, until: string) {
  const { since, pass } = cursor;
  let query = queries
    .selectFrom('records')
    .select([...REPLY_COLUMNS, 'changeXid', 'localDate', 'speciesIds', 'withdrawn'])
    .select((builder) =>
      builder
        .selectFrom('landingSites')
        .select('name')
        .where('landingSites.orgId', '=', orgId)
        .whereRef('landingSites.id', '=', 'records.landingSiteId')
        .as('landingSiteName'),
    )
    .where('orgId', '=', orgId);
  if (since) query = query.where(buildCommittedBetween(since, until));
  if (pass) {
    query = query
      .where('changeXid', '>=', pass.changeXid)
      .where(sql<boolean>`(change_xid > ${pass.changeXid} OR id > ${pass.id})`);
  }
  return query.orderBy('changeXid').orderBy('id');
}

/** The range only narrows the index scan. It skips transactions that are open in both snapshots. */
function buildCommittedBetween(since: string, until: string) {
  return sql<boolean>`
    pg_visible_in_snapshot(change_xid, ${until}) AND NOT pg_visible_in_snapshot(change_xid, ${since})
    AND change_xid < pg_snapshot_xmax(${until})
    AND change_xid >= coalesce(
      (SELECT open_xid FROM pg_snapshot_xip(${since}) AS open_xid
        WHERE pg_visible_in_snapshot(open_xid, ${until}) ORDER BY open_xid LIMIT 1),
      pg_snapshot_xmax(${since}))`;
}

function listSpecies(queries: Queries, orgId: string, ids: string[]) {
  return queries
    .selectFrom('species')
    .select(['id', 'aphiaId', 'scientificName', 'faoCode', 'localNames'])
    .where('orgId', '=', orgId)
    .where(sql<boolean>`id = ANY (${ids})`)
    .execute();
}
