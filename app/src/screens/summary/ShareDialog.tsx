import { ClientError } from '@catch/client/errors';
import type {
  CreatedReportShare,
  Report,
  ReportFilters,
  ReportShare,
} from '@catch/domain/api/reports';
import { countLandings, MIN_GROUP_SIZE } from '@catch/domain/disclosure';
import { MAX_NAME_LENGTH } from '@catch/domain/text';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../editing/ConfirmedAction';
import { useFormatters } from '../../i18n/formatters';
import { useClient, useServices } from '../../state/app-context';
import { useServerMutation, useServerQuery } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Card, Column } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Heading, Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { ReportText } from './use-report-text';

const SHARES_PATH = '/report-shares';

interface ShareDialogProps {
  report: Report;
  text: ReportText;
  onClose: () => void;
}

export function ShareDialog({ report: { filters, total }, text, onClose }: ShareDialogProps) {
  const { t } = useTranslation();
  const query = useServerQuery<ReportShare[]>(SHARES_PATH);
  const [createdUrl, setCreatedUrl] = useState<string>();
  const isFocused = useIsFocused();
  // The modal would cover the visitor's page. `createdUrl` is kept for the admin's return.
  if (!isFocused) return null;
  return (
    <Dialog title={t('reports.share.title')} onClose={onClose}>
      <Text variant="label">{text.describeFilters(filters)}</Text>
      <Text variant="caption">{t('reports.share.explanation')}</Text>
      {createdUrl ? (
        <CreatedLink url={createdUrl} />
      ) : total && countLandings(total) >= MIN_GROUP_SIZE ? (
        <NewShare filters={filters} onCreated={setCreatedUrl} />
      ) : (
        <Notice tone="warning" message={t('reports.shared.tooFewMessage')} />
      )}
      <QueryState query={query}>
        {(shares) => (
          <>
            {shares.length > 0 && <Heading aria-level={2}>{t('reports.share.links')}</Heading>}
            {shares.map((share) => (
              <ActiveShare key={share.id} share={share} text={text} />
            ))}
          </>
        )}
      </QueryState>
    </Dialog>
  );
}

interface NewShareProps {
  filters: ReportFilters;
  onCreated: (url: string) => void;
}

function NewShare({ filters, onCreated }: NewShareProps) {
  const { t } = useTranslation();
  const { api } = useClient();
  const [name, setName] = useState('');
  const creation = useServerMutation((allowOverlap: boolean) =>
    api.sendRequest<CreatedReportShare>('POST', SHARES_PATH, { name, filters, allowOverlap }),
  );
  const overlappingNames =
    creation.error instanceof ClientError ? creation.error.problem?.shareNames : undefined;
  const isOverlapping = overlappingNames !== undefined;
  return (
    <>
      <TextField
        label={t('reports.share.name')}
        hint={t('reports.share.nameHint')}
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
      />
      {isOverlapping ? (
        <Notice
          tone="warning"
          message={t('reports.share.overlap', { names: overlappingNames.join(', ') })}
        />
      ) : (
        <ErrorNotice error={creation.error} />
      )}
      <Button
        label={isOverlapping ? t('reports.share.createAnyway') : t('reports.share.create')}
        variant="primary"
        icon={Link}
        disabled={name.trim() === ''}
        busy={creation.isPending}
        onPress={() => creation.mutate(isOverlapping, { onSuccess: ({ url }) => onCreated(url) })}
      />
    </>
  );
}

function CreatedLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const navigation = useNavigation();
  const token = url.slice(url.lastIndexOf('/') + 1);
  const sending = useMutation({ mutationFn: () => files.shareText(url) });
  return (
    <>
      <Notice
        tone="success"
        message={sending.data === 'copied' ? t('reports.share.copied') : t('reports.share.created')}
      >
        <Text selectable variant="caption">
          {url}
        </Text>
      </Notice>
      <ErrorNotice error={sending.error} />
      <Button label={t('reports.share.send')} variant="primary" onPress={() => sending.mutate()} />
      <Button
        label={t('reports.share.view')}
        onPress={() => navigation.navigate('SharedReport', { token })}
      />
    </>
  );
}

function ActiveShare({ share, text }: { share: ReportShare; text: ReportText }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { formatDateTime } = useFormatters();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">{share.name}</Text>
        <Text variant="caption">{text.describeFilters(share.filters)}</Text>
        <Text variant="caption">{formatDateTime(share.createdAt)}</Text>
      </Column>
      <ConfirmedAction
        destructive
        label={t('reports.share.revoke')}
        accessibilityLabel={t('reports.share.revokeNamed', { name: share.name })}
        message={t('reports.share.revokeMessage')}
        sendChange={() => api.sendRequest('DELETE', `${SHARES_PATH}/${share.id}`)}
      />
    </Card>
  );
}
