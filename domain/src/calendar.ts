/** Sequences of calendar dates (YYYY-MM-DD) and months (YYYY-MM). */
import { DAY_MS } from './time';

const MONTHS_PER_YEAR = 12;

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

function getMonthIndex(month: string): number {
  const [year, monthNumber] = month.split('-');
  return Number(year) * MONTHS_PER_YEAR + Number(monthNumber) - 1;
}

/** Adds `monthCount` months, which may be negative. */
export function addMonths(month: string, monthCount: number): string {
  const monthIndex = getMonthIndex(month) + monthCount;
  const year = String(Math.floor(monthIndex / MONTHS_PER_YEAR)).padStart(4, '0');
  return `${year}-${String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0')}`;
}

/** Both ends are included. */
export function listMonths(firstMonth: string, lastMonth: string): string[] {
  const length = getMonthIndex(lastMonth) - getMonthIndex(firstMonth) + 1;
  return Array.from({ length }, (_, index) => addMonths(firstMonth, index));
}

export function listDatesOfMonth(month: string): string[] {
  const startMs = Date.parse(`${month}-01`);
  const length = (Date.parse(`${addMonths(month, 1)}-01`) - startMs) / DAY_MS;
  return Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}
