import type { FieldDef } from './form';

export type FixedField = Pick<FieldDef, 'level' | 'type' | 'min' | 'max' | 'unit'>;

/**
 * Keys whose meaning no form can change, because totals are computed from them.
 * `price` is for one kilogram, in the organisation's currency.
 */
export const FIXED_FIELDS = {
  gear: { level: 'trip', type: 'choice' },
  fishers: { level: 'trip', type: 'integer', min: 0, max: 500 },
  hours: { level: 'trip', type: 'decimal', min: 0, max: 720, unit: 'h' },
  species: { level: 'line', type: 'species' },
  count: { level: 'line', type: 'integer', min: 0, max: 100_000 },
  weight: { level: 'line', type: 'decimal', min: 0, max: 5000, unit: 'kg' },
  price: { level: 'line', type: 'decimal', min: 0 },
  length: { level: 'individual', type: 'decimal', min: 0, unit: 'cm' },
} as const satisfies Record<string, FixedField>;

export type FixedKey = keyof typeof FIXED_FIELDS;

export function isFixedKey(key: string): key is FixedKey {
  return Object.hasOwn(FIXED_FIELDS, key);
}

/** Returns undefined for a key that is not fixed. `currency` becomes the unit of `price`. */
export function getFixedField(key: string, currency?: string): FixedField | undefined {
  if (key === 'price') return { ...FIXED_FIELDS.price, unit: currency };
  return isFixedKey(key) ? FIXED_FIELDS[key] : undefined;
}
