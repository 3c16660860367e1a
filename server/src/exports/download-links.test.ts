import { createServerReset } from '@catch/dev/testing/server-reset';
import type { DownloadLink, ExportRequest } from '@catch/domain/api/exports';
import { createApiSession } from '@catch/dev/testing/api-session';
import { createExportFixture } from '@catch/dev/testing/export-fixture';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { LINK_LIFETIME_MS } from './download-links';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2026-03-20T09:00:00Z');
const fixture = await createExportFixture(server);
beforeEach(await createServerReset(server));

async function createLink(request: ExportRequest = { name: 'landings.csv' }): Promise<URL> {
  const { path } = await fixture.admin.fetchBody<DownloadLink>('POST', '/downloads', request);
  return new URL(server.url + path);
}

test('a link downloads a file without a session', async () => {
  const { id } = await fixture.storeRecord();
  const response = await fetch(await createLink({ name: 'catches.csv' }));
  expect(await response.text()).toContain(id);
});

test("the file's name has the organisation and its local date", async () => {
  server.clock.setTime('2026-03-20T22:00:00Z');
  const response = await fetch(await createLink({ name: 'catches.csv' }), { method: 'HEAD' });
  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename="test-fisheries-catches-2026-03-21.csv"',
  );
});

test("a link's filters cannot be widened", async () => {
  const { id } = await fixture.storeRecord();
  const link = await createLink({ name: 'landings.csv', to: '2020-01-01' });
  link.searchParams.set('to', '2030-01-01');
  const response = await fetch(link);
  expect(response.status).toBe(200);
  expect(await response.text()).not.toContain(id);
});

test('a link expires', async () => {
  const link = await createLink();
  server.clock.advanceTime(LINK_LIFETIME_MS);
  expect((await fetch(link)).status).toBe(401);
});

test("a link's token is no access token", async () => {
  const session = createApiSession(server.url, (await createLink()).searchParams.get('token')!);
  expect((await session.sendRequest('GET', '/feed')).status).toBe(401);
});

test('a link stops working when its admin is demoted', async () => {
  const link = await createLink();
  await server.database.queries
    .updateTable('members')
    .set({ role: 'monitor' })
    .where('id', '=', fixture.admin.member.id)
    .execute();
  expect((await fetch(link)).status).toBe(403);
});

test('no link is signed for a workbook that is too large', async () => {
  await fixture.exceedWorkbookLimit();
  await expect(createLink({ name: 'workbook.xlsx' })).rejects.toThrow('workbook_too_large');
});
