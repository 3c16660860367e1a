import { once } from 'node:events';
import { request } from 'node:http';
import { startMailInbox } from '@catch/dev/mail-inbox';
import { createTemporaryDatabase } from '@catch/dev/postgres';
import { spawnServer } from '@catch/dev/testing/server-process';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const database = await createTemporaryDatabase();
const inbox = await startMailInbox();
afterAll(() => database.drop());
afterAll(inbox.stop);

function startServer(settings = {}) {
  const server = spawnServer({ DATABASE_URL: database.url, SMTP_URL: inbox.smtpUrl, ...settings });
  onTestFinished(() => server.killProcess());
  return server;
}

test('a weak setting stops the server with one line that names it', async () => {
  const { errorOutput, exitCode } = startServer({ AUTH_SECRET: 'short' });
  expect(await errorOutput).toMatch(/^AUTH_SECRET must be .*\n$/);
  expect(await exitCode).toBe(1);
});

test('SIGTERM lets an open request finish, and then the server exits', async () => {
  const { waitForUrl, waitForLog, killProcess, exitCode } = startServer();
  const serverUrl = await waitForUrl();
  const registration = request(`${serverUrl}/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  registration.write('{"email":"amina@example.org",');
  await waitForLog(/auth\/register/);

  void killProcess('SIGTERM');
  await waitForLog(/Finishing open requests/);
  registration.end('"password":"correct horse battery"}');

  const [response] = await once(registration, 'response');
  expect(response.statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});
