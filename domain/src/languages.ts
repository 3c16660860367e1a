export const LANGUAGES = ['en', 'sw', 'mg', 'pt', 'fr', 'af', 'xh', 'zu'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  sw: 'Kiswahili',
  mg: 'Malagasy',
  pt: 'Português',
  fr: 'Français',
  af: 'Afrikaans',
  xh: 'isiXhosa',
  zu: 'isiZulu',
};

/** Text keyed by bare language tag. Any tag is allowed, not only those in `LANGUAGES`. */
export type Translations = Record<string, string>;

export function isLanguage(tag: string): tag is Language {
  return LANGUAGES.some((language) => language === tag);
}

/** Returns the text in `language`, else in English, else `fallback`. */
export function getTranslation(
  translations: Translations,
  language: string,
  fallback: string,
): string {
  return translations[language] || translations.en || fallback;
}
