import { gzipSync } from 'node:zlib';
import {
  enrolOnPhone,
  getSyncStatus,
  listRecords,
  listStatuses,
  listWeights,
  reconnectPhone,
  saveManyOffline,
  saveOffline,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import type { TestClient } from '@catch/dev/testing/test-client';
import {
  dropReply,
  readRequestBody,
  replyWithPage,
  replyWithProblem,
  UPLOAD_ROUTE,
  type Interceptor,
} from '@catch/dev/testing/test-link';
import { buildLines } from '@catch/dev/testing/weight-form';
import type { BatchReply, BatchRequest } from '@catch/domain/api/sync';
import { describe, expect, test } from 'vitest';
import type { Fetch } from '../services';

const { setUpMonitor, openPhone, getAdmin } = createClientFixture();

function listUploads(phone: TestClient): BatchRequest[] {
  const requests = phone.link.requests.filter(({ route }) => route === UPLOAD_ROUTE);
  return requests.map((request) => readRequestBody<BatchRequest>(request));
}

function failBatchesThat(
  isFailing: (batch: BatchRequest) => boolean,
  fail: Interceptor,
): Interceptor {
  return (request, forward) =>
    isFailing(readRequestBody(request)) ? fail(request, forward) : forward();
}

describe('a working link', () => {
  test('a record saved offline is pending and counted', async () => {
    const { phone } = await setUpMonitor();
    await saveOffline(phone, 12);
    expect(listStatuses(phone)).toEqual(['pending']);
    expect(getSyncStatus(phone).pendingCount).toBe(1);
  });

  test('records go up in batches of 50 on reconnecting', async () => {
    const { admin, phone } = await setUpMonitor();
    const inputs = await saveManyOffline(phone, 120);
    await reconnectPhone(phone);
    expect(listUploads(phone).map(({ records }) => records.length)).toEqual([50, 50, 20]);
    expect(listWeights(await listServerRecords(admin))).toEqual(listWeights(inputs));
    expect(getSyncStatus(phone)).toMatchObject({ pendingCount: 0, failure: undefined });
  });

  test('a batch is compressed only once where fetch does it', async () => {
    const compressingFetch: Fetch = (url, request) =>
      request.headers['content-encoding'] === 'gzip'
        ? fetch(url, { ...request, body: new Uint8Array(gzipSync(request.body!)) })
        : fetch(url, request);
    const phone = await openPhone({
      fetch: compressingFetch,
      settings: { fetchCompressesBody: true },
    });
    await enrolOnPhone(getAdmin(), phone);
    await saveManyOffline(phone, 3);
    await reconnectPhone(phone);
    expect(listStatuses(phone)).toEqual(['sent', 'sent', 'sent']);
    expect(phone.link.requests.filter(({ route }) => route === UPLOAD_ROUTE)).toHaveLength(1);
  });

  test('a record deleted while an earlier batch is in flight never arrives', async () => {
    const { admin, phone } = await setUpMonitor();
    const deletedId = (await saveManyOffline(phone, 60))[54]!.id;
    const heldReply = phone.link.holdNextReply(UPLOAD_ROUTE);
    const sync = reconnectPhone(phone);
    const { releaseReply } = await heldReply;
    await phone.client.records.deleteRecord(deletedId);
    releaseReply();
    await sync;
    expect(await listServerRecords(admin)).toHaveLength(59);
    expect(JSON.stringify(listUploads(phone))).not.toContain(deletedId);
  });
});

describe('a lost reply', () => {
  test('a batch whose reply is lost twice is stored once', async () => {
    const { admin, phone } = await setUpMonitor();
    await saveManyOffline(phone, 50);
    phone.link.intercept(UPLOAD_ROUTE, dropReply, 2);
    await reconnectPhone(phone);
    await phone.client.sync.syncNow();
    expect(getSyncStatus(phone).pendingCount).toBe(50);
    await phone.client.sync.syncNow();
    expect(await listServerRecords(admin)).toHaveLength(50);
    expect(listStatuses(phone)).toEqual(Array(50).fill('sent'));
  });

  test('an edit after it wins, even over a delayed copy of the first upload', async () => {
    const { admin, phone } = await setUpMonitor();
    const input = await saveOffline(phone, 12);
    phone.link.intercept(UPLOAD_ROUTE, dropReply, 1);
    await reconnectPhone(phone);
    const firstUpload = phone.link.requests.at(-1)!;
    await phone.client.records.saveRecord({ ...input, lines: buildLines(phone.client, 21) });
    await phone.client.sync.syncNow();
    expect((await fetch(firstUpload.url, firstUpload)).status).toBe(200);
    expect(await listServerRecords(admin)).toMatchObject([
      { flags: ['amended'], lines: [{ values: { weight: 21 } }] },
    ]);
    expect(listWeights(listRecords(phone))).toEqual([21]);
  });

  test('deleting after the app was killed mid-upload withdraws the record', async () => {
    const { admin, phone } = await setUpMonitor();
    const { id } = await saveOffline(phone, 12);
    const heldReply = phone.link.holdNextReply(UPLOAD_ROUTE);
    phone.link.setOnline(true);
    await heldReply;
    phone.link.setOnline(false);
    await phone.restartApp();
    await phone.client.records.deleteRecord(id);
    expect(getSyncStatus(phone).pendingCount).toBe(1);
    await reconnectPhone(phone);
    expect(await listServerRecords(admin)).toEqual([]);
    expect(await listServerRecords(admin, 'withdrawn')).toMatchObject([{ id }]);
  });

  test('records that were uploading when the app died are sent at the next launch', async () => {
    const { phone } = await setUpMonitor();
    await saveManyOffline(phone, 50);
    const heldReply = phone.link.holdNextReply(UPLOAD_ROUTE);
    phone.link.setOnline(true);
    await heldReply;
    expect(listStatuses(phone)).toEqual(Array(50).fill('uploading'));
    await phone.restartApp();
    await expect
      .poll(() => listStatuses(phone), { timeout: 30_000 })
      .toEqual(Array(50).fill('sent'));
  });

  test('a record that the reply does not name stays pending', async () => {
    const { phone } = await setUpMonitor();
    const [, , omitted] = await saveManyOffline(phone, 3);
    phone.link.intercept(UPLOAD_ROUTE, async (_request, forward) => {
      const reply = (await (await forward()).json()) as BatchReply;
      return Response.json({ ...reply, results: reply.results.slice(0, 2) });
    });
    await reconnectPhone(phone);
    expect(listRecords(phone).filter(({ status }) => status !== 'sent')).toMatchObject([
      { ...omitted, status: 'pending' },
    ]);
    expect(getSyncStatus(phone).failure?.step).toBe('upload');
  });
});

describe('a batch that fails', () => {
  test('is halved until it fits under a size limit', async () => {
    const { admin, phone } = await setUpMonitor();
    await saveManyOffline(phone, 120);
    const isLarge = ({ records }: BatchRequest) => records.length > 10;
    phone.link.intercept(UPLOAD_ROUTE, failBatchesThat(isLarge, replyWithPage(413)));
    await reconnectPhone(phone);
    expect(await listServerRecords(admin)).toHaveLength(120);
  });

  test('is halved until it arrives within the timeout', async () => {
    const { admin, phone } = await setUpMonitor();
    await saveManyOffline(phone, 120);
    const timeOut: Interceptor = () => new Promise(() => phone.clock.advanceTimers(20_000));
    const isLarge = ({ records }: BatchRequest) => records.length > 10;
    phone.link.intercept(UPLOAD_ROUTE, failBatchesThat(isLarge, timeOut));
    for (let attempt = 0; attempt < 5; attempt += 1) await reconnectPhone(phone);
    expect(await listServerRecords(admin)).toHaveLength(120);
  });

  test('a record that is too large alone does not hold up the rest', async () => {
    const { admin, phone } = await setUpMonitor();
    await saveManyOffline(phone, 50);
    const hasRecord7 = ({ records }: BatchRequest) => listWeights(records).includes(7);
    phone.link.intercept(UPLOAD_ROUTE, failBatchesThat(hasRecord7, replyWithPage(413)));
    await reconnectPhone(phone);
    expect(await listServerRecords(admin)).toHaveLength(49);
    expect(getSyncStatus(phone)).toMatchObject({ pendingCount: 1, failure: { step: 'upload' } });
  });

  test('a record that makes the server fail does not hold up the rest', async () => {
    const { admin, phone } = await setUpMonitor();
    await saveManyOffline(phone, 20);
    const hasRecord7 = ({ records }: BatchRequest) => listWeights(records).includes(7);
    const fail = replyWithProblem(500, 'internal_error');
    phone.link.intercept(UPLOAD_ROUTE, failBatchesThat(hasRecord7, fail));
    for (let attempt = 0; attempt < 8; attempt += 1) await reconnectPhone(phone);
    expect(await listServerRecords(admin)).toHaveLength(19);
  });

  test('a record that the server refuses is kept with its reason, and the rest are sent', async () => {
    const { admin, phone } = await setUpMonitor();
    const { id } = (await saveManyOffline(phone, 50))[6]!;
    const sql = `UPDATE records SET body = replace(body, '"weight":7', '"weight":-7') WHERE id = ?`;
    await phone.sql.runTransaction([{ sql, params: [id] }]);
    await phone.restartApp();
    await reconnectPhone(phone);
    expect(await listServerRecords(admin)).toHaveLength(49);
    expect(await phone.client.records.findRecord(id)).toMatchObject({
      status: 'rejected',
      rejection: { code: 'out_of_range', field: 'weight', lineIndex: 0 },
    });
  });
});
