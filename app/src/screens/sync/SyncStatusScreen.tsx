import type { SyncStatus } from '@catch/client/model';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { PictureListRow, PictureRow } from '../../records/PictureRow';
import { useRecordText } from '../../records/use-record-text';
import { ValueRow } from '../../records/ValueRow';
import { useCatalogue, useClient, useProfile, useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { IconDisc } from '../../ui/Icon';
import { Card, Column, Divider } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { ConnectivityTag } from './ConnectivityTag';
import { SessionNotice } from './SessionNotice';

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const { sync } = useClient();
  const { sessionState } = useProfile();
  const { config } = useCatalogue();
  const status = useView('syncStatus');

  const footer = (
    <Button
      label={t('sync.syncNow')}
      variant="primary"
      icon={RefreshCw}
      large
      busy={status.isSyncing}
      onPress={() => void sync.syncNow()}
    />
  );
  return (
    <Screen kind="tab" title={t('sync.title')} footer={footer}>
      <SessionNotice />
      {status.failure && sessionState === 'active' && (
        <Notice
          tone="warning"
          message={
            status.failure.code === 'storage_write_failed'
              ? t('sync.diskFull')
              : t(`errors.client.${status.failure.code}`)
          }
        />
      )}
      {status.unreadableCount > 0 && (
        <Notice tone="danger" message={t('sync.unreadable', { count: status.unreadableCount })} />
      )}
      <Card>
        <Headline status={status} />
        <Divider />
        <ValueRow label={t('sync.pending')} value={formatNumber(status.pendingCount)} />
        <ValueRow
          label={t('sync.lastSync')}
          value={status.lastSyncAt ? formatDateTime(status.lastSyncAt) : t('sync.never')}
        />
        <ValueRow
          label={t('sync.formVersion')}
          value={t('sync.version', { version: config.version })}
        />
      </Card>
      {status.rejectedCount > 0 && <RejectedRecords />}
    </Screen>
  );
}

function Headline({
  status: { pendingCount, rejectedCount, unreadableCount },
}: {
  status: SyncStatus;
}) {
  const { t } = useTranslation();

  function getHeadline() {
    const problemCount = rejectedCount + unreadableCount;
    if (pendingCount > 0)
      return {
        icon: Clock,
        tone: 'warning',
        text: t('sync.notYetSent', { count: pendingCount }),
      } as const;
    if (problemCount > 0)
      return {
        icon: CircleAlert,
        tone: 'danger',
        text: t('sync.needAttention', { count: problemCount }),
      } as const;
    return { icon: CircleCheck, tone: 'success', text: t('sync.allSent') } as const;
  }

  const { icon, tone, text } = getHeadline();
  return (
    <PictureRow picture={<IconDisc icon={icon} tone={tone} />}>
      <Heading>{text}</Heading>
      <ConnectivityTag />
    </PictureRow>
  );
}

function RejectedRecords() {
  const { t } = useTranslation();
  const { getRejectionReason } = useRecordText();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const rejectedRecords = useView('records').records.filter(
    (record) => record.status === 'rejected',
  );

  return (
    <Column gap="sm">
      <Heading>{t('sync.rejected')}</Heading>
      {rejectedRecords.map((record) => (
        <PictureListRow
          key={record.id}
          title={formatDateTime(record.occurredAt)}
          subtitle={getRejectionReason(record)}
          picture={<IconDisc icon={CircleAlert} tone="danger" />}
          onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
        />
      ))}
    </Column>
  );
}
