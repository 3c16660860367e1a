import { createNote } from '@catch/domain/imports/notes';
import { expect, it } from 'vitest';
import { groupNotes } from './note-groups';

it('lists a lost condition before notes that need no action', () => {
  const groups = groupNotes([createNote('metadata_skipped'), createNote('condition_lost')]);
  expect(groups.map(({ code }) => code)).toEqual(['condition_lost', 'metadata_skipped']);
});
