/** Rules for accounts and organisations, shared by the app's forms and the API's schemas. */
import { collapseSpaces, MAX_NAME_LENGTH, normaliseText } from './text';

export const COUNTRY_PRESETS = ['MG', 'TZ', 'MZ', 'ZA', 'KE'] as const;
export type CountryPreset = (typeof COUNTRY_PRESETS)[number];

export const ORGANISATION_NAME_LENGTH = { minLength: 3, maxLength: 80 };
export const PASSWORD_LENGTH = { minLength: 8, maxLength: 256 };
export const MAX_EMAIL_LENGTH = 254;
export const EMAIL_PATTERN = /^[^\s@<>(),;:"]+@[^\s@<>(),;:".]+(\.[^\s@<>(),;:".]+)+$/;
export const PIN_LENGTH = 4;

export function isEmailAddress(text: string): boolean {
  return text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
}

/** Counts code points, as JSON Schema's `minLength` and `maxLength` do. */
export function hasLengthWithin(
  text: string,
  limits: { minLength: number; maxLength: number },
): boolean {
  const { length } = Array.from(text);
  return length >= limits.minLength && length <= limits.maxLength;
}

export const DISPLAY_NAME_LENGTH = { minLength: 1, maxLength: MAX_NAME_LENGTH };
export const MAX_MONITORS_PER_REQUEST = 200;

/** Crockford's base 32, which has no I, L, O or U. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 12 characters of 5 bits each hold 60 bits. */
export const CODE_LENGTH = 12;

/** Ignores letter case and separators, and reads O as 0, and I and L as 1. */
export function normaliseCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the code in groups of four, as in 7K2M-9QXD-4TWB. */
export function formatCode(code: string): string {
  return normaliseCode(code).replace(/(.{4})(?=.)/g, '$1-');
}

export function normaliseEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Returns the part of `email` before the @. */
export function getDefaultDisplayName(email: string): string {
  return email.slice(0, Math.min(email.indexOf('@'), DISPLAY_NAME_LENGTH.maxLength));
}

/** Returns one name for each line that is not blank. */
export function parseNameList(text: string): string[] {
  return text
    .split('\n')
    .map(collapseSpaces)
    .filter((name) => name !== '');
}

/** Returns the first of `names` that repeats an earlier or a taken one, ignoring case and accents. */
export function findRepeatedName(names: string[], takenNames: string[]): string | undefined {
  const seenNames = new Set(takenNames.map(normaliseText));
  for (const name of names) {
    if (seenNames.has(normaliseText(name))) return name;
    seenNames.add(normaliseText(name));
  }
  return undefined;
}
