import type { FieldDef, FormConfig } from '@catch/domain/forms/form';

export function createFormConfig(fields: FieldDef[], version = 1): FormConfig {
  return {
    id: `config-${version}`,
    orgId: 'organisation',
    version,
    publishedAt: '2027-03-10T08:00:00Z',
    fields,
  };
}
