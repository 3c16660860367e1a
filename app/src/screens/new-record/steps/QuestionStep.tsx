import type { StepQuestion } from '@catch/client/entry/step-content';
import { MAX_TEXT_LENGTH } from '@catch/domain/records/validate-answer';
import { use, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Picture } from '../../../pictures/Picture';
import { useRecordText } from '../../../records/use-record-text';
import { Grid } from '../../../ui/Grid';
import { TextField } from '../../../ui/TextField';
import { Tile } from '../../../ui/Tile';
import { IsActiveContext } from '../step-context';
import { AnswerPicker } from './AnswerPicker';
import { CurrentAnswer } from './CurrentAnswer';
import { OnActive } from './OnActive';
import { Prompt } from './Prompt';
import { NextButton, StepFrame } from './StepFrame';
import { MIN_TILE_WIDTH } from './TileGrid';
import { useQuestion } from './use-question';

interface QuestionProps {
  question: StepQuestion;
}

/** Asks any question but a number. */
export function QuestionStep({ question }: QuestionProps) {
  const { rejection, canSkip } = useQuestion(question);
  const { type } = question.field;
  return (
    <StepFrame
      action={<NextButton kind={canSkip ? 'skip' : 'next'} disabled={rejection !== undefined} />}
      footer={type !== 'text' && <CurrentAnswer question={question} />}
    >
      <AnswerInput question={question} />
    </StepFrame>
  );
}

function AnswerInput({ question }: QuestionProps) {
  const { prompt, changeAnswer, submitAnswer } = useQuestion(question);
  const { field, answer = [] } = question;
  if (field.type === 'text') return <TextAnswerInput question={question} />;
  if (field.type === 'photoless-boolean') return <YesNoInput question={question} />;

  const selectedValues = Array.isArray(answer) ? answer : [String(answer)];
  const toggleValue = (value: string) =>
    changeAnswer(
      selectedValues.includes(value)
        ? selectedValues.filter((selectedValue) => selectedValue !== value)
        : [...selectedValues, value],
    );
  const isMultiple = field.type === 'multiChoice';
  return (
    <AnswerPicker
      question={question}
      prompt={prompt}
      role={isMultiple ? 'checkbox' : 'radio'}
      selectedValues={selectedValues}
      onSelect={isMultiple ? toggleValue : submitAnswer}
    />
  );
}

function TextAnswerInput({ question }: QuestionProps) {
  const { t } = useTranslation();
  const { prompt, rejection, changeAnswer } = useQuestion(question);
  const isActive = use(IsActiveContext);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const label = useRecordText().getLabel(question.field);
  return (
    <>
      <Prompt {...prompt} />
      <TextField
        multiline
        ref={inputRef}
        // For a page that mounts active: unlike `focus`, it waits until the native view is attached.
        autoFocus={isActive && question.field.required}
        label={label === prompt.text ? t('entry.answer') : label}
        aria-label={label}
        value={String(question.answer ?? '')}
        maxLength={MAX_TEXT_LENGTH}
        error={
          rejection?.code === 'invalid_text'
            ? t('rejections.codes.invalid_text', { field: label })
            : undefined
        }
        onChangeText={changeAnswer}
      />
      {question.field.required && <OnActive action={() => inputRef.current?.focus()} />}
    </>
  );
}

function YesNoInput({ question }: QuestionProps) {
  const { t } = useTranslation();
  const { prompt, submitAnswer } = useQuestion(question);
  return (
    <>
      <Prompt {...prompt} />
      <Grid minColumnWidth={MIN_TILE_WIDTH} maxColumnCount={2}>
        {[true, false].map((value) => (
          <Tile
            key={String(value)}
            role="radio"
            picture={<Picture name={value ? 'yes' : 'no'} />}
            label={value ? t('common.yes') : t('common.no')}
            selected={question.answer === value}
            onPress={() => submitAnswer(value)}
          />
        ))}
      </Grid>
    </>
  );
}
