import { extname, join } from 'node:path';
import type { Browser, BrowserContextOptions, Page, Route } from '@playwright/test';
import { APP_DIRECTORY } from './directories';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 360, height: 640 },
  tablet: { width: 800, height: 1180 },
  laptop: { width: 1280, height: 800 },
};

export const BEACH_POSITION = { latitude: -4.4286, longitude: 39.51157, accuracy: 8 };

export const PHONE_CONTEXT_OPTIONS = {
  viewport: VIEWPORTS.phone,
  locale: 'en-GB',
  timezoneId: 'Africa/Nairobi',
  geolocation: BEACH_POSITION,
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
};

const DEFAULT_FONT_SIZE_PX = 16;

export interface PhoneOptions extends BrowserContextOptions {
  /** The browser's text size setting: 2 is 200%. */
  textScale?: number;
  /** The first address to open, below /app/. */
  path?: string;
}

/** One device: a browser context with its own storage, network and GPS. */
export class Phone {
  readonly page: Page;
  readonly serverUrl: string;
  readonly uncaughtErrors: Error[] = [];

  constructor(page: Page, serverUrl: string) {
    this.page = page;
    this.serverUrl = serverUrl;
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
  }

  /** Loads the app at `path`, below /app/. */
  async openPath(path: string) {
    await this.page.goto(`${this.serverUrl}/app/${path}`);
  }

  async setAirplaneMode(isOn: boolean) {
    await this.page.context().setOffline(isOn);
  }

  /** Kills the app and launches it again. As on a phone, its own files need no network. */
  async restartApp(path = '') {
    const context = this.page.context();
    await context.unroute('**/app/**', serveAppFile);
    await context.route('**/app/**', serveAppFile);
    await this.openPath(path);
  }

  /** Lets the next upload reach the server, and cuts the connection before its reply. */
  async dropNextUploadReply() {
    await this.page.route(
      '**/records:batch*',
      async (route) => {
        await route.fetch();
        await route.abort('connectionreset');
      },
      { times: 1 },
    );
  }
}

async function serveAppFile(route: Route) {
  const relativePath = new URL(route.request().url()).pathname.replace('/app/', '');
  await route.fulfill({
    path: join(APP_DIRECTORY, extname(relativePath) ? relativePath : 'index.html'),
  });
}

export async function launchPhone(
  browser: Browser,
  serverUrl: string,
  { textScale, path = '', ...contextOptions }: PhoneOptions = {},
): Promise<Phone> {
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    // A service worker would hide requests from `page.route`.
    serviceWorkers: 'block',
    ...contextOptions,
  });
  const phone = new Phone(await context.newPage(), serverUrl);
  if (textScale) {
    const devTools = await context.newCDPSession(phone.page);
    await devTools.send('Page.setFontSizes', {
      fontSizes: { standard: DEFAULT_FONT_SIZE_PX * textScale },
    });
  }
  await phone.openPath(path);
  return phone;
}
