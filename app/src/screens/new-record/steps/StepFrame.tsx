import { findLine } from '@catch/client/entry/questions';
import { getProgress } from '@catch/client/entry/steps';
import { ClientError } from '@catch/client/errors';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordText } from '../../../records/use-record-text';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Screen } from '../../../ui/Screen';
import { useStepper } from '../stepper-context';
import { useIsCompact } from '../use-is-compact';

interface StepFrameProps {
  /** The button beside Back. */
  action: ReactNode;
  /** Fixed above Back and `action`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Returns the name and picture of the line that the current step belongs to, if any. */
export function useCurrentLine() {
  const { form, draft, resolved } = useStepper();
  const { describeLine } = useRecordText();
  const line = draft.step.kind === 'field' ? findLine(resolved, draft.step.lineId) : undefined;
  return line && describeLine(form.lineFields, line.values, resolved.lines.indexOf(line));
}

export function StepFrame({ action, footer, children }: StepFrameProps) {
  const { t } = useTranslation();
  const { title, form, draft, resolved, successMessage, headerAccessory, goBack } = useStepper();
  const currentLine = useCurrentLine();
  const isCompact = useIsCompact();

  return (
    <Screen
      kind="root"
      title={currentLine?.title ?? title}
      headerAccessory={headerAccessory}
      banner={
        <ProgressBar label={t('entry.progress')} fraction={getProgress(form, draft, resolved)} />
      }
      footer={
        <>
          <WriteError />
          {successMessage !== undefined && <Notice tone="success" message={successMessage} />}
          {footer}
          <Row gap="sm" align="stretch">
            <Button
              large
              icon={ArrowLeft}
              iconPosition={isCompact ? 'only' : 'start'}
              label={t('entry.back')}
              onPress={goBack}
            />
            <Column fill>{action}</Column>
          </Row>
        </>
      }
    >
      {children}
    </Screen>
  );
}

function WriteError() {
  const { error, draft } = useStepper();
  const { getRejectionReason } = useRecordText();
  const rejection = error instanceof ClientError ? error.rejection : undefined;
  if (!rejection) return <ErrorNotice error={error} />;
  return (
    <Notice tone="danger" message={getRejectionReason({ configId: draft.configId, rejection })} />
  );
}

interface NextButtonProps {
  /** `skip` leaves an optional question unanswered. */
  kind?: 'next' | 'skip' | 'done';
  disabled?: boolean;
}

export function NextButton({ kind = 'next', disabled }: NextButtonProps) {
  const { t } = useTranslation();
  const { goNext } = useStepper();
  return (
    <Button
      large
      variant={kind === 'skip' ? 'secondary' : 'primary'}
      icon={ArrowRight}
      iconPosition="end"
      label={t(`entry.forward.${kind}`)}
      disabled={disabled}
      onPress={goNext}
    />
  );
}
