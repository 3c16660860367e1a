import {
  getSyncStatus,
  listRecords,
  listStatuses,
  reconnectPhone,
  saveOffline,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import { createField } from '@catch/dev/testing/entry-forms';
import type { TestClient } from '@catch/dev/testing/test-client';
import { publishWeightForm } from '@catch/dev/testing/weight-form';
import { describe, expect, it } from 'vitest';
import { addLine, setAnswer } from './answering';
import {
  resumeEntry,
  startEditEntry,
  startEntry,
  startNextBoatEntry,
  type Entry,
} from './open-entry';
import { buildRecordInput } from './record-input';

const { setUpMonitor } = createClientFixture();
const FIX = { lat: -4, lon: 39, accuracyM: 5, timestampMs: 0 };

const getCatalogue = ({ client }: TestClient) => client.views.catalogue.getSnapshot()!;
const listDrafts = ({ client }: TestClient) => client.views.drafts.getSnapshot();
const getDraft = ({ session }: Entry) => session.getSnapshot().draft;

/** Starts a record, taps a species, and waits until the draft is on disk. */
async function enterLine(phone: TestClient): Promise<Entry> {
  const catalogue = getCatalogue(phone);
  const entry = startNextBoatEntry(phone.client, catalogue, catalogue.sites[0]!.id);
  entry.session.updateDraft((draft) => addLine(entry.form, draft, catalogue.species[0]!.id));
  await expect.poll(() => listDrafts(phone)).toHaveLength(1);
  return entry;
}

function saveEntry({ client }: TestClient, entry: Entry): Promise<boolean> {
  const options = { clock: client.device.readClock(), isUnusual: false };
  return entry.session.saveRecord(buildRecordInput(entry.form, getDraft(entry), options));
}

describe('a draft', () => {
  it('resumes at its step after the app is killed', async () => {
    const { phone } = await setUpMonitor();
    const draft = getDraft(await enterLine(phone));
    await phone.restartApp();
    expect(getDraft(resumeEntry(phone.client, draft.id)!)).toEqual(draft);
  });

  it('keeps its form version while newer ones arrive, and is accepted', async () => {
    const { admin, phone } = await setUpMonitor();
    const { id } = getDraft(await enterLine(phone));
    for (const key of ['skipper', 'buyer']) {
      await publishWeightForm(admin, [createField(key, { icon: 'note' })]);
      await phone.client.sync.syncNow();
    }
    await saveEntry(phone, resumeEntry(phone.client, id)!);
    await phone.client.sync.syncNow();
    expect(listStatuses(phone)).toEqual(['sent']);
  });

  it('is not parked before it has an answer', async () => {
    const { phone } = await setUpMonitor();
    const { session } = startEntry(phone.client, getCatalogue(phone));
    session.updateDraft((draft) => ({ ...draft, step: { kind: 'time' } }));
    await session.parkDraft();
    expect(listDrafts(phone)).toEqual([]);
  });

  it("takes the previous record's site and none of its answers", async () => {
    const { phone } = await setUpMonitor();
    const { landingSiteId } = await saveOffline(phone, 12);
    const draft = getDraft(startEntry(phone.client, getCatalogue(phone)));
    expect([draft.landingSiteId, draft.values, draft.lines]).toEqual([landingSiteId, {}, []]);
  });
});

describe('Save', () => {
  it('makes one record when fired three times', async () => {
    const { phone } = await setUpMonitor();
    phone.link.setOnline(false);
    const entry = await enterLine(phone);
    const outcomes = await Promise.all([1, 2, 3].map(() => saveEntry(phone, entry)));
    expect(outcomes).toEqual([true, false, false]);
    expect(getSyncStatus(phone).pendingCount).toBe(1);
  });

  it('leaves neither the draft nor its id for the next record', async () => {
    const { phone } = await setUpMonitor();
    const { id } = getDraft(await enterLine(phone));
    await saveEntry(phone, resumeEntry(phone.client, id)!);
    expect(resumeEntry(phone.client, id)).toBeUndefined();
    expect(getDraft(startEntry(phone.client, getCatalogue(phone))).id).not.toBe(id);
  });

  it('leaves no draft if a fix arrives during the write', async () => {
    const { phone } = await setUpMonitor();
    const entry = await enterLine(phone);
    const saving = saveEntry(phone, entry);
    entry.session.acceptFix(FIX);
    await saving;
    await phone.client.sync.syncNow();
    expect(listDrafts(phone)).toEqual([]);
  });

  it('reports a full disk, and succeeds on a retry with every answer', async () => {
    const { phone } = await setUpMonitor();
    const entry = await enterLine(phone);
    phone.disk.isFull = true;
    expect(await saveEntry(phone, entry)).toBe(false);
    expect(entry.session.getSnapshot().error).toMatchObject({ code: 'storage_write_failed' });

    phone.disk.isFull = false;
    await saveEntry(phone, entry);
    expect(listRecords(phone)[0]?.lines).toHaveLength(1);
  });
});

it('parks no edit that changed nothing', async () => {
  const { phone } = await setUpMonitor();
  const { id } = await saveOffline(phone, 12);
  const { session } = await startEditEntry(phone.client, id);
  session.updateDraft((draft) => ({ ...draft, step: { kind: 'time' } }));
  await session.parkDraft();
  expect(listDrafts(phone)).toEqual([]);
});

it('edits a rejected record with its own form after two newer ones, and sends it', async () => {
  const { admin, phone } = await setUpMonitor();
  const { id } = await saveOffline(phone, 7);
  const sql = `UPDATE records SET body = replace(body, '"weight":7', '"weight":-7')`;
  await phone.sql.runTransaction([{ sql }]);
  await phone.restartApp();
  for (const key of ['skipper', 'buyer']) {
    await publishWeightForm(admin, [createField(key, { icon: 'note', required: true })]);
    await reconnectPhone(phone);
  }
  expect(listStatuses(phone)).toEqual(['rejected']);

  const entry = await startEditEntry(phone.client, id);
  const step = { kind: 'field', key: 'weight', lineId: getDraft(entry).lines[0]!.id } as const;
  entry.session.updateDraft((draft) => setAnswer(draft, step, 7));
  await saveEntry(phone, entry);
  await phone.client.sync.syncNow();
  expect(listStatuses(phone)).toEqual(['sent']);
});

it('refuses to edit a sent record', async () => {
  const { phone } = await setUpMonitor();
  const { id } = await saveOffline(phone, 12);
  await reconnectPhone(phone);
  await expect(startEditEntry(phone.client, id)).rejects.toMatchObject({ code: 'record_locked' });
});
