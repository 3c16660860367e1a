import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { Linking } from 'react-native';
import { STACK_ROUTES, type TabParams } from './routes';

const LINK_SCHEME = 'ssfcatch://';

const TAB_PATHS: Record<keyof TabParams, string> = {
  Home: 'home',
  MyRecords: 'my-records',
  SyncStatus: 'sync',
  Settings: 'settings',
};

/** `firstRouteName` is put beneath a linked screen, so that Back has somewhere to go. */
export function createLinking(
  basePath: string | undefined,
  firstRouteName: string,
): LinkingOptions<ParamListBase> {
  const stackPaths = Object.entries(STACK_ROUTES).map(([name, { path }]) => [name, path]);
  return {
    prefixes: [LINK_SCHEME],
    // The default gives up after 150 ms, and so drops the link of a cold start on a slow phone.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      path: basePath,
      initialRouteName: firstRouteName,
      screens: { Tabs: { screens: TAB_PATHS }, ...Object.fromEntries(stackPaths) },
    },
  };
}
