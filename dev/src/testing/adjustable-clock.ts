import type { Clock } from '@catch/domain/time';

export interface AdjustableClock extends Clock {
  setTime(instant: string | number): void;
  advanceTime(durationMs: number): void;
}

/** A clock that runs at normal speed from the time it is set to. */
export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
