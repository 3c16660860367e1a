import { registerOrganisation } from '@catch/dev/testing/api-session';
import { createServerReset } from '@catch/dev/testing/server-reset';
import { startTestServer } from '@catch/dev/testing/test-server';
import type { LandingSite, NewSite } from '@catch/domain/api/sites';
import type { SyncManifest } from '@catch/domain/api/sync';
import { PRESETS } from '@catch/domain/presets/presets';
import { afterAll, beforeEach, expect, test } from 'vitest';

const ILHA = { name: 'Ilha de Moçambique', lat: -15.0364, lon: 40.7323 };

const server = await startTestServer();
afterAll(server.stop);

const admin = await registerOrganisation(server.url);
beforeEach(await createServerReset(server));

const listSites = () => admin.fetchBody<LandingSite[]>('GET', '/sites');
const addSite = (site: NewSite) => admin.fetchBody<LandingSite>('POST', '/sites', site);
const importSites = (rows: NewSite[]) => admin.fetchBody('POST', '/sites:batch', { rows });

async function getRevision(): Promise<string> {
  return (await admin.fetchBody<SyncManifest>('GET', '/sync')).revisions.sites;
}

test("a new organisation starts with its preset's sites", async () => {
  expect(await listSites()).toMatchObject(PRESETS.KE.sites);
});

test('a site needs no position', async () => {
  const { status, body } = await admin.sendRequest('POST', '/sites', { name: ' Wasini ' });
  expect(status).toBe(201);
  expect(body).toEqual({
    id: expect.any(String),
    orgId: admin.organisation.id,
    name: 'Wasini',
    active: true,
  });
});

test('a latitude without a longitude is refused', async () => {
  const { body } = await admin.sendRequest('POST', '/sites', { name: 'Wasini', lat: -4.6 });
  expect(body).toMatchObject({ status: 422, field: 'lon' });
});

test('a repeated addition gives one site', async () => {
  const [first, second] = await Promise.all([addSite(ILHA), addSite(ILHA)]);
  expect(second.id).toBe(first.id);
});

test('adding a listed name without a position returns that site', async () => {
  const site = await addSite(ILHA);
  expect(await addSite({ name: 'ilha de mocambique' })).toEqual(site);
});

test('adding a listed name at another position adds a site, and moves none', async () => {
  const site = await addSite(ILHA);
  const secondSite = await addSite({ ...ILHA, lat: -12 });
  expect(await listSites()).toEqual(expect.arrayContaining([site, { ...secondSite, lat: -12 }]));
});

test("renaming to another site's name is refused", async () => {
  const { id } = await addSite(ILHA);
  const { body } = await admin.sendRequest('PATCH', `/sites/${id}`, { name: ' GAZI ' });
  expect(body).toMatchObject({ status: 409, code: 'site_name_taken', field: 'name' });
});

test('one of two imported sites of one name can still be edited', async () => {
  await importSites([ILHA, { ...ILHA, lat: -12 }]);
  const { id } = await addSite(ILHA);
  const site = await admin.fetchBody('PATCH', `/sites/${id}`, { ...ILHA, active: false });
  expect(site).toMatchObject({ id, active: false });
});

test('a retired site stays listed', async () => {
  const site = await addSite(ILHA);
  await admin.fetchBody('PATCH', `/sites/${site.id}`, { active: false });
  expect(await listSites()).toContainEqual({ ...site, active: false });
});

test('null clears the position', async () => {
  const site = await addSite(ILHA);
  await admin.fetchBody('PATCH', `/sites/${site.id}`, { lat: null, lon: null });
  expect(await listSites()).toContainEqual({ ...site, lat: undefined, lon: undefined });
});

test("another organisation's site is not found", async () => {
  const { id } = await addSite(ILHA);
  const outsider = await registerOrganisation(server.url);
  expect((await outsider.sendRequest('PATCH', `/sites/${id}`, { active: false })).status).toBe(404);
});

test('a change renews the revision that phones compare', async () => {
  const revision = await getRevision();
  await addSite(ILHA);
  expect(await getRevision()).not.toBe(revision);
});

test('an import that changes nothing keeps the revision', async () => {
  const revision = await getRevision();
  await importSites(PRESETS.KE.sites);
  expect(await getRevision()).toBe(revision);
});

test('an import counts added, moved and unchanged sites', async () => {
  const rows = [ILHA, { name: 'GAZI', lat: -4.43, lon: 39.51 }, { name: 'Vanga' }];
  expect(await importSites(rows)).toEqual({ added: 1, updated: 1, unchanged: 1 });
});

test('two sites of one name stay two when imported again in another order', async () => {
  const rows = [ILHA, { ...ILHA, lat: -12 }];
  expect(await importSites(rows)).toMatchObject({ added: 2 });
  expect(await importSites(rows.toReversed())).toMatchObject({ unchanged: 2 });
});

test('a dry run counts but stores nothing', async () => {
  const counts = await admin.fetchBody('POST', '/sites:batch?dryRun=true', { rows: [ILHA] });
  expect(counts).toMatchObject({ added: 1 });
  expect(await listSites()).toHaveLength(PRESETS.KE.sites.length);
});

test('importing 5,000 rows twice doubles nothing', async () => {
  const rows = Array.from({ length: 5000 }, (_, index) => ({
    name: `Site ${index}`,
    lat: -index / 700,
    lon: 39.1,
  }));
  expect(await importSites(rows)).toMatchObject({ added: 5000 });
  expect(await importSites(rows)).toMatchObject({ unchanged: 5000 });
});
