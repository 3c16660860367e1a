import { DECIMAL_PLACES } from '@catch/domain/records/decimal';

const SMALL_VALUE_LIMIT = 0.1;

/** Keeps every decimal if one of `values` is small, so that a rare species' rate does not read as 0. */
export function chooseDecimalPlaces(values: (number | undefined)[], usualPlaces: number): number {
  const hasSmallValue = values.some((value = 0) => value > 0 && value < SMALL_VALUE_LIMIT);
  return hasSmallValue ? DECIMAL_PLACES : usualPlaces;
}

/** Pads formatted numbers with zeros to the longest fraction among them. */
export function alignDecimals(texts: string[], decimalMark: string): string[] {
  const numbers = texts.map((text) => text.split(decimalMark));
  const fractionLength = numbers.reduce(
    (max, [, fraction = '']) => Math.max(max, fraction.length),
    0,
  );
  if (fractionLength === 0) return texts;
  return numbers.map(
    ([whole, fraction = '']) => whole + decimalMark + fraction.padEnd(fractionLength, '0'),
  );
}
