import { issueCard, type MemberSession } from '@catch/dev/testing/api-session';
import type { Member } from '@catch/domain/api/members';
import type { Page } from '@playwright/test';
import { HomePage } from '../pages/home-page';
import { MyRecordsPage } from '../pages/my-records-page';
import { recordLanding } from '../pages/new-record-page';
import { PinPage } from '../pages/pin-page';
import { SettingsPage } from '../pages/settings-page';
import { SyncStatusPage } from '../pages/sync-status-page';
import { WelcomePage } from '../pages/welcome-page';
import { expect, test } from '../support/fixtures';
import { listServerRecords } from '@catch/dev/testing/weight-form';

const AMINA_PIN = '1357';
const BARAKA_PIN = '2468';

async function lockAsAmina(page: Page) {
  const pinPage = new PinPage(page);
  await pinPage.lockDevice();
  await pinPage.choosePin(AMINA_PIN);
  await expect(pinPage.getHeading('Who is recording?')).toBeVisible();
}

async function addBaraka(page: Page, admin: MemberSession) {
  const welcome = new WelcomePage(page);
  await welcome.pressButton('Use another account');
  await welcome.submitCode(await issueCard(admin, 'Baraka'));
  await new PinPage(page).choosePin(BARAKA_PIN);
  await new HomePage(page).waitUntilShown();
}

async function findAminaId(admin: MemberSession) {
  const members = await admin.fetchBody<Member[]>('GET', '/members');
  return members.find(({ displayName }) => displayName === 'Amina')!.id;
}

/** Leaves uploads blocked. */
async function recordPendingLanding(page: Page) {
  await page.route('**/records:batch*', (route) => route.abort());
  await recordLanding(page, { lines: [] });
}

test('a member switches in offline and sees only their own records', async ({
  admin,
  openMonitorPhone,
}) => {
  const phone = await openMonitorPhone();
  const pinPage = new PinPage(phone.page);
  const myRecords = new MyRecordsPage(phone.page);
  await lockAsAmina(phone.page);
  await addBaraka(phone.page, admin);
  await phone.setAirplaneMode(true);
  await recordLanding(phone.page, { lines: [] });
  await expect(myRecords.rows).toHaveCount(1);

  await phone.restartApp();
  await pinPage.unlockProfile('Amina', AMINA_PIN);

  await myRecords.openTab('Records');
  await expect(myRecords.getHeading('No records yet')).toBeVisible();
});

test('an outbox syncs as its author while another member is in front', async ({
  admin,
  openMonitorPhone,
}) => {
  const { page } = await openMonitorPhone();
  await recordPendingLanding(page);
  await lockAsAmina(page);
  await addBaraka(page, admin);

  await page.unrouteAll();
  await new SyncStatusPage(page).syncNow();

  await expect
    .poll(() => listServerRecords(admin))
    .toMatchObject([{ memberId: await findAminaId(admin) }]);
});

test('wrong PINs add a delay', async ({ openMonitorPhone }) => {
  const { page } = await openMonitorPhone();
  const pinPage = new PinPage(page);
  await lockAsAmina(page);

  await pinPage.unlockProfile('Amina', '0000');
  await pinPage.typePin('1111');
  await pinPage.typePin('2222');

  await expect(pinPage.getText(/^Wait \d+ seconds\.$/)).toBeVisible();
});

test('a new card replaces a forgotten PIN and keeps the outbox', async ({
  admin,
  openMonitorPhone,
}) => {
  const { page } = await openMonitorPhone();
  const welcome = new WelcomePage(page);
  await recordPendingLanding(page);
  await lockAsAmina(page);
  const { code } = await admin.fetchBody<{ code: string }>(
    'POST',
    `/members/${await findAminaId(admin)}/card`,
  );

  await welcome.pressButton('Amina');
  await welcome.pressButton('Forgot PIN');
  await welcome.submitCode(code);

  await expect(new HomePage(page).pendingBadge).toHaveText('1');
});

test('a deactivated member does not lock the phone for others', async ({
  admin,
  openMonitorPhone,
}) => {
  const { page } = await openMonitorPhone();
  await admin.fetchBody('PATCH', `/members/${await findAminaId(admin)}`, { status: 'deactivated' });
  await new SyncStatusPage(page).syncNow();

  await lockAsAmina(page);
  await addBaraka(page, admin);
  await recordLanding(page, { lines: [] });

  await new MyRecordsPage(page).waitForStatus('Sent');
});

test("a card member's sign-out only locks their profile", async ({ openMonitorPhone }) => {
  const { page } = await openMonitorPhone();
  const pinPage = new PinPage(page);

  await new SettingsPage(page).signOut();
  await pinPage.choosePin(AMINA_PIN);
  await pinPage.unlockProfile('Amina', AMINA_PIN);

  await expect(new HomePage(page).getTile('New record')).toBeVisible();
});
