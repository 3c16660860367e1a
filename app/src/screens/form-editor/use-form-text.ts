import { SITE_FIELD, type Condition } from '@catch/domain/forms/condition';
import { listPublishedChoices } from '@catch/domain/forms/field-history';
import type { FieldDef } from '@catch/domain/forms/form';
import type { FormProblem } from '@catch/domain/forms/form-problem';
import { truncateText } from '@catch/domain/text';
import { useTranslation } from 'react-i18next';
import { getLanguageName } from '../../editing/language-options';
import { PART_SEPARATOR, useRecordText } from '../../records/use-record-text';
import { findField } from './draft/edit-fields';
import type { FormItem } from './draft/items';
import { parseCondition, type Rule, type RuleValue } from './draft/rules';
import { getItemName } from './draft/translations';
import { useEditor } from './editor-context';

const MAX_SUMMARY_LENGTH = 120;

/** Puts the draft's questions, conditions and problems into the admin's words. */
export function useFormText() {
  const { t, i18n } = useTranslation();
  const { getSiteName, formatAnswer } = useRecordText();
  const { draft, problems } = useEditor();

  const getName = (item: FormItem) => getItemName(item, i18n.language);
  const findTarget = (key: string) => findField(draft.fields, key) ?? findField(draft.history, key);

  function summariseField({ type, level, required }: FieldDef): string {
    const parts: string[] = [t(`editor.types.${type}`), t(`editor.levels.${level}`)];
    if (required) parts.push(t('editor.question.required'));
    return parts.join(PART_SEPARATOR);
  }

  function getTargetName(key: string): string {
    if (key === SITE_FIELD) return t('editor.condition.site');
    const field = findTarget(key);
    return field ? getName(field) : key;
  }

  function getValueName(key: string, value: RuleValue): string {
    if (key === SITE_FIELD) return getSiteName(String(value));
    const field = findTarget(key);
    if (!field) return String(value);
    const choice =
      field.choices?.find((candidate) => candidate.value === value) ??
      listPublishedChoices(findField(draft.history, key)).find(
        (candidate) => candidate.value === value,
      );
    return choice ? getName(choice) : formatAnswer(field, value);
  }

  function getOperatorName({ field, operator }: Omit<Rule, 'values'>): string {
    const isMultiple = findTarget(field)?.type === 'multiChoice';
    if (isMultiple && operator === 'eq') return t('editor.operators.includes');
    if (isMultiple && operator === 'ne') return t('editor.operators.excludes');
    return t(`editor.operators.${operator}`);
  }

  function describeRule(rule: Rule): string {
    const answers = rule.values.map((value) => getValueName(rule.field, value));
    return t('editor.condition.sentence', {
      question: getTargetName(rule.field),
      operator: getOperatorName(rule),
      answer: answers.join(` ${t('editor.conjunctions.any')} `),
    }).trim();
  }

  function describeCondition(condition: Condition, isNested = false): string {
    const node = parseCondition(condition, draft.fields);
    if ('rule' in node) return describeRule(node.rule);
    const text = node.members
      .map((member) => describeCondition(member, true))
      .join(` ${t(`editor.conjunctions.${node.junction}`)} `);
    return isNested ? `(${text})` : text;
  }

  function describeProblem({ code, params }: FormProblem): string {
    const { target, value = '' } = params;
    const names = typeof target === 'string' && {
      target: getTargetName(target),
      value: getValueName(target, value),
    };
    return t(`editor.problems.${code}`, { replace: { ...params, ...names } });
  }

  return {
    getName,
    summariseField,
    getTargetName,
    getValueName,
    getOperatorName,
    describeRule,
    describeCondition,
    describeProblem,
    summariseCondition: (condition: Condition) =>
      t('editor.condition.summary', {
        condition: truncateText(describeCondition(condition), MAX_SUMMARY_LENGTH),
      }),
    /** The distinct problems of one field, or of the whole form for the key ''. */
    describeProblems: (key: string) => [
      ...new Set(problems.filter(({ field }) => field === key).map(describeProblem)),
    ],
    formatLanguageLabel: (label: string, language: string) =>
      t('catalogue.translationLabel', { label, language: getLanguageName(language) }),
  };
}
