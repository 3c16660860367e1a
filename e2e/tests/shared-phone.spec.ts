import { issueCard, type MemberSession } from '@catch/dev/testing/api-session';
import { listServerRecords } from '@catch/dev/testing/stored-records';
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

test('two members share a phone', async ({ admin, openMonitorPhone }) => {
  const phone = await openMonitorPhone();
  const { page } = phone;
  const myRecords = new MyRecordsPage(page);
  await recordPendingLanding(page);
  await lockAsAmina(page);
  await addBaraka(page, admin);

  await test.step("one does not see the other's records", async () => {
    await myRecords.openTab('Records');
    await expect(myRecords.getHeading('No records yet')).toBeVisible();
  });

  await test.step('an outbox syncs as its author while the other is active', async () => {
    await page.unrouteAll();
    await new SyncStatusPage(page).syncNow();
    await expect
      .poll(() => listServerRecords(admin))
      .toMatchObject([{ memberId: await findAminaId(admin) }]);
  });

  await test.step('they switch offline, after a restart', async () => {
    await phone.setAirplaneMode(true);
    await phone.restartApp();
    await new PinPage(page).unlockProfile('Amina', AMINA_PIN);
    await myRecords.openTab('Records');
    await expect(myRecords.rows).toHaveCount(1);
  });
});

test('a forgotten PIN costs no record', async ({ admin, openMonitorPhone }) => {
  const { page } = await openMonitorPhone();
  const pinPage = new PinPage(page);
  await recordPendingLanding(page);
  await lockAsAmina(page);

  await test.step('wrong PINs add a delay', async () => {
    await pinPage.unlockProfile('Amina', '0000');
    await pinPage.typePin('1111');
    await pinPage.typePin('2222');
    await expect(pinPage.getText(/^Wait \d+ seconds\.$/)).toBeVisible();
  });

  await test.step('a new card replaces the PIN and keeps the outbox', async () => {
    const cardPath = `/members/${await findAminaId(admin)}/card`;
    const { code } = await admin.fetchBody<{ code: string }>('POST', cardPath);
    await pinPage.pressButton('Forgot PIN');
    await new WelcomePage(page).submitCode(code);
    await expect(new HomePage(page).pendingBadge).toHaveText('1');
  });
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
