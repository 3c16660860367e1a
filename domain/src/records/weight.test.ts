import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyFieldDefaults } from '../forms/field-defaults';
import { isFullyWeighed, sumLineWeights } from './weight';

describe('sumLineWeights', () => {
  it('is exact for any weights of four decimal places', () => {
    const property = fc.property(fc.array(fc.integer({ min: 0, max: 50_000_000 })), (amounts) => {
      const lines = amounts.map((amount) => ({ values: { weight: Number(`${amount}e-4`) } }));
      const total = amounts.reduce((sum, amount) => sum + amount, 0);
      expect(sumLineWeights(lines)).toBe(Number(`${total}e-4`));
    });
    fc.assert(property, { seed: 20_270_108, numRuns: 1000 });
  });

  it("never adds individuals' weights", () => {
    expect(sumLineWeights([{ values: { weight: 3 }, individuals: [{ weight: 1 }] }])).toBe(3);
  });
});

describe('isFullyWeighed', () => {
  const fields = [applyFieldDefaults({ key: 'weight', type: 'decimal' }, 'KES')];

  it('holds for a trip that caught nothing', () => {
    expect(isFullyWeighed([], fields)).toBe(true);
  });

  it('fails if one line has no weight', () => {
    expect(isFullyWeighed([{ values: { weight: 0 } }, { values: { count: 4 } }], fields)).toBe(
      false,
    );
  });

  it('fails if the form asks no weight', () => {
    expect(isFullyWeighed([], [])).toBe(false);
  });
});
