/** Changes a draft's answers, and adds lines and individuals. */
import { isAnswered, type Answer } from '@catch/domain/forms/answers';
import { MAX_INDIVIDUALS, MAX_LINES } from '@catch/domain/records/validate-record';
import { updateGroup, updateLine, type Draft, type FieldStep } from './draft';
import type { EntryForm } from './entry-form';
import { goToNextStep, jumpToStep } from './navigation';
import {
  EMPTY_GROUP,
  findFirstIndividualField,
  findLine,
  resolveDraft,
  type ResolvedLine,
} from './questions';

/** An undefined `answer` clears the field. An invalid one is kept, and leaves its step incomplete. */
export function setAnswer(draft: Draft, step: FieldStep, answer: Answer | undefined): Draft {
  return updateGroup(draft, step, (group) => {
    const { [step.key]: _previousAnswer, ...values } = group.values;
    return { values: isAnswered(answer) ? { ...values, [step.key]: answer } : values };
  });
}

export function canAddLine(draft: Draft): boolean {
  return draft.lines.length < MAX_LINES;
}

/** Starts a line. `gridAnswer` answers the form's grid question, where it has one. */
export function addLine(form: EntryForm, draft: Draft, gridAnswer?: Answer): Draft {
  const lineId = draft.nextItemId;
  const line = { ...EMPTY_GROUP, id: lineId, individuals: [] };
  const extended = { ...draft, lines: [...draft.lines, line], nextItemId: lineId + 1 };
  const resolved = resolveDraft(form, extended);
  const step = findLine(resolved, lineId)?.questions[0]?.step;
  if (!step || !canAddLine(draft)) return draft;

  const started = { ...extended, step };
  return resolved.gridQuestion ? goToNextStep(form, setAnswer(started, step, gridAnswer)) : started;
}

export function canAddIndividual(form: EntryForm, draft: Draft, line: ResolvedLine): boolean {
  const individualCount = draft.lines.reduce(
    (total, { individuals }) => total + individuals.length,
    0,
  );
  return individualCount < MAX_INDIVIDUALS && findFirstIndividualField(form, line) !== undefined;
}

export function addIndividual(form: EntryForm, draft: Draft, lineId: number): Draft {
  const line = findLine(resolveDraft(form, draft), lineId);
  const firstField = line && findFirstIndividualField(form, line);
  if (!firstField) return draft;

  const individualId = draft.nextItemId;
  const extended = updateLine({ ...draft, nextItemId: individualId + 1 }, lineId, (draftLine) => ({
    ...draftLine,
    individuals: [...draftLine.individuals, { ...EMPTY_GROUP, id: individualId }],
  }));
  return jumpToStep(extended, { kind: 'field', key: firstField.key, lineId, individualId });
}
