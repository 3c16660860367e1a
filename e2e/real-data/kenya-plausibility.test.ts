import { registerOrganisation } from '@catch/dev/testing/api-session';
import { runDailyJob, sendUploads } from '@catch/dev/testing/survey';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import type { Species } from '@catch/domain/api/species';
import type { PlausibilityBounds } from '@catch/domain/plausibility/bounds';
import { findUnusualValues } from '@catch/domain/plausibility/find-unusual-values';
import type { RecordAnswers } from '@catch/domain/records/record';
import { addDays, DAY_MS } from '@catch/domain/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { groupRows } from './csv-rows';
import { createKenyanSurvey, readKenyanLandings } from './kenya';

const SYNC_INTERVAL_MS = 7 * DAY_MS;

interface EnteredLine {
  record: RecordAnswers;
  lineIndex: number;
  /** What the phone held when the line was entered. */
  bounds: PlausibilityBounds;
}

const enteredLines: EnteredLine[] = [];
let server: TestServer;
let groups: Map<string, string>;

// The phone syncs once a week, so its bounds come only from the days before that week.
beforeAll(async () => {
  server = await startTestServer();
  const landings = readKenyanLandings();
  const admin = await registerOrganisation(server.url);
  const survey = await createKenyanSurvey(admin, landings);
  const species = await admin.fetchBody<Species[]>('GET', '/species');
  groups = new Map(species.map(({ id, icon }) => [id, icon]));

  const weeks = groupRows(landings, ({ date }) =>
    String(Math.floor(Date.parse(date) / SYNC_INTERVAL_MS)),
  );
  for (const weekLandings of weeks.values()) {
    await runDailyJob(server, addDays(weekLandings[0]!.date, -1));
    const bounds = await admin.fetchBody<PlausibilityBounds>('GET', '/bounds');
    const records = weekLandings.map(survey.buildUpload);
    for (const record of records)
      enteredLines.push(...record.lines.map((_, lineIndex) => ({ record, lineIndex, bounds })));
    await sendUploads(admin, records);
  }
});
afterAll(() => server.stop());

/** A question about the whole trip counts for each of its lines. */
function listQuestions({ record, lineIndex, bounds }: EnteredLine) {
  return findUnusualValues(record, bounds, (speciesId) => groups.get(speciesId)).filter(
    (finding) => finding.lineIndex === undefined || finding.lineIndex === lineIndex,
  );
}

function getWeight({ record, lineIndex }: EnteredLine): number {
  return Number(record.lines[lineIndex]!.values.weight ?? 0);
}

function multiplyWeightByTen(entered: EnteredLine): EnteredLine {
  const lines = entered.record.lines.map((line, index) =>
    index === entered.lineIndex
      ? { ...line, values: { ...line.values, weight: 10 * getWeight(entered) } }
      : line,
  );
  return { ...entered, record: { ...entered.record, lines } };
}

test('questions at most 5% of the real Kenyan lines', () => {
  const questioned = enteredLines.filter((line) => listQuestions(line).length > 0);
  console.log(`Questioned ${questioned.length} of ${enteredLines.length} real lines.`);
  expect(enteredLines).toHaveLength(7258);
  expect(questioned.length / enteredLines.length).toBeLessThanOrEqual(0.05);
});

test('questions at least 90% of their positive weights once multiplied by ten', () => {
  const mistakes = enteredLines.filter((line) => getWeight(line) > 0).map(multiplyWeightByTen);
  const questioned = mistakes.filter((line) =>
    listQuestions(line).some(({ field, direction }) => field === 'weight' && direction === 'high'),
  );
  console.log(`Questioned ${questioned.length} of ${mistakes.length} tenfold weights.`);
  expect(questioned.length / mistakes.length).toBeGreaterThanOrEqual(0.9);
});
