import { join } from 'node:path';
import { createTemporaryDatabase } from '@catch/dev/postgres';
import { spawnServer } from '@catch/dev/testing/server-process';
import { ROOT_DIRECTORY } from './directories';
import { test } from './fixtures';

/** Runs against the built server, in a process of its own, as `npm start` does. */
export const productionTest = test.extend({
  serverUrl: async ({ mailInbox }, provide) => {
    const database = await createTemporaryDatabase();
    const server = spawnServer({ DATABASE_URL: database.url, SMTP_URL: mailInbox.smtpUrl }, [
      join(ROOT_DIRECTORY, 'server/dist/main.js'),
    ]);
    try {
      await provide(await server.waitForUrl());
    } finally {
      await server.killProcess();
      await database.drop();
    }
  },
});
