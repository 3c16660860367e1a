import type { Answers } from '@catch/domain/forms/answers';
import type { RecordUpload } from '@catch/domain/records/record';
import { formatInstant } from '@catch/domain/time';
import type { ClockReading, Draft } from './draft';
import type { EntryForm } from './entry-form';
import { EMPTY_GROUP, resolveDraft, type ResolvedGroup } from './questions';
import { findIncompleteStep } from './steps';

export interface DraftOptions {
  id: string;
  configId: string;
  clock: ClockReading;
  landingSiteId?: string;
}

/** The time defaults to now, unless the clock is suspect: then it must be entered. */
export function createDraft({ clock, ...options }: DraftOptions): Draft {
  return {
    ...EMPTY_GROUP,
    ...options,
    startedAtMs: clock.nowMs,
    step: { kind: 'site' },
    occurredAt: clock.isSuspect ? undefined : formatInstant(clock.nowMs),
    clockSuspect: clock.isSuspect,
    position: { gpsStatus: 'unavailable' },
    lines: [],
    isCatchFinished: false,
    nextItemId: 1,
    confirmedFindingIds: [],
  };
}

/** Starts past the site, time and GPS steps. Nothing but the site is carried over. */
export function createNextBoatDraft(form: EntryForm, options: DraftOptions): Draft {
  const draft = createDraft(options);
  return {
    ...draft,
    step: findIncompleteStep(form, draft, resolveDraft(form, draft)) ?? { kind: 'review' },
  };
}

/** Opens a saved record at its review step. */
export function createEditDraft(form: EntryForm, record: RecordUpload): Draft {
  const draft = convertRecord(record);
  const resolved = resolveDraft(form, draft);
  const lines = resolved.lines.map((line) => ({
    ...markSkipped(line),
    id: line.id,
    individuals: line.individuals.map((individual) => ({
      ...markSkipped(individual),
      id: individual.id,
    })),
  }));
  return { ...draft, ...markSkipped(resolved), lines, isCatchFinished: resolved.asksCatch };
}

function convertRecord(record: RecordUpload): Draft {
  const { id, configId, landingSiteId, occurredAt, capturedAt, values } = record;
  const { gpsStatus, lat, lon, gpsAccuracyM } = record;
  let nextItemId = 1;
  const createItem = (itemValues: Answers) => ({
    ...EMPTY_GROUP,
    values: itemValues,
    id: nextItemId++,
  });
  const lines = record.lines.map((line) => ({
    ...createItem(line.values),
    individuals: (line.individuals ?? []).map(createItem),
  }));
  const clock = { nowMs: Date.parse(capturedAt), isSuspect: record.clockSuspect ?? false };
  return {
    ...createDraft({ id, configId, landingSiteId, clock }),
    step: { kind: 'review' },
    position: { gpsStatus, lat, lon, gpsAccuracyM },
    occurredAt,
    capturedAt,
    values,
    lines,
    nextItemId,
  };
}

function markSkipped({ values, questions }: ResolvedGroup) {
  const unanswered = questions.filter(({ answer }) => answer === undefined);
  return { values, skippedKeys: unanswered.map(({ field }) => field.key) };
}
