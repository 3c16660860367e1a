/** Adapts the geolocation library's watch to `LocationService.watchPosition`. */
import type { LocationFix } from '@catch/client/entry/gps';
import { SECOND_MS, type Clock } from '@catch/domain/time';
import type Geolocation from '@react-native-community/geolocation';
import type { GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationService } from '../../services';

/** Less than the second between two fixes, so that a burst of cached fixes is not taken as live. */
const MAX_DELIVERY_JITTER_MS = SECOND_MS / 2;

export type LocationAccess = 'granted' | 'approximate' | 'denied';
export type NativeGeolocation = Pick<typeof Geolocation, 'watchPosition' | 'clearWatch'>;

/** A new watch ends the previous one, because the library gives overlapping watches the same id. */
export function createPositionWatcher(
  geolocation: NativeGeolocation,
  clock: Clock,
  requestAccess: () => Promise<LocationAccess>,
): LocationService['watchPosition'] {
  let stopPreviousWatch: (() => void) | undefined;

  return (onFix, onFailure) => {
    let watchId: number | undefined;
    let isStopped = false;

    async function startWatch() {
      const access = await requestAccess();
      if (isStopped) return;
      if (access === 'denied') return onFailure('denied');
      const convertPosition = createPositionConverter(clock);
      watchId = geolocation.watchPosition(
        (position) => onFix(convertPosition(position)),
        (error) => onFailure(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        {
          // Under an approximate grant, Android finds no provider for high accuracy.
          enableHighAccuracy: access === 'granted',
          // The default of 100 m would give a user who stands still only the first, worst fix.
          distanceFilter: 0,
        },
      );
    }

    function stopWatch() {
      if (!isStopped && watchId !== undefined) geolocation.clearWatch(watchId);
      isStopped = true;
    }

    stopPreviousWatch?.();
    stopPreviousWatch = stopWatch;
    startWatch().catch(() => {
      if (!isStopped) onFailure('unavailable');
    });
    return stopWatch;
  };
}

/**
 * Android stamps a GPS fix with satellite time, which looks stale beside a wrong device clock.
 * Timestamps that advance with the device clock are live, so those are replaced by its time.
 */
function createPositionConverter(clock: Clock): (position: GeolocationResponse) => LocationFix {
  let previous: { timestamp: number; offsetMs: number } | undefined;

  return ({ coords, timestamp }) => {
    const nowMs = clock.now();
    const offsetMs = nowMs - timestamp;
    const isLive =
      previous !== undefined &&
      timestamp > previous.timestamp &&
      Math.abs(offsetMs - previous.offsetMs) < MAX_DELIVERY_JITTER_MS;
    previous = { timestamp, offsetMs };
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs: isLive ? nowMs : timestamp,
    };
  };
}
