import {
  createApiSession,
  createEmailAddress,
  enrolMonitor,
  findMailedCode,
  issueCard,
  registerOrganisation,
  TEST_PASSWORD,
} from '@catch/dev/testing/api-session';
import { startTestServer } from '@catch/dev/testing/test-server';
import type { Tokens } from '@catch/domain/api/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@catch/domain/time';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { verifyAuthorProof } from './author-proof';

const NEW_PASSWORD = 'a different password';

const logLines: string[] = [];
const server = await startTestServer({
  serverOptions: { logger: { stream: { write: (line) => logLines.push(line) } } },
});
afterAll(server.stop);
const { sendRequest, fetchBody } = createApiSession(server.url);

const registerAccount = (email: string, password = TEST_PASSWORD) =>
  sendRequest<Tokens>('POST', '/auth/register', { email, password });
const signIn = (email: string, password = TEST_PASSWORD) =>
  sendRequest<Tokens>('POST', '/auth/login', { email, password });
const refreshTokens = ({ refreshToken }: Tokens) =>
  sendRequest<Tokens>('POST', '/auth/refresh', { refreshToken });

async function requestResetCode(email: string): Promise<string> {
  const mailCount = server.sentMail.length;
  await fetchBody('POST', '/auth/password-reset', { email });
  return vi.waitFor(() => findMailedCode(server.sentMail.slice(mailCount), email), {
    timeout: 30_000,
    interval: 5,
  });
}

describe('registration', () => {
  test('can be repeated while the account has no organisation', async () => {
    const email = createEmailAddress();
    await registerAccount(email);
    const { member } = await registerOrganisation(server.url, { email });
    expect(member).toMatchObject({ email, role: 'admin' });
  });

  test('cannot be repeated with another password', async () => {
    const email = createEmailAddress();
    await registerAccount(email);
    expect((await registerAccount(email, NEW_PASSWORD)).body).toMatchObject({
      code: 'email_taken',
    });
  });

  test("refuses a member's address in any letter case", async () => {
    const { member } = await registerOrganisation(server.url);
    expect((await registerAccount(member.email!.toUpperCase())).status).toBe(409);
  });

  test('refuses a password of 7 characters', async () => {
    const { body } = await registerAccount(createEmailAddress(), '1234567');
    expect(body).toMatchObject({ status: 400, detail: expect.stringContaining('password') });
  });
});

describe('sign-in', () => {
  test("ignores the email's letter case and surrounding spaces", async () => {
    const email = createEmailAddress();
    await registerAccount(email);
    expect((await signIn(` ${email.toUpperCase()} `)).status).toBe(200);
  });

  test('accepts a password whose accents another keyboard composes differently', async () => {
    const email = createEmailAddress();
    await registerAccount(email, 'camarão grande'.normalize('NFC'));
    expect((await signIn(email, 'camarão grande'.normalize('NFD'))).status).toBe(200);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const email = createEmailAddress();
    await registerAccount(email);
    const { body } = await signIn(email, 'wrong');
    expect(body).toMatchObject({ status: 401, code: 'credentials_incorrect' });
    expect((await signIn(createEmailAddress())).body).toEqual(body);
  });
});

describe('a session', () => {
  test('needs a refresh once its access token is 8 days old', async () => {
    const admin = await registerOrganisation(server.url);
    server.clock.advanceTime(8 * DAY_MS);
    const { body: tokens } = await refreshTokens(admin.tokens);
    expect((await admin.sendRequest('GET', '/me')).status).toBe(401);
    expect(
      (await createApiSession(server.url, tokens.accessToken).sendRequest('GET', '/me')).status,
    ).toBe(200);
  });

  test('refuses an access token in use from its accessTokenExpiresAt', async () => {
    const admin = await registerOrganisation(server.url);
    const expiryMs = Date.parse(admin.tokens.accessTokenExpiresAt);
    server.clock.setTime(expiryMs - MINUTE_MS);
    expect((await admin.sendRequest('GET', '/me')).status).toBe(200);
    server.clock.setTime(expiryMs);
    expect((await admin.sendRequest('GET', '/me')).status).toBe(401);
  });

  test('keeps one refresh token for as long as it is used', async () => {
    const { body: tokens } = await registerAccount(createEmailAddress());
    server.clock.advanceTime(180 * DAY_MS);
    await refreshTokens(tokens);
    server.clock.advanceTime(180 * DAY_MS);
    expect((await refreshTokens(tokens)).body.refreshToken).toBe(tokens.refreshToken);
  });

  test('expires after six months without use', async () => {
    const { body: tokens } = await registerAccount(createEmailAddress());
    server.clock.advanceTime(185 * DAY_MS);
    expect((await refreshTokens(tokens)).status).toBe(401);
  });

  test('ends at logout, on that device alone', async () => {
    const email = createEmailAddress();
    const { body: phoneTokens } = await registerAccount(email);
    const { body: laptopTokens } = await signIn(email);
    await fetchBody('POST', '/auth/logout', phoneTokens);
    expect((await refreshTokens(phoneTokens)).status).toBe(401);
    expect((await refreshTokens(laptopTokens)).status).toBe(200);
  });
});

describe('a password reset', () => {
  const redeemCode = (code: string) =>
    sendRequest('POST', '/auth/redeem', { code, password: NEW_PASSWORD });

  test('replaces the password', async () => {
    const email = createEmailAddress();
    await registerAccount(email);
    await redeemCode(await requestResetCode(email));
    expect((await signIn(email)).status).toBe(401);
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test('ends earlier sessions', async () => {
    const admin = await registerOrganisation(server.url);
    await redeemCode(await requestResetCode(admin.member.email!));
    expect((await admin.sendRequest('GET', '/me')).status).toBe(401);
    expect((await refreshTokens(admin.tokens)).status).toBe(401);
  });

  test("revokes the account's other reset codes", async () => {
    const email = createEmailAddress();
    await registerAccount(email);
    const firstCode = await requestResetCode(email);
    await redeemCode(await requestResetCode(email));
    expect((await redeemCode(firstCode)).body).toMatchObject({ code: 'code_invalid' });
  });

  test('expires after 2 hours', async () => {
    const email = createEmailAddress();
    await registerAccount(email);
    const code = await requestResetCode(email);
    server.clock.advanceTime(2 * HOUR_MS);
    expect((await redeemCode(code)).body).toMatchObject({ code: 'code_invalid' });
  });

  test('is answered before its mail is accepted, so its timing reveals no account', async () => {
    let acceptMail = () => {};
    const acceptance = new Promise<void>((resolve) => (acceptMail = resolve));
    const slowServer = await startTestServer({ mailer: { sendMail: () => acceptance } });
    onTestFinished(() => {
      acceptMail();
      return slowServer.stop();
    });
    const admin = await registerOrganisation(slowServer.url);
    const { status } = await admin.sendRequest('POST', '/auth/password-reset', {
      email: admin.member.email,
    });
    expect(status).toBe(202);
  });

  test('answers an unknown address like a known one', async () => {
    const email = createEmailAddress();
    const unknown = await sendRequest('POST', '/auth/password-reset', { email });
    await registerAccount(email);
    const known = await sendRequest('POST', '/auth/password-reset', { email });
    expect([unknown.status, unknown.body]).toEqual([202, known.body]);
  });
});

describe('an author proof', () => {
  test('names its member, years later too', async () => {
    const { member, authorProof } = await enrolMonitor(
      await registerOrganisation(server.url),
      'Juma',
    );
    server.clock.advanceTime(1000 * DAY_MS);
    expect(await verifyAuthorProof(server.services, authorProof)).toEqual({
      orgId: member.orgId,
      memberId: member.id,
      displayName: 'Juma',
    });
  });

  test('cannot be replaced by an access token', async () => {
    const { body: tokens } = await registerAccount(createEmailAddress());
    expect(await verifyAuthorProof(server.services, tokens.accessToken)).toBeUndefined();
  });
});

describe('secrets', () => {
  async function exerciseSecrets(): Promise<string[]> {
    const admin = await registerOrganisation(server.url);
    const code = await issueCard(admin, 'Amina');
    await sendRequest('GET', `/join?code=${code}`);
    await sendRequest('GET', `/missing/${code}?key=${code}`);
    await refreshTokens(admin.tokens);
    return [TEST_PASSWORD, code, code.replaceAll('-', ''), ...Object.values(admin.tokens)];
  }

  test('are not logged', async () => {
    const secrets = await exerciseSecrets();
    const log = logLines.join('');
    expect(log).toContain('"route":"/join"');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });

  test('are stored only as hashes, passwords by Argon2id', async () => {
    const secrets = await exerciseSecrets();
    const { rows } = await server.database.pool.query(`
      SELECT password_hash FROM accounts
      UNION ALL SELECT encode(token_hash, 'escape') FROM sessions
      UNION ALL SELECT encode(code_hash, 'escape') FROM codes`);
    const storedText = JSON.stringify(rows);
    expect(storedText).toContain('$argon2id$');
    expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
  });
});
