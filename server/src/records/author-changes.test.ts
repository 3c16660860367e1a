import { randomUUID } from 'node:crypto';
import { registerOrganisation } from '@catch/dev/testing/api-session';
import { createRecordFixture } from '@catch/dev/testing/record-fixture';
import { createServerReset } from '@catch/dev/testing/server-reset';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2027-03-20T09:00:00Z');
const fixture = await createRecordFixture(await registerOrganisation(server.url), server.clock);
beforeEach(await createServerReset(server));

describe('an edit after a lost reply', () => {
  it('replaces the record and keeps the earlier version in its history', async () => {
    const upload = await fixture.storeRecord();
    await fixture.sendRecord(fixture.buildEdit(upload, 21));
    expect(await fixture.readRecord(upload.id)).toMatchObject({
      lines: fixture.buildLines(21),
      flags: ['amended'],
      history: [{ action: 'amended', actorName: 'Amina', before: { lines: upload.lines } }],
    });
  });

  it('is not undone by a delayed copy of the first upload', async () => {
    const upload = await fixture.storeRecord();
    await fixture.sendRecord(fixture.buildEdit(upload, 21));
    expect(await fixture.sendRecord(upload)).toMatchObject({
      status: 'sent',
      record: { lines: fixture.buildLines(21) },
    });
    expect(await fixture.listActions(upload.id)).toEqual(['amended']);
  });

  it('that is rejected comes back with the version that stands', async () => {
    const upload = await fixture.storeRecord();
    expect(await fixture.sendRecord(fixture.buildEdit(upload, 6000))).toMatchObject({
      status: 'rejected',
      record: { lines: upload.lines },
    });
  });
});

it('answers sent for a stored version that would now fail validation', async () => {
  const upload = await fixture.storeRecord({ occurredAt: '2027-03-20T09:09:00.000Z' });
  server.clock.setTime('2027-03-20T08:55:00Z');
  expect(await fixture.sendRecord(upload)).toEqual({ id: upload.id, status: 'sent' });
});

describe('a withdrawal', () => {
  it('hides the record from every list but that of withdrawn ones', async () => {
    const { id } = await fixture.storeRecord({ unusual: true });
    expect((await fixture.monitor.sendRequest('DELETE', `/records/${id}`)).status).toBe(204);
    expect(await fixture.listIds()).toEqual([]);
    expect(await fixture.listIds('flag=unusual')).toEqual([]);
    expect(await fixture.listIds('flag=withdrawn')).toEqual([id]);
  });

  it('holds when its upload arrives later, and the upload is kept', async () => {
    const upload = fixture.buildUpload();
    expect((await fixture.sendBatch({ withdrawals: [upload.id] })).withdrawn).toEqual([upload.id]);
    expect(await fixture.sendRecord(upload)).toMatchObject({ status: 'sent' });
    expect(await fixture.readRecord(upload.id)).toMatchObject({ ...upload, flags: ['withdrawn'] });
  });

  it('holds when it is concurrent with its upload', async () => {
    const uploads = Array.from({ length: 10 }, () => fixture.buildUpload());
    const batches = uploads.flatMap((upload) => [
      { records: [upload] },
      { withdrawals: [upload.id] },
    ]);
    await Promise.all(batches.map((batch) => fixture.sendBatch(batch)));
    expect(await fixture.listIds('flag=withdrawn')).toHaveLength(10);
  });

  it('holds when an edit arrives later', async () => {
    const upload = await fixture.storeRecord();
    await fixture.sendBatch({ withdrawals: [upload.id] });
    await fixture.sendRecord(fixture.buildEdit(upload, 21));
    expect(await fixture.readRecord(upload.id)).toMatchObject({
      lines: fixture.buildLines(21),
      flags: ['amended', 'withdrawn'],
    });
  });

  it("that is retried does not undo an admin's restore", async () => {
    const { id } = await fixture.storeRecord();
    await fixture.sendBatch({ withdrawals: [id, id] });
    await fixture.reviewRecords('restore', [{ id }]);
    await fixture.sendBatch({ withdrawals: [id] });
    expect(await fixture.listIds()).toEqual([id]);
    expect(await fixture.listActions(id)).toEqual(['withdrawn', 'restored']);
  });

  it("by another member, ahead of the upload, leaves the author's record alone", async () => {
    const upload = fixture.buildUpload();
    await fixture.sendBatch({ withdrawals: [upload.id] }, fixture.admin);
    await fixture.sendRecord(upload);
    expect(await fixture.listIds()).toEqual([upload.id]);
  });

  it("of another member's record is forbidden", async () => {
    const { id } = await fixture.storeRecord({}, fixture.admin);
    expect((await fixture.monitor.sendRequest('DELETE', `/records/${id}`)).status).toBe(403);
    await fixture.sendBatch({ withdrawals: [id] });
    expect(await fixture.listIds()).toEqual([id]);
  });
});

describe("after an admin's correction", () => {
  async function storeCorrectedRecord() {
    const upload = await fixture.storeRecord();
    await fixture.correctRecord(upload.id, { lines: fixture.buildLines(15) });
    return upload;
  }

  it('a retried upload enters the history once, and is answered with the correction', async () => {
    const edit = fixture.buildEdit(await storeCorrectedRecord(), 21);
    await fixture.sendRecord(edit);
    expect(await fixture.sendRecord(edit)).toMatchObject({
      status: 'sent',
      record: { corrected: true, lines: fixture.buildLines(15) },
    });
    expect(await fixture.readRecord(edit.id)).toMatchObject({
      needsReview: true,
      history: [{ action: 'corrected' }, { action: 'lateUpload', after: { lines: edit.lines } }],
    });
  });

  it('even an invalid upload enters the history', async () => {
    const edit = {
      ...fixture.buildEdit(await storeCorrectedRecord(), 21),
      values: { note: '\0\ud800' },
    };
    expect(await fixture.sendRecord(edit)).toMatchObject({ status: 'sent' });
    expect((await fixture.readRecord(edit.id)).history[1]?.after?.values).toEqual(edit.values);
  });

  it('a retried withdrawal enters the history and the queue once', async () => {
    const { id } = await storeCorrectedRecord();
    await fixture.sendBatch({ withdrawals: [id] });
    await fixture.reviewRecords('keep', [{ id }]);
    await fixture.sendBatch({ withdrawals: [id] });
    expect(await fixture.listActions(id)).toEqual(['corrected', 'lateWithdrawal', 'kept']);
    expect(await fixture.listIds('needsReview=false')).toEqual([id]);
  });
});

describe('the duplicate flag', () => {
  const occurredAt = '2027-03-19T06:00:00.000Z';

  it('marks the second record within 2 minutes, whatever the order of its lines', async () => {
    const first = await fixture.storeRecord({ occurredAt, lines: fixture.buildLines(1, 2) });
    const second = await fixture.storeRecord({
      occurredAt: '2027-03-19T06:02:00.000Z',
      lines: fixture.buildLines(2, 1),
    });
    expect(await fixture.listIds('flag=possibleDuplicate')).toEqual([second.id]);
    expect((await fixture.readRecord(second.id)).duplicatedRecord?.id).toBe(first.id);
  });

  it('applies within one batch', async () => {
    const first = fixture.buildUpload();
    const second = { ...first, id: randomUUID() };
    await fixture.sendBatch({ records: [first, second] });
    expect(await fixture.listIds('flag=possibleDuplicate')).toEqual([second.id]);
  });

  it('needs the same member, site, time and answers', async () => {
    const otherSite = await fixture.addSite('South beach');
    await fixture.storeRecord({ occurredAt });
    await fixture.storeRecord({ occurredAt }, fixture.admin);
    await fixture.storeRecord({ occurredAt, landingSiteId: otherSite.id });
    await fixture.storeRecord({ occurredAt: '2027-03-19T06:02:00.001Z' });
    await fixture.storeRecord({ occurredAt, values: { fishers: 3 } });
    expect(await fixture.listIds('flag=possibleDuplicate')).toEqual([]);
  });

  it('ignores a record that the same batch withdraws', async () => {
    const first = await fixture.storeRecord();
    await fixture.sendBatch({ records: [{ ...first, id: randomUUID() }], withdrawals: [first.id] });
    expect(await fixture.listIds('flag=possibleDuplicate')).toEqual([]);
  });

  it('is cleared by an edit that makes the records differ', async () => {
    await fixture.storeRecord({ occurredAt });
    const second = await fixture.storeRecord({ occurredAt });
    await fixture.sendRecord(fixture.buildEdit(second, 21));
    expect((await fixture.readRecord(second.id)).flags).toEqual(['amended']);
  });
});

it.each(['clockSuspect', 'unusual'])('queues a record that the device marks %s', async (flag) => {
  const { id } = await fixture.storeRecord({ [flag]: true });
  expect(await fixture.readRecord(id)).toMatchObject({ flags: [flag], needsReview: true });
});

it('flags clockSuspect when deviceTime is far from the server time', async () => {
  const upload = fixture.buildUpload();
  await fixture.sendBatch({ records: [upload], deviceTime: '2027-03-17T09:00:00Z' });
  expect(await fixture.listIds('flag=clockSuspect')).toEqual([upload.id]);
});

describe('a mistake report', () => {
  it('is stored once and acknowledged on every retry', async () => {
    const report = fixture.buildReport((await fixture.storeRecord()).id);
    await fixture.sendBatch({ reports: [report] });
    expect((await fixture.sendBatch({ reports: [report] })).reported).toEqual([report.id]);
    expect(await fixture.readRecord(report.recordId)).toMatchObject({
      flags: ['reported'],
      needsReview: true,
      reports: [report],
    });
  });

  it("that is malformed, or about another member's record, is skipped alone", async () => {
    const foreignReport = fixture.buildReport((await fixture.storeRecord({}, fixture.admin)).id);
    const ownReport = fixture.buildReport((await fixture.storeRecord()).id, 'A NUL: \0');
    const { reported } = await fixture.sendBatch({ reports: [{}, foreignReport, ownReport] });
    expect(reported).toEqual([ownReport.id]);
  });
});
