/** Decides which location fixes become a record's position. */
import { getFixStatus } from '@catch/domain/records/position';
import type { RecordPosition } from '@catch/domain/records/record';
import { MINUTE_MS, SECOND_MS } from '@catch/domain/time';
import { isEditDraft, type Draft } from './draft';

export const GPS_TIMEOUT_MS = 30 * SECOND_MS;

/** A fix this accurate ends the search early, which saves battery. */
export const TARGET_ACCURACY_M = 10;
/** About one metre. */
export const COORDINATE_DECIMAL_PLACES = 5;
const MAX_FIX_AGE_MS = MINUTE_MS;
const MAX_CAPTURE_DELAY_MS = 10 * MINUTE_MS;

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number;
  /** When the position was measured, in epoch milliseconds. Platforms may return a cached fix. */
  timestampMs: number;
}

/**
 * A satellite fix may carry the true time (`nowMs`) and any other the device's (`deviceMs`). The
 * two differ on a phone whose clock is wrong, so a fix is fresh if it is close to either.
 */
export function isFreshFix(
  fix: LocationFix,
  { nowMs, deviceMs }: { nowMs: number; deviceMs: number },
): boolean {
  return [nowMs, deviceMs].some((timeMs) => Math.abs(timeMs - fix.timestampMs) <= MAX_FIX_AGE_MS);
}

/** Returns `position` itself unless `fix` is more accurate. */
export function improvePosition(position: RecordPosition, fix: LocationFix): RecordPosition {
  const gpsAccuracyM = Math.ceil(fix.accuracyM);
  // iOS marks an invalid fix with a negative accuracy.
  const isImprovement = fix.accuracyM >= 0 && gpsAccuracyM < (position.gpsAccuracyM ?? Infinity);
  if (!isImprovement) return position;
  return {
    gpsStatus: getFixStatus(gpsAccuracyM),
    lat: Number(fix.lat.toFixed(COORDINATE_DECIMAL_PLACES)),
    lon: Number(fix.lon.toFixed(COORDINATE_DECIMAL_PLACES)),
    gpsAccuracyM,
  };
}

/** An edit keeps its position, and so does a draft old enough for the monitor to have moved on. */
export function canCapturePosition(draft: Draft, nowMs: number): boolean {
  return !isEditDraft(draft) && Math.abs(nowMs - draft.startedAtMs) <= MAX_CAPTURE_DELAY_MS;
}
