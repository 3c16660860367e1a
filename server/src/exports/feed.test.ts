import { createServerReset } from '@catch/dev/testing/server-reset';
import { drainFeed } from '@catch/dev/testing/stored-records';
import type { FeedPage } from '@catch/domain/api/exports';
import { createExportFixture } from '@catch/dev/testing/export-fixture';
import { startTestServer } from '@catch/dev/testing/test-server';
import { execFileSync } from 'node:child_process';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { decodeCursor, encodeCursor } from './feed-cursor';

const FUTURE_XID = '900000000000';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2026-03-20T09:00:00Z');
const fixture = await createExportFixture(server);
beforeEach(await createServerReset(server));

const readPage = (query: string) => fixture.admin.sendRequest<FeedPage>('GET', `/feed?${query}`);
const readChanges = (cursor?: string, limit?: number) => drainFeed(fixture.admin, cursor, limit);

/** Stores `length` records in one transaction, and returns their ids in the feed's order. */
async function storeBatch(length: number): Promise<string[]> {
  const records = Array.from({ length }, () => fixture.buildUpload());
  await fixture.sendBatch({ records });
  return records.map(({ id }) => id).sort();
}

/** Changes a record in a transaction that stays open until the returned function commits it. */
async function beginChange(id: string) {
  const connection = await server.database.pool.connect();
  onTestFinished(() => connection.release(true));
  await connection.query('BEGIN');
  await connection.query(
    'UPDATE records SET excluded = true, change_xid = pg_current_xact_id() WHERE id = $1',
    [id],
  );
  return () => connection.query('COMMIT');
}

function dumpAndRestore(): void {
  const target = `--dbname=${server.databaseUrl}`;
  const input = execFileSync('pg_dump', ['--format=custom', target], { maxBuffer: Infinity });
  execFileSync('pg_restore', ['--clean', '--single-transaction', target], { input });
}

describe('changes', () => {
  test("a record comes with its date, its site's name and its species", async () => {
    const { id, lines } = await fixture.storeRecord({ occurredAt: '2026-03-09T21:20:00Z' });
    expect((await readPage('')).body).toMatchObject({
      records: [
        { id, lines, date: '2026-03-10', landingSiteName: 'North beach', withdrawn: false },
      ],
      species: [{ id: fixture.species.id, localNames: { en: 'Reef mix' } }],
      hasMore: false,
    });
  });

  test('a cursor gives only what is newer, once, even where a page splits a transaction', async () => {
    await storeBatch(3);
    const { cursor } = await readChanges('', 2);
    const expectedIds = [...(await storeBatch(5)), ...(await storeBatch(2))];
    expect((await readChanges(cursor, 2)).ids).toEqual(expectedIds);
  });

  test('corrections, exclusions and withdrawals are delivered', async () => {
    const [correctedId, excludedId, withdrawnId] = await storeBatch(3);
    const { cursor } = await readChanges();
    await fixture.correctRecord(correctedId!, { lines: fixture.buildLines(21) });
    await fixture.correctRecord(excludedId!, { excluded: true });
    await fixture.monitor.fetchBody('DELETE', `/records/${withdrawnId}`);
    expect((await readChanges(cursor)).records).toMatchObject([
      { id: correctedId, lines: fixture.buildLines(21) },
      { id: excludedId, excluded: true },
      { id: withdrawnId, withdrawn: true },
    ]);
  });

  test('a record that changes after its page was read is delivered again', async () => {
    const [firstId] = await storeBatch(3);
    const { nextCursor } = (await readPage('limit=1')).body;
    await fixture.correctRecord(firstId!, { excluded: true });
    expect((await readChanges(nextCursor)).records.at(-1)).toMatchObject({
      id: firstId,
      excluded: true,
    });
  });

  test("another organisation's records are left out", async () => {
    await (await createExportFixture(server)).storeRecord();
    expect((await readChanges()).ids).toEqual([]);
  });
});

describe('open transactions', () => {
  test('an older open transaction hides no committed change', async () => {
    const { id: lockedId } = await fixture.storeRecord();
    const { cursor } = await readChanges();
    await beginChange(lockedId);
    const { id } = await fixture.storeRecord();
    expect((await readChanges(cursor)).ids).toEqual([id]);
  });

  test('a change that commits after a newer one was delivered is not missed', async () => {
    const { id } = await fixture.storeRecord();
    const commitChange = await beginChange(id);
    await fixture.storeRecord();
    const firstPoll = await readChanges();
    await fixture.storeRecord();
    const secondPoll = await readChanges(firstPoll.cursor);
    await commitChange();
    expect((await readChanges(secondPoll.cursor)).records).toMatchObject([{ id, excluded: true }]);
  });

  test('a change that commits between two pages, behind the cursor, is not missed', async () => {
    const { id } = await fixture.storeRecord();
    const { cursor } = await readChanges();
    const commitChange = await beginChange(id);
    const [, ...unreadIds] = await storeBatch(3);
    const { nextCursor } = (await readPage(`limit=1&cursor=${cursor}`)).body;
    await commitChange();
    expect((await readChanges(nextCursor, 1)).ids).toEqual([...unreadIds, id]);
  });
});

describe('cursors', () => {
  test.each(['nonsense', encodeCursor({ epoch: '', since: 'x' })])(
    '%s is malformed',
    async (cursor) => {
      expect((await readPage(`cursor=${cursor}`)).status).toBe(400);
    },
  );

  test("another organisation's cursor is expired", async () => {
    const { cursor } = await drainFeed((await createExportFixture(server)).admin);
    expect((await readPage(`cursor=${cursor}`)).status).toBe(410);
  });

  test("a cursor ahead of the cluster's transaction ids is expired", async () => {
    const { epoch } = decodeCursor((await readChanges()).cursor);
    const cursor = encodeCursor({ epoch, since: `${FUTURE_XID}:${FUTURE_XID}:` });
    expect((await readPage(`cursor=${cursor}`)).status).toBe(410);
  });
});

describe('after pg_restore', () => {
  test('an earlier cursor is expired', async () => {
    const { cursor } = await readChanges();
    dumpAndRestore();
    expect((await readPage(`cursor=${cursor}`)).body).toMatchObject({
      status: 410,
      code: 'cursor_expired',
    });
  });

  test('a fresh start delivers rows from a cluster with higher transaction ids, then changes', async () => {
    const restoredIds = await storeBatch(5);
    await server.database.pool.query('UPDATE records SET change_xid = $1', [FUTURE_XID]);
    dumpAndRestore();
    const { ids, cursor } = await readChanges('', 2);
    expect(ids).toEqual(restoredIds);

    await fixture.correctRecord(restoredIds[0]!, { excluded: true });
    expect((await readChanges(cursor)).ids).toEqual([restoredIds[0]]);
  });
});

test('a record comes without its mistake reports or correction proof', async () => {
  const { id } = await fixture.storeRecord();
  await fixture.sendBatch({ reports: [fixture.buildReport(id)] });
  await fixture.correctRecord(id, { excluded: true });
  const { records } = await drainFeed(fixture.admin);
  const record = records.find((candidate) => candidate.id === id);
  expect(record).not.toHaveProperty('reports');
  expect(record).not.toHaveProperty('correctionProof');
});
