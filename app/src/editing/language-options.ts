import { isLanguage, LANGUAGE_NAMES } from '@catch/domain/languages';
import type { SelectOption } from '../ui/Select';

/** A language that the app is not translated into is shown by its tag. */
export function getLanguageName(tag: string): string {
  return isLanguage(tag) ? LANGUAGE_NAMES[tag] : tag;
}

export function createLanguageOptions(tags: readonly string[]): SelectOption<string>[] {
  return [...new Set(tags)].map((tag) => ({ value: tag, label: getLanguageName(tag) }));
}
