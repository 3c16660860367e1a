import type { SecretStore } from '@catch/client/services';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** The keychain holds one password per service, so each key is a service. */
export const PHONE_SECRETS: SecretStore = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : undefined;
  },

  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // iOS: usable by a sync that outlasts the screen lock, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: needs no screen lock or biometrics, which a shared phone may not have.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store "${key}".`);
  },

  async deleteSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
