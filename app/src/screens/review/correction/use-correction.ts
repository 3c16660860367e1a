import { createEditDraft } from '@catch/client/entry/create-draft';
import { createEntryForm } from '@catch/client/entry/entry-form';
import { resolveDraft } from '@catch/client/entry/questions';
import { buildRecordInput } from '@catch/client/entry/record-input';
import type { Correction, RecordDetail } from '@catch/domain/api/records';
import type { FieldDef } from '@catch/domain/forms/form';
import { MAX_FUTURE_MS } from '@catch/domain/records/validate-time';
import { useState } from 'react';
import { useClient } from '../../../state/app-context';

export type CorrectionState = ReturnType<typeof useCorrection>;

/** Holds an admin's edits to the version of `record` that was current when the form opened. */
export function useCorrection(record: RecordDetail, fields: FieldDef[]) {
  const clock = useClient().device.readClock();
  const [original] = useState(record);
  const [form] = useState(() => createEntryForm(fields));
  const [initialDraft] = useState(() => createEditDraft(form, original));
  const [draft, setDraft] = useState(initialDraft);

  const resolved = resolveDraft(form, draft);
  const groups = [resolved, ...resolved.lines.flatMap((line) => [line, ...line.individuals])];
  const hasValidAnswers = groups
    .flatMap((group) => group.questions)
    .every(({ field, answer }) => !form.validateAnswer(field, answer));
  const hasValidTime =
    draft.occurredAt !== undefined && Date.parse(draft.occurredAt) <= clock.nowMs + MAX_FUTURE_MS;

  /** Call only while `isValid`. */
  function buildContent() {
    const input = buildRecordInput(form, draft, { clock, isUnusual: false });
    const { landingSiteId, occurredAt, values, lines } = input;
    return { landingSiteId, occurredAt, values, lines } satisfies Partial<Correction>;
  }

  return {
    original,
    form,
    draft,
    resolved,
    hasValidTime,
    isValid: hasValidAnswers && hasValidTime,
    isEdited: draft !== initialDraft,
    setDraft,
    buildContent,
  };
}
