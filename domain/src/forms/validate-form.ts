/** Decides whether a form can be published. The editor and the server both run this. */
import { getNumberRange, MAX_NUMBER_MAGNITUDE } from '../records/validate-answer';
import { getFixedField, type FixedField } from './fixed-fields';
import { hasChoices, isNumberType, type FieldDef } from './form';
import { createFormProblem, type FormProblem } from './form-problem';
import { createConditionValidator } from './validate-condition';

export const MAX_FORM_BYTES = 4 * 1024 * 1024;
export const MAX_FIELDS = 1000;
export const MAX_CHOICES = 20_000;
export const MAX_KEY_LENGTH = 100;
export const MAX_CHOICE_VALUE_LENGTH = 200;

/** An XLSForm name in Latin letters, accented ones included. */
const KEY_PATTERN = /^[a-z_à-öø-ž][\wà-öø-ž.-]*$/i;
const EXPORT_COLUMNS = ['record_id', 'occurred_at', 'date', 'landing_site', 'lat', 'lon'];
const MEANING_PROPERTIES = ['type', 'level', 'unit'] as const;

/** What a key must keep across versions, so that its column in an export has one meaning. */
export type FieldMeaning = Pick<FieldDef, 'key' | (typeof MEANING_PROPERTIES)[number]>;

/** Facts about the organisation. The check that needs a missing one is skipped. */
export interface FormContext {
  siteIds?: readonly string[];
  currency?: string;
}

/** Returns every problem of `fields`, in form order. A form with none can be published. */
export function validateForm(
  fields: FieldDef[],
  earlierVersions: readonly { fields: FieldMeaning[] }[],
  { siteIds, currency }: FormContext = {},
): FormProblem[] {
  const sizeProblem = validateSize(fields);
  if (sizeProblem) return [sizeProblem];

  const earlierFields = new Map(
    earlierVersions.flatMap((version) => version.fields).map((field) => [field.key, field]),
  );
  // Warehouses treat column names that differ only in case as one.
  const duplicateKeys = findDuplicates(fields.map((field) => field.key.toLowerCase()));
  const hasLineField = fields.some((field) => field.level === 'line');
  const validateConditions = createConditionValidator(fields, siteIds);

  return fields.flatMap((field, index) => {
    const fixedField = getFixedField(field.key, currency);
    const isUnreachable = field.level === 'individual' && !hasLineField;
    return [
      ...validateKey(field.key, duplicateKeys),
      ...validateMeaning(field, fixedField, earlierFields.get(field.key)),
      ...validateRange(field, fixedField),
      ...validateChoices(field),
      ...(isUnreachable ? [createFormProblem(field.key, 'no_line_field')] : []),
      ...validateConditions(field, index),
    ];
  });
}

/** Whether `key` names a column that exports add, or a property that every object inherits. */
export function isReservedKey(key: string): boolean {
  return (
    EXPORT_COLUMNS.includes(key.toLowerCase()) || key in Object.prototype || key === 'prototype'
  );
}

function validateSize(fields: FieldDef[]): FormProblem | undefined {
  if (fields.length === 0) return createFormProblem('', 'no_fields');
  if (fields.length > MAX_FIELDS) {
    return createFormProblem('', 'too_many_fields', { max: MAX_FIELDS });
  }
  const choiceCount = fields.reduce((total, field) => total + (field.choices?.length ?? 0), 0);
  if (choiceCount > MAX_CHOICES) {
    return createFormProblem('', 'too_many_choices', { max: MAX_CHOICES });
  }
  return undefined;
}

function validateKey(key: string, duplicateKeys: Set<string>): FormProblem[] {
  if (!KEY_PATTERN.test(key) || key.length > MAX_KEY_LENGTH) {
    return [createFormProblem(key, 'key_invalid', { max: MAX_KEY_LENGTH })];
  }
  if (isReservedKey(key)) return [createFormProblem(key, 'key_reserved')];
  return duplicateKeys.has(key.toLowerCase()) ? [createFormProblem(key, 'key_duplicate')] : [];
}

function validateMeaning(
  field: FieldDef,
  fixedField: FixedField | undefined,
  earlierField: FieldMeaning | undefined,
): FormProblem[] {
  return MEANING_PROPERTIES.flatMap((property) => {
    const actual = field[property] ?? '';
    const expected = (fixedField ?? earlierField ?? field)[property] ?? '';
    if (actual === expected) return [];
    if (!fixedField) return [createFormProblem(field.key, `${property}_changed`, { expected })];
    // A missing unit takes the fixed one, and a plain count may carry any word, such as "people".
    return actual && expected
      ? [createFormProblem(field.key, `fixed_${property}`, { expected })]
      : [];
  });
}

function validateRange(field: FieldDef, fixedField: FixedField | undefined): FormProblem[] {
  if (!isNumberType(field.type)) return [];
  const fixedMin = fixedField?.min;
  // Totals multiply and sum the fixed fields, and would overflow a double without a bound.
  const fixedMax = fixedField && (fixedField.max ?? MAX_NUMBER_MAGNITUDE);
  const { min, max } = getNumberRange({
    ...field,
    min: field.min ?? fixedMin,
    max: field.max ?? fixedMax,
  });

  const problems: FormProblem[] = [];
  if (fixedMin !== undefined && min < fixedMin) {
    problems.push(createFormProblem(field.key, 'fixed_min', { min: fixedMin }));
  }
  if (fixedMax !== undefined && max > fixedMax) {
    problems.push(createFormProblem(field.key, 'fixed_max', { max: fixedMax }));
  }
  const lowestAnswer = field.type === 'integer' ? Math.ceil(min) : min;
  if (lowestAnswer > max) problems.push(createFormProblem(field.key, 'range_empty', { min, max }));
  return problems;
}

function validateChoices(field: FieldDef): FormProblem[] {
  if (!hasChoices(field)) return [];
  const values = (field.choices ?? []).map((choice) => choice.value);
  if (values.length === 0) return [createFormProblem(field.key, 'no_choices')];

  const problems = [...findDuplicates(values)].map((value) =>
    createFormProblem(field.key, 'choice_duplicate', { value }),
  );
  if (values.some((value) => value.trim() === '' || value.length > MAX_CHOICE_VALUE_LENGTH)) {
    problems.push(createFormProblem(field.key, 'choice_invalid', { max: MAX_CHOICE_VALUE_LENGTH }));
  }
  return problems;
}

function findDuplicates(values: string[]): Set<string> {
  const lastIndexes = new Map(values.map((value, index) => [value, index]));
  return new Set(values.filter((value, index) => lastIndexes.get(value) !== index));
}
