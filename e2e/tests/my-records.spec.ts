import { randomUUID } from 'node:crypto';
import type { MemberSession } from '@catch/dev/testing/api-session';
import { createField, GEAR_FIELD } from '@catch/dev/testing/entry-forms';
import { RECORD_PAGE_SIZE } from '@catch/client/store/disk-reader';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import type { LandingSite } from '@catch/domain/api/sites';
import type { CatchRecord } from '@catch/domain/records/record';
import { formatInstant, MINUTE_MS } from '@catch/domain/time';
import { MyRecordsPage } from '../pages/my-records-page';
import { NewRecordPage, recordLanding } from '../pages/new-record-page';
import { SettingsPage } from '../pages/settings-page';
import { SyncStatusPage } from '../pages/sync-status-page';
import { expect, test } from '../support/fixtures';
import { BEACH_POSITION } from '../support/phone';

/** Uploads, as the admin, a landing at each of `instants`: of 1 kg, 2 kg, and so on. */
async function uploadLandings(admin: MemberSession, instants: string[]): Promise<string[]> {
  const [site] = await admin.fetchBody<LandingSite[]>('GET', '/sites');
  const records = instants.map((instant, index) => ({
    id: randomUUID(),
    configId: admin.organisation.activeConfigId,
    configVersion: 1,
    landingSiteId: site!.id,
    occurredAt: instant,
    capturedAt: instant,
    updatedAt: instant,
    gpsStatus: 'unavailable',
    values: { gear: 'handline', fishers: 7 },
    lines: [{ values: { species: '127027', weight: index + 1 } }],
  }));
  await admin.fetchBody('POST', '/records:batch', { records });
  return records.map(({ id }) => id);
}

const PAST_INSTANT = '2024-03-10T05:00:00Z';

test("the tally counts the organisation's day and month", async ({
  admin,
  server,
  openAdminPhone,
}) => {
  await uploadLandings(admin, [
    '2024-03-09T21:30:00Z',
    '2024-03-09T20:30:00Z',
    '2024-02-28T05:00:00Z',
  ]);
  server.clock.setTime(PAST_INSTANT);
  const myRecords = new MyRecordsPage((await openAdminPhone()).page);

  await myRecords.openTab('Records');

  await expect(myRecords.getTally('Today')).toHaveText('Today1 kg1 record');
  await expect(myRecords.getTally('This month')).toHaveText('This month3 kg2 records');
});

test('scrolling loads older records', async ({ admin, openAdminPhone }) => {
  const recordCount = RECORD_PAGE_SIZE + 5;
  const instants = Array.from({ length: recordCount }, (_, index) =>
    formatInstant(Date.parse(PAST_INSTANT) - index * MINUTE_MS),
  );
  await uploadLandings(admin, instants);
  const phone = await openAdminPhone();
  const myRecords = new MyRecordsPage(phone.page);
  await new SyncStatusPage(phone.page).syncNow();
  await phone.restartApp('my-records');
  await myRecords.rows.first().hover();

  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 100_000);
      return myRecords.getText(`${recordCount} kg · Gazi`).count();
    })
    .toBe(1);
});

test('an edit at home changes the catch and not the position', async ({
  admin,
  openMonitorPhone,
}) => {
  await admin.fetchBody('POST', '/config', {
    fields: [createField('species'), createField('weight')],
  });
  const phone = await openMonitorPhone({ geolocation: { ...BEACH_POSITION, accuracy: 40 } });
  const newRecord = new NewRecordPage(phone.page);
  const myRecords = new MyRecordsPage(phone.page);
  await phone.setAirplaneMode(true);
  await newRecord.startRecord();
  for (const [species, weight] of Object.entries({ Octopus: 12, Goatfish: 10, Rabbitfish: 2 })) {
    await newRecord.pressButton(species);
    await newRecord.typeNumbers(weight);
  }
  await newRecord.pressEnterOn(newRecord.getButton('Done'));
  await newRecord.saveRecord();
  await phone.page.context().setGeolocation({ latitude: -4.05, longitude: 39.66, accuracy: 5 });

  const detail = await myRecords.openRecord('24 kg');
  await detail.pressButton('Edit');
  await newRecord.pressEnterOn(newRecord.getAnswerRow('Octopus'), newRecord.getAnswerRow('Weight'));
  await newRecord.typeNumbers(21);

  await test.step('Back keeps the change, and says that it is not saved', async () => {
    await newRecord.pressButton('Back');
    await expect(detail.getText('Changes not saved')).toBeVisible();
    await detail.pressButton('Edit');
  });

  await newRecord.pressEnterOn(
    newRecord.getAnswerRow('Goatfish'),
    newRecord.getButton('Remove Goatfish'),
  );
  await newRecord.pressButton('Remove');
  await newRecord.saveRecord();

  await test.step('the row changes to sent while the list is open', async () => {
    await expect(myRecords.rows).toHaveText(/23 kg · Gazi.*Pending/);
    await phone.setAirplaneMode(false);
    await myRecords.waitForStatus('Sent');
  });

  await test.step('a row that is already drawn follows a change of language', async () => {
    await new SettingsPage(phone.page).chooseLanguage('Kiswahili');
    await phone.page.getByRole('tab').nth(1).click();
    await expect(myRecords.rows).toContainText('Imetumwa');
  });

  const lines = [{ values: { weight: 21 } }, { values: { weight: 2 } }];
  expect(await listServerRecords(admin)).toMatchObject([
    { lat: BEACH_POSITION.latitude, gpsAccuracyM: 40, lines },
  ]);
});

test('deleting the only record leaves an empty list that offers a new one', async ({
  openMonitorPhone,
}) => {
  const phone = await openMonitorPhone();
  const myRecords = new MyRecordsPage(phone.page);
  await phone.setAirplaneMode(true);
  await recordLanding(phone.page, { lines: [] });

  const detail = await myRecords.openRecord('Caught nothing');
  await detail.deleteRecord();

  await expect(myRecords.getHeading('No records yet')).toBeVisible();
  await myRecords.pressButton('New record');
  await expect(new NewRecordPage(phone.page).prompt).toHaveText('Which landing site?');
});

test("a reported mistake comes back with the admin's answer and correction", async ({
  admin,
  openAdminPhone,
}) => {
  const [id] = await uploadLandings(admin, [PAST_INSTANT]);
  const { page } = await openAdminPhone();
  const myRecords = new MyRecordsPage(page);
  const detail = await myRecords.openRecord();
  await detail.reportMistake('There were 9 fishers');
  await expect(detail.getText('Waiting for an answer')).toBeVisible();

  const { reports } = await admin.fetchBody<CatchRecord>('GET', `/records/${id}`);
  await admin.fetchBody('PATCH', `/records/${id}/reports/${reports![0]!.id}`, { answer: 'Thanks' });
  await admin.fetchBody('PATCH', `/records/${id}`, {
    reason: 'Reported',
    values: { gear: 'handline', fishers: 9 },
  });
  await detail.goBack();
  await new SyncStatusPage(page).syncNow();
  await myRecords.openRecord('Admin answered');

  await expect(detail.getText('Admin: Thanks')).toBeVisible();
  await expect(detail.getText('An admin corrected this record.')).toBeVisible();
  await expect(detail.getText('9')).toBeVisible();
});

test('an old record is shown as the server holds it', async ({ admin, openAdminPhone }) => {
  const [id] = await uploadLandings(admin, [PAST_INSTANT]);
  await admin.fetchBody('PATCH', `/records/${id}`, { reason: 'Training', excluded: true });
  await admin.fetchBody('POST', '/config', { fields: [GEAR_FIELD] });
  const { page } = await openAdminPhone();

  const detail = await new MyRecordsPage(page).openRecord('Not counted');

  await test.step('with its exclusion', async () => {
    await expect(detail.getText('An admin left this record out of the totals.')).toBeVisible();
  });
  await test.step('with its own form version', async () => {
    await expect(detail.getText('Fishers')).toBeVisible();
    await expect(detail.getText('7')).toBeVisible();
  });
});
