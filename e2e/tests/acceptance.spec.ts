/** The specification's acceptance checks, by number. */
import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '@catch/dev/testing/api-session';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import type { FormConfig } from '@catch/domain/forms/form';
import { HomePage } from '../pages/home-page';
import { MembersPage } from '../pages/members-page';
import { MyRecordsPage } from '../pages/my-records-page';
import { NewRecordPage, recordLanding } from '../pages/new-record-page';
import { SettingsPage } from '../pages/settings-page';
import { SyncStatusPage } from '../pages/sync-status-page';
import { WelcomePage } from '../pages/welcome-page';
import { expect, test } from '../support/fixtures';
import { productionTest } from '../support/production-fixtures';

productionTest('1. Registration', async ({ openPhone }) => {
  const { page } = await openPhone();
  const home = new HomePage(page);
  const newRecord = new NewRecordPage(page);

  await new WelcomePage(page).registerOrganisation({
    name: 'Gazi Beach Management Unit',
    country: 'Kenya',
    email: `${randomUUID()}@example.org`,
    password: TEST_PASSWORD,
  });

  await expect(home.getTile('Members')).toBeVisible();
  await expect(home.getTile('Summary')).toBeVisible();
  await newRecord.startRecord();
  await expect(newRecord.prompt).toHaveText('Which gear did they use?');
  await newRecord.answerTrip({ gear: 'Basket trap' });
  await expect(newRecord.getButton('Rabbitfish')).toBeVisible();
});

productionTest('2. Offline save', async ({ openMonitorPhone }) => {
  const phone = await openMonitorPhone();
  const home = new HomePage(phone.page);
  await phone.setAirplaneMode(true);

  await recordLanding(phone.page);

  await new MyRecordsPage(phone.page).waitForStatus('Pending');
  await home.openTab('Home');
  await expect(home.pendingBadge).toHaveText('1');
});

productionTest('3. Sync on reconnect', async ({ openAdminPhone, openMonitorPhone }) => {
  const phone = await openMonitorPhone({ displayName: 'Amina' });
  const myRecords = new MyRecordsPage(phone.page);
  await phone.setAirplaneMode(true);
  await recordLanding(phone.page);
  await myRecords.waitForStatus('Pending');

  await phone.setAirplaneMode(false);

  await myRecords.waitForStatus('Sent');
  const members = new MembersPage((await openAdminPhone()).page);
  await members.openFromHome();
  await members.openMember('Amina');
  await expect(members.activityRows).toContainText([/Gazi.*Uploaded/]);
});

test('4. Retry after lost connection', async ({ admin, openMonitorPhone }) => {
  const phone = await openMonitorPhone();
  const myRecords = new MyRecordsPage(phone.page);
  await phone.dropNextUploadReply();
  await recordLanding(phone.page);
  await expect.poll(() => listServerRecords(admin)).toHaveLength(1);
  await myRecords.waitForStatus('Pending');

  await new SyncStatusPage(phone.page).syncNow();

  await myRecords.openTab('Records');
  await myRecords.waitForStatus('Sent');
  expect(await listServerRecords(admin)).toHaveLength(1);
});

test('5. Validation', async ({ openMonitorPhone }) => {
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.openWeightStep();

  await newRecord.pressKeys('6000');

  await expect(page.getByRole('alert')).toHaveText('Must be 0 to 5,000 kg');
  await expect(newRecord.nextButton).toBeDisabled();
});

test('6. GPS permission denied', async ({ admin, openMonitorPhone }) => {
  const { page } = await openMonitorPhone({ permissions: [] });
  const newRecord = new NewRecordPage(page);

  await newRecord.enterLanding();

  await expect(newRecord.gpsStatus).toHaveText('No location');
  await expect(newRecord.gpsStatus.locator('svg')).toBeVisible();
  await newRecord.saveRecord();
  await expect.poll(() => listServerRecords(admin)).toMatchObject([{ gpsStatus: 'unavailable' }]);
});

test('7. Language switch', async ({ admin, openMonitorPhone }) => {
  const { fields } = await admin.fetchBody<FormConfig>('GET', '/config');
  const englishOnlyField = {
    key: 'ice',
    type: 'photoless-boolean',
    labels: { en: 'Ice on board?' },
  };
  await admin.fetchBody('POST', '/config', { fields: fields.toSpliced(1, 0, englishOnlyField) });
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);

  await new SettingsPage(page).chooseLanguage('Kiswahili');

  await newRecord.pressButton('Rekodi mpya');
  await expect(newRecord.prompt).toHaveText('Bandari gani?');
  await newRecord.chooseTiles('Gazi');
  await newRecord.pressButton('Endelea');
  await newRecord.pressButton('Endelea');
  await expect(newRecord.prompt).toHaveText('Walitumia zana gani?');
  await newRecord.chooseTiles('Mshipi');
  await expect(newRecord.prompt).toHaveText('Ice on board?');
});

test('9. Deactivation', async ({ openAdminPhone, openMonitorPhone }) => {
  const phone = await openMonitorPhone({ displayName: 'Amina' });
  const syncStatus = new SyncStatusPage(phone.page);
  const myRecords = new MyRecordsPage(phone.page);
  await phone.setAirplaneMode(true);
  await recordLanding(phone.page, { lines: [] });
  await recordLanding(phone.page, { lines: [] });
  const members = new MembersPage((await openAdminPhone()).page);
  await members.openFromHome();
  await members.openMember('Amina');
  await members.confirmAction('Deactivate');
  await expect(members.details).toContainText('Deactivated');

  await phone.setAirplaneMode(false);
  await syncStatus.syncNow();

  await expect(syncStatus.getText('Account deactivated – contact your organisation')).toBeVisible();
  await myRecords.openTab('Records');
  await myRecords.waitForStatus('Pending', 2);

  await members.confirmAction('Reactivate');
  await expect(members.details).toContainText('Active');
  await syncStatus.syncNow();
  await myRecords.openTab('Records');
  await myRecords.waitForStatus('Sent', 2);
});

test('10. Edit lock', async ({ openMonitorPhone }) => {
  const { page } = await openMonitorPhone();
  const myRecords = new MyRecordsPage(page);
  await recordLanding(page);
  await myRecords.waitForStatus('Sent');

  const detail = await myRecords.openRecord();

  await expect(detail.lines).toContainText('Rabbitfish');
  await expect(detail.getButton('Edit')).toBeHidden();
  await expect(detail.getButton('Delete')).toBeHidden();
});

test('12. Sign-out guard', async ({ openAdminPhone }) => {
  const phone = await openAdminPhone();
  await phone.setAirplaneMode(true);
  for (let index = 0; index < 3; index++) await recordLanding(phone.page);

  await new SettingsPage(phone.page).signOut();

  await expect(phone.page.getByRole('dialog')).toContainText('3 records not yet sent');
});
