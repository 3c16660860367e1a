import {
  createApiSession,
  createEmailAddress,
  enrolByMail,
  enrolMonitor,
  registerOrganisation,
  TEST_PASSWORD,
  type MemberSession,
} from '@catch/dev/testing/api-session';
import { createServerReset } from '@catch/dev/testing/server-reset';
import { startTestServer } from '@catch/dev/testing/test-server';
import type { Tokens } from '@catch/domain/api/auth';
import type {
  DeviceSession,
  Member,
  MemberChange,
  Membership,
  MemberWithCard,
} from '@catch/domain/api/members';
import type { SyncManifest } from '@catch/domain/api/sync';
import { DAY_MS } from '@catch/domain/time';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
const anonymous = createApiSession(server.url);

const admin = await registerOrganisation(server.url);
beforeEach(await createServerReset(server));

function changeMember({ id }: Member, change: MemberChange, caller = admin) {
  return caller.sendRequest<Member>('PATCH', `/members/${id}`, change);
}

describe('an organisation', () => {
  test("starts from its country's preset, without sharing results", () => {
    expect(admin.organisation).toMatchObject({
      countryPreset: 'KE',
      timeZone: 'Africa/Nairobi',
      currency: 'KES',
      sharesResults: false,
    });
  });

  test('is created once by concurrent requests of one account', async () => {
    const credentials = { email: createEmailAddress(), password: TEST_PASSWORD };
    const { accessToken } = await anonymous.fetchBody<Tokens>(
      'POST',
      '/auth/register',
      credentials,
    );
    const createOrganisation = () =>
      createApiSession(server.url, accessToken).sendRequest('POST', '/orgs', {
        name: 'Twice',
        countryPreset: 'TZ',
      });
    const responses = await Promise.all([createOrganisation(), createOrganisation()]);
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([201, 409]));
  });

  test.each(['ab', '  a  ', 'a'.repeat(81)])('cannot be named "%s"', async (name) => {
    expect((await admin.sendRequest('PATCH', '/organisation', { name })).status).toBe(400);
  });

  test('can be renamed', async () => {
    const organisation = await admin.fetchBody('PATCH', '/organisation', { name: ' Gazi BMU ' });
    expect(organisation).toEqual({ ...admin.organisation, name: 'Gazi BMU' });
  });

  test('that starts to share results makes devices fetch them', async () => {
    const before = await admin.fetchBody<SyncManifest>('GET', '/sync');
    await admin.fetchBody('PATCH', '/organisation', { sharesResults: true });
    const after = await admin.fetchBody<SyncManifest>('GET', '/sync');
    expect(after.revisions.results).not.toBe(before.revisions.results);
  });
});

test('a member sets their own language, and nothing else', async () => {
  const monitor = await enrolMonitor(admin);
  const { member } = await monitor.fetchBody<Membership>('PATCH', '/me', {
    language: 'sw',
    role: 'admin',
  });
  expect(member).toEqual({ ...monitor.member, language: 'sw' });
});

test('members are listed by name', async () => {
  const monitors = [{ displayName: 'Zuhura' }, { displayName: 'bakari' }];
  await admin.fetchBody('POST', '/members:batch', { monitors });
  await changeMember(admin.member, { displayName: 'Mwanaisha' });
  const members = await admin.fetchBody<Member[]>('GET', '/members');
  expect(members.map(({ displayName }) => displayName)).toEqual(['bakari', 'Mwanaisha', 'Zuhura']);
});

describe('roles', () => {
  test.each<MemberChange>([{ role: 'monitor' }, { status: 'deactivated' }])(
    'the last active admin cannot be given %o, even with another invited',
    async (change) => {
      await admin.fetchBody('POST', '/members', { email: createEmailAddress(), role: 'admin' });
      expect((await changeMember(admin.member, change)).body).toMatchObject({ code: 'last_admin' });
    },
  );

  test('of two admins who step down at once, one remains', async () => {
    const secondAdmin = await enrolByMail(admin, server.sentMail, { role: 'admin' });
    const responses = await Promise.all(
      [admin, secondAdmin].map((caller) =>
        changeMember(caller.member, { role: 'monitor' }, caller),
      ),
    );
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 409]));
  });

  test('a member without an email cannot become an admin', async () => {
    const { member } = await enrolMonitor(admin);
    expect((await changeMember(member, { role: 'admin' })).body).toMatchObject({
      code: 'email_required',
    });
  });
});

describe('a deactivated member', () => {
  test('whose access token has expired is told of the deactivation after a refresh', async () => {
    const monitor = await enrolMonitor(admin);
    await changeMember(monitor.member, { status: 'deactivated' });
    server.clock.advanceTime(30 * DAY_MS);
    const { accessToken } = await anonymous.fetchBody<Tokens>(
      'POST',
      '/auth/refresh',
      monitor.tokens,
    );
    const { body } = await createApiSession(server.url, accessToken).sendRequest('GET', '/sync');
    expect(body).toMatchObject({ status: 403, code: 'member_deactivated' });
  });

  test('is told of the deactivation at sign-in', async () => {
    const { member } = await enrolByMail(admin, server.sentMail);
    await changeMember(member, { status: 'deactivated' });
    const { body } = await anonymous.sendRequest('POST', '/auth/login', {
      email: member.email,
      password: TEST_PASSWORD,
    });
    expect(body).toMatchObject({ status: 403, code: 'member_deactivated' });
  });

  test('resumes the same session on reactivation', async () => {
    const monitor = await enrolMonitor(admin);
    await changeMember(monitor.member, { status: 'deactivated' });
    await changeMember(monitor.member, { status: 'active' });
    expect((await monitor.sendRequest('GET', '/sync')).status).toBe(200);
  });

  test('who never joined returns to invited on reactivation', async () => {
    const member = await admin.fetchBody<Member>('POST', '/members', {
      displayName: 'Juma',
      role: 'monitor',
    });
    await changeMember(member, { status: 'deactivated' });
    expect((await changeMember(member, { status: 'active' })).body.status).toBe('invited');
  });
});

describe('revoking a device', () => {
  const listSessions = ({ member }: MemberSession, caller = admin) =>
    caller.fetchBody<DeviceSession[]>('GET', `/members/${member.id}/sessions`);

  test("shuts out that device and none of the member's others", async () => {
    const lostPhone = await enrolMonitor(admin);
    const memberPath = `/members/${lostPhone.member.id}`;
    const [lostSession] = await listSessions(lostPhone);
    const { code } = await admin.fetchBody<MemberWithCard>('POST', `${memberPath}/card`);
    await anonymous.fetchBody('POST', '/auth/redeem', { code, deviceName: 'Tecno Pop 7' });

    await admin.fetchBody('DELETE', `${memberPath}/sessions/${lostSession!.id}`);

    expect((await lostPhone.sendRequest('GET', '/sync')).status).toBe(401);
    expect(await listSessions(lostPhone)).toMatchObject([{ deviceName: 'Tecno Pop 7' }]);
  });

  test("cannot reach another organisation's session through one's own member", async () => {
    const otherAdmin = await registerOrganisation(server.url);
    const [session] = await listSessions(otherAdmin, otherAdmin);
    await admin.fetchBody('DELETE', `/members/${admin.member.id}/sessions/${session!.id}`);
    expect((await otherAdmin.sendRequest('GET', '/me')).status).toBe(200);
  });
});
