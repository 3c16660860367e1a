import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { RequiredPinScreen } from '../screens/account/NewPinScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyRecordsScreen } from '../screens/my-records/MyRecordsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile, useView } from '../state/app-context';
import type { TabParams } from './routes';
import { StepperExitGuard } from './StepperExitGuard';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const { hasPin } = useProfile();
  const isSharedDevice = useView('profiles').length > 1;
  if (isSharedDevice && !hasPin) return <RequiredPinScreen />;

  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children, route }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="MyRecords" component={MyRecordsScreen} />
        <Tabs.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <StepperExitGuard />
    </>
  );
}

/** Hides an unselected tab, whose controls a keyboard could otherwise still reach. */
function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <View style={{ flex: 1, display: isSelected ? 'flex' : 'none' }}>{children}</View>;
}
