/** Keeps the compiled validators of recently used form versions, which never change. */
import type { FieldDef } from '@catch/domain/forms/form';
import { createRecordValidator, type RecordValidator } from '@catch/domain/records/validate-record';
import type { Queries } from '../database/connect';

const MAX_CACHED_FORMS = 200;

export interface CompiledForm {
  version: number;
  fields: FieldDef[];
  speciesKeys: string[];
  validateRecord: RecordValidator;
}

export class FormCache {
  private readonly forms = new Map<string, CompiledForm>();

  /** The form must exist: a cache cannot tell, because a restore may have removed it. */
  async getForm(queries: Queries, orgId: string, configId: string): Promise<CompiledForm> {
    const key = orgId + configId;
    const form = this.forms.get(key) ?? (await compileForm(queries, orgId, configId));
    // A Map iterates in order of insertion, so its first key is the least recently used.
    this.forms.delete(key);
    this.forms.set(key, form);
    const [oldestKey = key] = this.forms.keys();
    if (this.forms.size > MAX_CACHED_FORMS) this.forms.delete(oldestKey);
    return form;
  }
}

async function compileForm(queries: Queries, orgId: string, id: string): Promise<CompiledForm> {
  const { version, fields } = await queries
    .selectFrom('formConfigs')
    .select(['version', 'fields'])
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const speciesKeys = fields.filter((field) => field.type === 'species').map((field) => field.key);
  return { version, fields, speciesKeys, validateRecord: createRecordValidator(fields) };
}
