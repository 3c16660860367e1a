import { createRandom, type Random } from '@catch/dev/random';
import { startByteCountingRelay } from '@catch/dev/testing/byte-counting-relay';
import {
  enrolOnPhone,
  listStatuses,
  reconnect,
  saveOffline,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import { UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { defineField } from '@catch/dev/testing/weight-form';
import { MINUTE_MS } from '@catch/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import type { Catalogue, RecordInput } from '../model';

const { getAdmin, openPhone, getServer } = createClientFixture();

const CHOICES = {
  gear: ['handline', 'gillnet', 'basket_trap', 'speargun', 'ring_net', 'beach_seine'],
  vessel: ['on_foot', 'dugout', 'outrigger', 'dhow', 'fibreglass'],
  drive: ['paddle', 'sail', 'outboard'],
  ground: ['reef', 'seagrass', 'mangrove', 'open_sea'],
  buyer: ['home', 'trader', 'hotel'],
};

const FIELDS = [
  ...Object.entries(CHOICES).map(([key, values]) => ({
    ...defineField({ key, type: 'choice', level: 'trip' }),
    choices: values.map((value) => ({ value, icon: 'fish', labels: { en: value } })),
  })),
  defineField({ key: 'fishers', type: 'integer', level: 'trip' }),
  defineField({ key: 'hours', type: 'decimal', level: 'trip' }),
  defineField({ key: 'fuel_litres', type: 'integer', level: 'trip' }),
  defineField({ key: 'used_ice', type: 'photoless-boolean', level: 'trip' }),
  { ...defineField({ key: 'species', type: 'species', level: 'line' }), required: true },
  defineField({ key: 'count', type: 'integer', level: 'line' }),
  defineField({ key: 'weight', type: 'decimal', level: 'line' }),
  defineField({ key: 'price', type: 'decimal', level: 'line' }),
];

/** Nine trip answers and three lines, with a position as unrounded as a GPS gives it. */
function generateLanding(random: Random, { sites, species }: Catalogue): Partial<RecordInput> {
  const choices = Object.entries(CHOICES).map(([key, values]) => [key, random.pickItem(values)]);
  return {
    landingSiteId: random.pickItem(sites.slice(0, 3)).id,
    gpsStatus: 'ok',
    lat: random.pickNumber(-4.7, -4.6),
    lon: random.pickNumber(39.3, 39.4),
    gpsAccuracyM: random.pickNumber(3, 60),
    values: {
      ...Object.fromEntries(choices),
      fishers: random.pickInteger(1, 12),
      hours: random.pickInteger(2, 24) / 2,
      fuel_litres: random.pickInteger(0, 40),
      used_ice: random.pickItem([true, false]),
    },
    lines: Array.from({ length: 3 }, () => ({
      values: {
        species: random.pickItem(species).id,
        count: random.pickInteger(1, 80),
        weight: random.pickInteger(1, 600) / 10,
        price: random.pickInteger(10, 60) * 10,
      },
    })),
  };
}

async function setUpMeasuredPhone() {
  const relay = await startByteCountingRelay(getServer().url);
  onTestFinished(() => relay.stop());
  const admin = getAdmin();
  await admin.fetchBody('POST', '/config', { fields: FIELDS });
  const phone = await openPhone({ settings: { defaultServerUrl: relay.url } });
  await enrolOnPhone(admin, phone);
  phone.link.requests.length = 0;
  return { phone, relay, listRoutes: () => phone.link.requests.map(({ route }) => route) };
}

test('50 records take one upload and at most 10 kB of HTTP in all', async () => {
  const { phone, relay, listRoutes } = await setUpMeasuredPhone();
  const random = createRandom(1);
  const catalogue = phone.client.views.catalogue.getSnapshot()!;
  for (let count = 0; count < 50; count += 1) {
    const occurredAt = new Date(phone.clock.now()).toISOString();
    getServer().clock.advanceTime(random.pickInteger(MINUTE_MS, 5 * MINUTE_MS));
    await saveOffline(phone, 0, { ...generateLanding(random, catalogue), occurredAt });
  }
  const byteCount = await relay.countBytes(() => reconnect(phone));
  expect(byteCount).toBeLessThanOrEqual(10_000);
  expect(listRoutes()).toEqual(['GET /sync', UPLOAD_ROUTE]);
  expect(listStatuses(phone)).toEqual(Array(50).fill('sent'));
});

test('a sync with nothing new takes one request and at most 1.4 kB', async () => {
  const { phone, relay, listRoutes } = await setUpMeasuredPhone();
  const byteCount = await relay.countBytes(() => phone.client.sync.syncNow());
  expect(byteCount).toBeLessThanOrEqual(1400);
  expect(listRoutes()).toEqual(['GET /sync']);
});
