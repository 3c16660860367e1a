/** Real clients on a server that is restored from an older backup with pg_dump and pg_restore. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiSession, registerOrganisation } from '@catch/dev/testing/api-session';
import { dumpDatabase, restoreDatabase } from '@catch/dev/testing/backup-tools';
import {
  enrolOnPhone,
  getProfile,
  listRecords,
  listStatuses,
  listWeights,
  redeemNewCard,
  sendLanding,
} from '@catch/dev/testing/client-fixture';
import { createField } from '@catch/dev/testing/entry-forms';
import {
  drainFeed,
  listServerRecords,
  readTotals,
  sumWeights,
} from '@catch/dev/testing/stored-records';
import { openTestClient, type TestClient } from '@catch/dev/testing/test-client';
import { dropReply, readRequestBody, UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { startTestServer } from '@catch/dev/testing/test-server';
import { publishWeightForm } from '@catch/dev/testing/weight-form';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species } from '@catch/domain/api/species';
import type { BatchRequest } from '@catch/domain/api/sync';
import { DAY_MS } from '@catch/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { runAggregation } from '../summary/aggregation';

type Installation = Awaited<ReturnType<typeof setUpInstallation>>;

const CREW_COUNT_FIELD = createField('crew', { type: 'integer', required: false });
const CREW_NAMES_FIELD = createField('crew', { type: 'text', required: false });

async function startServer(nowMs: number, prepareDatabase?: (url: string) => Promise<void>) {
  const server = await startTestServer({ prepareDatabase });
  onTestFinished(server.stop);
  server.clock.setTime(nowMs);
  return server;
}

/** An organisation and one monitor's phone, whose server address leads to the newest server. */
async function setUpInstallation() {
  const backupDirectory = await mkdtemp(join(tmpdir(), 'catch-backup-'));
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  const dumpPath = join(backupDirectory, 'catch.dump');

  let server = await startServer(Date.parse('2027-03-10T08:00:00Z'));
  const firstUrl = server.url;
  const { tokens } = await registerOrganisation(firstUrl);
  const getAdmin = () => createApiSession(server.url, tokens.accessToken);
  await publishWeightForm(getAdmin());
  const phone = await openTestClient(
    { url: firstUrl, clock: { now: () => server.clock.now() } },
    { fetch: (url, request) => fetch(url.replace(firstUrl, server.url), request) },
  );
  onTestFinished(() => phone.close());
  await enrolOnPhone(getAdmin(), phone);

  async function replaceServer(prepareDatabase?: (url: string) => Promise<void>) {
    server = await startServer(server.clock.now(), prepareDatabase);
    phone.link.requests.length = 0;
  }
  async function runNextDailyJob() {
    server.clock.advanceTime(DAY_MS);
    await runAggregation(server.services);
  }
  return {
    phone,
    getAdmin,
    runNextDailyJob,
    takeBackup: () => dumpDatabase(server.databaseUrl, dumpPath),
    restoreBackup: () => replaceServer((databaseUrl) => restoreDatabase(databaseUrl, dumpPath)),
    startEmptyServer: () => replaceServer(),
  };
}

/** Before the backup, 1 kg and 2 kg are stored. After it, 2 kg is withdrawn and 4 kg is sent. */
async function restoreAfterChanges(installation: Installation) {
  const { phone, getAdmin, takeBackup, restoreBackup, runNextDailyJob } = installation;
  const reported = await sendLanding(phone, 1);
  phone.link.intercept(UPLOAD_ROUTE, dropReply, 1);
  const withdrawn = await sendLanding(phone, 2);
  await runNextDailyJob();
  await takeBackup();

  await phone.client.records.deleteRecord(withdrawn.id);
  await phone.client.records.reportMistake(reported.id, 'It was 10 kg');
  const added = await sendLanding(phone, 4);
  const { cursor: lostCursor } = await drainFeed(getAdmin());
  await restoreBackup();
  await phone.client.sync.syncNow();
  return { reported, withdrawn, added, lostCursor };
}

function listUploadedItems(phone: TestClient) {
  const batches = phone.link.requests
    .filter(({ route }) => route === UPLOAD_ROUTE)
    .map((request) => readRequestBody<Required<BatchRequest>>(request));
  return {
    recordIds: batches.flatMap(({ records }) => records.map(({ id }) => id)),
    withdrawnIds: batches.flatMap(({ withdrawals }) => withdrawals),
    reportedIds: batches.flatMap(({ reports }) => reports.map(({ recordId }) => recordId)),
  };
}

describe('changes made after the backup', () => {
  test('are sent again, once each', async () => {
    const installation = await setUpInstallation();
    const { reported, withdrawn, added } = await restoreAfterChanges(installation);
    await installation.phone.client.sync.syncNow();

    expect(listUploadedItems(installation.phone)).toEqual({
      recordIds: [added.id],
      withdrawnIds: [withdrawn.id],
      reportedIds: [reported.id],
    });
    expect(await listServerRecords(installation.getAdmin())).toMatchObject([
      { ...added, flags: [] },
      { ...reported, reports: [{ message: 'It was 10 kg' }] },
    ]);
  });

  test('are in the totals from the next daily job', async () => {
    const installation = await setUpInstallation();
    await restoreAfterChanges(installation);
    await installation.runNextDailyJob();
    expect(await readTotals(installation.getAdmin())).toEqual(sumWeights([1, 4]));
  });

  test('are in the feed, which tells its reader to start again', async () => {
    const installation = await setUpInstallation();
    const { reported, withdrawn, added, lostCursor } = await restoreAfterChanges(installation);
    const admin = installation.getAdmin();
    await expect(drainFeed(admin, lostCursor)).rejects.toThrow('cursor_expired');

    const { records } = await drainFeed(admin);
    const isWithdrawnById = Object.fromEntries(records.map((row) => [row.id, row.withdrawn]));
    expect(isWithdrawnById).toEqual({
      [reported.id]: false,
      [withdrawn.id]: true,
      [added.id]: false,
    });
  });
});

describe('a record that names what the backup lacks', () => {
  async function restoreWithoutReferences() {
    const installation = await setUpInstallation();
    const { phone, getAdmin, takeBackup, restoreBackup } = installation;
    await takeBackup();
    await publishWeightForm(getAdmin(), [CREW_COUNT_FIELD]);
    const site = await getAdmin().fetchBody<LandingSite>('POST', '/sites', { name: 'New beach' });
    const localNames = { en: 'Reef mix' };
    const species = await getAdmin().fetchBody<Species>('POST', '/species', { localNames });
    const profile = await enrolOnPhone(getAdmin(), phone, 'Baraka');
    const lines = [{ values: { species: species.id, weight: 7 } }];
    const record = await sendLanding(phone, 7, { landingSiteId: site.id, lines });
    await restoreBackup();
    await phone.client.sync.syncNow();
    return { ...installation, admin: getAdmin(), profile, record };
  }

  test('is held, with its author, form, site and species', async () => {
    const { admin, phone } = await restoreWithoutReferences();
    expect(listRecords(phone)).toMatchObject([{ isHeld: true }]);
    expect(await admin.fetchBody('GET', '/held-records')).toMatchObject([
      {
        recordCount: 1,
        authorName: 'Baraka',
        isAuthorKnown: false,
        missingFormVersions: [3],
        missingSiteNames: ['New beach'],
        missingSpeciesNames: ['Reef mix'],
      },
    ]);
  });

  test('counts once after an admin accepts it and issues its author a new card', async () => {
    const { admin, phone, profile, record, runNextDailyJob } = await restoreWithoutReferences();
    const memberId = profile.member.id;
    await admin.fetchBody('POST', `/held-records/${memberId}/accept`);
    await redeemNewCard(admin, phone, profile);
    await runNextDailyJob();

    expect(listStatuses(phone)).toEqual(['sent']);
    expect((await drainFeed(admin)).records).toMatchObject([{ ...record, memberId }]);
    expect(await readTotals(admin)).toEqual(sumWeights([7]));
  });
});

test('two forms with one version number each keep their own records and answers', async () => {
  const { phone, getAdmin, takeBackup, restoreBackup } = await setUpInstallation();
  await takeBackup();
  const lostConfig = await publishWeightForm(getAdmin(), [CREW_NAMES_FIELD]);
  await phone.client.sync.syncNow();
  await sendLanding(phone, 1, { values: { crew: 'Ali and Juma' } });
  await restoreBackup();

  const admin = getAdmin();
  const newConfig = await publishWeightForm(admin, [CREW_COUNT_FIELD]);
  await phone.client.sync.syncNow();
  await sendLanding(phone, 2, { values: { crew: 37 } });
  await admin.fetchBody('POST', `/held-records/${getProfile(phone).member.id}/accept`);

  expect(await listServerRecords(admin)).toMatchObject([
    { configId: newConfig.id, configVersion: 3 },
    { configId: lostConfig.id, configVersion: 3 },
  ]);
  expect(await admin.fetchBody('GET', '/exports/landings.csv')).toMatch(/,Ali and Juma,.*,37,/s);
});

test('a phone that signed in after the backup sends its records again with a new card', async () => {
  const { phone, getAdmin, takeBackup, restoreBackup } = await setUpInstallation();
  await takeBackup();
  await redeemNewCard(getAdmin(), phone, getProfile(phone));
  await sendLanding(phone, 12);
  await restoreBackup();
  await phone.client.sync.syncNow();
  expect(getProfile(phone).sessionState).toBe('expired');

  await redeemNewCard(getAdmin(), phone, getProfile(phone));
  expect(listWeights(await listServerRecords(getAdmin()))).toEqual([12]);
});

test('a phone that met an empty database before the restore needs no new card', async () => {
  const { phone, getAdmin, takeBackup, restoreBackup, startEmptyServer } =
    await setUpInstallation();
  await takeBackup();
  await sendLanding(phone, 12);
  await startEmptyServer();
  await phone.client.sync.syncNow();
  await restoreBackup();
  await phone.client.sync.syncNow();

  expect(getProfile(phone).sessionState).toBe('active');
  expect(listWeights(await listServerRecords(getAdmin()))).toEqual([12]);
});
