import { expect, test } from 'vitest';
import type { RecordAnswers } from '../records/record';
import { createEmptyBounds, learnBounds } from './learn-bounds';

function buildLandings(count: number, weight: number, landingSiteId = 'reef'): RecordAnswers[] {
  const individuals = Array.from({ length: 20 }, () => ({ length: 30 }));
  return Array.from({ length: count }, () => ({
    landingSiteId,
    values: { fishers: 1 },
    lines: [{ values: { species: 'tafi', count: 1, weight }, individuals }],
  }));
}

const learnFrom = (landings: RecordAnswers[]) => learnBounds(landings, () => 'rabbitfish');

test('learns nothing from nine landings, however many individuals they hold', () => {
  expect(learnFrom(buildLandings(9, 1))).toEqual(createEmptyBounds());
});

test('learns ranges around the median of ten landings', () => {
  expect(learnFrom(buildLandings(10, 1)).sites.reef).toEqual({
    catchPerFisher: [0, 10],
    species: { tafi: { unitWeight: [0.05, 3], length: [6, 90] } },
  });
});

test('one mistake in the history does not widen a range', () => {
  expect(learnFrom([...buildLandings(9, 1), ...buildLandings(1, 450)])).toEqual(
    learnFrom(buildLandings(10, 1)),
  );
});

test('a range includes a second common size', () => {
  const bounds = learnFrom([...buildLandings(14, 1), ...buildLandings(6, 8)]);
  expect(bounds.groups.rabbitfish?.unitWeight).toEqual([0.05, 10]);
});

test('sites with too few landings count only towards the organisation', () => {
  const bounds = learnFrom([...buildLandings(5, 1), ...buildLandings(5, 1, 'creek')]);
  expect(bounds.sites).toEqual({});
  expect(bounds.organisation.species.tafi?.unitWeight).toEqual([0.05, 3]);
});
