/** Gives each imported question a key that can be published. */
import { isFixedKey } from '@catch/domain/forms/fixed-fields';
import type { FieldDef } from '@catch/domain/forms/form';
import {
  isReservedKey,
  MAX_KEY_LENGTH,
  type FieldMeaning,
} from '@catch/domain/forms/validate-form';

/** `earlierFields` holds every key of the organisation's published versions. */
export function createKeyAllocator(earlierFields: FieldMeaning[]) {
  const earlierFieldsByKey = new Map(
    earlierFields.map((field) => [field.key.toLowerCase(), field]),
  );
  const usedKeys = new Set<string>();

  return (name: string, { type, level }: Pick<FieldDef, 'type' | 'level'>): string => {
    function isFree(key: string): boolean {
      const lowerCaseKey = key.toLowerCase();
      if (usedKeys.has(lowerCaseKey) || isFixedKey(lowerCaseKey) || isReservedKey(key))
        return false;
      const earlier = earlierFieldsByKey.get(lowerCaseKey);
      return (
        !earlier ||
        (earlier.key === key && earlier.type === type && earlier.level === level && !earlier.unit)
      );
    }
    const validName = name.replace(/[^\wà-öø-ž.-]/gi, '_').replace(/^(?=[\d.-])/, '_');
    const key = findFreeName(validName, MAX_KEY_LENGTH, isFree);
    usedKeys.add(key.toLowerCase());
    return key;
  };
}

/** Tries `name`, then `name_2`, `name_3` and so on. */
export function findFreeName(
  name: string,
  maxLength: number,
  isFree: (name: string) => boolean,
): string {
  for (let attempt = 1; ; attempt++) {
    const suffix = attempt === 1 ? '' : `_${attempt}`;
    const candidate = name.slice(0, maxLength - suffix.length) + suffix;
    if (isFree(candidate)) return candidate;
  }
}
