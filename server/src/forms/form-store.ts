import { extendFieldHistory, type PublishedField } from '@catch/domain/forms/field-history';
import type { FormConfig } from '@catch/domain/forms/form';
import type { FieldMeaning } from '@catch/domain/forms/validate-form';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';

export function getActiveConfig(queries: Queries, orgId: string): Promise<FormConfig> {
  const activeConfigId = queries
    .selectFrom('organisations')
    .select('activeConfigId')
    .where('id', '=', orgId);
  return selectConfigs(queries, orgId).where('id', '=', activeConfigId).executeTakeFirstOrThrow();
}

export function findConfig(
  queries: Queries,
  orgId: string,
  configId: string,
): Promise<FormConfig | undefined> {
  return selectConfigs(queries, orgId).where('id', '=', configId).executeTakeFirst();
}

export async function insertConfig(queries: Queries, config: FormConfig): Promise<void> {
  await queries
    .insertInto('formConfigs')
    .values({ ...config, fields: JSON.stringify(config.fields) })
    .execute();
}

/** Returns the type, level and unit of every key that any version of the form has used. */
export async function listFieldMeanings(queries: Queries, orgId: string): Promise<FieldMeaning[]> {
  const { rows } = await sql<Omit<FieldMeaning, 'unit'> & { unit: string | null }>`
    SELECT DISTINCT ON (field.key) field.*
    FROM form_configs, jsonb_to_recordset(fields) AS field (key text, type text, level text, unit text)
    WHERE org_id = ${orgId}
    ORDER BY field.key, recovered, version DESC
  `.execute(queries);
  return rows.map((row) => ({ ...row, unit: row.unit ?? undefined }));
}

/** Reads one version at a time, because each may be megabytes long. */
export async function readFieldHistory(queries: Queries, orgId: string): Promise<PublishedField[]> {
  const versions = await queries
    .selectFrom('formConfigs')
    .select('id')
    .where('orgId', '=', orgId)
    .orderBy('recovered', 'desc')
    .orderBy('version')
    .execute();
  let history: PublishedField[] = [];
  for (const { id } of versions) {
    const config = await selectConfigs(queries, orgId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    history = extendFieldHistory(history, config.fields);
  }
  return history;
}

function selectConfigs(queries: Queries, orgId: string) {
  return queries
    .selectFrom('formConfigs')
    .select(['id', 'orgId', 'version', 'publishedAt', 'fields'])
    .where('orgId', '=', orgId);
}
