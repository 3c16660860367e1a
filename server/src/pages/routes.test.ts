import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const INDEX_HTML = '<!doctype html><title>App</title>';
const SCRIPT = 'console.log("app");';
const CODE = '7K2M-9QXD-4TWB';

const parentDirectory = await mkdtemp(join(tmpdir(), 'catch-pages-'));
const appDirectory = join(parentDirectory, 'dist');
await mkdir(join(appDirectory, 'assets'), { recursive: true });
await writeFile(join(parentDirectory, 'private.txt'), 'private');
await writeFile(join(appDirectory, 'index.html'), INDEX_HTML);
await writeFile(join(appDirectory, 'assets/app-1a2b.js'), SCRIPT);
await writeFile(join(appDirectory, 'assets/app-1a2b.js.br'), brotliCompressSync(SCRIPT));

const server = await startTestServer({ settings: { appDirectory } });
afterAll(server.stop);
afterAll(() => rm(parentDirectory, { recursive: true }));

async function fetchPage(path: string, headers: Record<string, string> = {}) {
  const response = await fetch(server.url + path, { headers, redirect: 'manual' });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

describe('the browser app', () => {
  test.each(['/', '/app'])('%s redirects to /app/', async (path) => {
    const { headers } = await fetchPage(path);
    expect(headers.get('location')).toBe('/app/');
  });

  test.each(['/app/', '/app/members/42'])(
    '%s gives index.html, to be revalidated',
    async (path) => {
      const { text, headers } = await fetchPage(path);
      expect(text).toBe(INDEX_HTML);
      expect(headers.get('cache-control')).toContain('max-age=0');
    },
  );

  test('a hashed asset is immutable', async () => {
    const { headers } = await fetchPage('/app/assets/app-1a2b.js');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test('an asset is served precompressed', async () => {
    const { headers, text } = await fetchPage('/app/assets/app-1a2b.js', {
      'accept-encoding': 'br',
    });
    expect(headers.get('content-encoding')).toBe('br');
    expect(text).toBe(SCRIPT);
  });

  test('a missing asset answers 404 instead of index.html', async () => {
    const { status } = await fetchPage('/app/assets/missing.js');
    expect(status).toBe(404);
  });

  test.each(['..%2Fprivate.txt', 'a%00.js', `${'a'.repeat(300)}.js`])(
    'a path that names no file of the app is refused (%#)',
    async (path) => {
      const { status } = await fetchPage(`/app/${path}`);
      expect([400, 403, 404]).toContain(status);
    },
  );

  test("the page's content security policy allows only its own scripts and wasm", async () => {
    const { headers } = await fetchPage('/app/');
    expect(headers.get('content-security-policy')).toContain(
      "script-src 'self' 'wasm-unsafe-eval';",
    );
  });
});

describe('the join page', () => {
  test("offers the phone app, with the server's address", async () => {
    const { text } = await fetchPage(`/join?code=${CODE}`);
    expect(text).toContain(
      `ssfcatch://redeem?code=${CODE}&amp;server=https%3A%2F%2Fcatch.example.org&amp;kind=card`,
    );
  });

  test('offers the browser app', async () => {
    const { text } = await fetchPage(`/join?code=${CODE}&kind=mail`);
    expect(text).toContain(`/app/redeem?code=${CODE}&amp;kind=mail`);
  });

  test.each([
    ['sw-KE,en;q=0.5', 'Fungua programu'],
    ['de', 'Open the app'],
  ])('with Accept-Language %s says "%s"', async (acceptLanguage, expectedText) => {
    const { text } = await fetchPage(`/join?code=${CODE}`, { 'accept-language': acceptLanguage });
    expect(text).toContain(expectedText);
  });

  test("prefers the link's language to the browser's", async () => {
    const { text } = await fetchPage(`/join?lang=sw&code=${CODE}`, { 'accept-language': 'en' });
    expect(text).toContain('Fungua programu');
  });

  test("passes the link's language to the app", async () => {
    const { text } = await fetchPage(`/join?lang=sw&code=${CODE}`);
    expect(text).toContain(`/app/redeem?code=${CODE}&amp;kind=card&amp;lang=sw`);
  });

  test('repeats no markup from its address', async () => {
    const markup = encodeURIComponent('"><script>');
    const { text } = await fetchPage(`/join?code=${markup}&kind=${markup}`);
    expect(text).not.toContain('<script');
  });

  test('says so when the code is cut short', async () => {
    const { text } = await fetchPage('/join?code=7K2M-9Q');
    expect(text).toContain('This link is incomplete');
  });
});
