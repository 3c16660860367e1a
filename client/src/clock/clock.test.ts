import {
  listRecords,
  listStatuses,
  reconnectPhone,
  saveOffline,
  sendLanding,
  createClientFixture,
} from '@catch/dev/testing/client-fixture';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import type { TestClient } from '@catch/dev/testing/test-client';
import { dropReply, UPLOAD_ROUTE } from '@catch/dev/testing/test-link';
import { DAY_MS, formatInstant, HOUR_MS, MINUTE_MS } from '@catch/domain/time';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';

const { setUpMonitor, openPhone, getServer } = createClientFixture();

const RESET_SHIFT_MS = -17 * 365 * DAY_MS;

/** Rounds to tens of minutes, because the server's clock runs on during a test. */
function getErrorMinutes(instant: string | number): number {
  const errorMs = new Date(instant).getTime() - getServer().clock.now();
  return Math.round(errorMs / MINUTE_MS / 10) * 10 + 0;
}

function describeClock({ client }: TestClient) {
  const { nowMs, isSuspect } = client.device.readClock();
  return { errorMinutes: getErrorMinutes(nowMs), isSuspect };
}

function runInBackground({ client }: TestClient, action: () => void): void {
  client.sync.setForeground(false);
  action();
  client.sync.setForeground(true);
}

function sleepPhone(phone: TestClient, durationMs: number): void {
  runInBackground(phone, () => {
    getServer().clock.advanceTime(durationMs);
    phone.clock.discountSleep(durationMs);
  });
}

/** Returns a phone that has learned its clock's error, and has then gone offline. */
async function setUpWrongClock(errorMs: number): Promise<TestClient> {
  const { phone } = await setUpMonitor();
  phone.clock.shiftWallClock(errorMs);
  await phone.client.sync.syncNow();
  phone.link.setOnline(false);
  return phone;
}

describe('doubt about the clock', () => {
  test('weeks of sleep and restarts with a right clock raise none', async () => {
    const phone = await openPhone();
    sleepPhone(phone, 20 * DAY_MS);
    await setImmediate();
    getServer().clock.advanceTime(25 * DAY_MS);
    await phone.restartApp();
    expect(describeClock(phone)).toEqual({ errorMinutes: 0, isSuspect: false });
  });

  test.each([HOUR_MS, -HOUR_MS])('a jump of %i ms in the foreground raises it', async (shiftMs) => {
    const phone = await openPhone();
    phone.clock.shiftWallClock(shiftMs);
    expect(describeClock(phone).isSuspect).toBe(true);
  });

  test.each([RESET_SHIFT_MS, -RESET_SHIFT_MS])(
    'a jump of %i ms while the app is closed raises it, across restarts',
    async (shiftMs) => {
      const phone = await openPhone();
      await setImmediate();
      phone.clock.shiftWallClock(shiftMs);
      await phone.restartApp();
      await setImmediate();
      await phone.restartApp();
      expect(describeClock(phone).isSuspect).toBe(true);
    },
  );

  test('setting a reset clock right ends it', async () => {
    const phone = await openPhone();
    phone.clock.shiftWallClock(RESET_SHIFT_MS);
    runInBackground(phone, () => phone.clock.shiftWallClock(-RESET_SHIFT_MS));
    expect(describeClock(phone)).toEqual({ errorMinutes: 0, isSuspect: false });
  });
});

describe('the learned offset', () => {
  test('corrects the clock across sleep and a restart', async () => {
    const phone = await setUpWrongClock(-HOUR_MS);
    sleepPhone(phone, 10 * HOUR_MS);
    await phone.restartApp();
    expect(describeClock(phone)).toEqual({ errorMinutes: 0, isSuspect: false });
  });

  test.each([3 * DAY_MS, -3 * DAY_MS])(
    'ends when the user corrects an error of %i ms',
    async (errorMs) => {
      const phone = await setUpWrongClock(errorMs);
      runInBackground(phone, () => phone.clock.shiftWallClock(-errorMs));
      expect(describeClock(phone)).toEqual({ errorMinutes: 0, isSuspect: false });
    },
  );

  test('is not applied twice when a correction hides in a night of sleep', async () => {
    const phone = await setUpWrongClock(-3 * DAY_MS);
    phone.client.sync.setForeground(false);
    phone.clock.shiftWallClock(3 * DAY_MS);
    sleepPhone(phone, 10 * HOUR_MS);
    expect(describeClock(phone)).toEqual({ errorMinutes: 0, isSuspect: true });
  });
});

describe('records and the clock', () => {
  test('after a reset the given date is saved, and the doubt reaches the server', async () => {
    const { admin, phone } = await setUpMonitor();
    phone.clock.shiftWallClock(RESET_SHIFT_MS);
    const occurredAt = formatInstant(getServer().clock.now());
    await sendLanding(phone, 12, { occurredAt });
    expect(await listServerRecords(admin)).toMatchObject([
      { occurredAt, capturedAt: occurredAt, flags: ['clockSuspect'] },
    ]);
  });

  test('a record from a fast clock is rejected, and one tap moves both of its times', async () => {
    const { admin, phone } = await setUpMonitor();
    phone.clock.shiftWallClock(3 * DAY_MS);
    const { id } = await sendLanding(phone, 12);
    expect(listRecords(phone)).toMatchObject([{ rejection: { code: 'clock_ahead' } }]);
    await Promise.all([1, 2].map(() => phone.client.records.correctRecordTime(id)));
    await phone.client.sync.syncNow();
    const [record] = await listServerRecords(admin);
    expect([record!.occurredAt, record!.capturedAt].map(getErrorMinutes)).toEqual([0, 0]);
  });

  test('later records from a fast clock are accepted', async () => {
    const phone = await setUpWrongClock(3 * DAY_MS);
    await sendLanding(phone, 12);
    expect(listStatuses(phone)).toEqual(['sent']);
  });

  test('the offered time is right even if the clock was corrected before the upload', async () => {
    const { phone } = await setUpMonitor();
    phone.clock.shiftWallClock(3 * DAY_MS);
    await saveOffline(phone, 12);
    sleepPhone(phone, 5 * HOUR_MS);
    phone.clock.shiftWallClock(-3 * DAY_MS);
    await reconnectPhone(phone);
    expect(getErrorMinutes(listRecords(phone)[0]!.correctedOccurredAt!)).toBe(-300);
  });

  test('a record from a fast clock that has become plausible is flagged', async () => {
    const { admin, phone } = await setUpMonitor();
    phone.link.setOnline(false);
    runInBackground(phone, () => phone.clock.shiftWallClock(DAY_MS));
    await saveOffline(phone, 12);
    sleepPhone(phone, 2 * DAY_MS);
    await reconnectPhone(phone);
    expect(await listServerRecords(admin)).toMatchObject([{ flags: ['clockSuspect'] }]);
  });

  test('a record uploaded 40 days late from a right clock is accepted without a flag', async () => {
    const { phone } = await setUpMonitor();
    const { id, occurredAt } = await saveOffline(phone, 12);
    sleepPhone(phone, 40 * DAY_MS);
    await reconnectPhone(phone);
    const record = await phone.client.api.sendRequest('GET', `/records/${id}`);
    expect(record).toMatchObject({ occurredAt, flags: [] });
  });

  test('an edit wins although the clock has run backwards', async () => {
    const { admin, phone } = await setUpMonitor();
    phone.link.intercept(UPLOAD_ROUTE, dropReply, 1);
    const { id, occurredAt } = await sendLanding(phone, 12);
    phone.clock.shiftWallClock(RESET_SHIFT_MS);
    const { lines } = await sendLanding(phone, 21, { id, occurredAt });
    expect(await listServerRecords(admin)).toMatchObject([{ lines }]);
  });
});
