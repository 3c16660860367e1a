import { normaliseText } from '@catch/domain/text';

const MAX_TEXT_LENGTH = 300;

/** Splits a heading, name or label into lower-case words without accents, also inside camelCase. */
export function splitWords(text: string): string[] {
  const spacedText = text.slice(0, MAX_TEXT_LENGTH).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  return normaliseText(spacedText).match(/\p{L}+/gu) ?? [];
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export function hasAnyWord(words: string[], wordSet: ReadonlySet<string>): boolean {
  return words.some((word) => wordSet.has(word));
}
