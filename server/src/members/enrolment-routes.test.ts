import { randomUUID } from 'node:crypto';
import { startMailInbox } from '@catch/dev/mail-inbox';
import {
  createApiSession,
  createEmailAddress,
  enrolByMail,
  enrolMonitor,
  findMailedCode,
  issueCard,
  openMemberSession,
  registerOrganisation,
  TEST_PASSWORD,
} from '@catch/dev/testing/api-session';
import { uploadLanding } from '@catch/dev/testing/populate-organisation';
import { startTestServer } from '@catch/dev/testing/test-server';
import type { RedeemRequest, Tokens } from '@catch/domain/api/auth';
import type { Member, MemberWithCard } from '@catch/domain/api/members';
import { LANGUAGES } from '@catch/domain/languages';
import { DAY_MS } from '@catch/domain/time';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { MAIL_STRINGS } from '../mail/mail-strings';
import { createSmtpMailer } from '../mail/smtp-mailer';

const inbox = await startMailInbox();
const server = await startTestServer({
  mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, mailFrom: 'catch@example.org' }),
});
afterAll(inbox.stop);
afterAll(server.stop);
afterEach(() => server.clock.setTime(Date.now()));

const anonymous = createApiSession(server.url);
const admin = await registerOrganisation(server.url, { name: 'Gazi BMU' });

const redeemCode = (request: RedeemRequest) =>
  anonymous.sendRequest<Tokens>('POST', '/auth/redeem', request);
const redeemMail = (email: string) =>
  redeemCode({ code: findMailedCode(inbox.messages, email), password: TEST_PASSWORD });
const inviteMember = (email: string, language?: string) =>
  admin.sendRequest<Member>('POST', '/members', { email, language, role: 'monitor' });
const addMonitor = () =>
  admin.fetchBody<MemberWithCard>('POST', '/members', { displayName: 'Juma', role: 'monitor' });

describe('a card', () => {
  test("enrols a monitor in the admin's organisation", async () => {
    const { member } = await enrolMonitor(admin);
    expect(member).toMatchObject({
      orgId: admin.organisation.id,
      role: 'monitor',
      status: 'active',
      email: null,
    });
  });

  test('is accepted in lower case and with spaces', async () => {
    const { code } = await addMonitor();
    expect((await redeemCode({ code: code.toLowerCase().replaceAll('-', ' ') })).status).toBe(200);
  });

  test('works for one of two devices that redeem it at once', async () => {
    const { code } = await addMonitor();
    const responses = await Promise.all(
      [1, 2].map(() => redeemCode({ code, attemptId: randomUUID() })),
    );
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 400]));
  });

  test('gives the same session again to the device whose reply was lost', async () => {
    const request = { code: (await addMonitor()).code, attemptId: randomUUID() };
    const lostReply = await redeemCode(request);
    expect(await redeemCode(request)).toMatchObject({
      status: 200,
      body: { refreshToken: lostReply.body.refreshToken },
    });
  });

  test('cannot be repeated once its session has ended', async () => {
    const request = { code: (await addMonitor()).code, attemptId: randomUUID() };
    await anonymous.fetchBody('POST', '/auth/logout', (await redeemCode(request)).body);
    expect((await redeemCode(request)).body).toMatchObject({ code: 'code_invalid' });
  });

  test.each([
    [89, 200],
    [90, 400],
  ])('after %i days answers %i', async (dayCount, expectedStatus) => {
    const { code } = await addMonitor();
    server.clock.advanceTime(dayCount * DAY_MS);
    expect((await redeemCode({ code })).status).toBe(expectedStatus);
  });

  test('is voided by a new card', async () => {
    const { id, code } = await addMonitor();
    await admin.fetchBody('POST', `/members/${id}/card`);
    expect((await redeemCode({ code })).body).toMatchObject({ code: 'code_invalid' });
  });

  test('that replaces a used one signs in the same member', async () => {
    const { member } = await enrolMonitor(admin);
    const { code } = await admin.fetchBody<MemberWithCard>('POST', `/members/${member.id}/card`);
    const newPhone = await openMemberSession(server.url, (await redeemCode({ code })).body);
    expect(newPhone.member).toEqual(member);
  });

  test('is refused during a deactivation and works after it', async () => {
    const { id, code } = await addMonitor();
    await admin.fetchBody('PATCH', `/members/${id}`, { status: 'deactivated' });
    expect((await redeemCode({ code })).body).toMatchObject({ code: 'member_deactivated' });
    await admin.fetchBody('PATCH', `/members/${id}`, { status: 'active' });
    expect((await redeemCode({ code })).status).toBe(200);
  });

  test('is not issued to a member who has an email', async () => {
    expect((await admin.sendRequest('POST', `/members/${admin.member.id}/card`)).status).toBe(409);
  });

  test('is not issued to an admin by naming their id in a batch', async () => {
    const monitors = [{ id: admin.member.id, displayName: 'Impostor' }];
    expect((await admin.sendRequest('POST', '/members:batch', { monitors })).status).toBe(409);
  });

  test('is issued under a numbered name when the request gives none', async () => {
    const owner = await registerOrganisation(server.url);
    const monitor = await owner.fetchBody('POST', '/members', { role: 'monitor' });
    expect(monitor).toMatchObject({ displayName: 'Monitor 1', code: expect.any(String) });
  });

  test('is not issued to a new admin', async () => {
    const { body } = await admin.sendRequest('POST', '/members', {
      displayName: 'Juma',
      role: 'admin',
    });
    expect(body).toMatchObject({ status: 422, code: 'email_required' });
  });
});

test('a repeated batch of monitors adds nobody twice', async () => {
  const monitors = [{ id: randomUUID(), displayName: 'Repeated' }];
  await admin.fetchBody('POST', '/members:batch', { monitors });
  await admin.fetchBody('POST', '/members:batch', { monitors });
  const members = await admin.fetchBody<Member[]>('GET', '/members');
  expect(members.filter(({ displayName }) => displayName === 'Repeated')).toHaveLength(1);
});

describe('an invitation', () => {
  test('creates an invited member and hides the code from the admin', async () => {
    const { body } = await inviteMember(createEmailAddress());
    expect(body.status).toBe('invited');
    expect(body).not.toHaveProperty('code');
  });

  test("is written in the member's language", async () => {
    await Promise.all(
      LANGUAGES.map((language) => inviteMember(`${language}@example.org`, language)),
    );
    const subjects = LANGUAGES.map(
      (language) => inbox.messages.find(({ to }) => to === `${language}@example.org`)?.subject,
    );
    expect(subjects).toEqual(
      LANGUAGES.map((language) => MAIL_STRINGS[language].invitation('Gazi BMU')),
    );
  });

  test("has a link that names the member's language and ends with the code", async () => {
    const email = createEmailAddress();
    await inviteMember(email, 'fr');
    const code = findMailedCode(inbox.messages, email);
    expect(inbox.messages.at(-1)?.text).toContain(`/join?kind=mail&lang=fr&code=${code}\n`);
  });

  test("keeps a header in the organisation's name as text", async () => {
    const email = createEmailAddress();
    const sender = await registerOrganisation(server.url, {
      name: 'Fish\r\nBcc: other@example.org',
    });
    const mailCount = inbox.messages.length;
    await sender.fetchBody('POST', '/members', { email, role: 'monitor' });
    expect(inbox.messages.slice(mailCount)).toMatchObject([
      { to: email, subject: expect.stringContaining('Fish Bcc: other@example.org') },
    ]);
  });

  test('redeemed without a password asks for one and stays usable', async () => {
    const email = createEmailAddress();
    await inviteMember(email);
    const { body } = await redeemCode({ code: findMailedCode(inbox.messages, email) });
    expect(body).toMatchObject({ code: 'password_required' });
    expect((await redeemMail(email)).status).toBe(200);
  });

  test('expires after 14 days', async () => {
    const email = createEmailAddress();
    await inviteMember(email);
    server.clock.advanceTime(14 * DAY_MS);
    expect((await redeemMail(email)).body).toMatchObject({ code: 'code_invalid' });
  });

  test('is refused for an active member', async () => {
    expect((await inviteMember(admin.member.email!)).body).toMatchObject({ code: 'email_taken' });
  });

  test('that the mail server refuses is reported, and can be sent again', async () => {
    const email = createEmailAddress();
    inbox.refusedAddresses.add(email);
    const { body } = await admin.sendRequest<{ memberId: string }>('POST', '/members', {
      email,
      role: 'monitor',
    });
    expect(body).toMatchObject({ status: 502, code: 'mail_failed' });

    inbox.refusedAddresses.clear();
    await admin.fetchBody('POST', `/members/${body.memberId}/invitation`);
    expect((await redeemMail(email)).status).toBe(200);
  });

  test('is voided by a newer one', async () => {
    const email = createEmailAddress();
    await inviteMember(email);
    const code = findMailedCode(inbox.messages, email);
    await inviteMember(email);
    expect((await redeemCode({ code, password: TEST_PASSWORD })).status).toBe(400);
  });

  test('gives nothing to whoever registers the address, before or after it is redeemed', async () => {
    const email = createEmailAddress();
    await inviteMember(email);
    const { accessToken } = await anonymous.fetchBody<Tokens>('POST', '/auth/register', {
      email,
      password: 'impostor password',
    });
    const impostor = createApiSession(server.url, accessToken);
    expect((await impostor.sendRequest('GET', '/me')).body).toMatchObject({
      code: 'no_organisation',
    });
    await redeemMail(email);
    expect((await impostor.sendRequest('GET', '/me')).body).toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('an invited address that belongs to another organisation', () => {
  async function acceptInvitation({ email }: Member) {
    await inviteMember(email!);
    return redeemMail(email!);
  }

  test('leaves it if it has no records and no other members', async () => {
    const { member } = await registerOrganisation(server.url);
    const session = await openMemberSession(server.url, (await acceptInvitation(member)).body);
    expect(session.organisation.id).toBe(admin.organisation.id);
  });

  test('leaves it if deactivated there', async () => {
    const otherAdmin = await registerOrganisation(server.url);
    const { member } = await enrolByMail(otherAdmin, inbox.messages);
    await otherAdmin.fetchBody('PATCH', `/members/${member.id}`, { status: 'deactivated' });
    expect((await acceptInvitation(member)).status).toBe(200);
  });

  test('stays if it has another member', async () => {
    const otherAdmin = await registerOrganisation(server.url);
    await issueCard(otherAdmin, 'Amina');
    expect((await acceptInvitation(otherAdmin.member)).body).toMatchObject({
      code: 'already_member',
    });
  });

  test('stays if it has a record', async () => {
    const otherAdmin = await registerOrganisation(server.url);
    await uploadLanding(
      otherAdmin,
      await otherAdmin.fetchBody('POST', '/sites', { name: 'Beach' }),
      server.clock.now(),
    );
    expect((await acceptInvitation(otherAdmin.member)).body).toMatchObject({
      code: 'already_member',
    });
  });
});
