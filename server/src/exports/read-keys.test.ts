import { createServerReset } from '@catch/dev/testing/server-reset';
import type { CreatedReadKey, ReadKey } from '@catch/domain/api/exports';
import { createApiSession } from '@catch/dev/testing/api-session';
import { createExportFixture } from '@catch/dev/testing/export-fixture';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { MAX_READ_KEYS } from './read-keys';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2026-03-20T09:00:00Z');
const fixture = await createExportFixture(server);
beforeEach(await createServerReset(server));

const createKey = (name = 'Power BI') =>
  fixture.admin.fetchBody<CreatedReadKey>('POST', '/read-keys', { name });
const listKeys = () => fixture.admin.fetchBody<ReadKey[]>('GET', '/read-keys');
const requestLandings = (key: string) =>
  createApiSession(server.url).sendRequest<string>('GET', `/exports/landings.csv?key=${key}`);

test('a key in the address reads an export', async () => {
  const { id } = await fixture.storeRecord();
  expect((await requestLandings((await createKey()).key)).body).toContain(id);
});

test('a key as a bearer token reads the feed', async () => {
  const { id } = await fixture.storeRecord();
  const reader = createApiSession(server.url, (await createKey()).key);
  expect(await reader.fetchBody('GET', '/feed')).toMatchObject({ records: [{ id }] });
});

test('a key cannot create another', async () => {
  const reader = createApiSession(server.url, (await createKey()).key);
  expect((await reader.sendRequest('POST', '/read-keys', { name: 'R' })).status).toBe(403);
});

test("a key with another organisation's prefix is refused", async () => {
  const { key } = await createKey();
  const prefix = (await createExportFixture(server)).admin.organisation.id.replaceAll('-', '');
  expect((await requestLandings(prefix + key.slice(prefix.length))).status).toBe(401);
});

test('a key is neither listed nor stored', async () => {
  const { key, ...listedKey } = await createKey();
  const { rows } = await server.database.pool.query(
    `SELECT *, encode(key_hash, 'escape') FROM read_keys`,
  );
  expect(await listKeys()).toEqual([listedKey]);
  expect(JSON.stringify(rows)).not.toContain(key);
});

test('the list shows the last use', async () => {
  const { key } = await createKey();
  await requestLandings(key);
  server.clock.setTime('2026-03-21T15:00:00Z');
  await requestLandings(key);
  expect(await listKeys()).toMatchObject([{ lastUsedAt: expect.stringMatching(/^2026-03-21T15/) }]);
});

test('a revoked key stops working at once, and the others go on', async () => {
  const [revokedKey, keptKey] = [await createKey(), await createKey('R')];
  await fixture.admin.fetchBody('DELETE', `/read-keys/${revokedKey.id}`);
  expect((await requestLandings(revokedKey.key)).status).toBe(401);
  expect((await requestLandings(keptKey.key)).status).toBe(200);
});

test("another organisation's admin cannot revoke a key", async () => {
  const { id } = await createKey();
  const { admin: otherAdmin } = await createExportFixture(server);
  expect((await otherAdmin.sendRequest('DELETE', `/read-keys/${id}`)).status).toBe(404);
});

test('a key past the limit is refused', async () => {
  for (let index = 0; index < MAX_READ_KEYS; index++) await createKey();
  await expect(createKey()).rejects.toThrow('Revoke one first');
});
