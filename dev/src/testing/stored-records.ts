/** Reads what a server holds, through its API. */
import type { Tally } from '@catch/client/model';
import type { FeedPage, FeedRecord } from '@catch/domain/api/exports';
import type { Aggregates } from '@catch/domain/api/summary';
import type { CatchRecord } from '@catch/domain/records/record';
import type { ApiSession } from './api-session';

/** Reads pages from `cursor` until the feed has no more. */
export async function drainFeed(reader: ApiSession, cursor = '', limit = 500) {
  const records: FeedRecord[] = [];
  for (;;) {
    const page = await reader.fetchBody<FeedPage>('GET', `/feed?limit=${limit}&cursor=${cursor}`);
    records.push(...page.records);
    cursor = page.nextCursor;
    if (!page.hasMore) return { records, ids: records.map(({ id }) => id), cursor };
  }
}

/** Follows the cursor of `GET /records` to the end. */
export async function listServerRecords(session: ApiSession, flag?: string) {
  const records: CatchRecord[] = [];
  const query = new URLSearchParams({ limit: '250', ...(flag && { flag }) });
  for (;;) {
    const page = await session.fetchBody<{ records: CatchRecord[]; nextCursor: string | null }>(
      'GET',
      `/records?${query}`,
    );
    records.push(...page.records);
    if (page.nextCursor === null) return records;
    query.set('cursor', page.nextCursor);
  }
}

/** Returns the totals of landings that weigh `weights` kilograms. */
export function sumWeights(weights: number[]): Tally {
  return sumTallies(weights.map((totalWeightKg) => ({ recordCount: 1, totalWeightKg })));
}

/** Returns the totals of all days, as the daily job last stored them. */
export async function readTotals(admin: ApiSession): Promise<Tally> {
  return sumTallies((await admin.fetchBody<Aggregates>('GET', '/aggregates')).days);
}

function sumTallies(tallies: Tally[]): Tally {
  return {
    recordCount: tallies.reduce((sum, tally) => sum + tally.recordCount, 0),
    totalWeightKg: tallies.reduce((sum, tally) => sum + tally.totalWeightKg, 0),
  };
}
