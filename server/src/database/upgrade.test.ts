/** Each release adds a dump of its database to fixtures/, which every later release must open whole. */
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  FIXTURE_ADMIN_EMAIL,
  FIXTURE_TIME,
  FIXTURE_WEIGHTS,
} from '@catch/dev/release-fixtures/server-database';
import { createApiSession, TEST_PASSWORD } from '@catch/dev/testing/api-session';
import { runPostgresTool } from '@catch/dev/testing/backup-tools';
import { listServerRecords, readTotals, sumWeights } from '@catch/dev/testing/stored-records';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import type { Tokens } from '@catch/domain/api/auth';
import type { HeldGroup } from '@catch/domain/api/held-records';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { runAggregation } from '../summary/aggregation';
import { migrateDatabase } from './migrate';

const FIXTURE_DIRECTORY = new URL('fixtures/', import.meta.url);

const newServer = await startTestServer();
afterAll(newServer.stop);

async function describeSchema({ database }: TestServer): Promise<string[]> {
  const { rows } = await database.pool.query(`
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS text
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL SELECT concat_ws(' ', conrelid::regclass, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    ORDER BY 1`);
  return rows.map(({ text }) => text);
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (fileName) => {
  const dumpPath = fileURLToPath(new URL(fileName, FIXTURE_DIRECTORY));

  async function openDump() {
    const options = ['--single-transaction', '--set=ON_ERROR_STOP=1', `--file=${dumpPath}`];
    const server = await startTestServer({
      prepareDatabase: (databaseUrl) => runPostgresTool('psql', databaseUrl, options),
    });
    onTestFinished(server.stop);
    server.clock.setTime(FIXTURE_TIME);
    const credentials = { email: FIXTURE_ADMIN_EMAIL, password: TEST_PASSWORD };
    const anonymous = createApiSession(server.url);
    const { accessToken } = await anonymous.fetchBody<Tokens>('POST', '/auth/login', credentials);
    return { server, admin: createApiSession(server.url, accessToken) };
  }

  test('migrates to the schema of a new database', async () => {
    const { server } = await openDump();
    const advice = 'A migration was edited. If it is unreleased, run `npm run write-fixtures`';
    expect(await describeSchema(server), advice).toEqual(await describeSchema(newServer));
  });

  test('keeps the rows of each of its tables, none of which is empty', async () => {
    const { server } = await openDump();
    const dump = readFileSync(dumpPath, 'utf8');
    const tables = dump.match(/(?<=^CREATE TABLE )\S+/gm) ?? [];
    expect(tables).toContain('public.records');
    for (const table of tables) {
      const dumpedRowCount = dump.split(`\nINSERT INTO ${table} `).length - 1;
      const { rowCount } = await server.database.pool.query(`SELECT FROM ${table}`);
      expect(dumpedRowCount, table).toBeGreaterThan(0);
      expect(rowCount, table).toBeGreaterThanOrEqual(dumpedRowCount);
    }
  });

  test('shows a corrected record with its answers, report and history', async () => {
    const { admin } = await openDump();
    const [record] = await listServerRecords(admin, 'reported');
    expect(await admin.fetchBody('GET', `/records/${record?.id}`)).toMatchObject({
      lines: [{ values: { weight: FIXTURE_WEIGHTS.aggregated }, individuals: [{ length: 25 }] }],
      reports: [{ message: 'It was 21 kg' }],
      history: [{ action: 'reported' }, { action: 'corrected' }],
    });
  });

  test('counts its stored and its held records at the next daily job', async () => {
    const { server, admin } = await openDump();
    const [group] = await admin.fetchBody<HeldGroup[]>('GET', '/held-records');
    await admin.fetchBody('POST', `/held-records/${group?.memberId}/accept`);
    await runAggregation(server.services);
    expect(await readTotals(admin)).toEqual(sumWeights(Object.values(FIXTURE_WEIGHTS)));
  });
});

test('a database that a newer release has migrated is refused, with the reason', async () => {
  const { database } = newServer;
  await database.pool.query("INSERT INTO kysely_migration VALUES ('9999-future', '9999-01-01')");
  await expect(migrateDatabase(database)).rejects.toThrow(/newer release.*9999-future/);
});
