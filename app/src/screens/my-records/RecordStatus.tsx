import type { LocalRecord } from '@catch/client/model';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { StatusTag } from '../../records/StatusTag';
import { useRecordText } from '../../records/use-record-text';
import { useClient, useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

/** Shows a record's status, and what the server or an admin did with it. */
export function RecordStatus({ record }: { record: LocalRecord }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, serverReceivedAt, corrected, excluded } = record;
  const hasUnsavedEdit = useView('drafts').some(({ id }) => id === record.id);
  return (
    <Column>
      <Row wrap gap="sm">
        <StatusTag status={status} />
        {status === 'pending' && <Text variant="caption">{t('records.detail.pending')}</Text>}
        {status === 'sent' && serverReceivedAt !== undefined && (
          <Text variant="caption">
            {t('records.detail.sentAt', { time: formatDateTime(serverReceivedAt) })}
          </Text>
        )}
      </Row>
      {hasUnsavedEdit && (
        <Notice tone="warning" icon={Pencil} message={t('entry.parked.editStatus')} />
      )}
      {status === 'rejected' && !record.isHeld && <RejectionNotice record={record} />}
      {record.earlierVersionStands && <Notice message={t('records.detail.earlierVersionStands')} />}
      {record.isHeld && <Notice message={t('records.detail.held')} />}
      {excluded && <Notice icon={Ban} message={t('records.detail.excluded')} />}
      {corrected && !excluded && <Notice icon={Pencil} message={t('records.detail.corrected')} />}
    </Column>
  );
}

function RejectionNotice({ record }: { record: LocalRecord }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getRejectionReason } = useRecordText();
  const { records } = useClient();
  const correction = useMutation({ mutationFn: () => records.correctRecordTime(record.id) });
  return (
    <>
      <Notice tone="danger" message={getRejectionReason(record)}>
        {record.correctedOccurredAt !== undefined && (
          <Button
            icon={Clock}
            label={t('records.detail.correctTime', {
              time: formatDateTime(record.correctedOccurredAt),
            })}
            busy={correction.isPending}
            onPress={correction.mutate}
          />
        )}
      </Notice>
      <ErrorNotice error={correction.error} />
    </>
  );
}
