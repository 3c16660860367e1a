import { expect, it } from 'vitest';
import { applyKey, ERASE_KEY, MINUS_KEY } from './keypad';

it.each([
  [['2', ',', '5'], '2,5'],
  [['.', '5'], '0.5'],
  [['4', '.', '.', '5', '.'], '4.5'],
  [['0', '0', '7'], '7'],
  [['4', '5', ERASE_KEY], '4'],
  [['3', MINUS_KEY], '-3'],
  [[MINUS_KEY, '3', MINUS_KEY], '3'],
])('the keys %j enter "%s"', (keys, expectedText) => {
  expect(keys.reduce(applyKey, '')).toBe(expectedText);
});
