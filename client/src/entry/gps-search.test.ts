import { DRAFT_OPTIONS } from '@catch/dev/testing/draft-driver';
import { DAY_MS, formatInstant, HOUR_MS, SECOND_MS } from '@catch/domain/time';
import { describe, expect, it } from 'vitest';
import type { StoredDraft } from '../model';
import { createDraft } from './create-draft';
import type { Draft } from './draft';
import { createDraftSession } from './draft-session';
import type { LocationFix } from './gps';
import { createGpsSearch, type GpsServices } from './gps-search';

const START_MS = DRAFT_OPTIONS.clock.nowMs;
const ignoreWrite = async () => {};

function startSearch({
  draft = {},
  clockErrorMs = 0,
}: { draft?: Partial<Draft>; clockErrorMs?: number } = {}) {
  let nowMs = START_MS;
  let timer: { dueMs: number; callback: () => void } | undefined;
  let listeners: Parameters<GpsServices['watchPosition']> | undefined;
  const storedDrafts = new Map<string, Draft>();
  const store = {
    saveDraft: async (stored: StoredDraft) => void storedDrafts.set(stored.id, stored as Draft),
    discardDraft: ignoreWrite,
    saveRecord: ignoreWrite,
  };
  const initialDraft = { ...createDraft(DRAFT_OPTIONS), values: { fishers: 2 }, ...draft };
  const session = createDraftSession(store, initialDraft, true);
  const services: GpsServices = {
    readClock: () => ({ nowMs, deviceMs: nowMs + clockErrorMs, isSuspect: false }),
    hasDraft: (draftId) => storedDrafts.has(draftId),
    startTimer(delayMs, callback) {
      timer = { dueMs: nowMs + delayMs, callback };
      return () => (timer = undefined);
    },
    watchPosition(...callbacks) {
      listeners = callbacks;
      return () => (listeners = undefined);
    },
  };
  const search = createGpsSearch(services, session);
  const detachSearch = search.attachSearch();
  const getStoredDraft = () => storedDrafts.get(initialDraft.id);

  return {
    getStoredDraft,
    discardDraft: session.discardDraft,
    parkDraft: () => session.parkDraft().then(detachSearch),
    resumeDraft() {
      const resumedSession = createDraftSession(store, getStoredDraft()!, true);
      createGpsSearch(services, resumedSession).attachSearch();
    },
    switchMember: () => storedDrafts.clear(),
    getState: search.getSnapshot,
    getPosition: () => session.getSnapshot().draft.position,
    isWatching: () => listeners !== undefined,
    sendFix: (fix: Partial<LocationFix>) =>
      listeners?.[0]({ lat: -4, lon: 39, accuracyM: 5, timestampMs: nowMs, ...fix }),
    denyPermission: () => listeners?.[1]('denied'),
    suspendApp: (durationMs: number) => (nowMs += durationMs),
    advanceTime(durationMs: number) {
      nowMs += durationMs;
      if (timer && timer.dueMs <= nowMs) timer.callback();
    },
  };
}

describe('GPS search', () => {
  it('rounds coordinates to five places', () => {
    const gps = startSearch();
    gps.sendFix({ lat: -4.428612345, lon: 39.511567891, accuracyM: 7.2 });
    expect(gps.getPosition()).toEqual({
      gpsStatus: 'ok',
      lat: -4.42861,
      lon: 39.51157,
      gpsAccuracyM: 8,
    });
  });

  it.each([
    [100, 'ok'],
    [100.1, 'low'],
    [-1, 'unavailable'],
  ])('gives an accuracy of %d m the status %s', (accuracyM, expectedStatus) => {
    const gps = startSearch();
    gps.sendFix({ accuracyM });
    expect(gps.getPosition().gpsStatus).toBe(expectedStatus);
  });

  it('keeps the most accurate fix', () => {
    const gps = startSearch();
    for (const accuracyM of [240, 30, 90]) gps.sendFix({ accuracyM });
    expect(gps.getPosition().gpsAccuracyM).toBe(30);
  });

  it('stops watching at an accurate fix', () => {
    const gps = startSearch();
    gps.sendFix({ accuracyM: 8 });
    expect(gps.isWatching()).toBe(false);
  });

  it('ends after 30 s with no coordinates if the only fix is stale', () => {
    const gps = startSearch();
    gps.sendFix({ timestampMs: START_MS - 2 * HOUR_MS });
    gps.advanceTime(30 * SECOND_MS);
    expect([gps.isWatching(), gps.getPosition()]).toEqual([false, { gpsStatus: 'unavailable' }]);
  });

  it('stores a fresh fix that follows a stale one', () => {
    const gps = startSearch();
    gps.sendFix({ lat: -1, timestampMs: START_MS - 2 * HOUR_MS });
    gps.advanceTime(8 * SECOND_MS);
    gps.sendFix({ lat: -4, accuracyM: 20 });
    expect(gps.getPosition().lat).toBe(-4);
  });

  it.each([0, -3 * DAY_MS])(
    'accepts a fix %d ms from now on a phone three days slow',
    (offsetMs) => {
      const gps = startSearch({ clockErrorMs: -3 * DAY_MS });
      gps.sendFix({ timestampMs: START_MS + offsetMs });
      expect(gps.getPosition().gpsStatus).toBe('ok');
    },
  );

  it('ends the countdown when permission is denied', () => {
    const gps = startSearch();
    gps.denyPermission();
    expect(gps.getState()).toEqual({ isDenied: true });
  });

  it('ignores a fix that arrives when a suspended app wakes elsewhere', () => {
    const gps = startSearch();
    gps.suspendApp(HOUR_MS);
    gps.sendFix({});
    expect(gps.getPosition()).toEqual({ gpsStatus: 'unavailable' });
  });

  it('never moves an edited record', () => {
    const position = { gpsStatus: 'ok', lat: -4.5, lon: 39.5, gpsAccuracyM: 40 } as const;
    const gps = startSearch({ draft: { position, capturedAt: formatInstant(START_MS) } });
    gps.sendFix({ accuracyM: 5 });
    expect(gps.getPosition()).toEqual(position);
  });
});

it('stops watching when the draft is discarded', async () => {
  const gps = startSearch();
  await gps.discardDraft();
  expect(gps.isWatching()).toBe(false);
});

describe('a draft that is parked before its fix', () => {
  it('stores a fix that arrives before the timeout', async () => {
    const gps = startSearch();
    await gps.parkDraft();
    gps.advanceTime(20 * SECOND_MS);
    gps.sendFix({ lat: -4 });
    expect(gps.getStoredDraft()?.position.lat).toBe(-4);
  });

  it('searches again when it is resumed soon', async () => {
    const gps = startSearch();
    await gps.parkDraft();
    gps.advanceTime(90 * SECOND_MS);
    gps.resumeDraft();
    gps.sendFix({ lat: -4 });
    expect(gps.getStoredDraft()?.position.lat).toBe(-4);
  });

  it('does not search when it is resumed an hour later', async () => {
    const gps = startSearch();
    await gps.parkDraft();
    gps.advanceTime(HOUR_MS);
    gps.resumeDraft();
    expect(gps.isWatching()).toBe(false);
  });

  it('ends its first search when it is resumed', async () => {
    const gps = startSearch();
    await gps.parkDraft();
    gps.resumeDraft();
    expect(gps.getState().deadlineMs).toBeUndefined();
  });

  it('is not copied to the next member by a late fix', async () => {
    const gps = startSearch();
    await gps.parkDraft();
    gps.switchMember();
    gps.sendFix({});
    expect(gps.getStoredDraft()).toBeUndefined();
  });
});
