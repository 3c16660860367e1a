/** Forms for the tests of record entry, with and without screens. */
import { FIXED_FIELDS, isFixedKey } from '@catch/domain/forms/fixed-fields';
import type { Choice, FieldDef, FormConfig } from '@catch/domain/forms/form';

function createLabels(name: string) {
  return { en: name.charAt(0).toUpperCase() + name.slice(1).replaceAll(/[-_]/g, ' ') };
}

/** A required trip question labelled by its key. A fixed key brings its level, type and range. */
export function createField(key: string, properties: Partial<FieldDef> = {}): FieldDef {
  return {
    key,
    type: properties.choices ? 'choice' : 'text',
    level: 'trip',
    required: true,
    icon: key,
    labels: createLabels(key),
    prompts: {},
    ...(isFixedKey(key) && FIXED_FIELDS[key]),
    ...properties,
  };
}

export function createChoices(...values: string[]): Choice[] {
  return values.map((value) => ({ value, icon: value, labels: createLabels(value) }));
}

export const GEAR_FIELD = createField('gear', { choices: createChoices('handline', 'gillnet') });
export const CATCH_FIELDS = ['species', 'count', 'weight'].map((key) => createField(key));

/** The form of the tap goals: five one-tap trip answers, and a count and weight for each species. */
export const TAP_GOAL_FIELDS = [
  GEAR_FIELD,
  createField('boat', { choices: createChoices('dugout', 'dhow') }),
  createField('habitat', { choices: createChoices('reef', 'lagoon') }),
  createField('fishers'),
  createField('sold', { type: 'photoless-boolean' }),
  ...CATCH_FIELDS,
];

export function createFormConfig(fields: FieldDef[], version = 1): FormConfig {
  return {
    id: `config-${version}`,
    orgId: 'organisation',
    version,
    publishedAt: '2027-03-10T08:00:00Z',
    fields,
  };
}
