/** Looks up the forms, sites and species that some records name. */
import type { RawAnswers, RawUpload } from '@catch/domain/api/catch-record';
import type { RecordVersion } from '@catch/domain/records/record';
import type { Rejection } from '@catch/domain/records/rejection';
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
  const { configIds, siteIds } = await findFormsAndSites(queries, orgId, records);
  const forms = new Map<string, CompiledForm>();
  for (const id of configIds) forms.set(id, await formCache.getForm(queries, orgId, id));

  const namedSpeciesIds = records.flatMap((record) =>
    listSpeciesIds(record, forms.get(record.configId)?.speciesKeys ?? []),
  );
  const speciesIds = await adoptSpecies(queries, orgId, namedSpeciesIds);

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

function findFormsAndSites(queries: Queries, orgId: string, records: ReferringRecord[]) {
  function selectExistingIds(table: string, key: 'configId' | 'landingSiteId') {
    const ids = [...new Set(records.map((record) => record[key]))];
    return sql<string[]>`
      ARRAY(SELECT id FROM ${sql.table(table)} WHERE org_id = ${orgId} AND id = ANY (${ids}))`;
  }
  return queries
    .selectNoFrom([
      selectExistingIds('formConfigs', 'configId').as('configIds'),
      selectExistingIds('landingSites', 'landingSiteId').as('siteIds'),
    ])
    .executeTakeFirstOrThrow();
}

function listSpeciesIds(record: ReferringRecord, speciesKeys: string[]): string[] {
  return listAnswerSets(record).flatMap((answers) =>
    speciesKeys.map((key) => answers[key]).filter((answer) => typeof answer === 'string'),
  );
}

export function listAnswerSets({ values, lines }: ReferringRecord): RawAnswers[] {
  return [values, ...(lines ?? []).flatMap((line) => [line.values, ...(line.individuals ?? [])])];
}
