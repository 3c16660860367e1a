import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { LocalRecord } from '@catch/client/model';
import { useClient, useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ErrorState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { useIsCompact } from '../../ui/text-scale';
import { RecordRow } from './RecordRow';
import { Tallies } from './Tallies';

const getRecordKey = (record: LocalRecord) => record.id;
const renderRecord = (record: LocalRecord) => <RecordRow record={record} />;

export function MyRecordsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const { records, hasMore } = useView('records');
  const isCompact = useIsCompact();
  const nextPage = useMutation({ mutationFn: () => client.records.loadMoreRecords() });
  const newRecordButton = (
    <Button
      large
      variant="primary"
      icon={Plus}
      iconPosition={isCompact && records.length > 0 ? 'only' : 'start'}
      label={t('records.newRecord')}
      onPress={() => navigation.navigate('NewRecord')}
    />
  );

  function loadNextPage() {
    if (hasMore && !nextPage.isPending) nextPage.mutate();
  }

  if (records.length === 0) {
    return (
      <Screen kind="tab" title={t('records.title')}>
        <EmptyState
          icon={ClipboardList}
          title={t('records.emptyTitle')}
          message={t('records.emptyMessage')}
        >
          {newRecordButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen kind="tab" title={t('records.title')} scrolls={false} footer={newRecordButton}>
      <List
        items={records}
        getKey={getRecordKey}
        renderItem={renderRecord}
        header={<Tallies />}
        footer={
          nextPage.error ? <ErrorState error={nextPage.error} onRetry={loadNextPage} /> : undefined
        }
        onEndReached={loadNextPage}
      />
    </Screen>
  );
}
