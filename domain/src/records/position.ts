import type { GpsStatus, RecordPosition } from './record';
import { createMalformedRejection, type Rejection } from './rejection';

/** A fix whose accuracy in metres is above this has the status `low`. */
const MAX_OK_ACCURACY_M = 100;

export function getFixStatus(gpsAccuracyM: number): GpsStatus {
  return gpsAccuracyM > MAX_OK_ACCURACY_M ? 'low' : 'ok';
}

export function validatePosition({ gpsStatus, lat, lon }: RecordPosition): Rejection | undefined {
  if (gpsStatus === 'unavailable' && (lat !== undefined || lon !== undefined)) {
    return createMalformedRejection('gpsStatus "unavailable" allows no lat or lon');
  }
  if (gpsStatus !== 'unavailable' && (lat === undefined || lon === undefined)) {
    return createMalformedRejection(`gpsStatus "${gpsStatus}" needs lat and lon`);
  }
  return undefined;
}
