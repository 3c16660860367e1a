import { issueCard, TEST_PASSWORD } from '@catch/dev/testing/api-session';
import {
  getProfile,
  getSyncStatus,
  listStatuses,
  reconnectPhone,
  redeemNewCard,
  saveManyOffline,
  saveOffline,
  sendLanding,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import type { TestClient } from '@catch/dev/testing/test-client';
import { ANY_ROUTE, dropReply, replyWithProblem, UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { buildLanding } from '@catch/dev/testing/weight-form';
import { DAY_MS } from '@catch/domain/time';
import { describe, expect, test } from 'vitest';

const { setUpMonitor, openPhone, getAdmin, getServer } = createClientFixture();

async function setUpAdminPhone() {
  const admin = getAdmin();
  const credentials = { email: admin.member.email!, password: TEST_PASSWORD };
  const phone = await openPhone();
  await phone.client.accounts.signIn(credentials);
  await phone.client.sync.syncNow();
  return { admin, phone, credentials };
}

/** Loses the reply of each of `routes` in turn, and restarts the app after each failed attempt. */
async function retryAfterLostReplies(
  phone: TestClient,
  routes: string[],
  attempt: () => Promise<void>,
) {
  for (const route of routes) {
    phone.link.intercept(route, dropReply, 1);
    await expect(attempt()).rejects.toMatchObject({ code: 'network' });
    await phone.restartApp();
  }
  await attempt();
}

describe('getting in', () => {
  test('registration survives a lost reply at each of its steps', async () => {
    const phone = await openPhone();
    const registration = {
      name: 'Wasini BMU',
      countryPreset: 'KE',
      email: 'chair@example.org',
      password: TEST_PASSWORD,
    } as const;
    const routes = ['POST /auth/register', 'POST /orgs', 'GET /sync', 'GET /me', 'GET /species'];
    await retryAfterLostReplies(phone, routes, () =>
      phone.client.accounts.registerOrganisation(registration),
    );
    expect(getProfile(phone)).toMatchObject({
      member: { role: 'admin' },
      organisation: { name: 'Wasini BMU' },
    });
  });

  test('redemption survives a lost reply at each of its steps', async () => {
    const code = await issueCard(getAdmin(), 'Amina');
    const phone = await openPhone();
    const routes = ['POST /auth/redeem', 'GET /sync', 'GET /me', 'GET /sites'];
    await retryAfterLostReplies(phone, routes, () => phone.client.accounts.redeemCode({ code }));
    expect(getProfile(phone).member.displayName).toBe('Amina');
  });

  test('a used card does not work again, even on the same phone', async () => {
    const code = await issueCard(getAdmin(), 'Amina');
    const { accounts } = (await openPhone()).client;
    await accounts.redeemCode({ code });
    await expect(accounts.redeemCode({ code })).rejects.toMatchObject({
      problem: { code: 'code_invalid' },
    });
  });

  test.each([
    ['email_taken', 'another password'],
    ['already_member', TEST_PASSWORD],
  ])('registering an address that has an organisation gives %s', async (code, password) => {
    const email = getAdmin().member.email!;
    const { accounts } = (await openPhone()).client;
    const registration = { name: 'Second', countryPreset: 'KE', email, password } as const;
    await expect(accounts.registerOrganisation(registration)).rejects.toMatchObject({
      problem: { code },
    });
  });

  test('a failure of the bounds holds up neither sign-in nor the results', async () => {
    const code = await issueCard(getAdmin(), 'Amina');
    const { client, link } = await openPhone();
    link.intercept('GET /bounds', replyWithProblem(500, 'internal_error'));
    await client.accounts.redeemCode({ code });
    await client.sync.syncNow();
    expect(client.views.bounds.getSnapshot()).toBeUndefined();
    expect(client.views.results.getSnapshot()).toMatchObject({ sites: [] });
  });

  test("the first member's link sets the server for later sign-ins", async () => {
    const code = await issueCard(getAdmin(), 'Amina');
    const { client } = await openPhone({ settings: { defaultServerUrl: '' } });
    await client.accounts.redeemCode({ code, serverUrl: getServer().url });
    expect(client.views.device.getSnapshot().serverUrl).toBe(getServer().url);
  });

  test('a release build sends no credentials over plain HTTP', async () => {
    const { client, link } = await openPhone({ settings: { allowsPlainHttp: false } });
    await expect(client.accounts.redeemCode({ code: 'ABC' })).rejects.toMatchObject({
      code: 'server_url_insecure',
    });
    expect(link.requests).toEqual([]);
  });
});

describe('a session that ends', () => {
  test('an expired access token is replaced without a further request', async () => {
    const { phone } = await setUpMonitor();
    getServer().clock.advanceTime(45 * DAY_MS);
    phone.link.requests.length = 0;
    await sendLanding(phone, 12);
    expect(phone.link.requests.map(({ route }) => route)).toEqual(['POST /sync', UPLOAD_ROUTE]);
  });

  test('a member deactivated while the access token expired uploads nothing', async () => {
    const { admin, phone, profile } = await setUpMonitor();
    await admin.fetchBody('PATCH', `/members/${profile.member.id}`, { status: 'deactivated' });
    getServer().clock.advanceTime(45 * DAY_MS);
    phone.link.requests.length = 0;
    await sendLanding(phone, 12);
    expect(phone.link.requests.map(({ route }) => route)).toEqual(['POST /sync']);
    expect(getProfile(phone).sessionState).toBe('deactivated');
  });

  test('an expiry that a slow clock hides is answered by one refresh', async () => {
    const { phone } = await setUpMonitor();
    getServer().clock.advanceTime(45 * DAY_MS);
    phone.clock.shiftWallClock(-44 * DAY_MS);
    phone.link.requests.length = 0;
    await sendLanding(phone, 12);
    expect(phone.link.requests.map(({ route }) => route)).toEqual([
      'GET /sync',
      'POST /auth/refresh',
      'GET /sync',
      UPLOAD_ROUTE,
    ]);
  });

  test('a 401 after a refresh is not retried again', async () => {
    const { phone } = await setUpMonitor();
    phone.link.intercept('GET /sync', replyWithProblem(401, 'unauthenticated'));
    phone.link.requests.length = 0;
    await phone.client.sync.syncNow();
    expect(phone.link.requests).toHaveLength(3);
  });

  test('recording continues after both tokens expire, and a sign-in uploads it all', async () => {
    const { phone, credentials } = await setUpAdminPhone();
    getServer().clock.advanceTime(200 * DAY_MS);
    await sendLanding(phone, 1);
    expect(getProfile(phone).sessionState).toBe('expired');
    await sendLanding(phone, 2);
    await phone.client.accounts.signIn(credentials);
    await phone.client.sync.syncNow();
    expect(listStatuses(phone)).toEqual(['sent', 'sent']);
  });

  test('a password reset elsewhere keeps the pending records for the next sign-in', async () => {
    const { phone, credentials } = await setUpAdminPhone();
    await saveManyOffline(phone, 3);
    const { accounts } = (await openPhone()).client;
    await accounts.requestPasswordReset(credentials.email);
    await expect.poll(() => getServer().sentMail, { timeout: 30_000 }).toHaveLength(1);
    const code = /code=([\w-]+)/.exec(getServer().sentMail[0]!.text)![1]!;
    await accounts.redeemCode({ code, password: 'a new password' });
    await reconnectPhone(phone);
    expect(getSyncStatus(phone)).toMatchObject({
      pendingCount: 3,
      failure: { code: 'session_expired' },
    });
    await phone.client.accounts.signIn({ ...credentials, password: 'a new password' });
    await phone.client.sync.syncNow();
    expect(listStatuses(phone)).toEqual(['sent', 'sent', 'sent']);
  });

  test('lost secrets mean an expired session, and a new card resumes the outbox', async () => {
    const { admin, phone, profile } = await setUpMonitor();
    await saveOffline(phone, 12);
    phone.secrets.clear();
    await phone.restartApp();
    await reconnectPhone(phone);
    expect(getProfile(phone).sessionState).toBe('expired');
    await redeemNewCard(admin, phone, profile);
    expect(listStatuses(phone)).toEqual(['sent']);
  });

  test('deactivation keeps records pending, and reactivation sends them', async () => {
    const { admin, phone, profile } = await setUpMonitor();
    await admin.fetchBody('PATCH', `/members/${profile.member.id}`, { status: 'deactivated' });
    await sendLanding(phone, 12);
    expect([getProfile(phone).sessionState, ...listStatuses(phone)]).toEqual([
      'deactivated',
      'pending',
    ]);
    await admin.fetchBody('PATCH', `/members/${profile.member.id}`, { status: 'active' });
    await phone.client.sync.syncNow();
    expect([getProfile(phone).sessionState, ...listStatuses(phone)]).toEqual(['active', 'sent']);
  });

  test('a 403 for a role is not a deactivation', async () => {
    const { phone } = await setUpMonitor();
    await expect(phone.client.api.sendRequest('GET', '/members')).rejects.toMatchObject({
      problem: { code: 'forbidden' },
    });
    expect(getProfile(phone).sessionState).toBe('active');
  });
});

describe('signing out', () => {
  test('is refused while records are pending', async () => {
    const { phone } = await setUpAdminPhone();
    await saveManyOffline(phone, 3);
    expect(await phone.client.accounts.signOut()).toEqual({ pendingCount: 3 });
    expect(listStatuses(phone)).toHaveLength(3);
  });

  test('removes the profile and its secrets, even if the reply is lost', async () => {
    const { phone } = await setUpAdminPhone();
    await phone.client.accounts.setPin('1234');
    phone.link.intercept(ANY_ROUTE, dropReply);
    await phone.client.accounts.signOut();
    expect(phone.client.views.profiles.getSnapshot()).toEqual([]);
    expect(phone.secrets.size).toBe(0);
  });

  test("leaves drafts for their author's return", async () => {
    const { phone, credentials } = await setUpAdminPhone();
    const draft = buildLanding(phone.client, 12);
    await phone.client.records.saveDraft(draft);
    await phone.client.accounts.signOut();
    await phone.restartApp();
    await phone.client.accounts.signIn(credentials);
    expect(phone.client.views.drafts.getSnapshot()).toEqual([draft]);
  });

  test('only locks the profile of a card member', async () => {
    const { phone, profile } = await setUpMonitor();
    await phone.client.accounts.signOut();
    expect(phone.client.views.activeProfile.getSnapshot()).toBeUndefined();
    await phone.client.accounts.unlockProfile(profile.id, '');
    await sendLanding(phone, 12);
    expect(listStatuses(phone)).toEqual(['sent']);
  });
});
