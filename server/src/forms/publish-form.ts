import { randomUUID } from 'node:crypto';
import type { NewField, NewFormConfig } from '@catch/domain/api/forms';
import { applyFieldDefaults } from '@catch/domain/forms/field-defaults';
import type { FieldDef, FormConfig } from '@catch/domain/forms/form';
import { validateForm } from '@catch/domain/forms/validate-form';
import type { Queries } from '../database/connect';
import { runWithOrganisationLock } from '../database/organisation-lock';
import { ProblemError } from '../http/problems';
import { listSites } from '../sites/site-store';
import { getActiveConfig, insertConfig, listFieldMeanings } from './form-store';

const MAX_REPORTED_PROBLEMS = 100;

/** Stores the next version of the organisation's form and makes it the active one. */
export function publishForm(
  queries: Queries,
  orgId: string,
  { fields, basedOn }: NewFormConfig,
  publishedAt: string,
): Promise<FormConfig> {
  return runWithOrganisationLock(queries, orgId, async (transaction) => {
    const activeConfig = await getActiveConfig(transaction, orgId);
    assertBasedOnActive(basedOn ?? activeConfig.version, activeConfig);

    const config = {
      id: randomUUID(),
      orgId,
      version: activeConfig.version + 1,
      publishedAt,
      fields: await prepareFields(transaction, orgId, fields),
    };
    await insertConfig(transaction, config);
    await transaction
      .updateTable('organisations')
      .set({ activeConfigId: config.id })
      .where('id', '=', orgId)
      .execute();
    return config;
  });
}

function assertBasedOnActive(basedOn: number | string, { id, version }: FormConfig): void {
  if (basedOn === version || basedOn === id) return;
  const detail = `basedOn is ${basedOn}, but the newest version is ${version}.`;
  throw new ProblemError('config_outdated', detail, { version });
}

/** Applies the defaults, and throws `form_invalid` if the result cannot be published. */
async function prepareFields(
  transaction: Queries,
  orgId: string,
  newFields: NewField[],
): Promise<FieldDef[]> {
  const { currency } = await transaction
    .selectFrom('organisations')
    .select('currency')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const siteIds = (await listSites(transaction, orgId)).map((site) => site.id);
  const earlierFields = await listFieldMeanings(transaction, orgId);

  const fields = newFields.map((field) => applyFieldDefaults(field, currency));
  const problems = validateForm(fields, [{ fields: earlierFields }], { siteIds, currency });
  const [firstProblem] = problems;
  if (!firstProblem) return fields;
  throw new ProblemError('form_invalid', firstProblem.message, {
    field: firstProblem.field,
    problems: problems.slice(0, MAX_REPORTED_PROBLEMS),
  });
}
