import { addMonths, getMonth, listDatesOfMonth } from '@catch/domain/calendar';

/** The periods that a report offers by name. Both dates are included. */
export function listNamedPeriods(today: string) {
  const month = getMonth(today);
  const year = Number(today.slice(0, 'YYYY'.length));
  return [
    { name: 'allDates', from: undefined, to: undefined },
    { name: 'thisMonth', ...getMonthRange(month) },
    { name: 'lastMonth', ...getMonthRange(addMonths(month, -1)) },
    { name: 'thisYear', ...getYearRange(year) },
    { name: 'lastYear', ...getYearRange(year - 1) },
  ] as const;
}

function getMonthRange(month: string) {
  return { from: `${month}-01`, to: listDatesOfMonth(month).at(-1) };
}

function getYearRange(year: number) {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}
