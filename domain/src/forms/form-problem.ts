/** The reasons for which a form is refused. The editor translates the codes. */
import { fillTemplate } from '../text';

const MESSAGE_TEMPLATES = {
  no_fields: 'The form has no fields.',
  too_many_fields: 'The form has more than {max} fields.',
  too_many_choices: 'The form has more than {max} choices in total.',
  key_invalid:
    'The key "{field}" must start with a letter or "_", and hold at most {max} letters, digits, "_", "-" or ".".',
  key_reserved: 'The key "{field}" is reserved.',
  key_duplicate: 'The key "{field}" is used by more than one field.',
  fixed_type: 'The type of "{field}" must be {expected}.',
  fixed_level: 'The level of "{field}" must be {expected}.',
  fixed_unit: 'The unit of "{field}" must be "{expected}".',
  fixed_min: 'The min of "{field}" cannot be below {min}.',
  fixed_max: 'The max of "{field}" cannot be above {max}.',
  type_changed: 'The type of "{field}" was {expected} in an earlier version. Use a new key.',
  level_changed: 'The level of "{field}" was {expected} in an earlier version. Use a new key.',
  unit_changed: 'The unit of "{field}" was "{expected}" in an earlier version. Use a new key.',
  range_empty: 'No answer to "{field}" can lie between min {min} and max {max}.',
  no_line_field: '"{field}" is asked for individuals, but the form has no field of level line.',
  no_choices: '"{field}" has no choices.',
  choice_invalid: 'A choice of "{field}" has a blank value, or one of more than {max} characters.',
  choice_duplicate: '"{field}" has the choice "{value}" more than once.',
  condition_malformed:
    'A condition of "{field}" is neither {field, operator, value} nor a non-empty "all" or "any" list.',
  condition_too_large:
    'A condition of "{field}" has more than {maxDepth} levels or {maxComparisons} comparisons.',
  condition_unknown_field:
    'A condition of "{field}" refers to "{target}", which is not in the form.',
  condition_later_field:
    'A condition of "{field}" refers to "{target}", which is not asked before it.',
  condition_deeper_field:
    'A condition of "{field}" refers to "{target}", which is asked at a deeper level.',
  condition_unknown_choice:
    'A condition of "{field}" refers to "{value}", which is not a choice of "{target}".',
  condition_unknown_site: 'A condition of "{field}" refers to the unknown landing site "{value}".',
  condition_wrong_type:
    'A condition of "{field}" has an operator or value that does not fit "{target}".',
} as const;

export type FormProblemCode = keyof typeof MESSAGE_TEMPLATES;

export interface FormProblem {
  /** The field's key, or '' for a problem of the whole form. */
  field: string;
  code: FormProblemCode;
  params: Record<string, string | number>;
  /** An English sentence. */
  message: string;
}

export function createFormProblem(
  field: string,
  code: FormProblemCode,
  params: FormProblem['params'] = {},
): FormProblem {
  const message = fillTemplate(MESSAGE_TEMPLATES[code], { ...params, field });
  return { field, code, params, message };
}
