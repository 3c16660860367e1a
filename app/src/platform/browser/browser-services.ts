import type { Connectivity, SecretStore } from '@catch/client/services';
import { createRemoteSpeciesLookup } from '@catch/client/species-lookup';
import { version } from '../../../package.json';
import type { AppServices } from '../../services';
import { SYSTEM_CLOCK } from '../system-clock';
import { openBrowserDatabase } from './database';
import { BROWSER_FILES } from './files';
import { BROWSER_LOCATION } from './location';

const DEFAULT_FONT_SIZE_PX = 16;

const BROWSER_SECRETS: SecretStore = {
  getSecret: async (key) => localStorage.getItem(key) ?? undefined,
  setSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};

const BROWSER_CONNECTIVITY: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    addEventListener('online', reportState, { signal: subscription.signal });
    addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

/** Such as "Browser (Windows)". */
function getDeviceName(): string {
  const system = ['Android', 'iPhone', 'iPad', 'Windows', 'Mac', 'Linux'].find((name) =>
    navigator.userAgent.includes(name),
  );
  return system ? `Browser (${system})` : 'Browser';
}

export function createBrowserServices(): AppServices {
  return {
    openClientServices: async () => ({
      sql: await openBrowserDatabase(),
      secrets: BROWSER_SECRETS,
      connectivity: BROWSER_CONNECTIVITY,
      clock: SYSTEM_CLOCK,
      fetch: (url, request) => fetch(url, request),
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      // The browser itself blocks plain HTTP from a page served over HTTPS.
      settings: {
        defaultServerUrl: location.origin,
        allowsPlainHttp: true,
        deviceName: getDeviceName(),
      },
    }),
    location: BROWSER_LOCATION,
    files: BROWSER_FILES,
    createSpeciesLookup: createRemoteSpeciesLookup,
    textScale:
      parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX,
    systemLanguage: navigator.language,
    onLanguageChange(language) {
      document.documentElement.lang = language;
    },
    linkBasePath: 'app',
    appVersion: version,
  };
}
