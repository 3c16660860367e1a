import {
  getSyncStatus,
  listRecords,
  listStatuses,
  reconnectPhone,
  saveManyOffline,
  saveOffline,
  sendLanding,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import type { TestClient } from '@catch/dev/testing/test-client';
import { dropReply, UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { buildLanding } from '@catch/dev/testing/weight-form';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { openClient } from '../open-client';
import type { SqlValue } from '../services';

const { setUpMonitor } = createClientFixture();

function runSql(phone: TestClient, sql: string, ...params: SqlValue[]): Promise<void> {
  return phone.sql.runTransaction([{ sql, params }]);
}

/** Copies the store's only record under the ids 2, 3, …, and restarts the app. */
async function copyRecord(phone: TestClient, id: string, copyCount: number): Promise<void> {
  await runSql(
    phone,
    `WITH RECURSIVE copies(number) AS (SELECT 2 UNION ALL SELECT number + 1 FROM copies LIMIT ?)
     INSERT INTO records
     SELECT profile_id, number, category, occurred_ms, tally_kg, replace(body, ?, number)
     FROM records, copies`,
    copyCount,
    id,
  );
  await phone.restartApp();
}

async function countWrittenRows({ sql }: TestClient): Promise<number> {
  const [row] = await sql.queryRows({ sql: 'SELECT total_changes() AS row_count' });
  return Number(row?.row_count);
}

function readAllRows({ sql }: TestClient) {
  const queries = ['SELECT * FROM records', 'SELECT * FROM documents', 'PRAGMA user_version'];
  return Promise.all(queries.map((query) => sql.queryRows({ sql: query })));
}

describe('launching', () => {
  test('a newer store is refused and left intact', async () => {
    const { phone } = await setUpMonitor();
    await saveOffline(phone, 12);
    await runSql(phone, 'PRAGMA user_version = 1000');
    const rows = await readAllRows(phone);
    await expect(phone.restartApp()).rejects.toMatchObject({ code: 'store_too_new' });
    expect(await readAllRows(phone)).toEqual(rows);
  });

  test('a failed read stops the launch and writes nothing', async () => {
    const { phone } = await setUpMonitor();
    await saveManyOffline(phone, 3);
    const rows = await readAllRows(phone);
    const { services } = phone.startProcess();
    services.sql.queryRows = (statement) =>
      statement.sql.includes('FROM records')
        ? Promise.reject(new Error('SQLITE_IOERR'))
        : phone.sql.queryRows(statement);
    await expect(openClient(services)).rejects.toMatchObject({ code: 'storage_read_failed' });
    expect(await readAllRows(phone)).toEqual(rows);
  });

  test('nothing is written before a slow load has finished', async () => {
    const { phone } = await setUpMonitor();
    await saveManyOffline(phone, 20);
    await phone.client.close();
    const operations: string[] = [];
    const { services } = phone.startProcess();
    phone.disk.beforeWrite = () => operations.push('write');
    services.sql.queryRows = async (statement) => {
      await setImmediate();
      operations.push('read');
      return phone.sql.queryRows(statement);
    };
    // A clock that has moved gives the launch something to write.
    phone.clock.shiftWallClock(3_600_000);
    phone.client = await openClient(services);
    await setImmediate();
    expect(operations.join(' ')).toMatch(/^(read )+write$/);
    expect(getSyncStatus(phone).pendingCount).toBe(20);
  });

  test('of 10,000 sent records one page is loaded, and the rest on demand', async () => {
    const { phone } = await setUpMonitor();
    const { id } = await sendLanding(phone, 1);
    await copyRecord(phone, id, 9999);
    expect(listRecords(phone)).toHaveLength(50);
    await phone.client.records.loadMoreRecords();
    expect(listRecords(phone)).toHaveLength(100);
    expect(await phone.client.records.findRecord('2')).toMatchObject({ status: 'sent' });
    expect((await phone.client.records.getTallies()).today.recordCount).toBe(10_000);
  });
});

test('a Save during a sync of 2,000 pending records writes one row', async () => {
  const { phone } = await setUpMonitor();
  await copyRecord(phone, (await saveOffline(phone, 1)).id, 1999);
  const heldReply = phone.link.holdNextReply(UPLOAD_ROUTE);
  phone.link.setOnline(true);
  await heldReply;

  const countBefore = await countWrittenRows(phone);
  await phone.client.records.saveRecord(buildLanding(phone.client, 2));
  expect(await countWrittenRows(phone)).toBe(countBefore + 1);
  expect(getSyncStatus(phone)).toMatchObject({ isSyncing: true, pendingCount: 2001 });
});

describe('an unreadable row', () => {
  test.each(['{"upload":', '{"state":"pending","upload":{}}'])(
    '%s is reported and kept, and the other records are sent',
    async (body) => {
      const { admin, phone } = await setUpMonitor();
      const { id } = (await saveManyOffline(phone, 50))[6]!;
      await runSql(phone, 'UPDATE records SET body = ? WHERE id = ?', body, id);
      await phone.restartApp();
      await reconnectPhone(phone);
      expect(await listServerRecords(admin)).toHaveLength(49);
      expect(getSyncStatus(phone)).toMatchObject({ pendingCount: 0, unreadableCount: 1 });
      expect((await readAllRows(phone))[0]).toContainEqual(expect.objectContaining({ id, body }));
    },
  );

  test("that may hold an unsent edit is not overwritten by the server's copy", async () => {
    const { phone } = await setUpMonitor();
    phone.link.intercept(UPLOAD_ROUTE, dropReply, 1);
    await sendLanding(phone, 12);
    await runSql(phone, "UPDATE records SET body = 'corrupt'");
    await phone.restartApp();
    await phone.client.sync.syncNow();
    expect((await readAllRows(phone))[0]).toMatchObject([{ body: 'corrupt' }]);
  });

  test('of cached data is fetched again', async () => {
    const { phone } = await setUpMonitor();
    const catalogue = phone.client.views.catalogue.getSnapshot();
    await saveOffline(phone, 12);
    await runSql(phone, "UPDATE documents SET body = '' WHERE kind NOT IN ('profile', 'device')");
    await phone.restartApp();
    await reconnectPhone(phone);
    expect(phone.client.views.catalogue.getSnapshot()).toEqual(catalogue);
    expect(listStatuses(phone)).toEqual(['sent']);
    expect(getSyncStatus(phone).unreadableCount).toBe(0);
  });
});
