/** Looks up the forms, sites and species that some records name. */
import type { RawAnswers, RawUpload } from '@catch/domain/api/catch-record';
import type { RecordVersion } from '@catch/domain/records/record';
import type { Rejection } from '@catch/domain/records/rejection';
import { isStorableText } from '@catch/domain/text';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { adoptSpecies } from '../species/adopt-species';
import type { CompiledForm, FormCache } from './form-cache';

type ReferringRecord = Pick<RawUpload, 'configId' | 'landingSiteId' | 'values' | 'lines'>;

export interface ReferenceSource {
  queries: Queries;
  formCache: FormCache;
}

export interface References {
  forms: Map<string, CompiledForm>;
  validateAnswers(record: RecordVersion): Rejection | undefined;
}

export async function loadReferences(
  { queries, formCache }: ReferenceSource,
  orgId: string,
  records: ReferringRecord[],
): Promise<References> {
  const { configIds, siteIds, lineSpeciesIds } = await findExistingIds(queries, orgId, records);
  const forms = new Map<string, CompiledForm>();
  for (const id of configIds) forms.set(id, await formCache.getForm(queries, orgId, id));

  const speciesIds = new Set(lineSpeciesIds);
  const namedIds = collectSpeciesIds(records, (configId) => forms.get(configId)?.speciesKeys ?? []);
  const otherIds = namedIds.filter((id) => !speciesIds.has(id));
  for (const id of await adoptSpecies(queries, orgId, otherIds)) speciesIds.add(id);

  function validateAnswers(record: RecordVersion): Rejection | undefined {
    const form = forms.get(record.configId);
    if (!form) return { code: 'unknown_config', field: 'configId' };
    if (!siteIds.includes(record.landingSiteId)) {
      return { code: 'unknown_site', field: 'landingSiteId' };
    }
    return form.validateRecord(record, (id) => speciesIds.has(id));
  }
  return { forms, validateAnswers };
}

/** It covers the fixed key `species` too, so that the usual batch needs no second query. */
async function findExistingIds(queries: Queries, orgId: string, records: ReferringRecord[]) {
  const selectIds = (table: string, ids: string[]) => sql`to_json(ARRAY(
    SELECT id FROM ${sql.raw(table)} WHERE org_id = ${orgId} AND id = ANY (${[...new Set(ids)]})))`;
  const configIds = records.map((record) => record.configId);
  const siteIds = records.map((record) => record.landingSiteId);
  const speciesIds = collectSpeciesIds(records, () => ['species']).filter(isStorableText);
  const { rows } = await sql<Record<'configIds' | 'siteIds' | 'lineSpeciesIds', string[]>>`
    SELECT ${selectIds('form_configs', configIds)} AS config_ids,
      ${selectIds('landing_sites', siteIds)} AS site_ids,
      ${selectIds('species', speciesIds)} AS line_species_ids`.execute(queries);
  return rows[0]!;
}

function collectSpeciesIds(
  records: ReferringRecord[],
  getSpeciesKeys: (configId: string) => string[],
): string[] {
  const ids = new Set<unknown>();
  for (const record of records) {
    for (const key of getSpeciesKeys(record.configId)) {
      for (const answers of listAnswerSets(record)) ids.add(answers[key]);
    }
  }
  return [...ids].filter((id) => typeof id === 'string');
}

export function listAnswerSets({ values, lines }: ReferringRecord): RawAnswers[] {
  const answerSets = [values];
  for (const line of lines ?? []) {
    answerSets.push(line.values);
    for (const individual of line.individuals ?? []) answerSets.push(individual);
  }
  return answerSets;
}
