import { createField, GEAR_FIELD } from '@catch/dev/testing/entry-forms';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import { NewRecordPage } from '../pages/new-record-page';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ admin }) => {
  await admin.fetchBody('POST', '/config', { fields: [GEAR_FIELD, createField('hours')] });
});

test('a draft survives a reload and a crash, until it is discarded', async ({
  openMonitorPhone,
}) => {
  const phone = await openMonitorPhone();
  const newRecord = new NewRecordPage(phone.page);
  await newRecord.startRecord();
  await newRecord.chooseTiles('Gillnet');
  // Home, beneath the stepper, lists a change only once it is on disk.
  await expect(newRecord.parkedDrafts).toContainText('Gillnet');

  await phone.page.reload();
  await expect(newRecord.prompt).toHaveText('Hours');

  await phone.restartApp();
  await newRecord.resumeDraft();
  await newRecord.typeNumbers(4);
  await expect(newRecord.getAnswerRow('Gear')).toContainText('Gillnet');

  await newRecord.pressButton('Discard');
  await expect(phone.page.getByRole('dialog')).toContainText('Discard this record?');
  await newRecord.pressButton('Discard');
  await expect(newRecord.getButton('New record')).toBeVisible();
  await expect(newRecord.parkedDrafts).toHaveCount(0);
});

test('a monitor parks one boat, records another and comes back', async ({
  admin,
  openMonitorPhone,
}) => {
  const newRecord = new NewRecordPage((await openMonitorPhone()).page);
  await newRecord.startRecord();
  await newRecord.chooseTiles('Gillnet');
  await newRecord.pressKeys('1');
  await newRecord.pressButton('Park');

  await newRecord.startRecord();
  await newRecord.chooseTiles('Handline');
  await newRecord.typeNumbers(3);
  await newRecord.saveRecord();
  await newRecord.openTab('Home');
  await newRecord.resumeDraft('Gillnet');
  await newRecord.tapNumbers(2);
  await newRecord.saveRecord();

  await expect(newRecord.parkedDrafts).toHaveCount(0);
  await expect
    .poll(async () => (await listServerRecords(admin)).map(({ values }) => values))
    .toEqual(
      expect.arrayContaining([
        { gear: 'handline', hours: 3 },
        { gear: 'gillnet', hours: 12 },
      ]),
    );
});

test('a failed Save is shown, and a retry loses nothing', async ({ admin, openMonitorPhone }) => {
  const { page, serverUrl } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  const devTools = await page.context().newCDPSession(page);
  await newRecord.startRecord();
  await newRecord.chooseTiles('Gillnet');
  await newRecord.typeNumbers(4);

  await devTools.send('Storage.overrideQuotaForOrigin', { origin: serverUrl, quotaSize: 1 });
  await newRecord.pressButton('Save');
  // An earlier draft write can raise the alert while Save is still queued.
  await expect(newRecord.getButton('Save')).toBeEnabled();
  await expect(page.getByRole('alert')).toContainText('Not saved. The phone may be full.');

  await devTools.send('Storage.overrideQuotaForOrigin', { origin: serverUrl });
  await newRecord.saveRecord();
  await expect
    .poll(() => listServerRecords(admin))
    .toMatchObject([{ values: { gear: 'gillnet', hours: 4 } }]);
});
