import { normaliseText } from '@catch/domain/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import type { FieldProps } from './Field';
import { Column } from './layout';
import { Option } from './Option';
import { PickerButton } from './PickerButton';
import { Text } from './Text';
import { TextField } from './TextField';

const MIN_SEARCHABLE_COUNT = 10;
const MAX_VISIBLE_COUNT = 50;

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SelectProps<Value> extends FieldProps {
  options: SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

type SelectValue = string | number | boolean | undefined;

export function Select<Value extends SelectValue>({ onChange, ...props }: SelectProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);

  function selectValue(value: Value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <PickerButton
        label={props.label}
        hint={props.hint}
        error={props.error}
        valueText={selectedOption?.label ?? t('common.choose')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={props.label} onClose={() => setIsOpen(false)}>
          <OptionList {...props} onChange={selectValue} />
        </Dialog>
      )}
    </>
  );
}

function OptionList<Value extends SelectValue>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const normalisedQuery = normaliseText(query);
  const matches = options.filter((option) => normaliseText(option.label).includes(normalisedQuery));

  return (
    <>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
      <Column role="radiogroup" aria-label={label} gap="sm">
        {matches.slice(0, MAX_VISIBLE_COUNT).map((option) => (
          <Option
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Column>
      {matches.length === 0 && <Text variant="caption">{t('common.noMatch')}</Text>}
      {matches.length > MAX_VISIBLE_COUNT && (
        <Text variant="caption">{t('common.searchForMore')}</Text>
      )}
    </>
  );
}
