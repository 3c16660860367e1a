/** WorldFish's PeskAAS trips from Timor-Leste, which keep their mistakes. */
import { registerOrganisation } from '@catch/dev/testing/api-session';
import {
  createSurvey,
  runDailyJob,
  sendUploads,
  type Landing,
  type LandingLine,
  type Survey,
} from '@catch/dev/testing/survey';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import type { Receipt } from '@catch/domain/api/sync';
import { roundDecimal, sumDecimals } from '@catch/domain/records/decimal';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { groupRows, listDistinct, parseOptionalNumber } from './csv-rows';
import { readDataCsv } from './data-files';

const DIRECTORY = 'landings/timor-peskaas';
const NO_CATCH_CODE = '0';
const GRAMS_PER_KILOGRAM = 1000;
const LAST_DATE = '2020-08-31';

const isTooHeavy = ({ lines }: Landing) => lines.some(({ weight = 0 }) => weight > 5000);
const hasImpossibleHours = ({ hours = 0 }: Landing) => hours < 0 || hours > 720;
const isFrom1922 = ({ date }: Landing) => date.startsWith('1922');
const isValid = (landing: Landing) =>
  ![isTooHeavy, hasImpossibleHours, isFrom1922].some((hasFault) => hasFault(landing));

/** Leaves out the count, whose own limit would refuse three of the heavy lines before their weight. */
function parseLine(row: Record<string, string>): LandingLine {
  const grams = parseOptionalNumber(row.weight_g);
  return { species: row.species_code, weight: grams && roundDecimal(grams / GRAMS_PER_KILOGRAM) };
}

function readLandings(): Landing[] {
  const linesByTrip = groupRows(readDataCsv(`${DIRECTORY}/landings.csv`), (row) => row.trip_id!);
  return readDataCsv(`${DIRECTORY}/trips.csv`)
    .filter((trip) => linesByTrip.has(trip.trip_id!))
    .map((trip) => ({
      date: trip.date!,
      site: `Station ${trip.station_code}`,
      gear: `gear_${trip.gear_code}`,
      fishers: parseOptionalNumber(trip.rel_effort),
      hours: parseOptionalNumber(trip.trip_hours),
      lines: linesByTrip
        .get(trip.trip_id!)!
        .filter((row) => row.species_code !== NO_CATCH_CODE)
        .map(parseLine),
    }));
}

const landings = readLandings();
const validLandings = landings.filter(isValid);
let server: TestServer;
let survey: Survey;
let receipts: Receipt[];

beforeAll(async () => {
  server = await startTestServer();
  const codes = listDistinct(landings.flatMap(({ lines }) => lines.map((line) => line.species)));
  survey = await createSurvey(await registerOrganisation(server.url), {
    sites: listDistinct(landings.map((landing) => landing.site)),
    gears: listDistinct(landings.map((landing) => landing.gear)),
    species: Object.fromEntries(
      codes.map((code) => [code, { localNames: { en: `Group ${code}` } }]),
    ),
  });
  const uploads = landings.map((landing) => ({
    ...survey.buildUpload(landing),
    ...(isFrom1922(landing) && {
      capturedAt: `${LAST_DATE}T00:00:00Z`,
      updatedAt: `${LAST_DATE}T00:00:00Z`,
    }),
  }));
  receipts = await sendUploads(survey.admin, uploads);
  await runDailyJob(server, LAST_DATE);
});
afterAll(() => server.stop());

function listReasons(isIncluded: (landing: Landing) => boolean) {
  return receipts
    .filter((_, index) => isIncluded(landings[index]!))
    .map((receipt) => receipt.reason);
}

test('replays every trip but the 65 without lines', () => {
  expect(receipts).toHaveLength(27_681 - 65);
});

test('refuses each trip with a line over 5,000 kg, with the reason', () => {
  expect(listReasons(isTooHeavy)).toEqual(
    Array(4).fill(expect.stringContaining('"weight" must be between 0 and 5000.')),
  );
});

test('refuses each trip with impossible hours, with the reason', () => {
  expect(listReasons(hasImpossibleHours)).toEqual(
    Array(8).fill('"hours" must be between 0 and 720.'),
  );
});

test('refuses the 1922 trip captured in 2020, with the reason', () => {
  expect(listReasons(isFrom1922)).toEqual(['occurredAt is more than 30 days before capturedAt.']);
});

test('accepts every other trip of the same batches', () => {
  expect(receipts.map(({ status }) => status === 'sent')).toEqual(landings.map(isValid));
});

test('counts every accepted trip and its weight in the daily totals', async () => {
  const { days } = await survey.readAggregates();
  const weights = validLandings.flatMap(({ lines }) => lines.map(({ weight = 0 }) => weight));
  expect(sumDecimals(days.map((day) => day.recordCount))).toBe(validLandings.length);
  expect(sumDecimals(days.map((day) => day.totalWeightKg))).toBe(sumDecimals(weights));
});

test('counts the 2,771 empty trips as trips', async () => {
  const { total } = await survey.readReport();
  expect(total).toMatchObject({ tripCount: validLandings.length, emptyTripCount: 2771 });
});
