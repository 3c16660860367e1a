/** Chooses the fewest rollup rows that add up to the current totals of a date range. */
import type { ReportFilters } from '@catch/domain/api/reports';
import type { DateRange } from '@catch/domain/api/summary';
import { getMonth, listDatesOfMonth, listMonths } from '@catch/domain/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { OrganisationScope } from '../auth/identify-caller';
import type { Queries } from '../database/connect';
import { computeDayTotals, joinSql, SCOPE_COLUMNS, SCOPES, type Rollup } from './rollups';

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
    SELECT min(period_start) AS first_date, max(period_start) AS last_date FROM trip_totals
    WHERE org_id = ${orgId} AND period = 'day'`.execute(queries);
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
 * whose `trip_count` sums to 0 does not exist. Only `siteAndGear` detail keeps those two columns.
 */
export function selectCurrentTotals(
  rollup: Rollup,
  { organisation, filters, periods }: ReportQuery,
  detail: 'siteAndGear' | 'summed',
): RawBuilder<unknown> {
  const monthScope = detail === 'summed' ? getCoarsestScope(filters) : SCOPES.siteAndGear;
  const dayScope = monthScope === SCOPES.overall ? SCOPES.overall : SCOPES.siteAndGear;
  const keys = joinSql([...SCOPE_COLUMNS, 'period_start', ...rollup.dimensions]);

  function selectStored(period: 'month' | 'day', starts: string[], sign: '+' | '-') {
    const measures = Object.keys(rollup.measures).map((name) => `${sign}${name} AS ${name}`);
    // OFFSET 0 keeps the plan at one index range for each period.
    return sql`
      SELECT stored.* FROM unnest(${starts}::date[]) requested_start, LATERAL (
        SELECT ${keys}, ${joinSql(measures)} FROM ${sql.table(rollup.table)}
        WHERE org_id = ${organisation.orgId} AND period = ${period}
          AND period_start = requested_start
          AND ${matchFilters(rollup, filters, period === 'month' ? monthScope : dayScope)}
        OFFSET 0
      ) stored`;
  }

  return sql`(
    ${selectStored('month', periods.monthStarts, '+')}
    UNION ALL ${selectStored('day', periods.edgeDates, '+')}
    UNION ALL ${selectStored('day', periods.changedDates, '-')}
    UNION ALL SELECT * FROM (${computeDayTotals(rollup, organisation, periods.changedDates)}) computed
      WHERE ${matchFilters(rollup, filters, dayScope)}
  )`;
}

function getCoarsestScope({ landingSiteId, gear }: ReportFilters): number {
  if (landingSiteId) return gear ? SCOPES.siteAndGear : SCOPES.site;
  return gear ? SCOPES.gear : SCOPES.overall;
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
