import type { ApiSession } from '@catch/dev/testing/api-session';
import {
  enrolOnPhone,
  getProfile,
  getSyncStatus,
  listRecords,
  listStatuses,
  listWeights,
  reconnectPhone,
  redeemNewCard,
  saveManyOffline,
  saveOffline,
  sendLanding,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import { takeDatabaseSnapshot } from '@catch/dev/testing/database-snapshot';
import { createField } from '@catch/dev/testing/entry-forms';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import { dropReply, replyWithPage, UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { buildLanding, buildLines, publishWeightForm } from '@catch/dev/testing/weight-form';
import type { LandingSite } from '@catch/domain/api/sites';
import { describe, expect, test } from 'vitest';

const { setUpMonitor, openPhone, getAdmin, getServer } = createClientFixture();

const CREW_FIELD = createField('crew', { type: 'integer' });

const takeBackup = () => takeDatabaseSnapshot(getServer().database.pool);
const acceptHeldRecords = (admin: ApiSession, memberId: string) =>
  admin.fetchBody('POST', `/held-records/${memberId}/accept`);

describe('changes on the server', () => {
  test('a draft on an old form is accepted after two newer forms', async () => {
    const { admin, phone } = await setUpMonitor();
    const draft = buildLanding(phone.client, 12);
    await phone.client.records.saveDraft(draft);
    for (let count = 0; count < 2; count += 1) {
      await publishWeightForm(admin, [CREW_FIELD]);
      await phone.client.sync.syncNow();
    }
    await phone.client.records.saveRecord(draft);
    await phone.client.sync.syncNow();
    expect(await listServerRecords(admin)).toMatchObject([{ configId: draft.configId }]);
  });

  test('a change to the organisation reaches the profile', async () => {
    const { admin, phone, profile } = await setUpMonitor();
    await admin.fetchBody('PATCH', '/organisation', { sharesResults: true });
    await phone.client.sync.syncNow();
    expect(getProfile(phone).organisation).toEqual({
      ...profile.organisation,
      sharesResults: true,
    });
  });

  test("an admin's correction replaces the phone's later edit", async () => {
    const { admin, phone } = await setUpMonitor();
    const input = await saveOffline(phone, 12);
    phone.link.intercept(UPLOAD_ROUTE, dropReply, 1);
    await reconnectPhone(phone);
    const lines = buildLines(phone.client, 1.2);
    await admin.fetchBody('PATCH', `/records/${input.id}`, { reason: 'Decimal point', lines });
    await sendLanding(phone, 21, { id: input.id });
    expect(listRecords(phone)).toMatchObject([{ status: 'sent', corrected: true, lines }]);
  });

  test("the admin's answer to a mistake report reaches the phone", async () => {
    const { admin, phone } = await setUpMonitor();
    const { id } = await sendLanding(phone, 12);
    await phone.client.records.reportMistake(id, 'It was 1.2 kg');
    await phone.client.sync.syncNow();
    const reportId = (await listServerRecords(admin))[0]?.reports?.[0]?.id;
    await admin.fetchBody('PATCH', `/records/${id}/reports/${reportId}`, { answer: 'Thank you' });
    await phone.client.sync.syncNow();
    expect(listRecords(phone)[0]?.reports).toMatchObject([
      { message: 'It was 1.2 kg', isSent: true, answer: 'Thank you' },
    ]);
  });

  test("a new phone gets its owner's sent records, with their old form", async () => {
    const { admin, phone, profile } = await setUpMonitor();
    const inputs = await saveManyOffline(phone, 110);
    await reconnectPhone(phone);
    await publishWeightForm(admin, [CREW_FIELD]);
    const newPhone = await openPhone();
    await redeemNewCard(admin, newPhone, profile);
    const { views, records, catalogue } = newPhone.client;
    while (views.records.getSnapshot().hasMore) await records.loadMoreRecords();
    expect(listWeights(listRecords(newPhone))).toEqual(listWeights(inputs));
    expect(catalogue.getConfig(inputs[0]!.configId)?.fields).toHaveLength(2);
  });
});

describe('a server restored from a backup', () => {
  test('gets the records that it lost, once each', async () => {
    const { admin, phone } = await setUpMonitor();
    await sendLanding(phone, 100);
    const backup = await takeBackup();
    await saveManyOffline(phone, 5);
    await reconnectPhone(phone);
    await backup.restore();
    await phone.client.sync.syncNow();
    expect(listWeights(await listServerRecords(admin))).toEqual([1, 2, 3, 4, 5, 100]);
    expect(getSyncStatus(phone)).toMatchObject({ pendingCount: 0, failure: undefined });
  });

  test('gets a lost edit, even if the first check fails', async () => {
    const { admin, phone } = await setUpMonitor();
    phone.link.intercept(UPLOAD_ROUTE, dropReply, 1);
    const { id } = await sendLanding(phone, 12);
    const backup = await takeBackup();
    await sendLanding(phone, 21, { id });
    await backup.restore();
    phone.link.intercept('POST /sync/check', replyWithPage(200), 1);
    await phone.client.sync.syncNow();
    await phone.client.sync.syncNow();
    expect(listWeights(await listServerRecords(admin))).toEqual([21]);
  });

  test('gets a lost withdrawal', async () => {
    const { admin, phone } = await setUpMonitor();
    phone.link.intercept(UPLOAD_ROUTE, dropReply, 1);
    const { id } = await sendLanding(phone, 12);
    const backup = await takeBackup();
    await phone.client.records.deleteRecord(id);
    await phone.client.sync.syncNow();
    await backup.restore();
    await phone.client.sync.syncNow();
    expect(await listServerRecords(admin, 'withdrawn')).toMatchObject([{ id }]);
  });

  test('gets a lost mistake report', async () => {
    const { admin, phone } = await setUpMonitor();
    const { id } = await sendLanding(phone, 12);
    const backup = await takeBackup();
    await phone.client.records.reportMistake(id, 'Wrong site');
    await phone.client.sync.syncNow();
    await backup.restore();
    await phone.client.sync.syncNow();
    expect(await listServerRecords(admin)).toMatchObject([
      { reports: [{ message: 'Wrong site' }] },
    ]);
  });

  test('has its form adopted although the version number is the same', async () => {
    const { admin, phone } = await setUpMonitor();
    const backup = await takeBackup();
    const { version } = await publishWeightForm(admin);
    await phone.client.sync.syncNow();
    await backup.restore();
    const { id } = await publishWeightForm(admin, [CREW_FIELD]);
    await phone.client.sync.syncNow();
    expect(phone.client.views.catalogue.getSnapshot()?.config).toMatchObject({ id, version });
  });

  test('holds a record whose form and site it lacks, until an admin accepts it', async () => {
    const { admin, phone, profile } = await setUpMonitor();
    const backup = await takeBackup();
    await publishWeightForm(admin);
    const site = await admin.fetchBody<LandingSite>('POST', '/sites', { name: 'New beach' });
    await phone.client.sync.syncNow();
    await sendLanding(phone, 12, { landingSiteId: site.id });
    await backup.restore();
    await phone.client.sync.syncNow();
    expect(listRecords(phone)).toMatchObject([
      { status: 'rejected', isHeld: true, rejection: { code: 'unknown_config' } },
    ]);
    expect(phone.client.views.catalogue.getSnapshot()?.sites).toContainEqual({
      ...site,
      active: false,
    });

    await acceptHeldRecords(admin, profile.member.id);
    await phone.client.sync.syncNow();
    expect(listStatuses(phone)).toEqual(['sent']);
  });

  test('gets the report on a held record in the first sync after its acceptance', async () => {
    const { admin, phone, profile } = await setUpMonitor();
    const backup = await takeBackup();
    await publishWeightForm(admin);
    await phone.client.sync.syncNow();
    await phone.client.records.reportMistake((await sendLanding(phone, 12)).id, 'Wrong site');
    await phone.client.sync.syncNow();
    await backup.restore();
    await phone.client.sync.syncNow();
    await acceptHeldRecords(admin, profile.member.id);
    await phone.client.sync.syncNow();
    expect(await listServerRecords(admin)).toMatchObject([
      { reports: [{ message: 'Wrong site' }] },
    ]);
  });

  test('is handed a held record again after a second restore', async () => {
    const { admin, phone } = await setUpMonitor();
    const backup = await takeBackup();
    await publishWeightForm(admin);
    await phone.client.sync.syncNow();
    await sendLanding(phone, 12);
    for (let count = 0; count < 2; count += 1) {
      await backup.restore();
      await phone.client.sync.syncNow();
    }
    expect(await admin.fetchBody('GET', '/held-records')).toMatchObject([{ recordCount: 1 }]);
  });

  test('holds the records of an author whom it lacks, until an admin accepts them', async () => {
    const admin = getAdmin();
    const backup = await takeBackup();
    const phone = await openPhone();
    const profile = await enrolOnPhone(admin, phone);
    await sendLanding(phone, 1);
    await backup.restore();
    await sendLanding(phone, 2);
    expect(listRecords(phone)).toMatchObject([{ isHeld: true }, { isHeld: true }]);

    await acceptHeldRecords(admin, profile.member.id);
    await redeemNewCard(admin, phone, profile);
    expect(listWeights(await listServerRecords(admin))).toEqual([1, 2]);
    expect(listStatuses(phone)).toEqual(['sent', 'sent']);
  });
});
