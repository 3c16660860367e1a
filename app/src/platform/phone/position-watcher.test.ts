import type { LocationFix } from '@catch/client/entry/gps';
import { DAY_MS, SECOND_MS } from '@catch/domain/time';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test } from 'vitest';
import {
  createPositionWatcher,
  type LocationAccess,
  type NativeGeolocation,
} from './position-watcher';

const START_MS = Date.parse('2027-03-10T06:00:00Z');
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const UNUSED_COORDS = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };

function createFixture(requestAccess = async (): Promise<LocationAccess> => 'granted') {
  const watches = new Map<number, Parameters<NativeGeolocation['watchPosition']>>();
  const geolocation: NativeGeolocation = {
    watchPosition(...watch) {
      // The library's own rule for ids.
      const watchId = 1000 + watches.size;
      watches.set(watchId, watch);
      return watchId;
    },
    clearWatch: (watchId) => void watches.delete(watchId),
  };
  let nowMs = START_MS;
  const watchPosition = createPositionWatcher(geolocation, { now: () => nowMs }, requestAccess);
  const fixes: LocationFix[] = [];
  const failures: string[] = [];
  const subscribe = () =>
    watchPosition(
      (fix) => fixes.push(fix),
      (reason) => failures.push(reason),
    );

  return {
    fixes,
    failures,
    subscribe,
    listWatchOptions: () => [...watches.values()].map(([, , options]) => options),
    async startWatch() {
      const stopWatch = subscribe();
      await flushPromises();
      return stopWatch;
    },
    emitPosition(timestamp: number, delayMs = 0) {
      nowMs += delayMs;
      const coords = { latitude: -4.05, longitude: 39.7, accuracy: 8, ...UNUSED_COORDS };
      for (const [onPosition] of watches.values()) onPosition({ coords, timestamp });
    },
    emitError(code: number) {
      for (const [, onError] of watches.values()) onError?.({ code, message: '', ...ERROR_CODES });
    },
  };
}

test('reports a position as a fix', async () => {
  const fixture = createFixture();
  await fixture.startWatch();
  fixture.emitPosition(START_MS);
  expect(fixture.fixes).toEqual([{ lat: -4.05, lon: 39.7, accuracyM: 8, timestampMs: START_MS }]);
});

test('requests every GPS fix, also from a stationary phone', async () => {
  const fixture = createFixture();
  await fixture.startWatch();
  expect(fixture.listWatchOptions()).toEqual([{ enableHighAccuracy: true, distanceFilter: 0 }]);
});

test('requests low accuracy under an approximate grant', async () => {
  const fixture = createFixture(async () => 'approximate');
  await fixture.startWatch();
  expect(fixture.listWatchOptions()).toMatchObject([{ enableHighAccuracy: false }]);
});

test('reports a denied permission without starting a watch', async () => {
  const fixture = createFixture(async () => 'denied');
  await fixture.startWatch();
  expect(fixture.failures).toEqual(['denied']);
  expect(fixture.listWatchOptions()).toEqual([]);
});

test('reports a failed permission request as unavailable', async () => {
  const fixture = createFixture(() => Promise.reject(new Error('No activity is attached.')));
  await fixture.startWatch();
  expect(fixture.failures).toEqual(['unavailable']);
});

test.each([
  [ERROR_CODES.PERMISSION_DENIED, 'denied'],
  [ERROR_CODES.POSITION_UNAVAILABLE, 'unavailable'],
])('reports error code %i as %s', async (code, expectedReason) => {
  const fixture = createFixture();
  await fixture.startWatch();
  fixture.emitError(code);
  expect(fixture.failures).toEqual([expectedReason]);
});

test('starts no watch if it is stopped during the permission request', async () => {
  const fixture = createFixture();
  const stopWatch = fixture.subscribe();
  stopWatch();
  await flushPromises();
  expect(fixture.listWatchOptions()).toEqual([]);
});

test('clears the native watch when stopped', async () => {
  const fixture = createFixture();
  const stopWatch = await fixture.startWatch();
  stopWatch();
  expect(fixture.listWatchOptions()).toEqual([]);
});

test('keeps a later watch when an earlier one is stopped', async () => {
  const fixture = createFixture();
  const stopFirstWatch = await fixture.startWatch();
  await fixture.startWatch();
  stopFirstWatch();
  fixture.emitPosition(START_MS);
  expect(fixture.fixes).toHaveLength(1);
});

test('stamps live fixes with the device time when the device clock is wrong', async () => {
  const fixture = createFixture();
  const satelliteMs = START_MS - 3 * DAY_MS;
  await fixture.startWatch();
  fixture.emitPosition(satelliteMs);
  fixture.emitPosition(satelliteMs + SECOND_MS, SECOND_MS);
  expect(fixture.fixes.at(-1)?.timestampMs).toBe(START_MS + SECOND_MS);
});

test.each([
  ['a burst of cached fixes', SECOND_MS],
  ['a repeated cached fix', 0],
])('keeps the timestamps of %s', async (_description, intervalMs) => {
  const fixture = createFixture();
  const timestamps = [START_MS - DAY_MS, START_MS - DAY_MS + intervalMs];
  await fixture.startWatch();
  for (const timestamp of timestamps) fixture.emitPosition(timestamp);
  expect(fixture.fixes.map((fix) => fix.timestampMs)).toEqual(timestamps);
});
