import { createRemoteSpeciesLookup } from '@catch/client/species-lookup';
import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { serverUrl } from '../../../app.json';
import { version } from '../../../package.json';
import type { AppServices } from '../../services';
import { SYSTEM_CLOCK } from '../system-clock';
import { createPhoneConnectivity } from './connectivity';
import { createSqlExecutor } from './database';
import { PHONE_FILES } from './files';
import { LazyMapKitMap } from './LazyMapKitMap';
import { createPhoneLocation } from './location';
import { PHONE_SECRETS } from './secrets';

/** AppDelegate.swift excludes this directory from backups. */
const STORE_DIRECTORY = 'store';

/** Such as "TECNO KG5j" or "iPhone". */
function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model || 'Android';
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createPhoneServices(): AppServices {
  let appLanguage = 'en';
  return {
    openClientServices: async () => ({
      sql: await createSqlExecutor(open({ name: 'catch.sqlite', location: STORE_DIRECTORY })),
      secrets: PHONE_SECRETS,
      connectivity: createPhoneConnectivity(),
      clock: SYSTEM_CLOCK,
      fetch: (url, request) => fetch(url, request),
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      settings: {
        defaultServerUrl: serverUrl,
        allowsPlainHttp: __DEV__,
        deviceName: getDeviceName(),
        fetchCompressesBody: true,
      },
    }),
    location: createPhoneLocation(() => appLanguage),
    files: PHONE_FILES,
    createSpeciesLookup: createRemoteSpeciesLookup,
    TileMap: Platform.OS === 'ios' ? LazyMapKitMap : undefined,
    textScale: 1,
    systemLanguage: new Intl.DateTimeFormat().resolvedOptions().locale,
    onLanguageChange(language) {
      appLanguage = language;
    },
    appVersion: version,
  };
}
