import {
  getSyncStatus,
  listRecords,
  listStatuses,
  listWeights,
  reconnectPhone,
  saveOffline,
  sendLanding,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import { dropReply, UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { buildLanding, buildLines } from '@catch/dev/testing/weight-form';
import type { Taxon } from '@catch/domain/api/species';
import { DAY_MS, formatInstant, HOUR_MS } from '@catch/domain/time';
import { describe, expect, test } from 'vitest';

const { setUpMonitor, getServer } = createClientFixture();

/** No server knows it. */
const INVENTED_TAXON: Taxon = {
  AphiaID: 99_999_999,
  valid_AphiaID: 99_999_999,
  scientificname: 'Piscis fictus',
  valid_name: 'Piscis fictus',
  rank: 'Species',
  status: 'accepted',
  commonNames: { pt: 'Peixe-fictício' },
  icon: 'fish',
};

describe('saving', () => {
  test('a record of 00:20 local time, still yesterday in UTC, is accepted by both ends', async () => {
    getServer().clock.setTime('2027-03-11T00:20:00+03:00');
    const { phone } = await setUpMonitor();
    await sendLanding(phone, 12);
    expect(listStatuses(phone)).toEqual(['sent']);
  });

  test('three Saves at once give one record', async () => {
    const { admin, phone } = await setUpMonitor();
    const input = buildLanding(phone.client, 12);
    await Promise.all([1, 2, 3].map(() => phone.client.records.saveRecord(input)));
    expect(getSyncStatus(phone).pendingCount).toBe(1);
    await phone.client.sync.syncNow();
    expect(await listServerRecords(admin)).toMatchObject([{ id: input.id, flags: [] }]);
  });

  test('a draft survives a restart, and is gone once it is saved', async () => {
    const { phone } = await setUpMonitor();
    const draft = buildLanding(phone.client, 12);
    await phone.client.records.saveDraft(draft);
    await phone.restartApp();
    expect(phone.client.views.drafts.getSnapshot()).toEqual([draft]);
    await phone.client.records.saveRecord(draft);
    await phone.restartApp();
    expect(phone.client.views.drafts.getSnapshot()).toEqual([]);
  });

  test('a full disk refuses the Save, and a retry works once there is space', async () => {
    const { phone } = await setUpMonitor();
    phone.disk.isFull = true;
    await expect(saveOffline(phone, 12)).rejects.toMatchObject({ code: 'storage_write_failed' });
    expect(listRecords(phone)).toEqual([]);
    phone.disk.isFull = false;
    await saveOffline(phone, 12);
    expect(listStatuses(phone)).toEqual(['pending']);
  });

  test.each([
    ['out_of_range', 6000, {}],
    ['time_too_old', 12, { occurredAt: '2020-01-01T00:00:00Z' }],
    ['malformed', 12, { occurredAt: 'yesterday' }],
  ])('an invalid record is refused as %s', async (code, weight, overrides) => {
    const { phone } = await setUpMonitor();
    await expect(saveOffline(phone, weight, overrides)).rejects.toMatchObject({
      rejection: { code },
    });
  });
});

describe('editing and deleting', () => {
  test('an edit moves neither the position nor capturedAt', async () => {
    const { phone } = await setUpMonitor();
    const beach = { gpsStatus: 'ok', lat: -4.65, lon: 39.38, gpsAccuracyM: 40 } as const;
    const { id, occurredAt } = await saveOffline(phone, 12, beach);
    const { capturedAt } = listRecords(phone)[0]!;
    getServer().clock.advanceTime(5 * HOUR_MS);
    const home = { gpsStatus: 'ok', lat: -4.6, lon: 39.3, gpsAccuracyM: 5 } as const;
    const { lines } = await saveOffline(phone, 21, { id, occurredAt, ...home });
    expect(listRecords(phone)).toMatchObject([{ ...beach, capturedAt, lines }]);
  });

  test('an edit whose record is sent meanwhile becomes an amendment', async () => {
    const { admin, phone } = await setUpMonitor();
    const edit = { ...(await saveOffline(phone, 12)), lines: buildLines(phone.client, 21) };
    await phone.client.records.saveDraft(edit);
    await reconnectPhone(phone);
    await phone.client.records.saveRecord(edit);
    await phone.client.sync.syncNow();
    expect(listWeights(await listServerRecords(admin))).toEqual([21]);
  });

  test('a rejected edit says that the earlier version stands', async () => {
    const { phone } = await setUpMonitor();
    phone.link.intercept(UPLOAD_ROUTE, dropReply, 1);
    const { id } = await sendLanding(phone, 12);
    const species = await phone.client.catalogue.cacheTaxon(INVENTED_TAXON);
    await sendLanding(phone, 21, { id, lines: [{ values: { species: species.id } }] });
    expect(listRecords(phone)).toMatchObject([{ status: 'rejected', earlierVersionStands: true }]);
  });

  test('a sent record is locked', async () => {
    const { phone } = await setUpMonitor();
    const { id } = await sendLanding(phone, 12);
    const refusal = { code: 'record_locked' };
    await expect(saveOffline(phone, 21, { id })).rejects.toMatchObject(refusal);
    await expect(phone.client.records.deleteRecord(id)).rejects.toMatchObject(refusal);
  });

  test('deleting a record saved in airplane mode leaves nothing to send', async () => {
    const { phone } = await setUpMonitor();
    await phone.client.records.deleteRecord((await saveOffline(phone, 12)).id);
    expect(getSyncStatus(phone).pendingCount).toBe(0);
  });
});

describe('reading', () => {
  test('a subscriber sees each status of a record', async () => {
    const { phone } = await setUpMonitor();
    const statuses = new Set<string>();
    phone.client.views.records.subscribe(() => statuses.add(listStatuses(phone).join()));
    await sendLanding(phone, 12);
    expect([...statuses]).toEqual(['pending', 'uploading', 'sent']);
  });

  test("tallies follow the organisation's local day and month", async () => {
    const { phone } = await setUpMonitor();
    // 00:20 on 2 April in Kenya.
    getServer().clock.setTime('2027-04-01T21:20:00Z');
    const getTimeAgo = (ageMs: number) => ({
      occurredAt: formatInstant(phone.clock.now() - ageMs),
    });
    await sendLanding(phone, 0.1);
    await saveOffline(phone, 0.2);
    await saveOffline(phone, 4, getTimeAgo(HOUR_MS));
    await saveOffline(phone, 100, getTimeAgo(DAY_MS + HOUR_MS));
    expect(await phone.client.records.getTallies()).toEqual({
      today: { recordCount: 2, totalWeightKg: 0.3 },
      month: { recordCount: 3, totalWeightKg: 4.3 },
    });
  });

  test('a looked-up taxon is found after a restart, without its accents', async () => {
    const { phone } = await setUpMonitor();
    const { id } = await phone.client.catalogue.cacheTaxon(INVENTED_TAXON);
    await phone.restartApp();
    expect(phone.client.catalogue.searchSpecies('FICTICIO')).toMatchObject([{ id }]);
  });
});
