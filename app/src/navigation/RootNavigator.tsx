import type { Profile } from '@catch/client/model';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, use, useMemo } from 'react';
import { ProfileContext, useServices } from '../state/app-context';
import { LoadingState } from '../ui/QueryState';
import { colours } from '../ui/theme';
import { createLinking } from './linking';
import type { RouteDefinition } from './route-definition';
import { STACK_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.sand } };
const SCREEN_OPTIONS = {
  headerShown: false,
  // On iOS each screen's view controller decides this, not the StatusBar component.
  statusBarStyle: 'light',
  // From iOS 26 a swipe anywhere goes back by default, which a wet screen can trigger.
  fullScreenGestureEnabled: false,
} as const;

function canOpenRoute({ access }: RouteDefinition, profile: Profile | undefined): boolean {
  if (access === 'anyone') return true;
  if (!profile) return access === 'signedOut';
  return access === 'member' || access === profile.member.role;
}

export function RootNavigator() {
  const { linkBasePath } = useServices();
  const profile = use(ProfileContext);
  const firstRouteName = profile ? 'Tabs' : 'Welcome';
  const linking = useMemo(
    () => createLinking(linkBasePath, firstRouteName),
    [linkBasePath, firstRouteName],
  );
  const routes = Object.entries(STACK_ROUTES).filter(([, route]) => canOpenRoute(route, profile));

  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <Suspense fallback={<LoadingState />}>{children}</Suspense>}
      >
        {/* A new key closes every open screen, so none outlives the member who opened it. */}
        <Stack.Group navigationKey={profile?.id ?? 'signedOut'}>
          {profile && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {routes.map(([name, { component }]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
