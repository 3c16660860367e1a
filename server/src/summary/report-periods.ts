/** Chooses the fewest rollup rows that add up to the current totals of a date range. */
import type { ReportFilters } from '@catch/domain/api/reports';
import type { DateRange } from '@catch/domain/api/summary';
import { getMonth, listDatesOfMonth, listMonths } from '@catch/domain/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { OrganisationScope } from '../auth/identify-caller';
import type { Queries } from '../database/connect';
import {
  computeDayTotals,
  joinSql,
  SCOPE_COLUMNS,
  SCOPES,
  unnestDayTotals,
  type Rollup,
} from './rollups';

export interface ReportPeriods {
  /** The first dates of the stored months that lie wholly in the range. */
  monthStarts: string[];
  /** Stored days in the range but outside those months. */
  edgeDates: string[];
  /** Days that changed after the job's last run. Their records replace their stored rows. */
  changedDates: string[];
}

export interface ReportQuery {
  organisation: OrganisationScope;
  filters: ReportFilters;
  periods: ReportPeriods;
}

export async function readReportPeriods(
  queries: Queries,
  orgId: string,
  { from = '0001-01-01', to = '9999-12-31' }: DateRange,
): Promise<ReportPeriods> {
  const changedDays = await queries
    .selectFrom('changedDays')
    .select('localDate')
    .distinct()
    .where('orgId', '=', orgId)
    .where((day) => day.between('localDate', from, to))
    .execute();
  const changedDates = changedDays.map((day) => day.localDate);

  const { rows } = await sql<{ firstDate: string | null; lastDate: string | null }>`
    SELECT min(period_start) AS first_date, max(period_start) AS last_date
    FROM daily_trip_totals WHERE org_id = ${orgId}`.execute(queries);
  const { firstDate, lastDate } = rows[0]!;
  const periods: ReportPeriods = { monthStarts: [], edgeDates: [], changedDates };
  if (!firstDate || !lastDate) return periods;

  for (const month of listMonths(getMonth(firstDate), getMonth(lastDate))) {
    const storedDates = listDatesOfMonth(month).filter(
      (date) => date >= firstDate && date <= lastDate,
    );
    const includedDates = storedDates.filter((date) => date >= from && date <= to);
    if (includedDates.length === storedDates.length) periods.monthStarts.push(`${month}-01`);
    else periods.edgeDates.push(...includedDates);
  }
  return periods;
}

/**
 * Returns rows of `rollup` whose sums are the current totals. Some are negative, and a group
 * whose `trip_count` sums to 0 does not exist. With `siteOrGear` detail, leave out the scope
 * `gear` to sum by site, and the scope `site` to sum by gear.
 */
export function selectCurrentTotals(
  rollup: Rollup,
  { organisation, filters, periods }: ReportQuery,
  detail: 'siteOrGear' | 'summed',
): RawBuilder<unknown> {
  const monthScopes =
    detail === 'summed' ? [getCoarsestScope(filters)] : listBreakdownScopes(filters);
  const dayScope = monthScopes.includes(SCOPES.overall) ? SCOPES.overall : SCOPES.siteAndGear;
  const keys = joinSql([...SCOPE_COLUMNS, 'period_start', ...rollup.dimensions]);

  function selectStored(
    source: RawBuilder<unknown>,
    scope: number,
    starts: string[],
    sign: '+' | '-',
  ) {
    const measures = Object.keys(rollup.measures).map((name) => `${sign}${name} AS ${name}`);
    // OFFSET 0 keeps the plan at one index range for each period.
    return sql`
      SELECT stored.* FROM unnest(${starts}::date[]) requested_start, LATERAL (
        SELECT ${keys}, ${joinSql(measures)} FROM ${source}
        WHERE org_id = ${organisation.orgId} AND period_start = requested_start
          AND ${matchFilters(rollup, filters, scope)}
        OFFSET 0
      ) stored`;
  }

  const months = monthScopes.map((scope) =>
    selectStored(sql.table(rollup.monthTable), scope, periods.monthStarts, '+'),
  );
  const days = unnestDayTotals(rollup);
  return sql`(
    ${sql.join(months, sql` UNION ALL `)}
    UNION ALL ${selectStored(days, dayScope, periods.edgeDates, '+')}
    UNION ALL ${selectStored(days, dayScope, periods.changedDates, '-')}
    UNION ALL SELECT * FROM (${computeDayTotals(rollup, organisation, periods.changedDates)}) computed
      WHERE ${matchFilters(rollup, filters, dayScope)}
  )`;
}

function getCoarsestScope({ landingSiteId, gear }: ReportFilters): number {
  if (landingSiteId) return gear ? SCOPES.siteAndGear : SCOPES.site;
  return gear ? SCOPES.gear : SCOPES.overall;
}

/** Sites and gears apart are far fewer rows than their pairs, unless a filter fixes one of them. */
function listBreakdownScopes({ landingSiteId, gear }: ReportFilters): number[] {
  return landingSiteId || gear ? [SCOPES.siteAndGear] : [SCOPES.site, SCOPES.gear];
}

function matchFilters(rollup: Rollup, filters: ReportFilters, scope: number) {
  const { landingSiteId, gear, speciesId } = filters;
  const conditions = [sql`scope = ${scope}`];
  if (landingSiteId) conditions.push(sql`landing_site_id = ${landingSiteId}`);
  if (gear) conditions.push(sql`gear = ${gear}`);
  if (speciesId && rollup.dimensions.includes('species_id'))
    conditions.push(sql`species_id = ${speciesId}`);
  return sql.join(conditions, sql` AND `);
}
