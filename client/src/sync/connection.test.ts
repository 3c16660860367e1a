import {
  getProfile,
  getSyncStatus,
  listStatuses,
  reconnectPhone,
  saveOffline,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import type { TestClient } from '@catch/dev/testing/test-client';
import {
  ANY_ROUTE,
  dropRequest,
  neverReply,
  replyWithPage,
  replyWithProblem,
  UPLOAD_ROUTE,
  type Interceptor,
} from '@catch/dev/testing/test-link';
import { buildLanding, publishWeightForm } from '@catch/dev/testing/weight-form';
import { MINUTE_MS, SECOND_MS } from '@catch/domain/time';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';

const { setUpMonitor } = createClientFixture();

/** Waits for a sync that is already starting, without requesting one. */
async function waitForSync(phone: TestClient): Promise<void> {
  do await setImmediate();
  while (getSyncStatus(phone).isSyncing);
}

async function fireNextTimer(phone: TestClient): Promise<number> {
  const [delayMs = 0] = phone.clock.listTimerDelays();
  phone.clock.advanceTimers(delayMs);
  await waitForSync(phone);
  return delayMs;
}

async function setUpFailedUpload(interceptor = dropRequest) {
  const { admin, phone } = await setUpMonitor();
  const catalogue = phone.client.views.catalogue.getSnapshot();
  await saveOffline(phone, 12);
  phone.link.intercept(ANY_ROUTE, interceptor);
  await reconnectPhone(phone);
  return { admin, phone, catalogue };
}

describe('replies that are not ours', () => {
  test.each<[string, Interceptor]>([
    ['200 with HTML', replyWithPage(200)],
    ['302', replyWithPage(302)],
    ['401 with HTML', replyWithPage(401)],
    ['403 with HTML', replyWithPage(403)],
    ['204', async () => new Response(null, { status: 204 })],
    ['other JSON', async () => Response.json({ results: [] })],
  ])('a captive portal that answers %s changes nothing', async (_name, interceptor) => {
    const { phone, catalogue } = await setUpFailedUpload(interceptor);
    expect(listStatuses(phone)).toEqual(['pending']);
    expect(getProfile(phone).sessionState).toBe('active');
    expect(phone.client.views.catalogue.getSnapshot()).toBe(catalogue);
    expect(getSyncStatus(phone).failure).toEqual({ code: 'foreign_reply', step: 'upload' });
  });
});

describe('a partly failed sync', () => {
  test('a failed upload is reported although the new form arrives', async () => {
    const { admin, phone } = await setUpMonitor();
    const { lastSyncAt } = getSyncStatus(phone);
    await saveOffline(phone, 12);
    const config = await publishWeightForm(admin);
    phone.link.intercept(UPLOAD_ROUTE, replyWithProblem(500, 'internal_error'));
    await reconnectPhone(phone);
    expect(phone.client.views.catalogue.getSnapshot()?.config).toEqual(config);
    expect(getSyncStatus(phone)).toMatchObject({
      lastSyncAt,
      pendingCount: 1,
      failure: { code: 'problem', step: 'upload' },
    });
  });

  test('a failed form request leaves the cached form usable', async () => {
    const { admin, phone } = await setUpMonitor();
    const catalogue = phone.client.views.catalogue.getSnapshot();
    const config = await publishWeightForm(admin);
    phone.link.intercept(`GET /configs/${config.id}`, dropRequest);
    await phone.client.sync.syncNow();
    expect(phone.client.views.catalogue.getSnapshot()).toBe(catalogue);
    expect(getSyncStatus(phone).failure).toEqual({ code: 'network', step: 'download' });
  });
});

describe('the timeout', () => {
  const stallBody: Interceptor = async () => new Response(new ReadableStream());

  test.each([
    ['reply', neverReply],
    ['body', stallBody],
  ])('a %s that hangs is given up at 20 s, and backoff starts', async (_name, interceptor) => {
    const { phone } = await setUpMonitor();
    phone.link.intercept(ANY_ROUTE, interceptor);
    await phone.client.records.saveRecord(buildLanding(phone.client, 12));
    await setImmediate();
    expect(listStatuses(phone)).toEqual(['uploading']);
    expect(await fireNextTimer(phone)).toBe(20 * SECOND_MS);
    expect(listStatuses(phone)).toEqual(['pending']);
    expect(getSyncStatus(phone).failure?.code).toBe('timeout');
    expect(phone.clock.listTimerDelays()).toEqual([30 * SECOND_MS]);
  });

  test('saving works while a request hangs', async () => {
    const { phone } = await setUpMonitor();
    phone.link.intercept(ANY_ROUTE, neverReply);
    void phone.client.sync.syncNow();
    await setImmediate();
    await phone.client.records.saveRecord(buildLanding(phone.client, 12));
    expect(getSyncStatus(phone)).toMatchObject({ isSyncing: true, pendingCount: 1 });
  });
});

describe('scheduling', () => {
  test('backoff doubles from 30 s up to 15 minutes', async () => {
    const { phone } = await setUpFailedUpload();
    const delaysMs: number[] = [];
    for (let attempt = 0; attempt < 7; attempt += 1) delaysMs.push(await fireNextTimer(phone));
    expect(delaysMs.map((delayMs) => delayMs / SECOND_MS)).toEqual([
      30, 60, 120, 240, 480, 900, 900,
    ]);
  });

  test.each<[string, (phone: TestClient) => unknown]>([
    ['reconnecting', (phone) => phone.link.setOnline(true)],
    ['saving', ({ client }) => client.records.saveRecord(buildLanding(client, 3))],
  ])('%s skips the longest backoff', async (_name, trigger) => {
    const { phone } = await setUpFailedUpload();
    for (let attempt = 0; attempt < 6; attempt += 1) await fireNextTimer(phone);
    phone.link.clearInterceptors();
    await trigger(phone);
    await waitForSync(phone);
    expect(getSyncStatus(phone).pendingCount).toBe(0);
  });

  test('Sync now uploads although the platform reports no connection', async () => {
    const { phone } = await setUpFailedUpload();
    phone.link.reportOnline(false);
    phone.link.clearInterceptors();
    await phone.client.sync.syncNow();
    expect(listStatuses(phone)).toEqual(['sent']);
  });

  test.each([
    { isForeground: true, routes: ['GET /sync'] },
    { isForeground: false, routes: [] },
  ])(
    '15 minutes with isForeground $isForeground request $routes',
    async ({ isForeground, routes }) => {
      const { phone } = await setUpMonitor();
      phone.client.sync.setForeground(isForeground);
      phone.link.requests.length = 0;
      expect(await fireNextTimer(phone)).toBe(15 * MINUTE_MS);
      expect(phone.link.requests.map(({ route }) => route)).toEqual(routes);
    },
  );

  test('closing ends a hanging request and leaves no timer', async () => {
    const { phone } = await setUpMonitor();
    phone.link.intercept(ANY_ROUTE, neverReply);
    void phone.client.sync.syncNow();
    await setImmediate();
    await phone.client.close();
    expect(phone.clock.listTimerDelays()).toEqual([]);
  });
});
