import type { ListedRecord, RecordPage } from '@catch/domain/api/records';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { PART_SEPARATOR, useRecordText } from '../../records/use-record-text';
import { useClient } from '../../state/app-context';
import { buildPath } from '../../state/server-data';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { ErrorState, LoadingState } from '../../ui/QueryState';
import { Tag } from '../../ui/Tag';
import { Heading } from '../../ui/Text';

/** The member's records with their upload times, newest first. `header` scrolls with them. */
export function MemberActivity({ memberId, header }: { memberId: string; header?: ReactNode }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const query = useInfiniteQuery({
    queryKey: ['memberActivity', memberId],
    queryFn: ({ pageParam: cursor }) =>
      api.sendRequest<RecordPage>('GET', buildPath('/records', { memberId, cursor })),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  const records = query.data?.pages.flatMap((page) => page.records) ?? [];

  function renderFooter() {
    if (query.isPending || query.isFetchingNextPage) return <LoadingState />;
    if (query.error)
      return (
        <ErrorState
          error={query.error}
          onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
        />
      );
    if (records.length > 0) return undefined;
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
      items={records}
      getKey={({ id }) => id}
      renderItem={(record) => <ActivityRow record={record} />}
      header={
        <Column gap="xl">
          {header}
          <Heading>{t('members.activity.title')}</Heading>
        </Column>
      }
      footer={renderFooter()}
      onEndReached={
        query.hasNextPage && !query.isFetching && !query.error
          ? () => query.fetchNextPage()
          : undefined
      }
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
      title={[getSiteName(record.landingSiteId), formatTotalWeight(record.lines)].join(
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
    </ListRow>
  );
}
