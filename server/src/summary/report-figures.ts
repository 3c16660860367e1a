/** The figures of a report. PostgreSQL's numerics keep every sum and ratio exact. */
import type { LengthClass, Report, ReportFigures, SpeciesFigures } from '@catch/domain/api/reports';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { selectCurrentTotals, type ReportQuery } from './report-periods';
import {
  CATCH_MEASURES,
  EFFORT_MEASURES,
  joinSql,
  LENGTH_ROLLUP,
  SCOPE_COLUMNS,
  SCOPES,
  SPECIES_ROLLUP,
  TRIP_ROLLUP,
} from './rollups';

const MAX_LENGTH_SPECIES_COUNT = 10;

/** All but the last are values of `GROUPING(month, landing_site_id)`. */
const BREAKDOWNS = { bySiteAndMonth: 0, byMonth: 1, bySite: 2, total: 3, byGear: 4 };

type Breakdowns = Pick<Report, keyof typeof BREAKDOWNS>;

/** A key that its breakdown sums over is null, and the reply's schema leaves it out. */
interface BreakdownRow extends ReportFigures {
  breakdown: number;
  month: string;
  landingSiteId: string;
  gear: string | null;
}

/** `json_build_object` is slower: it looks up the type of every argument in every row. */
function selectRate(numerator: string, denominator: string, tripCount: string) {
  return sql.raw(`CASE WHEN sum(${denominator}) > 0 THEN format(
    '{"value":%s,"tripCount":%s,"numerator":%s,"denominator":%s}',
    round(sum(${numerator}) / sum(${denominator}), 4), sum(${tripCount}),
    sum(${numerator}), sum(${denominator}))::json END`);
}

const CATCH_FIGURES = sql`
  sum(trip_count) AS trip_count,
  sum(weight_kg) AS weight_kg,
  CASE WHEN sum(priced_kg) > 0 THEN round(sum(value), 4) END AS value,
  ${selectRate('value', 'priced_kg', 'priced_trip_count')} AS price_per_kg`;

const REPORT_FIGURES = sql`
  ${CATCH_FIGURES},
  sum(species_trip_count) AS species_trip_count,
  sum(empty_trip_count) AS empty_trip_count,
  sum(unweighed_trip_count) AS unweighed_trip_count,
  ${selectRate('weighed_kg', 'weighed_trip_count', 'weighed_trip_count')} AS kg_per_trip,
  ${selectRate('crewed_kg', 'fisher_trips', 'crewed_trip_count')} AS kg_per_fisher_trip,
  ${selectRate('timed_kg', 'fisher_hours', 'timed_trip_count')} AS kg_per_fisher_hour`;

export async function readBreakdowns(queries: Queries, query: ReportQuery): Promise<Breakdowns> {
  const { rows } = await sql<BreakdownRow>`
    WITH totals AS (${selectEffortAndCatch(query)})
    SELECT GROUPING(month, landing_site_id) AS breakdown,
      to_char(month, 'YYYY-MM') AS month, landing_site_id, NULL AS gear, ${REPORT_FIGURES}
    FROM totals WHERE scope <> ${SCOPES.gear}
    GROUP BY CUBE (month, landing_site_id)
    HAVING sum(trip_count) > 0
    UNION ALL
    SELECT ${sql.lit(BREAKDOWNS.byGear)}, NULL, NULL, nullif(gear, ''), ${REPORT_FIGURES}
    FROM totals WHERE scope <> ${SCOPES.site}
    GROUP BY gear
    HAVING sum(trip_count) > 0
    ORDER BY month, weight_kg DESC, landing_site_id, gear`.execute(queries);

  const getRows = (breakdown: number) => rows.filter((row) => row.breakdown === breakdown);
  return {
    total: getRows(BREAKDOWNS.total)[0] ?? null,
    byMonth: getRows(BREAKDOWNS.byMonth),
    bySite: getRows(BREAKDOWNS.bySite),
    bySiteAndMonth: getRows(BREAKDOWNS.bySiteAndMonth),
    byGear: getRows(BREAKDOWNS.byGear),
  };
}

/** A species' rate divides its own catch by the effort of all trips. */
function selectEffortAndCatch(query: ReportQuery) {
  const keys = sql`date_trunc('month', period_start::timestamp) AS month, ${joinSql(SCOPE_COLUMNS)}`;
  const effortColumns = Object.keys(EFFORT_MEASURES);
  const catchColumns = Object.keys(CATCH_MEASURES);
  const trips = selectCurrentTotals(TRIP_ROLLUP, query, 'siteOrGear');
  if (!query.filters.speciesId) {
    return sql`
      SELECT ${keys}, ${joinSql(effortColumns)}, ${joinSql(catchColumns)},
        NULL::integer AS species_trip_count
      FROM ${trips} trips`;
  }
  const selectZeros = (columns: string[]) => joinSql(columns.map((column) => `0 AS ${column}`));
  return sql`
    SELECT ${keys}, ${joinSql(effortColumns)}, ${selectZeros(catchColumns)}, 0 AS species_trip_count
    FROM ${trips} trips
    UNION ALL
    SELECT ${keys}, ${selectZeros(effortColumns)}, ${joinSql(catchColumns)}, trip_count
    FROM ${selectCurrentTotals(SPECIES_ROLLUP, query, 'siteOrGear')} catches`;
}

export async function readSpeciesComposition(
  queries: Queries,
  query: ReportQuery,
): Promise<SpeciesFigures[]> {
  const { rows } = await sql<SpeciesFigures>`
    SELECT nullif(species_id, '') AS species_id, ${CATCH_FIGURES}
    FROM ${selectCurrentTotals(SPECIES_ROLLUP, query, 'summed')} totals
    GROUP BY species_id
    HAVING sum(trip_count) > 0
    ORDER BY weight_kg DESC, species_id`.execute(queries);
  return rows;
}

export async function readLengthFrequencies(
  queries: Queries,
  query: ReportQuery,
): Promise<Report['lengths']> {
  const { rows } = await sql<{ speciesId: string | null; classes: LengthClass[] }>`
    SELECT nullif(species_id, '') AS species_id,
      json_agg(
        json_build_object('lengthCm', length_cm, 'individualCount', individual_count, 'tripCount', trip_count)
        ORDER BY length_cm
      ) AS classes
    FROM (
      SELECT species_id, length_cm, sum(individual_count) AS individual_count, sum(trip_count) AS trip_count
      FROM ${selectCurrentTotals(LENGTH_ROLLUP, query, 'summed')} totals
      GROUP BY species_id, length_cm
      HAVING sum(trip_count) > 0
    ) length_classes
    GROUP BY species_id
    ORDER BY sum(individual_count) DESC, species_id
    LIMIT ${MAX_LENGTH_SPECIES_COUNT}`.execute(queries);
  return rows;
}
