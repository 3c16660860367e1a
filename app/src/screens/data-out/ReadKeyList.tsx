import type { ReadKey } from '@catch/domain/api/exports';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmedAction } from '../../editing/ConfirmedAction';
import { useFormatters } from '../../i18n/formatters';
import { useClient } from '../../state/app-context';
import { useServerQuery } from '../../state/server-data';
import { Button } from '../../ui/Button';
import { Card, Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Heading, Text } from '../../ui/Text';
import { NewKeyDialog } from './NewKeyDialog';

export function ReadKeyList() {
  const { t } = useTranslation();
  const query = useServerQuery<ReadKey[]>('/read-keys');
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <Heading aria-level={2}>{t('dataOut.keys.title')}</Heading>
      <Text>{t('dataOut.keys.explanation')}</Text>
      <QueryState query={query}>
        {(readKeys) => (
          <>
            {readKeys.length === 0 && <Notice icon={KeyRound} message={t('dataOut.keys.empty')} />}
            <Button label={t('dataOut.keys.new')} icon={Plus} onPress={() => setIsCreating(true)} />
            {readKeys.map((readKey) => (
              <ReadKeyCard key={readKey.id} readKey={readKey} />
            ))}
          </>
        )}
      </QueryState>
      {isCreating && <NewKeyDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}

function ReadKeyCard({ readKey: { id, name, createdAt, lastUsedAt } }: { readKey: ReadKey }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { formatDateTime } = useFormatters();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column gap="xs" style={styles.details}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">
            {t('dataOut.keys.createdAt', { time: formatDateTime(createdAt) })}
          </Text>
          <Text variant="caption">
            {lastUsedAt === null
              ? t('dataOut.keys.neverUsed')
              : t('dataOut.keys.lastUsedAt', { time: formatDateTime(lastUsedAt) })}
          </Text>
        </Column>
        <ConfirmedAction
          destructive
          label={t('dataOut.keys.revoke')}
          accessibilityLabel={t('dataOut.keys.revokeNamed', { name })}
          message={t('dataOut.keys.revokeMessage')}
          sendChange={() => api.sendRequest('DELETE', `/read-keys/${id}`)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { maxWidth: '100%' } });
