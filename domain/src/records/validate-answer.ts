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

interface Rule<Value> {
  code: RejectionCode;
  isMet: (answer: Value) => boolean;
}

export function getNumberRange(field: FieldDef): { min: number; max: number } {
  return { min: field.min ?? -MAX_NUMBER_MAGNITUDE, max: field.max ?? MAX_NUMBER_MAGNITUDE };
}

/** The validator checks a given answer; whether one is required depends on the whole record. */
export function createAnswerValidator(field: FieldDef): AnswerValidator {
  const { typeSchema, rules } = describeAnswer(field);
  // Without `strict`, yup casts "1 5" to 15. Each test's message is its `RejectionCode`.
  const schema = rules.reduce<Schema>(
    (partialSchema, { code, isMet }) => partialSchema.test(code, code, (answer) => isMet(answer)),
    typeSchema.strict().typeError('wrong_type').nonNullable('wrong_type').defined('wrong_type'),
  );
  return (answer) => {
    // The same tests as `validateSync`, at a tenth of its cost.
    if (schema.isType(answer) && rules.every(({ isMet }) => isMet(answer))) return undefined;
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

function defineSchema<Value>(typeSchema: Schema<Value | undefined>, ...rules: Rule<Value>[]) {
  // A rule runs only on an answer that has passed `typeSchema`.
  return { typeSchema: typeSchema as Schema, rules: rules as Rule<unknown>[] };
}

function describeAnswer(field: FieldDef) {
  switch (field.type) {
    case 'text':
    case 'species':
      return defineSchema(
        string(),
        { code: 'text_too_long', isMet: (text) => text.length <= MAX_TEXT_LENGTH },
        { code: 'invalid_text', isMet: isStorableText },
      );
    case 'integer':
      return defineSchema(number(), createRangeRule(field), {
        code: 'wrong_type',
        isMet: Number.isInteger,
      });
    case 'decimal':
      return defineSchema(number(), createRangeRule(field), {
        code: 'too_many_decimals',
        isMet: (value) => field.key !== 'weight' || fitsDecimalPlaces(value),
      });
    case 'choice':
      return defineSchema(string());
    case 'multiChoice':
      return defineSchema(array(), {
        code: 'unknown_choice',
        isMet: (values) => new Set(values).size === values.length,
      });
    case 'photoless-boolean':
      return defineSchema(boolean());
  }
}

function createRangeRule(field: FieldDef): Rule<number> {
  const { min, max } = getNumberRange(field);
  return { code: 'out_of_range', isMet: (value) => value >= min && value <= max };
}

function getRejectionParams(code: RejectionCode, field: FieldDef): Rejection['params'] {
  if (code === 'wrong_type') return { type: field.type };
  if (code === 'out_of_range') return getNumberRange(field);
  if (code === 'too_many_decimals') return { max: DECIMAL_PLACES };
  if (code === 'text_too_long') return { max: MAX_TEXT_LENGTH };
  return undefined;
}
