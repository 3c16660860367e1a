import { DraftDriver } from '@catch/dev/testing/draft-driver';
import { CATCH_FIELDS, createField } from '@catch/dev/testing/entry-forms';
import type { PlausibilityBounds } from '@catch/domain/plausibility/bounds';
import { findUnusualValues } from '@catch/domain/plausibility/find-unusual-values';
import { describe, expect, it } from 'vitest';
import { confirmFindings, listFindings, selectDueFindings } from './findings';
import { removeLine } from './navigation';

const BOUNDS: PlausibilityBounds = {
  sites: {},
  groups: {},
  organisation: {
    catchPerFisher: [1, 100],
    species: { octopus: { unitWeight: [0.1, 10], length: [5, 100] } },
  },
};

const startCatch = () =>
  new DraftDriver([createField('fishers'), ...CATCH_FIELDS, createField('length')]).submitAnswers(
    1,
  );

function listDueFindings(driver: DraftDriver) {
  const findings = listFindings(driver.resolveDraft(), (answers) =>
    findUnusualValues(answers, BOUNDS, () => undefined),
  );
  return selectDueFindings(driver.draft, findings);
}

const listDueKinds = (driver: DraftDriver) => listDueFindings(driver).map(({ kind }) => kind);
const confirmDueFindings = (driver: DraftDriver) =>
  driver.updateDraft((draft) => confirmFindings(draft, listDueFindings(driver))).goNext();

describe('"Are you sure?"', () => {
  it('is asked at the weight of 45 kg for one octopus', () => {
    expect(listDueKinds(startCatch().addLine('octopus', 1).setAnswer(45))).toEqual(['unitWeight']);
  });

  it('is asked at a changed count that makes the weight unusual', () => {
    const driver = startCatch().addLine('octopus', 20, 45).goBack().goBack().setAnswer(1);
    expect(listDueKinds(driver)).toEqual(['unitWeight']);
  });

  it('is asked at an unusual length', () => {
    const driver = startCatch().addLine('octopus', 1, 2).addIndividual(0).setAnswer(300);
    expect(listDueKinds(driver)).toEqual(['length']);
  });

  it('is not repeated at Save, even after an earlier line is removed', () => {
    const driver = confirmDueFindings(
      startCatch().addLine('octopus', 1, 2).addLine('octopus', 1).setAnswer(45),
    );
    driver.updateDraft((draft) => removeLine(draft, driver.getLineId(0))).goNext();
    expect(listDueKinds(driver)).toEqual([]);
  });

  it('is asked again if a confirmed value changes', () => {
    const driver = confirmDueFindings(startCatch().addLine('octopus', 1).setAnswer(45));
    expect(listDueKinds(driver.goBack().setAnswer(54))).toEqual(['unitWeight']);
  });

  it('is asked once for a large catch, however many lines follow', () => {
    const driver = confirmDueFindings(startCatch().addLine('octopus', 100).setAnswer(150));
    expect(listDueKinds(driver.addLine('octopus', 1).setAnswer(2))).toEqual([]);
  });

  it('waits until Save to question a small catch', () => {
    const driver = startCatch().addLine('octopus', 1).setAnswer(0.5);
    expect(listDueKinds(driver)).toEqual([]);
    expect(listDueKinds(driver.goNext().goNext())).toEqual(['catchPerFisher']);
  });
});
