import { expect, test } from 'vitest';
import { computeTicks, positionLabels } from './axis';

test('ticks are round numbers that reach the largest value', () => {
  expect(computeTicks(37, 1)).toEqual([0, 10, 20, 30, 40]);
});

test('an axis of counts has no fractions', () => {
  expect(computeTicks(2, 1)).toEqual([0, 1, 2]);
});

test('fractional ticks have no floating-point error', () => {
  expect(computeTicks(0.38, 0.01)).toEqual([0, 0.1, 0.2, 0.3, 0.4]);
});

test('a chart of zeros has an axis', () => {
  expect(computeTicks(0, 1)).toEqual([0, 1]);
});

test('labels include the last bar and do not overlap', () => {
  expect(positionLabels(10, 10, 35).map(({ barIndex }) => barIndex)).toEqual([1, 5, 9]);
});
