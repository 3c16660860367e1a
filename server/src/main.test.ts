/** Processes of the production build: started, stopped, killed and disconnected under load. */
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createApiSession,
  enrolMonitor,
  registerOrganisation,
  type ApiSession,
} from '@catch/dev/testing/api-session';
import { dumpDatabase, restoreDatabase } from '@catch/dev/testing/backup-tools';
import { listWeights } from '@catch/dev/testing/client-fixture';
import { createDeployment, WAIT_OPTIONS } from '@catch/dev/testing/deployment';
import { buildServerBundle, runServerCommand } from '@catch/dev/testing/server-process';
import { listServerRecords, readTotals, sumWeights } from '@catch/dev/testing/stored-records';
import { PHONE_COUNT, startUploadLoad } from '@catch/dev/testing/upload-load';
import { publishWeightForm } from '@catch/dev/testing/weight-form';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

// A test starts up to three processes in turn.
vi.setConfig({ testTimeout: 180_000 });

const BLOCK_UPLOADS_SQL = 'LOCK records IN SHARE MODE';
/** The job first uses this table after it has claimed the changed days. */
const BLOCK_JOB_SQL = 'LOCK monthly_length_totals IN SHARE MODE';
/** A migration creates this table after others have run in the same transaction. */
const BLOCK_MIGRATION_SQL = 'CREATE TABLE records ()';

beforeAll(buildServerBundle);

async function startLoadedServer() {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const admin = await registerOrganisation(server.url);
  await publishWeightForm(admin);
  const load = await startUploadLoad(deployment, admin);
  await load.waitForAcknowledgements(20);

  /** Returns the admin's session on the new server. */
  async function addServer(): Promise<ApiSession> {
    return createApiSession((await deployment.startServer()).url, admin.tokens.accessToken);
  }
  return { deployment, server, admin, load, addServer };
}

async function expectStoredOnce(admin: ApiSession, expectedWeights: number[]) {
  const records = await listServerRecords(admin);
  expect(listWeights(records)).toEqual(expectedWeights);
  expect(records.flatMap(({ flags }) => flags)).toEqual([]);
}

test('a weak setting stops the server with one line that names it', async () => {
  const { spawnProcess } = await createDeployment();
  const { errorOutput, exitCode } = spawnProcess({ AUTH_SECRET: 'short' });
  expect(await errorOutput).toMatch(/^AUTH_SECRET must be .*\n$/);
  expect(await exitCode).toBe(1);
});

test('SIGTERM lets an open request finish, and then the server exits', async () => {
  const { startServer } = await createDeployment();
  const { url, waitForLog, killProcess, exitCode } = await startServer();
  const registration = request(`${url}/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  registration.write('{"email":"amina@example.org",');
  await waitForLog(/auth\/register/);

  void killProcess('SIGTERM');
  await waitForLog(/Finishing open requests/);
  registration.end('"password":"correct horse battery"}');

  const [response] = await once(registration, 'response');
  expect(response.statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

test("finish-restore repeats a deactivation from the lost server's log", async () => {
  const directory = await mkdtemp(join(tmpdir(), 'catch-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const [dumpPath, logPath] = [join(directory, 'catch.dump'), join(directory, 'server.log')];
  const lostDeployment = await createDeployment();
  const lostServer = await lostDeployment.startServer();
  const admin = await registerOrganisation(lostServer.url);
  const { member, tokens } = await enrolMonitor(admin);
  await dumpDatabase(lostDeployment.databaseUrl, dumpPath);
  await admin.fetchBody('PATCH', `/members/${member.id}`, { status: 'deactivated' });
  await writeFile(logPath, await lostServer.waitForLog(/^.*Access changed.*\n/s));

  const { databaseUrl, startServer } = await createDeployment();
  await restoreDatabase(databaseUrl, dumpPath);
  runServerCommand('finish-restore', databaseUrl, [logPath]);

  const monitor = createApiSession((await startServer()).url, tokens.accessToken);
  await expect(monitor.fetchBody('GET', '/me')).rejects.toThrow('member_deactivated');
});

describe('SIGKILL', () => {
  test('under load loses no acknowledged record, and the rest arrive after a restart', async () => {
    const { deployment, server, load, addServer } = await startLoadedServer();
    await server.killProcess();
    await load.stopSaving();
    // Checked before the restart, after which phones would send a lost record again.
    expect(await deployment.listStoredIds()).toEqual(
      expect.arrayContaining(load.listAcknowledgedIds()),
    );

    const admin = await addServer();
    await load.drainOutboxes();
    await expectStoredOnce(admin, load.savedWeights);
  });

  test('during a migration leaves a database that the next start migrates', async () => {
    const deployment = await createDeployment();
    const releaseLocks = await deployment.holdLocks(BLOCK_MIGRATION_SQL);
    const killedServer = deployment.spawnProcess();
    await deployment.waitForBlockedConnections(1);
    await killedServer.killProcess();
    await releaseLocks();

    const { url } = await deployment.startServer();
    expect((await registerOrganisation(url)).member.role).toBe('admin');
  });

  test('during the daily job leaves its days for the next start', async () => {
    const { deployment, admin, load } = await startLoadedServer();
    await load.drainOutboxes();
    const releaseLocks = await deployment.holdLocks(BLOCK_JOB_SQL);
    const killedServer = await deployment.startServer();
    await deployment.waitForBlockedConnections(1);
    await killedServer.killProcess();
    await releaseLocks();

    await deployment.startServer();
    await expect.poll(() => readTotals(admin), WAIT_OPTIONS).toEqual(sumWeights(load.savedWeights));
  });
});

describe('terminated database connections', () => {
  test('lose no record under load, and the same process recovers', async () => {
    const { deployment, admin, load } = await startLoadedServer();
    for (let round = 0; round < 10; round += 1) {
      await deployment.terminateConnections();
      await load.waitForAcknowledgements(5);
    }
    const releaseLocks = await deployment.holdLocks(BLOCK_UPLOADS_SQL);
    await deployment.waitForBlockedConnections(PHONE_COUNT);
    await deployment.terminateConnections();
    await releaseLocks();

    await load.drainOutboxes();
    await expectStoredOnce(admin, load.savedWeights);
    // A lost acknowledged record would show as 409, with which a phone learns of a rollback.
    expect(deployment.proxy.statuses).toEqual(new Set([200, 503]));
  });
});

describe('two servers at once', () => {
  test('both start on an empty database', async () => {
    const deployment = await createDeployment();
    const releaseLocks = await deployment.holdLocks(BLOCK_MIGRATION_SQL);
    const starts = Promise.all([deployment.startServer(), deployment.startServer()]);
    await deployment.waitForBlockedConnections(2);
    await releaseLocks();

    const [first, second] = await starts;
    const { tokens, member } = await registerOrganisation(first.url);
    const secondSession = createApiSession(second.url, tokens.accessToken);
    expect(await secondSession.fetchBody('GET', '/me')).toMatchObject({ member });
  });

  test('share the uploads, and one carries on when the other is killed', async () => {
    const { deployment, server, load, addServer } = await startLoadedServer();
    const admin = await addServer();
    await load.waitForAcknowledgements(40);
    await server.killProcess();
    await load.waitForAcknowledgements(20);

    await load.drainOutboxes();
    await expectStoredOnce(admin, load.savedWeights);
    expect(deployment.proxy.statuses).toEqual(new Set([200]));
  });

  test('count each landing once when their daily jobs overlap', async () => {
    const { deployment, admin, load } = await startLoadedServer();
    await load.drainOutboxes();
    const releaseLocks = await deployment.holdLocks(BLOCK_JOB_SQL);
    const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
    await deployment.waitForBlockedConnections(2);
    await releaseLocks();
    // SIGTERM waits for the job's transaction.
    await Promise.all(servers.map((server) => server.killProcess('SIGTERM')));

    expect(await readTotals(admin)).toEqual(sumWeights(load.savedWeights));
  });
});
