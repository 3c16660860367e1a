import { createTemporaryDatabase } from '@catch/dev/postgres';
import { spawnServer } from '@catch/dev/testing/server-process';
import { test } from './fixtures';

/** Runs against the built server, in a process of its own, as `npm start` does. */
export const productionTest = test.extend({
  serverUrl: async ({ mailInbox }, provide) => {
    const database = await createTemporaryDatabase();
    const server = spawnServer({ DATABASE_URL: database.url, SMTP_URL: mailInbox.smtpUrl });
    try {
      await provide(await server.waitForUrl());
    } finally {
      await server.killProcess();
      await database.drop();
    }
  },
});
