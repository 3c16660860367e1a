/** Reads the totals of days as the job last stored them. */
import type {
  Aggregates,
  AggregatesQuery,
  DailyAggregate,
  DayTotal,
} from '@catch/domain/api/summary';
import { addDays } from '@catch/domain/time';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import { readAsOf } from './aggregation';
import { SCOPES, SPECIES_ROLLUP, TRIP_ROLLUP, unnestDayTotals } from './rollups';

/** About 50 MB of JSON, and more than 100,000 landings give. */
const MAX_ROW_COUNT = 300_000;

export async function readAggregates(
  queries: Queries,
  orgId: string,
  { from, to = 'infinity', lastDays }: AggregatesQuery,
): Promise<Aggregates> {
  const asOf = await readAsOf(queries, orgId);
  const firstDate = from ?? (asOf && lastDays ? addDays(asOf, 1 - lastDays) : '-infinity');
  const totals = sql`period_start AS date, landing_site_id,
    sum(trip_count) AS record_count, sum(weight_kg) AS total_weight_kg`;
  const isInRange = sql`org_id = ${orgId} AND scope = ${SCOPES.siteAndGear}
    AND period_start BETWEEN ${firstDate} AND ${to}`;

  const species = await sql<DailyAggregate>`
    SELECT ${totals}, species_id, org_id FROM ${unnestDayTotals(SPECIES_ROLLUP)}
    WHERE ${isInRange} AND species_id <> ''
    GROUP BY org_id, date, landing_site_id, species_id
    ORDER BY date, landing_site_id, species_id
    LIMIT ${MAX_ROW_COUNT + 1}`.execute(queries);
  if (species.rows.length > MAX_ROW_COUNT) {
    const detail = `The reply would exceed ${MAX_ROW_COUNT} rows. Narrow it with "from" and "to".`;
    throw new ProblemError('unprocessable', detail);
  }
  const days = await sql<DayTotal>`
    SELECT ${totals} FROM ${unnestDayTotals(TRIP_ROLLUP)} WHERE ${isInRange}
    GROUP BY date, landing_site_id
    ORDER BY date, landing_site_id`.execute(queries);
  return { asOf, days: days.rows, species: species.rows };
}
