/** DuckDB, as an outside client with its default readers, on the exports and the feed. */
import { appendFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createApiSession,
  enrolMonitor,
  registerOrganisation,
  type ApiSession,
} from '@catch/dev/testing/api-session';
import { drainFeed } from '@catch/dev/testing/stored-records';
import type { Landing, Survey } from '@catch/dev/testing/survey';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import type { CreatedReadKey } from '@catch/domain/api/exports';
import { DuckDBInstance, type DuckDBConnection } from '@duckdb/node-api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createKenyanSurvey, readKenyanExpectation, readKenyanLandings } from './kenya';

const MONITOR_COUNT = 6;
const BATCH_SIZE = 20;
/** Smaller than a batch, so that pages split transactions. */
const FEED_PAGE_SIZE = 15;

let server: TestServer;
let survey: Survey;
let directory: string;
let duckDb: DuckDBConnection;

beforeAll(async () => {
  server = await startTestServer();
  directory = await mkdtemp(join(tmpdir(), 'catch-warehouse-'));
  duckDb = await (await DuckDBInstance.create()).connect();
  const landings = readKenyanLandings();
  survey = await createKenyanSurvey(await registerOrganisation(server.url), landings);
  const { key } = await survey.admin.fetchBody<CreatedReadKey>('POST', '/read-keys', {
    name: 'DuckDB',
  });

  let isUploading = true;
  const uploads = Array.from({ length: MONITOR_COUNT }, (_, monitorIndex) =>
    uploadWithMistakes(
      landings.filter((_landing, index) => index % MONITOR_COUNT === monitorIndex),
    ),
  );
  await Promise.all([
    Promise.all(uploads).finally(() => (isUploading = false)),
    followFeed(createApiSession(server.url, key), () => isUploading),
  ]);
  await loadFeed();
  await loadCsvFiles(key);
});

afterAll(async () => {
  duckDb.closeSync();
  await rm(directory, { recursive: true });
  await server.stop();
});

/** Each batch has one wrong catch and two extra landings, which are then put right. */
async function uploadWithMistakes(landings: Landing[]): Promise<void> {
  const { admin } = survey;
  const monitor = await enrolMonitor(admin);
  for (let index = 0; index < landings.length; index += BATCH_SIZE) {
    const landing = landings[index]!;
    const batch = [
      { ...landing, lines: [] },
      landing,
      landing,
      ...landings.slice(index + 1, index + BATCH_SIZE),
    ];
    const [corrected, excluded, withdrawn] = await survey.uploadLandings(batch, monitor);
    const { lines } = survey.buildUpload(landing);
    await admin.fetchBody('PATCH', `/records/${corrected!.id}`, { reason: 'Logbook', lines });
    await admin.fetchBody('PATCH', `/records/${excluded!.id}`, {
      reason: 'Duplicate',
      excluded: true,
    });
    await monitor.fetchBody('DELETE', `/records/${withdrawn!.id}`);
  }
}

async function followFeed(reader: ApiSession, isUploading: () => boolean): Promise<void> {
  let cursor = '';
  let sequence = 0;
  let isLastPoll = false;
  while (!isLastPoll) {
    isLastPoll = !isUploading();
    const poll = await drainFeed(reader, cursor, FEED_PAGE_SIZE);
    const lines = poll.records.map(
      (record) => `${JSON.stringify({ ...record, sequence: sequence++ })}\n`,
    );
    await appendFile(join(directory, 'feed.ndjson'), lines.join(''));
    cursor = poll.cursor;
  }
}

async function loadFeed(): Promise<void> {
  await duckDb.run(`
    CREATE SCHEMA feed;
    CREATE TABLE feed.changes AS FROM '${join(directory, 'feed.ndjson')}';
    CREATE TABLE feed.landings AS
      SELECT id AS record_id, date, landingSiteName AS landing_site, lat, lines, unnest("values")
      FROM (SELECT DISTINCT ON (id) * FROM feed.changes ORDER BY sequence DESC)
      WHERE NOT withdrawn AND NOT excluded;
    CREATE TABLE feed.catches AS
      SELECT record_id, date, landing_site, unnest(line."values")
      FROM (SELECT *, unnest(lines) AS line FROM feed.landings)`);
}

async function loadCsvFiles(key: string): Promise<void> {
  await duckDb.run('CREATE SCHEMA csv');
  for (const table of ['landings', 'catches', 'individuals']) {
    const response = await fetch(`${server.url}/exports/${table}.csv?key=${key}`);
    const path = join(directory, `${table}.csv`);
    await writeFile(path, Buffer.from(await response.arrayBuffer()));
    await duckDb.run(`CREATE TABLE csv.${table} AS FROM '${path}'`);
  }
}

/** Returns every value as text, like the files of expected totals. */
async function queryRows(query: string) {
  const result = await duckDb.runAndReadAll(`SELECT COLUMNS(*)::text FROM (${query})`);
  return result.getRowObjectsJson();
}

describe.each(['csv', 'feed'])('from the %s', (schema) => {
  test('the landings have the expected totals', async () => {
    const rows = await queryRows(`
      SELECT count(*) AS trips, count(DISTINCT landing_site) AS sites, count(DISTINCT date) AS days,
        count(lat) AS with_position, count(*) - count(fishers) AS without_fishers
      FROM ${schema}.landings`);
    expect(rows).toEqual([
      { trips: '2728', sites: '19', days: '846', with_position: '399', without_fishers: '16' },
    ]);
  });

  test('the catches have the expected totals, with unknown weights apart from zero', async () => {
    const rows = await queryRows(`
      SELECT count(*) AS lines, sum(count) AS fish, printf('%.4f', sum(weight)) AS kg,
        count(*) - count(weight) AS without_weight, count_if(weight = 0) AS with_zero_weight
      FROM ${schema}.catches`);
    expect(rows).toEqual([
      {
        lines: '7258',
        fish: '25725',
        kg: '6607.6004',
        without_weight: '4',
        with_zero_weight: '16',
      },
    ]);
  });

  test('each site and month has the expected trips and catch', async () => {
    const rows = await queryRows(`
      SELECT landing_site AS site, strftime(date, '%Y-%m') AS month,
        count(DISTINCT record_id) AS trips, printf('%.4f', sum(weight)) AS kg
      FROM ${schema}.catches GROUP BY ALL ORDER BY ALL`);
    expect(rows).toEqual(readKenyanExpectation('kg-per-site-per-month.csv'));
  });
});

test('the CSV files give the expected catch rate of each gear', async () => {
  const rows = await queryRows(`
    SELECT coalesce(gear, 'ALL') AS gear, count(*) AS trips, sum(fishers) AS fisher_trips,
      printf('%.4f', sum("record/weight_kg")) AS kg,
      printf('%.4f', sum("record/weight_kg") / sum(fishers)) AS kg_per_fisher_trip
    FROM csv.landings WHERE "record/fully_weighed" AND fishers > 0
    GROUP BY ROLLUP (landings.gear) ORDER BY landings.gear`);
  expect(rows).toEqual(readKenyanExpectation('cpue-by-gear-weighed-trips.csv'));
});

test('every measured individual joins its catch line', async () => {
  const lengths = readKenyanLandings().flatMap(({ lines }) =>
    lines.flatMap((line) => line.lengths ?? []),
  );
  const rows = await queryRows(`
    SELECT count(length) AS individuals FROM csv.individuals JOIN csv.catches USING ("line/id")
    WHERE "line/species" = species`);
  expect(rows).toEqual([{ individuals: String(lengths.length) }]);
});

test('DuckDB detects instants, dates and numbers in the CSV files', async () => {
  const rows = await queryRows(`
    SELECT DISTINCT typeof(COLUMNS(['occurred_at', 'date', 'lat', 'fishers'])) FROM csv.landings`);
  expect(rows).toEqual([
    { occurred_at: 'TIMESTAMP WITH TIME ZONE', date: 'DATE', lat: 'DOUBLE', fishers: 'BIGINT' },
  ]);
});
