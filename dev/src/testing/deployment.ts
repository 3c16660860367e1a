/** Real server processes on one database, behind a round-robin proxy. All end with the test. */
import type { Fetch } from '@catch/client/services';
import { connectDatabase } from '@catch/server/database/connect';
import { onTestFinished, vi } from 'vitest';
import { startMailInbox } from '../mail-inbox';
import { createTemporaryDatabase } from '../postgres';
import { spawnServer } from './server-process';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

export const WAIT_OPTIONS = { timeout: 50_000, interval: 20 };

const APPLICATION_NAME = 'catch-server-under-test';
const SERVER_CONNECTIONS_SQL = `pg_stat_activity
  WHERE datname = current_database() AND application_name = '${APPLICATION_NAME}'`;

/** Call `buildServerBundle` first. */
export async function createDeployment() {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const inbox = await startMailInbox();
  onTestFinished(inbox.stop);
  const proxy = createProxy();
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    PGAPPNAME: APPLICATION_NAME,
  };

  function spawnProcess(settingOverrides: Record<string, string> = {}) {
    const server = spawnServer({ ...settings, ...settingOverrides });
    onTestFinished(() => server.killProcess());
    return server;
  }

  /** Resolves once the new server takes its share of the proxy's requests. */
  async function startServer() {
    const server = spawnProcess();
    const url = await server.waitForUrl();
    proxy.serverUrls.add(url);
    void server.exitCode.then(() => proxy.serverUrls.delete(url));
    return { ...server, url };
  }

  return {
    databaseUrl: database.url,
    proxy,
    spawnProcess,
    startServer,
    ...createDatabaseControls(database.url),
  };
}

function createProxy() {
  const serverUrls = new Set<string>();
  /** Every status with which a server has answered. */
  const statuses = new Set<number>();
  let requestCount = 0;

  const forwardRequest: Fetch = async (url, request) => {
    requestCount += 1;
    const serverUrl = [...serverUrls][requestCount % serverUrls.size];
    if (!serverUrl) throw new TypeError('No server is running.');
    const { pathname, search } = new URL(url);
    const response = await fetch(serverUrl + pathname + search, request);
    statuses.add(response.status);
    return response;
  };
  return { serverUrls, statuses, forwardRequest };
}

function createDatabaseControls(databaseUrl: string) {
  const { pool, queries } = connectDatabase(databaseUrl, 2);
  onTestFinished(() => pool.end());

  /** Runs `statement` in a transaction that keeps its locks until the returned rollback is called. */
  async function holdLocks(statement: string) {
    const connection = await pool.connect();
    onTestFinished(() => connection.release(true));
    await connection.query(`BEGIN; ${statement}`);
    return () => connection.query('ROLLBACK');
  }

  async function waitForBlockedConnections(connectionCount: number): Promise<void> {
    const query = `SELECT FROM ${SERVER_CONNECTIONS_SQL} AND wait_event_type = 'Lock'`;
    await vi.waitUntil(
      async () => (await pool.query(query)).rows.length >= connectionCount,
      WAIT_OPTIONS,
    );
  }

  async function terminateConnections(): Promise<void> {
    await pool.query(`SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS_SQL}`);
  }

  async function listStoredIds(): Promise<string[]> {
    const rows = await queries.selectFrom('records').select('id').execute();
    return rows.map(({ id }) => id);
  }

  return { holdLocks, waitForBlockedConnections, terminateConnections, listStoredIds };
}
