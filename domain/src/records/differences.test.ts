import { expect, it } from 'vitest';
import { listChangedKeys, listLineDifferences } from './differences';

const octopus = { values: { species: 'octopus', weight: 3 } };
const tuna = { values: { species: 'tuna', weight: 10 } };
const lightTuna = { values: { species: 'tuna', weight: 1 } };

it('lists added, removed and changed keys', () => {
  const before = { bait: ['worm'], hours: 2, note: 'Calm' };
  const after = { bait: ['worm'], hours: 3, fishers: 1 };
  expect(listChangedKeys(before, after)).toEqual(['hours', 'note', 'fishers']);
});

it('finds no difference in reordered lines', () => {
  expect(listLineDifferences([octopus, tuna], [tuna, octopus])).toEqual([]);
});

it('reports only the removed line, although the next takes its index', () => {
  expect(listLineDifferences([tuna, lightTuna], [lightTuna])).toEqual([{ before: tuna }]);
});

it('pairs an edited line with the earlier one of its species', () => {
  expect(listLineDifferences([tuna], [octopus, lightTuna])).toEqual([
    { after: octopus },
    { before: tuna, after: lightTuna },
  ]);
});
