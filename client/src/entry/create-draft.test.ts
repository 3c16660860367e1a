import { DRAFT_OPTIONS, DraftDriver } from '@catch/dev/testing/draft-driver';
import { CATCH_FIELDS, createField, GEAR_FIELD } from '@catch/dev/testing/entry-forms';
import { DAY_MS, formatInstant, MINUTE_MS } from '@catch/domain/time';
import { describe, expect, it } from 'vitest';
import type { RecordInput } from '../model';
import { createDraft, createEditDraft, createNextBoatDraft } from './create-draft';
import { createEntryForm } from './entry-form';
import { buildRecordInput, validateDraftTime } from './record-input';

const FIELDS = [
  GEAR_FIELD,
  createField('note', { required: false }),
  ...CATCH_FIELDS,
  createField('length'),
];
const FORM = createEntryForm(FIELDS);
const { clock } = DRAFT_OPTIONS;
const NOW = formatInstant(clock.nowMs);
const RESET_CLOCK = { nowMs: Date.parse('2010-01-01T00:00:00Z'), isSuspect: true };

describe('the time of a draft', () => {
  it('defaults to now', () => {
    expect(createDraft(DRAFT_OPTIONS).occurredAt).toBe(NOW);
  });

  it('is asked even for the next boat if the clock is suspect', () => {
    const draft = createNextBoatDraft(FORM, { ...DRAFT_OPTIONS, clock: RESET_CLOCK });
    expect(draft).toMatchObject({ step: { kind: 'time' }, occurredAt: undefined });
  });

  it('is not judged by a suspect clock', () => {
    expect(validateDraftTime(createDraft(DRAFT_OPTIONS), RESET_CLOCK)).toBeUndefined();
  });

  it('carries the doubt about the clock into the record', () => {
    const draft = { ...createDraft({ ...DRAFT_OPTIONS, clock: RESET_CLOCK }), occurredAt: NOW };
    expect(buildRecordInput(FORM, draft, { clock, isUnusual: false }).clockSuspect).toBe(true);
  });

  it.each([
    ['time_in_future', 11 * MINUTE_MS],
    ['time_too_old', -31 * DAY_MS],
  ])('is rejected as %s', (expectedCode, offsetMs) => {
    const draft = {
      ...createDraft(DRAFT_OPTIONS),
      occurredAt: formatInstant(clock.nowMs + offsetMs),
    };
    expect(validateDraftTime(draft, clock)?.code).toBe(expectedCode);
  });
});

describe('an edit', () => {
  const input: RecordInput = {
    id: 'record-1',
    configId: 'config-1',
    landingSiteId: 'gazi',
    occurredAt: NOW,
    gpsStatus: 'ok',
    lat: -4.4286,
    lon: 39.51157,
    gpsAccuracyM: 40,
    values: { gear: 'handline' },
    lines: [{ values: { species: 'tuna', count: 2, weight: 9 }, individuals: [{ length: 61 }] }],
  };
  const draft = createEditDraft(FORM, {
    ...input,
    configVersion: 1,
    capturedAt: NOW,
    updatedAt: NOW,
  });
  const startEdit = () => new DraftDriver(FIELDS).updateDraft(() => draft);

  it('saves the same record if nothing is changed', () => {
    expect(startEdit().buildRecord()).toEqual(input);
  });

  it('does not ask the questions that the record left blank', () => {
    expect(startEdit().openStep({ kind: 'site' }).goNext().getStepName()).toBe('review');
  });

  it('adds a line without changing the existing one', () => {
    const { lines } = startEdit()
      .openStep({ kind: 'catch' })
      .addLine('octopus', 1, 2)
      .buildRecord();
    expect(lines).toEqual([
      ...input.lines,
      { values: { species: 'octopus', count: 1, weight: 2 } },
    ]);
  });

  it('counts the 30 days from the first Save', () => {
    expect(
      validateDraftTime(draft, { ...clock, nowMs: clock.nowMs + 40 * DAY_MS }),
    ).toBeUndefined();
  });
});
