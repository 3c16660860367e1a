import { randomUUID } from 'node:crypto';
import { issueCard, TEST_PASSWORD } from '@catch/dev/testing/api-session';
import { HomePage } from '../pages/home-page';
import { SettingsPage } from '../pages/settings-page';
import { SyncStatusPage } from '../pages/sync-status-page';
import { WelcomePage } from '../pages/welcome-page';
import { expect, test } from '../support/fixtures';

test('a wrong password shows "Email or password incorrect"', async ({ admin, openPhone }) => {
  const welcome = new WelcomePage((await openPhone()).page);
  await welcome.submitCredentials(admin.member.email!, 'not the password');
  await expect(welcome.getText('Email or password incorrect')).toBeVisible();
});

test('a first sign-in offline asks for a connection', async ({ admin, openPhone }) => {
  const phone = await openPhone();
  const welcome = new WelcomePage(phone.page);
  await welcome.getButton('Sign in').waitFor();
  await phone.setAirplaneMode(true);
  await welcome.submitCredentials(admin.member.email!, TEST_PASSWORD);
  await expect(welcome.getText('Connect to sign in the first time')).toBeVisible();
});

test('a cached session opens Home offline', async ({ openAdminPhone }) => {
  const phone = await openAdminPhone();
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await expect(new HomePage(phone.page).getTile('New record')).toBeVisible();
});

test('registration can be retried after a connection lost half-way', async ({ openPhone }) => {
  const { page } = await openPhone();
  const welcome = new WelcomePage(page);
  await page.route('**/orgs', (route) => route.abort(), { times: 1 });
  await welcome.registerOrganisation({
    name: 'Vezo Gleaners',
    country: 'Madagascar',
    email: `${randomUUID()}@example.org`,
    password: TEST_PASSWORD,
  });
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await welcome.pressButton('Register');
  await expect(welcome.getHeading('Vezo Gleaners')).toBeVisible();
});

test('an empty registration shows an error beside each required field', async ({ openPhone }) => {
  const { page } = await openPhone({ path: 'register' });
  await new WelcomePage(page).pressButton('Register');
  await expect(page.getByRole('alert')).toHaveText([
    'From 3 to 80 characters.',
    'Choose a country.',
    /Type an email address/,
    'At least 8 characters.',
  ]);
});

test('a forgotten password is reset with a mailed code', async ({
  admin,
  mailInbox,
  openPhone,
}) => {
  const { page } = await openPhone();
  const welcome = new WelcomePage(page);
  const findMail = () => mailInbox.messages.find(({ to }) => to === admin.member.email);
  await welcome.pressButton('Forgot password');
  await welcome.fillField('Email', admin.member.email!);
  await welcome.pressButton('Send code');
  await expect.poll(findMail).toBeDefined();

  await welcome.pressButton('I have a code');
  await welcome.fillField('Code', /code=([\w-]+)/.exec(findMail()!.text)![1]!);
  await welcome.fillField('New password', 'a brand new password');
  await welcome.pressButton('Join');
  await expect(new HomePage(page).getTile('Members')).toBeVisible();
});

test('an expired session is renewed from Sync status', async ({
  admin,
  server,
  openAdminPhone,
}) => {
  const syncStatus = new SyncStatusPage((await openAdminPhone()).page);
  await server.database.queries
    .deleteFrom('sessions')
    .where('accountId', '=', admin.member.authUid)
    .execute();
  await syncStatus.syncNow();
  await syncStatus.pressButton('Sign in again');
  await syncStatus.fillField('Password', TEST_PASSWORD);
  await syncStatus.pressButton('Sign in');
  await expect(syncStatus.getHeading('Sync status')).toBeVisible();
  await expect(syncStatus.getButton('Sign in again')).toBeHidden();
});

test("a card's link enrols a monitor in one tap", async ({ admin, openPhone }) => {
  const { page } = await openPhone({ path: `redeem?code=${await issueCard(admin, 'Zawadi')}` });
  const home = new HomePage(page);
  await home.pressButton('Join');
  await expect(home.getText('Zawadi')).toBeVisible();
});

test('a server address that is not a URL is refused', async ({ openPhone }) => {
  const welcome = new WelcomePage((await openPhone()).page);
  await welcome.pressButton(/^Server/);
  await welcome.fillField('Server address', 'our server');
  await welcome.pressButton('Save');
  await expect(welcome.getText(/Type the whole address/)).toBeVisible();
});

test('signing out returns to Welcome', async ({ openAdminPhone }) => {
  const settings = new SettingsPage((await openAdminPhone()).page);
  await settings.signOut();
  await expect(settings.getButton('Sign in')).toBeVisible();
});

test("a monitor who opens an admin screen's address gets Home", async ({ openMonitorPhone }) => {
  const phone = await openMonitorPhone();
  const home = new HomePage(phone.page);
  await phone.openPath('manage');
  await expect(home.getTile('New record')).toBeVisible();
  await expect(home.getTile('Manage')).toBeHidden();
});

test('a second tab says that the app is open elsewhere', async ({ openAdminPhone }) => {
  const { page } = await openAdminPhone();
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByText('The app is open in another tab.')).toBeVisible();
});
