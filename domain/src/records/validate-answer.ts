/** Builds the yup schema that checks one field's answer. */
import { array, boolean, number, string, ValidationError, type Schema } from 'yup';
import type { FieldDef } from '../forms/form';
import { isStorableText } from '../text';
import { DECIMAL_PLACES, fitsDecimalPlaces } from './decimal';
import type { Rejection, RejectionCode } from './rejection';

export const MAX_TEXT_LENGTH = 2000;

/** Bounds a field that sets no range. Four decimal places stay exact in a double below it. */
export const MAX_NUMBER_MAGNITUDE = 99_999_999_999;

export type AnswerValidator = (answer: unknown) => Rejection | undefined;

export function getNumberRange(field: FieldDef): { min: number; max: number } {
  return { min: field.min ?? -MAX_NUMBER_MAGNITUDE, max: field.max ?? MAX_NUMBER_MAGNITUDE };
}

/** The validator checks a given answer; whether one is required depends on the whole record. */
export function createAnswerValidator(field: FieldDef): AnswerValidator {
  // Without `strict`, yup casts "1 5" to 15.
  const schema: Schema = buildSchema(field)
    .strict()
    .typeError('wrong_type')
    .nonNullable('wrong_type');
  return (answer) => {
    try {
      schema.validateSync(answer);
      return undefined;
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const code = error.message as RejectionCode;
      return { code, field: field.key, params: getRejectionParams(code, field) };
    }
  };
}

/** Each test's message is its `RejectionCode`. */
function buildSchema(field: FieldDef): Schema {
  switch (field.type) {
    case 'text':
    case 'species':
      return string()
        .max(MAX_TEXT_LENGTH, 'text_too_long')
        .test('storable', 'invalid_text', (text = '') => isStorableText(text));
    case 'integer':
      return buildRangeSchema(field).integer('wrong_type');
    case 'decimal':
      return buildRangeSchema(field).test(
        'places',
        'too_many_decimals',
        (value = 0) => field.key !== 'weight' || fitsDecimalPlaces(value),
      );
    case 'choice':
      return string();
    case 'multiChoice':
      return array().test(
        'distinct',
        'unknown_choice',
        (values = []) => new Set(values).size === values.length,
      );
    case 'photoless-boolean':
      return boolean();
  }
}

function buildRangeSchema(field: FieldDef) {
  const { min, max } = getNumberRange(field);
  return number().test('range', 'out_of_range', (value = min) => value >= min && value <= max);
}

function getRejectionParams(code: RejectionCode, field: FieldDef): Rejection['params'] {
  if (code === 'wrong_type') return { type: field.type };
  if (code === 'out_of_range') return getNumberRange(field);
  if (code === 'too_many_decimals') return { max: DECIMAL_PLACES };
  if (code === 'text_too_long') return { max: MAX_TEXT_LENGTH };
  return undefined;
}
