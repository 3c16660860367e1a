/** The name search of both the app and the server. */
import { normaliseText } from '../text';
import { removeSubgenus } from './scientific-name';

/** Returns at most `limit` matches, best first. A blank query matches every item. */
export type SearchIndex<Item> = (query: string, limit: number) => Item[];

type NameMatcher = (name: string) => boolean;

/**
 * Matching ignores case, accents, punctuation and a subgenus in brackets. Items that match equally
 * well keep their order in `items`.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly (string | undefined)[],
): SearchIndex<Item> {
  const entries = items.map((item) => {
    const names = getNames(item).flatMap(getSpellings);
    return { item, names, joinedNames: names.join('') };
  });

  return (query, limit) => {
    if (query.trim() === '') return items.slice(0, limit);
    const [text] = getSpellings(query);
    if (!text) return [];
    // Every kind of match contains the query's first word, so one scan rules out most entries.
    const [, firstWord = ''] = text.split(' ');
    const candidates = entries.filter(({ joinedNames }) => joinedNames.includes(firstWord));
    const matches = new Set<Item>();
    for (const isMatch of createMatchers(text)) {
      for (const { item, names } of candidates) {
        if (matches.size >= limit) return [...matches];
        if (names.some(isMatch)) matches.add(item);
      }
    }
    return [...matches];
  };
}

/** Ordered from best to worst: whole name, start of name, start of each word, anywhere. */
function createMatchers(text: string): NameMatcher[] {
  const fragment = text.trimStart();
  const wordStarts = fragment.split(' ').map((word) => ` ${word}`);
  return [
    (name) => name === text,
    (name) => name.startsWith(text),
    (name) => wordStarts.every((wordStart) => name.includes(wordStart)),
    (name) => name.includes(fragment),
  ];
}

/** A subgenus stays searchable, because it is often a former genus: "Fenneropenaeus indicus". */
function getSpellings(name: string | undefined): string[] {
  if (!name) return [];
  const fullName = normaliseText(name);
  const shortName = removeSubgenus(fullName);
  return (shortName === fullName ? [fullName] : [shortName, fullName]).map(markWordStarts);
}

/** Puts one space before each word, the first included, so that `includes` finds a word's start. */
function markWordStarts(text: string): string {
  return ` ${text}`
    .replace(/['’]/g, '')
    .replace(/[ (),./-]+/g, ' ')
    .trimEnd();
}
