import { PICTURE_NAMES } from '@catch/domain/pictures';
import { describe, expect, it } from 'vitest';
import { getDrawing } from './registry';

const ALL_NAMES = Object.values(PICTURE_NAMES).flat();
const MAX_LAYER_COUNT = 8;
const ARGUMENT_COUNTS: Record<string, number> = { M: 2, L: 2, H: 1, V: 1, C: 6, Q: 4, T: 2, A: 7 };

function findMalformedSegments(pathData: string): string[] {
  return pathData.split(/(?=[a-z])/i).filter((segment) => {
    const expectedCount = ARGUMENT_COUNTS[segment.charAt(0).toUpperCase()];
    if (expectedCount === undefined) return segment !== 'Z';
    const actualCount = segment.match(/\d*\.?\d+/g)?.length ?? 0;
    return actualCount === 0 || actualCount % expectedCount !== 0;
  });
}

describe('getDrawing', () => {
  it('has a drawing for every picture name', () => {
    const fallback = getDrawing('question');
    expect(ALL_NAMES.filter((name) => getDrawing(name) === fallback)).toEqual(['question']);
  });

  it('gives no two names the same shapes, whatever their colours', () => {
    const shapes = ALL_NAMES.map((name) =>
      getDrawing(name)
        .layers.map((layer) => layer.d)
        .join(),
    );
    expect(new Set(shapes).size).toBe(ALL_NAMES.length);
  });

  it.each(['submarine', '', 'constructor'])(
    'returns the question mark for the name "%s"',
    (name) => {
      expect(getDrawing(name)).toBe(getDrawing('question'));
    },
  );

  // Each layer is a native view, so the count bounds the cost of a grid of pictures.
  it(`uses at most ${MAX_LAYER_COUNT} layers in a drawing`, () => {
    expect(ALL_NAMES.filter((name) => getDrawing(name).layers.length > MAX_LAYER_COUNT)).toEqual(
      [],
    );
  });

  // Browsers draw a malformed path up to its error, but Android's parser throws.
  it('contains only well-formed path data', () => {
    const layers = ALL_NAMES.flatMap((name) => getDrawing(name).layers);
    expect(layers.flatMap((layer) => findMalformedSegments(layer.d))).toEqual([]);
  });
});
