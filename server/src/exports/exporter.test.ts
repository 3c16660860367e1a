import { once } from 'node:events';
import { get, type ClientRequest, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { finished } from 'node:stream/promises';
import { createExportFixture, type ExportFixture } from '@catch/dev/testing/export-fixture';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { MAX_RUNNING_BY_ORGANISATION } from './export-queue';

const POLL_OPTIONS = { timeout: 30_000 };
const EXPORT_SESSIONS_SQL = `FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = 'catch-export'
    AND backend_type = 'client backend'`;
const NAMES_AND_ENCODINGS = [
  ['landings.csv', 'identity'],
  ['landings.csv', 'gzip'],
  ['landings.geojson', 'gzip'],
  ['workbook.xlsx', 'identity'],
];

let server: TestServer;
let fixture: ExportFixture;
const openRequests: ClientRequest[] = [];

// About 18 MB of random text, which even gzipped is more than the sockets' buffers hold.
beforeAll(async () => {
  server = await startTestServer();
  fixture = await createExportFixture(server);
  await fixture.copyRecord((await fixture.storeRecord()).id, 12_000);
  await server.database.pool.query(`
    UPDATE records SET answers = jsonb_build_object('note', (
      SELECT string_agg(encode(sha512((id::text || part)::bytea), 'base64'), '')
      FROM generate_series(1, 22) AS part))`);
});
afterAll(() => server.stop());
afterEach(async () => {
  for (const request of openRequests.splice(0)) request.destroy();
  await expect.poll(countExportConnections, POLL_OPTIONS).toBe(0);
});

async function countExportConnections() {
  return (await server.database.pool.query(`SELECT ${EXPORT_SESSIONS_SQL}`)).rowCount;
}

/** Requests an export and reads none of its body. */
function startStalledRequest(name: string, encoding = 'identity') {
  const headers = {
    authorization: `Bearer ${fixture.admin.tokens.accessToken}`,
    'accept-encoding': encoding,
  };
  const request = get(`${server.url}/exports/${name}`, { headers }, (response) => response.pause());
  openRequests.push(request);
  return request.on('error', () => {});
}

async function startStalledReaders(readerCount: number) {
  for (let index = 0; index < readerCount; index++) startStalledRequest('landings.csv');
  await expect.poll(countExportConnections, POLL_OPTIONS).toBe(MAX_RUNNING_BY_ORGANISATION);
}

test('more stalled readers than the pool has connections do not block an upload', async () => {
  await startStalledReaders(server.database.pool.options.max + 1);
  expect(await fixture.sendRecord(fixture.buildUpload())).toMatchObject({ status: 'sent' });
});

test("stalled readers do not block another organisation's export", async () => {
  await startStalledReaders(12);
  const otherFixture = await createExportFixture(server);
  await otherFixture.storeRecord();
  expect(await otherFixture.readCsv('landings.csv')).toHaveLength(1);
});

test.each(NAMES_AND_ENCODINGS)(
  'a reader that disconnects from %s (%s) frees its connection and slot',
  async (name, encoding) => {
    for (let index = 0; index <= MAX_RUNNING_BY_ORGANISATION; index++) {
      const request = startStalledRequest(name, encoding);
      await once(request, 'response');
      request.destroy();
    }
    await expect.poll(countExportConnections, POLL_OPTIONS).toBe(0);
  },
);

test.each(NAMES_AND_ENCODINGS)(
  'losing the database part-way through %s (%s) fails the download',
  async (name, encoding) => {
    const [response] = (await once(startStalledRequest(name, encoding), 'response')) as [
      IncomingMessage,
    ];
    const outcome = finished(response).then(
      () => 'complete',
      () => 'failed',
    );
    await server.database.pool.query(`SELECT pg_terminate_backend(pid) ${EXPORT_SESSIONS_SQL}`);
    response.resume();
    expect(await outcome).toBe('failed');
  },
);

test('a reader that disconnects with pipelined requests frees every connection', async () => {
  const { host, hostname, port } = new URL(server.url);
  const headers = `host: ${host}\r\nauthorization: Bearer ${fixture.admin.tokens.accessToken}`;
  const socket = connect(Number(port), hostname);
  socket.write(`GET /exports/landings.csv HTTP/1.1\r\n${headers}\r\n\r\n`.repeat(2));
  await expect.poll(countExportConnections, POLL_OPTIONS).toBe(2);
  socket.destroy();
  await expect.poll(countExportConnections, POLL_OPTIONS).toBe(0);
});

test('more exports at once than the limit all complete', async () => {
  const tables = await Promise.all(
    Array.from({ length: 5 }, () => fixture.readCsv('individuals.csv')),
  );
  expect(tables).toEqual([[], [], [], [], []]);
});

test('HEAD answers with the headers and claims no length', async () => {
  const { headers } = await fixture.fetchExport('landings.csv', 'HEAD');
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('content-length')).toBeNull();
});
