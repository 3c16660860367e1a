import { registerOrganisation } from '@catch/dev/testing/api-session';
import { createSurvey } from '@catch/dev/testing/survey';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readDataFile } from './data-files';

interface WorkedExample {
  id: string;
  given: { landings_kg: number[]; boat_days: number[] };
}

const { examples } = JSON.parse(
  readDataFile('landings/artfish-worked-examples.json').toString(),
) as { examples: WorkedExample[] };
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.each([
  ['cpue-ratio-of-sums', 7],
  ['cpue-with-zero-catch', 63.75],
])("gives FAO's published rate for %s, %d kg for each boat-day", async (id, expectedRate) => {
  const { given } = examples.find((example) => example.id === id)!;
  const survey = await createSurvey(await registerOrganisation(server.url));
  await survey.uploadLandings(
    given.landings_kg.map((weight, index) => ({
      date: '2001-04-01',
      fishers: given.boat_days[index],
      lines: weight > 0 ? [{ species: 'Tuna', weight }] : [],
    })),
  );
  const { total } = await survey.readReport();
  expect(total?.kgPerFisherTrip).toMatchObject({
    value: expectedRate,
    tripCount: given.landings_kg.length,
  });
});
