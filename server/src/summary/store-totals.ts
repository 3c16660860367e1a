/** Replaces the stored totals of days. Months change by the difference, so no other day is read. */
import { sql, type RawBuilder } from 'kysely';
import type { OrganisationScope } from '../auth/identify-caller';
import type { Queries } from '../database/connect';
import {
  computeDayTotals,
  joinSql,
  listColumns,
  ROLLUPS,
  SCOPE_SELECTION,
  SCOPES,
  unnestDayTotals,
  type Rollup,
} from './rollups';

export async function storeDayTotals(
  transaction: Queries,
  organisation: OrganisationScope,
  dates: string[],
): Promise<void> {
  const { orgId } = organisation;
  await changeRollups(transaction, (rollup) => addDaysToMonths(rollup, orgId, dates, -1));
  await changeRollups(
    transaction,
    ({ dayTable }) => sql`DELETE FROM ${sql.table(dayTable)} WHERE ${matchDays(orgId, dates)}`,
  );
  await changeRollups(transaction, (rollup) => insertDays(rollup, organisation, dates));
  await changeRollups(transaction, (rollup) => addDaysToMonths(rollup, orgId, dates, 1));
}

/** One statement has one snapshot, so all the rollups count the same records. */
async function changeRollups(
  transaction: Queries,
  buildChange: (rollup: Rollup) => RawBuilder<unknown>,
): Promise<void> {
  const changes = ROLLUPS.map(
    (rollup) => sql`${sql.id(`${rollup.totalType}_change`)} AS (${buildChange(rollup)})`,
  );
  await sql`WITH ${sql.join(changes)} SELECT`.execute(transaction);
}

function matchDays(orgId: string, dates: string[]) {
  return sql`org_id = ${orgId} AND period_start = ANY(${dates}::date[])`;
}

/** Unlike ROW, the way through jsonb matches the type's attributes by name. */
function insertDays(rollup: Rollup, organisation: OrganisationScope, dates: string[]) {
  return sql`
    INSERT INTO ${sql.table(rollup.dayTable)} (org_id, period_start, scope, totals)
    SELECT ${organisation.orgId}::uuid, period_start, scope, array_agg(
      jsonb_populate_record(NULL::${sql.id(rollup.totalType)}, to_jsonb(days))
      ORDER BY landing_site_id, gear)
    FROM (${computeDayTotals(rollup, organisation, dates)}) days
    GROUP BY period_start, scope`;
}

function addDaysToMonths(rollup: Rollup, orgId: string, dates: string[], sign: 1 | -1) {
  const table = sql.table(rollup.monthTable);
  const keys = joinSql(["date_trunc('month', period_start)::date", ...rollup.dimensions]);
  const measureNames = Object.keys(rollup.measures);
  return sql`
    INSERT INTO ${table} AS stored (org_id, ${listColumns(rollup)})
    SELECT ${orgId}::uuid, ${SCOPE_SELECTION}, ${keys},
      ${joinSql(measureNames.map((name) => `${sign} * sum(${name})`))}
    FROM ${unnestDayTotals(rollup)}
    WHERE ${matchDays(orgId, dates)} AND scope = ${SCOPES.siteAndGear}
    GROUP BY ${keys}, CUBE (landing_site_id, gear)
    ON CONFLICT ON CONSTRAINT ${sql.id(`${rollup.monthTable}_pkey`)} DO UPDATE
    SET ${joinSql(measureNames.map((name) => `${name} = stored.${name} + excluded.${name}`))}`;
}
