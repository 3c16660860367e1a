import { expect, it } from 'vitest';
import { applyFieldDefaults } from '../forms/field-defaults';
import { normaliseAnswers } from './normalise-answers';

const FIELDS = ['hours', 'weight', 'length'].map((key) =>
  applyFieldDefaults({ key, type: 'decimal' }, 'KES'),
);

function normaliseWeight(weight: number) {
  const { lines } = normaliseAnswers({ values: {}, lines: [{ values: { weight } }] }, FIELDS);
  return lines[0]?.values.weight;
}

it('drops null, blank text and empty selections, but keeps 0 and false', () => {
  const values = { gear: null, note: ' ', bait: [], hours: 0, engine: false };
  expect(normaliseAnswers({ values, lines: [] }, FIELDS).values).toEqual({
    hours: 0,
    engine: false,
  });
});

it('removes floating-point error from a weight', () => {
  expect(normaliseWeight(0.1 + 0.2)).toBe(0.3);
});

it('leaves a real fifth decimal place for validation to reject', () => {
  expect(normaliseWeight(0.30001)).toBe(0.30001);
});

it('splits a flat record by the levels of its fields', () => {
  expect(normaliseAnswers({ values: { hours: 4, weight: 2, length: 30 } }, FIELDS)).toEqual({
    values: { hours: 4 },
    lines: [{ values: { weight: 2 }, individuals: [{ length: 30 }] }],
  });
});

it('does not read a flat record without line answers as an empty trip', () => {
  expect(normaliseAnswers({ values: { hours: 4 } }, FIELDS).lines).toEqual([{ values: {} }]);
});

it('gives a flat record no line if its form asks for none', () => {
  expect(normaliseAnswers({ values: { hours: 4 } }, FIELDS.slice(0, 1)).lines).toEqual([]);
});
