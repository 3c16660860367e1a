import { DRAFT_OPTIONS, DraftDriver } from '@catch/dev/testing/draft-driver';
import {
  CATCH_FIELDS,
  createChoices,
  createField,
  GEAR_FIELD,
} from '@catch/dev/testing/entry-forms';
import { DAY_MS } from '@catch/domain/time';
import { describe, expect, it } from 'vitest';
import { predictDrafts } from './predict-drafts';
import { getStepContent } from './step-content';

const CLOCK = { ...DRAFT_OPTIONS.clock, utcOffsetMinutes: 180 };
const [DUGOUT, DHOW] = createChoices('dugout', 'dhow');
const BOAT_FIELD = createField('boat', {
  choices: [DUGOUT, { ...DHOW, showWhen: { field: 'gear', operator: 'eq', value: 'gillnet' } }],
});

const startTrip = () => new DraftDriver([GEAR_FIELD, BOAT_FIELD, ...CATCH_FIELDS]);
const startCatch = () => startTrip().submitAnswers('handline', 'dugout');
const getContent = ({ form, draft }: DraftDriver) => getStepContent(form, draft, CLOCK);
const predictContents = ({ form, draft }: DraftDriver) =>
  predictDrafts(form, draft).map((predictedDraft) => getStepContent(form, predictedDraft, CLOCK));

describe('getStepContent', () => {
  it('offers only the choices whose conditions hold', () => {
    expect(getContent(startTrip().submitAnswers('handline'))).toMatchObject({
      question: { choices: [DUGOUT] },
    });
  });

  it.each([
    { elapsedMs: 0, isToday: true },
    { elapsedMs: DAY_MS, isToday: false },
  ])('gives isToday $isToday after $elapsedMs ms', ({ elapsedMs, isToday }) => {
    const { form, draft } = startTrip();
    const clock = { ...CLOCK, nowMs: CLOCK.nowMs + elapsedMs };
    expect(getStepContent(form, { ...draft, step: { kind: 'time' } }, clock)).toMatchObject({
      isToday,
    });
  });

  it('falls back to the review for a question that the form does not ask', () => {
    const driver = startTrip().updateDraft((draft) => ({
      ...draft,
      step: { kind: 'field', key: 'mesh' },
    }));
    expect(getContent(driver).kind).toBe('review');
  });
});

describe('the predicted content', () => {
  it('equals the next question after an answer that does not affect it', () => {
    const driver = startTrip();
    expect(predictContents(driver)).toEqual([getContent(driver.submitAnswers('handline'))]);
  });

  it('differs from the next question after an answer that changes its choices', () => {
    const driver = startTrip();
    expect(predictContents(driver)).not.toEqual([getContent(driver.submitAnswers('gillnet'))]);
  });

  it("is a new line's question and then the review, at the species grid", () => {
    const driver = startCatch();
    expect(predictContents(driver)).toEqual([
      getContent(driver.addLine('octopus')),
      expect.objectContaining({ kind: 'review' }),
    ]);
  });

  it('is empty at the review', () => {
    expect(predictContents(startCatch().goNext())).toEqual([]);
  });
});
