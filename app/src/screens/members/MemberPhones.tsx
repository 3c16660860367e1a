import type { DeviceSession, Member } from '@catch/domain/api/members';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../editing/ConfirmedAction';
import { useFormatters } from '../../i18n/formatters';
import { PictureRow } from '../../records/PictureRow';
import { useClient } from '../../state/app-context';
import { useServerQuery } from '../../state/server-data';
import { Icon } from '../../ui/Icon';
import { Card, Column } from '../../ui/layout';
import { QueryState } from '../../ui/QueryState';
import { Heading, Text } from '../../ui/Text';

export function MemberPhones({ member }: { member: Member }) {
  const { t } = useTranslation();
  const query = useServerQuery<DeviceSession[]>(`/members/${member.id}/sessions`);
  return (
    <Column gap="sm">
      <Heading>{t('members.phones.title')}</Heading>
      <QueryState query={query}>
        {(sessions) =>
          sessions.length === 0 ? (
            <Text variant="caption">{t('members.phones.none')}</Text>
          ) : (
            sessions.map((session) => (
              <PhoneCard key={session.id} member={member} session={session} />
            ))
          )
        }
      </QueryState>
    </Column>
  );
}

function PhoneCard({ member, session }: { member: Member; session: DeviceSession }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { formatDateTime } = useFormatters();
  const device = session.deviceName || t('members.phones.unnamed');
  return (
    <Card>
      <PictureRow picture={<Icon icon={Smartphone} />}>
        <Text variant="strong">{device}</Text>
        <Text variant="caption">
          {t('members.phones.signedIn', { time: formatDateTime(session.createdAt) })}
        </Text>
        <Text variant="caption">
          {t('members.phones.lastSeen', { time: formatDateTime(session.lastUsedAt) })}
        </Text>
      </PictureRow>
      <ConfirmedAction
        label={t('members.phones.revoke')}
        icon={Lock}
        message={t('members.phones.revokeMessage', { device, name: member.displayName })}
        destructive
        sendChange={() => api.sendRequest('DELETE', `/members/${member.id}/sessions/${session.id}`)}
      />
    </Card>
  );
}
