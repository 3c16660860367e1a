import { MINUTE_MS } from '@catch/domain/time';
import type { DeviceClock } from '../services';
import type { Store } from '../store/open-store';
import { applyObservation, applyServerTime, type ClockState } from './clock-state';

/** A clock set back by less than this while the app is closed can go unnoticed. */
const CHECKPOINT_INTERVAL_MS = 5 * MINUTE_MS;
/** A slower reply was suspended with the app, so its `serverTime` is stale. */
const MAX_ROUND_TRIP_MS = MINUTE_MS;

export interface ClockReading {
  /** The uncorrected wall clock. */
  deviceMs: number;
  nowMs: number;
  isSuspect: boolean;
  /** The wall clock without the jumps seen. Only differences between readings have a meaning. */
  steadyMs: number;
}

export type CorrectedClock = ReturnType<typeof createCorrectedClock>;

export function createCorrectedClock(deviceClock: DeviceClock, store: Store) {
  let checkpoint = store.getRow('clock');
  let state = checkpoint ?? { wallMs: deviceClock.now(), offsetMs: 0, jumpTotalMs: 0 };
  let lastMonotonicMs = deviceClock.getMonotonicMs();
  let isContinuous = false;

  function setState(nextState: ClockState): void {
    state = nextState;
    if (checkpoint && !needsCheckpoint(checkpoint, state)) return;
    checkpoint = state;
    store
      .commit((transaction) => transaction.putDocument('clock', {}, state))
      // The next reading tries again.
      .catch(() => (checkpoint = undefined));
  }

  function readClock(): ClockReading {
    const monotonicMs = deviceClock.getMonotonicMs();
    const elapsedMs = Math.round(monotonicMs - lastMonotonicMs);
    lastMonotonicMs = monotonicMs;
    setState(applyObservation(state, { wallMs: deviceClock.now(), elapsedMs, isContinuous }));
    return {
      deviceMs: state.wallMs,
      nowMs: state.wallMs + state.offsetMs,
      isSuspect: state.lastTrustedMs !== undefined,
      steadyMs: state.wallMs - state.jumpTotalMs,
    };
  }

  function setForeground(isForeground: boolean): void {
    readClock();
    isContinuous = isForeground;
  }

  /** Learns the offset from the reply to `sendRequest`, and returns that reply. */
  async function learnOffset<Reply extends { serverTime: string }>(
    sendRequest: () => Promise<Reply>,
  ): Promise<Reply> {
    const startMs = readClock().steadyMs;
    const reply = await sendRequest();
    if (readClock().steadyMs - startMs <= MAX_ROUND_TRIP_MS) {
      setState(applyServerTime(state, Date.parse(reply.serverTime)));
    }
    return reply;
  }

  setForeground(true);
  return { readClock, setForeground, learnOffset };
}

function needsCheckpoint(checkpoint: ClockState, state: ClockState): boolean {
  return (
    state.offsetMs !== checkpoint.offsetMs ||
    state.jumpTotalMs !== checkpoint.jumpTotalMs ||
    state.lastTrustedMs !== checkpoint.lastTrustedMs ||
    state.wallMs - checkpoint.wallMs >= CHECKPOINT_INTERVAL_MS
  );
}
