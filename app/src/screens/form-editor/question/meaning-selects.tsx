import {
  FIELD_LEVELS,
  FIELD_TYPES,
  type FieldLevel,
  type FieldType,
} from '@catch/domain/forms/form';
import { useTranslation } from 'react-i18next';
import { Select } from '../../../ui/Select';

interface MeaningSelectProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function TypeSelect(props: MeaningSelectProps<FieldType>) {
  const { t } = useTranslation();
  const options = FIELD_TYPES.map((value) => ({ value, label: t(`editor.types.${value}`) }));
  return <Select {...props} label={t('editor.question.type')} options={options} />;
}

export function LevelSelect(props: MeaningSelectProps<FieldLevel>) {
  const { t } = useTranslation();
  const options = FIELD_LEVELS.map((value) => ({ value, label: t(`editor.levels.${value}`) }));
  return <Select {...props} label={t('editor.question.level')} options={options} />;
}
