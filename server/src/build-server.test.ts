import { queryServer } from '@catch/dev/postgres';
import { createApiSession, registerOrganisation } from '@catch/dev/testing/api-session';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
const anonymous = createApiSession(server.url);
afterAll(server.stop);

test('the health check answers 200', async () => {
  const { status } = await anonymous.sendRequest('GET', '/health');
  expect(status).toBe(200);
});

test('an unknown path answers with a problem document', async () => {
  const { headers, body } = await anonymous.sendRequest('GET', '/missing');
  expect(headers.get('content-type')).toContain('application/problem+json');
  expect(body).toMatchObject({ status: 404, code: 'not_found' });
});

test("an API reply carries none of a page's headers", async () => {
  const { headers } = await anonymous.sendRequest('GET', '/health');
  expect([...headers.keys()]).toEqual([
    'connection',
    'content-length',
    'content-type',
    'date',
    'keep-alive',
    'vary',
  ]);
});

test('a browser app on another origin may send an authorised, gzipped change', async () => {
  const { headers } = await fetch(`${server.url}/me`, {
    method: 'OPTIONS',
    headers: {
      origin: 'https://app.example.org',
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization,content-encoding',
    },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('PATCH'),
    'access-control-allow-headers': 'authorization,content-encoding',
  });
});

test("the OpenAPI document gives a route's security and its problem reply", async () => {
  const { body } = await anonymous.sendRequest('GET', '/openapi.json');
  expect(body).toMatchObject({
    components: { securitySchemes: { bearer: { scheme: 'bearer' } } },
    paths: {
      '/auth/login': { post: { security: [] } },
      '/records:batch': {
        post: {
          security: [{ bearer: [] }],
          responses: { default: { content: { 'application/problem+json': {} } } },
        },
      },
    },
  });
});

test('a lost database gives 503, and the server recovers unaided', async () => {
  const admin = await registerOrganisation(server.url);
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);

  await queryServer(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await queryServer(
    'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1',
    [databaseName],
  );
  expect((await admin.sendRequest('GET', '/me')).body).toMatchObject({
    status: 503,
    code: 'unavailable',
  });

  await queryServer(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
  expect((await admin.sendRequest('GET', '/me')).status).toBe(200);
});
