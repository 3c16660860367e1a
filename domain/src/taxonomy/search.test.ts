import { expect, test } from 'vitest';
import { createSearchIndex } from './search';

function searchNames(names: string[], query: string, limit = 10): string[] {
  return createSearchIndex(names, (name) => [name])(query, limit);
}

test.each([
  ['accents', 'Camarão', 'camarao'],
  ['case and spacing', 'Siganus sutor', '  SIGANUS   Sutor '],
  ['a subgenus in the name', 'Penaeus (Fenneropenaeus) indicus', 'naeus indicus'],
  ['a subgenus in the query', 'Holothuria scabra', 'Holothuria (Metriatyla) scabra'],
  ['hyphens', 'Nguru-kanadi', 'nguru kanadi'],
  ['the kind of apostrophe', 'N’kunthatchi', "n'kunthatchi"],
  ['word order and endings', 'Yellowfin tuna', 'tun yell'],
])('a search ignores %s', (_, name, query) => {
  expect(searchNames(['Pweza', name], query)).toEqual([name]);
});

test('a bracketed part of a local name is searchable', () => {
  expect(searchNames(['Tafi (kubwa) manga', 'Tafi'], 'kubwa')).toEqual(['Tafi (kubwa) manga']);
});

test('a whole name ranks before a prefix, a word and a fragment', () => {
  const ranked = ['Tuna', 'Tunas', 'Bigeye tuna', 'Langvintuna'];
  expect(searchNames([...ranked].reverse(), 'tuna')).toEqual(ranked);
});

test('the limit keeps the best matches', () => {
  expect(searchNames(['Bigeye tuna', 'Tunas', 'Tuna'], 'tuna', 1)).toEqual(['Tuna']);
});

test('a blank query lists the items in their own order', () => {
  expect(searchNames(['Tafi', 'Changu'], ' ')).toEqual(['Tafi', 'Changu']);
});

test.each(['%', '.*', '(', '_'])('%s is not a wildcard', (query) => {
  expect(searchNames(['Tafi'], query)).toEqual([]);
});
