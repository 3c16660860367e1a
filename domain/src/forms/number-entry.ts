const NUMBER_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

/**
 * Parses a typed or pasted number whose decimal mark is a point or a comma. Returns undefined for
 * anything else, including digit grouping: "1 5" is a typing error, not 15.
 */
export function parseNumberEntry(text: string): number | undefined {
  const trimmedText = text.trim();
  if (!NUMBER_PATTERN.test(trimmedText)) return undefined;
  const value = Number(trimmedText.replace(',', '.'));
  if (!Number.isFinite(value)) return undefined;
  return Object.is(value, -0) ? 0 : value;
}

/** The inverse of `parseNumberEntry`: no digit grouping and no exponent. */
export function formatNumberEntry(value: number, decimalMark: string): string {
  const [mantissa = '', negativeExponent] = String(Math.abs(value)).split('e-');
  const digits = negativeExponent
    ? `0.${'0'.repeat(Number(negativeExponent) - 1)}${mantissa.replace('.', '')}`
    : mantissa;
  return (value < 0 ? '-' : '') + digits.replace('.', decimalMark);
}
