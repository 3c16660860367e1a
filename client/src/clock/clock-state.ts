/** What the device knows about its wall clock, and how each observation changes that. */
import { DAY_MS, MINUTE_MS } from '@catch/domain/time';

/** Differences up to this are latency or routine adjustment, not a wrong clock. */
const TOLERANCE_MS = 2 * MINUTE_MS;
/** A longer gap between two observations is taken for a wrong date rather than for disuse. */
const MAX_IDLE_MS = 365 * DAY_MS;

export interface ClockState {
  /** The wall clock at the last observation. */
  wallMs: number;
  /** Server time minus wall time, as learned at the last sync. */
  offsetMs: number;
  /** Sum of all jumps seen. Wall time minus this sum advances steadily across them. */
  jumpTotalMs: number;
  /** The last trusted time. It is present only while the clock is suspect. */
  lastTrustedMs?: number;
}

export interface ClockObservation {
  wallMs: number;
  /** Monotonic time since the last observation, which is 0 across a restart. */
  elapsedMs: number;
  /** The app was in the foreground throughout, so `elapsedMs` omits no sleep. */
  isContinuous: boolean;
}

export function applyObservation(state: ClockState, observation: ClockObservation): ClockState {
  const { wallMs, elapsedMs, isContinuous } = observation;
  const expectedWallMs = state.wallMs + elapsedMs;
  const driftMs = wallMs - expectedWallMs;
  if (!isJump(state, driftMs, isContinuous)) return { ...state, wallMs };

  const lastTrustedMs = state.lastTrustedMs ?? expectedWallMs + state.offsetMs;
  return {
    wallMs,
    offsetMs: 0,
    jumpTotalMs: state.jumpTotalMs + estimateJump(state, driftMs, isContinuous),
    lastTrustedMs: isCorrection(state, driftMs, wallMs) ? undefined : lastTrustedMs,
  };
}

export function applyServerTime(state: ClockState, serverMs: number): ClockState {
  const offsetMs = serverMs - state.wallMs;
  return {
    wallMs: state.wallMs,
    offsetMs: Math.abs(offsetMs) > TOLERANCE_MS ? offsetMs : 0,
    jumpTotalMs: state.jumpTotalMs,
  };
}

/** Sleep and restarts also put the wall clock ahead of the monotonic one, but never behind it. */
function couldBeIdleTime(driftMs: number, isContinuous: boolean): boolean {
  return !isContinuous && driftMs > 0 && driftMs <= MAX_IDLE_MS;
}

function isJump(state: ClockState, driftMs: number, isContinuous: boolean): boolean {
  if (Math.abs(driftMs) <= TOLERANCE_MS) return false;
  if (!couldBeIdleTime(driftMs, isContinuous)) return true;
  // Idle time can hide the correction of a slow clock, after which its offset would apply twice.
  // Every night could hide a few hours, so only an offset of a day or more is discarded.
  const couldHideCorrection = state.offsetMs >= DAY_MS && driftMs >= state.offsetMs;
  return couldHideCorrection || matchesOffset(state, driftMs);
}

function estimateJump(state: ClockState, driftMs: number, isContinuous: boolean): number {
  return couldBeIdleTime(driftMs, isContinuous) ? state.offsetMs : driftMs;
}

function matchesOffset(state: ClockState, driftMs: number): boolean {
  return Math.abs(driftMs - state.offsetMs) <= TOLERANCE_MS;
}

/** Whether the jump corrected the clock: by its known error, or back from a date years away. */
function isCorrection(state: ClockState, driftMs: number, wallMs: number): boolean {
  if (state.lastTrustedMs === undefined) return matchesOffset(state, driftMs);
  const wasYearsAway = Math.abs(state.wallMs - state.lastTrustedMs) > MAX_IDLE_MS;
  const sinceTrustedMs = wallMs - state.lastTrustedMs;
  return wasYearsAway && sinceTrustedMs >= -TOLERANCE_MS && sinceTrustedMs <= MAX_IDLE_MS;
}
