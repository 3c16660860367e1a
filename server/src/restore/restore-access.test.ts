import {
  createApiSession,
  enrolByMail,
  enrolMonitor,
  findMailedCode,
  issueCard,
  registerOrganisation,
  TEST_PASSWORD,
  type ApiSession,
  type MemberSession,
} from '@catch/dev/testing/api-session';
import { takeDatabaseSnapshot } from '@catch/dev/testing/database-snapshot';
import { createServerReset } from '@catch/dev/testing/server-reset';
import { startTestServer } from '@catch/dev/testing/test-server';
import type { Problem } from '@catch/domain/api/common';
import type { CreatedReadKey } from '@catch/domain/api/exports';
import type { DeviceSession, MemberChange } from '@catch/domain/api/members';
import type { CreatedReportShare } from '@catch/domain/api/reports';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { readAccessLog } from './read-access-log';
import { restoreAccess } from './restore-access';

const NEW_PASSWORD = 'another long password';

const logLines: string[] = [];
const server = await startTestServer({
  serverOptions: { logger: { stream: { write: (line) => logLines.push(line) } } },
});
afterAll(server.stop);
const anonymous = createApiSession(server.url);
const admin = await registerOrganisation(server.url, { name: 'Kwale BMU' });
const monitor = await enrolMonitor(admin);
const colleague = await enrolByMail(admin, server.sentMail);
beforeEach(await createServerReset(server));
beforeEach(() => void logLines.splice(0));

/** Takes a backup, runs `makeChanges`, and restores. The log is read in reverse order. */
async function restoreAfter(makeChanges: () => Promise<unknown>) {
  const backup = await takeDatabaseSnapshot(server.database.pool);
  await makeChanges();
  await backup.restore();
  const { changes } = await readAccessLog('server.log', logLines.toReversed());
  return restoreAccess(server.database.queries, changes);
}

async function getRefusal(session: ApiSession, path = '/me'): Promise<string | undefined> {
  return (await session.sendRequest<Problem>('GET', path)).body.code;
}

function changeMember({ member }: MemberSession, change: MemberChange, caller = admin) {
  return caller.fetchBody('PATCH', `/members/${member.id}`, change);
}

async function readSessionId({ member }: MemberSession) {
  const [session] = await admin.fetchBody<DeviceSession[]>('GET', `/members/${member.id}/sessions`);
  return session!.id;
}

function signIn({ member }: MemberSession, password: string) {
  return anonymous.sendRequest('POST', '/auth/login', { email: member.email, password });
}

async function resetPassword({ member }: MemberSession): Promise<void> {
  server.sentMail.length = 0;
  await anonymous.fetchBody('POST', '/auth/password-reset', { email: member.email });
  const code = await vi.waitFor(() => findMailedCode(server.sentMail, member.email!), {
    timeout: 30_000,
    interval: 5,
  });
  await anonymous.fetchBody('POST', '/auth/redeem', { code, password: NEW_PASSWORD });
}

describe('a restore reopens no access for', () => {
  test('a deactivated member', async () => {
    await restoreAfter(() => changeMember(monitor, { status: 'deactivated' }));
    expect(await getRefusal(monitor)).toBe('member_deactivated');
  });

  test('a demoted admin, whose successor stays an admin', async () => {
    await restoreAfter(async () => {
      await changeMember(colleague, { role: 'admin' });
      await changeMember(admin, { role: 'monitor' });
    });
    expect(await getRefusal(admin, '/members')).toBe('forbidden');
    expect(await getRefusal(colleague, '/members')).toBeUndefined();
  });

  test('an admin whose successor the backup lacks, which is reported', async () => {
    const outcome = await restoreAfter(async () => {
      const successor = await enrolByMail(admin, server.sentMail, { role: 'admin' });
      await changeMember(admin, { status: 'deactivated' }, successor);
    });
    expect(await getRefusal(admin)).toBe('member_deactivated');
    expect(outcome.organisationNamesWithoutAdmin).toEqual(['Kwale BMU']);
  });

  test('a blocked phone', async () => {
    const path = `/members/${monitor.member.id}/sessions/${await readSessionId(monitor)}`;
    await restoreAfter(() => admin.fetchBody('DELETE', path));
    expect(await getRefusal(monitor)).toBe('unauthenticated');
  });

  test('a signed-out device', async () => {
    const { refreshToken } = colleague.tokens;
    await restoreAfter(() => anonymous.fetchBody('POST', '/auth/logout', { refreshToken }));
    expect(await getRefusal(colleague)).toBe('unauthenticated');
  });

  test('a replaced password and its sessions', async () => {
    await restoreAfter(() => resetPassword(colleague));
    expect(await signIn(colleague, TEST_PASSWORD)).toMatchObject({ status: 401 });
    expect(await getRefusal(colleague)).toBe('unauthenticated');
  });

  test('a used card', async () => {
    const code = await issueCard(admin, 'Baraka');
    const redeemCard = () => anonymous.fetchBody('POST', '/auth/redeem', { code });
    await restoreAfter(redeemCard);
    await expect(redeemCard()).rejects.toThrow('code_invalid');
  });

  test('a revoked key', async () => {
    const { id, key } = await admin.fetchBody<CreatedReadKey>('POST', '/read-keys', { name: 'R' });
    await restoreAfter(() => admin.fetchBody('DELETE', `/read-keys/${id}`));
    expect(await getRefusal(createApiSession(server.url, key), '/feed')).toBe('unauthenticated');
  });

  test('a revoked report link', async () => {
    const request = { name: 'Ministry', filters: {} };
    const { id, url } = await admin.fetchBody<CreatedReportShare>(
      'POST',
      '/report-shares',
      request,
    );
    await restoreAfter(() => admin.fetchBody('DELETE', `/report-shares/${id}`));
    const token = url.split('/').at(-1);
    expect(await anonymous.sendRequest('POST', '/shared-report', { token })).toMatchObject({
      status: 404,
    });
  });
});

describe('a restore does not lock out', () => {
  test('a member whose access never changed', async () => {
    await restoreAfter(() => changeMember(colleague, { status: 'deactivated' }));
    expect(await getRefusal(monitor)).toBeUndefined();
  });

  test('a member who was deactivated and then reactivated', async () => {
    await restoreAfter(async () => {
      await changeMember(monitor, { status: 'deactivated' });
      await changeMember(monitor, { status: 'active' });
    });
    expect(await getRefusal(monitor)).toBeUndefined();
  });

  test('a member whose new password is in both the log and the backup', async () => {
    await resetPassword(colleague);
    await restoreAfter(async () => {});
    expect(await signIn(colleague, NEW_PASSWORD)).toMatchObject({ status: 200 });
  });

  test('a member whose new password is lost, and who resets it again', async () => {
    await restoreAfter(() => resetPassword(colleague));
    await resetPassword(colleague);
    expect(await signIn(colleague, NEW_PASSWORD)).toMatchObject({ status: 200 });
  });

  test("a phone that another organisation's admin tried to block", async () => {
    const outsider = await registerOrganisation(server.url);
    const path = `/members/${outsider.member.id}/sessions/${await readSessionId(monitor)}`;
    await restoreAfter(() => outsider.fetchBody('DELETE', path));
    expect(await getRefusal(monitor)).toBeUndefined();
  });
});

describe('a log', () => {
  test("may hold other programs' lines", async () => {
    await changeMember(monitor, { status: 'deactivated' });
    const { changes } = await readAccessLog('server.log', ['> npm start', '', ...logLines]);
    expect(changes).toMatchObject([{ memberId: monitor.member.id, status: 'deactivated' }]);
  });

  test('is refused if a change in it is truncated', async () => {
    const lines = ['{"time":1}', '{"time":2,"accessChange":{"kind":"sess'];
    await expect(readAccessLog('server.log', lines)).rejects.toThrow('Line 2 of server.log');
  });

  test('is refused if every line has a prefix', async () => {
    const lines = ['Mar 10 08:00:00 host npm[7]: {"time":1}'];
    await expect(readAccessLog('server.log', lines)).rejects.toThrow('server.log has no log entry');
  });
});
