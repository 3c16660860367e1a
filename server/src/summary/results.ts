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
  const trips = selectMonthlyTrips(orgId, siteIds, asOf);
  const months = await readMonthlyRates(queries, trips);
  const species = await readSpeciesWeights(queries, trips);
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

function selectMonthlyTrips(orgId: string, siteIds: string[], asOf: string) {
  const monthStarts = Array.from(
    { length: MONTH_COUNT },
    (_, index) => `${addMonths(getMonth(asOf), -index)}-01`,
  );
  return sql`(
    SELECT * FROM monthly_trip_totals
    WHERE org_id = ${orgId} AND period_start = ANY(${monthStarts}::date[])
      AND scope = ${SCOPES.site} AND landing_site_id = ANY(${siteIds}::uuid[])
  ) trips`;
}

/** The species of one row of `trips`. OFFSET 0 keeps the plan at one index range for each. */
const CATCHES = sql`(
  SELECT species_id, coalesce(icon, 'fish') AS icon, trip_count, weight_kg, crewed_kg
  FROM monthly_species_totals totals
  LEFT JOIN species ON species.org_id = totals.org_id AND species.id = species_id COLLATE "default"
  WHERE (totals.org_id, period_start, scope, landing_site_id)
    = (trips.org_id, trips.period_start, trips.scope, trips.landing_site_id)
  OFFSET 0
) catches`;

/**
 * Species share landings, so a group is known to be in as many rated landings as its commonest
 * species has, less the month's unrated ones.
 */
async function readMonthlyRates(queries: Queries, trips: RawBuilder<unknown>) {
  const { rows } = await sql<MonthRow>`
    SELECT landing_site_id, icon AS "group", to_char(period_start, 'YYYY-MM') AS month,
      round(grouped.crewed_kg / fisher_trips, 2) AS kg_per_fisher_trip,
      crewed_trip_count AS trip_count
    FROM ${trips}, LATERAL (
      SELECT NULL AS icon, trips.crewed_kg, trips.trip_count
      UNION ALL SELECT icon, sum(crewed_kg), max(trip_count) FROM ${CATCHES} GROUP BY icon
    ) grouped
    WHERE grouped.trip_count - (trips.trip_count - crewed_trip_count) >= ${MIN_GROUP_SIZE}
    ORDER BY month`.execute(queries);
  return rows;
}

async function readSpeciesWeights(queries: Queries, trips: RawBuilder<unknown>) {
  const { rows } = await sql<SpeciesRow>`
    SELECT landing_site_id, icon AS "group", species_id,
      round(sum(catches.weight_kg), 1) AS weight_kg, sum(catches.trip_count) AS trip_count
    FROM ${trips}, LATERAL ${CATCHES}
    WHERE species_id <> ''
    GROUP BY landing_site_id, icon, species_id
    HAVING sum(catches.trip_count) >= ${MIN_GROUP_SIZE} AND sum(catches.weight_kg) > 0
    ORDER BY weight_kg DESC, species_id`.execute(queries);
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
