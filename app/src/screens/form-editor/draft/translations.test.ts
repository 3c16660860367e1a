import { createChoices, createField } from '@catch/dev/testing/entry-forms';
import { expect, test } from 'vitest';
import { getItemName, listMissingLanguages } from './translations';

const LANGUAGES = ['en', 'sw'];
const BAIT = createField('bait', { labels: { en: 'Bait', sw: 'Chambo' } });

test('a question that is asked by its name needs no prompt', () => {
  expect(listMissingLanguages(BAIT, LANGUAGES)).toEqual([]);
});

test.each([
  ['a blank label', { labels: { en: 'Bait', sw: ' ' } }],
  ['an untranslated prompt', { prompts: { en: 'Which bait?' } }],
  ['an untranslated choice', { type: 'choice' as const, choices: createChoices('worm') }],
])('%s marks its language as missing', (_, changes) => {
  expect(listMissingLanguages({ ...BAIT, ...changes }, LANGUAGES)).toEqual(['sw']);
});

test('a question with no English label is named in the language that it has', () => {
  expect(getItemName({ ...BAIT, labels: { sw: 'Chambo' } }, 'fr')).toBe('Chambo');
});
