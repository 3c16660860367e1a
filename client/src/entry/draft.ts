/** An unfinished record: plain JSON, stored after every change. */
import type { Answers } from '@catch/domain/forms/answers';
import type { RecordPosition } from '@catch/domain/records/record';
import type { StoredDraft } from '../model';

/** The answers of a trip, a line or an individual. Hidden answers are kept until Save. */
export interface AnswerGroup {
  values: Answers;
  /** Optional fields that were shown and left unanswered. */
  skippedKeys: string[];
}

interface DraftIndividual extends AnswerGroup {
  id: number;
}

export interface DraftLine extends AnswerGroup {
  id: number;
  individuals: DraftIndividual[];
}

/** Addresses an `AnswerGroup`. With neither id it addresses the trip. */
export interface GroupPath {
  lineId?: number;
  individualId?: number;
}

export interface FieldStep extends GroupPath {
  kind: 'field';
  key: string;
}

/** `catch` is the species grid. `line` lists one line's answers and individuals. */
export type Step =
  | { kind: 'site' | 'time' | 'gps' | 'catch' | 'review' }
  | { kind: 'line'; lineId: number }
  | FieldStep;

export interface Draft extends StoredDraft, AnswerGroup {
  startedAtMs: number;
  /** Present only in an edit of a saved record. */
  capturedAt?: string;
  step: Step;
  /** Set while an answer is changed out of order: steps already answered are then skipped. */
  returnTo?: 'catch' | 'review';
  landingSiteId?: string;
  occurredAt?: string;
  clockSuspect: boolean;
  position: RecordPosition;
  lines: DraftLine[];
  /** The monitor said that there is no further catch. With no lines, nothing was caught. */
  isCatchFinished: boolean;
  /** The id of the next line or individual. Ids are never reused. */
  nextItemId: number;
  confirmedFindingIds: string[];
}

export interface ClockReading {
  nowMs: number;
  isSuspect: boolean;
}

export function isEditDraft(draft: Draft): boolean {
  return draft.capturedAt !== undefined;
}

/** Whether anything was entered beyond the site, time and position. */
export function hasAnswers({ values, lines, isCatchFinished }: Draft): boolean {
  return Object.keys(values).length > 0 || lines.length > 0 || isCatchFinished;
}

export function updateLine(
  draft: Draft,
  lineId: number,
  update: (line: DraftLine) => DraftLine,
): Draft {
  return { ...draft, lines: draft.lines.map((line) => (line.id === lineId ? update(line) : line)) };
}

export function updateGroup(
  draft: Draft,
  { lineId, individualId }: GroupPath,
  getChanges: (group: AnswerGroup) => Partial<AnswerGroup>,
): Draft {
  const applyChanges = <Group extends AnswerGroup>(group: Group) => ({
    ...group,
    ...getChanges(group),
  });
  if (lineId === undefined) return applyChanges(draft);
  if (individualId === undefined) return updateLine(draft, lineId, applyChanges);
  return updateLine(draft, lineId, (line) => ({
    ...line,
    individuals: line.individuals.map((individual) =>
      individual.id === individualId ? applyChanges(individual) : individual,
    ),
  }));
}
