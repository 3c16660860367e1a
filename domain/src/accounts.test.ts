import { expect, test } from 'vitest';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  findRepeatedName,
  formatCode,
  normaliseCode,
  parseNameList,
} from './accounts';

test('a code holds 50 random bits or more', () => {
  expect(CODE_LENGTH * Math.log2(new Set(CODE_ALPHABET).size)).toBeGreaterThanOrEqual(50);
});

test("normalising leaves the alphabet's characters as they are", () => {
  expect(normaliseCode(CODE_ALPHABET)).toBe(CODE_ALPHABET);
});

test.each(['7k0m-1qxd-41wb', ' 7K0M 1QXD 41WB ', '7KOM–IQXD–4lWB'])(
  '"%s" is read as its code',
  (text) => {
    expect(formatCode(text)).toBe('7K0M-1QXD-41WB');
  },
);

test('a list of names pasted from a spreadsheet loses its blank rows and tabs', () => {
  expect(parseNameList('Amina\tSaid\r\n\r\n  Juma \n')).toEqual(['Amina Said', 'Juma']);
});

test.each([
  { names: ['João', 'joao'], takenNames: [], expected: 'joao' },
  { names: ['Amina', 'Juma'], takenNames: ['JUMA'], expected: 'Juma' },
  { names: ['Amina'], takenNames: ['Juma', 'Juma'], expected: undefined },
])(
  'the repeated name in $names beside $takenNames is $expected',
  ({ names, takenNames, expected }) => {
    expect(findRepeatedName(names, takenNames)).toBe(expected);
  },
);
