import { getNumberTiles } from '@catch/client/entry/number-tiles';
import type { StepQuestion } from '@catch/client/entry/step-content';
import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';
import { useRecordText } from '../../../records/use-record-text';
import { Grid } from '../../../ui/Grid';
import { Icon } from '../../../ui/Icon';
import { Tile } from '../../../ui/Tile';
import { useGuardedAction } from '../DoubleTapGuard';
import { CurrentAnswer } from './CurrentAnswer';
import { KeypadStep } from './KeypadStep';
import { Prompt } from './Prompt';
import { NextButton, StepFrame } from './StepFrame';
import { useQuestion } from './use-question';
import { useStepState } from './use-step-state';

const MIN_NUMBER_TILE_WIDTH = 64;

/** Small whole numbers are tiles, and any other number is typed on the keypad. */
export function NumberStep({ question }: { question: StepQuestion }) {
  const { t } = useTranslation();
  const { formatQuantity } = useRecordText();
  const { prompt, rejection, canSkip, submitAnswer } = useQuestion(question);
  const { field, answer } = question;
  const tiles = getNumberTiles(field);
  const [isKeypadOpen, setIsKeypadOpen] = useStepState(
    answer !== undefined && !tiles?.values.includes(Number(answer)),
  );
  const openKeypad = useGuardedAction(() => setIsKeypadOpen(true));
  if (!tiles || isKeypadOpen) return <KeypadStep question={question} />;

  return (
    <StepFrame
      action={<NextButton kind={canSkip ? 'skip' : 'next'} disabled={rejection !== undefined} />}
      footer={<CurrentAnswer question={question} />}
    >
      <Prompt {...prompt} />
      <Grid minColumnWidth={MIN_NUMBER_TILE_WIDTH} maxColumnCount={3}>
        {tiles.values.map((value) => (
          <Tile
            key={value}
            role="radio"
            label={formatQuantity(field, value)}
            selected={value === answer}
            onPress={() => submitAnswer(value)}
          />
        ))}
        {tiles.hasMore && (
          <Tile
            picture={<Icon icon={Calculator} />}
            label={t('entry.number.other')}
            onPress={openKeypad}
          />
        )}
      </Grid>
    </StepFrame>
  );
}
