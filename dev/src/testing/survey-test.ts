import { test as base } from 'vitest';
import { registerOrganisation } from './api-session';
import { createServerReset } from './server-reset';
import { createSurvey, type Survey } from './survey';
import { startTestServer, type TestServer } from './test-server';

interface SurveyFixtures {
  server: TestServer;
  initialState: { survey: Survey; resetServer: () => Promise<void> };
  survey: Survey;
}

/** Gives each file a server and an organisation, which are reset for each test that uses `survey`. */
export const test = base.extend<SurveyFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  initialState: [
    async ({ server }, provide) => {
      const survey = await createSurvey(await registerOrganisation(server.url));
      await provide({ survey, resetServer: await createServerReset(server) });
    },
    { scope: 'file' },
  ],
  survey: async ({ initialState }, provide) => {
    await initialState.resetServer();
    await provide(initialState.survey);
  },
});
