import {
  createEmailAddress,
  registerOrganisation,
  TEST_PASSWORD,
} from '@catch/dev/testing/api-session';
import { startTestServer } from '@catch/dev/testing/test-server';
import type { MemberWithCard } from '@catch/domain/api/members';
import { afterAll, expect, test } from 'vitest';
import { getAddressKey, RATE_LIMITS } from './rate-limits';

const server = await startTestServer({
  settings: { rateLimitFactor: 1 },
  serverOptions: { trustProxy: 'loopback' },
});
afterAll(server.stop);
const admin = await registerOrganisation(server.url);

/** Sends the request as a local TLS proxy would forward it from `address`. */
function postFrom(address: string, path: string, body: object, headers = {}): Promise<Response> {
  return fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address, ...headers },
    body: JSON.stringify(body),
  });
}

/** Sends `requestCount` concurrent requests, and returns how many got each status. */
async function countStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('sixty monitors enrol from one address, each after mistyping their code', async () => {
  const monitors = Array.from({ length: 60 }, (_, index) => ({ displayName: `Monitor ${index}` }));
  const cards = await admin.fetchBody<MemberWithCard[]>('POST', '/members:batch', { monitors });
  const statuses = new Set<number>();
  for (const { code } of cards) {
    await postFrom('192.0.2.1', '/auth/redeem', { code: code.slice(1) });
    statuses.add((await postFrom('192.0.2.1', '/auth/redeem', { code })).status);
  }
  expect(statuses).toEqual(new Set([200]));
});

test('ten accounts register from one address', async () => {
  const counts = await countStatuses(10, () =>
    postFrom('192.0.2.2', '/auth/register', {
      email: createEmailAddress(),
      password: TEST_PASSWORD,
    }),
  );
  expect(counts).toEqual({ 201: 10 });
});

test('concurrent code guesses stop at the limit, whatever address the guesser claims', async () => {
  const { maxCount } = RATE_LIMITS.wrongCodesByAddress;
  const counts = await countStatuses(maxCount + 5, (index) =>
    postFrom(`198.51.100.${index}, 192.0.2.3`, '/auth/redeem', { code: `GUESS${index}` }),
  );
  expect(counts).toEqual({ 400: maxCount, 429: 5 });
});

test('password guesses stop at the limit, with the time to wait', async () => {
  const guessPassword = () =>
    postFrom('192.0.2.4', '/auth/login', { email: admin.member.email, password: 'wrong' });
  await countStatuses(RATE_LIMITS.wrongPasswordsByAddressAndEmail.maxCount, guessPassword);
  const { status, headers } = await guessPassword();
  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test("an attacker's guesses do not lock the owner out", async () => {
  const { email } = admin.member;
  await countStatuses(20, () => postFrom('192.0.2.5', '/auth/login', { email, password: 'wrong' }));
  const { status } = await postFrom('192.0.2.6', '/auth/login', { email, password: TEST_PASSWORD });
  expect(status).toBe(200);
});

test('resets of one email are limited across addresses', async () => {
  const { maxCount } = RATE_LIMITS.resetsByEmail;
  const counts = await countStatuses(maxCount + 2, (index) =>
    postFrom(`203.0.113.${index}`, '/auth/password-reset', { email: admin.member.email }),
  );
  expect(counts).toEqual({ 202: maxCount, 429: 2 });
});

test('invitations to one member are limited', async () => {
  const { maxCount } = RATE_LIMITS.invitationsByMember;
  const invitation = { email: createEmailAddress(), role: 'monitor' };
  const counts = await countStatuses(maxCount + 1, () =>
    admin.sendRequest('POST', '/members', invitation),
  );
  expect(counts).toEqual({ 201: maxCount, 429: 1 });
});

test('invitations from one address are limited across organisations', async () => {
  const { maxCount } = RATE_LIMITS.invitationsByAddress;
  const admins = await Promise.all([1, 2, 3].map(() => registerOrganisation(server.url)));
  const counts = await countStatuses(maxCount + 1, (index) => {
    const authorization = `Bearer ${admins[index % admins.length]!.tokens.accessToken}`;
    const invitation = { email: createEmailAddress(), role: 'monitor' };
    return postFrom('192.0.2.200', '/members', invitation, { authorization });
  });
  expect(counts).toEqual({ 201: maxCount, 429: 1 });
});

test('the addresses of one IPv6 /64 share a limit', () => {
  expect(getAddressKey({ ip: '2001:db8::1' })).toBe(getAddressKey({ ip: '2001:db8::ffff:2' }));
});

test('IPv4 addresses mapped into IPv6 keep separate limits', () => {
  expect(getAddressKey({ ip: '::ffff:192.0.2.1' })).toBe('192.0.2.1');
});
