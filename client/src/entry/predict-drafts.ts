import { addLine } from './answering';
import type { Draft } from './draft';
import type { EntryForm } from './entry-form';
import { goToNextStep } from './navigation';

/**
 * Returns `draft` at each step that probably comes next, the likeliest first. The current step is
 * left as it stands, so a step that only some of its answers lead to is not predicted.
 */
export function predictDrafts(form: EntryForm, draft: Draft): Draft[] {
  if (draft.step.kind === 'review') return [];
  const nextDraft = goToNextStep(form, draft);
  return draft.step.kind === 'catch' ? [addLine(form, draft), nextDraft] : [nextDraft];
}
