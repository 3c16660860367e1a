/** Checks a record's answers against its form version. Device and server both run this. */
import { getAnswer, isAnswered, type Answer, type Answers } from '../forms/answers';
import { isShown, type ConditionScope } from '../forms/condition';
import {
  hasChoices,
  isFieldAsked,
  type Choice,
  type FieldDef,
  type FieldLevel,
} from '../forms/form';
import type { RecordAnswers } from './record';
import type { Rejection } from './rejection';
import { createAnswerValidator, type AnswerValidator } from './validate-answer';

export const MAX_LINES = 200;
export const MAX_INDIVIDUALS = 2000;

interface CompiledField {
  field: FieldDef;
  validateAnswer: AnswerValidator;
  choicesByValue: Map<unknown, Choice>;
}

interface ValidationScope extends ConditionScope {
  isKnownSpecies: (speciesId: string) => boolean;
}

/** Returns the first fault of `record`, or undefined if it is valid. */
export type RecordValidator = (
  record: RecordAnswers,
  isKnownSpecies: (speciesId: string) => boolean,
) => Rejection | undefined;

/** Building the schemas is the costly part: create one validator for each form version. */
export function createRecordValidator(fields: FieldDef[]): RecordValidator {
  const tripFields = compileLevel(fields, 'trip');
  const lineFields = compileLevel(fields, 'line');
  const individualFields = compileLevel(fields, 'individual');

  return ({ landingSiteId, values, lines }, isKnownSpecies) => {
    const createScope = (...answerSets: Answers[]) => ({
      landingSiteId,
      answerSets,
      isKnownSpecies,
    });

    const tripRejection =
      validateSize(lines) ?? validateLevel(tripFields, values, createScope(values));
    if (tripRejection) return tripRejection;

    for (const [lineIndex, line] of lines.entries()) {
      const lineRejection = validateLevel(
        lineFields,
        line.values,
        createScope(values, line.values),
      );
      if (lineRejection) return { ...lineRejection, lineIndex };

      for (const [individualIndex, individual] of (line.individuals ?? []).entries()) {
        const scope = createScope(values, line.values, individual);
        const rejection = validateLevel(individualFields, individual, scope);
        if (rejection) return { ...rejection, lineIndex, individualIndex };
      }
    }
    return undefined;
  };
}

function compileLevel(fields: FieldDef[], level: FieldLevel): Map<string, CompiledField> {
  const levelFields = fields.filter((field) => field.level === level);
  return new Map(levelFields.map((field) => [field.key, compileField(field)]));
}

function compileField(field: FieldDef): CompiledField {
  return {
    field,
    validateAnswer: createAnswerValidator(field),
    choicesByValue: new Map(field.choices?.map((choice) => [choice.value, choice])),
  };
}

export function validateSize(lines: { individuals?: unknown[] | null }[]): Rejection | undefined {
  if (lines.length > MAX_LINES) return { code: 'too_many_lines', params: { max: MAX_LINES } };
  const individualCount = lines.reduce((total, line) => total + (line.individuals?.length ?? 0), 0);
  if (individualCount > MAX_INDIVIDUALS) {
    return { code: 'too_many_individuals', params: { max: MAX_INDIVIDUALS } };
  }
  return undefined;
}

function validateLevel(
  compiledFields: Map<string, CompiledField>,
  answers: Answers,
  scope: ValidationScope,
): Rejection | undefined {
  for (const [key, compiledField] of compiledFields) {
    const rejection = validateField(compiledField, getAnswer(answers, key), scope);
    if (rejection) return rejection;
  }
  const unknownKey = Object.keys(answers).find((key) => !compiledFields.has(key));
  return unknownKey === undefined ? undefined : { code: 'unknown_field', field: unknownKey };
}

function validateField(
  compiledField: CompiledField,
  answer: Answer | undefined,
  scope: ValidationScope,
): Rejection | undefined {
  const { field, validateAnswer } = compiledField;
  if (!isAnswered(answer)) {
    const isMissing = field.required && isFieldAsked(field, scope);
    return isMissing ? { code: 'required', field: field.key } : undefined;
  }
  if (!isShown(field, scope)) return { code: 'not_applicable', field: field.key };
  return validateAnswer(answer) ?? validateReferences(compiledField, answer, scope);
}

function validateReferences(
  { field, choicesByValue }: CompiledField,
  answer: Answer,
  scope: ValidationScope,
): Rejection | undefined {
  if (field.type === 'species' && !scope.isKnownSpecies(String(answer))) {
    return { code: 'unknown_species', field: field.key };
  }
  const isOffered = (value: unknown) => {
    const choice = choicesByValue.get(value);
    return choice !== undefined && isShown(choice, scope);
  };
  if (hasChoices(field) && !(Array.isArray(answer) ? answer.every(isOffered) : isOffered(answer))) {
    return { code: 'unknown_choice', field: field.key };
  }
  return undefined;
}
