import type { FieldDef } from '@catch/domain/forms/form';
import type { FormProblem } from '@catch/domain/forms/form-problem';
import { createConditionValidator } from '@catch/domain/forms/validate-condition';

/** Returns the first problem in each choice's condition, by value. `validateForm` names no choice. */
export function findChoiceProblems(
  fields: FieldDef[],
  key: string,
  siteIds: string[],
): Map<string, FormProblem> {
  const problemsByValue = new Map<string, FormProblem>();
  const fieldIndex = fields.findIndex((field) => field.key === key);
  const field = fields[fieldIndex];
  if (!field?.choices?.some((choice) => choice.showWhen)) return problemsByValue;

  const validateConditions = createConditionValidator(fields, siteIds);
  for (const { value, showWhen } of field.choices) {
    const [problem] = validateConditions({ ...field, showWhen, choices: undefined }, fieldIndex);
    if (problem) problemsByValue.set(value, problem);
  }
  return problemsByValue;
}
