import type { ListedRecord } from '@catch/domain/api/records';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { PART_SEPARATOR, useRecordText } from '../../records/use-record-text';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Tag } from '../../ui/Tag';
import { Heading } from '../../ui/Text';
import { MoreRecordsButton } from '../review/MoreRecordsButton';
import { useRecordList } from '../review/record-queries';
import { RecordTags } from '../review/RecordTags';

/** The member's records with their upload times, newest first. `header` scrolls with them. */
export function MemberActivity({ memberId, header }: { memberId: string; header?: ReactNode }) {
  const { t } = useTranslation();
  const query = useRecordList({ memberId });

  function renderFooter(records: ListedRecord[]) {
    if (records.length > 0) return <MoreRecordsButton query={query} />;
    return (
      <EmptyState
        icon={ClipboardList}
        title={t('members.activity.emptyTitle')}
        message={t('members.activity.emptyMessage')}
      />
    );
  }

  return (
    <List
      items={query.data ?? []}
      getKey={({ id }) => id}
      renderItem={(record) => <ActivityRow record={record} />}
      header={
        <Column gap="xl">
          {header}
          <Heading>{t('members.activity.title')}</Heading>
        </Column>
      }
      footer={<QueryState query={query}>{renderFooter}</QueryState>}
    />
  );
}

function ActivityRow({ record }: { record: ListedRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { getSiteName, formatTotalWeight } = useRecordText();
  return (
    <ListRow
      testID="activity-row"
      title={[formatTotalWeight(record.lines), getSiteName(record.landingSiteId)].join(
        PART_SEPARATOR,
      )}
      subtitle={formatDateTime(record.occurredAt)}
      onPress={() => navigation.navigate('AdminRecord', { recordId: record.id })}
    >
      <Tag
        label={t('members.activity.uploaded', { time: formatDateTime(record.serverReceivedAt) })}
        icon={CloudUpload}
        tone="info"
      />
      <RecordTags record={record} />
    </ListRow>
  );
}
