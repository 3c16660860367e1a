import type { ReviewCounts } from '@catch/domain/api/records';
import { MAX_QUEUE_COUNT } from '@catch/domain/records/record';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerQuery } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DecisionDialog, type Decision, type PendingDecision } from './DecisionDialog';
import { MoreRecordsButton } from './MoreRecordsButton';
import { useRecordList } from './record-queries';
import { QUEUE_DECISIONS, ReviewCard } from './ReviewCard';
import { useRecordSummariser } from './use-record-summary';
import { useSelection } from './use-selection';

export function ReviewScreen() {
  const { t } = useTranslation();
  const query = useRecordList({ needsReview: true });
  const records = query.data ?? [];
  const summariseRecord = useRecordSummariser();
  const { selectedRecords, isSelected, selectRecords, toggleRecord } = useSelection(records);
  const hasSelection = selectedRecords.length > 0;
  const [pending, setPending] = useState<PendingDecision>();

  return (
    <Screen
      title={t('review.queue.title')}
      width="wide"
      scrolls={false}
      footer={
        hasSelection && (
          <BulkActions
            selectedCount={selectedRecords.length}
            onDecide={(decision) => setPending({ decision, records: selectedRecords })}
          />
        )
      }
    >
      <List
        items={records}
        getKey={({ id }) => id}
        renderItem={(record) => (
          <ReviewCard
            record={record}
            summariseRecord={summariseRecord}
            isSelected={isSelected(record)}
            onToggle={() => toggleRecord(record)}
            onDecide={(decision) => setPending({ decision, records: [record] })}
          />
        )}
        header={
          <QueueHeader
            hasSelection={hasSelection}
            onToggleAll={() => selectRecords(hasSelection ? [] : records)}
          />
        }
        footer={
          <QueryState query={query}>
            {({ length }) => (length > 0 ? <MoreRecordsButton query={query} /> : <EmptyQueue />)}
          </QueryState>
        }
      />
      {pending && <DecisionDialog {...pending} onClose={() => setPending(undefined)} />}
    </Screen>
  );
}

function QueueHeader({
  hasSelection,
  onToggleAll,
}: {
  hasSelection: boolean;
  onToggleAll: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queueCount = 0, heldCount = 0 } = useServerQuery<ReviewCounts>('/review').data ?? {};
  return (
    <Column>
      {heldCount > 0 && (
        <Notice tone="warning" message={t('review.held.notice', { count: heldCount })}>
          <Row>
            <Button
              label={t('review.held.open')}
              onPress={() => navigation.navigate('HeldRecords')}
            />
          </Row>
        </Notice>
      )}
      {queueCount > 0 && (
        <Row wrap justify="space-between">
          <Text variant="heading">
            {t('review.queue.count', {
              number: queueCount < MAX_QUEUE_COUNT ? queueCount : `${queueCount}+`,
            })}
          </Text>
          <Button
            label={hasSelection ? t('review.queue.selectNone') : t('review.queue.selectAll')}
            onPress={onToggleAll}
          />
        </Row>
      )}
    </Column>
  );
}

function BulkActions({
  selectedCount,
  onDecide,
}: {
  selectedCount: number;
  onDecide: (decision: Decision) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm">
      {QUEUE_DECISIONS.map((decision) => (
        <Button
          key={decision}
          label={t(`review.queue.bulk.${decision}`, { number: selectedCount })}
          variant={decision === 'keep' ? 'primary' : 'danger'}
          onPress={() => onDecide(decision)}
          style={styles.bulkButton}
        />
      ))}
    </Row>
  );
}

function EmptyQueue() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('review.queue.emptyTitle')}
      message={t('review.queue.emptyMessage')}
    />
  );
}

const styles = StyleSheet.create({ bulkButton: { flexGrow: 1 } });
