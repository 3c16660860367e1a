/** Learns and serves each organisation's usual ranges. */
import type { PlausibilityBounds } from '@catch/domain/plausibility/bounds';
import { createEmptyBounds, learnBounds } from '@catch/domain/plausibility/learn-bounds';
import type { RecordAnswers } from '@catch/domain/records/record';
import { addDays } from '@catch/domain/time';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { renewRevision } from '../members/revisions';

// A fixed number of the newest landings keeps the cost constant, and follows seasons and prices.
const MAX_HISTORY_COUNT = 5000;
const MAX_HISTORY_BYTES = 8 * 1024 * 1024;

// Each change costs every phone a download. Bounds from this many landings hardly move in a day.
export const STABLE_HISTORY_COUNT = 1000;
export const STABLE_BOUNDS_LIFETIME_DAYS = 28;

export async function readBounds(queries: Queries, orgId: string): Promise<PlausibilityBounds> {
  const run = await queries
    .selectFrom('aggregationRuns')
    .select('bounds')
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return run?.bounds ?? createEmptyBounds();
}

export async function updateBounds(
  transaction: Queries,
  orgId: string,
  asOf: string,
): Promise<void> {
  const { boundsExpireOn } = await transaction
    .selectFrom('aggregationRuns')
    .select('boundsExpireOn')
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  if (boundsExpireOn !== null && asOf < boundsExpireOn) return;

  const history = await readHistory(transaction, orgId, asOf);
  await storeBounds(transaction, orgId, history);
  if (history.length < STABLE_HISTORY_COUNT) return;
  await transaction
    .updateTable('aggregationRuns')
    .set({ boundsExpireOn: addDays(asOf, STABLE_BOUNDS_LIFETIME_DAYS) })
    .where('orgId', '=', orgId)
    .execute();
}

/** Devices download the bounds again only if they have changed. */
async function storeBounds(transaction: Queries, orgId: string, history: RecordAnswers[]) {
  const species = await transaction
    .selectFrom('species')
    .select(['id', 'icon'])
    .where('orgId', '=', orgId)
    .execute();
  const groupsBySpeciesId = new Map(species.map(({ id, icon }) => [id, icon]));
  const bounds = JSON.stringify(learnBounds(history, (id) => groupsBySpeciesId.get(id)));

  const { numUpdatedRows } = await transaction
    .updateTable('aggregationRuns')
    .set({ bounds })
    .where('orgId', '=', orgId)
    .where(sql<boolean>`bounds IS DISTINCT FROM ${bounds}::jsonb`)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await renewRevision(transaction, orgId, 'boundsRevision');
}

function readHistory(queries: Queries, orgId: string, asOf: string): Promise<RecordAnswers[]> {
  const byteCount = sql<number>`sum(octet_length(lines::text))
    OVER (ORDER BY occurred_at DESC, id DESC ROWS UNBOUNDED PRECEDING)`;
  const fishers = sql<RecordAnswers['values']>`jsonb_strip_nulls(
    jsonb_build_object('fishers', answers -> 'fishers'))`;
  const newest = queries
    .selectFrom('records')
    .select(['landingSiteId', 'lines', fishers.as('values'), byteCount.as('byteCount')])
    .where((record) => record.and({ orgId, withdrawn: false, excluded: false }))
    .where('localDate', '<=', asOf)
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_HISTORY_COUNT);
  return queries
    .selectFrom(newest.as('newest'))
    .select(['landingSiteId', 'values', 'lines'])
    .where('byteCount', '<=', MAX_HISTORY_BYTES)
    .execute();
}
