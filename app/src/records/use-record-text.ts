import { findSpeciesQualifier } from '@catch/client/entry/species-qualifier';
import type { LocalRecord } from '@catch/client/model';
import { getAnswer, isAnswered, type Answer, type Answers } from '@catch/domain/forms/answers';
import { FIXED_FIELDS } from '@catch/domain/forms/fixed-fields';
import { getChoiceLabel, getFieldLabel, hasChoices, type FieldDef } from '@catch/domain/forms/form';
import type { CatchLine } from '@catch/domain/records/record';
import { sumLineWeights } from '@catch/domain/records/weight';
import { getSpeciesName } from '@catch/domain/taxonomy/species';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/formatters';
import { useCatalogue, useClient, useProfile } from '../state/app-context';
import { describeRejection } from './describe-rejection';

export const PART_SEPARATOR = ' · ';
/** Every choice of an imported list has it, so it distinguishes nothing. */
export const DEFAULT_CHOICE_ICON = 'other';

/** Turns a record's stored values into the words and pictures that the user sees. */
export function useRecordText() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { formatNumber, formatWeight } = useFormatters();
  const { catalogue } = useClient();
  const { sites, species: speciesList } = useCatalogue();
  const { currency } = useProfile().organisation;

  const getLabel = (field: FieldDef) => getFieldLabel(field, language);
  const getUnit = (field: FieldDef) => field.unit ?? (field.key === 'price' ? currency : undefined);

  function getSiteName(siteId: string | undefined): string {
    return sites.find(({ id }) => id === siteId)?.name ?? t('records.answers.unknownSite');
  }

  function formatQuantity(field: FieldDef, quantity: number): string {
    const value = formatNumber(quantity);
    const unit = getUnit(field);
    return unit ? t('records.answers.withUnit', { value, unit }) : value;
  }

  function formatSpecies(speciesId: string): string {
    const species = catalogue.getSpecies(speciesId);
    if (!species) return t('records.answers.unknownSpecies', { id: speciesId });
    const name = getSpeciesName(species, language);
    const qualifier = findSpeciesQualifier(species, speciesList, language);
    return qualifier ? `${name} (${qualifier})` : name;
  }

  function formatAnswer(field: FieldDef, answer: Answer | undefined): string {
    if (!isAnswered(answer)) return t('records.answers.notAnswered');
    if (Array.isArray(answer)) return answer.map((value) => formatAnswer(field, value)).join(', ');
    if (typeof answer === 'boolean') return answer ? t('common.yes') : t('common.no');
    if (typeof answer === 'number') return formatQuantity(field, answer);
    if (field.type === 'species') return formatSpecies(answer);
    const choice = findChoice(field, answer);
    return choice ? getChoiceLabel(choice, language) : answer;
  }

  function getAnswerPicture(field: FieldDef, answer: Answer | undefined): string {
    if (typeof answer !== 'string') return field.icon;
    const item =
      field.type === 'species' ? catalogue.getSpecies(answer) : findChoice(field, answer);
    const hasDefaultIcon = field.type !== 'species' && item?.icon === DEFAULT_CHOICE_ICON;
    return !item || hasDefaultIcon ? field.icon : item.icon;
  }

  /** Joins the given answers of `fields`. A quantity with a unit needs no label. */
  function summariseAnswers(fields: FieldDef[], answers: Answers): string {
    return fields
      .filter(({ key }) => isAnswered(getAnswer(answers, key)))
      .map((field) => {
        const value = formatAnswer(field, getAnswer(answers, field.key));
        // Beside a weight, a bare price would read as the line's total.
        if (field.key === 'price') return `${value}/${FIXED_FIELDS.weight.unit}`;
        return getUnit(field)
          ? value
          : t('records.answers.labelled', { label: getLabel(field), value });
      })
      .join(PART_SEPARATOR);
  }

  /** A line is named by its species, else by its first choice, else by its number. */
  function describeLine(fields: FieldDef[], values: Answers, lineIndex: number) {
    const lineFields = fields.filter(({ level }) => level === 'line');
    const answeredFields = lineFields.filter(({ key }) => isAnswered(getAnswer(values, key)));
    const titleField =
      answeredFields.find(({ type }) => type === 'species') ??
      answeredFields.find(({ type }) => type === 'choice');
    const answer = titleField && getAnswer(values, titleField.key);
    return {
      title: titleField
        ? formatAnswer(titleField, answer)
        : t('records.answers.line', { number: lineIndex + 1 }),
      picture: titleField ? getAnswerPicture(titleField, answer) : 'fish',
      otherFields: lineFields.filter((field) => field !== titleField),
    };
  }

  /** Tells an empty trip and an unweighed one from a weight of 0. */
  function formatTotalWeight(lines: Pick<CatchLine, 'values'>[]): string {
    if (lines.length === 0) return t('records.answers.nothingCaught');
    const hasWeight = lines.some(({ values }) => typeof values.weight === 'number');
    return hasWeight ? formatWeight(sumLineWeights(lines)) : t('records.answers.notWeighed');
  }

  function getRejectionReason(
    record: Pick<LocalRecord, 'configId' | 'rejection' | 'rejectReason'>,
  ): string {
    const fields = catalogue.getConfig(record.configId)?.fields ?? [];
    return describeRejection(record.rejection, {
      t,
      language,
      fields,
      fallback: record.rejectReason,
    });
  }

  return {
    getLabel,
    getUnit,
    getSiteName,
    getAnswerPicture,
    getRejectionReason,
    formatQuantity,
    formatAnswer,
    formatTotalWeight,
    summariseAnswers,
    describeLine,
  };
}

function findChoice(field: FieldDef, value: string) {
  return hasChoices(field) ? field.choices?.find((choice) => choice.value === value) : undefined;
}
