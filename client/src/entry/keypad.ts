export const ERASE_KEY = 'erase';
export const MINUS_KEY = '-';
export const MAX_ENTRY_LENGTH = 20;

/** Returns `text` after `key`: a digit, the decimal mark, `MINUS_KEY` or `ERASE_KEY`. */
export function applyKey(text: string, key: string): string {
  if (key === ERASE_KEY) return text.slice(0, -1);
  if (key === MINUS_KEY) return text.startsWith(key) ? text.slice(1) : key + text;
  if (text.length >= MAX_ENTRY_LENGTH) return text;
  if (/\d/.test(key)) return text === '0' ? key : text + key;
  if (text.includes(key)) return text;
  return /\d/.test(text) ? text + key : `${text}0${key}`;
}
