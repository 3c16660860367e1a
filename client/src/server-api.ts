import type { ServerApi } from './client';
import type { ClientContext } from './context';
import { getServerUrl } from './device';
import { getActiveProfile } from './store/profiles';

export function createServerApi(context: ClientContext): ServerApi {
  const { store, sessions, transport } = context;
  return {
    async sendRequest(method, path, body) {
      return sessions.createSender(getActiveProfile(store).id)({ method, path, body });
    },
    sendPublicRequest: (method, path, body) =>
      transport.createSender(getServerUrl(context))({ method, path, body }),
    async readCache<Value>(key: string) {
      const profileId = getActiveProfile(store).id;
      const value = await store.query((reader) => reader.readCacheEntry(profileId, key));
      return value as Value | undefined;
    },
    async writeCache(id, value) {
      const key = { profileId: getActiveProfile(store).id, id };
      await store.commit((transaction) => {
        if (value === undefined) transaction.deleteDocument('cache', key);
        else transaction.putDocument('cache', key, { value });
      });
    },
  };
}
