import { registerOrganisation } from '@catch/dev/testing/api-session';
import { buildLanding, createSurvey, runDailyJob, type Survey } from '@catch/dev/testing/survey';
import { test } from '@catch/dev/testing/survey-test';
import { describe, expect, vi } from 'vitest';

const DATE = '2024-03-10';

async function readDays(survey: Survey, query?: string) {
  const { days } = await survey.readAggregates(query);
  return days.map((day) => [day.date, day.recordCount, day.totalWeightKg]);
}

describe('asOf', () => {
  test('is null before the first run', async ({ survey }) => {
    await survey.uploadLandings([buildLanding(DATE, 1)]);
    expect(await survey.readAggregates()).toEqual({ asOf: null, days: [], species: [] });
  });

  test('is local yesterday even if nothing changed, whatever the range', async ({
    server,
    survey,
  }) => {
    await runDailyJob(server, DATE);
    expect(await survey.readAggregates('from=2020-01-01&to=2020-01-02')).toMatchObject({
      asOf: DATE,
    });
  });
});

describe('counting', () => {
  test('counts trips apart from species', async ({ server, survey }) => {
    const lines = [
      { species: 'Tuna', weight: 1 },
      { species: 'Tuna', weight: 2 },
      { species: 'Octopus' },
    ];
    await survey.uploadLandings([
      { date: DATE, gear: 'Net', lines },
      { date: DATE, gear: 'Trap', lines: [] },
    ]);
    await runDailyJob(server, DATE);

    const { species } = await survey.readAggregates();
    expect(await readDays(survey)).toEqual([[DATE, 2, 3]]);
    expect(
      Object.fromEntries(
        species.map((row) => [row.speciesId, [row.recordCount, row.totalWeightKg]]),
      ),
    ).toEqual({
      [survey.speciesIds.Tuna!]: [1, 3],
      [survey.speciesIds.Octopus!]: [1, 0],
    });
  });

  test('sums weights exactly', async ({ server, survey }) => {
    await survey.uploadLandings(
      [0.1, 0.2, 0.1 + 0.2, 0.0001].map((weight) => buildLanding(DATE, weight)),
    );
    await runDailyJob(server, DATE);
    expect(await readDays(survey)).toEqual([[DATE, 4, 0.6001]]);
  });

  test("a day is the organisation's local day", async ({ server, survey }) => {
    await survey.uploadLandings([
      buildLanding('2024-03-09', 1, { time: '23:59' }),
      buildLanding(DATE, 2, { time: '00:00' }),
      buildLanding(DATE, 4, { time: '23:59' }),
    ]);
    await runDailyJob(server, DATE);
    expect(await readDays(survey)).toEqual([
      ['2024-03-09', 1, 1],
      [DATE, 2, 6],
    ]);
  });

  test.for(['America/Bogota', 'Africa/Nairobi'])(
    'a total keeps its date on a server in %s',
    async (zone, { server, survey, onTestFinished }) => {
      vi.stubEnv('TZ', zone);
      onTestFinished(() => void vi.unstubAllEnvs());
      await survey.uploadLandings([buildLanding(DATE, 5)]);
      await runDailyJob(server, DATE);
      expect(await readDays(survey)).toEqual([[DATE, 1, 5]]);
    },
  );

  test('a possible duplicate counts', async ({ server, survey }) => {
    await survey.uploadLandings([buildLanding(DATE, 5), buildLanding(DATE, 5)]);
    await runDailyJob(server, DATE);
    expect(await readDays(survey)).toEqual([[DATE, 2, 10]]);
  });

  test("leaves out another organisation's landings", async ({ server, survey }) => {
    const otherSurvey = await createSurvey(await registerOrganisation(server.url));
    await otherSurvey.uploadLandings([buildLanding(DATE, 7)]);
    await survey.uploadLandings([buildLanding(DATE, 5)]);
    await runDailyJob(server, DATE);
    expect(await readDays(survey)).toEqual([[DATE, 1, 5]]);
  });
});

describe('changed days', () => {
  test("today's landings wait for the next run", async ({ server, survey }) => {
    await survey.uploadLandings([buildLanding(DATE, 5, { time: '00:20' })]);
    await runDailyJob(server, '2024-03-09');
    expect(await readDays(survey)).toEqual([]);
    await runDailyJob(server, DATE);
    expect(await readDays(survey)).toEqual([[DATE, 1, 5]]);
  });

  test('an upload 40 days late recomputes its own day', async ({ server, survey }) => {
    await survey.uploadLandings([buildLanding(DATE, 5)]);
    await runDailyJob(server, '2024-04-18');
    await survey.uploadLandings([buildLanding(DATE, 2)]);
    await runDailyJob(server, '2024-04-19');
    expect(await readDays(survey)).toEqual([[DATE, 2, 7]]);
  });

  test.for([
    [
      'a correction',
      'PATCH',
      { reason: 'Typo', lines: [{ values: { weight: 21 } }] },
      [[DATE, 1, 21]],
    ],
    ['an exclusion', 'PATCH', { reason: 'Training', excluded: true }, []],
    ['a withdrawal', 'DELETE', undefined, []],
  ] as const)(
    'totals follow %s at the next run',
    async ([, method, body, expected], { server, survey }) => {
      const [upload] = await survey.uploadLandings([buildLanding(DATE, 12)]);
      await runDailyJob(server, DATE);
      await survey.admin.fetchBody(method, `/records/${upload!.id}`, body);
      await runDailyJob(server, DATE);
      expect(await readDays(survey)).toEqual(expected);
    },
  );

  test('two servers that run at once count each landing once', async ({ server, survey }) => {
    await survey.uploadLandings([buildLanding(DATE, 5)]);
    await Promise.all([runDailyJob(server, DATE), runDailyJob(server, DATE)]);
    expect((await survey.readReport()).total).toMatchObject({ tripCount: 1, weightKg: 5 });
  });

  test('misses no upload that commits while the job runs', async ({ server, survey }) => {
    await runDailyJob(server, DATE);
    await survey.uploadLandings([buildLanding(DATE, 5)]);
    // The job locks this row after it has summed the day, and an upload does not.
    const blocker = await server.database.pool.connect();
    await blocker.query('BEGIN; SELECT FROM organisations FOR NO KEY UPDATE');
    const job = runDailyJob(server, DATE);
    const waitingLocks = `SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
    await expect
      .poll(async () => (await blocker.query(waitingLocks)).rowCount, { timeout: 30_000 })
      .toBe(1);
    await survey.uploadLandings([{ date: DATE, lines: [] }]);
    await blocker.query('COMMIT');
    blocker.release();
    await job;

    await runDailyJob(server, DATE);
    expect(await readDays(survey)).toEqual([[DATE, 2, 5]]);
  });
});

describe('GET /aggregates', () => {
  test.for(['from=2024-03-09&to=2024-03-10', 'lastDays=3&to=2024-03-10'])(
    'includes both end dates of %s',
    async (query, { server, survey }) => {
      const dates = ['2024-03-08', '2024-03-09', DATE, '2024-03-11'];
      await survey.uploadLandings(dates.map((date) => buildLanding(date, 1)));
      await runDailyJob(server, '2024-03-11');
      expect((await readDays(survey, query)).map(([date]) => date)).toEqual(['2024-03-09', DATE]);
    },
  );

  test.for(['from=2024-02-31', 'from=0000-01-01', 'from=2024-03-02&to=2024-03-01'])(
    'refuses %s',
    async (query, { survey }) => {
      expect(await survey.admin.sendRequest('GET', `/aggregates?${query}`)).toMatchObject({
        status: 400,
      });
    },
  );
});
