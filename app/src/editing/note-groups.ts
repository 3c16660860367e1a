import type { ImportNote, NoteCode } from '@catch/domain/imports/notes';

/** The notes that need the admin's action, most urgent first. */
const PRIORITY_CODES: NoteCode[] = [
  'language_unavailable',
  'mapping_refused',
  'mapping_unit_conflict',
  'unit_assumed',
  'list_missing',
  'choices_missing',
  'condition_needs_list',
  'condition_lost',
  'filter_lost',
  'repeat_flattened',
  'constraint_lost',
  'required_lost',
  'name_shared',
];

/** Groups `notes` by code. Codes without a priority keep the order of their first note. */
export function groupNotes(notes: ImportNote[]): { code: NoteCode; notes: ImportNote[] }[] {
  const codes = new Set([...PRIORITY_CODES, ...notes.map(({ code }) => code)]);
  return [...codes]
    .map((code) => ({ code, notes: notes.filter((note) => note.code === code) }))
    .filter((group) => group.notes.length > 0);
}
