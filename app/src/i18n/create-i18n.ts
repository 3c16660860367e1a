import { isLanguage, type Language } from '@catch/domain/languages';
import { createInstance, type i18n as I18n } from 'i18next';
import * as english from '../locales/en';

const CATALOGUE_LOADERS: Record<Language, () => Promise<object>> = {
  en: async () => english,
  sw: () => import('../locales/sw'),
  mg: () => import('../locales/mg'),
  pt: () => import('../locales/pt'),
  fr: () => import('../locales/fr'),
  af: () => import('../locales/af'),
  xh: () => import('../locales/xh'),
  zu: () => import('../locales/zu'),
};

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: { ...english } } },
    initAsync: false,
    // React draws interpolated values as text, so escaping them would show the entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export async function loadLanguage(i18n: I18n, language: Language): Promise<void> {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', { ...(await CATALOGUE_LOADERS[language]()) });
}

/** The chosen language, else the system's if the app has it, else English. */
export function resolveLanguage(chosen: Language | undefined, systemLanguage: string): Language {
  const [bareTag = ''] = systemLanguage.toLowerCase().split(/[-_]/);
  return chosen ?? (isLanguage(bareTag) ? bareTag : 'en');
}
