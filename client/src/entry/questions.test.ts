import { DraftDriver } from '@catch/dev/testing/draft-driver';
import {
  CATCH_FIELDS,
  createChoices,
  createField,
  GEAR_FIELD,
} from '@catch/dev/testing/entry-forms';
import type { Answer } from '@catch/domain/forms/answers';
import { SITE_FIELD, type Comparison } from '@catch/domain/forms/condition';
import { createRecordValidator } from '@catch/domain/records/validate-record';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findQuestion, listOfferedChoices, type Question } from './questions';
import { findIncompleteStep, listSteps } from './steps';

const showWhenEqual = (field: string, value: Comparison['value']) => ({
  showWhen: { field, operator: 'eq', value } as const,
});

const FIELDS = [
  GEAR_FIELD,
  createField('mesh', { type: 'integer', max: 9, ...showWhenEqual('gear', 'gillnet') }),
  createField('reason', { required: false, ...showWhenEqual('mesh', 1) }),
  createField('extras', {
    type: 'multiChoice',
    choices: [
      ...createChoices('ice'),
      { ...createChoices('floats')[0]!, ...showWhenEqual('gear', 'gillnet') },
    ],
  }),
  createField('caught', { type: 'photoless-boolean' }),
  ...CATCH_FIELDS.map((field) => ({ ...field, ...showWhenEqual('caught', true) })),
  createField('length', showWhenEqual('species', 'tuna')),
];

function completeGillnetTrip() {
  return new DraftDriver(FIELDS)
    .submitAnswers('gillnet', 1, 'for sardines', ['ice', 'floats'], true)
    .addLine('tuna', 1, 4)
    .addIndividual(0, 60)
    .goNext()
    .goNext();
}

const changeTripAnswer = (key: string, answer: Answer) =>
  completeGillnetTrip().openStep({ kind: 'field', key }).submitAnswers(answer);

describe('conditions', () => {
  it('passes over a hidden question', () => {
    expect(new DraftDriver(FIELDS).submitAnswers('handline').getStepName()).toBe('extras');
  });

  it.each([
    ['gazi', 'permit'],
    ['vanga', 'gear'],
  ])('starts a record at Gazi, with a question for %s only, at "%s"', (siteId, expectedStep) => {
    const fields = [createField('permit', showWhenEqual(SITE_FIELD, siteId)), GEAR_FIELD];
    expect(new DraftDriver(fields).getStepName()).toBe(expectedStep);
  });

  it('saves no hidden answer, dependant of one, or hidden choice', () => {
    expect(changeTripAnswer('gear', 'handline').buildRecord().values).toEqual({
      gear: 'handline',
      extras: ['ice'],
      caught: true,
    });
  });

  it('restores hidden answers if the change is undone before Save', () => {
    const driver = changeTripAnswer('gear', 'handline');
    driver.openStep({ kind: 'field', key: 'gear' }).submitAnswers('gillnet');
    expect(driver.buildRecord()).toEqual(completeGillnetTrip().buildRecord());
  });

  it('saves no lines if every line field is hidden', () => {
    expect(changeTripAnswer('caught', false).buildRecord().lines).toEqual([]);
  });

  it('saves no individuals if the line hides their fields', () => {
    const driver = completeGillnetTrip();
    driver
      .openStep({ kind: 'field', key: 'species', lineId: driver.getLineId(0) })
      .submitAnswers('octopus');
    expect(driver.buildRecord().lines).toEqual([
      { values: { species: 'octopus', count: 1, weight: 4 } },
    ]);
  });
});

describe('any sequence of taps', () => {
  function listValidAnswers(question: Question): Answer[] {
    const values = listOfferedChoices(question).map(({ value }) => value);
    const answersByType = {
      text: ['text'],
      integer: [1, 2],
      decimal: [0.5, 7],
      choice: values,
      multiChoice: values.map((value) => [value]),
      species: ['tuna', 'octopus'],
      'photoless-boolean': [true, true, false],
    };
    return answersByType[question.field.type];
  }

  function completeStep(driver: DraftDriver, variant: number) {
    const { step } = driver.draft;
    if (step.kind !== 'field') return driver.goNext();
    const answers = listValidAnswers(findQuestion(driver.resolveDraft(), step)!);
    return driver.submitAnswers(answers[variant % answers.length]);
  }

  /** Takes the current step's action other than Next and Back. */
  function takeOtherAction(driver: DraftDriver, variant: number) {
    const { step, lines } = driver.draft;
    const steps = listSteps(driver.form, driver.resolveDraft());
    if (step.kind === 'review') return driver.openStep(steps[variant % steps.length]!);
    if (step.kind === 'field') return driver.setAnswer(undefined);
    if (step.kind !== 'catch') return driver;
    return variant % 2 && lines.length > 0 ? driver.addIndividual(0) : driver.addLine('tuna');
  }

  it('ends in a valid record once no step is incomplete', () => {
    const validateRecord = createRecordValidator(FIELDS);
    const goBack = (driver: DraftDriver, _variant: number) => driver.goBack();
    const action = fc.constantFrom(
      completeStep,
      completeStep,
      completeStep,
      takeOtherAction,
      takeOtherAction,
      goBack,
    );
    const taps = fc.array(fc.tuple(action, fc.nat(100)), { minLength: 20, maxLength: 60 });

    fc.assert(
      fc.property(taps, (sequence) => {
        const driver = new DraftDriver(FIELDS);
        for (const [takeAction, variant] of sequence) takeAction(driver, variant);

        const findStep = () => findIncompleteStep(driver.form, driver.draft, driver.resolveDraft());
        for (let step = findStep(); step; step = findStep()) completeStep(driver.openStep(step), 0);

        expect(validateRecord(driver.buildRecord(), () => true)).toBeUndefined();
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
