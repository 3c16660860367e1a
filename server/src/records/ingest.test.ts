import { randomUUID } from 'node:crypto';
import { createServerReset } from '@catch/dev/testing/server-reset';
import type { Taxon } from '@catch/domain/api/species';
import { MAX_BATCH_SIZE } from '@catch/domain/api/sync';
import { MAX_INDIVIDUALS } from '@catch/domain/records/validate-record';
import { enrolMonitor, registerOrganisation } from '@catch/dev/testing/api-session';
import { createRecordFixture } from '@catch/dev/testing/record-fixture';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { lockAuthor, saveWithdrawals } from './record-store';
import { appendRevision } from './revision-log';
import { MAX_ANSWER_SETS } from './batch-limits';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2027-03-20T09:00:00Z');
const fixture = await createRecordFixture(await registerOrganisation(server.url), server.clock);
beforeEach(await createServerReset(server));

describe('a valid upload', () => {
  it('is stored unaltered and answered with a bare receipt', async () => {
    const upload = fixture.buildUpload({ gpsStatus: 'ok', lat: -4.428612345678901, lon: 39.5 });
    expect(await fixture.sendRecord(upload)).toEqual({ id: upload.id, status: 'sent' });
    expect(await fixture.readRecord(upload.id)).toMatchObject({
      ...upload,
      flags: [],
      history: [],
    });
  });

  it('takes its author from the token', async () => {
    const upload = { ...fixture.buildUpload(), memberId: fixture.admin.member.id };
    await fixture.sendRecord(upload);
    expect((await fixture.readRecord(upload.id)).memberId).toBe(fixture.monitor.member.id);
  });

  it('in the flat shape becomes a record of one line', async () => {
    const values = { fishers: 2, species: fixture.species.id, weight: 4.5 };
    const { id } = await fixture.storeRecord({ values, lines: undefined });
    const record = await fixture.readRecord(id);
    expect([record.values, record.lines]).toEqual([{ fishers: 2 }, fixture.buildLines(4.5)]);
  });

  it('may use null for what is unanswered', async () => {
    const upload = { ...fixture.buildUpload(), lat: null, values: { fishers: 0, note: null } };
    await fixture.sendRecord(upload);
    expect((await fixture.readRecord(upload.id)).values).toEqual({ fishers: 0 });
  });

  it('with upper-case ids is the same record, and its receipt keeps their case', async () => {
    const upload = fixture.buildUpload();
    const id = upload.id.toUpperCase();
    const upperCaseUpload = { ...upload, id, configId: upload.configId.toUpperCase() };
    expect(await fixture.sendRecord(upperCaseUpload)).toEqual({ id, status: 'sent' });
    await fixture.sendRecord(upload);
    expect(await fixture.listIds()).toEqual([upload.id]);
  });

  it('has the GPS status low if its accuracy is above 100 m', async () => {
    const { id } = await fixture.storeRecord({
      gpsStatus: 'ok',
      lat: 0,
      lon: 0,
      gpsAccuracyM: 101,
    });
    expect((await fixture.readRecord(id)).gpsStatus).toBe('low');
  });

  it('is accepted after its form version and site are retired', async () => {
    await fixture.admin.fetchBody('POST', '/config', {
      fields: [{ key: 'skipper', type: 'text' }],
    });
    await fixture.admin.fetchBody('PATCH', `/sites/${fixture.site.id}`, { active: false });
    expect(await fixture.sendRecord(fixture.buildUpload())).toMatchObject({ status: 'sent' });
  });

  it("adds a species that only the taxonomy knows to the organisation's list", async () => {
    const [snoek] = await fixture.monitor.fetchBody<Taxon[]>(
      'GET',
      '/species/search?name=Thyrsites atun',
    );
    const id = String(snoek?.valid_AphiaID);
    const listSpecies = () => fixture.monitor.fetchBody('GET', '/species');
    expect(await listSpecies()).not.toContainEqual(expect.objectContaining({ id }));
    await fixture.storeRecord({ lines: [{ values: { species: id } }] });
    expect(await listSpecies()).toContainEqual(expect.objectContaining({ id }));
  });

  it('is accepted unflagged 40 days after it was saved', async () => {
    const { id } = await fixture.storeRecord({ occurredAt: '2027-02-08T09:00:00.000Z' });
    expect((await fixture.readRecord(id)).flags).toEqual([]);
  });
});

describe('a bad record', () => {
  const futureInstant = '2027-03-23T09:00:00Z';

  it.each<[string, object, string]>([
    ['a missing answer', { values: {} }, 'required'],
    ['a number as text', { values: { fishers: '2' } }, 'wrong_type'],
    ['a number out of range', { values: { fishers: 501 } }, 'out_of_range'],
    ['a NUL in its text', { values: { fishers: 1, note: 'a\0' } }, 'invalid_text'],
    ['a NUL in a key', { values: { fishers: 1, 'a\0': 1 } }, 'unknown_field'],
    ['a nested answer', { values: { fishers: { count: 1 } } }, 'malformed'],
    ['an unknown species', { lines: [{ values: { species: '99999999999' } }] }, 'unknown_species'],
    ['an unknown form', { configId: randomUUID() }, 'unknown_config'],
    ['an unknown site', { landingSiteId: randomUUID() }, 'unknown_site'],
    ['an id that is no UUID', { id: 'seven' }, 'malformed'],
    ['too many lines', { lines: Array(MAX_ANSWER_SETS).fill({ values: {} }) }, 'too_many_lines'],
    ['a null line', { lines: [null] }, 'malformed'],
    ['31 February', { occurredAt: '2027-02-31T00:00:00Z' }, 'malformed'],
    ['a leap second', { updatedAt: '2016-12-31T23:59:60Z' }, 'malformed'],
    ['the year 0', { updatedAt: '0000-01-01T00:00:00Z' }, 'malformed'],
    ['a fix without coordinates', { gpsStatus: 'ok' }, 'malformed'],
    ['coordinates without a fix', { lat: -4, lon: 39 }, 'malformed'],
    ['a time long before its capture', { occurredAt: '1922-05-01T00:00:00Z' }, 'time_too_old'],
    ['a fast clock', { occurredAt: futureInstant, capturedAt: futureInstant }, 'clock_ahead'],
  ])('with %s is rejected alone', async (_description, overrides, code) => {
    const validUpload = fixture.buildUpload();
    const records = [{ ...fixture.buildUpload(), ...overrides }, validUpload];
    expect((await fixture.sendBatch({ records })).results).toMatchObject([
      { status: 'rejected', code, reason: expect.any(String) },
      { status: 'sent' },
    ]);
    expect(await fixture.listIds()).toEqual([validUpload.id]);
  });

  it('that is not an object is rejected alone', async () => {
    const { results } = await fixture.sendBatch({ records: [null, 7, fixture.buildUpload()] });
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'sent']);
  });

  it('names the field and line at fault', async () => {
    const upload = fixture.buildUpload({ lines: fixture.buildLines(1, 6000) });
    expect(await fixture.sendRecord(upload)).toMatchObject({
      reason: 'Line 2: "weight" must be between 0 and 5000.',
      field: 'weight',
      lineIndex: 1,
      params: { min: 0, max: 5000 },
    });
  });

  it("with another member's id is rejected without revealing their record", async () => {
    const upload = await fixture.storeRecord({}, fixture.admin);
    const receipt = await fixture.sendRecord(fixture.buildEdit(upload, 21));
    expect([receipt?.code, receipt?.record]).toEqual(['id_conflict', undefined]);
    expect((await fixture.readRecord(upload.id)).lines).toEqual(upload.lines);
  });
});

describe('a batch', () => {
  it('retried concurrently stores each record once, unflagged', async () => {
    const records = Array.from({ length: 50 }, () => fixture.buildUpload());
    const replies = await Promise.all([1, 2, 3, 4].map(() => fixture.sendBatch({ records })));
    const receipts = records.map(({ id }) => ({ id, status: 'sent' }));
    for (const reply of replies) expect(reply.results).toEqual(receipts);
    expect(await fixture.listIds('needsReview=false')).toHaveLength(50);
  });

  it('sent by two members at once is acknowledged to only one', async () => {
    const otherMonitor = await enrolMonitor(fixture.admin, 'Baraka');
    const records = Array.from({ length: 50 }, () => fixture.buildUpload());
    const replies = await Promise.all([
      fixture.sendBatch({ records }),
      fixture.sendBatch({ records: [...records].reverse() }, otherMonitor),
    ]);
    const receipts = replies.flatMap((reply) => reply.results);
    expect(receipts.filter(({ status }) => status === 'sent')).toHaveLength(50);
  });

  it('that holds two versions of a record keeps the newer', async () => {
    const upload = fixture.buildUpload();
    const records = [upload, fixture.buildEdit(upload, 21), upload];
    const { results } = await fixture.sendBatch({ records });
    expect(results.map(({ status }) => status)).toEqual(['sent', 'sent', 'sent']);
    expect((await fixture.readRecord(upload.id)).lines).toEqual(fixture.buildLines(21));
  });

  it('with too many individuals in all is refused with 413', async () => {
    const individuals = Array.from({ length: MAX_INDIVIDUALS }, () => ({}));
    const records = Array.from({ length: MAX_ANSWER_SETS / MAX_INDIVIDUALS }, () =>
      fixture.buildUpload({ lines: [{ values: { species: fixture.species.id }, individuals }] }),
    );
    const response = await fixture.monitor.sendRequest('POST', '/records:batch', { records });
    expect(response.status).toBe(413);
  });

  it('past the size limit is refused with 413, so that the device halves it', async () => {
    const records = Array.from({ length: MAX_BATCH_SIZE + 1 }, () => ({}));
    const response = await fixture.monitor.sendRequest('POST', '/records:batch', { records });
    expect(response.status).toBe(413);
  });
});

it('applies a withdrawal that commits between the read and the write of its upload', async () => {
  const { queries, pool } = server.database;
  const { member, organisation } = fixture.monitor;
  const author = { orgId: organisation.id, memberId: member.id, utcOffsetMinutes: 0 };
  const upload = fixture.buildUpload();
  async function countBlockedWriters() {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
    );
    return rowCount;
  }

  const { receipt } = await queries.transaction().execute(async (transaction) => {
    await lockAuthor(transaction, author);
    const pendingReceipt = fixture.sendRecord(upload);
    await expect.poll(countBlockedWriters, { timeout: 10_000 }).toBe(1);
    await saveWithdrawals(transaction, author, [upload.id], []);
    await appendRevision(transaction, author, undefined);
    return { receipt: pendingReceipt };
  });
  await receipt;
  expect(await fixture.readRecord(upload.id)).toMatchObject({ flags: ['withdrawn'] });
});
