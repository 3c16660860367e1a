import type { Answer } from '@catch/domain/forms/answers';
import type { FieldDef } from '@catch/domain/forms/form';
import type { Rejection } from '@catch/domain/records/rejection';
import { createAnswerValidator, type AnswerValidator } from '@catch/domain/records/validate-answer';

/** A form's fields, arranged for entry. */
export interface EntryForm {
  fields: FieldDef[];
  tripFields: FieldDef[];
  lineFields: FieldDef[];
  individualFields: FieldDef[];
  /** Trip fields that the form places after the whole catch, such as notes. */
  closingFields: Set<FieldDef>;
  validateAnswer: (field: FieldDef, answer: Answer | undefined) => Rejection | undefined;
}

export function createEntryForm(fields: FieldDef[]): EntryForm {
  const lastCatchIndex = fields.map(({ level }) => level !== 'trip').lastIndexOf(true);
  // Built on first use, so that a long form opens as quickly as a short one.
  const validators = new Map<FieldDef, AnswerValidator>();

  function validateAnswer(field: FieldDef, answer: Answer | undefined): Rejection | undefined {
    if (answer === undefined)
      return field.required ? { code: 'required', field: field.key } : undefined;
    const validator = validators.get(field) ?? createAnswerValidator(field);
    validators.set(field, validator);
    return validator(answer);
  }

  return {
    fields,
    tripFields: fields.filter(({ level }) => level === 'trip'),
    lineFields: fields.filter(({ level }) => level === 'line'),
    individualFields: fields.filter(({ level }) => level === 'individual'),
    closingFields: new Set(fields.slice(lastCatchIndex + 1)),
    validateAnswer,
  };
}
