import { getMonth } from '@catch/domain/calendar';
import { DAY_MS, getLocalDate, parseLocalTime } from '@catch/domain/time';
import type { ClientContext } from '../context';
import type { Profile, Tally } from '../model';

/** Counts the profile's records for the organisation's local day, and for its month so far. */
export function readTallies(
  { store, clock }: ClientContext,
  { id: profileId, organisation: { utcOffsetMinutes } }: Profile,
): Promise<{ today: Tally; month: Tally }> {
  const getStartMs = (date: string) => parseLocalTime(date, '00:00', utcOffsetMinutes);
  const today = getLocalDate(clock.readClock().nowMs, utcOffsetMinutes);
  const firstOfMonth = `${getMonth(today)}-01`;
  const endMs = getStartMs(today) + DAY_MS;
  return store.query(async (reader) => ({
    today: await reader.readTally(profileId, getStartMs(today), endMs),
    month: await reader.readTally(profileId, getStartMs(firstOfMonth), endMs),
  }));
}
