import { createRandom } from '@catch/dev/random';
import { registerOrganisation } from '@catch/dev/testing/api-session';
import { runDailyJob, type Survey } from '@catch/dev/testing/survey';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import type { CreatedReportShare, Report } from '@catch/domain/api/reports';
import type { Aggregates, DayTotal } from '@catch/domain/api/summary';
import { sumDecimals } from '@catch/domain/records/decimal';
import { addDays } from '@catch/domain/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { groupRows } from './csv-rows';
import { readDataCsv } from './data-files';
import { createKenyanSurvey, readKenyanExpectation, readKenyanLandings } from './kenya';

const MAX_UPLOAD_DELAY_DAYS = 500;

const acceptedIds = new Map(
  readDataCsv('reference/taxa.csv').map((taxon) => [taxon.scientificname, taxon.valid_AphiaID]),
);
const reports: Record<string, Report> = {};
let server: TestServer;
let survey: Survey;
let aggregates: Aggregates;

// Each landing arrives after a random delay, and the job runs at the end of each year.
beforeAll(async () => {
  server = await startTestServer();
  const landings = readKenyanLandings();
  survey = await createKenyanSurvey(await registerOrganisation(server.url), landings);
  const random = createRandom(1);
  const arrivals = landings
    .map((landing) => ({
      landing,
      date: addDays(landing.date, random.pickInteger(0, MAX_UPLOAD_DELAY_DAYS)),
    }))
    .sort((left, right) => left.date.localeCompare(right.date));

  for (const [year, yearArrivals] of groupRows(arrivals, ({ date }) => date.slice(0, 4))) {
    await survey.uploadLandings(yearArrivals.map(({ landing }) => landing));
    reports.before = await survey.readReport();
    await runDailyJob(server, `${year}-12-31`);
  }
  reports.after = await survey.readReport();
  aggregates = await survey.readAggregates('from=2010-01-01&to=2019-12-31');
});
afterAll(() => server.stop());

function sumByKey<Row extends DayTotal>(rows: Row[], getKey: (row: Row) => string) {
  return [...groupRows(rows, getKey)].map(([key, group]) => ({
    key,
    trips: sumDecimals(group.map((row) => row.recordCount)),
    kg: sumDecimals(group.map((row) => row.totalWeightKg)),
  }));
}

function readExpectedTotals(fileName: string, getKey: (row: Record<string, string>) => string) {
  return readKenyanExpectation(fileName).map((row) => ({
    key: getKey(row),
    trips: Number(row.trips),
    kg: Number(row.kg),
  }));
}

function sortByKey<Row extends { key: string }>(rows: Row[]): Row[] {
  return [...rows].sort((left, right) => left.key.localeCompare(right.key));
}

describe('/aggregates, for Kenyan landings uploaded late and out of order', () => {
  test('equals the trips of each day', () => {
    expect(sumByKey(aggregates.days, (row) => row.date)).toEqual(
      readExpectedTotals('trips-per-day.csv', (row) => row.date!),
    );
  });

  test('equals each day by site by species', () => {
    const actual = aggregates.species.map((row) => ({
      key: `${row.date} ${row.landingSiteId} ${row.speciesId}`,
      trips: row.recordCount,
      kg: row.totalWeightKg,
    }));
    const expected = readExpectedTotals(
      'daily-site-species.csv',
      (row) => `${row.date} ${survey.siteIds[row.site!]} ${acceptedIds.get(row.species)}`,
    );
    expect(sortByKey(actual)).toEqual(sortByKey(expected));
  });

  test('equals the top ten species', () => {
    const totals = sumByKey(aggregates.species, (row) => row.speciesId);
    expect(totals.sort((left, right) => right.kg - left.kg).slice(0, 10)).toEqual(
      readExpectedTotals('top10-species-kg.csv', (row) => acceptedIds.get(row.species)!),
    );
  });
});

describe.each(['before', 'after'])("/reports %s the job's last run", (moment) => {
  test('equals the catch for each fisher-trip by gear', () => {
    const { byGear, total } = reports[moment]!;
    const actual = [...byGear, { gear: 'ALL', ...total! }].map((row) => ({
      key: row.gear!,
      ...row.kgPerFisherTrip,
    }));
    const expected = readKenyanExpectation('cpue-by-gear-weighed-trips.csv').map((row) => ({
      key: row.gear!,
      tripCount: Number(row.trips),
      value: Number(row.kg_per_fisher_trip),
      numerator: Number(row.kg),
      denominator: Number(row.fisher_trips),
    }));
    expect(sortByKey(actual)).toEqual(sortByKey(expected));
  });

  test('equals the catch of each site and month', () => {
    const actual = reports[moment]!.bySiteAndMonth.map((row) => ({
      key: `${row.landingSiteId} ${row.month}`,
      trips: row.tripCount,
      kg: row.weightKg,
    }));
    const expected = readExpectedTotals(
      'kg-per-site-per-month.csv',
      (row) => `${survey.siteIds[row.site!]} ${row.month}`,
    );
    expect(sortByKey(actual)).toEqual(sortByKey(expected));
  });
});

test('a shared report keeps the catch rate of every site and gear that it shows', async () => {
  const { url } = await survey.admin.fetchBody<CreatedReportShare>('POST', '/report-shares', {
    name: 'Ministry',
    filters: {},
  });
  const { bySite, byGear } = await survey.admin.fetchBody<Report>('POST', '/shared-report', {
    token: url.split('/').at(-1),
  });
  expect([bySite.length, byGear.length]).toEqual([16, 3]);
  expect([...bySite, ...byGear].filter((row) => !row.kgPerFisherTrip)).toEqual([]);
});
