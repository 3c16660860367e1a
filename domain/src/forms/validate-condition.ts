/** Checks the `showWhen` conditions of a form's fields and choices. */
import { OPERATORS, SITE_FIELD, type Comparison } from './condition';
import { FIELD_LEVELS, hasChoices, type FieldDef, type FieldType } from './form';
import { createFormProblem, type FormProblem, type FormProblemCode } from './form-problem';

export const MAX_CONDITION_DEPTH = 16;
export const MAX_CONDITION_COMPARISONS = 500;

const VALUE_TYPES: Record<FieldType, 'string' | 'number' | 'boolean'> = {
  text: 'string',
  integer: 'number',
  decimal: 'number',
  choice: 'string',
  multiChoice: 'string',
  species: 'string',
  'photoless-boolean': 'boolean',
};

interface IndexedField {
  field: FieldDef;
  index: number;
}

interface ConditionTargets {
  fieldsByKey: Map<string, IndexedField & { choiceValues: Set<unknown> }>;
  /** Undefined if the caller does not know the sites. */
  siteIds: Set<unknown> | undefined;
}

/** Returns a function that gives the problems in the conditions of `fields[index]`. */
export function createConditionValidator(fields: FieldDef[], siteIds?: readonly string[]) {
  const targets: ConditionTargets = {
    fieldsByKey: new Map(
      fields.map((field, index) => {
        const choiceValues = new Set(field.choices?.map((choice) => choice.value));
        return [field.key, { field, index, choiceValues }];
      }),
    ),
    siteIds: siteIds && new Set(siteIds),
  };
  return (field: FieldDef, index: number): FormProblem[] =>
    [field, ...(field.choices ?? [])].flatMap(({ showWhen }) =>
      showWhen === undefined ? [] : validateCondition(showWhen, { field, index }, targets),
    );
}

/** `condition` is unknown because the API's schema checks only that it is an object. */
function validateCondition(
  condition: unknown,
  owner: IndexedField,
  targets: ConditionTargets,
): FormProblem[] {
  const { key } = owner.field;
  const leaves = flattenGroups(condition, MAX_CONDITION_DEPTH);
  if (leaves.length > MAX_CONDITION_COMPARISONS || leaves.some(getGroupMembers)) {
    const limits = { maxDepth: MAX_CONDITION_DEPTH, maxComparisons: MAX_CONDITION_COMPARISONS };
    return [createFormProblem(key, 'condition_too_large', limits)];
  }
  if (!leaves.every(isComparison)) return [createFormProblem(key, 'condition_malformed')];

  return leaves.flatMap((comparison) => {
    const code = findComparisonFault(comparison, owner, targets);
    const params = { target: comparison.field, value: String(comparison.value ?? '') };
    return code ? [createFormProblem(key, code, params)] : [];
  });
}

/** A group nested deeper than `depth` is returned whole. */
function flattenGroups(node: unknown, depth: number): unknown[] {
  const members = depth > 0 ? getGroupMembers(node) : undefined;
  return members ? members.flatMap((member) => flattenGroups(member, depth - 1)) : [node];
}

function getGroupMembers(node: unknown): unknown[] | undefined {
  if (!isObject(node) || Object.keys(node).length !== 1) return undefined;
  const members = node.all ?? node.any;
  return Array.isArray(members) && members.length > 0 ? members : undefined;
}

function isComparison(node: unknown): node is Comparison {
  if (!isObject(node)) return false;
  const { field, operator, value, ...otherProperties } = node;
  return (
    typeof field === 'string' &&
    OPERATORS.some((knownOperator) => knownOperator === operator) &&
    !isObject(value) &&
    Object.keys(otherProperties).length === 0
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function findComparisonFault(
  comparison: Comparison,
  owner: IndexedField,
  { fieldsByKey, siteIds }: ConditionTargets,
): FormProblemCode | undefined {
  if (comparison.field === SITE_FIELD) {
    if (!fitsType(comparison, 'choice')) return 'condition_wrong_type';
    return siteIds && !fitsValues(comparison, siteIds) ? 'condition_unknown_site' : undefined;
  }
  const target = fieldsByKey.get(comparison.field);
  if (!target) return 'condition_unknown_field';
  if (getDepth(target.field) > getDepth(owner.field)) return 'condition_deeper_field';
  if (target.index >= owner.index) return 'condition_later_field';
  if (!fitsType(comparison, target.field.type)) return 'condition_wrong_type';
  if (hasChoices(target.field) && !fitsValues(comparison, target.choiceValues)) {
    return 'condition_unknown_choice';
  }
  return undefined;
}

function getDepth(field: FieldDef): number {
  return FIELD_LEVELS.indexOf(field.level);
}

function fitsType({ operator, value }: Comparison, type: FieldType): boolean {
  if (operator === 'answered' || operator === 'unanswered') return true;
  if (typeof value !== VALUE_TYPES[type]) return false;
  return operator === 'eq' || operator === 'ne' || typeof value === 'number';
}

function fitsValues({ operator, value }: Comparison, knownValues: Set<unknown>): boolean {
  return (operator !== 'eq' && operator !== 'ne') || knownValues.has(value);
}
