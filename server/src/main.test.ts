import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { startMailInbox } from '@catch/dev/mail-inbox';
import { createTemporaryDatabase } from '@catch/dev/postgres';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

const database = await createTemporaryDatabase();
const inbox = await startMailInbox();
afterAll(() => database.drop());
afterAll(inbox.stop);

const SETTINGS = {
  DATABASE_URL: database.url,
  AUTH_SECRET: 'test-secret-of-at-least-32-characters',
  SMTP_URL: inbox.smtpUrl,
  MAIL_FROM: 'catch@example.org',
  PUBLIC_URL: 'https://catch.example.org',
  HOST: '127.0.0.1',
  PORT: '0',
};

function spawnServer(settings: Partial<typeof SETTINGS> = {}) {
  const entryPath = fileURLToPath(new URL('main.ts', import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...process.env, ...SETTINGS, ...settings },
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  const waitForLog = (pattern: RegExp) =>
    vi.waitUntil(() => pattern.exec(log), { timeout: 50_000 });
  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, waitForLog, exitCode };
}

test('a weak setting stops the server with one line that names it', async () => {
  const { child, exitCode } = spawnServer({ AUTH_SECRET: 'short' });
  expect(await text(child.stderr)).toMatch(/^AUTH_SECRET must be .*\n$/);
  expect(await exitCode).toBe(1);
});

test('SIGTERM lets an open request finish, and then the server exits', async () => {
  const { child, waitForLog, exitCode } = spawnServer();
  const [serverUrl] = await waitForLog(/http:\/\/127\.0\.0\.1:\d+/);
  const registration = request(`${serverUrl}/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  registration.write('{"email":"amina@example.org",');
  await waitForLog(/auth\/register/);

  child.kill('SIGTERM');
  await waitForLog(/Finishing open requests/);
  registration.end('"password":"correct horse battery"}');

  const [response] = await once(registration, 'response');
  expect(response.statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});
