import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { ScreenBody } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/text-scale';
import { spacing } from '../../../ui/theme';
import { LineSubjectContext, useStep } from '../step-context';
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

export function StepFrame({ action, footer, keypad, children }: StepFrameProps) {
  const { t } = useTranslation();
  const { visitKey, errorMessage, successMessage, goBack } = useStep();
  const isCompact = useIsCompact();
  const isKeypadFixed = useSafeHeight() >= MIN_FIXED_KEYPAD_WINDOW_HEIGHT;
  const successNotice = successMessage !== undefined && (
    <Notice tone="success" message={successMessage} />
  );
  const isFooterFull = isCompact || keypad !== undefined;

  return (
    <ScreenBody
      contentKey={visitKey}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          {!isFooterFull && successNotice}
          {isKeypadFixed && keypad}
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
      {isCompact && !keypad && successNotice}
      {isCompact && !keypad && <LineTitle />}
      {children}
      {keypad && successNotice}
      {!isKeypadFixed && keypad}
    </ScreenBody>
  );
}

function LineTitle() {
  const lineSubject = use(LineSubjectContext);
  return lineSubject && <Text variant="label">{lineSubject.title}</Text>;
}

interface NextButtonProps {
  /** `skip` leaves an optional question unanswered. */
  kind?: 'next' | 'skip' | 'done';
  disabled?: boolean;
}

export function NextButton({ kind = 'next', disabled }: NextButtonProps) {
  const { t } = useTranslation();
  const { goNext } = useStep();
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
