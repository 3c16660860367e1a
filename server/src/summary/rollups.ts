/**
 * The counting rules, as SQL that sums records into days. The daily job stores its rows, and a
 * report runs it for days that the job has not reached. Every measure can be added across rows.
 */
import { sql, type RawBuilder } from 'kysely';
import type { OrganisationScope } from '../auth/identify-caller';

/**
 * What a row is broken down by: the value of `GROUPING(landing_site_id, gear)`. A column that is
 * summed over holds the nil UUID or ''. Months have all four scopes, and days the first and last.
 */
export const SCOPES = { siteAndGear: 0, site: 1, gear: 2, overall: 3 } as const;

export const SCOPE_COLUMNS = ['scope', 'landing_site_id', 'gear'];
export const SCOPE_SELECTION = sql.raw(`
  GROUPING(landing_site_id, gear) AS scope,
  coalesce(landing_site_id, '00000000-0000-0000-0000-000000000000') AS landing_site_id,
  coalesce(gear, '') AS gear`);

/** Longer individuals fall into this class. */
const MAX_LENGTH_CLASS_CM = 1000;

export interface Rollup {
  monthTable: string;
  /** Has a row for each day and scope, whose `totals` is an array of `totalType`. */
  dayTable: string;
  totalType: string;
  /** Key columns of `source`, beside the date, site and gear. */
  dimensions: string[];
  /** A subquery on `trip`, with at most one row for each value of `dimensions`. */
  source: string;
  /** Aggregate expressions by column name. */
  measures: Record<string, string>;
}

/** JSON may carry 0.1 + 0.2 as 0.30000000000000004. */
const readDecimal = (answers: string, key: string) =>
  `round((${answers} ->> '${key}')::numeric, 4)`;

const LINE_SPECIES = `coalesce(line -> 'values' ->> 'species', '') COLLATE "C" AS species_id`;
/** OFFSET 0 makes PostgreSQL read each answer once, rather than once for each sum. */
const LINES = `(
  SELECT ${LINE_SPECIES},
    ${readDecimal("line -> 'values'", 'weight')} AS weight,
    ${readDecimal("line -> 'values'", 'price')} AS price
  FROM (SELECT jsonb_array_elements(trip.lines) AS line) elements OFFSET 0
) lines`;
/** A price is `value` / `priced_kg`: both come from the lines that have a weight and a price. */
const LINE_SUMS = `
  sum(weight) AS weight_kg,
  sum(weight) FILTER (WHERE price IS NOT NULL) AS priced_kg,
  sum(weight * price) AS value`;

// A trip with an unknown weight, or with unknown or zero effort, leaves both sums of a rate. So
// each rate stores a numerator and a denominator that have the same filter:
//   kg per trip        = weighed_kg / weighed_trip_count  (IF_WEIGHED)
//   kg per fisher-trip = crewed_kg / fisher_trips         (IF_CREWED)
//   kg per fisher-hour = timed_kg / fisher_hours          (IF_TIMED)
const IF_WEIGHED = 'FILTER (WHERE fully_weighed)';
const IF_CREWED = 'FILTER (WHERE fully_weighed AND fishers > 0)';
const IF_TIMED = 'FILTER (WHERE fully_weighed AND fishers > 0 AND hours > 0)';

export const CATCH_MEASURES = {
  weight_kg: 'sum(weight_kg)',
  weighed_kg: `sum(weight_kg) ${IF_WEIGHED}`,
  crewed_kg: `sum(weight_kg) ${IF_CREWED}`,
  timed_kg: `sum(weight_kg) ${IF_TIMED}`,
  priced_kg: 'sum(priced_kg)',
  priced_trip_count: 'count(*) FILTER (WHERE priced_kg > 0)',
  value: 'sum(value)',
};

export const EFFORT_MEASURES = {
  trip_count: 'count(*)',
  empty_trip_count: 'count(*) FILTER (WHERE line_count = 0)',
  unweighed_trip_count: 'count(*) FILTER (WHERE line_count > 0 AND NOT fully_weighed)',
  weighed_trip_count: `count(*) ${IF_WEIGHED}`,
  crewed_trip_count: `count(*) ${IF_CREWED}`,
  timed_trip_count: `count(*) ${IF_TIMED}`,
  fisher_trips: `sum(fishers) ${IF_CREWED}`,
  fisher_hours: `sum(fishers * hours) ${IF_TIMED}`,
};

export const TRIP_ROLLUP: Rollup = {
  monthTable: 'monthly_trip_totals',
  dayTable: 'daily_trip_totals',
  totalType: 'trip_total',
  dimensions: [],
  source: `SELECT count(*) AS line_count, ${LINE_SUMS} FROM ${LINES}`,
  measures: { ...EFFORT_MEASURES, ...CATCH_MEASURES },
};

export const SPECIES_ROLLUP: Rollup = {
  monthTable: 'monthly_species_totals',
  dayTable: 'daily_species_totals',
  totalType: 'species_total',
  dimensions: ['species_id'],
  source: `SELECT species_id, ${LINE_SUMS} FROM ${LINES} GROUP BY species_id`,
  measures: { trip_count: 'count(*)', ...CATCH_MEASURES },
};

const LENGTH_CLASSES = `(
  SELECT ${LINE_SPECIES},
    least(floor(${readDecimal('individual', 'length')}), ${MAX_LENGTH_CLASS_CM})::integer AS length_cm,
    count(*) AS individual_count
  FROM jsonb_array_elements(trip.lines) line, jsonb_array_elements(line -> 'individuals') individual
  WHERE individual ->> 'length' IS NOT NULL
  GROUP BY 1, 2
) classes`;

export const LENGTH_ROLLUP: Rollup = {
  monthTable: 'monthly_length_totals',
  dayTable: 'daily_length_totals',
  totalType: 'length_total',
  dimensions: ['species_id', 'length_cm'],
  // The filter spares a landing without individuals the cost of grouping.
  source: `SELECT * FROM ${LENGTH_CLASSES} WHERE trip.lines @? '$[*].individuals'`,
  measures: { trip_count: 'count(*)', individual_count: 'sum(individual_count)::bigint' },
};

export const ROLLUPS = [TRIP_ROLLUP, SPECIES_ROLLUP, LENGTH_ROLLUP];

/** Joins constants of this module. It must never receive a user's text. */
export function joinSql(fragments: string[]): RawBuilder<unknown> {
  return sql.raw(fragments.join(', '));
}

/** The columns that `computeDayTotals` returns, in order. */
export function listColumns({ dimensions, measures }: Rollup): RawBuilder<unknown> {
  return joinSql([...SCOPE_COLUMNS, 'period_start', ...dimensions, ...Object.keys(measures)]);
}

/** A FROM item with the stored totals of days, as rows that have the columns of `monthTable`. */
export function unnestDayTotals({ dayTable }: Rollup): RawBuilder<unknown> {
  return sql`${sql.table(dayTable)} CROSS JOIN unnest(totals)`;
}

export function computeDayTotals(
  { dimensions, source, measures }: Rollup,
  { orgId, utcOffsetMinutes }: OrganisationScope,
  dates: string[],
): RawBuilder<unknown> {
  const keys = joinSql(['period_start', ...dimensions]);
  const sums = Object.entries(measures).map(([name, sum]) => `coalesce(${sum}, 0) AS ${name}`);
  const dayStart = sql`(period_start - make_interval(mins => ${utcOffsetMinutes})) AT TIME ZONE 'UTC'`;
  // OFFSET 0 keeps the plan at one index range for each date, whatever the table's statistics.
  return sql`
    SELECT ${SCOPE_SELECTION}, ${keys}, ${joinSql(sums)}
    FROM unnest(${dates}::date[]) period_start,
      LATERAL (
        SELECT landing_site_id, fully_weighed, lines,
          coalesce(answers ->> 'gear', '') COLLATE "C" AS gear,
          (answers ->> 'fishers')::numeric AS fishers,
          ${sql.raw(readDecimal('answers', 'hours'))} AS hours
        FROM records
        WHERE org_id = ${orgId} AND NOT withdrawn AND NOT excluded
          AND occurred_at >= ${dayStart} AND occurred_at < ${dayStart} + interval '24 hours'
        OFFSET 0
      ) trip,
      LATERAL (${sql.raw(source)}) source
    GROUP BY ${keys}, GROUPING SETS ((landing_site_id, gear), ())`;
}
