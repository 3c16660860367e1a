/** The browser app with its service worker, which other tests block. */
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestServer } from '@catch/dev/testing/test-server';
import type { Page } from '@playwright/test';
import { MyRecordsPage } from '../pages/my-records-page';
import { NewRecordPage, recordLanding } from '../pages/new-record-page';
import { APP_DIRECTORY } from '../support/directories';
import { expect, test } from '../support/fixtures';
import { productionTest } from '../support/production-fixtures';

const NEW_TITLE = 'Next release';

/** Serves a copy of the app, which the test can replace with a new release. */
const updateTest = test.extend({
  serverUrl: async ({}, provide, testInfo) => {
    const appDirectory = testInfo.outputPath('app');
    await cp(APP_DIRECTORY, appDirectory, {
      recursive: true,
      filter: (path) => !/\.(gz|br)$/.test(path),
    });
    const server = await startTestServer({ settings: { appDirectory } });
    await provide(server.url);
    await server.stop();
  },
});

async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

async function replaceInFile(path: string, pattern: RegExp, replacement: string) {
  await writeFile(path, (await readFile(path, 'utf8')).replace(pattern, replacement));
}

async function publishRelease(appDirectory: string) {
  await replaceInFile(join(appDirectory, 'index.html'), /(?<=<title>)[^<]+/, NEW_TITLE);
  await replaceInFile(join(appDirectory, 'sw.js'), /(?<="index\.html",revision:")\w+/, 'next');
}

async function checkForUpdate(page: Page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    return registration.waiting?.state;
  });
}

/** The browser activates a waiting worker only while the active one is idle and has no page. */
async function closeAppUntilUpdated(page: Page) {
  await page.goto(new URL('/health', page.url()).href);
  const getWorkerStates = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.getRegistration('/app/');
      return { waiting: registration?.waiting?.state, active: registration?.active?.state };
    });
  await expect.poll(getWorkerStates).toEqual({ waiting: undefined, active: 'activated' });
}

productionTest('the app opens and records with no network', async ({ openMonitorPhone }) => {
  const phone = await openMonitorPhone({ serviceWorkers: 'allow' });
  await waitForServiceWorker(phone.page);
  await phone.setAirplaneMode(true);

  await phone.page.reload();
  await recordLanding(phone.page, { lines: [] });

  await new MyRecordsPage(phone.page).waitForStatus('Pending');
});

test('the app can be installed', async ({ openPhone }) => {
  const { page } = await openPhone({ serviceWorkers: 'allow' });
  const devTools = await page.context().newCDPSession(page);

  const { url, data, errors } = await devTools.send('Page.getAppManifest');

  const manifest = JSON.parse(data!);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    display: 'standalone',
    start_url: '/app/',
    short_name: 'SSF Catch',
  });
  for (const size of ['192x192', '512x512']) {
    const icon = manifest.icons.find(({ sizes }: { sizes: string }) => sizes === size);
    const response = await page.request.get(new URL(icon.src, url).href);
    expect(response.headers()['content-type']).toBe('image/png');
  }
});

test('the app asks for persistent storage', async ({ openPhone }) => {
  const { page } = await openPhone();
  let requestCount = 0;
  await page.exposeFunction('requestPersistence', () => ++requestCount);
  await page.addInitScript('navigator.storage.persist = () => requestPersistence()');

  await page.reload();

  await expect.poll(() => requestCount).toBe(1);
});

updateTest(
  'an update takes effect at the next launch and keeps the draft',
  async ({ openMonitorPhone }, testInfo) => {
    const phone = await openMonitorPhone({ serviceWorkers: 'allow' });
    const newRecord = new NewRecordPage(phone.page);
    await waitForServiceWorker(phone.page);
    await newRecord.startRecord();

    await publishRelease(testInfo.outputPath('app'));
    await expect.poll(() => checkForUpdate(phone.page)).toBe('installed');
    await closeAppUntilUpdated(phone.page);
    await phone.openPath('');

    await expect(phone.page).toHaveTitle(NEW_TITLE);
    await newRecord.resumeDraft();
    await expect(newRecord.prompt).toHaveText('Which gear did they use?');
  },
);
