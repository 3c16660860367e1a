import { expect, it } from 'vitest';
import { estimateWidestWord } from './word-width';

it('measures the widest word of all texts', () => {
  expect(estimateWidestWord(['Ala honko', 'Ranomasina lalina'])).toBe(
    estimateWidestWord(['Ranomasina']),
  );
});

it('allows a line break after a hyphen', () => {
  expect(estimateWidestWord(['Ahi-dranomasina'])).toBe(estimateWidestWord(['dranomasina']));
});

it('gives narrow letters less width', () => {
  expect(estimateWidestWord(['Gillnet'])).toBeLessThan(estimateWidestWord(['Mwamba']));
});
