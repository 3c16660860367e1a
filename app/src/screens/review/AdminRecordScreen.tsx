import type { RecordDetail } from '@catch/domain/api/records';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RecordAnswersView } from '../../records/RecordAnswersView';
import { RecordMap } from '../../records/RecordMap';
import { Field } from '../../ui/Field';
import { Column } from '../../ui/layout';
import { ErrorNotice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useFormConfig, useRecordDetail } from './record-queries';
import { RecordActions } from './RecordActions';
import { RecordDigest } from './RecordDigest';
import { RecordHistory } from './RecordHistory';
import { RecordTags } from './RecordTags';
import { ReportCard } from './ReportCard';
import type { ReviewParams } from './routes';
import { SideBySide } from './SideBySide';
import { useRecordSummariser } from './use-record-summary';

export function AdminRecordScreen() {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<ReviewParams, 'AdminRecord'>>();
  const query = useRecordDetail(params.recordId);
  return (
    <Screen title={t('records.detail.title')} width="wide">
      {query.data && <ErrorNotice error={query.error} />}
      <QueryState query={query}>{(record) => <RecordView record={record} />}</QueryState>
    </Screen>
  );
}

function RecordView({ record }: { record: RecordDetail }) {
  const { t } = useTranslation();
  const summariseRecord = useRecordSummariser();
  const { title, subtitle, member: authorName } = summariseRecord(record);
  const { duplicatedRecord, reports = [] } = record;

  return (
    <QueryState query={useFormConfig(record.configId)}>
      {({ fields }) => (
        <>
          <SideBySide>
            <Column gap="xs">
              <Text variant="prompt">{title}</Text>
              <Text variant="caption">{subtitle}</Text>
              <RecordTags record={record} />
            </Column>
            <RecordActions record={record} />
          </SideBySide>
          <SideBySide>
            <Column>
              {reports.map((report) => (
                <ReportCard key={report.id} report={report} authorName={authorName} />
              ))}
              <RecordAnswersView record={record} fields={fields} />
            </Column>
            <Column>
              {duplicatedRecord && (
                <Field label={t('review.queue.duplicatedRecord')}>
                  <RecordDigest
                    record={duplicatedRecord}
                    summary={summariseRecord(duplicatedRecord)}
                  />
                </Field>
              )}
              <RecordMap position={record} />
              <RecordHistory record={record} fields={fields} authorName={authorName} />
            </Column>
          </SideBySide>
        </>
      )}
    </QueryState>
  );
}
