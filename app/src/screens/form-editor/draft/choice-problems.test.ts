import { createChoices, createField } from '@catch/dev/testing/entry-forms';
import { expect, test } from 'vitest';
import { findChoiceProblems } from './choice-problems';
import { updateItem } from './items';

test('only the choice whose rule needs a retired question has a problem', () => {
  const choices = updateItem(createChoices('squid', 'worm'), 'worm', {
    showWhen: { field: 'gear', operator: 'answered' },
  });
  const problemsByValue = findChoiceProblems([createField('bait', { choices })], 'bait', []);
  expect([...problemsByValue]).toMatchObject([['worm', { code: 'condition_unknown_field' }]]);
});
