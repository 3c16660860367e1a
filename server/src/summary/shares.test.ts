import { createApiSession, registerOrganisation } from '@catch/dev/testing/api-session';
import { buildLanding, repeatLanding, type Landing, type Survey } from '@catch/dev/testing/survey';
import { test } from '@catch/dev/testing/survey-test';
import type {
  CreatedReportShare,
  Report,
  ReportFilters,
  ReportShareRequest,
} from '@catch/domain/api/reports';
import { DAY_MS } from '@catch/domain/time';
import { describe, expect } from 'vitest';

const DATE = '2024-03-10';
const OTHER_SITE_ID = '00000000-0000-4000-8000-000000000001';

function buildLandings(count: number, overrides?: Partial<Landing>) {
  return repeatLanding(count, buildLanding(DATE, 2, overrides));
}

async function createLink({ admin }: Survey, filters: ReportFilters = {}) {
  const share = await admin.fetchBody<CreatedReportShare>('POST', '/report-shares', {
    name: 'Dr Mwangi',
    filters,
  });
  const token = share.url.split('/app/shared/')[1]!;
  const openLink = (extraBody = {}) =>
    createApiSession(admin.serverUrl).sendRequest<Report>('POST', '/shared-report', {
      token,
      ...extraBody,
    });
  return { ...share, token, openLink };
}

async function shareLandings(survey: Survey, landings: Landing[][], filters?: ReportFilters) {
  await survey.uploadLandings(landings.flat());
  const { openLink } = await createLink(survey, filters);
  return (await openLink()).body;
}

describe('a link', () => {
  test('opens without sign-in, and keeps its own filters', async ({ survey }) => {
    await survey.uploadLandings([
      ...buildLandings(10, { gear: 'Trap' }),
      ...buildLandings(12, { gear: 'Net' }),
    ]);
    const { openLink } = await createLink(survey, { gear: 'Trap' });
    const { body } = await openLink({ gear: 'Net', filters: { gear: 'Net' } });
    expect(body.total).toMatchObject({ tripCount: 10, weightKg: 20 });
  });

  test('stops working once revoked', async ({ survey }) => {
    const { id, openLink } = await createLink(survey);
    expect(await openLink()).toMatchObject({ status: 200 });
    await survey.admin.fetchBody('DELETE', `/report-shares/${id}`);
    expect(await openLink()).toMatchObject({ status: 404 });
  });

  test("cannot be revoked by another organisation's admin", async ({ server, survey }) => {
    const { id } = await createLink(survey);
    const otherAdmin = await registerOrganisation(server.url);
    expect(await otherAdmin.sendRequest('DELETE', `/report-shares/${id}`)).toMatchObject({
      status: 404,
    });
  });

  test.for([0, 10, -1])(
    'is not found when its token is cut at %d',
    async (endIndex, { survey }) => {
      const { token, openLink } = await createLink(survey);
      expect(await openLink({ token: token.slice(0, endIndex) })).toMatchObject({ status: 404 });
    },
  );

  test('is stored without its token', async ({ server, survey }) => {
    const { token } = await createLink(survey);
    const { rows } = await server.database.pool.query(
      'SELECT share::text FROM report_shares share',
    );
    expect(JSON.stringify(rows)).not.toContain(token.slice(-20));
  });

  test('never shows a later upload, which two readings would reveal', async ({
    server,
    survey,
  }) => {
    await survey.uploadLandings(buildLandings(10));
    const { openLink } = await createLink(survey);
    const { body: firstReading } = await openLink();
    await survey.uploadLandings(buildLandings(1));
    server.clock.advanceTime(DAY_MS);
    expect((await openLink()).body).toEqual(firstReading);
  });

  test('shows the figures of its creation, even if first opened later', async ({ survey }) => {
    await survey.uploadLandings(buildLandings(10));
    const { openLink } = await createLink(survey);
    await survey.uploadLandings(buildLandings(1));
    expect((await openLink()).body.total?.tripCount).toBe(10);
  });
});

describe('a second link', () => {
  const FIRST_FILTERS = { from: '2024-03-01', to: '2024-03-31', gear: 'Trap' };

  async function requestSecondLink(survey: Survey, request: Omit<ReportShareRequest, 'name'>) {
    await createLink(survey, { ...FIRST_FILTERS, landingSiteId: survey.siteIds.Creek });
    return survey.admin.sendRequest('POST', '/report-shares', { name: 'Ministry', ...request });
  }

  test.for([{}, FIRST_FILTERS, { from: '2024-03-31' }, { to: '2024-03-01' }, { speciesId: '1' }])(
    'is refused when its filters %j can match the same landing',
    async (filters, { survey }) => {
      expect(await requestSecondLink(survey, { filters })).toMatchObject({
        status: 409,
        body: { code: 'share_overlaps' },
      });
    },
  );

  test.for([
    { from: '2024-04-01' },
    { to: '2024-02-29' },
    { gear: 'Net' },
    { landingSiteId: OTHER_SITE_ID },
  ])('is created when its filters %j cannot', async (filters, { survey }) => {
    expect(await requestSecondLink(survey, { filters })).toMatchObject({ status: 201 });
  });

  test('is refused with the names of only the links that it overlaps', async ({ survey }) => {
    await requestSecondLink(survey, { filters: { gear: 'Net' } });
    const { body } = await survey.admin.sendRequest('POST', '/report-shares', {
      name: 'County office',
      filters: { from: '2024-04-01' },
    });
    expect(body).toMatchObject({ shareNames: ['Ministry'] });
  });

  test('is created when the admin allows the overlap', async ({ survey }) => {
    const response = await requestSecondLink(survey, { filters: {}, allowOverlap: true });
    expect(response).toMatchObject({ status: 201 });
  });
});

describe('a shared report', () => {
  test('shows nothing of nine landings', async ({ survey }) => {
    expect(await shareLandings(survey, [buildLandings(9)])).toMatchObject({
      total: null,
      byMonth: [],
      bySite: [],
      bySiteAndMonth: [],
      byGear: [],
      bySpecies: [],
      names: { sites: [], gears: [], species: [] },
    });
  });

  test('names no person and no position', async ({ survey }) => {
    const report = await shareLandings(survey, [
      buildLandings(10, { position: { lat: -4.4286, lon: 39.5115 } }),
    ]);
    const { id, displayName } = survey.admin.member;
    expect(JSON.stringify(report)).not.toMatch(
      new RegExp(`Mwangi|${id}|${displayName}|"lat"|4\\.4286`),
    );
  });

  test('hides a second site, so that a small one cannot be subtracted from the total', async ({
    survey,
  }) => {
    const { total, bySite } = await shareLandings(survey, [
      buildLandings(20),
      buildLandings(11, { site: 'South beach' }),
      buildLandings(3, { site: 'Creek' }),
    ]);
    expect([total, ...bySite].map((row) => row?.tripCount)).toEqual([34, 20]);
  });

  test('hides no further site when the small ones add up to ten landings', async ({ survey }) => {
    const { bySite } = await shareLandings(survey, [
      buildLandings(20),
      buildLandings(7, { site: 'South beach' }),
      buildLandings(3, { site: 'Creek' }),
    ]);
    expect(bySite.map((row) => row.tripCount)).toEqual([20]);
  });

  test('does not count the same five landings twice for two hidden species', async ({ survey }) => {
    const lines = [
      { species: 'Tuna', weight: 1 },
      { species: 'Spinefoot', weight: 1 },
    ];
    const { bySpecies } = await shareLandings(survey, [
      buildLandings(20),
      buildLandings(5, { lines }),
    ]);
    expect(bySpecies).toEqual([]);
  });

  test('counts only the landings that hold the filtered species', async ({ survey }) => {
    const landings = [
      buildLandings(20),
      buildLandings(1, { lines: [{ species: 'Tuna', weight: 80 }] }),
    ];
    const report = await shareLandings(survey, landings, { speciesId: survey.speciesIds.Tuna });
    expect(report).toMatchObject({ total: null, byMonth: [], bySpecies: [] });
  });

  test('hides a price and a rate that come from fewer than ten landings', async ({ survey }) => {
    const lines = [{ species: 'Octopus', weight: 2, price: 300 }];
    const { total } = await shareLandings(survey, [
      buildLandings(20),
      buildLandings(9, { hours: 4, lines }),
    ]);
    expect(total).toMatchObject({ value: null, pricePerKg: null, kgPerFisherHour: null });
  });

  test('rounds a rate to two significant digits and withholds its sums', async ({ survey }) => {
    const { total } = await shareLandings(survey, [buildLandings(10, { fishers: 3 })]);
    expect(total?.kgPerFisherTrip).toEqual({ value: 0.67, tripCount: 10 });
  });

  test('shows a rate of ten landings although one landing lies outside it', async ({ survey }) => {
    const { bySite } = await shareLandings(survey, [
      buildLandings(10, { fishers: 4 }),
      buildLandings(1, { fishers: undefined }),
    ]);
    expect(bySite[0]?.kgPerFisherTrip).toEqual({ value: 0.5, tripCount: 10 });
  });

  test('shows a rounded price although one landing is unpriced', async ({ survey }) => {
    const { bySpecies } = await shareLandings(survey, [
      buildLandings(10, { lines: [{ species: 'Octopus', weight: 2, price: 347 }] }),
      buildLandings(1, { lines: [{ species: 'Octopus', weight: 7 }] }),
    ]);
    expect(bySpecies[0]?.pricePerKg).toEqual({ value: 350, tripCount: 10 });
  });

  test('hides a length class that one landing fills', async ({ survey }) => {
    const { lengths } = await shareLandings(survey, [
      buildLandings(10, { lines: [{ species: 'Tuna', lengths: [40] }] }),
      buildLandings(1, { lines: [{ species: 'Tuna', lengths: Array<number>(30).fill(60) }] }),
    ]);
    expect(lengths[0]?.classes.map(({ lengthCm }) => lengthCm)).toEqual([40]);
  });
});
