import type { DraftSession } from '@catch/client/entry/draft-session';
import { canCapturePosition } from '@catch/client/entry/gps';
import {
  createGpsSearch,
  type GpsSearchState,
  type GpsServices,
} from '@catch/client/entry/gps-search';
import { createContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useClient, useServices } from '../../state/app-context';

export interface GpsCapture extends GpsSearchState {
  /** Absent once the record can no longer take a position. */
  retry?: () => void;
}

export const GpsContext = createContext<GpsCapture>({});

/** Searches for a fix from a record's first page. */
export function useGpsCapture(session: DraftSession): GpsCapture {
  const { location } = useServices();
  const { device, views } = useClient();
  const search = useMemo(() => {
    const services: GpsServices = {
      readClock: () => device.readClock(),
      watchPosition: (onFix, onFailure) => location.watchPosition(onFix, onFailure),
      hasDraft: (draftId) => views.drafts.getSnapshot().some(({ id }) => id === draftId),
      startTimer: (delayMs, callback) => device.startTimer(delayMs, callback),
    };
    return createGpsSearch(services, session);
  }, [device, views, location, session]);
  const state = useSyncExternalStore(search.subscribe, search.getSnapshot);

  useEffect(() => search.attachSearch(), [search]);

  const canRetry = canCapturePosition(session.getSnapshot().draft, device.readClock().nowMs);
  const retry = canRetry ? search.startSearch : undefined;
  return useMemo(() => ({ ...state, retry }), [state, retry]);
}
