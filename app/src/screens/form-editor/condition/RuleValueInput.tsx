import { SITE_FIELD } from '@catch/domain/forms/condition';
import { isNumberType } from '@catch/domain/forms/form';
import { getSpeciesName } from '@catch/domain/taxonomy/species';
import { MAX_LABEL_LENGTH } from '@catch/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../../state/app-context';
import { Option } from '../../../ui/Option';
import { Select, type SelectOption } from '../../../ui/Select';
import { TextField } from '../../../ui/TextField';
import { findField } from '../draft/edit-fields';
import { hasValueList, type Rule, type RuleValue } from '../draft/rules';
import { getItemName } from '../draft/translations';
import { useEditor } from '../editor-context';
import { NumberField } from '../NumberField';
import { SearchableList } from '../PagedList';
import { useFormText } from '../use-form-text';

interface RuleValueInputProps {
  rule: Rule;
  onChange: (values: RuleValue[]) => void;
}

/** The control that suits the type of the rule's question. */
export function RuleValueInput({ rule, onChange }: RuleValueInputProps) {
  const { t } = useTranslation();
  const { fields } = useEditor().draft;
  const type = findField(fields, rule.field)?.type ?? 'text';
  const label = t('editor.question.answer');
  const [value] = rule.values;

  if (hasValueList(rule.field, fields)) return <ValueChecklist rule={rule} onChange={onChange} />;
  if (isNumberType(type)) {
    return (
      <NumberField
        label={label}
        value={typeof value === 'number' ? value : undefined}
        onChange={(number) => onChange(number === undefined ? [] : [number])}
      />
    );
  }
  if (type === 'photoless-boolean') {
    const options = [
      { value: true, label: t('common.yes') },
      { value: false, label: t('common.no') },
    ];
    return (
      <Select
        label={label}
        options={options}
        value={value}
        onChange={(answer) => onChange([answer])}
      />
    );
  }
  return (
    <TextField
      label={label}
      value={String(value ?? '')}
      onChangeText={(text) => onChange(text === '' ? [] : [text])}
      maxLength={MAX_LABEL_LENGTH}
    />
  );
}

function ValueChecklist({ rule: { field, values }, onChange }: RuleValueInputProps) {
  const { getValueName } = useFormText();
  // The saved values come first, and include retired ones so that they can be unticked.
  const [savedValues] = useState(values);
  const options = [
    ...savedValues.map((value) => ({ value, label: getValueName(field, value) })),
    ...useValueOptions(field).filter(({ value }) => !savedValues.includes(value)),
  ];

  function toggleValue(value: RuleValue) {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <SearchableList
      items={options}
      getName={(option) => option.label}
      renderItem={({ value, label }) => (
        <Option
          key={String(value)}
          role="checkbox"
          label={label}
          selected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      )}
    />
  );
}

function useValueOptions(key: string): SelectOption<string>[] {
  const { language } = useTranslation().i18n;
  const { sites, species } = useCatalogue();
  const field = findField(useEditor().draft.fields, key);
  if (key === SITE_FIELD) {
    return sites
      .filter((site) => site.active)
      .map((site) => ({ value: site.id, label: site.name }));
  }
  if (field?.type === 'species') {
    return species
      .filter((entry) => entry.active)
      .map((entry) => ({ value: entry.id, label: getSpeciesName(entry, language) }));
  }
  return (field?.choices ?? []).map((choice) => ({
    value: choice.value,
    label: getItemName(choice, language),
  }));
}
