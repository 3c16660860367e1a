/** Advance widths of a bold system font, in ems. */
const NARROW_LETTER_WIDTH = 0.33;
const LETTER_WIDTH = 0.6;
const WIDE_LETTER_WIDTH = 0.88;

/** Estimates the width, in ems, of the widest part of `texts` that a line break cannot divide. */
export function estimateWidestWord(texts: string[]): number {
  const words = texts.flatMap((text) => text.match(/[^\s-]+-?/g) ?? []);
  return Math.max(0, ...words.map(estimateWordWidth));
}

function estimateWordWidth(word: string): number {
  return word.split('').reduce((width, letter) => width + estimateLetterWidth(letter), 0);
}

function estimateLetterWidth(letter: string): number {
  if ("fijlrtI-'’".includes(letter)) return NARROW_LETTER_WIDTH;
  return 'mwMW'.includes(letter) ? WIDE_LETTER_WIDTH : LETTER_WIDTH;
}
