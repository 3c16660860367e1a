import { createServerReset } from '@catch/dev/testing/server-reset';
import type { RecordPage } from '@catch/domain/api/records';
import type { TeamActivity } from '@catch/domain/api/team';
import type { RecordUpload } from '@catch/domain/records/record';
import { enrolMonitor, registerOrganisation } from '@catch/dev/testing/api-session';
import { createRecordFixture } from '@catch/dev/testing/record-fixture';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2027-03-20T09:00:00Z');
const fixture = await createRecordFixture(await registerOrganisation(server.url), server.clock);
beforeEach(await createServerReset(server));

async function findListedRecord(id: string) {
  const { records } = await fixture.admin.fetchBody<RecordPage>('GET', '/records');
  return records.find((record) => record.id === id);
}

async function readWithoutHistory(id: string) {
  return { ...(await fixture.readRecord(id)), history: undefined };
}

describe('GET /records', () => {
  it('lists the newest first', async () => {
    const older = await fixture.storeRecord();
    const newer = await fixture.storeRecord();
    expect(await fixture.listIds()).toEqual([newer.id, older.id]);
  });

  it.each<[string, Partial<RecordUpload>]>([
    ['no position', {}],
    ['a position', { gpsStatus: 'ok', lat: -4.6, lon: 1e-7, gpsAccuracyM: 12.5 }],
    ['a flag', { unusual: true }],
    ['text that needs escaping', { values: { fishers: 2, note: '"},\\\n\u2028 ñ 🐟' } }],
  ])('lists a record with %s as GET /records/:id returns it', async (_name, overrides) => {
    const { id } = await fixture.storeRecord(overrides);
    expect(await findListedRecord(id)).toEqual(await readWithoutHistory(id));
  });

  it('lists a reported record as GET /records/:id returns it', async () => {
    const { id } = await fixture.storeRecord();
    await fixture.sendBatch({ reports: [fixture.buildReport(id)] });
    expect(await findListedRecord(id)).toEqual(await readWithoutHistory(id));
  });

  it('lists a possible duplicate as GET /records/:id returns it', async () => {
    const original = await fixture.storeRecord();
    const { id } = await fixture.storeRecord({ occurredAt: original.occurredAt });
    const listedRecord = await findListedRecord(id);
    expect(listedRecord?.duplicatedRecord?.id).toBe(original.id);
    expect(listedRecord).toEqual(await readWithoutHistory(id));
  });

  it('pages through records of the same instant without a gap or a repeat', async () => {
    const occurredAt = '2027-03-19T06:00:00.000Z';
    const records = Array.from({ length: 4 }, () => fixture.buildUpload({ occurredAt }));
    await fixture.sendBatch({ records });
    const readPage = (query: string) =>
      fixture.admin.fetchBody<RecordPage>('GET', `/records?limit=2${query}`);
    const firstPage = await readPage('');
    const lastPage = await readPage(`&cursor=${firstPage.nextCursor}`);
    const ids = [...firstPage.records, ...lastPage.records].map(({ id }) => id);
    expect(ids.sort()).toEqual(records.map(({ id }) => id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it("filters by the organisation's local dates, both included", async () => {
    await fixture.storeRecord({ occurredAt: '2027-03-09T23:59:59.999+03:00' });
    const first = await fixture.storeRecord({ occurredAt: '2027-03-10T00:00:00+03:00' });
    const last = await fixture.storeRecord({ occurredAt: '2027-03-11T23:59:59.999+03:00' });
    await fixture.storeRecord({ occurredAt: '2027-03-12T00:00:00+03:00' });
    expect(await fixture.listIds('from=2027-03-10&to=2027-03-11')).toEqual([last.id, first.id]);
  });

  it.each(['siteId', 'speciesId', 'memberId'] as const)('filters by %s', async (filter) => {
    const ids = {
      siteId: (await fixture.addSite('South beach')).id,
      speciesId: (await fixture.addSpecies('Creek mix')).id,
      memberId: fixture.admin.member.id,
    };
    const lines = [...fixture.buildLines(1), { values: { species: ids.speciesId } }];
    const { id } = await fixture.storeRecord({ landingSiteId: ids.siteId, lines }, fixture.admin);
    await fixture.storeRecord();
    expect(await fixture.listIds(`${filter}=${ids[filter]}`)).toEqual([id]);
  });

  it("shows a monitor nothing of another member's records", async () => {
    const { id } = await fixture.storeRecord({}, fixture.admin);
    const listPath = `/records?memberId=${fixture.admin.member.id}`;
    expect(await fixture.monitor.fetchBody('GET', listPath)).toMatchObject({ records: [] });
    expect((await fixture.monitor.sendRequest('GET', `/records/${id}`)).status).toBe(404);
  });

  it.each([
    'limit=251',
    'cursor=x',
    `cursor=1_${'-'.repeat(36)}`,
    'cursor=-999999999999999_00000000-0000-0000-0000-000000000000',
    'from=0000-01-01',
    'speciesId=%00',
  ])('refuses %s with 400', async (query) => {
    expect((await fixture.admin.sendRequest('GET', `/records?${query}`)).status).toBe(400);
  });
});

describe('GET /team', () => {
  const readTeam = async () =>
    (await fixture.admin.fetchBody<TeamActivity>('GET', '/team?month=2027-02')).members;

  it('counts records and days worked in the local month', async () => {
    const localTimes = ['01-31T23:59', '02-01T00:00', '02-01T09:00', '02-28T23:59', '03-01T00:00'];
    for (const time of localTimes)
      await fixture.storeRecord({ occurredAt: `2027-${time}:00+03:00` });
    expect(await readTeam()).toMatchObject([
      { displayName: 'Amina', daysWorked: 2, recordCount: 3 },
    ]);
  });

  it('counts neither withdrawn nor excluded records', async () => {
    const withdrawn = await fixture.storeRecord({ occurredAt: '2027-02-10T06:00:00Z' });
    const excluded = await fixture.storeRecord({ occurredAt: '2027-02-11T06:00:00Z' });
    await fixture.sendBatch({ withdrawals: [withdrawn.id] });
    await fixture.correctRecord(excluded.id, { excluded: true });
    expect(await readTeam()).toMatchObject([{ daysWorked: 0, recordCount: 0 }]);
  });

  it('marks a monitor whose devices have made no request for 7 days', async () => {
    const { member } = await enrolMonitor(fixture.admin, 'Baraka');
    await server.database.queries
      .updateTable('sessions')
      .set({ lastUsedAt: '2027-03-12T09:00:00Z' })
      .where('accountId', '=', member.authUid)
      .execute();
    expect(await readTeam()).toMatchObject([
      { displayName: 'Amina', isSilent: false },
      { displayName: 'Baraka', isSilent: true, lastSeenAt: '2027-03-12T09:00:00.000Z' },
    ]);
  });
});

it("pages through a species' records across many years, newest first", async () => {
  const expectedIds: string[] = [];
  for (const year of [2026, 2025, 2025, 2022, 2019, 2018, 2018]) {
    const occurredAt = `${year}-06-${20 - expectedIds.length}T09:00:00Z`;
    expectedIds.push((await fixture.storeRecord({ occurredAt })).id);
  }
  const ids: string[] = [];
  const query = new URLSearchParams({ speciesId: fixture.species.id, limit: '2' });
  while (ids.length < expectedIds.length) {
    const page = await fixture.admin.fetchBody<RecordPage>('GET', `/records?${query}`);
    ids.push(...page.records.map(({ id }) => id));
    query.set('cursor', String(page.nextCursor));
  }
  expect(ids).toEqual(expectedIds);
});
