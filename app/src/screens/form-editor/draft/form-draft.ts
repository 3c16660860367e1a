/** An admin's unpublished edit of the form, and how it follows newly published versions. */
import { applyFieldDefaults } from '@catch/domain/forms/field-defaults';
import { extendFieldHistory, type PublishedField } from '@catch/domain/forms/field-history';
import { hasChoices, type FieldDef, type FormConfig } from '@catch/domain/forms/form';
import type { ImportNote } from '@catch/domain/imports/notes';
import isEqual from 'fast-deep-equal';
import { resolveCollisions } from './collisions';
import { findConflictKeys, mergeFields } from './merge';

export interface FormDraft {
  /** The published version that `fields` is an edit of. */
  base: FormConfig;
  history: PublishedField[];
  fields: FieldDef[];
  /** The last `fields` sent for publishing. If its reply was lost, the server may hold them. */
  submittedFields?: FieldDef[];
  /** Present once another admin's version has been merged into the draft. */
  merge?: { previousBaseFields: FieldDef[]; conflictKeys: string[] };
  importNotes?: ImportNote[];
}

export function createFormDraft(base: FormConfig, history: PublishedField[] = []): FormDraft {
  return { base, history: extendFieldHistory(history, base.fields), fields: base.fields };
}

/** Returns `fields` as the server would store them. */
export function prepareFields(fields: FieldDef[], currency: string): FieldDef[] {
  return fields.map((field) =>
    applyFieldDefaults(hasChoices(field) ? field : { ...field, choices: undefined }, currency),
  );
}

export function isSameForm(fields: FieldDef[], otherFields: FieldDef[], currency: string): boolean {
  return isEqual(prepareFields(fields, currency), prepareFields(otherFields, currency));
}

/** Makes `config` the base of `draft`, keeping the admin's edits on top of it. */
export function rebaseDraft(
  draft: FormDraft,
  config: FormConfig,
  history: PublishedField[],
  currency: string,
): FormDraft {
  const { base, fields, submittedFields, importNotes } = draft;
  const cleanDraft = createFormDraft(config, history);
  if (isSameForm(fields, config.fields, currency)) return cleanDraft;

  if (submittedFields && isSameForm(submittedFields, config.fields, currency)) {
    return {
      ...cleanDraft,
      fields: resolveCollisions(fields, cleanDraft.history, cleanDraft.history),
    };
  }

  if (isEqual(fields, base.fields)) return cleanDraft;

  const localFields = resolveCollisions(fields, draft.history, cleanDraft.history);
  if (config.id === base.id) return { ...draft, history: cleanDraft.history, fields: localFields };

  const conflictKeys = findConflictKeys(base.fields, localFields, config.fields);
  return {
    ...cleanDraft,
    fields: mergeFields(base.fields, localFields, config.fields),
    merge: {
      previousBaseFields: draft.merge?.previousBaseFields ?? base.fields,
      conflictKeys: [...new Set([...(draft.merge?.conflictKeys ?? []), ...conflictKeys])],
    },
    importNotes,
  };
}
