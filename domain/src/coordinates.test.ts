import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCoordinate, parsePosition } from './coordinates';

describe('parseCoordinate', () => {
  it.each([
    '-4.425',
    '-4,425',
    '−4.425',
    'S04.425',
    '4.425° s',
    '4°25.5’S',
    `4º 25' 30" Sul`,
    '-4 25 30',
    '-4.425E+00',
  ])('reads the latitude %s', (text) => expect(parseCoordinate(text, 'lat')).toBe(-4.425));

  it.each(['', '91', '4.425 E', '-4.4 N', '4°61′S', '4.25.30', '4.5 30', 'about 4', '9512345'])(
    'rejects the latitude "%s"',
    (text) => expect(parseCoordinate(text, 'lat')).toBeUndefined(),
  );

  it('keeps the sign of a latitude within one degree of the equator', () => {
    expect(parseCoordinate("-0°30'", 'lat')).toBe(-0.5);
  });

  it('takes the hemisphere of an unsigned value from its heading', () => {
    expect(parseCoordinate('4.425', 'lat', ['latitude', 's'])).toBe(-4.425);
  });
});

describe('parsePosition', () => {
  it.each([
    '-4.5, 39.25',
    '-4,5; 39,25',
    '(-4.5 39.25)',
    'S04.5,E039.25',
    '39.25E 4.5S',
    'S 04°30.000’: E039°15.000’',
    '4 30 00 S 39 15 00 E',
    '-4.5 39.25 12.0 4.8',
    'POINT(39.25 -4.5)',
  ])('reads %s', (text) => expect(parsePosition(text)).toEqual({ lat: -4.5, lon: 39.25 }));

  it.each(['-4,42', '40.5', 'S04.68155,E0 39.40520', 'E04.02, E039.73', '-1.50342E+01'])(
    'rejects %s',
    (text) => expect(parsePosition(text)).toBeUndefined(),
  );

  it('reads any pair of decimals, whatever the decimal mark and separator', () => {
    const createDegrees = (limit: number) =>
      fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
    const property = fc.property(
      createDegrees(90),
      createDegrees(180),
      fc.constantFrom('.', ','),
      fc.constantFrom(', ', ';', ' ', ' / '),
      (lat, lon, mark, separator) => {
        const text = [lat, lon].map((value) => value.toFixed(5).replace('.', mark)).join(separator);
        expect(parsePosition(text)).toEqual({ lat, lon });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
