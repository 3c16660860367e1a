import type { ListedRecord } from '@catch/domain/api/records';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { useIsWideLayout } from '../../ui/text-scale';
import { countFilters, removeInvalidDates, toRecordFilters } from './filter-params';
import { MoreRecordsButton } from './MoreRecordsButton';
import { useRecordList } from './record-queries';
import { RecordFilterBar } from './RecordFilterBar';
import { RecordTable } from './RecordTable';
import { RecordTags } from './RecordTags';
import type { ReviewParams } from './routes';
import { useRecordSummariser } from './use-record-summary';

export function AdminRecordsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ReviewParams, 'AdminRecords'>>();
  const params = removeInvalidDates(useRoute<RouteProp<ReviewParams, 'AdminRecords'>>().params);
  const query = useRecordList(toRecordFilters(params));
  const records = query.data ?? [];
  const summariseRecord = useRecordSummariser();
  const isWide = useIsWideLayout();

  const openRecord = ({ id }: ListedRecord) => navigation.navigate('AdminRecord', { recordId: id });

  function renderRow(record: ListedRecord) {
    const { title, subtitle } = summariseRecord(record);
    return (
      <ListRow
        testID="admin-record-row"
        title={title}
        subtitle={subtitle}
        onPress={() => openRecord(record)}
      >
        <RecordTags record={record} />
      </ListRow>
    );
  }

  const header = (
    <RecordFilterBar params={params} onChange={(changes) => navigation.setParams(changes)} />
  );
  const footer = (
    <QueryState query={query}>
      {({ length }) =>
        length > 0 ? (
          <MoreRecordsButton query={query} />
        ) : (
          <NoRecords isFiltered={countFilters(params) > 0} />
        )
      }
    </QueryState>
  );

  return (
    <Screen title={t('review.list.title')} width="wide" scrolls={isWide}>
      {isWide ? (
        <>
          {header}
          {records.length > 0 && (
            <RecordTable records={records} summariseRecord={summariseRecord} onOpen={openRecord} />
          )}
          {footer}
        </>
      ) : (
        <List
          items={records}
          getKey={({ id }) => id}
          renderItem={renderRow}
          header={header}
          footer={footer}
        />
      )}
    </Screen>
  );
}

function NoRecords({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('review.list.noMatchTitle')}
      message={t('review.list.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon={Table}
      title={t('records.emptyTitle')}
      message={t('review.list.emptyMessage')}
    />
  );
}
