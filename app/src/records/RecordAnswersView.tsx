import { getAnswer, isAnswered, type Answers } from '@catch/domain/forms/answers';
import type { FieldDef } from '@catch/domain/forms/form';
import type { CatchLine, RecordAnswers } from '@catch/domain/records/record';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/formatters';
import { Picture } from '../pictures/Picture';
import { Card, Column, Divider, Row } from '../ui/layout';
import { Heading, Text } from '../ui/Text';
import { AnswerList, AnswerRow } from './AnswerRow';
import { PictureRow } from './PictureRow';
import { useRecordText } from './use-record-text';
import { ValueRow } from './ValueRow';

interface RecordAnswersViewProps {
  record: RecordAnswers & { occurredAt: string };
  /** Of the record's own form version. */
  fields: FieldDef[];
}

/** A record's site, time, trip answers, lines and individuals, read-only, in one column. */
export function RecordAnswersView({ record, fields }: RecordAnswersViewProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getSiteName, getLabel, getAnswerPicture, formatAnswer, formatTotalWeight } =
    useRecordText();

  return (
    <Column>
      <AnswerList>
        <AnswerRow
          picture="site"
          label={t('records.answers.site')}
          value={getSiteName(record.landingSiteId)}
        />
        <AnswerRow
          picture="date"
          label={t('records.answers.time')}
          value={formatDateTime(record.occurredAt)}
        />
        {listAnswers(fields, record.values).map(({ field, answer }) => (
          <AnswerRow
            key={field.key}
            picture={getAnswerPicture(field, answer)}
            label={getLabel(field)}
            value={formatAnswer(field, answer)}
          />
        ))}
      </AnswerList>
      {fields.some(({ level }) => level !== 'trip') && (
        <Row wrap justify="space-between">
          <Heading aria-level={2}>{t('records.answers.catch')}</Heading>
          <Text variant="heading">{formatTotalWeight(record.lines)}</Text>
        </Row>
      )}
      {record.lines.map((line, lineIndex) => (
        <LineCard key={lineIndex} line={line} lineIndex={lineIndex} fields={fields} />
      ))}
    </Column>
  );
}

interface LineCardProps {
  line: CatchLine;
  lineIndex: number;
  fields: FieldDef[];
}

function LineCard({ line: { values, individuals = [] }, lineIndex, fields }: LineCardProps) {
  const { t } = useTranslation();
  const { describeLine, getLabel, formatAnswer, summariseAnswers } = useRecordText();
  const { title, picture, otherFields } = describeLine(fields, values, lineIndex);

  return (
    <Card gap="sm" testID="catch-line">
      <PictureRow picture={<Picture name={picture} />}>
        <Text variant="heading">{title}</Text>
      </PictureRow>
      {listAnswers(otherFields, values).map(({ field, answer }) => (
        <ValueRow key={field.key} label={getLabel(field)} value={formatAnswer(field, answer)} />
      ))}
      {individuals.length > 0 && (
        <>
          <Divider />
          <Text variant="label">
            {t('records.answers.measuredCount', { count: individuals.length })}
          </Text>
        </>
      )}
      {individuals.map((individual, index) => (
        <ValueRow
          key={index}
          label={t('records.answers.individual', { number: index + 1 })}
          value={summariseAnswers(fields, individual)}
        />
      ))}
    </Card>
  );
}

function listAnswers(fields: FieldDef[], answers: Answers) {
  return fields
    .map((field) => ({ field, answer: getAnswer(answers, field.key) }))
    .filter(({ answer }) => isAnswered(answer));
}
