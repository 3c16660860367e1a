/** What a draft's step shows, as plain data that answers to other steps leave unchanged. */
import type { Choice } from '@catch/domain/forms/form';
import type { Rejection } from '@catch/domain/records/rejection';
import { getLocalDate } from '@catch/domain/time';
import { canAddIndividual, canAddLine } from './answering';
import type { ClockReading, Draft } from './draft';
import type { EntryForm } from './entry-form';
import {
  findLine,
  findQuestion,
  listOfferedChoices,
  resolveDraft,
  type Question,
  type ResolvedLine,
} from './questions';
import { validateDraftTime } from './record-input';

export interface StepQuestion extends Pick<Question, 'step' | 'field' | 'answer'> {
  /** Those of the field's choices whose conditions hold. */
  choices: Choice[];
}

export interface TimeContent extends Pick<Draft, 'occurredAt'> {
  kind: 'time';
  isToday: boolean;
  rejection: Rejection | undefined;
}

export interface CatchContent {
  kind: 'catch';
  gridQuestion: StepQuestion | undefined;
  lines: Pick<ResolvedLine, 'id' | 'values'>[];
  canAddLine: boolean;
  /** To the last of `lines`. */
  canAddIndividual: boolean;
}

export interface LineContent {
  kind: 'line';
  line: ResolvedLine;
  lineIndex: number;
  canAddIndividual: boolean;
}

export type StepContent =
  | ({ kind: 'site' } & Pick<Draft, 'landingSiteId'>)
  | TimeContent
  | ({ kind: 'gps' } & Pick<Draft, 'position'>)
  | { kind: 'field'; question: StepQuestion }
  | CatchContent
  | LineContent
  | { kind: 'review'; draft: Draft };

export interface LocalClock extends ClockReading {
  utcOffsetMinutes: number;
}

/** A step that the form does not ask falls back to the review, from which every other is reached. */
export function getStepContent(form: EntryForm, draft: Draft, clock: LocalClock): StepContent {
  const { step } = draft;
  const resolved = resolveDraft(form, draft);
  const review: StepContent = { kind: 'review', draft };
  switch (step.kind) {
    case 'site':
      return { kind: 'site', landingSiteId: draft.landingSiteId };
    case 'time':
      return getTimeContent(draft, clock);
    case 'gps':
      return { kind: 'gps', position: draft.position };
    case 'catch':
      return getCatchContent(form, draft);
    case 'review':
      return review;
    case 'line': {
      const line = findLine(resolved, step.lineId);
      if (!line) return review;
      return {
        kind: 'line',
        line,
        lineIndex: resolved.lines.indexOf(line),
        canAddIndividual: canAddIndividual(form, draft, line),
      };
    }
    case 'field': {
      const question = findQuestion(resolved, step);
      return question ? { kind: 'field', question: createStepQuestion(question) } : review;
    }
  }
}

function getTimeContent(draft: Draft, clock: LocalClock): TimeContent {
  const { occurredAt } = draft;
  const { nowMs, isSuspect, utcOffsetMinutes } = clock;
  const isToday =
    occurredAt !== undefined &&
    !isSuspect &&
    getLocalDate(occurredAt, utcOffsetMinutes) === getLocalDate(nowMs, utcOffsetMinutes);
  return { kind: 'time', occurredAt, isToday, rejection: validateDraftTime(draft, clock) };
}

function getCatchContent(form: EntryForm, draft: Draft): CatchContent {
  const { gridQuestion, lines } = resolveDraft(form, draft);
  const lastLine = lines.at(-1);
  return {
    kind: 'catch',
    gridQuestion: gridQuestion && createStepQuestion(gridQuestion),
    lines: lines.map(({ id, values }) => ({ id, values })),
    canAddLine: canAddLine(draft),
    canAddIndividual: lastLine !== undefined && canAddIndividual(form, draft, lastLine),
  };
}

function createStepQuestion(question: Question): StepQuestion {
  const { step, field, answer } = question;
  return { step, field, answer, choices: listOfferedChoices(question) };
}
