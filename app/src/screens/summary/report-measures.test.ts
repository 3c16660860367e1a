import { expect, test } from 'vitest';
import { readMeasure } from './report-measures';

test('a species that was counted but never weighed has an unknown weight', () => {
  expect(readMeasure({ tripCount: 2, weightKg: 0 }, 'weightKg')).toBeUndefined();
});

test('a gear whose catch was never weighed has an unknown weight', () => {
  const figures = { tripCount: 2, speciesTripCount: null, unweighedTripCount: 2, weightKg: 0 };
  expect(readMeasure(figures, 'weightKg')).toBeUndefined();
});

test('empty trips weigh 0 kg', () => {
  const figures = { tripCount: 2, speciesTripCount: null, unweighedTripCount: 0, weightKg: 0 };
  expect(readMeasure(figures, 'weightKg')).toEqual({ value: 0, tripCount: 2 });
});

test('trips without the filtered species caught 0 kg of it', () => {
  const figures = { tripCount: 2, speciesTripCount: 0, unweighedTripCount: 1, weightKg: 0 };
  expect(readMeasure(figures, 'weightKg')?.value).toBe(0);
});

test('a value comes from the priced trips only', () => {
  const figures = { tripCount: 9, value: 600, pricePerKg: { value: 300, tripCount: 2 } };
  expect(readMeasure(figures, 'value')).toEqual({ value: 600, tripCount: 2 });
});
