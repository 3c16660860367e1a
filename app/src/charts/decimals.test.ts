import { expect, test } from 'vitest';
import { alignDecimals, chooseDecimalPlaces } from './decimals';

test('a small value gets every decimal place', () => {
  expect(chooseDecimalPlaces([3, 0.004], 2)).toBe(4);
});

test('zero and unknown values add no decimal places', () => {
  expect(chooseDecimalPlaces([3, 0, undefined], 2)).toBe(2);
});

test('a column of numbers is padded to its longest fraction', () => {
  expect(alignDecimals(['1 525', '1 675,4'], ',')).toEqual(['1 525,0', '1 675,4']);
});

test('a column of whole numbers gets no decimal mark', () => {
  expect(alignDecimals(['1,525', '7'], '.')).toEqual(['1,525', '7']);
});
