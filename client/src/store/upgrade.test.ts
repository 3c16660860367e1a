/** Each release adds a dump of its store to fixtures/, which every later release must open whole. */
import { readdirSync, readFileSync } from 'node:fs';
import { enrolMonitor } from '@catch/dev/testing/api-session';
import { listWeights, createClientFixture } from '@catch/dev/testing/client-fixture';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import { createTestDevice } from '@catch/dev/testing/test-client';
import type { LandingSite } from '@catch/domain/api/sites';
import { describe, expect, onTestFinished, test } from 'vitest';
import { resumeEntry } from '../entry/open-entry';
import { buildRecordInput } from '../entry/record-input';
import { openClient } from '../open-client';

const { getAdmin, getServer } = createClientFixture();

const FIXTURE_DIRECTORY = new URL('fixtures/', import.meta.url);

/** Opens a client on `dump` in airplane mode. */
async function openDump(dump: string) {
  const device = createTestDevice(getServer());
  device.link.setOnline(false);
  await device.sql.runTransaction(
    dump
      .trim()
      .split(';\n')
      .map((sql) => ({ sql })),
  );
  const client = await openClient(device.startProcess().services);
  onTestFinished(() => client.close());
  return { ...device, client };
}

/** Replaces the dump's server, member, form and site by those of the test server. */
async function openDumpOnTestServer(dump: string) {
  const { views } = (await openDump(dump)).client;
  const profile = views.activeProfile.getSnapshot()!;
  const { config, sites } = views.catalogue.getSnapshot()!;
  const monitor = await enrolMonitor(getAdmin());
  const [site] = await monitor.fetchBody<LandingSite[]>('GET', '/sites');
  const phone = await openDump(
    dump
      .replaceAll(profile.serverUrl, getServer().url)
      .replaceAll(profile.member.id, monitor.member.id)
      .replaceAll(config.id, monitor.organisation.activeConfigId)
      .replaceAll(sites[0]!.id, site!.id),
  );
  phone.secrets.set(`tokens.${profile.id}`, JSON.stringify(monitor.tokens));
  return phone;
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (fileName) => {
  const dump = readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8');

  test('opens with all of its records and its draft', async () => {
    const { views } = (await openDump(dump)).client;
    expect(listWeights(views.records.getSnapshot().records)).toEqual([1, 2, 3, 10]);
    expect(views.drafts.getSnapshot()).toHaveLength(1);
    expect(views.syncStatus.getSnapshot()).toMatchObject({ pendingCount: 3, unreadableCount: 0 });
  });

  test('resumes its draft, which can then be saved', async () => {
    const { client } = await openDump(dump);
    const { form, session } = resumeEntry(client, client.views.drafts.getSnapshot()[0]?.id)!;
    const options = { clock: client.device.readClock(), isUnusual: false };
    await client.records.saveRecord(buildRecordInput(form, session.getSnapshot().draft, options));
    expect(client.views.syncStatus.getSnapshot().pendingCount).toBe(4);
  });

  test('uploads every record that the server lacks', async () => {
    const { client, link } = await openDumpOnTestServer(dump);
    link.setOnline(true);
    await client.sync.syncNow();
    expect(listWeights(await listServerRecords(getAdmin()))).toEqual([1, 2, 3, 10]);
  });
});
