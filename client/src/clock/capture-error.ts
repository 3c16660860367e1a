import type { StoredRecord } from '../store/stored-record';
import type { ClockReading } from './corrected-clock';

/**
 * Returns what to add to the record's `capturedAt` to get the true time of its first Save: the
 * present, less the time that has passed since. `reading` must come from a trusted clock.
 */
export function estimateClockCorrection(record: StoredRecord, reading: ClockReading): number {
  const capturedMs = Date.parse(record.upload.capturedAt);
  const elapsedMs =
    record.capturedSteadyMs === undefined
      ? reading.nowMs - capturedMs
      : reading.steadyMs - record.capturedSteadyMs;
  return reading.nowMs - Math.max(elapsedMs, 0) - capturedMs;
}
