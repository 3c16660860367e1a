import type {
  RecordDetail,
  RecordFilters,
  RecordQuery,
  ReviewCounts,
} from '@catch/domain/api/records';
import { MAX_QUEUE_COUNT } from '@catch/domain/records/record';
import { formatInstant } from '@catch/domain/time';
import { sql } from 'kysely';
import type { CallerMember } from '../auth/identify-caller';
import type { Database, Queries } from '../database/connect';
import { readJsonRows } from '../database/json-rows';
import { ProblemError } from '../http/problems';
import { parseCursor } from './paging';
import { loadDuplicatedRecords, PAGE_COLUMNS, serialisePage } from './record-page';
import { REPLY_COLUMNS, toCatchRecord, type ReplyRow } from './record-rows';

const DEFAULT_PAGE_SIZE = 100;

type PageQuery = ReturnType<typeof selectNewestRecords>;

/** Returns a `RecordPage` as JSON text. */
export async function listRecords(
  { queries, pool }: Database,
  caller: CallerMember,
  { limit = DEFAULT_PAGE_SIZE, cursor, ...filters }: RecordQuery,
): Promise<string> {
  const selectPage = (pageFilters: RecordFilters) =>
    selectNewestRecords(queries, caller, pageFilters, cursor).limit(limit + 1);
  const readPage = (query: PageQuery) => readJsonRows(pool, query, ['duplicateOf']);
  const recentQuery = filters.speciesId && (await selectTwoNewestYears(selectPage, filters));
  const recentRows = recentQuery ? await readPage(recentQuery) : [];
  const rows = recentRows.length > limit ? recentRows : await readPage(selectPage(filters));
  return serialisePage(queries, caller.orgId, rows, limit);
}

function selectNewestRecords(
  queries: Queries,
  caller: CallerMember,
  filters: RecordFilters,
  cursor?: string,
) {
  const query = selectFilteredRecords(queries, caller, filters)
    .select(PAGE_COLUMNS)
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc');
  if (!cursor) return query;
  const { sortKey, id } = parseCursor(cursor);
  return query.where(sql<boolean>`(occurred_at, id) < (${formatInstant(sortKey)}, ${id})`);
}

/**
 * `records_by_species` has no order, so a search reads every match. It is divided by year, and two
 * years fill a page unless the species is so rare that all its matches are few.
 */
async function selectTwoNewestYears(
  selectPage: (filters: RecordFilters) => PageQuery,
  filters: RecordFilters,
): Promise<PageQuery | undefined> {
  const year = sql<number>`date_part('year', local_date)::integer`;
  const newest = await selectPage({ to: filters.to })
    .clearSelect()
    .select(year.as('year'))
    .limit(1)
    .executeTakeFirst();
  if (!newest) return undefined;
  const years = [newest.year - 1, newest.year];
  // The date bounds the other indexes that the planner combines with this one.
  const firstDate = `${years[0]}-01-01`;
  const from = filters.from && filters.from > firstDate ? filters.from : firstDate;
  return selectPage({ ...filters, from }).where(sql<boolean>`ARRAY[${year}] && ${years}`);
}

export async function readRecordDetail(
  queries: Queries,
  caller: CallerMember,
  id: string,
): Promise<RecordDetail> {
  const row = await selectVisibleRecords(queries, caller)
    .select(REPLY_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw new ProblemError('not_found');
  const [duplicatedRecord] = (await loadDuplicatedRecords(queries, caller.orgId, [row])).values();
  return {
    ...toCatchRecord(row),
    needsReview: row.needsReview,
    changeCount: row.changeCount,
    duplicatedRecord,
    history: await readHistory(queries, row),
  };
}

function selectVisibleRecords(queries: Queries, { orgId, memberId, role }: CallerMember) {
  const query = queries.selectFrom('records').where('orgId', '=', orgId);
  return role === 'admin' ? query : query.where('memberId', '=', memberId);
}

export function selectFilteredRecords(
  queries: Queries,
  caller: CallerMember,
  { from, to, siteId, memberId, speciesId, flag, excluded, needsReview }: RecordFilters,
) {
  // Dates become bounds on occurred_at, the column by which every index is ordered.
  const getDayStart = (date: string, dayOffset: number) => sql<string>`
    ((${date}::date + make_interval(days => ${dayOffset}, mins => ${-caller.utcOffsetMinutes}))
      AT TIME ZONE 'UTC')`;

  let query = selectVisibleRecords(queries, caller).where('withdrawn', '=', flag === 'withdrawn');
  if (from) query = query.where('occurredAt', '>=', getDayStart(from, 0));
  if (to) query = query.where('occurredAt', '<', getDayStart(to, 1));
  if (siteId) query = query.where('landingSiteId', '=', siteId);
  if (memberId) query = query.where('memberId', '=', memberId);
  if (speciesId) query = query.where(sql<boolean>`species_ids @> ${[speciesId]}`);
  if (flag && flag !== 'withdrawn') query = query.where(sql<boolean>`${flag} = ANY (flags)`);
  if (excluded !== undefined) query = query.where('excluded', '=', excluded);
  if (needsReview !== undefined) query = query.where('needsReview', '=', needsReview);
  return query;
}

async function readHistory(queries: Queries, row: ReplyRow): Promise<RecordDetail['history']> {
  const entries = await queries
    .selectFrom('recordHistory')
    .innerJoin('members', (join) =>
      join.onRef('members.orgId', '=', 'recordHistory.orgId').onRef('members.id', '=', 'actorId'),
    )
    .select(['event', 'actorId', 'displayName as actorName', 'changedAt'])
    .where('recordHistory.orgId', '=', row.orgId)
    .where('recordId', '=', row.id)
    .where('entryIndex', '<', row.changeCount)
    .orderBy('entryIndex')
    .execute();
  return entries.map(({ event, ...entry }) => ({ ...event, ...entry }));
}

export function readReviewCounts(queries: Queries, orgId: string): Promise<ReviewCounts> {
  // The order selects an index scan, which stops at the limit.
  const queueCount = sql<number>`(SELECT count(*) FROM (
    SELECT FROM records WHERE org_id = ${orgId} AND needs_review
    ORDER BY occurred_at DESC LIMIT ${MAX_QUEUE_COUNT}) AS queue)`;
  const heldCount = sql<number>`(SELECT count(*) FROM held_records WHERE org_id = ${orgId})`;
  return queries
    .selectNoFrom([queueCount.as('queueCount'), heldCount.as('heldCount')])
    .executeTakeFirstOrThrow();
}
