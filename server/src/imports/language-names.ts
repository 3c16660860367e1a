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
