import type { Draft, Step } from '@catch/client/entry/draft';
import {
  confirmFindings,
  listFindings,
  selectDueFindings,
  type Finding,
} from '@catch/client/entry/findings';
import {
  goToNextStep,
  goToPreviousStep,
  hasPreviousStep,
  jumpToStep,
} from '@catch/client/entry/navigation';
import { resolveDraft, type ResolvedDraft } from '@catch/client/entry/questions';
import { buildRecordInput, validateDraftTime } from '@catch/client/entry/record-input';
import { findIncompleteStep } from '@catch/client/entry/steps';
import type { RecordInput } from '@catch/client/model';
import { findUnusualValues } from '@catch/domain/plausibility/find-unusual-values';
import { useState, type ReactNode } from 'react';
import { useClient, useView } from '../../state/app-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { StepPages } from './pages/StepPages';
import { getStepKey } from './pages/use-page-builder';
import type { DraftUpdate, SaveAction, StepSettings, StepStatus } from './step-context';
import { StepperFrame } from './StepperFrame';
import { UnusualValueDialog } from './UnusualValueDialog';
import { useHardwareBack } from './use-hardware-back';

interface StepperProps extends StepSettings {
  title: string;
  draft: Draft;
  status?: StepStatus;
  headerAccessory: ReactNode;
  onChange: (update: DraftUpdate) => void;
  onSave: (input: RecordInput, action: SaveAction) => void;
  /** Back was pressed on the first step. */
  onExit: () => void;
}

interface Confirmation {
  findings: Finding[];
  /** Present if Save raised the question. */
  saveAction?: SaveAction;
}

/** Shows a draft one step at a time. It stores nothing itself. */
export function Stepper({
  title,
  draft,
  status = {},
  headerAccessory,
  onChange,
  onSave,
  onExit,
  ...settings
}: StepperProps) {
  const { form } = settings;
  const { catalogue, device } = useClient();
  const bounds = useView('bounds');
  const resolved = resolveDraft(form, draft);
  const [confirmation, setConfirmation] = useState<Confirmation>();
  useHardwareBack(goBack);

  /** Ignores an event from a step that the draft has already left. */
  function changeDraft(update: DraftUpdate) {
    onChange((current) => (current.step === draft.step ? update(current) : current));
  }

  function getFindings(resolvedDraft: ResolvedDraft): Finding[] {
    return listFindings(resolvedDraft, (answers) =>
      findUnusualValues(answers, bounds, (speciesId) => catalogue.getSpecies(speciesId)?.icon),
    );
  }

  function goNext(update: DraftUpdate = (current) => current) {
    const updated = update(draft);
    const findings = selectDueFindings(updated, getFindings(resolveDraft(form, updated)));
    if (findings.length === 0) return changeDraft((current) => goToNextStep(form, update(current)));
    changeDraft(update);
    setConfirmation({ findings });
  }

  function goBack() {
    if (hasPreviousStep(draft)) changeDraft((current) => goToPreviousStep(form, current));
    else onExit();
  }

  function openStep(step: Step) {
    changeDraft((current) => jumpToStep(current, step));
  }

  function requestSave(saveAction: SaveAction) {
    if (validateDraftTime(draft, device.readClock())) return openStep({ kind: 'time' });
    const incompleteStep = findIncompleteStep(form, draft, resolved);
    if (incompleteStep) return openStep(incompleteStep);
    const findings = selectDueFindings(draft, getFindings(resolved));
    if (findings.length === 0) saveRecord(saveAction);
    else setConfirmation({ findings, saveAction });
  }

  function saveRecord(saveAction: SaveAction) {
    const isUnusual = getFindings(resolved).length > 0;
    onSave(buildRecordInput(form, draft, { clock: device.readClock(), isUnusual }), saveAction);
  }

  function confirmValues({ findings, saveAction }: Confirmation) {
    setConfirmation(undefined);
    if (saveAction) saveRecord(saveAction);
    else changeDraft((current) => goToNextStep(form, confirmFindings(current, findings)));
  }

  function changeValue({ findings: [finding], saveAction }: Confirmation) {
    setConfirmation(undefined);
    if (saveAction && finding) openStep(finding.step);
  }

  return (
    <DoubleTapGuard pageKey={getStepKey(draft)}>
      <StepperFrame title={title} form={form} draft={draft} headerAccessory={headerAccessory}>
        <StepPages
          draft={draft}
          settings={settings}
          status={status}
          commands={{ changeDraft, goNext, goBack, openStep, requestSave }}
        />
      </StepperFrame>
      {confirmation && (
        <UnusualValueDialog
          form={form}
          resolved={resolved}
          findings={confirmation.findings}
          onConfirm={() => confirmValues(confirmation)}
          onChange={() => changeValue(confirmation)}
        />
      )}
    </DoubleTapGuard>
  );
}
