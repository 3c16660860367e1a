import { populateOrganisation } from '@catch/dev/testing/populate-organisation';
import { createRequestArbitrary, listRoutes } from '@catch/dev/testing/route-requests';
import { startTestServer } from '@catch/dev/testing/test-server';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

/** Set FUZZ_SEED and FUZZ_RUNS for a longer search. */
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_ROUTE = Number(process.env.FUZZ_RUNS ?? 25);

const errorLogs: string[] = [];
const logger = { level: 'error', stream: { write: (line: string) => errorLogs.push(line) } };
const server = await startTestServer({ serverOptions: { logger } });
afterAll(server.stop);
const routes = await listRoutes(server.services);
const { admin, knownIds } = await populateOrganisation(server, 'Generated');

test.each(routes)('no request to $method $url causes a server error', async (route) => {
  const property = fc.asyncProperty(
    createRequestArbitrary(route, knownIds),
    async ({ path, body }) => {
      const { status } = await admin.sendRequest(route.method, path, body);
      expect(status, errorLogs.at(-1)).toBeLessThan(500);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUNS_PER_ROUTE });
});
