import type { ListedRecord, ReviewRequest } from '@catch/domain/api/records';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { MessageDialog } from './MessageDialog';

export type Decision = ReviewRequest['decision'];

export interface PendingDecision {
  decision: Decision;
  /** As the admin saw them. The server refuses the decision if one has changed since. */
  records: ListedRecord[];
}

export function DecisionDialog({
  decision,
  records,
  onClose,
}: PendingDecision & { onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useClient();

  function sendDecision(reason: string) {
    const targets = records.map(({ id, changeCount }) => ({ id, basedOn: changeCount }));
    const request: ReviewRequest = { decision, reason, records: targets };
    return api.sendRequest('POST', '/review', request);
  }

  return (
    <MessageDialog
      title={t(`review.decisions.titles.${decision}`, { count: records.length })}
      description={t(`review.decisions.effects.${decision}`)}
      fieldLabel={t('review.reason')}
      submitLabel={t(`review.decisions.actions.${decision}`)}
      initialText={decision === 'keep' ? t('review.decisions.defaultKeepReason') : ''}
      sendMessage={sendDecision}
      onSent={onClose}
      onClose={onClose}
    />
  );
}
