import {
  createNote,
  type ImportNote,
  type NoteCode,
  type NoteLocation,
  type NoteParams,
} from '@catch/domain/imports/notes';

/** A file that cannot be imported at all. `note` names the cause. */
export class ImportError extends Error {
  readonly note: ImportNote;

  constructor(code: NoteCode, params?: NoteParams, location?: NoteLocation) {
    const note = createNote(code, params, location);
    super(note.message);
    this.note = note;
  }
}
