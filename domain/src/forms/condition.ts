import { getAnswer, isAnswered, type Answer, type Answers } from './answers';

/** The value of `Comparison.field` that stands for the landing site's id. */
export const SITE_FIELD = '$site';

export const OPERATORS = ['eq', 'ne', 'lt', 'lte', 'gt', 'gte', 'answered', 'unanswered'] as const;
export type Operator = (typeof OPERATORS)[number];

/**
 * On a multiChoice answer, `eq` means that `value` is selected. `ne` is the exact negation of
 * `eq`, so it holds for an unanswered field; the ordering operators do not.
 */
export interface Comparison {
  field: string;
  operator: Operator;
  value?: string | number | boolean;
}

export type Condition = Comparison | { all: Condition[] } | { any: Condition[] };

export interface ConditionScope {
  landingSiteId: string | undefined;
  /** The trip's answers, then those of the enclosing line and individual, if any. */
  answerSets: Answers[];
}

export function evaluateCondition(condition: Condition, scope: ConditionScope): boolean {
  if ('all' in condition) return condition.all.every((child) => evaluateCondition(child, scope));
  if ('any' in condition) return condition.any.some((child) => evaluateCondition(child, scope));
  return evaluateComparison(condition, findAnswer(condition.field, scope));
}

/** Whether a field or choice applies in `scope`. */
export function isShown(item: { showWhen?: Condition }, scope: ConditionScope): boolean {
  return item.showWhen === undefined || evaluateCondition(item.showWhen, scope);
}

function findAnswer(key: string, scope: ConditionScope): Answer | undefined {
  if (key === SITE_FIELD) return scope.landingSiteId;
  return scope.answerSets.map((answers) => getAnswer(answers, key)).find(isAnswered);
}

function evaluateComparison({ operator, value }: Comparison, answer: Answer | undefined): boolean {
  if (operator === 'answered') return answer !== undefined;
  if (operator === 'unanswered') return answer === undefined;
  if (operator === 'eq') return matchesValue(answer, value);
  if (operator === 'ne') return !matchesValue(answer, value);
  if (typeof answer !== 'number' || typeof value !== 'number') return false;
  if (operator === 'lt') return answer < value;
  if (operator === 'lte') return answer <= value;
  if (operator === 'gt') return answer > value;
  return answer >= value;
}

function matchesValue(answer: Answer | undefined, value: Comparison['value']): boolean {
  return Array.isArray(answer) ? answer.some((selected) => selected === value) : answer === value;
}
