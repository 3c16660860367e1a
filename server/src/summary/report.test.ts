import {
  buildLanding,
  runDailyJob,
  sendUploads,
  type Landing,
  type Survey,
} from '@catch/dev/testing/survey';
import { test } from '@catch/dev/testing/survey-test';
import type { ReportFilters } from '@catch/domain/api/reports';
import type { FormConfig } from '@catch/domain/forms/form';
import { expect } from 'vitest';

const DATE = '2024-03-10';

async function reportTrips(
  survey: Survey,
  trips: Omit<Landing, 'date'>[],
  filters?: ReportFilters,
) {
  await survey.uploadLandings(trips.map((trip) => ({ ...trip, date: DATE })));
  return survey.readReport(filters);
}

function publishWithout(survey: Survey, removedKey: string) {
  const fields = survey.config.fields.filter(({ key }) => key !== removedKey);
  return survey.admin.fetchBody<FormConfig>('POST', '/config', { fields });
}

test('a new organisation has an empty report', async ({ survey }) => {
  expect(await survey.readReport()).toMatchObject({
    total: null,
    byMonth: [],
    bySpecies: [],
    lengths: [],
  });
});

test('does not confuse an unknown weight with zero', async ({ survey }) => {
  const { total } = await reportTrips(survey, [
    { lines: [{ weight: 10 }] },
    { lines: [] },
    { lines: [{ count: 4 }] },
  ]);
  expect(total).toMatchObject({
    tripCount: 3,
    emptyTripCount: 1,
    unweighedTripCount: 1,
    kgPerTrip: { value: 5, tripCount: 2 },
  });
});

test('a catch rate is a ratio of sums, with empty trips', async ({ survey }) => {
  const { total } = await reportTrips(survey, [
    { fishers: 1, hours: 2, lines: [{ weight: 10 }] },
    { fishers: 2, hours: 2.5, lines: [] },
  ]);
  expect(total).toMatchObject({
    kgPerFisherTrip: { value: 3.3333, tripCount: 2, numerator: 10, denominator: 3 },
    kgPerFisherHour: { value: 1.4286, tripCount: 2, numerator: 10, denominator: 7 },
  });
});

test('a trip with unknown or zero effort leaves both sums', async ({ survey }) => {
  const { total } = await reportTrips(survey, [
    { fishers: 2, hours: 5, lines: [{ weight: 10 }] },
    { fishers: 2, hours: 0, lines: [{ weight: 30 }] },
    { fishers: 0, hours: 5, lines: [{ weight: 100 }] },
    { lines: [{ weight: 100 }] },
  ]);
  expect(total).toMatchObject({
    kgPerFisherTrip: { value: 10, tripCount: 2 },
    kgPerFisherHour: { value: 1, tripCount: 1 },
  });
});

test('a partly weighed trip adds to the catch but not to rates', async ({ survey }) => {
  const { total } = await reportTrips(survey, [
    { fishers: 1, lines: [{ weight: 10 }, { count: 1 }] },
  ]);
  expect(total).toMatchObject({ weightKg: 10, kgPerFisherTrip: null });
});

test('an empty trip on a form that asks no weight stays out of rates', async ({ survey }) => {
  const config = await publishWithout(survey, 'weight');
  const upload = survey.buildUpload({ date: DATE, fishers: 1, lines: [] });
  await sendUploads(survey.admin, [
    { ...upload, configId: config.id, configVersion: config.version },
  ]);
  expect((await survey.readReport()).total).toMatchObject({ tripCount: 1, kgPerFisherTrip: null });
});

test("a species' rate divides by the effort of all trips", async ({ survey }) => {
  const trips = [
    {
      fishers: 1,
      lines: [
        { species: 'Tuna', weight: 8 },
        { species: 'Octopus', weight: 1 },
      ],
    },
    { fishers: 3, lines: [{ species: 'Octopus', weight: 5 }] },
  ];
  const { total } = await reportTrips(survey, trips, { speciesId: survey.speciesIds.Tuna });
  expect(total).toMatchObject({
    tripCount: 2,
    speciesTripCount: 1,
    weightKg: 8,
    kgPerFisherTrip: { value: 2, tripCount: 2 },
  });
});

test('a price is value divided by priced kilograms', async ({ survey }) => {
  const { total } = await reportTrips(survey, [
    { lines: [{ weight: 1, price: 100 }, { weight: 3, price: 200 }, { weight: 50 }] },
    { lines: [{ price: 900 }] },
  ]);
  expect(total).toMatchObject({ value: 700, pricePerKg: { value: 175, tripCount: 1 } });
});

test('catch without prices has no value, rather than a value of 0', async ({ survey }) => {
  const { total } = await reportTrips(survey, [{ lines: [{ weight: 1 }] }]);
  expect(total).toMatchObject({ value: null, pricePerKg: null });
});

test('counts lengths in 1 cm classes for each species', async ({ survey }) => {
  const { lengths } = await reportTrips(survey, [
    {
      lines: [
        { species: 'Tuna', lengths: [40, 40.9, 41] },
        { species: 'Octopus', lengths: [40] },
      ],
    },
    { lines: [{ species: 'Tuna', lengths: [40.5] }] },
  ]);
  expect(lengths).toEqual([
    {
      speciesId: survey.speciesIds.Tuna,
      classes: [
        { lengthCm: 40, individualCount: 3, tripCount: 2 },
        { lengthCm: 41, individualCount: 1, tripCount: 1 },
      ],
    },
    {
      speciesId: survey.speciesIds.Octopus,
      classes: [{ lengthCm: 40, individualCount: 1, tripCount: 1 }],
    },
  ]);
});

test('names a gear that the newest form no longer has', async ({ survey }) => {
  await publishWithout(survey, 'gear');
  expect((await survey.readReport()).names.gears).toContainEqual({
    value: 'Trap',
    labels: { en: 'Trap' },
  });
});

test('a month disappears with its last landing', async ({ server, survey }) => {
  const [upload] = await survey.uploadLandings([buildLanding(DATE, 5)]);
  await runDailyJob(server, DATE);
  await survey.admin.fetchBody('DELETE', `/records/${upload!.id}`);
  expect(await survey.readReport()).toMatchObject({ total: null, byMonth: [], bySpecies: [] });
});

test('a filter with SQL in it stays text', async ({ survey }) => {
  const { total } = await reportTrips(survey, [{ gear: 'Trap', lines: [] }], {
    gear: "x' OR ''='",
  });
  expect(total).toBeNull();
});

test.for(['landingSiteId=7', 'gear=%00', 'to=0000-01-01', 'from=2024-03-02&to=2024-03-01'])(
  'refuses %s',
  async (query, { survey }) => {
    expect(await survey.admin.sendRequest('GET', `/reports?${query}`)).toMatchObject({
      status: 400,
    });
  },
);
