import type { MemberActivity, TeamActivity } from '@catch/domain/api/team';
import { getMonth } from '@catch/domain/calendar';
import { getLocalDate, isCalendarDate } from '@catch/domain/time';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ResponsiveTable } from '../../charts/ResponsiveTable';
import { useFormatters } from '../../i18n/formatters';
import { PictureListRow } from '../../records/PictureRow';
import { useClient, useProfile } from '../../state/app-context';
import { buildPath, useServerQuery } from '../../state/server-data';
import { EmptyState } from '../../ui/EmptyState';
import { IconDisc } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { MonthStepper } from '../../ui/MonthStepper';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import type { ReviewParams } from './routes';
import { SideBySide } from './SideBySide';

export function TeamScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ReviewParams, 'Team'>>();
  const { params } = useRoute<RouteProp<ReviewParams, 'Team'>>();
  const { nowMs } = useClient().device.readClock();
  const today = getLocalDate(nowMs, useProfile().organisation.utcOffsetMinutes);
  const requestedDate = `${params?.month}-01`;
  const month = getMonth(isCalendarDate(requestedDate) ? requestedDate : today);
  const query = useServerQuery<TeamActivity>(buildPath('/team', { month }));

  return (
    <Screen title={t('team.title')} width="wide">
      <SideBySide>
        <Column>
          <MonthStepper
            month={month}
            onChange={(newMonth) => navigation.setParams({ month: newMonth })}
          />
          <QueryState query={query}>
            {({ members }) => <ActivityTable members={members} />}
          </QueryState>
        </Column>
        {query.data?.members.length ? <SilentPhones team={query.data} /> : null}
      </SideBySide>
    </Screen>
  );
}

function ActivityTable({ members }: { members: MemberActivity[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (members.length === 0) {
    return (
      <EmptyState icon={Users} title={t('team.emptyTitle')} message={t('team.emptyMessage')} />
    );
  }
  return (
    <ResponsiveTable
      label={t('team.title')}
      items={members}
      getKey={({ memberId }) => memberId}
      columns={[
        { heading: t('team.member'), getText: ({ displayName }) => displayName },
        {
          heading: t('team.daysWorked'),
          numeric: true,
          getText: ({ daysWorked }) => formatNumber(daysWorked),
        },
        {
          heading: t('team.records'),
          numeric: true,
          getText: ({ recordCount }) => formatNumber(recordCount),
        },
      ]}
    />
  );
}

function SilentPhones({ team: { members, silentAfterDays: days } }: { team: TeamActivity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const silentMembers = members.filter(({ isSilent }) => isSilent);
  return (
    <Column gap="sm">
      <Heading aria-level={2}>{t('team.silentTitle')}</Heading>
      {silentMembers.length === 0 ? (
        <Notice tone="success" message={t('team.noneSilent', { days })} />
      ) : (
        <Text variant="caption">{t('team.silentMessage', { days })}</Text>
      )}
      {silentMembers.map(({ memberId, displayName, lastSeenAt }) => (
        <PictureListRow
          key={memberId}
          picture={<IconDisc icon={WifiOff} tone="warning" />}
          title={displayName}
          subtitle={
            lastSeenAt
              ? t('team.lastSeen', { time: formatDateTime(lastSeenAt) })
              : t('team.signedOut')
          }
          onPress={() => navigation.navigate('AdminRecords', { memberId })}
        />
      ))}
    </Column>
  );
}
