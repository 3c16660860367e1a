/** The name search of both the app and the server. */
import { normaliseText } from '../text';
import { removeSubgenus } from './scientific-name';

/** Returns at most `limit` matches, best first. A blank query matches every item. */
export type SearchIndex<Item> = (query: string, limit: number) => Item[];

interface NameMatcher {
  /** Occurs in the line of every name that matches. */
  needle: string;
  isMatch?: (name: string) => boolean;
}

/**
 * Matching ignores case, accents, punctuation and a subgenus in brackets. Items that match equally
 * well keep their order in `items`.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly (string | undefined)[],
): SearchIndex<Item> {
  const entries = items.flatMap((item) =>
    getNames(item)
      .flatMap(getSpellings)
      .map((name) => ({ item, name })),
  );
  // One name a line, so that the engine's `indexOf` scans them all and no interpreted loop does.
  const lines = `\n${entries.map(({ name }) => name).join('\n')}\n`;
  const entriesByLineEnd = new Map<number, { item: Item; name: string }>();
  let lineEnd = 0;
  for (const entry of entries) {
    lineEnd = lines.indexOf('\n', lineEnd + 1);
    entriesByLineEnd.set(lineEnd, entry);
  }

  return (query, limit) => {
    if (query.trim() === '') return items.slice(0, limit);
    const [text] = getSpellings(query);
    if (!text) return [];
    const matches = new Set<Item>();
    for (const { needle, isMatch = () => true } of createMatchers(text)) {
      let endOffset = 0;
      while (matches.size < limit) {
        const offset = lines.indexOf(needle, endOffset);
        if (offset < 0) break;
        endOffset = lines.indexOf('\n', offset + 1);
        const entry = entriesByLineEnd.get(endOffset);
        if (entry && isMatch(entry.name)) matches.add(entry.item);
      }
    }
    return [...matches];
  };
}

/** Ordered from best to worst: whole name, start of name, start of each word, anywhere. */
function createMatchers(text: string): NameMatcher[] {
  const fragment = text.trimStart();
  const [firstWordStart = '', ...otherWordStarts] = fragment.split(' ').map((word) => ` ${word}`);
  return [
    { needle: `\n${text}\n` },
    { needle: `\n${text}` },
    {
      needle: firstWordStart,
      isMatch: (name) => otherWordStarts.every((wordStart) => name.includes(wordStart)),
    },
    { needle: fragment },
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
