import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Presentation from 'lucide-react-native/icons/presentation';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '../../pictures/Picture';
import { useProfile, useView } from '../../state/app-context';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Icon, IconDisc } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { useLockDevice } from '../account/use-lock-device';
import { ParkedDrafts } from '../new-record/ParkedDrafts';
import { ConnectivityTag } from '../sync/ConnectivityTag';
import { SessionNotice } from '../sync/SessionNotice';

const MAIN_PICTURE_SIZE = 80;

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, organisation } = useProfile();
  const locking = useLockDevice();

  const lockButton = (
    <Button
      label={t('home.lock')}
      variant="header"
      icon={Lock}
      iconPosition="only"
      onPress={locking.mutate}
    />
  );
  const newRecordPicture = (
    <Row gap="xs">
      <Icon icon={Plus} size={sizes.picture} />
      <Picture name="fish" size={MAIN_PICTURE_SIZE} />
    </Row>
  );
  return (
    <Screen kind="tab" title={organisation.name} headerAccessory={lockButton}>
      <Row wrap justify="space-between" gap="xs">
        <Text variant="strong">{member.displayName}</Text>
        <ConnectivityTag />
      </Row>
      <ErrorNotice error={locking.error} />
      <SessionNotice />
      <Column gap="sm">
        <Tile
          primary
          label={t('home.newRecord')}
          picture={newRecordPicture}
          onPress={() => navigation.navigate('NewRecord')}
        />
        <ParkedDrafts />
        <DestinationTiles />
      </Column>
    </Screen>
  );
}

function DestinationTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, organisation } = useProfile();
  const isAdmin = member.role === 'admin';

  return (
    <Grid minColumnWidth={140} maxColumnCount={isAdmin || organisation.sharesResults ? 3 : 2}>
      <Tile
        label={t('home.myRecords')}
        picture={<IconDisc icon={ClipboardList} />}
        badge={<RejectedBadge />}
        onPress={() => navigation.navigate('Tabs', { screen: 'MyRecords' })}
      />
      <Tile
        label={t('sync.title')}
        picture={<IconDisc icon={RefreshCw} />}
        badge={<PendingBadge />}
        onPress={() => navigation.navigate('Tabs', { screen: 'SyncStatus' })}
      />
      {isAdmin && (
        <Tile
          label={t('home.members')}
          picture={<IconDisc icon={Users} />}
          onPress={() => navigation.navigate('Members')}
        />
      )}
      {isAdmin && (
        <Tile
          label={t('home.summary')}
          picture={<IconDisc icon={ChartColumn} />}
          onPress={() => navigation.navigate('Summary')}
        />
      )}
      {isAdmin && (
        <Tile
          label={t('home.manage')}
          picture={<IconDisc icon={SlidersHorizontal} />}
          onPress={() => navigation.navigate('Manage')}
        />
      )}
      {organisation.sharesResults && (
        <Tile
          label={t('home.results')}
          picture={<IconDisc icon={Presentation} />}
          onPress={() => navigation.navigate('Results')}
        />
      )}
    </Grid>
  );
}

function PendingBadge() {
  const { t } = useTranslation();
  const { pendingCount } = useView('syncStatus');
  if (pendingCount === 0) return null;
  return (
    <View
      testID="pending-badge"
      role="img"
      aria-label={t('sync.notYetSent', { count: pendingCount })}
    >
      <Tag tone="warning" icon={Clock} label={String(pendingCount)} />
    </View>
  );
}

function RejectedBadge() {
  const { t } = useTranslation();
  const { rejectedCount } = useView('syncStatus');
  if (rejectedCount === 0) return null;
  return (
    <View role="img" aria-label={t('sync.needAttention', { count: rejectedCount })}>
      <Tag tone="danger" icon={CircleAlert} label={String(rejectedCount)} />
    </View>
  );
}
