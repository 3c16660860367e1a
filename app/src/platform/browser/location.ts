import type { LocationService } from '../../services';

export const BROWSER_LOCATION: LocationService = {
  watchPosition(onFix, onFailure) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          timestampMs: timestamp,
        }),
      (error) => onFailure(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
