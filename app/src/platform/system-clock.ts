import type { DeviceClock } from '@catch/client/services';

export const SYSTEM_CLOCK: DeviceClock = {
  now: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
