import type { AcceptanceCounts, HeldGroup } from '@catch/domain/api/held-records';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../editing/ConfirmedAction';
import { useFormatters } from '../../i18n/formatters';
import { PART_SEPARATOR } from '../../records/use-record-text';
import { useClient } from '../../state/app-context';
import { useServerMutation, useServerQuery } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Card, Column, Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';

export function HeldRecordsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('review.held.title')}>
      <QueryState query={useServerQuery<HeldGroup[]>('/held-records')}>
        {(groups) =>
          groups.length === 0 ? (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('review.held.emptyTitle')}
              message={t('review.held.emptyMessage')}
            />
          ) : (
            <>
              <Text>{t('review.held.explanation')}</Text>
              {groups.map((group) => (
                <HeldGroupCard key={group.memberId} group={group} />
              ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function HeldGroupCard({ group }: { group: HeldGroup }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const additions = [
    ...(group.isAuthorKnown ? [] : [t('review.held.member', { name: group.authorName })]),
    ...group.missingFormVersions.map((version) => t('review.held.form', { version })),
    ...group.missingSiteNames.map((name) => t('review.held.site', { name })),
    ...group.missingSpeciesNames.map((name) => t('review.held.species', { name })),
  ];
  const from = formatDateTime(group.firstOccurredAt);
  const to = formatDateTime(group.lastOccurredAt);
  return (
    <Card>
      <Heading aria-level={2}>
        {group.authorName + PART_SEPARATOR + t('records.recordCount', { count: group.recordCount })}
      </Heading>
      <Text variant="caption">{from === to ? from : t('review.held.period', { from, to })}</Text>
      {additions.length > 0 && (
        <Column gap="xs">
          <Text variant="label">{t('review.held.additions')}</Text>
          {additions.map((text, index) => (
            <Text key={index}>{text}</Text>
          ))}
        </Column>
      )}
      {group.rejectReason !== null && (
        <Notice
          tone="warning"
          message={t('review.held.rejected', { reason: group.rejectReason })}
        />
      )}
      <HeldGroupActions path={`/held-records/${group.memberId}`} />
    </Card>
  );
}

function HeldGroupActions({ path }: { path: string }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const acceptance = useServerMutation(() =>
    api.sendRequest<AcceptanceCounts>('POST', `${path}/accept`),
  );
  return (
    <>
      <ErrorNotice error={acceptance.error} />
      <Row wrap gap="sm">
        <Button
          label={t('review.held.accept')}
          variant="primary"
          busy={acceptance.isPending}
          onPress={acceptance.mutate}
        />
        <ConfirmedAction
          destructive
          label={t('review.held.dismiss')}
          title={t('review.held.dismissTitle')}
          message={t('review.held.dismissMessage')}
          sendChange={() => api.sendRequest('DELETE', path)}
        />
      </Row>
    </>
  );
}
