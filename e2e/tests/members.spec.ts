import {
  createEmailAddress,
  enrolByMail,
  enrolMonitor,
  findMailedCode,
  issueCard,
  TEST_PASSWORD,
  type MemberSession,
} from '@catch/dev/testing/api-session';
import { uploadLanding } from '@catch/dev/testing/populate-organisation';
import type { LandingSite } from '@catch/domain/api/sites';
import { HomePage } from '../pages/home-page';
import { MembersPage } from '../pages/members-page';
import { MyRecordsPage } from '../pages/my-records-page';
import { WelcomePage } from '../pages/welcome-page';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS, type Phone } from '../support/phone';

async function openMembers({ page }: Phone): Promise<MembersPage> {
  const members = new MembersPage(page);
  await members.openFromHome();
  return members;
}

/** Follows a card's or a mail's link into the browser app. */
async function followJoinLink({ page, serverUrl }: Phone, query: string): Promise<HomePage> {
  await page.goto(`${serverUrl}/join?${query}`);
  await page.getByRole('link').last().click();
  return new HomePage(page);
}

test("an admin adds monitors by name, and one joins in the language of their card's link", async ({
  openAdminPhone,
  openPhone,
}) => {
  const members = await openMembers(await openAdminPhone());
  await members.submitNames(['Amina Said', 'Juma Bakari']);

  const home = await followJoinLink(
    await openPhone(),
    `lang=fr&code=${await members.readCardCode('Juma')}`,
  );
  await home.pressButton('Rejoindre');

  await expect(home.getText(/Juma Bakari/)).toBeVisible();
});

test("a link's code is announced as filled in, until the user changes it", async ({
  openPhone,
}) => {
  const redeem = await followJoinLink(await openPhone(), 'code=ABCD-EFGH-JKMN');
  await expect(redeem.getText('Your code is filled in. Tap “Join”.')).toBeVisible();

  await redeem.fillField('Code', 'ABCD');

  await expect(redeem.getText('Type the code from your card or email.')).toBeVisible();
});

test('only the cards are printed', async ({ openAdminPhone }) => {
  const members = await openMembers(await openAdminPhone({ viewport: VIEWPORTS.laptop }));
  await members.submitNames(['Amina', 'Juma', 'Zuhura']);

  await members.pressButton('Print cards');
  await members.page.emulateMedia({ media: 'print' });

  await expect(members.cards.getByRole('img', { name: /^QR code/ })).toHaveCount(3);
  await expect(members.getButton('Print cards')).toBeHidden();
});

test("the browser's Print command prints the cards", async ({ openAdminPhone }) => {
  const members = await openMembers(await openAdminPhone({ viewport: VIEWPORTS.laptop }));
  await members.submitNames(['Amina']);
  await members.cards.waitFor();

  await members.page.pdf();
  await members.page.emulateMedia({ media: 'print' });

  await expect(members.cards).toBeInViewport();
  await expect(members.getButton('Print cards')).toBeHidden();
});

test('names sent again after a lost reply are added once', async ({ openAdminPhone }) => {
  const members = await openMembers(await openAdminPhone({ viewport: VIEWPORTS.laptop }));
  await members.page.route('**/members:batch', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await members.submitNames(['Amina', 'Juma']);
  await expect(members.getText(/The server cannot be reached/)).toBeVisible();

  await members.pressButton('Make cards');
  await expect(members.cards).toHaveCount(2);
  await members.goBack();

  await expect(members.getText('3 members')).toBeVisible();
});

test('an invitation whose mail failed is sent again and redeemed', async ({
  mailInbox,
  openAdminPhone,
  openPhone,
}) => {
  const email = createEmailAddress();
  const members = await openMembers(await openAdminPhone());
  mailInbox.refusedAddresses.add(email);
  await members.submitInvitation(email);
  await expect(members.getText('The email could not be sent. Try again.')).toBeVisible();

  mailInbox.refusedAddresses.delete(email);
  await members.goBack();
  await members.openMember(email);
  await members.pressButton('Send invitation again');
  await expect(members.getText(`Invitation sent to ${email}`)).toBeVisible();

  const home = await followJoinLink(
    await openPhone(),
    `code=${findMailedCode(mailInbox.messages, email)}&kind=mail`,
  );
  await expect(home.getText('Your code is filled in. Choose a password.')).toBeVisible();
  await home.fillField('New password', TEST_PASSWORD);
  await home.pressButton('Join');
  await expect(home.getTile('New record')).toBeVisible();
});

test("a lost phone is blocked, and a new card shows its owner's sent records", async ({
  admin,
  server,
  openAdminPhone,
  openPhone,
}) => {
  const lostPhone = await enrolMonitor(admin, 'Amina');
  await uploadLanding(
    lostPhone,
    await admin.fetchBody('POST', '/sites', { name: 'Jetty' }),
    server.clock.now(),
  );
  const members = await openMembers(await openAdminPhone());
  await members.openMember('Amina');

  await members.confirmAction('Block phone');
  await expect(members.getText('Not signed in on any phone.')).toBeVisible();
  await members.confirmAction('New card');
  const { page } = await openPhone();
  await new WelcomePage(page).joinWithCard(await members.readCardCode('Amina'));

  const myRecords = new MyRecordsPage(page);
  await myRecords.openTab('Records');
  await myRecords.waitForStatus('Sent');
  expect((await lostPhone.sendRequest('GET', '/sync')).status).toBe(401);
});

test("a member's activity log gives upload times and opens the record", async ({
  admin,
  server,
  openAdminPhone,
}) => {
  const site = await admin.fetchBody<LandingSite>('POST', '/sites', { name: 'Jetty' });
  const record = await uploadLanding(await enrolMonitor(admin, 'Amina'), site, server.clock.now());
  const members = await openMembers(await openAdminPhone({ viewport: VIEWPORTS.laptop }));
  await members.openMember('Amina');

  await expect(members.activityRows).toContainText([/Jetty.*Uploaded .*\d\d:\d\d/]);
  await members.activityRows.click();
  await expect(members.page).toHaveURL(new RegExp(record.id));
});

test('the last admin can step down only after promoting another', async ({
  admin,
  mailInbox,
  openAdminPhone,
}) => {
  const { member } = await enrolByMail(admin, mailInbox.messages);
  const members = await openMembers(await openAdminPhone());
  await members.openMember(admin.member.displayName);
  await members.confirmAction('Make monitor');
  await expect(members.getText('The organisation needs at least one active admin.')).toBeVisible();
  await members.pressButton('Cancel');
  await members.goBack();

  await members.openMember(member.displayName);
  await members.confirmAction('Make admin');
  await members.goBack();
  await members.openMember(admin.member.displayName);
  await members.confirmAction('Make monitor');

  const home = new HomePage(members.page);
  await home.waitUntilShown();
  await expect(home.getTile('Members')).toBeHidden();
});

async function addFiveHundredMonitors(admin: MemberSession) {
  for (const batch of ['A', 'B', 'C', 'D', 'E']) {
    const monitors = Array.from({ length: 100 }, (_, index) => ({
      displayName: `${batch} ${index}`,
    }));
    await admin.fetchBody('POST', '/members:batch', { monitors });
  }
}

test('of 500 members few rows are drawn, and search ignores accents', async ({
  admin,
  openAdminPhone,
}) => {
  await addFiveHundredMonitors(admin);
  await issueCard(admin, 'João');
  const members = await openMembers(await openAdminPhone());
  await expect(members.getText('502 members')).toBeVisible();
  expect(await members.rows.count()).toBeLessThan(50);

  await members.fillField('Search by name or email', 'joao');

  await expect(members.rows).toContainText(['João']);
});

test('a long list keeps its position while one of its members is changed', async ({
  admin,
  openAdminPhone,
}) => {
  await addFiveHundredMonitors(admin);
  const members = await openMembers(await openAdminPhone());
  const row = members.rows.filter({ hasText: 'A 15' });
  await members.rows.first().hover();
  await expect(async () => {
    await members.page.mouse.wheel(0, 300);
    await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });

  await members.openMember('A 15');
  await members.confirmAction('Deactivate');
  await expect(members.details).toContainText('Deactivated');
  await members.goBack();

  await expect(members.rows.filter({ hasText: 'A 14' })).toBeInViewport();
  expect(await members.rows.count()).toBeLessThan(50);
});
