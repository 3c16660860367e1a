/** The bounds and results that devices download at sync. */
import { enrolMonitor, type ApiSession } from '@catch/dev/testing/api-session';
import {
  buildLanding,
  repeatLanding,
  runDailyJob,
  type Landing,
  type Survey,
} from '@catch/dev/testing/survey';
import { test } from '@catch/dev/testing/survey-test';
import type { TestServer } from '@catch/dev/testing/test-server';
import type { SiteResults } from '@catch/domain/api/summary';
import type { SyncManifest } from '@catch/domain/api/sync';
import { createEmptyBounds } from '@catch/domain/plausibility/learn-bounds';
import { addDays } from '@catch/domain/time';
import { describe, expect } from 'vitest';
import { STABLE_BOUNDS_LIFETIME_DAYS, STABLE_HISTORY_COUNT } from './bounds';

const DATE = '2024-03-10';
const TEN_LANDINGS = repeatLanding(10, buildLanding(DATE, 2));

const readRevisions = async (session: ApiSession) =>
  (await session.fetchBody<SyncManifest>('GET', '/sync')).revisions;
const shareResults = ({ admin }: Survey) =>
  admin.fetchBody('PATCH', '/organisation', { sharesResults: true });

async function computeResults(
  server: TestServer,
  survey: Survey,
  landings: Landing[],
  author: ApiSession = survey.admin,
) {
  await shareResults(survey);
  await survey.uploadLandings(landings, author);
  await runDailyJob(server, DATE);
  return author.fetchBody<SiteResults>('GET', '/results');
}

describe('bounds', () => {
  test("a monitor receives those of the organisation's history", async ({ server, survey }) => {
    await survey.uploadLandings(TEN_LANDINGS);
    await runDailyJob(server, DATE);
    const monitor = await enrolMonitor(survey.admin);
    expect(await monitor.fetchBody('GET', '/bounds')).toMatchObject({
      sites: {
        [survey.siteIds['North beach']!]: {
          species: { [survey.speciesIds.Octopus!]: { unitWeight: [0.1, 6] } },
        },
      },
    });
  });

  test('an excluded record is not history', async ({ server, survey }) => {
    const [upload] = await survey.uploadLandings(TEN_LANDINGS);
    await survey.admin.fetchBody('PATCH', `/records/${upload!.id}`, {
      reason: 'Training',
      excluded: true,
    });
    await runDailyJob(server, DATE);
    expect(await survey.admin.fetchBody('GET', '/bounds')).toEqual(createEmptyBounds());
  });

  test('the revision changes only with the bounds', async ({ server, survey }) => {
    const revisions = [(await readRevisions(survey.admin)).bounds];
    for (const landings of [TEN_LANDINGS, TEN_LANDINGS]) {
      await survey.uploadLandings(landings);
      await runDailyJob(server, DATE);
      revisions.push((await readRevisions(survey.admin)).bounds);
    }
    expect(revisions[1]).not.toBe(revisions[0]);
    expect(revisions[2]).toBe(revisions[1]);
  });

  test('those of a long history change only once they expire', async ({ server, survey }) => {
    async function readRevisionAfter(dayCount: number, landings: Landing[]) {
      await survey.uploadLandings(landings);
      await runDailyJob(server, addDays(DATE, dayCount));
      return (await readRevisions(survey.admin)).bounds;
    }
    const history = repeatLanding(STABLE_HISTORY_COUNT, buildLanding(DATE, 2));
    const heavyLandings = repeatLanding(STABLE_HISTORY_COUNT, buildLanding(DATE, 50));

    const revision = await readRevisionAfter(0, history);
    expect(await readRevisionAfter(STABLE_BOUNDS_LIFETIME_DAYS - 1, heavyLandings)).toBe(revision);
    expect(await readRevisionAfter(STABLE_BOUNDS_LIFETIME_DAYS, TEN_LANDINGS)).not.toBe(revision);
  });
});

describe('results', () => {
  test('the revision ignores the totals while they are not shared', async ({ server, survey }) => {
    await survey.uploadLandings(TEN_LANDINGS);
    const before = await readRevisions(survey.admin);
    await runDailyJob(server, DATE);
    expect((await readRevisions(survey.admin)).results).toBe(before.results);
  });

  test('are empty until the admin shares them', async ({ server, survey }) => {
    await survey.uploadLandings(TEN_LANDINGS);
    await runDailyJob(server, DATE);
    expect(await survey.admin.fetchBody('GET', '/results')).toEqual({ asOf: null, sites: [] });
  });

  test('the revision changes when sharing is switched', async ({ survey }) => {
    const before = await readRevisions(survey.admin);
    await shareResults(survey);
    expect((await readRevisions(survey.admin)).results).not.toBe(before.results);
  });

  test('the revision changes with the totals', async ({ server, survey }) => {
    await shareResults(survey);
    await survey.uploadLandings(TEN_LANDINGS);
    const before = await readRevisions(survey.admin);
    await runDailyJob(server, DATE);
    expect((await readRevisions(survey.admin)).results).not.toBe(before.results);
  });

  test("cover everyone's landings, but only at the caller's sites", async ({ server, survey }) => {
    await survey.uploadLandings([
      ...TEN_LANDINGS,
      ...repeatLanding(9, buildLanding(DATE, 4, { site: 'Creek' })),
    ]);
    const monitor = await enrolMonitor(survey.admin);
    const { sites } = await computeResults(
      server,
      survey,
      [buildLanding(DATE, 14, { site: 'Creek' })],
      monitor,
    );
    expect(sites.map(({ landingSiteId, groups }) => [landingSiteId, groups[0]?.months])).toEqual([
      [survey.siteIds.Creek, [{ month: '2024-03', kgPerFisherTrip: 5, tripCount: 10 }]],
    ]);
  });

  test('leave out a month and a species of nine landings', async ({ server, survey }) => {
    const tunaLandings = repeatLanding(9, {
      date: '2024-02-10',
      fishers: 1,
      lines: [{ species: 'Tuna', weight: 50 }],
    });
    const { sites } = await computeResults(server, survey, [...TEN_LANDINGS, ...tunaLandings]);
    const expected = {
      months: [{ month: '2024-03' }],
      species: [{ speciesId: survey.speciesIds.Octopus, weightKg: 20 }],
    };
    expect(sites[0]?.groups).toMatchObject([
      { group: null, ...expected },
      { group: 'octopus', ...expected },
    ]);
  });

  test("a group's rate adds its species and divides by the fishers of all trips", async ({
    server,
    survey,
  }) => {
    const lines = [
      { species: 'Rabbitfish', weight: 2 },
      { species: 'Spinefoot', weight: 1 },
    ];
    const { sites } = await computeResults(server, survey, [
      ...TEN_LANDINGS,
      ...repeatLanding(10, { date: DATE, fishers: 1, lines }),
    ]);
    expect(sites[0]?.groups.find(({ group }) => group === 'rabbitfish')?.months).toEqual([
      { month: '2024-03', kgPerFisherTrip: 1.5, tripCount: 20 },
    ]);
  });
});
