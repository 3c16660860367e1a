import { addIndividual, addLine } from '@catch/client/entry/answering';
import type { CatchContent } from '@catch/client/entry/step-content';
import { getFieldPrompt } from '@catch/domain/forms/form';
import { MAX_LINES } from '@catch/domain/records/validate-record';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormatters } from '../../../i18n/formatters';
import { Picture } from '../../../pictures/Picture';
import { useRecordText } from '../../../records/use-record-text';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Tile } from '../../../ui/Tile';
import { useStep } from '../step-context';
import { AnswerPicker } from './AnswerPicker';
import { PictureButton } from './PictureButton';
import { Prompt } from './Prompt';
import { NextButton, StepFrame } from './StepFrame';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

/** The review lists them all. */
const MAX_LISTED_LINES = 8;

/** Starts each line of the catch, and returns after it. */
export function CatchStep(content: CatchContent) {
  const { t } = useTranslation();
  const { visitKey, goNext } = useStep();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasLines = content.lines.length > 0;
  return (
    <StepFrame
      footer={hasLines && !isKeyboardVisible && <EnteredLines key={visitKey} {...content} />}
      action={
        hasLines ? (
          <NextButton kind="done" />
        ) : (
          <PictureButton
            picture="nothing-caught"
            label={t('records.answers.nothingCaught')}
            onPress={goNext}
          />
        )
      }
    >
      {content.canAddLine ? (
        <LineStarter {...content} />
      ) : (
        <Notice tone="warning" message={t('rejections.codes.too_many_lines', { max: MAX_LINES })} />
      )}
    </StepFrame>
  );
}

function LineStarter({ gridQuestion, lines }: CatchContent) {
  const { t, i18n } = useTranslation();
  const { form, changeDraft } = useStep();
  const startLine = (answer?: string) => changeDraft((draft) => addLine(form, draft, answer));
  const firstPrompt = gridQuestion
    ? getFieldPrompt(gridQuestion.field, i18n.language)
    : t('entry.catch.prompt');
  const prompt = {
    picture: gridQuestion?.field.icon ?? 'species',
    text: lines.length > 0 ? t('entry.catch.morePrompt') : firstPrompt,
  };

  if (!gridQuestion) {
    return (
      <Column gap="lg">
        <Prompt {...prompt} />
        <Tile picture={<Picture name="fish" />} label={t('entry.catch.add')} onPress={startLine} />
      </Column>
    );
  }
  return (
    <>
      <AnswerPicker
        question={gridQuestion}
        prompt={prompt}
        role="button"
        selectedValues={[]}
        onSelect={startLine}
      />
      {!gridQuestion.field.required && (
        <Button icon={Plus} label={t('entry.catch.unknown')} onPress={startLine} />
      )}
    </>
  );
}

/** Newest first, in one row of the footer, so that the tiles above never move. */
function EnteredLines({ lines, canAddIndividual }: CatchContent) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const { describeLine } = useRecordText();
  const { form, changeDraft, openStep } = useStep();
  const listedLines = [...lines.entries()].slice(-MAX_LISTED_LINES).reverse();
  const lastLine = lines.at(-1);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row gap="sm" align="stretch">
        {lastLine && canAddIndividual && (
          <PictureButton
            picture="length"
            label={t('entry.catch.measure')}
            onPress={() => changeDraft((current) => addIndividual(form, current, lastLine.id))}
          />
        )}
        {listedLines.map(([lineIndex, { id, values }]) => {
          const { title, picture } = describeLine(form.lineFields, values, lineIndex);
          const weight =
            typeof values.weight === 'number' ? formatWeight(values.weight) : undefined;
          return (
            <PictureButton
              key={id}
              filled
              picture={picture}
              label={weight ?? title}
              accessibilityLabel={
                weight && t('records.answers.labelled', { label: title, value: weight })
              }
              onPress={() => openStep({ kind: 'line', lineId: id })}
            />
          );
        })}
      </Row>
    </ScrollView>
  );
}
