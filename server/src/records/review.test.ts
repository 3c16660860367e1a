import { randomUUID } from 'node:crypto';
import { createServerReset } from '@catch/dev/testing/server-reset';
import type { RecordChanges } from '@catch/domain/api/sync';
import { MAX_QUEUE_COUNT } from '@catch/domain/records/record';
import { registerOrganisation } from '@catch/dev/testing/api-session';
import { createRecordFixture } from '@catch/dev/testing/record-fixture';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2027-03-20T09:00:00Z');
const fixture = await createRecordFixture(await registerOrganisation(server.url), server.clock);
beforeEach(await createServerReset(server));

describe('a correction', () => {
  it('records who changed what, and why', async () => {
    const { id } = await fixture.storeRecord({ unusual: true });
    const { body } = await fixture.correctRecord(id, { values: { fishers: 5 }, reason: 'Asked' });
    expect(body).toMatchObject({
      values: { fishers: 5 },
      corrected: true,
      needsReview: false,
      history: [
        {
          action: 'corrected',
          actorId: fixture.admin.member.id,
          reason: 'Asked',
          before: { values: { fishers: 2 } },
          after: { values: { fishers: 5 } },
        },
      ],
    });
  });

  it('in the flat shape replaces the only line', async () => {
    const { id } = await fixture.storeRecord();
    const values = { fishers: 2, species: fixture.species.id, weight: 4.5 };
    await fixture.correctRecord(id, { values });
    expect((await fixture.readRecord(id)).lines).toEqual(fixture.buildLines(4.5));
  });

  it('in the flat shape is refused for a record of several lines', async () => {
    const lines = [...fixture.buildLines(1), ...fixture.buildLines(2)];
    const { id } = await fixture.storeRecord({ lines });
    const values = { fishers: 2, species: fixture.species.id, weight: 4.5 };
    expect((await fixture.correctRecord(id, { values })).status).toBe(422);
  });

  it("is validated against the record's own form version", async () => {
    const { id } = await fixture.storeRecord();
    await fixture.admin.fetchBody('POST', '/config', {
      fields: [{ key: 'skipper', type: 'text' }],
    });
    expect(
      await fixture.correctRecord(id, { values: { fishers: 2, skipper: 'Juma' } }),
    ).toMatchObject({
      status: 422,
      body: { code: 'record_invalid', field: 'skipper' },
    });
  });

  it('does not overwrite a change that the admin has not seen', async () => {
    const upload = await fixture.storeRecord();
    await fixture.sendRecord(fixture.buildEdit(upload, 21));
    expect((await fixture.correctRecord(upload.id, { lines: [], basedOn: 0 })).status).toBe(409);
    expect((await fixture.readRecord(upload.id)).lines).toEqual(fixture.buildLines(21));
  });

  it('succeeds only once among concurrent ones of the same version', async () => {
    const { id } = await fixture.storeRecord();
    const responses = await Promise.all(
      [3, 4, 5].map((fishers) => fixture.correctRecord(id, { values: { fishers }, basedOn: 0 })),
    );
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('that is repeated enters the history once', async () => {
    const { id } = await fixture.storeRecord();
    const correction = { lines: fixture.buildLines(15), excluded: true };
    await fixture.correctRecord(id, correction);
    await fixture.correctRecord(id, correction);
    expect(await fixture.listActions(id)).toEqual(['corrected', 'excluded']);
  });

  it('of the time marks both the old and the new local day as changed', async () => {
    const { id } = await fixture.storeRecord({ occurredAt: '2027-03-09T21:30:00.000Z' });
    await server.database.queries.deleteFrom('changedDays').execute();
    await fixture.correctRecord(id, { occurredAt: '2027-03-12T06:00:00+03:00' });
    const days = await server.database.queries.selectFrom('changedDays').selectAll().execute();
    expect(days.map((day) => day.localDate).sort()).toEqual(['2027-03-10', '2027-03-12']);
  });

  it('cannot move a record into the future', async () => {
    const { id } = await fixture.storeRecord();
    const response = await fixture.correctRecord(id, { occurredAt: '2027-04-01T00:00:00Z' });
    expect(response.body).toMatchObject({ status: 422, field: 'occurredAt' });
  });

  it('advances change_xid, which the feed reads', async () => {
    const { id } = await fixture.storeRecord();
    const query = server.database.queries.selectFrom('records').selectAll().where('id', '=', id);
    const before = await query.executeTakeFirstOrThrow();
    await fixture.correctRecord(id, { excluded: true });
    const after = await query.executeTakeFirstOrThrow();
    expect(Number(after.changeXid)).toBeGreaterThan(Number(before.changeXid));
  });

  it("cannot reach another organisation's record", async () => {
    const { id } = await fixture.storeRecord();
    const otherAdmin = await registerOrganisation(server.url);
    const correction = { reason: 'Checked', excluded: true };
    expect((await otherAdmin.sendRequest('PATCH', `/records/${id}`, correction)).status).toBe(404);
  });
});

it('counts the queue up to a limit', async () => {
  for (const length of [MAX_QUEUE_COUNT / 2, MAX_QUEUE_COUNT / 2, 1]) {
    const records = Array.from({ length }, () => fixture.buildUpload({ unusual: true }));
    await fixture.sendBatch({ records });
  }
  const counts = await fixture.admin.fetchBody('GET', '/review');
  expect(counts).toEqual({ queueCount: MAX_QUEUE_COUNT, heldCount: 0 });
});

describe('a bulk decision', () => {
  async function storeFlaggedRecords() {
    const first = await fixture.storeRecord({ unusual: true });
    const second = await fixture.storeRecord({ unusual: true }, fixture.admin);
    return [{ id: first.id }, { id: second.id }] as const;
  }

  it('to keep empties the queue and leaves the flags', async () => {
    const { body } = await fixture.reviewRecords('keep', [...(await storeFlaggedRecords())]);
    expect(body).toMatchObject({ queueCount: 0 });
    expect(await fixture.listIds('flag=unusual&excluded=false')).toHaveLength(2);
  });

  it('to exclude covers the records of several members', async () => {
    await fixture.reviewRecords('exclude', [...(await storeFlaggedRecords())]);
    expect(await fixture.listIds('excluded=true')).toHaveLength(2);
  });

  it('to restore undoes an exclusion', async () => {
    const { id } = await fixture.storeRecord();
    await fixture.reviewRecords('exclude', [{ id }]);
    await fixture.reviewRecords('restore', [{ id }]);
    expect(await fixture.listIds('excluded=false')).toEqual([id]);
  });

  it('changes nothing if one record has changed', async () => {
    const [first, second] = await storeFlaggedRecords();
    const response = await fixture.reviewRecords('exclude', [first, { ...second, basedOn: 3 }]);
    expect(response.body).toMatchObject({ status: 409, recordId: second.id });
    expect(await fixture.listIds('excluded=true')).toEqual([]);
  });

  it('changes nothing if one record does not exist', async () => {
    const [first] = await storeFlaggedRecords();
    const response = await fixture.reviewRecords('exclude', [first, { id: randomUUID() }]);
    expect(response.status).toBe(404);
    expect(await fixture.listIds('excluded=true')).toEqual([]);
  });
});

it("delivers the answer to a report in its author's next pull", async () => {
  const report = fixture.buildReport((await fixture.storeRecord()).id);
  const { revision } = await fixture.sendBatch({ reports: [report] });
  const path = `/records/${report.recordId}/reports/${report.id}`;
  await fixture.admin.fetchBody('PATCH', path, { answer: 'Fixed' });
  const pull = await fixture.monitor.fetchBody<RecordChanges>(
    'GET',
    `/sync/records?since=${revision}`,
  );
  expect(pull.records).toMatchObject([{ reports: [{ id: report.id, answer: 'Fixed' }] }]);
});
