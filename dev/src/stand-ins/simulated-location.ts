import type { LocationService } from '@catch/app/src/services';
import { HOUR_MS } from '@catch/domain/time';
import { watchConditions, type Conditions } from './conditions';
import { getSimulatedTime } from './simulated-clock';

/** The beach at Gazi, Kenya. */
const POSITION = { lat: -4.4286, lon: 39.51157 };

const FIXES: Partial<
  Record<Conditions['gps'], { intervalMs: number; accuracyM: number; ageMs: number }>
> = {
  accurate: { intervalMs: 1000, accuracyM: 8, ageMs: 0 },
  inaccurate: { intervalMs: 1000, accuracyM: 240, ageMs: 0 },
  slow: { intervalMs: 20_000, accuracyM: 15, ageMs: 0 },
  stale: { intervalMs: 1000, accuracyM: 5, ageMs: 2 * HOUR_MS },
};

export const SIMULATED_LOCATION: LocationService = {
  watchPosition(onFix, onFailure) {
    let timer: number | undefined;
    const unsubscribe = watchConditions(({ gps }) => {
      clearInterval(timer);
      if (gps === 'denied') queueMicrotask(() => onFailure('denied'));
      const fix = FIXES[gps];
      if (!fix) return;
      timer = window.setInterval(
        () =>
          onFix({
            ...POSITION,
            accuracyM: fix.accuracyM,
            timestampMs: getSimulatedTime() - fix.ageMs,
          }),
        fix.intervalMs,
      );
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
  openSettings: () =>
    alert("A phone opens the app's settings here. Choose another GPS state in the panel."),
};
