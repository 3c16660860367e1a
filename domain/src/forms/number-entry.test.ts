import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_NUMBER_MAGNITUDE } from '../records/validate-answer';
import { formatNumberEntry, parseNumberEntry } from './number-entry';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const digits = fc.stringMatching(/^\d{1,6}$/);

describe('parseNumberEntry', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [',5', 0.5],
    ['4.', 4],
    [' 12 ', 12],
    ['007', 7],
    ['-2,5', -2.5],
    ['-0', 0],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseNumberEntry(text)).toBe(expected);
  });

  it.each(['', ' ', '.', '-', '1 5', '1.2.3', '1,000.5', '0x10', '1e3', 'Infinity', '5 kg'])(
    'rejects "%s"',
    (text) => {
      expect(parseNumberEntry(text)).toBeUndefined();
    },
  );

  it('rejects a number that overflows a double', () => {
    expect(parseNumberEntry('9'.repeat(400))).toBeUndefined();
  });

  it('never joins digits across a character that is not a decimal mark', () => {
    const separator = fc
      .oneof(fc.constantFrom(' ', '\u00a0', '\n', "'"), fc.string({ minLength: 1, maxLength: 1 }))
      .filter((character) => !/[\d.,]/.test(character));
    fc.assert(
      fc.property(digits, separator, digits, (...parts) => {
        expect(parseNumberEntry(parts.join(''))).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same value for a point and a comma', () => {
    fc.assert(
      fc.property(digits, digits, (whole, fraction) => {
        expect(parseNumberEntry(`${whole},${fraction}`)).toBe(Number(`${whole}.${fraction}`));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('parses every formatted value back unchanged', () => {
    const values = fc
      .double({ min: -MAX_NUMBER_MAGNITUDE, max: MAX_NUMBER_MAGNITUDE, noNaN: true })
      .filter((value) => !Object.is(value, -0));
    fc.assert(
      fc.property(values, fc.constantFrom('.', ','), (value, decimalMark) => {
        expect(parseNumberEntry(formatNumberEntry(value, decimalMark))).toBe(value);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
