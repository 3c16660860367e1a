/** Assembles a report that is readable by itself: offline, or by someone without an account. */
import type { Report, ReportFilters, ReportNames } from '@catch/domain/api/reports';
import { getLocalDate } from '@catch/domain/time';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import type { ServerServices } from '../services';
import { readBreakdowns, readLengthFrequencies, readSpeciesComposition } from './report-figures';
import { readReportPeriods } from './report-periods';
import { readInSnapshot } from './snapshot';

export function readReport(
  { database, clock }: ServerServices,
  orgId: string,
  filters: ReportFilters,
): Promise<Report> {
  return readInSnapshot(database.queries, async (snapshot) => {
    const { name, currency, utcOffsetMinutes } = await snapshot
      .selectFrom('organisations')
      .select(['name', 'currency', 'utcOffsetMinutes'])
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow();
    const periods = await readReportPeriods(snapshot, orgId, filters);
    const query = { organisation: { orgId, utcOffsetMinutes }, filters, periods };
    const bySpecies = await readSpeciesComposition(snapshot, query);
    const speciesIds = [...bySpecies, filters].flatMap(({ speciesId }) => speciesId ?? []);
    return {
      organisationName: name,
      currency,
      computedOn: getLocalDate(clock.now(), utcOffsetMinutes),
      filters,
      ...(await readBreakdowns(snapshot, query)),
      bySpecies,
      lengths: await readLengthFrequencies(snapshot, query),
      names: await readNames(snapshot, orgId, speciesIds),
    };
  });
}

async function readNames(
  queries: Queries,
  orgId: string,
  speciesIds: string[],
): Promise<ReportNames> {
  const sites = await queries
    .selectFrom('landingSites')
    .select(['id', 'name'])
    .where('orgId', '=', orgId)
    .execute();
  const species = await queries
    .selectFrom('species')
    .select(['id', 'scientificName', 'localNames', 'icon'])
    .where('orgId', '=', orgId)
    .where(sql<boolean>`id = ANY(${speciesIds})`)
    .execute();
  return {
    sites,
    gears: await readGears(queries, orgId),
    species: species.map((row) => ({ ...row, scientificName: row.scientificName ?? undefined })),
  };
}

/** Returns the gears of every form version, each with its newest labels. */
async function readGears(queries: Queries, orgId: string): Promise<ReportNames['gears']> {
  const { rows } = await sql<ReportNames['gears'][number]>`
    SELECT DISTINCT ON (1) choice ->> 'value' AS value, choice -> 'labels' AS labels
    FROM form_configs, jsonb_path_query(fields, '$[*] ? (@.key == "gear").choices[*]') choice
    WHERE org_id = ${orgId}
    ORDER BY 1, version DESC`.execute(queries);
  return rows;
}
