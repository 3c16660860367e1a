import type { StepQuestion } from '@catch/client/entry/step-content';
import type { FieldDef } from '@catch/domain/forms/form';
import { formatNumberEntry, parseNumberEntry } from '@catch/domain/forms/number-entry';
import type { RejectionCode } from '@catch/domain/records/rejection';
import { getNumberRange } from '@catch/domain/records/validate-answer';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/formatters';
import { useRecordText } from '../../../records/use-record-text';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/text-scale';
import { tones, typography } from '../../../ui/theme';
import { useStep } from '../step-context';
import { Keypad } from './Keypad';
import { Prompt } from './Prompt';
import { NextButton, StepFrame } from './StepFrame';
import { useQuestion } from './use-question';
import { useStepState } from './use-step-state';

type NumberFault = RejectionCode | 'not_a_number';

export function KeypadStep({ question }: { question: StepQuestion }) {
  const { decimalMark } = useFormatters();
  const { getLabel, getUnit } = useRecordText();
  const { goNext } = useStep();
  const { prompt, rejection, canSkip, changeAnswer } = useQuestion(question);
  const isCompact = useIsCompact();
  const { field, answer } = question;
  const [typedText, setTypedText] = useStepState('');
  const answerText = typeof answer === 'number' ? formatNumberEntry(answer, decimalMark) : '';
  // The display never differs from the draft, but keeps the spelling that was typed, such as "4.".
  const text = parseNumberEntry(typedText) === answer ? typedText : answerText;
  const isBlank = text.trim() === '';
  const fault = !isBlank && answer === undefined ? 'not_a_number' : rejection?.code;
  const visibleFault = isBlank || text === '-' ? undefined : fault;

  function changeText(newText: string) {
    setTypedText(newText.replace(/[.,]/g, decimalMark));
    changeAnswer(parseNumberEntry(newText));
  }

  const rangeMessage = <RangeMessage field={field} fault={visibleFault} />;
  return (
    <StepFrame
      action={
        <NextButton kind={canSkip && isBlank ? 'skip' : 'next'} disabled={fault !== undefined} />
      }
      footer={!isCompact && rangeMessage}
      keypad={
        <>
          {/* In large text the message takes several lines. Above the keys, it does not move them. */}
          {isCompact && visibleFault && rangeMessage}
          <Keypad
            label={getLabel(field)}
            text={text}
            unit={getUnit(field)}
            decimalMark={field.type === 'decimal' ? decimalMark : undefined}
            allowsNegative={getNumberRange(field).min < 0}
            isInvalid={visibleFault !== undefined}
            onChangeText={changeText}
            onSubmit={fault ? undefined : () => goNext()}
          />
        </>
      }
    >
      <Prompt {...prompt} />
    </StepFrame>
  );
}

/** Always one line high, so that an error never moves the keys. */
function RangeMessage({ field, fault }: { field: FieldDef; fault: NumberFault | undefined }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatQuantity } = useRecordText();
  const { min, max } = getNumberRange(field);
  const range = { min: formatNumber(min), max: formatQuantity(field, max) };

  function describeFault(): string {
    if (fault === 'not_a_number') return t('entry.number.notNumber');
    if (fault === 'wrong_type') return t('entry.number.notWhole');
    if (fault === 'too_many_decimals') return t('entry.number.tooManyDecimals');
    return t('entry.number.outOfRange', range);
  }

  const hasRange = field.min !== undefined && field.max !== undefined;
  return (
    <Row gap="xs" justify="flex-end" style={styles.message}>
      {fault ? (
        <>
          <Icon
            icon={CircleAlert}
            colour={tones.danger.foreground}
            size={typography.label.lineHeight}
          />
          <Text role="alert" variant="label" colour={tones.danger.foreground}>
            {describeFault()}
          </Text>
        </>
      ) : (
        hasRange && <Text variant="caption">{t('entry.number.range', range)}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: typography.caption.lineHeight },
});
