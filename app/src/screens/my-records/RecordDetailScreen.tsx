import type { LocalRecord } from '@catch/client/model';
import { isEditableStatus } from '@catch/domain/records/record';
import { useRoute, type RouteProp } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { RecordAnswersView } from '../../records/RecordAnswersView';
import { RecordMap } from '../../records/RecordMap';
import { useClient } from '../../state/app-context';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { EditActions } from './EditActions';
import { MistakeReports } from './MistakeReports';
import { RecordStatus } from './RecordStatus';
import { ReportMistakeButton } from './ReportMistakeButton';
import type { MyRecordsParams } from './routes';
import { useRecordsQuery } from './use-records-query';

export function RecordDetailScreen() {
  const { t } = useTranslation();
  const { recordId } = useRoute<RouteProp<MyRecordsParams, 'RecordDetail'>>().params;
  const { records } = useClient();
  const query = useRecordsQuery(
    ['record', recordId],
    async () => (await records.findRecord(recordId)) ?? null,
  );

  return (
    <Screen title={t('records.detail.title')} footer={query.data && renderActions(query.data)}>
      <QueryState query={query}>
        {(record) =>
          record ? (
            <RecordDetail record={record} />
          ) : (
            <EmptyState
              icon={SearchX}
              title={t('records.detail.missingTitle')}
              message={t('records.detail.missingMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function renderActions({ id, status }: LocalRecord) {
  if (isEditableStatus(status)) return <EditActions recordId={id} />;
  return status === 'sent' ? <ReportMistakeButton recordId={id} /> : null;
}

function RecordDetail({ record }: { record: LocalRecord }) {
  const { t } = useTranslation();
  const fields = useClient().catalogue.getConfig(record.configId)?.fields ?? [];
  return (
    <>
      <RecordStatus record={record} />
      <MistakeReports reports={record.reports} />
      <RecordAnswersView record={record} fields={fields} />
      <Heading aria-level={2}>{t('records.map.title')}</Heading>
      <RecordMap position={record} />
    </>
  );
}
