import { createField } from '@catch/dev/testing/entry-forms';
import { describe, expect, it } from 'vitest';
import { getNumberTiles } from './number-tiles';

describe('getNumberTiles', () => {
  it('covers a short range whole', () => {
    const field = createField('nets', { type: 'integer', min: 0, max: 3 });
    expect(getNumberTiles(field)).toEqual({ values: [0, 1, 2, 3], hasMore: false });
  });

  it('offers the smallest crews, and the keypad for the rest', () => {
    expect(getNumberTiles(createField('fishers'))).toEqual({
      values: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
      hasMore: true,
    });
  });

  it.each([
    createField('count'),
    createField('depth', { type: 'decimal', min: 0, max: 5 }),
    createField('change', { type: 'integer', max: 5 }),
  ])('leaves $key to the keypad', (field) => {
    expect(getNumberTiles(field)).toBeUndefined();
  });
});
