import { createNote, type ImportNote } from '@catch/domain/imports/notes';
import { isLanguage, type Translations } from '@catch/domain/languages';
import { normaliseText } from '@catch/domain/text';

const ADMIN_LANGUAGES = ['en', 'sw', 'pt', 'fr'];
const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

/** Abbreviations, and coastal languages that have no two-letter tag. */
const OTHER_NAMES = {
  eng: 'en',
  swa: 'sw',
  swahil: 'sw',
  fra: 'fr',
  malgache: 'mg',
  makhuwa: 'vmw',
  emakhuwa: 'vmw',
  macua: 'vmw',
  mwani: 'wmw',
  kimwani: 'wmw',
  digo: 'dig',
  giriama: 'nyf',
  tetum: 'tet',
  tetun: 'tet',
  filipino: 'fil',
  cebuano: 'ceb',
};

let tagsByName: Map<string, string> | undefined;

/** Returns the bare tag of a language named in itself or in one of the admin languages. */
export function findLanguageTag(name: string): string | undefined {
  tagsByName ??= buildLanguageIndex();
  return tagsByName.get(normaliseText(name));
}

/** Returns one note for each language of `texts` that the app's language picker lacks. */
export function listLanguageNotes(texts: Translations[]): ImportNote[] {
  return [...new Set(texts.flatMap(Object.keys))]
    .filter((language) => !isLanguage(language))
    .map((language) =>
      createNote('language_unavailable', { language: describeLanguage(language) }),
    );
}

/** Returns the language's name in that language, or `tag` if Intl has none. */
function describeLanguage(tag: string): string {
  return createDisplayNames(tag).of(tag) ?? tag;
}

function buildLanguageIndex(): Map<string, string> {
  const adminNames = ADMIN_LANGUAGES.map(createDisplayNames);
  const index = new Map(Object.entries(OTHER_NAMES));
  for (const tag of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
    const isCurrentTag = adminNames[0]?.of(tag) && new Intl.Locale(tag).language === tag;
    if (!isCurrentTag) continue;
    for (const displayNames of [...adminNames, createDisplayNames(tag)]) {
      const name = displayNames.of(tag);
      if (name) index.set(normaliseText(name), tag);
    }
  }
  return index;
}

function createDisplayNames(locale: string): Intl.DisplayNames {
  return new Intl.DisplayNames(locale, { type: 'language', fallback: 'none' });
}
