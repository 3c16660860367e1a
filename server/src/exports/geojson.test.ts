import { createExportFixture } from '@catch/dev/testing/export-fixture';
import { createServerReset } from '@catch/dev/testing/server-reset';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2026-03-20T09:00:00Z');
const fixture = await createExportFixture(server);
beforeEach(await createServerReset(server));

function readCollection() {
  return fixture.admin.fetchBody<{ features: unknown[] }>('GET', '/exports/landings.geojson');
}

test('no records give an empty collection', async () => {
  expect(await readCollection()).toEqual({ type: 'FeatureCollection', features: [] });
});

test('a landing is a point, longitude first, with typed and unescaped properties', async () => {
  const values = { fishers: 2, note: '=1+1' };
  const { id } = await fixture.storeRecord({
    gpsStatus: 'ok',
    lat: -4.05,
    lon: 39.7,
    gpsAccuracyM: 5,
    values,
  });
  expect((await readCollection()).features).toMatchObject([
    {
      type: 'Feature',
      id,
      geometry: { type: 'Point', coordinates: [39.7, -4.05] },
      properties: values,
    },
  ]);
});

test('a landing without a fix has no geometry', async () => {
  await fixture.storeRecord();
  expect((await readCollection()).features).toMatchObject([{ geometry: null }]);
});

test('landings fetched in several batches make one document', async () => {
  await fixture.copyRecord((await fixture.storeRecord()).id, 1200);
  expect((await readCollection()).features).toHaveLength(1201);
});
