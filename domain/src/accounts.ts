/** Rules for accounts and organisations, shared by the app's forms and the API's schemas. */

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
