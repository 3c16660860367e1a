/** The last twelve months of the sites where a member records, for a village meeting. */
import type { CatchResults, SiteResults } from '@catch/domain/api/summary';
import { addMonths, getMonth } from '@catch/domain/calendar';
import { MIN_GROUP_SIZE } from '@catch/domain/disclosure';
import { sql, type RawBuilder } from 'kysely';
import type { CallerMember } from '../auth/identify-caller';
import type { Queries } from '../database/connect';
import { readAsOf } from './aggregation';
import { SCOPES } from './rollups';

const MONTH_COUNT = 12;
const MAIN_SPECIES_COUNT = 6;
/** A member's sites are those of this many of their newest records. */
const RECENT_RECORD_COUNT = 1000;

interface ResultKey {
  landingSiteId: string;
  group: string | null;
}
type MonthRow = ResultKey & CatchResults['months'][number];
type SpeciesRow = ResultKey & CatchResults['species'][number];

export async function readResults(queries: Queries, member: CallerMember): Promise<SiteResults> {
  const { orgId } = member;
  const { sharesResults } = await queries
    .selectFrom('organisations')
    .select('sharesResults')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const asOf = sharesResults ? await readAsOf(queries, orgId) : null;
  if (!asOf) return { asOf, sites: [] };

  const siteIds = await readRecordingSiteIds(queries, member);
  const totals = defineMonthlyTotals(orgId, siteIds, asOf);
  const months = await readMonthlyRates(queries, totals);
  const species = await readSpeciesWeights(queries, totals);
  const sites = siteIds.map((landingSiteId) => {
    const isAtSite = (row: ResultKey) => row.landingSiteId === landingSiteId;
    return { landingSiteId, groups: groupRows(months.filter(isAtSite), species.filter(isAtSite)) };
  });
  return { asOf, sites: sites.filter(({ groups }) => groups.length > 0) };
}

/** The most used site comes first. */
async function readRecordingSiteIds(queries: Queries, { orgId, memberId }: CallerMember) {
  const recentRecords = queries
    .selectFrom('records')
    .select('landingSiteId')
    .where((record) => record.and({ orgId, memberId, withdrawn: false, excluded: false }))
    .orderBy('occurredAt', 'desc')
    .limit(RECENT_RECORD_COUNT);
  const rows = await queries
    .selectFrom(recentRecords.as('recent'))
    .select('landingSiteId')
    .groupBy('landingSiteId')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('landingSiteId')
    .execute();
  return rows.map((row) => row.landingSiteId);
}

function defineMonthlyTotals(orgId: string, siteIds: string[], asOf: string) {
  const monthStarts = Array.from(
    { length: MONTH_COUNT },
    (_, index) => `${addMonths(getMonth(asOf), -index)}-01`,
  );
  const isIncluded = sql`totals.org_id = ${orgId} AND period = 'month'
    AND period_start = ANY(${monthStarts}::date[])
    AND scope = ${SCOPES.site} AND landing_site_id = ANY(${siteIds}::uuid[])`;
  return sql`
    WITH trips AS (SELECT * FROM trip_totals totals WHERE ${isIncluded}),
    catches AS (
      SELECT totals.*, coalesce(species.icon, 'fish') AS icon FROM species_totals totals
      LEFT JOIN species ON species.org_id = totals.org_id AND species.id = species_id COLLATE "default"
      WHERE ${isIncluded}
    )`;
}

/**
 * Species share landings, so a group is known to be in as many rated landings as its commonest
 * species has, less the month's unrated ones.
 */
async function readMonthlyRates(queries: Queries, totals: RawBuilder<unknown>) {
  const { rows } = await sql<MonthRow>`
    ${totals}
    SELECT landing_site_id, icon AS "group", to_char(period_start, 'YYYY-MM') AS month,
      round(grouped.crewed_kg / fisher_trips, 2) AS kg_per_fisher_trip,
      crewed_trip_count AS trip_count
    FROM trips JOIN (
      SELECT landing_site_id, period_start, NULL AS icon, crewed_kg, trip_count FROM trips
      UNION ALL
      SELECT landing_site_id, period_start, icon, sum(crewed_kg), max(trip_count) FROM catches
      GROUP BY landing_site_id, period_start, icon
    ) grouped USING (landing_site_id, period_start)
    WHERE grouped.trip_count - (trips.trip_count - crewed_trip_count) >= ${MIN_GROUP_SIZE}
    ORDER BY month`.execute(queries);
  return rows;
}

async function readSpeciesWeights(queries: Queries, totals: RawBuilder<unknown>) {
  const { rows } = await sql<SpeciesRow>`
    ${totals}
    SELECT landing_site_id, icon AS "group", species_id,
      round(sum(weight_kg), 1) AS weight_kg, sum(trip_count) AS trip_count
    FROM catches WHERE species_id <> ''
    GROUP BY landing_site_id, icon, species_id
    HAVING sum(trip_count) >= ${MIN_GROUP_SIZE} AND sum(weight_kg) > 0
    ORDER BY sum(weight_kg) DESC, species_id`.execute(queries);
  return rows;
}

/** All catch comes first, then each group in the order of its heaviest species. */
function groupRows(months: MonthRow[], species: SpeciesRow[]): CatchResults[] {
  const groups = new Set([null, ...species.map((row) => row.group)]);
  return [...groups]
    .map((group) => ({
      group,
      months: months.filter((row) => row.group === group),
      species: species
        .filter((row) => group === null || row.group === group)
        .slice(0, MAIN_SPECIES_COUNT),
    }))
    .filter((results) => results.months.length > 0 || results.species.length > 0);
}
