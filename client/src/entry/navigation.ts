/** Moves a draft between its steps. */
import {
  isEditDraft,
  updateGroup,
  updateLine,
  type Draft,
  type FieldStep,
  type Step,
} from './draft';
import type { EntryForm } from './entry-form';
import { findGroup, findQuestion, resolveDraft, type ResolvedDraft } from './questions';
import { findIncompleteStep, findStepIndex, listSteps } from './steps';

const REVIEW_STEP: Step = { kind: 'review' };

export function goToNextStep(form: EntryForm, draft: Draft): Draft {
  const completed = completeStep(form, draft);
  const resolved = resolveDraft(form, completed);
  const { step, returnTo } = completed;
  const nextStep =
    returnTo && !isIndividualStep(step)
      ? findIncompleteStep(form, completed, resolved)
      : findAdjacentStep(form, resolved, step, 1);
  return enterStep(completed, nextStep ?? REVIEW_STEP);
}

/** False where Back leaves the stepper. */
export function hasPreviousStep(draft: Draft): boolean {
  if (draft.returnTo) return true;
  return draft.step.kind !== (isEditDraft(draft) ? 'review' : 'site');
}

export function goToPreviousStep(form: EntryForm, draft: Draft): Draft {
  const resolved = resolveDraft(form, draft);
  const { step, returnTo } = draft;
  if (step.kind === 'field' && step.lineId !== undefined && isAtStartOfEmptyGroup(resolved, step)) {
    return step.individualId === undefined
      ? enterStep(removeLine(draft, step.lineId), { kind: 'catch' })
      : removeIndividual(draft, step.lineId, step.individualId);
  }
  if (returnTo && !isIndividualStep(step)) return enterStep(draft, { kind: returnTo });
  return enterStep(draft, findAdjacentStep(form, resolved, step, -1) ?? { kind: 'site' });
}

/** Opens `step` out of order. Next and Back then return to the catch step or the review. */
export function jumpToStep(draft: Draft, step: Step): Draft {
  const returnTo = draft.returnTo ?? (draft.step.kind === 'catch' ? 'catch' : 'review');
  return enterStep({ ...draft, returnTo }, step);
}

/** Removing the last line asks for the catch again: "caught nothing" is never assumed. */
export function removeLine(draft: Draft, lineId: number): Draft {
  const lines = draft.lines.filter(({ id }) => id !== lineId);
  const kind = lines.length > 0 && draft.returnTo === 'review' ? 'review' : 'catch';
  return enterStep({ ...draft, lines }, { kind });
}

export function removeIndividual(draft: Draft, lineId: number, individualId: number): Draft {
  const updated = updateLine(draft, lineId, (line) => ({
    ...line,
    individuals: line.individuals.filter(({ id }) => id !== individualId),
  }));
  return enterStep(updated, { kind: 'line', lineId });
}

function enterStep(draft: Draft, step: Step): Draft {
  const entered = { ...draft, step };
  if (step.kind === draft.returnTo || step.kind === 'review') delete entered.returnTo;
  if (step.kind === 'catch') entered.isCatchFinished = false;
  if (step.kind === 'review' && draft.lines.length > 0) entered.isCatchFinished = true;
  return entered;
}

function completeStep(form: EntryForm, draft: Draft): Draft {
  const { step } = draft;
  if (step.kind === 'catch') return { ...draft, isCatchFinished: true };
  if (step.kind !== 'field') return draft;
  const question = findQuestion(resolveDraft(form, draft), step);
  if (!question || question.answer !== undefined || question.isSkipped) return draft;
  return updateGroup(draft, step, ({ skippedKeys }) => ({
    skippedKeys: [...skippedKeys, step.key],
  }));
}

function isIndividualStep(step: Step): step is Required<FieldStep> {
  return step.kind === 'field' && step.individualId !== undefined;
}

/** An individual's questions lead back to its line at both ends. */
function findAdjacentStep(
  form: EntryForm,
  resolved: ResolvedDraft,
  step: Step,
  offset: 1 | -1,
): Step | undefined {
  const findIn = (steps: Step[]) => steps[findStepIndex(steps, step) + offset];
  if (!isIndividualStep(step)) return findIn(listSteps(form, resolved));
  const questions = findGroup(resolved, step)?.questions ?? [];
  return (
    findIn(questions.map((question) => question.step)) ?? { kind: 'line', lineId: step.lineId }
  );
}

/** True after a tap on the wrong tile, when Back should undo the tap. */
function isAtStartOfEmptyGroup(resolved: ResolvedDraft, step: FieldStep): boolean {
  const questions = (findGroup(resolved, step)?.questions ?? []).filter(
    ({ field }) => field !== resolved.gridQuestion?.field,
  );
  const isEmpty = questions.every(({ answer, isSkipped }) => answer === undefined && !isSkipped);
  return isEmpty && questions[0]?.field.key === step.key;
}
