/** Returns the smallest of 5, 10, 20, 50, 100… metres that is at least `accuracyM`. */
export function getScaleLengthM(accuracyM: number): number {
  const minLengthM = Math.max(5, accuracyM);
  const magnitude = 10 ** Math.floor(Math.log10(minLengthM));
  const multiplier = [1, 2, 5].find((candidate) => candidate * magnitude >= minLengthM) ?? 10;
  return multiplier * magnitude;
}
