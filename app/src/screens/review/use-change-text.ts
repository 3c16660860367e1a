import { getAnswer, type Answers } from '@catch/domain/forms/answers';
import type { FieldDef } from '@catch/domain/forms/form';
import { listChangedKeys, listLineDifferences } from '@catch/domain/records/differences';
import type { CatchLine, RecordVersion } from '@catch/domain/records/record';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { PART_SEPARATOR, useRecordText } from '../../records/use-record-text';

/** Puts a record's lines, and the differences between two of its versions, into words. */
export function useChangeText(fields: FieldDef[]) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getSiteName, getLabel, formatAnswer, describeLine, summariseAnswers } = useRecordText();

  function describeChange(label: string, before: string, after: string): string[] {
    return before === after ? [] : [t('review.history.change', { label, before, after })];
  }

  function describeAnswerChanges(before: Answers, after: Answers): string[] {
    const changedKeys = listChangedKeys(before, after);
    return fields
      .filter(({ key }) => changedKeys.includes(key))
      .flatMap((field) => {
        const formatIn = (answers: Answers) => formatAnswer(field, getAnswer(answers, field.key));
        return describeChange(getLabel(field), formatIn(before), formatIn(after));
      });
  }

  function summariseIndividuals({ individuals = [] }: CatchLine): string {
    const texts = individuals.map((individual) => summariseAnswers(fields, individual));
    return texts.join('; ') || t('records.answers.notAnswered');
  }

  function summariseLine({ values }: CatchLine, lineIndex: number): string {
    const { title, otherFields } = describeLine(fields, values, lineIndex);
    return [title, summariseAnswers(otherFields, values)].filter(Boolean).join(PART_SEPARATOR);
  }

  function describeEditedLine(before: CatchLine, after: CatchLine, lineIndex: number): string[] {
    const { title } = describeLine(fields, after.values, lineIndex);
    return [
      ...describeAnswerChanges(before.values, after.values),
      ...describeChange(
        t('review.history.individuals'),
        summariseIndividuals(before),
        summariseIndividuals(after),
      ),
    ].map((text) => title + PART_SEPARATOR + text);
  }

  function describeLineChanges(oldLines: CatchLine[], newLines: CatchLine[]): string[] {
    return listLineDifferences(oldLines, newLines).flatMap(({ before, after }) => {
      if (before && after) return describeEditedLine(before, after, newLines.indexOf(after));
      if (after)
        return t('review.history.added', { line: summariseLine(after, newLines.indexOf(after)) });
      if (before)
        return t('review.history.removed', {
          line: summariseLine(before, oldLines.indexOf(before)),
        });
      return [];
    });
  }

  function describeChanges(before: RecordVersion, after: RecordVersion): string[] {
    return [
      ...describeChange(
        t('records.answers.site'),
        getSiteName(before.landingSiteId),
        getSiteName(after.landingSiteId),
      ),
      ...describeChange(
        t('records.answers.time'),
        formatDateTime(before.occurredAt),
        formatDateTime(after.occurredAt),
      ),
      ...describeAnswerChanges(before.values, after.values),
      ...describeLineChanges(before.lines, after.lines),
    ];
  }

  return { summariseLine, describeChanges };
}
