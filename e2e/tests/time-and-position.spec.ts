import { GEAR_FIELD } from '@catch/dev/testing/entry-forms';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import { DAY_MS, HOUR_MS } from '@catch/domain/time';
import { MyRecordsPage } from '../pages/my-records-page';
import { NewRecordPage } from '../pages/new-record-page';
import { SyncStatusPage } from '../pages/sync-status-page';
import { expect, test } from '../support/fixtures';
import { BEACH_POSITION, type Phone } from '../support/phone';

test.beforeEach(async ({ admin }) => {
  await admin.fetchBody('POST', '/config', { fields: [GEAR_FIELD] });
});

async function restartOfflineAt(phone: Phone, time: number | string) {
  await new SyncStatusPage(phone.page).syncNow();
  await phone.setAirplaneMode(true);
  await phone.page.goto('about:blank');
  await phone.page.clock.install({ time });
  await phone.restartApp();
}

test('a weak fix shows its metres and the countdown, and improves while the boat is parked', async ({
  openMonitorPhone,
}) => {
  const { page } = await openMonitorPhone({ geolocation: { ...BEACH_POSITION, accuracy: 240 } });
  const newRecord = new NewRecordPage(page);
  await newRecord.openFromHome();
  await newRecord.chooseTiles('Gazi');
  await newRecord.nextButton.click();
  await expect(newRecord.gpsStatus).toHaveText(/Weak GPS\d+ s left/);
  await expect(newRecord.getText('Within 240 m')).toBeVisible();

  await newRecord.pressEnterOn(newRecord.nextButton);
  await newRecord.chooseTiles('Handline');
  await newRecord.pressButton('Park');
  await expect(newRecord.parkedDrafts).toBeVisible();
  await page.context().setGeolocation(BEACH_POSITION);
  await newRecord.resumeDraft();

  await expect(newRecord.gpsStatus).toHaveText('Location found');
});

test('the next boat keeps the site, and takes a fresh time and fix', async ({
  admin,
  openMonitorPhone,
}) => {
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.startRecord('Vanga');
  await newRecord.chooseTiles('Handline');
  await expect(newRecord.gpsStatus).toHaveText('Location found');
  await page.context().setGeolocation({ ...BEACH_POSITION, latitude: -4.4291 });

  await newRecord.pressButton('Save and next boat');
  await expect(newRecord.getTile('Handline')).not.toBeChecked();
  await newRecord.chooseTiles('Gillnet');
  await expect(newRecord.getAnswerRow('Landing site')).toContainText('Vanga');
  await expect(newRecord.gpsStatus).toHaveText('Location found');
  await newRecord.saveRecord();

  await new MyRecordsPage(page).waitForStatus('Sent', 2);
  const [nextBoat, firstBoat] = await listServerRecords(admin);
  expect([firstBoat!.lat, nextBoat!.lat]).toEqual([BEACH_POSITION.latitude, -4.4291]);
  expect(Date.parse(nextBoat!.occurredAt)).toBeGreaterThan(Date.parse(firstBoat!.occurredAt));
});

test('a date in the future is refused', async ({ openMonitorPhone }) => {
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.openFromHome();

  await newRecord.pressEnterOn(
    newRecord.getTile('Gazi'),
    newRecord.getButton('Change date'),
    newRecord.getButton('Next month'),
    page.getByRole('radio', { name: /^15 / }),
  );

  await expect(page.getByRole('alert')).toHaveText('This time is in the future.');
  await expect(newRecord.nextButton).toBeDisabled();
});

test('after a clock reset the date is asked, and the doubt travels with the record', async ({
  admin,
  openMonitorPhone,
}) => {
  const phone = await openMonitorPhone();
  const newRecord = new NewRecordPage(phone.page);
  await restartOfflineAt(phone, '2010-01-01T00:00:00Z');
  await newRecord.openFromHome();
  await newRecord.chooseTiles('Gazi');
  await expect(newRecord.nextButton).toBeDisabled();

  await newRecord.pressButton('Choose the date');
  await newRecord.pressButton('Previous month');
  await phone.page.getByRole('radio', { name: /^28 / }).click();
  for (const name of ['06', '06:30', 'Next', 'Next'])
    await newRecord.pressEnterOn(newRecord.getButton(name));
  await newRecord.chooseTiles('Handline');
  await newRecord.saveRecord();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => listServerRecords(admin))
    .toMatchObject([{ flags: ['clockSuspect'], occurredAt: expect.stringContaining('-28T03:30') }]);
});

test('a record from a clock three days fast is rejected, and one tap corrects it', async ({
  admin,
  openMonitorPhone,
}) => {
  const phone = await openMonitorPhone();
  const newRecord = new NewRecordPage(phone.page);
  const myRecords = new MyRecordsPage(phone.page);
  await restartOfflineAt(phone, Date.now() + 3 * DAY_MS);
  await newRecord.startRecord();
  await newRecord.chooseTiles('Handline');
  await newRecord.saveRecord();
  await phone.setAirplaneMode(false);
  await myRecords.waitForStatus('Rejected');

  const detail = await myRecords.openRecord();
  await expect(phone.page.getByRole('alert').first()).toContainText("Check the phone's clock");
  await expect(detail.getButton('Edit')).toBeVisible();
  await detail.pressButton(/^Change to /);

  await expect(detail.getText('Sent')).toBeVisible();
  const [record] = await listServerRecords(admin);
  expect(Math.abs(Date.parse(record!.occurredAt) - Date.now())).toBeLessThan(HOUR_MS);
});
