import { test as base } from 'vitest';
import { registerOrganisation } from './api-session';
import { createSurvey, type Survey } from './survey';
import { startTestServer, type TestServer } from './test-server';

/** Gives each file a server, and each test an organisation of its own. */
export const test = base.extend<{ server: TestServer; survey: Survey }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  survey: async ({ server }, provide) => {
    await provide(await createSurvey(await registerOrganisation(server.url)));
  },
});
