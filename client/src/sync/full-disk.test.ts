import {
  createClientFixture,
  getProfile,
  getSyncStatus,
  listRecords,
  listStatuses,
  listWeights,
  reconnectPhone,
  saveManyOffline,
  saveOffline,
  sendLanding,
} from '@catch/dev/testing/client-fixture';
import { takeDatabaseSnapshot } from '@catch/dev/testing/database-snapshot';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import type { TestClient } from '@catch/dev/testing/test-client';
import { dropReply, replyWithPage, UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { buildLines } from '@catch/dev/testing/weight-form';
import { describe, expect, test } from 'vitest';

const { setUpMonitor, getServer } = createClientFixture();

function syncOnFullDisk(phone: TestClient): Promise<void> {
  phone.disk.isFull = true;
  return reconnectPhone(phone);
}

function countRequests({ link }: TestClient, route: string): number {
  return link.requests.filter((request) => request.route === route).length;
}

describe('a phone whose disk is full', () => {
  test('sends its records, and reports the failed writes', async () => {
    const { admin, phone } = await setUpMonitor();
    const inputs = await saveManyOffline(phone, 60);
    await syncOnFullDisk(phone);
    expect(listWeights(await listServerRecords(admin))).toEqual(listWeights(inputs));
    expect(getSyncStatus(phone)).toMatchObject({
      pendingCount: 0,
      failure: { code: 'storage_write_failed' },
    });
  });

  test('repeats no upload, and downloads nothing that it cannot store', async () => {
    const { admin, phone } = await setUpMonitor();
    await saveOffline(phone, 12);
    await admin.fetchBody('POST', '/sites', { name: 'New beach' });
    phone.link.requests.length = 0;
    await syncOnFullDisk(phone);
    await phone.client.sync.syncNow();
    expect(countRequests(phone, UPLOAD_ROUTE)).toBe(1);
    expect(countRequests(phone, 'GET /sites')).toBe(0);
  });

  test('doubles no record when a restart has lost its receipt', async () => {
    const { admin, phone } = await setUpMonitor();
    const { id } = await saveOffline(phone, 12);
    await syncOnFullDisk(phone);
    await phone.restartApp();
    await phone.client.sync.syncNow();
    expect(await listServerRecords(admin)).toMatchObject([{ id, flags: [] }]);
  });

  test("keeps a record pending when an operator's page answers", async () => {
    const { phone } = await setUpMonitor();
    await saveOffline(phone, 12);
    phone.link.intercept(UPLOAD_ROUTE, replyWithPage(200));
    await syncOnFullDisk(phone);
    expect(getSyncStatus(phone)).toMatchObject({
      pendingCount: 1,
      failure: { code: 'foreign_reply' },
    });
  });

  test('stores its receipts once there is space', async () => {
    const { phone } = await setUpMonitor();
    await saveOffline(phone, 12);
    await syncOnFullDisk(phone);
    phone.disk.isFull = false;
    await saveOffline(phone, 21);
    await phone.restartApp();
    expect(listStatuses(phone)).toEqual(['pending', 'sent']);
  });

  test('shows a deactivation', async () => {
    const { admin, phone, profile } = await setUpMonitor();
    await admin.fetchBody('PATCH', `/members/${profile.member.id}`, { status: 'deactivated' });
    await syncOnFullDisk(phone);
    expect(getProfile(phone).sessionState).toBe('deactivated');
  });

  test('sends a restored server the records and withdrawals that it lost', async () => {
    const { admin, phone } = await setUpMonitor();
    phone.link.intercept(UPLOAD_ROUTE, dropReply, 1);
    const withdrawn = await sendLanding(phone, 1);
    const backup = await takeDatabaseSnapshot(getServer().database.pool);
    await saveOffline(phone, 2);
    await phone.client.records.deleteRecord(withdrawn.id);
    await syncOnFullDisk(phone);
    await backup.restore();
    await phone.client.sync.syncNow();
    expect(listWeights(await listServerRecords(admin))).toEqual([2]);
  });
});

describe('a record whose attempt could not be written', () => {
  /** Leaves the phone offline, with free space and no trace of the upload. */
  async function uploadAndRestart(phone: TestClient): Promise<void> {
    await syncOnFullDisk(phone);
    phone.link.setOnline(false);
    await phone.restartApp();
    await phone.client.sync.syncNow();
    phone.disk.isFull = false;
  }

  test('queues a withdrawal when it is deleted', async () => {
    const { admin, phone } = await setUpMonitor();
    const { id } = await saveOffline(phone, 12);
    phone.link.intercept(UPLOAD_ROUTE, dropReply, 1);
    await syncOnFullDisk(phone);
    phone.link.setOnline(false);
    phone.disk.isFull = false;
    await phone.client.records.deleteRecord(id);
    expect(getSyncStatus(phone).pendingCount).toBe(1);
    await reconnectPhone(phone);
    expect(await listServerRecords(admin, 'withdrawn')).toMatchObject([{ id }]);
  });

  test('is withdrawn when it is deleted after a restart', async () => {
    const { admin, phone } = await setUpMonitor();
    const input = await saveOffline(phone, 12);
    await uploadAndRestart(phone);
    await phone.client.records.deleteRecord(input.id);
    await reconnectPhone(phone);
    expect(await listServerRecords(admin, 'withdrawn')).toMatchObject([{ id: input.id }]);
    expect(listRecords(phone)).toEqual([]);
  });

  test('is withdrawn when it is deleted after a pull has listed it', async () => {
    const { admin, phone } = await setUpMonitor();
    const inputs = await saveManyOffline(phone, 51);
    await uploadAndRestart(phone);
    // The first batch fails, so one record is pulled without another attempt.
    phone.link.intercept(UPLOAD_ROUTE, replyWithPage(200), 1);
    await reconnectPhone(phone);
    phone.link.setOnline(false);
    for (const { id } of inputs) await phone.client.records.deleteRecord(id);
    await reconnectPhone(phone);
    expect(await listServerRecords(admin, 'withdrawn')).toHaveLength(51);
  });

  test('is amended when it is edited after a restart', async () => {
    const { admin, phone } = await setUpMonitor();
    const input = await saveOffline(phone, 12);
    await uploadAndRestart(phone);
    await phone.client.records.saveRecord({ ...input, lines: buildLines(phone.client, 21) });
    await reconnectPhone(phone);
    expect(await listServerRecords(admin)).toMatchObject([
      { flags: ['amended'], lines: [{ values: { weight: 21 } }] },
    ]);
  });
});
