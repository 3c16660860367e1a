/** Watches the device's location for up to 30 seconds, and gives fresh fixes to a draft. */
import type { Device, View } from '../client';
import { createObservable } from '../observable';
import type { DeviceClock, Unsubscribe } from '../services';
import type { DraftSession } from './draft-session';
import {
  canCapturePosition,
  GPS_TIMEOUT_MS,
  isFreshFix,
  TARGET_ACCURACY_M,
  type LocationFix,
} from './gps';

export interface GpsSearchState {
  /** Present while the countdown runs. */
  deadlineMs?: number;
  isDenied?: boolean;
}

export interface GpsSearch extends View<GpsSearchState> {
  startSearch: () => void;
  /**
   * Called when the draft appears on screen: searches if it still needs a fix. The result is called
   * when the draft leaves the screen. The search of a parked draft then runs to its timeout.
   */
  attachSearch: () => Unsubscribe;
}

export interface GpsServices extends Pick<Device, 'readClock'>, Pick<DeviceClock, 'startTimer'> {
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onFailure: (reason: 'denied' | 'unavailable') => void,
  ): Unsubscribe;
  /** Whether the active member has the stored draft `draftId`. */
  hasDraft(draftId: string): boolean;
}

/** Stops the running search of a draft id, so that a parked session never writes over a resumed one. */
const stopCallbacks = new Map<string, () => void>();

export function createGpsSearch(services: GpsServices, session: DraftSession): GpsSearch {
  const { setSnapshot, ...view } = createObservable<GpsSearchState>({});
  const cleanups: (() => void)[] = [];
  const getDraft = () => session.getSnapshot().draft;
  const getPhase = () => session.getSnapshot().phase;
  const draftId = getDraft().id;

  function stopSearch() {
    for (const cleanup of cleanups.splice(0)) cleanup();
    setSnapshot({ isDenied: view.getSnapshot().isDenied });
  }

  function handleFix(fix: LocationFix) {
    const clock = services.readClock();
    // Timers pause while the app is suspended, so a fix can arrive long after the timeout.
    if (!canCapturePosition(getDraft(), clock.nowMs)) return stopSearch();
    // After a switch of member, the write would copy the draft to the other member.
    if (getPhase() === 'parked' && !services.hasDraft(draftId)) return stopSearch();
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
    stopCallbacks.set(draftId, stopSearch);
    cleanups.push(
      () => stopCallbacks.delete(draftId),
      session.subscribe(() => {
        if (getPhase() === 'closed') stopSearch();
      }),
      services.startTimer(GPS_TIMEOUT_MS, stopSearch),
      services.watchPosition(handleFix, handleFailure),
    );
  }

  function attachSearch(): Unsubscribe {
    stopCallbacks.get(draftId)?.();
    const needsFix = getDraft().position.gpsStatus !== 'ok';
    if (needsFix && canCapturePosition(getDraft(), services.readClock().nowMs)) startSearch();
    return () => {
      if (getPhase() === 'open') stopSearch();
    };
  }

  return { ...view, startSearch, attachSearch };
}
