import { createRandom } from '@catch/dev/random';
import { startByteCountingRelay } from '@catch/dev/testing/byte-counting-relay';
import {
  enrolOnPhone,
  listStatuses,
  reconnectPhone,
  saveOffline,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import { generateWorkloadLanding, WORKLOAD_FIELDS } from '@catch/dev/testing/landing-workload';
import { UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { DAY_MS, MINUTE_MS } from '@catch/domain/time';
import { expect, onTestFinished, test } from 'vitest';

const { getAdmin, openPhone, getServer } = createClientFixture();

async function setUpMeasuredPhone() {
  const relay = await startByteCountingRelay(getServer().url);
  onTestFinished(() => relay.stop());
  const admin = getAdmin();
  await admin.fetchBody('POST', '/config', { fields: WORKLOAD_FIELDS });
  const phone = await openPhone({ settings: { defaultServerUrl: relay.url } });
  await enrolOnPhone(admin, phone);
  phone.link.requests.length = 0;
  return { phone, relay, listRoutes: () => phone.link.requests.map(({ route }) => route) };
}

test.each([
  { offlineDayCount: 0, manifestRoute: 'GET /sync' },
  { offlineDayCount: 42, manifestRoute: 'POST /sync' },
])(
  'after $offlineDayCount days, 50 records take one upload and at most 10 kB of HTTP in all',
  async ({ offlineDayCount, manifestRoute }) => {
    const { phone, relay, listRoutes } = await setUpMeasuredPhone();
    const random = createRandom(1);
    const { sites, species } = phone.client.views.catalogue.getSnapshot()!;
    const siteIds = sites.slice(0, 3).map(({ id }) => id);
    const speciesIds = species.map(({ id }) => id);
    for (let count = 0; count < 50; count += 1) {
      const occurredAt = new Date(phone.clock.now()).toISOString();
      getServer().clock.advanceTime(random.pickInteger(MINUTE_MS, 5 * MINUTE_MS));
      const landing = generateWorkloadLanding(random, siteIds, speciesIds);
      await saveOffline(phone, 0, { ...landing, occurredAt });
    }
    getServer().clock.advanceTime(offlineDayCount * DAY_MS);
    const byteCount = await relay.countBytes(() => reconnectPhone(phone));
    expect(byteCount).toBeLessThanOrEqual(10_000);
    expect(listRoutes()).toEqual([manifestRoute, UPLOAD_ROUTE]);
    expect(listStatuses(phone)).toEqual(Array(50).fill('sent'));
  },
);

test('a sync with nothing new takes one request and at most 1.4 kB', async () => {
  const { phone, relay, listRoutes } = await setUpMeasuredPhone();
  const byteCount = await relay.countBytes(() => phone.client.sync.syncNow());
  expect(byteCount).toBeLessThanOrEqual(1400);
  expect(listRoutes()).toEqual(['GET /sync']);
});
