import { issueCard, registerOrganisation, TEST_PASSWORD } from '@catch/dev/testing/api-session';
import { startByteCountingRelay } from '@catch/dev/testing/byte-counting-relay';
import {
  enrolOnPhone,
  getProfile,
  listRecords,
  listWeights,
  reconnectPhone,
  redeemNewCard,
  saveOffline,
  sendLanding,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import { dropRequest, UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import type { Membership, MemberWithCard } from '@catch/domain/api/members';
import { DAY_MS, SECOND_MS } from '@catch/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';

const { setUpMonitor, openPhone, getAdmin, getServer } = createClientFixture();

const PIN = '1234';

/** Amina has locked the phone with 1 kg pending, which cannot upload until interceptors are cleared. */
async function setUpLockedPhone() {
  const { admin, phone, profile: amina } = await setUpMonitor();
  phone.link.intercept(UPLOAD_ROUTE, dropRequest);
  await sendLanding(phone, 1);
  await phone.client.accounts.setPin(PIN);
  await phone.client.accounts.lockDevice();
  const unlockAmina = (pin: string) => phone.client.accounts.unlockProfile(amina.id, pin);
  return { admin, phone, amina, unlockAmina };
}

describe('several members', () => {
  test('each sees only their own records, after switching offline', async () => {
    const { admin, phone, unlockAmina } = await setUpLockedPhone();
    await enrolOnPhone(admin, phone, 'Baraka');
    await saveOffline(phone, 2);
    expect(listWeights(listRecords(phone))).toEqual([2]);
    await unlockAmina(PIN);
    expect(listWeights(listRecords(phone))).toEqual([1]);
  });

  test('every outbox syncs as its author, whoever is in front', async () => {
    const { admin, phone, amina } = await setUpLockedPhone();
    await enrolOnPhone(admin, phone, 'Baraka');
    phone.link.clearInterceptors();
    await phone.client.sync.syncNow();
    expect(await listServerRecords(admin)).toMatchObject([{ memberId: amina.member.id }]);
  });

  test("a deactivated member's records stay unsent while another member works", async () => {
    const { admin, phone, amina, unlockAmina } = await setUpLockedPhone();
    await admin.fetchBody('PATCH', `/members/${amina.member.id}`, { status: 'deactivated' });
    phone.link.clearInterceptors();
    await enrolOnPhone(admin, phone, 'Baraka');
    await sendLanding(phone, 2);
    expect(listWeights(await listServerRecords(admin))).toEqual([2]);
    await unlockAmina(PIN);
    expect(listRecords(phone)).toMatchObject([{ status: 'pending' }]);
  });

  test("a link or setting for another server never receives a member's records", async () => {
    const { admin, phone } = await setUpLockedPhone();
    const otherServer = await startByteCountingRelay(getServer().url);
    onTestFinished(() => otherServer.stop());
    const code = await issueCard(admin, 'Baraka');
    await phone.client.accounts.redeemCode({ code, serverUrl: otherServer.url });
    expect(phone.client.views.device.getSnapshot().serverUrl).toBe(getServer().url);
    await phone.client.device.setServerUrl(otherServer.url);
    await reconnectPhone(phone);
    const uploads = phone.link.requests.filter(({ route }) => route === UPLOAD_ROUTE);
    expect(new Set(uploads.map(({ url }) => new URL(url).origin))).toEqual(
      new Set([getServer().url]),
    );
  });

  test("another organisation's card with a member's id does not receive their records", async () => {
    const { phone, profile } = await setUpMonitor();
    await sendLanding(phone, 12);
    const outsider = await registerOrganisation(getServer().url);
    const [card] = await outsider.fetchBody<MemberWithCard[]>('POST', '/members:batch', {
      monitors: [{ id: profile.member.id, displayName: 'Amina' }],
    });
    await phone.client.accounts.redeemCode({ code: card!.code });
    await phone.client.sync.syncNow();
    expect(await outsider.fetchBody('GET', '/held-records')).toEqual([]);
    expect(listRecords(phone)).toEqual([]);
  });

  test("signing in again sends the password only to the member's own server", async () => {
    const credentials = { email: getAdmin().member.email!, password: TEST_PASSWORD };
    const { client, link } = await openPhone();
    await client.accounts.signIn(credentials);
    const otherServer = await startByteCountingRelay(getServer().url);
    onTestFinished(() => otherServer.stop());
    await client.device.setServerUrl(otherServer.url);
    await client.accounts.signIn(credentials);
    expect(link.requests.map(({ url }) => new URL(url).origin)).not.toContain(otherServer.url);
  });

  test('each keeps their language', async () => {
    const { admin, phone, unlockAmina } = await setUpLockedPhone();
    await phone.client.device.setLanguage('sw');
    const baraka = await enrolOnPhone(admin, phone, 'Baraka');
    await unlockAmina(PIN);
    expect(phone.client.views.device.getSnapshot().language).toBe('en');
    await phone.client.accounts.unlockProfile(baraka.id, '');
    expect(phone.client.views.device.getSnapshot().language).toBe('sw');
  });

  test("a second member starts in their card's language, not the first member's", async () => {
    const { admin, phone } = await setUpLockedPhone();
    const { code } = await admin.fetchBody<MemberWithCard>('POST', '/members', {
      displayName: 'Baraka',
      role: 'monitor',
      language: 'sw',
    });
    await phone.client.accounts.redeemCode({ code });
    expect(phone.client.views.device.getSnapshot().language).toBe('sw');
  });

  test('the server is told of a new language', async () => {
    const { client } = (await setUpMonitor()).phone;
    await client.device.setLanguage('pt');
    await client.sync.syncNow();
    expect((await client.api.sendRequest<Membership>('GET', '/me')).member.language).toBe('pt');
  });
});

describe('launching', () => {
  test('a single unlocked profile starts signed in', async () => {
    const { phone, amina, unlockAmina } = await setUpLockedPhone();
    await unlockAmina(PIN);
    await phone.restartApp();
    expect(getProfile(phone).id).toBe(amina.id);
  });

  test('a single locked profile starts locked', async () => {
    const { phone } = await setUpLockedPhone();
    await phone.restartApp();
    expect(phone.client.views.activeProfile.getSnapshot()).toBeUndefined();
  });

  test('several profiles start locked', async () => {
    const { admin, phone } = await setUpLockedPhone();
    await enrolOnPhone(admin, phone, 'Baraka');
    await phone.restartApp();
    expect(phone.client.views.activeProfile.getSnapshot()).toBeUndefined();
  });
});

describe('PINs', () => {
  test('the third wrong PIN starts a delay, even for guesses made at once', async () => {
    const { unlockAmina } = await setUpLockedPhone();
    expect(await Promise.all(['0000', '0001', '0002', PIN].map(unlockAmina))).toMatchObject([
      { outcome: 'wrong_pin', retryAfterMs: 0 },
      { outcome: 'wrong_pin', retryAfterMs: 0 },
      { outcome: 'wrong_pin', retryAfterMs: 30 * SECOND_MS },
      { outcome: 'delayed' },
    ]);
  });

  test('the delay survives a restart and a clock change, and ends with waiting', async () => {
    const { phone, unlockAmina } = await setUpLockedPhone();
    await Promise.all(['0000', '0001', '0002'].map(unlockAmina));
    phone.clock.shiftWallClock(DAY_MS);
    await phone.restartApp();
    expect((await unlockAmina(PIN)).outcome).toBe('delayed');
    getServer().clock.advanceTime(30 * SECOND_MS);
    expect((await unlockAmina(PIN)).outcome).toBe('unlocked');
  });

  test('a new card resets a forgotten PIN and keeps the outbox', async () => {
    const { admin, phone, amina } = await setUpLockedPhone();
    await redeemNewCard(admin, phone, amina);
    expect(getProfile(phone)).toMatchObject({ id: amina.id, hasPin: false });
    expect(listWeights(listRecords(phone))).toEqual([1]);
  });

  test('a lost PIN hash locks nobody out', async () => {
    const { phone, unlockAmina } = await setUpLockedPhone();
    phone.secrets.clear();
    await unlockAmina('0000');
    expect(getProfile(phone).hasPin).toBe(false);
  });
});
