import type { MistakeReport } from '@catch/domain/records/record';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { MessageDialog } from './MessageDialog';

/** A monitor's mistake report, with its answer or the way to give one. */
export function ReportCard({ report, authorName }: { report: MistakeReport; authorName: string }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const [isAnswering, setIsAnswering] = useState(false);
  const path = `/records/${report.recordId}/reports/${report.id}`;
  const closeDialog = () => setIsAnswering(false);

  return (
    <Card gap="sm">
      <Text variant="label">{t('review.history.actions.reported', { name: authorName })}</Text>
      <Text>{report.message}</Text>
      {report.answer ? (
        <Notice
          icon={MessageSquare}
          message={t('records.report.answer', { answer: report.answer })}
        />
      ) : (
        <Button
          label={t('review.report.answer')}
          icon={MessageSquare}
          onPress={() => setIsAnswering(true)}
        />
      )}
      {isAnswering && (
        <MessageDialog
          title={t('review.report.title', { name: authorName })}
          description={t('review.history.quote', { text: report.message })}
          fieldLabel={t('review.report.field')}
          submitLabel={t('review.report.send')}
          sendMessage={(answer) => api.sendRequest('PATCH', path, { answer })}
          onSent={closeDialog}
          onClose={closeDialog}
        />
      )}
    </Card>
  );
}
