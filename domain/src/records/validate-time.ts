import { DAY_MS, MINUTE_MS } from '../time';
import type { RecordUpload } from './record';
import type { Rejection } from './rejection';

export const MAX_FUTURE_MS = 10 * MINUTE_MS;
const MAX_PAST_MS = 30 * DAY_MS;
const MAX_PLAUSIBLE_UPLOAD_DELAY_MS = 365 * DAY_MS;

/**
 * The 30 days count back from `capturedAt`, so a late upload is never too old.
 * `nowMs` is the clock of whoever validates: on the server it exposes a device clock that is fast.
 */
export function validateRecordTime(
  record: Pick<RecordUpload, 'occurredAt' | 'capturedAt'>,
  nowMs: number,
): Rejection | undefined {
  const field = 'occurredAt';
  const occurredMs = Date.parse(record.occurredAt);
  const capturedMs = Date.parse(record.capturedAt);
  if (occurredMs > capturedMs + MAX_FUTURE_MS) return { code: 'time_in_future', field };
  if (occurredMs < capturedMs - MAX_PAST_MS) return { code: 'time_too_old', field };
  if (occurredMs > nowMs + MAX_FUTURE_MS) return { code: 'clock_ahead', field };
  return undefined;
}

/** Whether the server, whose clock says `nowMs`, has reason to doubt the clock that timed `record`. */
export function isClockSuspect(
  record: Pick<RecordUpload, 'capturedAt'>,
  nowMs: number,
  deviceTime?: string,
): boolean {
  const uploadDelayMs = nowMs - Date.parse(record.capturedAt);
  const clockErrorMs = deviceTime === undefined ? 0 : Math.abs(Date.parse(deviceTime) - nowMs);
  return (
    clockErrorMs > MAX_FUTURE_MS ||
    uploadDelayMs < -MAX_FUTURE_MS ||
    uploadDelayMs > MAX_PLAUSIBLE_UPLOAD_DELAY_MS
  );
}
