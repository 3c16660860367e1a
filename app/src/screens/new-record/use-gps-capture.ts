import { canCapturePosition } from '@catch/client/entry/gps';
import {
  createGpsSearch,
  type GpsSearchState,
  type GpsServices,
} from '@catch/client/entry/gps-search';
import type { Entry } from '@catch/client/entry/open-entry';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useClient, useServices } from '../../state/app-context';

export interface GpsCapture extends GpsSearchState {
  /** Absent once the record can no longer take a position. */
  retry?: () => void;
}

/** Searches for a fix from a new record's first page. A resumed draft searches only on request. */
export function useGpsCapture({ origin, session }: Entry): GpsCapture {
  const { location } = useServices();
  const { device } = useClient();
  const search = useMemo(() => {
    const services: GpsServices = {
      readClock: () => device.readClock(),
      watchPosition: (onFix, onFailure) => location.watchPosition(onFix, onFailure),
      startTimer(delayMs, callback) {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
      },
    };
    return createGpsSearch(services, session);
  }, [device, location, session]);
  const state = useSyncExternalStore(search.subscribe, search.getSnapshot);

  useEffect(() => {
    if (origin === 'new' || origin === 'nextBoat') search.startSearch();
    return search.stopSearch;
  }, [origin, search]);

  const canRetry = canCapturePosition(session.getSnapshot().draft, device.readClock().nowMs);
  return { ...state, retry: canRetry ? search.startSearch : undefined };
}
