import { addIndividual, addLine, setAnswer } from '@catch/client/entry/answering';
import { createNextBoatDraft } from '@catch/client/entry/create-draft';
import type { Draft, Step } from '@catch/client/entry/draft';
import { createEntryForm, type EntryForm } from '@catch/client/entry/entry-form';
import { goToNextStep, goToPreviousStep, jumpToStep } from '@catch/client/entry/navigation';
import { resolveDraft } from '@catch/client/entry/questions';
import { buildRecordInput } from '@catch/client/entry/record-input';
import type { Answer } from '@catch/domain/forms/answers';
import type { FieldDef } from '@catch/domain/forms/form';

export const DRAFT_OPTIONS = {
  id: 'record-1',
  configId: 'config-1',
  landingSiteId: 'gazi',
  clock: { nowMs: Date.parse('2027-03-10T04:00:00Z'), isSuspect: false },
};

/** Drives the entry engine as the stepper does, without screens, from the form's first question. */
export class DraftDriver {
  readonly form: EntryForm;
  draft: Draft;

  constructor(fields: FieldDef[]) {
    this.form = createEntryForm(fields);
    this.draft = createNextBoatDraft(this.form, DRAFT_OPTIONS);
  }

  /** Returns the key of the current question, or the kind of any other step. */
  getStepName(): string {
    const { step } = this.draft;
    return step.kind === 'field' ? step.key : step.kind;
  }

  getLineId(lineIndex: number): number {
    return this.draft.lines[lineIndex]!.id;
  }

  resolveDraft() {
    return resolveDraft(this.form, this.draft);
  }

  buildRecord() {
    return buildRecordInput(this.form, this.draft, {
      clock: DRAFT_OPTIONS.clock,
      isUnusual: false,
    });
  }

  /** Passes each draft through JSON, as a crash and restart would. */
  updateDraft(update: (draft: Draft) => Draft): this {
    this.draft = JSON.parse(JSON.stringify(update(this.draft)));
    return this;
  }

  setAnswer(answer: Answer | undefined): this {
    const { step } = this.draft;
    if (step.kind !== 'field') throw new Error(`Step "${step.kind}" takes no answer.`);
    return this.updateDraft((draft) => setAnswer(draft, step, answer));
  }

  /** Answers consecutive questions. `undefined` skips one. */
  submitAnswers(...answers: (Answer | undefined)[]): this {
    for (const answer of answers) this.setAnswer(answer).goNext();
    return this;
  }

  addLine(gridAnswer?: Answer, ...answers: (Answer | undefined)[]): this {
    return this.updateDraft((draft) => addLine(this.form, draft, gridAnswer)).submitAnswers(
      ...answers,
    );
  }

  addIndividual(lineIndex: number, ...answers: (Answer | undefined)[]): this {
    const lineId = this.getLineId(lineIndex);
    return this.updateDraft((draft) => addIndividual(this.form, draft, lineId)).submitAnswers(
      ...answers,
    );
  }

  goNext(): this {
    return this.updateDraft((draft) => goToNextStep(this.form, draft));
  }

  goBack(): this {
    return this.updateDraft((draft) => goToPreviousStep(this.form, draft));
  }

  openStep(step: Step): this {
    return this.updateDraft((draft) => jumpToStep(draft, step));
  }
}
