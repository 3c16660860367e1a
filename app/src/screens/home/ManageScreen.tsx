import { CommonActions, useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import Fish from 'lucide-react-native/icons/fish';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../ui/Grid';
import { IconDisc } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Tile } from '../../ui/Tile';

const DESTINATIONS = [
  { name: 'AdminRecords', icon: Table },
  { name: 'Review', icon: Flag },
  { name: 'Team', icon: CalendarCheck },
  { name: 'Reports', icon: ChartLine },
  { name: 'FormEditor', icon: ListChecks },
  { name: 'Sites', icon: MapPin },
  { name: 'SpeciesList', icon: Fish },
  { name: 'DataOut', icon: Download },
] as const satisfies { name: keyof ReactNavigation.RootParamList; icon: unknown }[];

export function ManageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('home.manage')} width="wide">
      <Grid minColumnWidth={145} maxColumnCount={4}>
        {DESTINATIONS.map(({ name, icon }) => (
          <Tile
            key={name}
            label={t(`manage.titles.${name}`)}
            caption={t(`manage.captions.${name}`)}
            picture={<IconDisc icon={icon} />}
            onPress={() => navigation.dispatch(CommonActions.navigate(name))}
          />
        ))}
      </Grid>
    </Screen>
  );
}
