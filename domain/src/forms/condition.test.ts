import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Answers } from './answers';
import {
  evaluateCondition,
  OPERATORS,
  SITE_FIELD,
  type Comparison,
  type Condition,
} from './condition';

const SEEDED = { seed: 20_270_108 };

function evaluateWith(condition: Condition, ...answerSets: Answers[]): boolean {
  return evaluateCondition(condition, { landingSiteId: 'gazi', answerSets });
}

const anyKey = fc.constantFrom('gear', 'fishers', 'constructor');
const anyValue = fc.constantFrom<string | number | boolean>(
  'net',
  'trap',
  '',
  0,
  1,
  2,
  true,
  false,
);
const anyAnswers = fc.dictionary(anyKey, fc.oneof(anyValue, fc.subarray(['net', 'trap'])));
const anyComparison = fc.record({
  field: anyKey,
  operator: fc.constantFrom(...OPERATORS),
  value: anyValue,
});

test.each<[Comparison['operator'], boolean[]]>([
  ['lt', [true, false, false]],
  ['lte', [true, true, false]],
  ['eq', [false, true, false]],
  ['gte', [false, true, true]],
  ['gt', [false, false, true]],
])('%s 2 gives %j for the answers 1, 2 and 3', (operator, expected) => {
  const condition = { field: 'fishers', operator, value: 2 };
  expect([1, 2, 3].map((fishers) => evaluateWith(condition, { fishers }))).toEqual(expected);
});

test('an unanswered number is not zero', () => {
  expect(evaluateWith({ field: 'weight', operator: 'lte', value: 0 }, {})).toBe(false);
});

test.each([0, false])('%s is an answer', (sold) => {
  expect(evaluateWith({ field: 'sold', operator: 'answered' }, { sold })).toBe(true);
});

test('eq holds for any selected value of a multiple choice', () => {
  const condition: Condition = { field: 'bait', operator: 'eq', value: 'squid' };
  expect(evaluateWith(condition, { bait: ['worm', 'squid'] })).toBe(true);
});

test('a condition can compare the landing site', () => {
  expect(evaluateWith({ field: SITE_FIELD, operator: 'eq', value: 'gazi' }, {})).toBe(true);
});

test("a line's condition sees the trip's answers", () => {
  const condition: Condition = { field: 'gear', operator: 'eq', value: 'net' };
  expect(evaluateWith(condition, { gear: 'net' }, { count: 3 })).toBe(true);
});

test.each([
  ['ne', 'eq'],
  ['unanswered', 'answered'],
] as const)('%s is the negation of %s for any answers', (negation, operator) => {
  const property = fc.property(anyComparison, anyAnswers, (comparison, answers) => {
    const expected = !evaluateWith({ ...comparison, operator }, answers);
    expect(evaluateWith({ ...comparison, operator: negation }, answers)).toBe(expected);
  });
  fc.assert(property, SEEDED);
});

test('all distributes over any', () => {
  const anyTriple = fc.tuple(anyComparison, anyComparison, anyComparison);
  const property = fc.property(anyTriple, anyAnswers, ([first, second, third], answers) => {
    const factored = { all: [first, { any: [second, third] }] };
    const expanded = { any: [{ all: [first, second] }, { all: [first, third] }] };
    expect(evaluateWith(factored, answers)).toBe(evaluateWith(expanded, answers));
  });
  fc.assert(property, SEEDED);
});

test('one true member satisfies any but not all', () => {
  const members: Condition[] = [
    { field: 'gear', operator: 'answered' },
    { field: 'boat', operator: 'answered' },
  ];
  expect(evaluateWith({ any: members }, { gear: 'net' })).toBe(true);
  expect(evaluateWith({ all: members }, { gear: 'net' })).toBe(false);
});
