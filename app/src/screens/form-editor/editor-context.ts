import type { FieldDef } from '@catch/domain/forms/form';
import type { FormProblem } from '@catch/domain/forms/form-problem';
import { createContext } from 'react';
import { useRequiredContext } from '../../state/app-context';
import type { ListDiff } from './draft/diff';
import type { EditorSession } from './draft/editor-session';
import type { FormDraft } from './draft/form-draft';

interface Editor {
  draft: FormDraft;
  session: EditorSession;
  /** From the published version to the draft. */
  diff: ListDiff<FieldDef>;
  problems: FormProblem[];
  /** The languages that every text should have, starting with `inputLanguage`. */
  languages: string[];
  /** The language in which the admin names a new question or choice. */
  inputLanguage: string;
  editFields: (edit: (draft: FormDraft) => FieldDef[]) => void;
  updateField: (key: string, changes: Partial<FieldDef>) => void;
}

export const EditorContext = createContext<Editor | undefined>(undefined);

export const useEditor = () => useRequiredContext(EditorContext, 'EditorContext');
