import type { LocalRecord } from '@catch/client/model';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

/** The monitor's reports about a record, each with the admin's answer once there is one. */
export function MistakeReports({ reports = [] }: Pick<LocalRecord, 'reports'>) {
  const { t } = useTranslation();
  return reports.map(({ id, message, answer, isSent }) => (
    <Card key={id} gap="sm">
      <Text variant="caption">{t('records.report.title')}</Text>
      <Text>{message}</Text>
      {answer ? (
        <Notice icon={MessageSquare} message={t('records.report.answer', { answer })} />
      ) : (
        <Tag
          icon={isSent ? MessageSquare : Clock}
          tone={isSent ? 'info' : 'warning'}
          label={isSent ? t('records.report.waiting') : t('records.report.unsent')}
        />
      )}
    </Card>
  ));
}
