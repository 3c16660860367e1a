/** Turns a `relevant` or `choice_filter` expression into a condition with the same meaning. */
import type { FieldType } from '@catch/domain/forms/form';
import {
  MIRRORED_OPERATORS,
  UnsupportedExpressionError,
  type ComparisonOperator,
  type Expression,
} from './expression';
import { joinAll, joinAny, negatePredicate, type Predicate } from './predicate';

/** The imported field that `${name}` refers to. */
export interface ConditionTarget {
  key: string;
  type: FieldType;
  /** Stored values by XLSForm choice name. Empty for a site or species that has no id yet. */
  valuesByName: Map<string, string[]>;
}

export interface ExpressionScope {
  findTarget: (questionName: string) => ConditionTarget | undefined;
  /** The cell of the choice being filtered. */
  findCell?: (columnName: string) => string | undefined;
  reportChoice: (code: 'condition_unknown_choice' | 'condition_needs_list', value: string) => void;
}

type Constant = string | number;
type Operand = Constant | ConditionTarget;

const NUMBER_OPERATORS = { '=': 'eq', '<': 'lt', '<=': 'lte', '>': 'gt', '>=': 'gte' } as const;
const SIZE_FUNCTIONS = ['string-length', 'count-selected'];

/** Throws `UnsupportedExpressionError` rather than return an approximation. */
export function convertCondition(expression: Expression, scope: ExpressionScope): Predicate {
  const convertOperand = (operand: Expression) => convertCondition(operand, scope);
  switch (expression.kind) {
    case 'and':
      return joinAll(expression.operands.map(convertOperand));
    case 'or':
      return joinAny(expression.operands.map(convertOperand));
    case 'comparison':
      return convertComparison(expression.left, expression.operator, expression.right, scope);
    case 'call':
      return convertCall(expression.name, expression.operands, scope);
    case 'literal':
      return Boolean(expression.value);
    default:
      throw new UnsupportedExpressionError();
  }
}

function convertCall(name: string, operands: Expression[], scope: ExpressionScope): Predicate {
  const [first, second] = operands;
  if (!first && (name === 'true' || name === 'false')) return name === 'true';
  if (first && !second && name === 'not') return negatePredicate(convertCondition(first, scope));
  if (!first || !second || operands.length > 2) throw new UnsupportedExpressionError();

  const left = resolveOperand(first, scope);
  const right = resolveOperand(second, scope);
  if (name === 'contains')
    return testTexts(left, right, (text, part) => text.includes(part), scope);
  if (name === 'starts-with')
    return testTexts(left, right, (text, part) => text.startsWith(part), scope);
  if (name !== 'selected') throw new UnsupportedExpressionError();
  if (!isTarget(left) || isTarget(right)) {
    return testTexts(left, right, (list, item) => list.split(/\s+/).includes(item), scope);
  }
  const choiceName = String(right).trim();
  return left.type === 'multiChoice' && choiceName !== ''
    ? selectChoice(left, choiceName, scope)
    : compareAnswer(left, '=', choiceName, scope);
}

function convertComparison(
  leftExpression: Expression,
  operator: ComparisonOperator,
  rightExpression: Expression,
  scope: ExpressionScope,
): Predicate {
  const right = resolveOperand(rightExpression, scope);
  if (leftExpression.kind === 'call' && SIZE_FUNCTIONS.includes(leftExpression.name)) {
    return compareSize(resolveOperand(leftExpression.operands[0], scope), operator, right);
  }
  const left = resolveOperand(leftExpression, scope);
  if (!isTarget(right)) {
    return isTarget(left)
      ? compareAnswer(left, operator, right, scope)
      : compareConstants(left, operator, right);
  }
  if (isTarget(left)) throw new UnsupportedExpressionError();
  return compareAnswer(right, MIRRORED_OPERATORS[operator], left, scope);
}

function resolveOperand(expression: Expression | undefined, scope: ExpressionScope): Operand {
  let operand: Operand | undefined;
  if (expression?.kind === 'literal') operand = expression.value;
  if (expression?.kind === 'question') operand = scope.findTarget(expression.name);
  if (expression?.kind === 'column') operand = scope.findCell?.(expression.name);
  if (operand === undefined) throw new UnsupportedExpressionError();
  return operand;
}

function isTarget(operand: Operand): operand is ConditionTarget {
  return typeof operand === 'object';
}

/** Only a test for an empty answer, such as `string-length(${name}) > 0`, can be carried over. */
function compareSize(target: Operand, operator: ComparisonOperator, size: Operand): Predicate {
  if (!isTarget(target) || isTarget(size)) throw new UnsupportedExpressionError();
  const test = `${operator}${size}`;
  if (['>0', '!=0', '>=1'].includes(test)) return { field: target.key, operator: 'answered' };
  if (['=0', '<=0', '<1'].includes(test)) return { field: target.key, operator: 'unanswered' };
  throw new UnsupportedExpressionError();
}

function compareAnswer(
  target: ConditionTarget,
  operator: ComparisonOperator,
  constant: Constant,
  scope: ExpressionScope,
): Predicate {
  const { key: field, type } = target;
  if (operator === '!=') return negatePredicate(compareAnswer(target, '=', constant, scope));
  if (operator === '=' && constant === '') return { field, operator: 'unanswered' };
  if (type === 'integer' || type === 'decimal') {
    const value = convertToNumber(constant);
    return Number.isFinite(value) && { field, operator: NUMBER_OPERATORS[operator], value };
  }
  if (operator !== '=' || (type === 'choice' && typeof constant === 'number')) {
    return testChoices(target, (name) => compareConstants(name, operator, constant), scope);
  }
  if (type === 'text') return { field, operator: 'eq', value: String(constant) };
  if (type === 'photoless-boolean')
    return constant === 'OK' && { field, operator: 'eq', value: true };
  if (type !== 'multiChoice') return selectChoice(target, String(constant), scope);
  // A multiple choice equals a name only when nothing else is selected.
  const otherNames = [...target.valuesByName.keys()].filter((name) => name !== String(constant));
  const hasOther = joinAny(otherNames.map((name) => selectChoice(target, name, scope)));
  return joinAll([selectChoice(target, String(constant), scope), negatePredicate(hasOther)]);
}

function testTexts(
  left: Operand,
  right: Operand,
  test: (left: string, right: string) => boolean,
  scope: ExpressionScope,
): Predicate {
  if (!isTarget(right)) {
    return isTarget(left)
      ? testChoices(left, (name) => test(name, String(right)), scope)
      : test(String(left), String(right));
  }
  if (isTarget(left)) throw new UnsupportedExpressionError();
  return testChoices(right, (name) => test(String(left), name), scope);
}

/** A single choice has few possible answers, so any test becomes the list of those that pass. */
function testChoices(
  target: ConditionTarget,
  test: (choiceName: string) => boolean,
  scope: ExpressionScope,
): Predicate {
  if (target.type === 'multiChoice' || target.valuesByName.size === 0)
    throw new UnsupportedExpressionError();
  return joinAny([
    test('') && { field: target.key, operator: 'unanswered' },
    ...[...target.valuesByName.keys()]
      .filter(test)
      .map((name) => selectChoice(target, name, scope)),
  ]);
}

function selectChoice(
  { key, valuesByName }: ConditionTarget,
  choiceName: string,
  scope: ExpressionScope,
): Predicate {
  if (valuesByName.size === 0) throw new UnsupportedExpressionError();
  const values = valuesByName.get(choiceName);
  if (!values) {
    scope.reportChoice('condition_unknown_choice', choiceName);
    return false;
  }
  if (values.length === 0) {
    scope.reportChoice('condition_needs_list', choiceName);
    throw new UnsupportedExpressionError();
  }
  return joinAny(values.map((value) => ({ field: key, operator: 'eq', value })));
}

/** XPath compares two strings as text for equality, and everything else as numbers. */
function compareConstants(left: Constant, operator: ComparisonOperator, right: Constant): boolean {
  if (operator === '!=') return !compareConstants(left, '=', right);
  if (operator === '=' && typeof left === 'string' && typeof right === 'string')
    return left === right;
  const difference = convertToNumber(left) - convertToNumber(right);
  return {
    '=': difference === 0,
    '<': difference < 0,
    '<=': difference <= 0,
    '>': difference > 0,
    '>=': difference >= 0,
  }[operator];
}

function convertToNumber(constant: Constant): number {
  return String(constant).trim() === '' ? NaN : Number(constant);
}
