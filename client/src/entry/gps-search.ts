/** Watches the device's location for up to 30 seconds, and gives fresh fixes to a draft. */
import type { Device, View } from '../client';
import type { DeviceClock, Unsubscribe } from '../services';
import type { DraftSession } from './draft-session';
import {
  canCapturePosition,
  GPS_TIMEOUT_MS,
  isFreshFix,
  TARGET_ACCURACY_M,
  type LocationFix,
} from './gps';
import { createObservable } from './observable';

export interface GpsSearchState {
  /** Present while the countdown runs. */
  deadlineMs?: number;
  isDenied?: boolean;
}

export interface GpsSearch extends View<GpsSearchState> {
  startSearch: () => void;
  stopSearch: () => void;
}

export interface GpsServices extends Pick<Device, 'readClock'>, Pick<DeviceClock, 'startTimer'> {
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onFailure: (reason: 'denied' | 'unavailable') => void,
  ): Unsubscribe;
}

export function createGpsSearch(services: GpsServices, session: DraftSession): GpsSearch {
  const { setSnapshot, ...view } = createObservable<GpsSearchState>({});
  const cleanups: (() => void)[] = [];
  const getDraft = () => session.getSnapshot().draft;

  function stopSearch() {
    for (const cleanup of cleanups.splice(0)) cleanup();
    setSnapshot({ isDenied: view.getSnapshot().isDenied });
  }

  function handleFix(fix: LocationFix) {
    const clock = services.readClock();
    // Timers pause while the app is suspended, so a fix can arrive long after the timeout.
    if (!canCapturePosition(getDraft(), clock.nowMs)) return stopSearch();
    if (!isFreshFix(fix, clock)) return;
    session.acceptFix(fix);
    if ((getDraft().position.gpsAccuracyM ?? Infinity) <= TARGET_ACCURACY_M) stopSearch();
  }

  /** Ends the countdown but not the watch, because a failure can be temporary. */
  function handleFailure(reason: 'denied' | 'unavailable') {
    setSnapshot({ isDenied: reason === 'denied' });
  }

  function startSearch() {
    stopSearch();
    setSnapshot({ deadlineMs: services.readClock().nowMs + GPS_TIMEOUT_MS });
    cleanups.push(
      services.startTimer(GPS_TIMEOUT_MS, stopSearch),
      services.watchPosition(handleFix, handleFailure),
    );
  }

  return { ...view, startSearch, stopSearch };
}
