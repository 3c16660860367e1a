import { listOfferedChoices, type Question } from '@catch/client/entry/questions';
import type { Answer } from '@catch/domain/forms/answers';
import { formatNumberEntry, parseNumberEntry } from '@catch/domain/forms/number-entry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/formatters';
import { useRecordText } from '../../../records/use-record-text';
import { useCatalogue } from '../../../state/app-context';
import { Field } from '../../../ui/Field';
import { Option } from '../../../ui/Option';
import { Select } from '../../../ui/Select';
import { TextField } from '../../../ui/TextField';

interface ControlProps {
  question: Question;
  label: string;
  error: string | undefined;
  onChange: (answer: Answer | undefined) => void;
}

const CONTROLS = {
  text: TypedAnswer,
  integer: TypedAnswer,
  decimal: TypedAnswer,
  choice: SelectedAnswer,
  species: SelectedAnswer,
  'photoless-boolean': SelectedAnswer,
  multiChoice: CheckedAnswers,
};

export function AnswerInput(props: Omit<ControlProps, 'label'>) {
  const { t } = useTranslation();
  const { getLabel, getUnit } = useRecordText();
  const { field } = props.question;
  const label = getLabel(field);
  const unit = getUnit(field);
  const Control = CONTROLS[field.type];
  return (
    <Control {...props} label={unit ? t('review.correction.withUnit', { label, unit }) : label} />
  );
}

/** Keeps the text as typed. Text that is no number is passed on as text, which fails validation. */
function TypedAnswer({ question: { field, answer = '' }, onChange, ...fieldProps }: ControlProps) {
  const { decimalMark } = useFormatters();
  const [text, setText] = useState(
    typeof answer === 'number' ? formatNumberEntry(answer, decimalMark) : String(answer),
  );
  const isText = field.type === 'text';
  const numberKeyboard = (field.min ?? -1) < 0 ? 'numbers-and-punctuation' : 'decimal-pad';

  function changeText(newText: string) {
    setText(newText);
    onChange(isText ? newText : (parseNumberEntry(newText) ?? newText));
  }

  return (
    <TextField
      {...fieldProps}
      value={text}
      onChangeText={changeText}
      multiline={isText}
      keyboardType={isText ? 'default' : numberKeyboard}
    />
  );
}

function SelectedAnswer({ question, ...selectProps }: ControlProps) {
  const { formatAnswer } = useRecordText();
  const { species } = useCatalogue();
  const { field, answer } = question;

  function listValues(): (string | boolean)[] {
    if (field.type === 'photoless-boolean') return [true, false];
    if (field.type === 'choice') return listOfferedChoices(question).map(({ value }) => value);
    // The record's species may have joined the list after this device last synced.
    const ids = species.map(({ id }) => id);
    return typeof answer === 'string' && !ids.includes(answer) ? [answer, ...ids] : ids;
  }

  const values = field.required ? listValues() : [undefined, ...listValues()];
  return (
    <Select
      {...selectProps}
      options={values.map((value) => ({ value, label: formatAnswer(field, value) }))}
      value={values.find((value) => value === answer)}
    />
  );
}

function CheckedAnswers({ question, onChange, ...fieldProps }: ControlProps) {
  const { formatAnswer } = useRecordText();
  const selected = Array.isArray(question.answer) ? question.answer : [];
  const toggleValue = (value: string) =>
    onChange(
      selected.includes(value) ? selected.filter((other) => other !== value) : [...selected, value],
    );

  return (
    <Field {...fieldProps}>
      {listOfferedChoices(question).map(({ value }) => (
        <Option
          key={value}
          role="checkbox"
          label={formatAnswer(question.field, value)}
          selected={selected.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </Field>
  );
}
