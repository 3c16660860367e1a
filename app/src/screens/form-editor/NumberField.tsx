import { formatNumberEntry, parseNumberEntry } from '@catch/domain/forms/number-entry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { TextField } from '../../ui/TextField';

/** The numeric keyboard of iOS has no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps {
  label: string;
  value: number | undefined;
  /** What empty or invalid text stands for. */
  defaultValue?: number;
  onChange: (value: number | undefined) => void;
}

export function NumberField({ label, value, defaultValue, onChange }: NumberFieldProps) {
  const { t } = useTranslation();
  const { decimalMark } = useFormatters();
  const formatValue = (number?: number) =>
    number === undefined ? '' : formatNumberEntry(number, decimalMark);
  const parseText = (text: string) => parseNumberEntry(text) ?? defaultValue;
  const [typedText, setTypedText] = useState(formatValue(value));
  // Text such as "2," stays as typed, unless a merge or discard has replaced the value.
  const text = parseText(typedText) === value ? typedText : formatValue(value);
  const isInvalid = text.trim() !== '' && parseNumberEntry(text) === undefined;

  function changeText(newText: string) {
    setTypedText(newText);
    onChange(parseText(newText));
  }

  return (
    <TextField
      label={label}
      error={isInvalid ? t('editor.question.numberInvalid') : undefined}
      placeholder={formatValue(defaultValue)}
      value={text}
      onChangeText={changeText}
      keyboardType={KEYBOARD_TYPE}
    />
  );
}
