import { createField } from '@catch/dev/testing/entry-forms';
import { expect, test } from 'vitest';
import { countChanges, diffItems } from './diff';
import { updateItem } from './items';

const BAIT = createField('bait');
const FUEL = createField('fuel');
const NOTE = createField('note');

test('the diff lists added, retired and changed questions', () => {
  const optionalFuel = { ...FUEL, required: false };
  expect(diffItems([BAIT, FUEL], [NOTE, optionalFuel])).toEqual({
    added: [NOTE],
    retired: [BAIT],
    changed: [{ before: FUEL, after: optionalFuel }],
    isReordered: false,
  });
});

test('a new order is one change', () => {
  expect(countChanges(diffItems([BAIT, FUEL, NOTE], [NOTE, FUEL, BAIT]))).toBe(1);
});

test('a value that is set and then cleared is no change', () => {
  const fields = updateItem(updateItem([FUEL], 'fuel', { max: 5 }), 'fuel', { max: undefined });
  expect(countChanges(diffItems([FUEL], fields))).toBe(0);
});
