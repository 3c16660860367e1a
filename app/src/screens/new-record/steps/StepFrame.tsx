import { findLine } from '@catch/client/entry/questions';
import { ClientError } from '@catch/client/errors';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordText } from '../../../records/use-record-text';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { ScreenBody } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useStepper } from '../stepper-context';
import { useIsCompact } from '../../../records/use-is-compact';
import { useSafeHeight } from './use-safe-height';

/** In a lower window a fixed keypad would hide the prompt, so both scroll. */
const MIN_FIXED_KEYPAD_WINDOW_HEIGHT = 540;

interface StepFrameProps {
  /** The button beside Back. */
  action: ReactNode;
  /** Fixed above Back and `action`. */
  footer?: ReactNode;
  /** Fixed below `children`, which scroll in the remaining height. */
  keypad?: ReactNode;
  children: ReactNode;
}

/** Returns the name and picture of the line that the current step belongs to, if any. */
export function useCurrentLine() {
  const { form, draft, resolved } = useStepper();
  const { describeLine } = useRecordText();
  const line = draft.step.kind === 'field' ? findLine(resolved, draft.step.lineId) : undefined;
  return line && describeLine(form.lineFields, line.values, resolved.lines.indexOf(line));
}

export function StepFrame({ action, footer, keypad, children }: StepFrameProps) {
  const { t } = useTranslation();
  const { stepKey, successMessage, goBack } = useStepper();
  const currentLine = useCurrentLine();
  const isCompact = useIsCompact();
  const isKeypadFixed = useSafeHeight() >= MIN_FIXED_KEYPAD_WINDOW_HEIGHT;
  const successNotice = successMessage !== undefined && (
    <Notice tone="success" message={successMessage} />
  );
  const isFooterFull = isCompact || keypad !== undefined;

  return (
    <ScreenBody
      contentKey={stepKey}
      footer={
        <>
          <WriteError />
          {!isFooterFull && successNotice}
          {isKeypadFixed && keypad}
          {footer}
          {/* Remounted, so that a tap queued for the previous step finds no target. */}
          <Row key={stepKey} gap="sm" align="stretch">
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
      {isCompact && currentLine && !keypad && <Text variant="label">{currentLine.title}</Text>}
      {children}
      {isFooterFull && successNotice}
      {!isKeypadFixed && keypad}
    </ScreenBody>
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
      style={styles.nextButton}
    />
  );
}

const styles = StyleSheet.create({
  nextButton: { paddingHorizontal: spacing.xs },
});
