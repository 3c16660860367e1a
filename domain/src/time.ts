import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMAT = 'YYYY-MM-DD';

export interface Clock {
  /** Wall-clock time in milliseconds since the Unix epoch. */
  now(): number;
}

/**
 * Returns the calendar date of `instant` at `utcOffsetMinutes`. A fixed offset is exact because
 * none of the five countries observes daylight saving time.
 */
export function getLocalDate(instant: string | number, utcOffsetMinutes: number): string {
  const localMs = new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS;
  return formatInstant(localMs).slice(0, DATE_FORMAT.length);
}

/** Adds `dayCount` days, which may be negative, to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Formats epoch milliseconds as RFC 3339 in UTC. */
export function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Returns the time of day of `instant` at `utcOffsetMinutes`, as HH:mm. */
export function getLocalTime(instant: string | number, utcOffsetMinutes: number): string {
  return dayjs.utc(instant).add(utcOffsetMinutes, 'minute').format('HH:mm');
}

/** The inverse of `getLocalDate` and `getLocalTime`. Returns epoch milliseconds. */
export function parseLocalTime(date: string, time: string, utcOffsetMinutes: number): number {
  return Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * MINUTE_MS;
}

/** True for a date that exists, written as YYYY-MM-DD. */
export function isCalendarDate(text: string): boolean {
  // dayjs turns 31 February into 3 March, so only a date that survives the round trip exists.
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && addDays(text, 0) === text;
}
