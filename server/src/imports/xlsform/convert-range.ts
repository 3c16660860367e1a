/** Derives a number field's range from its constraint. */
import type { FixedField } from '@catch/domain/forms/fixed-fields';
import type { FieldType } from '@catch/domain/forms/form';
import { DECIMAL_PLACES, roundDecimal } from '@catch/domain/records/decimal';
import { MAX_NUMBER_MAGNITUDE } from '@catch/domain/records/validate-answer';
import {
  MIRRORED_OPERATORS,
  parseExpression,
  tryConversion,
  type ComparisonOperator,
  type Expression,
} from './expression';
import type { ReportNote } from './question-notes';
import type { Question } from './survey';

interface Range {
  min?: number;
  max?: number;
}

/** `. operator value` */
interface Bound {
  operator: ComparisonOperator;
  value: number;
}

const DECIMAL_STEP = 10 ** -DECIMAL_PLACES;

/** The result lies within the range of `shape`, which only a fixed key has. */
export function convertRange(question: Question, shape: FixedField, report: ReportNote): Range {
  const { type } = shape;
  const expression = question.cells.get('constraint');
  const isNumber = type === 'integer' || type === 'decimal';
  const terms = expression ? listTerms(tryConversion(() => parseExpression(expression))) : [];
  const bounds = terms.map((term) => (isNumber ? readBound(term, question.name) : undefined));
  const ownRange = intersectRanges([
    readRangeParameters(question),
    ...bounds.map((bound) => (bound ? convertBound(bound, type, report) : {})),
  ]);
  const range = intersectRanges([ownRange, shape]);
  const isEmpty = isEmptyRange(range, type);
  if (isEmpty || bounds.includes(undefined)) {
    report('constraint_lost', { expression: expression ?? question.cells.get('parameters') ?? '' });
  }
  if (isEmpty) return { min: shape.min, max: shape.max };
  for (const side of ['min', 'max'] as const) {
    const [value, limit] = [ownRange[side], range[side]];
    if (value !== undefined && limit !== undefined && value !== limit)
      report('bound_changed', { value, limit });
  }
  return range;
}

function listTerms(expression: Expression | undefined): (Expression | undefined)[] {
  return expression?.kind === 'and' ? expression.operands.flatMap(listTerms) : [expression];
}

function readBound(term: Expression | undefined, questionName: string): Bound | undefined {
  if (term?.kind !== 'comparison' || term.operator === '!=') return undefined;
  const isSelf = (operand: Expression) =>
    operand.kind === 'self' || (operand.kind === 'question' && operand.name === questionName);
  if (isSelf(term.left)) return createBound(term.operator, term.right);
  return isSelf(term.right) ? createBound(MIRRORED_OPERATORS[term.operator], term.left) : undefined;
}

function createBound(operator: ComparisonOperator, operand: Expression): Bound | undefined {
  const value = operand.kind === 'literal' && operand.value !== '' ? Number(operand.value) : NaN;
  return Math.abs(value) <= MAX_NUMBER_MAGNITUDE ? { operator, value } : undefined;
}

/** A range includes its ends, so an exclusive bound moves to the next value that can be typed. */
function convertBound({ operator, value }: Bound, type: FieldType, report: ReportNote): Range {
  if (operator === '=') return { min: value, max: value };
  if (operator === '>=') return { min: value };
  if (operator === '<=') return { max: value };
  if (type === 'integer')
    return operator === '>' ? { min: Math.floor(value) + 1 } : { max: Math.ceil(value) - 1 };
  const limit = roundDecimal(operator === '>' ? value + DECIMAL_STEP : value - DECIMAL_STEP);
  report('bound_changed', { value: `${operator} ${value}`, limit });
  return operator === '>' ? { min: limit } : { max: limit };
}

/** A `range` question runs from 1 to 10 unless its parameters say otherwise, and may run downwards. */
function readRangeParameters({ sourceType, cells }: Question): Range {
  if (sourceType !== 'range') return {};
  const parameters = cells.get('parameters') ?? '';
  const start = Number(/start ?= ?(-?\d{1,10}(\.\d+)?)/i.exec(parameters)?.[1] ?? 1);
  const end = Number(/end ?= ?(-?\d{1,10}(\.\d+)?)/i.exec(parameters)?.[1] ?? 10);
  return { min: Math.min(start, end), max: Math.max(start, end) };
}

function intersectRanges(ranges: Range[]): Range {
  const minimums = ranges.flatMap(({ min }) => min ?? []);
  const maximums = ranges.flatMap(({ max }) => max ?? []);
  return {
    min: minimums.length > 0 ? Math.max(...minimums) : undefined,
    max: maximums.length > 0 ? Math.min(...maximums) : undefined,
  };
}

function isEmptyRange(
  { min = -MAX_NUMBER_MAGNITUDE, max = MAX_NUMBER_MAGNITUDE }: Range,
  type: FieldType,
): boolean {
  return (type === 'integer' ? Math.ceil(min) : min) > max;
}
