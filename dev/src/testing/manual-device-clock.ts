import type { DeviceClock } from '@catch/client/services';
import type { Clock } from '@catch/domain/time';

export interface ManualDeviceClock extends DeviceClock {
  /** Moves the wall clock alone, as a user or a flat battery does. */
  shiftWallClock(shiftMs: number): void;
  /** Takes `durationMs` of the true time that has passed off the monotonic counter, as sleep does. */
  discountSleep(durationMs: number): void;
  /** Brings every timer `durationMs` nearer and fires those that are due. It moves no clock. */
  advanceTimers(durationMs: number): void;
  /** The remaining delay of each timer, shortest first. */
  listTimerDelays(): number[];
}

/** A device's clock that follows `trueClock`, and whose timers fire only on `advanceTimers`. */
export function createManualDeviceClock(trueClock: Clock): ManualDeviceClock {
  const timers = new Set<{ remainingMs: number; callback: () => void }>();
  let wallErrorMs = 0;
  let monotonicOriginMs = trueClock.now();

  const listTimers = () =>
    [...timers].sort((first, second) => first.remainingMs - second.remainingMs);

  return {
    now: () => trueClock.now() + wallErrorMs,
    getMonotonicMs: () => trueClock.now() - monotonicOriginMs,
    startTimer(delayMs, callback) {
      const timer = { remainingMs: delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    shiftWallClock(shiftMs) {
      wallErrorMs += shiftMs;
    },
    discountSleep(durationMs) {
      monotonicOriginMs += durationMs;
    },
    advanceTimers(durationMs) {
      for (const timer of listTimers()) {
        timer.remainingMs -= durationMs;
        if (timer.remainingMs <= 0 && timers.delete(timer)) timer.callback();
      }
    },
    listTimerDelays: () => listTimers().map((timer) => timer.remainingMs),
  };
}
