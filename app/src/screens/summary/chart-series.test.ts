import { expect, test } from 'vitest';
import { binLengths, fillMonths, summariseRecentDays } from './chart-series';

const AS_OF = '2024-03-30';

function buildRow(date: string, totalWeightKg: number, speciesId = 'tuna') {
  return { orgId: 'org', landingSiteId: 'site', date, speciesId, recordCount: 1, totalWeightKg };
}

test('sums the sites of a day exactly', () => {
  const { days } = summariseRecentDays(
    { days: [buildRow(AS_OF, 0.1), buildRow(AS_OF, 0.2)], species: [] },
    AS_OF,
  );
  expect(days.at(-1)).toEqual({ date: AS_OF, recordCount: 2, totalWeightKg: 0.3 });
});

test('covers exactly the 30 days that end at asOf', () => {
  const rows = [buildRow('2024-02-29', 1), buildRow('2024-03-01', 2), buildRow('2024-03-31', 4)];
  const { days, total, topSpecies } = summariseRecentDays({ days: rows, species: rows }, AS_OF);
  expect(days).toHaveLength(30);
  expect([total, ...topSpecies].map((row) => row.totalWeightKg)).toEqual([2, 2]);
});

test('keeps the ten heaviest species, heaviest first', () => {
  const species = Array.from({ length: 12 }, (_, index) =>
    buildRow(AS_OF, index + 1, `species-${index}`),
  );
  const { topSpecies } = summariseRecentDays({ days: [], species }, AS_OF);
  expect(topSpecies.map((row) => row.totalWeightKg)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});

test('a month without a row stays in the sequence', () => {
  const rows = [{ month: '2023-12' }, { month: '2024-02' }];
  expect(fillMonths(rows)).toEqual([
    { month: '2023-12', row: rows[0] },
    { month: '2024-01', row: undefined },
    { month: '2024-02', row: rows[1] },
  ]);
});

const buildClasses = (...lengths: number[]) =>
  lengths.map((lengthCm) => ({ lengthCm, individualCount: 1, tripCount: 1 }));

test('length bins include the empty classes between measured ones', () => {
  expect(binLengths(buildClasses(20, 22)).map((bin) => bin.individualCount)).toEqual([1, 0, 1]);
});

test('a wide range of lengths gets wider bins', () => {
  const bins = binLengths(buildClasses(11, 14, 100)).filter((bin) => bin.individualCount > 0);
  expect(bins).toEqual([
    { fromCm: 10, toCm: 15, individualCount: 2 },
    { fromCm: 100, toCm: 105, individualCount: 1 },
  ]);
});
