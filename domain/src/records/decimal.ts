/** Arithmetic on decimals of at most four places, free of binary floating-point error. */

export const DECIMAL_PLACES = 4;
const SCALE = 10 ** DECIMAL_PLACES;
const RELATIVE_TOLERANCE = 1e-14;

export function roundDecimal(value: number): number {
  return Math.round(value * SCALE) / SCALE;
}

/** True for 0.1 + 0.2, whose excess digits are floating-point error; false for 0.12345. */
export function fitsDecimalPlaces(value: number): boolean {
  return Math.abs(value - roundDecimal(value)) <= Math.abs(value) * RELATIVE_TOLERANCE;
}

export function sumDecimals(values: number[]): number {
  return values.reduce((total, value) => total + Math.round(value * SCALE), 0) / SCALE;
}
