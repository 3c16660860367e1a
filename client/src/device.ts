import type { Device } from './client';
import type { ClientContext } from './context';
import { normaliseServerUrl } from './http/server-url';
import { findActiveProfile, updateDeviceSettings, updateProfile } from './store/profiles';

/** Returns the server of the next sign-in. */
export function getServerUrl({ store, services }: ClientContext): string {
  return store.getRow('device')?.serverUrl ?? services.settings.defaultServerUrl;
}

export function createDeviceCommands({ store, services, clock }: ClientContext): Device {
  return {
    setLanguage(language) {
      const profile = findActiveProfile(store);
      return store.commit((transaction) => {
        const appliesLanguageToNextProfile = profile === undefined;
        updateDeviceSettings(store, transaction, { language, appliesLanguageToNextProfile });
        if (!profile) return;
        updateProfile(store, transaction, profile.id, { language, isLanguageUnsent: true });
      });
    },
    async setServerUrl(text) {
      const serverUrl = normaliseServerUrl(text, services.settings.allowsPlainHttp);
      await store.commit((transaction) => updateDeviceSettings(store, transaction, { serverUrl }));
    },
    startTimer: (delayMs, callback) => services.clock.startTimer(delayMs, callback),
    readClock() {
      const { nowMs, deviceMs, isSuspect } = clock.readClock();
      return { nowMs, deviceMs, isSuspect };
    },
  };
}
