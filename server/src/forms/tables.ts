import type { FieldDef, FormConfig } from '@catch/domain/forms/form';
import type { Generated, JSONColumnType } from 'kysely';

export interface FormTables {
  formConfigs: Omit<FormConfig, 'fields'> & {
    fields: JSONColumnType<FieldDef[]>;
    recovered: Generated<boolean>;
  };
}
