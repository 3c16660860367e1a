import { createAccountCommands } from './accounts/account-commands';
import { restoreActiveProfile } from './accounts/activate-profile';
import { createCatalogueCommands } from './catalogue/catalogue-commands';
import type { Client } from './client';
import { createCorrectedClock } from './clock/corrected-clock';
import type { ClientContext } from './context';
import { createDeviceCommands } from './device';
import { createSessions } from './http/sessions';
import { createTransport } from './http/transport';
import { createRecordCommands } from './records/record-commands';
import { createServerApi } from './server-api';
import type { ClientServices } from './services';
import { openStore } from './store/open-store';
import { wrapStorageErrors } from './store/storage-errors';
import { createScheduler } from './sync/scheduler';
import { createViews } from './views';

/** Loads the store and starts a sync. If loading fails, it rejects and has changed no data. */
export async function openClient(services: ClientServices): Promise<Client> {
  const context = await createContext(wrapStorageErrors(services));
  restoreActiveProfile(context.store);

  const scheduler = createScheduler(context);
  const catalogue = createCatalogueCommands(context);
  const unsubscribeConnectivity = services.connectivity.subscribe(scheduler.setOnline);
  void scheduler.syncNow();

  return {
    views: createViews(context),
    accounts: createAccountCommands(context, scheduler.requestSync),
    records: createRecordCommands(context, catalogue, scheduler.requestSync),
    catalogue,
    api: createServerApi(context),
    device: createDeviceCommands(context),
    sync: { syncNow: scheduler.syncNow, setForeground: scheduler.setForeground },
    async close() {
      unsubscribeConnectivity();
      context.transport.close();
      await scheduler.close();
      await context.store.close();
    },
  };
}

async function createContext(services: ClientServices): Promise<ClientContext> {
  const store = await openStore(services.sql);
  const transport = createTransport(services);
  return {
    services,
    store,
    transport,
    clock: createCorrectedClock(services.clock, store),
    sessions: createSessions(store, services.secrets, transport),
  };
}
