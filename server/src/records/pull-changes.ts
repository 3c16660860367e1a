/** Tells a device how the server's copies of its member's records differ from its own. */
import type { RecordChanges, RecordChangesQuery, RecordCheckRequest } from '@catch/domain/api/sync';
import { lacksCorrection } from '@catch/domain/records/record';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { parseCursor, splitPage } from './paging';
import { hasReceivedVersion, REPLY_COLUMNS, toCatchRecord, type Author } from './record-rows';
import { formatRevision, parseSequence, readRevision } from './revision-log';

/** Small enough for 2G to deliver a page within the device's request timeout. */
export const PULL_PAGE_SIZE = 100;

/**
 * Pages in order of revision, so a record that changes during the pull moves ahead of the cursor.
 * The revision is read before the rows, so it never covers a change that the rows lack.
 */
export async function pullChanges(
  queries: Queries,
  author: Author,
  { since, cursor, revision: claimedRevision }: RecordChangesQuery,
): Promise<RecordChanges> {
  const revision = await readRevision(queries, author, [since, claimedRevision]);
  let query = selectAuthorRecords(queries, author).select([...REPLY_COLUMNS, 'revisionSequence']);
  if (since) query = query.where('revisionSequence', '>', parseSequence(since));
  if (cursor) {
    const { sortKey, id } = parseCursor(cursor);
    query = query.where(sql<boolean>`(revision_sequence, id) > (${sortKey}, ${id})`);
  }
  const rows = await query
    .orderBy('revisionSequence')
    .orderBy('id')
    .limit(PULL_PAGE_SIZE + 1)
    .execute();
  const { pageRows, nextCursor } = splitPage(rows, PULL_PAGE_SIZE, (row) => ({
    sortKey: row.revisionSequence,
    id: row.id,
  }));
  return { records: pageRows.map(toCatchRecord), nextCursor, revision: formatRevision(revision) };
}

export async function findMissingIds(
  queries: Queries,
  author: Author,
  versions: RecordCheckRequest['records'],
): Promise<string[]> {
  const rows = await selectAuthorRecords(queries, author)
    .select(['id', 'updatedAt', 'lateUpdatedAt', 'correctionProof'])
    .where(sql<boolean>`id = ANY (${versions.map(({ id }) => id)})`)
    .execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const missingVersions = versions.filter(({ id, updatedAt, correctedAt }) => {
    const row = rowsById.get(id.toLowerCase());
    return !row || !hasReceivedVersion(row, updatedAt) || lacksCorrection(row, correctedAt);
  });
  return missingVersions.map(({ id }) => id);
}

function selectAuthorRecords(queries: Queries, { orgId, memberId }: Author) {
  return queries.selectFrom('records').where('orgId', '=', orgId).where('memberId', '=', memberId);
}
