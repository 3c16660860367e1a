import { createApiSession } from '@catch/dev/testing/api-session';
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
