/** The order of a draft's steps. */
import type { Draft, FieldStep, Step } from './draft';
import type { EntryForm } from './entry-form';
import type { Question, ResolvedDraft } from './questions';

/** Lists the steps that Next and Back pass through. Individuals are reached only on request. */
export function listSteps(form: EntryForm, resolved: ResolvedDraft): Step[] {
  const { openingQuestions, closingQuestions } = splitTripQuestions(form, resolved);
  const lineQuestions = resolved.lines.flatMap((line) => line.questions);
  const catchSteps: Step[] = resolved.asksCatch ? [{ kind: 'catch' }] : [];
  return [
    { kind: 'site' },
    { kind: 'time' },
    { kind: 'gps' },
    ...[...openingQuestions, ...lineQuestions].map(({ step }) => step),
    ...catchSteps,
    ...closingQuestions.map(({ step }) => step),
    { kind: 'review' },
  ];
}

export function findStepIndex(steps: Step[], step: Step): number {
  return steps.findIndex((candidate) => isSameStep(candidate, step));
}

/** A question is incomplete if its answer is invalid, or it was neither answered nor skipped. */
export function isQuestionIncomplete(
  form: EntryForm,
  { field, answer, isSkipped }: Question,
): boolean {
  return (answer === undefined && !isSkipped) || form.validateAnswer(field, answer) !== undefined;
}

/** Returns the first step that still needs input, or undefined if the draft is complete. */
export function findIncompleteStep(
  form: EntryForm,
  draft: Draft,
  resolved: ResolvedDraft,
): Step | undefined {
  if (draft.landingSiteId === undefined) return { kind: 'site' };
  if (draft.occurredAt === undefined) return { kind: 'time' };

  const findIncompleteQuestion = (questions: Question[]) =>
    questions.find((question) => isQuestionIncomplete(form, question));
  const { openingQuestions, closingQuestions } = splitTripQuestions(form, resolved);
  const catchQuestions = resolved.lines
    .flatMap((line) => [line, ...line.individuals])
    .flatMap((group) => group.questions);
  const incompleteQuestion = findIncompleteQuestion([...openingQuestions, ...catchQuestions]);
  if (incompleteQuestion) return incompleteQuestion.step;
  if (resolved.asksCatch && !draft.isCatchFinished) return { kind: 'catch' };
  return findIncompleteQuestion(closingQuestions)?.step;
}

/** `stepNumber` starts at 1. The whole catch counts as one step, so a new line never lowers it. */
export function getProgress(form: EntryForm, { step }: Draft, resolved: ResolvedDraft) {
  const tripSteps = listSteps(form, { ...resolved, lines: [] });
  const tripStep: Step = 'lineId' in step ? { kind: 'catch' } : step;
  return { stepNumber: findStepIndex(tripSteps, tripStep) + 1, stepCount: tripSteps.length };
}

type StepAddress = Partial<Omit<FieldStep, 'kind'>> & Pick<Step, 'kind'>;

function isSameStep(first: StepAddress, second: StepAddress): boolean {
  return (
    first.kind === second.kind &&
    first.key === second.key &&
    first.lineId === second.lineId &&
    first.individualId === second.individualId
  );
}

function splitTripQuestions({ closingFields }: EntryForm, { questions }: ResolvedDraft) {
  return {
    openingQuestions: questions.filter(({ field }) => !closingFields.has(field)),
    closingQuestions: questions.filter(({ field }) => closingFields.has(field)),
  };
}
