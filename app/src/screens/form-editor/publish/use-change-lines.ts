import type { Condition } from '@catch/domain/forms/condition';
import type { Choice, FieldDef } from '@catch/domain/forms/form';
import type { Translations } from '@catch/domain/languages';
import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/formatters';
import { PART_SEPARATOR } from '../../../records/use-record-text';
import { diffItems } from '../draft/diff';
import type { FormItem } from '../draft/items';
import { useFormText } from '../use-form-text';

/** Returns one line for each difference between two versions of a question. */
export function useChangeLines(beforeField: FieldDef, afterField: FieldDef): string[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { getName, describeCondition, formatLanguageLabel } = useFormText();
  const formatBoolean = (value: boolean) => (value ? t('common.yes') : t('common.no'));

  function describeValue<Value>(
    label: string,
    before: Value | undefined,
    after: Value | undefined,
    formatValue: (value: Value) => string = String,
  ): string[] {
    if (isEqual(before, after)) return [];
    const formatSide = (value: Value | undefined) =>
      value === undefined ? t('editor.changes.none') : formatValue(value);
    return [
      t('editor.changes.value', { label, before: formatSide(before), after: formatSide(after) }),
    ];
  }

  function describeTexts(label: string, before: Translations, after: Translations): string[] {
    return Object.keys({ ...before, ...after }).flatMap((language) =>
      describeValue(formatLanguageLabel(label, language), before[language], after[language]),
    );
  }

  function describeItem(before: FormItem, after: FormItem): string[] {
    return [
      ...describeTexts(t('editor.question.name'), before.labels, after.labels),
      ...(before.icon === after.icon ? [] : [t('editor.changes.picture')]),
      ...describeValue<Condition>(
        t('editor.condition.rule'),
        before.showWhen,
        after.showWhen,
        describeCondition,
      ),
    ];
  }

  function describeChoices(beforeChoices: Choice[] = [], afterChoices: Choice[] = []): string[] {
    const { added, retired, changed, isReordered } = diffItems(beforeChoices, afterChoices);
    return [
      ...(isReordered ? [t('editor.changes.choiceOrder')] : []),
      ...added.map((choice) => t('editor.changes.choiceAdded', { name: getName(choice) })),
      ...retired.map((choice) => t('editor.changes.choiceRetired', { name: getName(choice) })),
      ...changed.flatMap(({ before, after }) =>
        [
          ...describeItem(before, after),
          ...describeValue(t('editor.choices.faoCode'), before.faoCode, after.faoCode),
        ].map((line) => getName(after) + PART_SEPARATOR + line),
      ),
    ];
  }

  return [
    ...describeItem(beforeField, afterField),
    ...describeTexts(t('editor.question.prompt'), beforeField.prompts, afterField.prompts),
    ...describeValue(
      t('editor.question.required'),
      beforeField.required,
      afterField.required,
      formatBoolean,
    ),
    ...describeValue(t('editor.question.min'), beforeField.min, afterField.min, formatNumber),
    ...describeValue(t('editor.question.max'), beforeField.max, afterField.max, formatNumber),
    ...describeValue(t('editor.question.unit'), beforeField.unit, afterField.unit),
    ...describeChoices(beforeField.choices, afterField.choices),
  ];
}
