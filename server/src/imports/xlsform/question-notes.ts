import {
  createNote,
  type ImportNote,
  type NoteCode,
  type NoteLocation,
  type NoteParams,
} from '@catch/domain/imports/notes';
import type { FormRow } from './form-sheets';

export type ReportNote = (code: NoteCode, params?: NoteParams, location?: NoteLocation) => void;

/** Returns a function that adds a note about `row` to `notes`, unless it has added the same one. */
export function createReporter(row: FormRow & { name: string }, notes: ImportNote[]): ReportNote {
  const reportedMessages = new Set<string>();
  return (code, params, location = row.location) => {
    const note = createNote(code, { name: row.name, ...params }, location);
    if (!reportedMessages.has(note.message)) notes.push(note);
    reportedMessages.add(note.message);
  };
}

/** Reports every cell of `row` outside `usedColumns`, other than a switch that is off. */
export function reportIgnoredColumns(
  { cells }: FormRow,
  usedColumns: string[],
  report: ReportNote,
): void {
  const ignoredColumns = [...cells]
    .filter(
      ([column, value]) =>
        !usedColumns.includes(column) && (column === 'default' || !/^(no|false)$/i.test(value)),
    )
    .map(([column]) => column);
  if (ignoredColumns.length > 0) report('settings_ignored', { columns: ignoredColumns.join(', ') });
}
