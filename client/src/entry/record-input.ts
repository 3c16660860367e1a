/** Turns a complete draft into the record that is saved. */
import type { CatchLine } from '@catch/domain/records/record';
import type { Rejection } from '@catch/domain/records/rejection';
import { validateRecordTime } from '@catch/domain/records/validate-time';
import { formatInstant } from '@catch/domain/time';
import type { RecordInput } from '../model';
import { isEditDraft, type ClockReading, type Draft } from './draft';
import type { EntryForm } from './entry-form';
import { resolveDraft, type ResolvedLine } from './questions';

/** A suspect clock cannot judge a time, so any time passes. */
export function validateDraftTime(
  draft: Draft,
  { nowMs, isSuspect }: ClockReading,
): Rejection | undefined {
  const { occurredAt, capturedAt = formatInstant(nowMs) } = draft;
  if (occurredAt === undefined || isSuspect) return undefined;
  return validateRecordTime({ occurredAt, capturedAt }, nowMs);
}

/** Leaves out every answer that a condition hides, and individuals with no answer. */
export function buildRecordInput(
  form: EntryForm,
  draft: Draft,
  { clock, isUnusual }: { clock: ClockReading; isUnusual: boolean },
): RecordInput {
  const { id, configId, landingSiteId, occurredAt, position } = draft;
  if (landingSiteId === undefined || occurredAt === undefined) {
    throw new Error(`Draft ${id} has no landingSiteId or no occurredAt.`);
  }
  const { values, lines } = resolveDraft(form, draft);
  const isClockSuspect = draft.clockSuspect || (clock.isSuspect && !isEditDraft(draft));
  return {
    id,
    configId,
    landingSiteId,
    occurredAt,
    ...position,
    values,
    lines: lines.map(buildCatchLine),
    ...(isClockSuspect && { clockSuspect: true }),
    ...(isUnusual && { unusual: true }),
  };
}

function buildCatchLine(line: ResolvedLine): CatchLine {
  const individuals = line.individuals
    .map(({ values }) => values)
    .filter((values) => Object.keys(values).length > 0);
  return individuals.length > 0 ? { values: line.values, individuals } : { values: line.values };
}
