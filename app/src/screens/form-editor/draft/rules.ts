/** Presents a condition as groups of rules, and edits it without changing its other parts. */
import {
  OPERATORS,
  SITE_FIELD,
  type Comparison,
  type Condition,
  type Operator,
} from '@catch/domain/forms/condition';
import { FIELD_LEVELS, hasChoices, isNumberType, type FieldDef } from '@catch/domain/forms/form';
import { findField } from './edit-fields';

export type RuleValue = NonNullable<Comparison['value']>;
export type Junction = 'all' | 'any';

/** With several `values`, `eq` means any of them and `ne` means none of them. */
export interface Rule {
  field: string;
  operator: Operator;
  values: RuleValue[];
}

export type ConditionNode = { rule: Rule } | { junction: Junction; members: Condition[] };

/** A group is read as one rule only if a list of checkboxes can edit it. */
export function parseCondition(condition: Condition, fields: FieldDef[]): ConditionNode {
  if (isComparison(condition)) return { rule: createRule(condition, [condition]) };
  const junction = 'all' in condition ? 'all' : 'any';
  const members = getMembers(condition);
  const comparisons = members.filter(isComparison);
  const [first] = comparisons;
  const listOperator = junction === 'any' ? 'eq' : 'ne';
  const isValueList =
    first !== undefined &&
    comparisons.length === members.length &&
    comparisons.every(
      ({ field, operator }) => field === first.field && operator === listOperator,
    ) &&
    hasValueList(first.field, fields);
  return isValueList ? { rule: createRule(first, comparisons) } : { junction, members };
}

function isComparison(condition: Condition): condition is Comparison {
  return 'field' in condition;
}

function createRule({ field, operator }: Comparison, comparisons: Comparison[]): Rule {
  return { field, operator, values: comparisons.flatMap(({ value }) => value ?? []) };
}

/** Whether the answers to `key` come from a list: sites, species or choices. */
export function hasValueList(key: string, fields: FieldDef[]): boolean {
  const field = findField(fields, key);
  return field ? hasChoices(field) || field.type === 'species' : key === SITE_FIELD;
}

export function needsValue(operator: Operator): boolean {
  return operator !== 'answered' && operator !== 'unanswered';
}

/** Returns undefined for a rule that still lacks its value. */
export function buildRuleCondition({ field, operator, values }: Rule): Condition | undefined {
  if (!needsValue(operator)) return { field, operator };
  const comparisons = values.map((value) => ({ field, operator, value }));
  return joinConditions(operator === 'ne' ? 'all' : 'any', comparisons);
}

/** Skips undefined `members`, and makes a group only of two or more. */
export function joinConditions(
  junction: Junction,
  members: (Condition | undefined)[],
): Condition | undefined {
  const conditions = members.filter((member) => member !== undefined);
  if (conditions.length < 2) return conditions[0];
  return junction === 'all' ? { all: conditions } : { any: conditions };
}

/** Adds `addition` to the outermost group of `condition`, or starts an `all` group. */
export function extendCondition(
  condition: Condition | undefined,
  addition: Condition,
  fields: FieldDef[],
): Condition | undefined {
  const node = condition && parseCondition(condition, fields);
  if (node && 'junction' in node) return joinConditions(node.junction, [...node.members, addition]);
  return joinConditions('all', [condition, addition]);
}

/** Lists the fields that a condition of `owner` may read: earlier ones, at its level or outside it. */
export function listConditionTargets(fields: FieldDef[], owner: FieldDef): FieldDef[] {
  const ownerIndex = fields.findIndex((field) => field.key === owner.key);
  return fields
    .slice(0, ownerIndex)
    .filter((field) => FIELD_LEVELS.indexOf(field.level) <= FIELD_LEVELS.indexOf(owner.level));
}

export function listOperators(key: string, fields: FieldDef[]): readonly Operator[] {
  if (key === SITE_FIELD) return ['eq', 'ne'];
  const field = findField(fields, key);
  return field && isNumberType(field.type) ? OPERATORS : ['eq', 'ne', 'answered', 'unanswered'];
}

export function readsSite(condition: Condition | undefined): boolean {
  if (!condition) return false;
  return isComparison(condition)
    ? condition.field === SITE_FIELD
    : getMembers(condition).some(readsSite);
}

function getMembers(group: Exclude<Condition, Comparison>): Condition[] {
  return 'all' in group ? group.all : group.any;
}
