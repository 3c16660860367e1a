import type { StepQuestion } from '@catch/client/entry/step-content';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { useRecordText } from '../../../records/use-record-text';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/text-scale';
import { useGuardedAction } from '../DoubleTapGuard';
import { useQuestion } from './use-question';

/** Names what Next will keep, because its tile may be out of view or beyond the first page. */
export function Selection({ text, onClear }: { text: string; onClear?: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Row gap="sm">
      <Icon icon={Check} />
      <Column fill>
        <Text variant="label" numberOfLines={2}>
          {text}
        </Text>
      </Column>
      {onClear && (
        <Button
          variant="quiet"
          icon={Eraser}
          iconPosition={isCompact ? 'only' : 'start'}
          label={t('entry.clear')}
          onPress={onClear}
        />
      )}
    </Row>
  );
}

export function CurrentAnswer({ question }: { question: StepQuestion }) {
  const { formatAnswer } = useRecordText();
  const { changeAnswer } = useQuestion(question);
  const clearAnswer = useGuardedAction(() => changeAnswer(undefined));
  const { field, answer } = question;
  if (answer === undefined) return null;
  return (
    <Selection
      text={formatAnswer(field, answer)}
      onClear={field.required ? undefined : clearAnswer}
    />
  );
}
