import { gzipSync } from 'node:zlib';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { BODY_LIMIT_BYTES } from './request-bodies';

const VALID_BODY = JSON.stringify({ refreshToken: 'unknown' });
const GZIP_HEADERS = { 'content-encoding': 'gzip' };

const server = await startTestServer();
afterAll(server.stop);

async function postBody(body: string | Buffer, headers: Record<string, string> = {}) {
  const response = await fetch(`${server.url}/auth/logout`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  return response.ok ? { status: response.status } : response.json();
}

function describeProblem(status: number, cause: string) {
  return { status, detail: expect.stringContaining(cause) };
}

test('a gzipped body is read', async () => {
  expect(await postBody(gzipSync(VALID_BODY), GZIP_HEADERS)).toEqual({ status: 204 });
});

test('a body past the size limit is refused', async () => {
  const body = VALID_BODY.padEnd(BODY_LIMIT_BYTES + 1);
  expect(await postBody(body)).toMatchObject(describeProblem(413, `${BODY_LIMIT_BYTES} bytes`));
});

test('a small body that inflates to 800 MiB is refused', async () => {
  const member = gzipSync(Buffer.alloc(8 * 1024 * 1024, ' '));
  const body = Buffer.concat(Array.from({ length: 100 }, () => member));
  expect(await postBody(body, GZIP_HEADERS)).toMatchObject(describeProblem(413, 'decompressed'));
});

test.each([
  ['not gzip', Buffer.from(VALID_BODY)],
  ['truncated', gzipSync(VALID_BODY).subarray(0, -6)],
])('a body declared as gzip that is %s is refused', async (_name, body) => {
  expect(await postBody(body, GZIP_HEADERS)).toMatchObject(describeProblem(400, 'not valid gzip'));
});

test('an unknown encoding is refused', async () => {
  const reply = await postBody(VALID_BODY, { 'content-encoding': 'br' });
  expect(reply).toMatchObject(describeProblem(415, 'Content-Encoding'));
});

test('an unknown content type is refused', async () => {
  const reply = await postBody(VALID_BODY, { 'content-type': 'text/plain' });
  expect(reply).toMatchObject({ status: 415 });
});

test('malformed JSON is refused', async () => {
  expect(await postBody('{"refreshToken":')).toMatchObject(describeProblem(400, 'not valid JSON'));
});

test('a body nested 100,000 levels deep is refused', async () => {
  const body = '['.repeat(100_000) + ']'.repeat(100_000);
  expect(await postBody(body)).toMatchObject(describeProblem(400, 'nested deeper'));
});

test('a body that sets a prototype is refused', async () => {
  const body = '{"refreshToken":"unknown","__proto__":{"role":"admin"}}';
  expect(await postBody(body)).toMatchObject(describeProblem(400, 'prototype'));
});

test("a body's value is never coerced to its schema's type", async () => {
  const reply = await postBody('{"refreshToken":42}');
  expect(reply).toMatchObject(describeProblem(400, 'refreshToken must be string'));
});
