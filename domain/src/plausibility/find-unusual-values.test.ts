import { describe, expect, test } from 'vitest';
import type { Answers } from '../forms/answers';
import type { RecordAnswers } from '../records/record';
import type { PlausibilityBounds } from './bounds';
import { findUnusualValues } from './find-unusual-values';

const BOUNDS: PlausibilityBounds = {
  sites: { reef: { catchPerFisher: [0, 20], species: { octopus: { unitWeight: [0.1, 2] } } } },
  organisation: {
    species: { octopus: { unitWeight: [0.1, 4], price: [100, 900], length: [10, 90] } },
  },
  groups: { octopus: { unitWeight: [0.1, 6] } },
};

function findInRecord(answers: Partial<RecordAnswers>, bounds?: PlausibilityBounds) {
  return findUnusualValues(answers, bounds, () => 'octopus');
}

function findInLine(values: Answers, bounds?: PlausibilityBounds, landingSiteId = 'reef') {
  return findInRecord(
    { landingSiteId, lines: [{ values: { species: 'octopus', ...values } }] },
    bounds,
  );
}

describe('without history', () => {
  test('questions 45 kg for one octopus', () => {
    expect(findInLine({ count: 1, weight: 45 })).toMatchObject([
      { kind: 'unitWeight', field: 'weight', lineIndex: 0, value: 45, direction: 'high' },
    ]);
  });

  test('accepts 45 kg for thirty octopuses', () => {
    expect(findInLine({ count: 30, weight: 45 })).toEqual([]);
  });

  test.each<Answers>([{ weight: 45 }, { count: 0, weight: 45 }, { count: 4 }])(
    'does not judge the weight of one animal from %o',
    (values) => {
      expect(findInLine(values)).toEqual([]);
    },
  );

  test('accepts a record with no answers yet', () => {
    expect(findInRecord({})).toEqual([]);
  });
});

describe('with history', () => {
  test("prefers the site's range", () => {
    expect(findInLine({ count: 1, weight: 3 }, BOUNDS)).toHaveLength(1);
  });

  test("uses the organisation's range at a site without one", () => {
    expect(findInLine({ count: 1, weight: 3 }, BOUNDS, 'creek')).toEqual([]);
    expect(findInLine({ count: 1, weight: 5 }, BOUNDS, 'creek')).toHaveLength(1);
  });

  test("uses the group's range for a species without one", () => {
    expect(findInLine({ species: 'rare', count: 1, weight: 7 }, BOUNDS)).toHaveLength(1);
  });

  test('questions a low price', () => {
    expect(findInLine({ price: 30 }, BOUNDS)).toMatchObject([
      { kind: 'price', value: 30, direction: 'low' },
    ]);
  });

  test('names the individual whose length is unusual', () => {
    const lines = [
      { values: { species: 'octopus' }, individuals: [{ length: 40 }, { length: 400 }] },
    ];
    expect(findInRecord({ lines }, BOUNDS)).toMatchObject([
      { kind: 'length', lineIndex: 0, individualIndex: 1, value: 400 },
    ]);
  });

  test("divides the whole trip's catch among its fishers", () => {
    const lines = [{ values: { weight: 30 } }, { values: { weight: 20 } }];
    expect(findInRecord({ landingSiteId: 'reef', values: { fishers: 2 }, lines }, BOUNDS)).toEqual([
      { kind: 'catchPerFisher', field: 'weight', value: 25, direction: 'high' },
    ]);
  });
});
