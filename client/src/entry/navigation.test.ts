import { DRAFT_OPTIONS, DraftDriver } from '@catch/dev/testing/draft-driver';
import { CATCH_FIELDS, createField, GEAR_FIELD } from '@catch/dev/testing/entry-forms';
import { MAX_LINES } from '@catch/domain/records/validate-record';
import { describe, expect, it } from 'vitest';
import { createDraft } from './create-draft';
import { removeIndividual, removeLine } from './navigation';
import { findIncompleteStep, getProgress, listSteps } from './steps';

const FIELDS = [GEAR_FIELD, ...CATCH_FIELDS, createField('length', { required: false })];
const MESH_FIELD = createField('mesh', {
  type: 'decimal',
  required: false,
  showWhen: { field: 'gear', operator: 'eq', value: 'gillnet' },
});

const startCatch = (fields = FIELDS) => new DraftDriver(fields).submitAnswers('handline');
const reachReview = (fields = FIELDS) => startCatch(fields).addLine('octopus', 2, 3).goNext();

describe('step order', () => {
  it('puts the site, time and GPS before the form', () => {
    const driver = new DraftDriver(FIELDS).updateDraft(() => createDraft(DRAFT_OPTIONS));
    const kinds = listSteps(driver.form, driver.resolveDraft()).map(({ kind }) => kind);
    expect(kinds).toEqual(['site', 'time', 'gps', 'field', 'catch', 'review']);
  });

  it('returns to the species grid after a line, without asking about individuals', () => {
    expect(startCatch().addLine('octopus', 2, 3).getStepName()).toBe('catch');
  });

  it('asks a trip question after the catch if the form places it there', () => {
    expect(reachReview([...FIELDS, createField('note')]).getStepName()).toBe('note');
  });

  it('has no catch step in a form without line fields', () => {
    expect(startCatch([GEAR_FIELD]).getStepName()).toBe('review');
  });

  it('starts a line at its first question if that has no tiles', () => {
    const driver = startCatch([GEAR_FIELD, createField('weight'), createField('species')]);
    expect(driver.addLine().getStepName()).toBe('weight');
  });

  it('keeps the progress when a line is added', () => {
    const driver = startCatch().addLine('octopus', 2, 3);
    const readProgress = () => getProgress(driver.form, driver.draft, driver.resolveDraft());
    const expectedProgress = readProgress();
    driver.addLine('tuna');
    expect(readProgress()).toEqual(expectedProgress);
  });
});

describe('Back', () => {
  it('keeps the answers that it passes', () => {
    const driver = reachReview();
    const expectedRecord = driver.buildRecord();
    while (driver.getStepName() !== 'site') driver.goBack();
    expect(driver.buildRecord()).toEqual(expectedRecord);
  });

  it('undoes a tap on the wrong species', () => {
    expect(startCatch().addLine('tuna').goBack().draft).toMatchObject({
      step: { kind: 'catch' },
      lines: [],
    });
  });

  it('keeps a line whose count was typed', () => {
    const { lines } = startCatch().addLine('tuna').setAnswer(4).goBack().buildRecord();
    expect(lines).toEqual([{ values: { species: 'tuna', count: 4 } }]);
  });

  it('returns to the review from an answer opened there', () => {
    expect(reachReview().openStep({ kind: 'site' }).goBack().getStepName()).toBe('review');
  });
});

describe('changing an answer from the review', () => {
  it('returns straight to the review', () => {
    const driver = reachReview().openStep({ kind: 'field', key: 'gear' });
    expect(driver.submitAnswers('gillnet').getStepName()).toBe('review');
  });

  it('asks an optional question that the change reveals', () => {
    const driver = reachReview([GEAR_FIELD, MESH_FIELD, ...CATCH_FIELDS]);
    driver.openStep({ kind: 'field', key: 'gear' }).submitAnswers('gillnet');
    expect(driver.getStepName()).toBe('mesh');
  });

  it('does not repeat a skipped question', () => {
    const driver = new DraftDriver([GEAR_FIELD, MESH_FIELD]).submitAnswers('gillnet', undefined);
    expect(driver.openStep({ kind: 'site' }).goNext().getStepName()).toBe('review');
  });

  it('leaves an out-of-range number incomplete', () => {
    const driver = reachReview();
    const step = { kind: 'field', key: 'weight', lineId: driver.getLineId(0) } as const;
    driver.openStep(step).setAnswer(6000).goBack();
    expect(findIncompleteStep(driver.form, driver.draft, driver.resolveDraft())).toEqual(step);
  });
});

describe('lines', () => {
  it('keeps the other lines whole when one in the middle is removed', () => {
    const driver = startCatch()
      .addLine('octopus', 1, 3)
      .addLine('tuna', 2, 10)
      .addLine('rabbitfish', 5, 2);
    driver.updateDraft((draft) => removeLine(draft, driver.getLineId(1)));
    expect(driver.buildRecord().lines).toEqual([
      { values: { species: 'octopus', count: 1, weight: 3 } },
      { values: { species: 'rabbitfish', count: 5, weight: 2 } },
    ]);
  });

  it('lets one species fill several lines', () => {
    expect(
      startCatch().addLine('tuna', 1, 3).addLine('tuna', 2, 10).buildRecord().lines,
    ).toHaveLength(2);
  });

  it('records a trip that caught nothing', () => {
    const driver = startCatch().goNext();
    expect([driver.getStepName(), driver.buildRecord().lines]).toEqual(['review', []]);
  });

  it('asks for the catch again when the only line is removed', () => {
    const driver = reachReview();
    const lineId = driver.getLineId(0);
    driver.openStep({ kind: 'line', lineId }).updateDraft((draft) => removeLine(draft, lineId));
    expect(driver.getStepName()).toBe('catch');
  });

  it('adds no line past the limit', () => {
    const driver = new DraftDriver([createField('species')]);
    for (let index = 0; index <= MAX_LINES; index++) driver.addLine('tuna');
    expect(driver.buildRecord().lines).toHaveLength(MAX_LINES);
  });
});

describe('individuals', () => {
  const measureTwo = () =>
    startCatch().addLine('tuna', 2, 10).addIndividual(0, 61).addIndividual(0, 58);

  it('returns to the line after each, and from there to the species grid', () => {
    const driver = measureTwo();
    expect([driver.getStepName(), driver.goNext().getStepName()]).toEqual(['line', 'catch']);
  });

  it('keeps the others when one is removed', () => {
    const driver = measureTwo();
    const { id, individuals } = driver.draft.lines[0]!;
    driver.updateDraft((draft) => removeIndividual(draft, id, individuals[0]!.id));
    expect(driver.buildRecord().lines[0]?.individuals).toEqual([{ length: 58 }]);
  });

  it('saves no individual whose questions were all skipped', () => {
    const { lines } = measureTwo().addIndividual(0, undefined).buildRecord();
    expect(lines[0]?.individuals).toEqual([{ length: 61 }, { length: 58 }]);
  });
});
