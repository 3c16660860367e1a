/** An admin's correction that a restore has lost comes back from its author's phone. */
import type { RecordInput } from '@catch/client/model';
import { createClientFixture, listRecords, sendLanding } from '@catch/dev/testing/client-fixture';
import { takeDatabaseSnapshot } from '@catch/dev/testing/database-snapshot';
import { createRecordFixture } from '@catch/dev/testing/record-fixture';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import type { TestClient } from '@catch/dev/testing/test-client';
import { replyWithProblem, UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { buildLines } from '@catch/dev/testing/weight-form';
import type { Correction } from '@catch/domain/api/records';
import type { LandingSite } from '@catch/domain/api/sites';
import { describe, expect, test } from 'vitest';

const { setUpMonitor, getServer, getAdmin } = createClientFixture();

const takeBackup = () => takeDatabaseSnapshot(getServer().database.pool);

async function correctAndSync(phone: TestClient, id: string, correction: Partial<Correction>) {
  await getAdmin().fetchBody('PATCH', `/records/${id}`, { reason: 'Checked', ...correction });
  await phone.client.sync.syncNow();
}

async function expectOnBothSides(phone: TestClient, expected: object): Promise<void> {
  const expectedRecords = [{ status: 'sent', corrected: true, ...expected }];
  expect(await listServerRecords(getAdmin())).toMatchObject(expectedRecords);
  expect(listRecords(phone)).toMatchObject(expectedRecords);
}

describe('a phone brings back', () => {
  test('a correction, with the earlier version in the history', async () => {
    const { admin, phone } = await setUpMonitor();
    const { id } = await sendLanding(phone, 120);
    const backup = await takeBackup();
    const lines = buildLines(phone.client, 12);
    await correctAndSync(phone, id, { lines });
    await backup.restore();
    await phone.client.sync.syncNow();

    await expectOnBothSides(phone, { lines });
    expect(await admin.fetchBody('GET', `/records/${id}`)).toMatchObject({
      history: [{ action: 'correctionResent', before: { lines: [{ values: { weight: 120 } }] } }],
    });
  });

  test('an exclusion that followed a correction in the backup', async () => {
    const { phone } = await setUpMonitor();
    const { id } = await sendLanding(phone, 120);
    await correctAndSync(phone, id, { lines: buildLines(phone.client, 12) });
    const backup = await takeBackup();
    await correctAndSync(phone, id, { excluded: true });
    await backup.restore();
    await phone.client.sync.syncNow();
    await expectOnBothSides(phone, { excluded: true });
  });

  test.each([{ excluded: true }, { occurredAt: '2026-01-10T08:00:00.000Z' }])(
    'the correction %j of a record that the backup lacks',
    async (correction) => {
      const { phone } = await setUpMonitor();
      const backup = await takeBackup();
      await correctAndSync(phone, (await sendLanding(phone, 12)).id, correction);
      await backup.restore();
      await phone.client.sync.syncNow();
      await expectOnBothSides(phone, correction);
    },
  );

  test('a correction to a site that the backup lacks, once an admin accepts it', async () => {
    const { admin, phone, profile } = await setUpMonitor();
    const { id } = await sendLanding(phone, 12);
    const backup = await takeBackup();
    const site = await admin.fetchBody<LandingSite>('POST', '/sites', { name: 'New beach' });
    await correctAndSync(phone, id, { landingSiteId: site.id });
    await backup.restore();
    // The pull that follows this failure must not replace the only copy of the correction.
    phone.link.intercept('POST /held-records', replyWithProblem(500, 'internal_error'), 1);
    await phone.client.sync.syncNow();
    await phone.client.sync.syncNow();
    await admin.fetchBody('POST', `/held-records/${profile.member.id}/accept`);
    await phone.client.sync.syncNow();
    await expectOnBothSides(phone, { landingSiteId: site.id });
  });
});

describe.each([
  {
    name: 'edit',
    changeRecord: ({ client }: TestClient, input: RecordInput) =>
      client.records.saveRecord({ ...input, lines: buildLines(client, 99) }),
  },
  {
    name: 'deletion',
    changeRecord: ({ client }: TestClient, { id }: RecordInput) => client.records.deleteRecord(id),
  },
])("an author's $name does not replace", ({ changeRecord }) => {
  /** The change comes after the phone has noticed the restore and its first upload has failed. */
  async function changeAfterRestore(phone: TestClient, input: RecordInput): Promise<void> {
    phone.link.intercept(UPLOAD_ROUTE, replyWithProblem(500, 'internal_error'), 1);
    await phone.client.sync.syncNow();
    await changeRecord(phone, input);
    await phone.client.sync.syncNow();
  }

  test('a lost correction', async () => {
    const { phone } = await setUpMonitor();
    const input = await sendLanding(phone, 120);
    const backup = await takeBackup();
    const lines = buildLines(phone.client, 12);
    await correctAndSync(phone, input.id, { lines });
    await backup.restore();
    await changeAfterRestore(phone, input);
    await expectOnBothSides(phone, { lines });
  });

  test('a lost correction to a site that the backup lacks', async () => {
    const { admin, phone, profile } = await setUpMonitor();
    const input = await sendLanding(phone, 12);
    const backup = await takeBackup();
    const site = await admin.fetchBody<LandingSite>('POST', '/sites', { name: 'New beach' });
    await correctAndSync(phone, input.id, { landingSiteId: site.id });
    await backup.restore();
    await changeAfterRestore(phone, input);
    await admin.fetchBody('POST', `/held-records/${profile.member.id}/accept`);
    await phone.client.sync.syncNow();
    await expectOnBothSides(phone, { landingSiteId: site.id, lines: input.lines });
  });
});

test("a correction made after the restore outranks the phone's", async () => {
  const { phone } = await setUpMonitor();
  const { id } = await sendLanding(phone, 120);
  const backup = await takeBackup();
  await correctAndSync(phone, id, { lines: buildLines(phone.client, 12) });
  await backup.restore();
  const lines = buildLines(phone.client, 21);
  await correctAndSync(phone, id, { lines });
  await expectOnBothSides(phone, { lines });
});

describe('an uploaded proof', () => {
  /** Returns the record as corrected to 5 kg. A later decision has excluded it. */
  async function setUpExcludedRecord() {
    const fixture = await createRecordFixture(getAdmin(), getServer().clock);
    const { id } = await fixture.storeRecord();
    await fixture.correctRecord(id, { lines: fixture.buildLines(5) });
    const corrected = await fixture.readRecord(id);
    await fixture.correctRecord(id, { excluded: true });
    return { fixture, corrected };
  }

  test('does not undo a later decision', async () => {
    const { fixture, corrected } = await setUpExcludedRecord();
    await fixture.sendRecord(corrected);
    expect(await fixture.listActions(corrected.id)).toEqual(['corrected', 'excluded']);
  });

  test('is ignored if its time was changed', async () => {
    const { fixture, corrected } = await setUpExcludedRecord();
    const correctionProof = {
      ...corrected.correctionProof,
      correctedAt: '2030-01-01T00:00:00.000Z',
    };
    await fixture.sendRecord({ ...corrected, correctionProof });
    expect(await fixture.listActions(corrected.id)).toEqual(['corrected', 'excluded']);
  });

  test('is ignored if the answers are not those that were signed', async () => {
    const fixture = await createRecordFixture(getAdmin(), getServer().clock);
    const { id, lines } = await fixture.storeRecord();
    const backup = await takeBackup();
    await fixture.correctRecord(id, { lines: fixture.buildLines(5) });
    const corrected = await fixture.readRecord(id);
    await backup.restore();
    await fixture.sendRecord({ ...corrected, lines: fixture.buildLines(500) });
    expect(await fixture.readRecord(id)).toMatchObject({ corrected: false, lines });
  });

  test('leaves withdrawn a record that was corrected after its withdrawal', async () => {
    const fixture = await createRecordFixture(getAdmin(), getServer().clock);
    const { id } = await fixture.storeRecord();
    await fixture.sendBatch({ withdrawals: [id] });
    const backup = await takeBackup();
    await fixture.correctRecord(id, { lines: fixture.buildLines(5) });
    const corrected = await fixture.readRecord(id);
    await backup.restore();
    await fixture.sendRecord(corrected);
    expect(await fixture.readRecord(id)).toMatchObject({ corrected: true, flags: ['withdrawn'] });
  });

  test("replaces the uncorrected version among the backup's held records", async () => {
    const fixture = await createRecordFixture(getAdmin(), getServer().clock);
    const { authorProof, member, fetchBody } = fixture.monitor;
    const holdRecord = (record: object) =>
      fetchBody('POST', '/held-records', {
        authorProof,
        records: [record],
        configs: [],
        sites: [],
        species: [],
      });
    const acceptRecords = () => getAdmin().fetchBody('POST', `/held-records/${member.id}/accept`);
    const upload = fixture.buildUpload();
    await holdRecord(upload);
    const backup = await takeBackup();
    await acceptRecords();
    await fixture.correctRecord(upload.id, { excluded: true });
    const corrected = await fixture.readRecord(upload.id);
    await backup.restore();

    await holdRecord(corrected);
    await acceptRecords();
    expect(await fixture.readRecord(upload.id)).toMatchObject({ excluded: true });
  });

  test('outranks a withdrawal that reached the restored server first', async () => {
    const fixture = await createRecordFixture(getAdmin(), getServer().clock);
    const { id } = await fixture.storeRecord();
    const backup = await takeBackup();
    await fixture.correctRecord(id, { lines: fixture.buildLines(5) });
    const corrected = await fixture.readRecord(id);
    await backup.restore();
    await fixture.sendBatch({ withdrawals: [id] });
    await fixture.sendRecord(corrected);
    expect(await fixture.listIds()).toEqual([id]);
  });
});
