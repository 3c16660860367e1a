/** Boolean algebra on conditions. `Condition` has neither constants nor negation. */
import type { Comparison, Condition, Operator } from '@catch/domain/forms/condition';
import {
  MAX_CONDITION_COMPARISONS,
  MAX_CONDITION_DEPTH,
} from '@catch/domain/forms/validate-condition';

export type Predicate = Condition | boolean;

const OPPOSITE_OPERATORS: Record<Operator, Operator> = {
  eq: 'ne',
  ne: 'eq',
  lt: 'gte',
  lte: 'gt',
  gt: 'lte',
  gte: 'lt',
  answered: 'unanswered',
  unanswered: 'answered',
};

export function joinAll(predicates: Predicate[]): Predicate {
  if (predicates.includes(false)) return false;
  const all = listConditions(predicates).flatMap((member) =>
    'all' in member ? member.all : member,
  );
  return all.length > 1 ? { all } : (all[0] ?? true);
}

export function joinAny(predicates: Predicate[]): Predicate {
  if (predicates.includes(true)) return true;
  const any = listConditions(predicates).flatMap((member) =>
    'any' in member ? member.any : member,
  );
  return any.length > 1 ? { any } : (any[0] ?? false);
}

function listConditions(predicates: Predicate[]): Condition[] {
  return predicates.filter((predicate) => typeof predicate !== 'boolean');
}

export function negatePredicate(predicate: Predicate): Predicate {
  if (typeof predicate === 'boolean') return !predicate;
  if ('all' in predicate) return joinAny(predicate.all.map(negatePredicate));
  if ('any' in predicate) return joinAll(predicate.any.map(negatePredicate));
  const opposite: Comparison = { ...predicate, operator: OPPOSITE_OPERATORS[predicate.operator] };
  // An unanswered number is NaN in XPath, so not(x < 5) holds for it.
  const isOrdering = ['lt', 'lte', 'gt', 'gte'].includes(predicate.operator);
  return isOrdering
    ? { any: [opposite, { field: predicate.field, operator: 'unanswered' }] }
    : opposite;
}

export function fitsConditionLimits(predicate: Predicate): boolean {
  return (
    typeof predicate === 'boolean' || countComparisons(predicate, 0) <= MAX_CONDITION_COMPARISONS
  );
}

/** Infinite for a condition that is nested too deeply. */
function countComparisons(condition: Condition, depth: number): number {
  if ('field' in condition) return 1;
  if (depth >= MAX_CONDITION_DEPTH) return Infinity;
  const members = 'all' in condition ? condition.all : condition.any;
  return members.reduce((count, member) => count + countComparisons(member, depth + 1), 0);
}

export function getShowWhen(predicate: Predicate): Condition | undefined {
  return typeof predicate === 'boolean' ? undefined : predicate;
}
