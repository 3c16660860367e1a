import { startMailInbox, type MailInbox } from '@catch/dev/mail-inbox';
import {
  issueCard,
  registerOrganisation,
  TEST_PASSWORD,
  type MemberSession,
} from '@catch/dev/testing/api-session';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import { createSmtpMailer } from '@catch/server/mail/smtp-mailer';
import { test as base, expect } from '@playwright/test';
import { WelcomePage } from '../pages/welcome-page';
import { APP_DIRECTORY } from './directories';
import { launchPhone, type Phone, type PhoneOptions } from './phone';

interface TestFixtures {
  /** The server that `admin` and the phones talk to. */
  serverUrl: string;
  /** The API session of the admin of a new organisation with the Kenya preset. */
  admin: MemberSession;
  /** A fresh install, at Welcome. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** A phone at Home, signed in as `admin`. */
  openAdminPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** A phone at Home, enrolled with the card of a new monitor of `admin`'s organisation. */
  openMonitorPhone: (options?: PhoneOptions & { displayName?: string }) => Promise<Phone>;
}

interface WorkerFixtures {
  mailInbox: MailInbox;
  /** Shared by the tests of one worker, each of which has its own organisation. */
  server: TestServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  mailInbox: [
    async ({}, provide) => {
      const inbox = await startMailInbox();
      await provide(inbox);
      await inbox.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ mailInbox }, provide) => {
      const server = await startTestServer({
        mailer: createSmtpMailer({ smtpUrl: mailInbox.smtpUrl, mailFrom: 'catch@example.org' }),
        settings: { appDirectory: APP_DIRECTORY },
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  serverUrl: async ({ server }, provide) => {
    await provide(server.url);
    server.clock.setTime(Date.now());
  },

  admin: async ({ serverUrl }, provide) => {
    await provide(await registerOrganisation(serverUrl));
  },

  openPhone: async ({ browser, serverUrl }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await launchPhone(browser, serverUrl, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(phones.flatMap((phone) => phone.uncaughtErrors)).toEqual([]);
  },

  openAdminPhone: async ({ admin, openPhone }, provide) => {
    await provide(async (options) => {
      const phone = await openPhone(options);
      await new WelcomePage(phone.page).signIn(admin.member.email!, TEST_PASSWORD);
      return phone;
    });
  },

  openMonitorPhone: async ({ admin, openPhone }, provide) => {
    await provide(async ({ displayName = 'Amina', ...options } = {}) => {
      const [phone, code] = await Promise.all([openPhone(options), issueCard(admin, displayName)]);
      await new WelcomePage(phone.page).joinWithCard(code);
      return phone;
    });
  },
});

export { expect };
