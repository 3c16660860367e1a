/** The real client on real SQLite, with a device whose link, clock and disk a test controls. */
import { randomBytes } from 'node:crypto';
import { openClient } from '@catch/client/open-client';
import type { ClientServices, Fetch } from '@catch/client/services';
import type { Clock } from '@catch/domain/time';
import { openLibsqlExecutor } from './libsql-executor';
import { createManualDeviceClock } from './manual-device-clock';
import { createTestLink } from './test-link';

export interface TestClientOptions {
  /** A file for the SQLite database. Without it, the database is in memory. */
  databasePath?: string;
  /** Delivers the requests that pass the link. */
  fetch?: Fetch;
  getRandomBytes?: ClientServices['getRandomBytes'];
  settings?: Partial<ClientServices['settings']>;
}

export type TestClient = Awaited<ReturnType<typeof openTestClient>>;

/** `server` is usually a `TestServer`. Its clock is the true time, which the device's follows. */
export function createTestDevice(
  server: { url: string; clock: Clock },
  options: TestClientOptions = {},
) {
  const sql = openLibsqlExecutor(options.databasePath);
  const secrets = new Map<string, string>();
  const link = createTestLink(options.fetch);
  const clock = createManualDeviceClock(server.clock);
  /** `beforeWrite` runs before each write to the database or the secrets, and may throw to fail it. */
  const disk: { isFull: boolean; beforeWrite?: () => void } = { isFull: false };

  /** Returns the services of one process. After `killProcess`, they neither write nor send. */
  function startProcess() {
    let isKilled = false;

    async function writeToDisk(write: () => unknown): Promise<void> {
      if (!isKilled) disk.beforeWrite?.();
      if (isKilled) throw new Error('The process is killed.');
      if (disk.isFull) throw new Error('SQLITE_FULL: database or disk is full');
      await write();
    }

    const services: ClientServices = {
      sql: {
        queryRows: (statement) => sql.queryRows(statement),
        runTransaction: (statements) => writeToDisk(() => sql.runTransaction(statements)),
      },
      secrets: {
        getSecret: async (key) => secrets.get(key),
        setSecret: (key, value) => writeToDisk(() => secrets.set(key, value)),
        deleteSecret: (key) => writeToDisk(() => secrets.delete(key)),
      },
      connectivity: link.connectivity,
      clock,
      async fetch(url, request) {
        if (isKilled) throw new Error('The process is killed.');
        return link.fetch(url, request);
      },
      getRandomBytes: options.getRandomBytes ?? randomBytes,
      settings: {
        defaultServerUrl: server.url,
        allowsPlainHttp: true,
        deviceName: 'Test phone',
        ...options.settings,
      },
    };
    return { services, killProcess: () => void (isKilled = true) };
  }

  return { sql, secrets, link, clock, disk, startProcess };
}

export async function openTestClient(
  server: { url: string; clock: Clock },
  options: TestClientOptions = {},
) {
  const device = createTestDevice(server, options);
  let appProcess = device.startProcess();

  const testClient = {
    ...device,
    client: await openClient(appProcess.services),
    /** Stops the app at once, as the operating system does. Writes still queued are lost. */
    killApp: () => appProcess.killProcess(),
    /** Kills the app and launches it again on the same disk, which replaces `client`. */
    async restartApp(): Promise<void> {
      appProcess.killProcess();
      await testClient.client.close();
      appProcess = device.startProcess();
      testClient.client = await openClient(appProcess.services);
    },
    async close(): Promise<void> {
      await testClient.client.close();
      device.sql.close();
    },
  };
  return testClient;
}
