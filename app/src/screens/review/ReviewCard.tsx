import type { ListedRecord } from '@catch/domain/api/records';
import type { CatchRecord } from '@catch/domain/records/record';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Card, Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Option } from '../../ui/Option';
import { spacing } from '../../ui/theme';
import type { Decision } from './DecisionDialog';
import { RecordDigest } from './RecordDigest';
import { SideBySide } from './SideBySide';
import type { RecordSummary } from './use-record-summary';

export const QUEUE_DECISIONS = ['keep', 'exclude'] as const;

interface ReviewCardProps {
  record: ListedRecord;
  summariseRecord: (record: CatchRecord) => RecordSummary;
  isSelected: boolean;
  onToggle: () => void;
  onDecide: (decision: Decision) => void;
}

export function ReviewCard({
  record,
  summariseRecord,
  isSelected,
  onToggle,
  onDecide,
}: ReviewCardProps) {
  const { t } = useTranslation();
  const { duplicatedRecord, reports = [] } = record;
  const summary = summariseRecord(record);
  const digest = <RecordDigest record={record} summary={summary} />;

  return (
    <Card testID="review-card" style={styles.card}>
      {duplicatedRecord ? (
        <SideBySide>
          <Field label={t('review.queue.thisRecord')}>{digest}</Field>
          <Field label={t('review.queue.duplicatedRecord')}>
            <RecordDigest record={duplicatedRecord} summary={summariseRecord(duplicatedRecord)} />
          </Field>
        </SideBySide>
      ) : (
        digest
      )}
      {record.corrected && <Notice message={t('review.queue.reopened')} />}
      {reports.map(({ id, message }) => (
        <Notice key={id} icon={MessageSquare} message={message} />
      ))}
      <Row wrap gap="sm">
        <Option
          hidesLabel
          role="checkbox"
          label={t('review.queue.select', { record: summary.title })}
          selected={isSelected}
          onPress={onToggle}
        />
        <Column fill />
        {QUEUE_DECISIONS.map((decision) => (
          <Button
            key={decision}
            label={t(`review.decisions.actions.${decision}`)}
            onPress={() => onDecide(decision)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
