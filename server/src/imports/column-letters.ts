/** Converts between a spreadsheet's column letters and indexes: A is 0 and AA is 26. */

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function getColumnIndex(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * ALPHABET.length + ALPHABET.indexOf(letter) + 1;
  }
  return columnNumber - 1;
}

export function getColumnLetters(index: number): string {
  if (index < 0) return '';
  const prefix = getColumnLetters(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}
