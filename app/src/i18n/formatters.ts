/**
 * Formats numbers and dates from the catalogue's own patterns. `Intl` has no data for Malagasy,
 * isiXhosa or isiZulu on many phones and browsers.
 */
import { DECIMAL_PLACES } from '@catch/domain/records/decimal';
import { getLocalDate, getLocalTime } from '@catch/domain/time';
import type { TFunction } from 'i18next';
import { createContext } from 'react';
import { useRequiredContext } from '../state/app-context';

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(t: TFunction, utcOffsetMinutes: number) {
  const decimalMark = t('formats.decimalMark');
  const groupSeparator = t('formats.groupSeparator');
  const monthNames = t('formats.shortMonths').split(',');

  function formatNumber(value: number, maxDecimalPlaces = DECIMAL_PLACES): string {
    const [whole = '', fraction] = String(Number(value.toFixed(maxDecimalPlaces))).split('.');
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return fraction ? grouped + decimalMark + fraction : grouped;
  }

  /** Splits the text rather than parsing it, so no time zone can move the date. */
  function getDateParts(date: string) {
    const [year, month, day] = date.split('-');
    return { year: Number(year), month: monthNames[Number(month) - 1] ?? '', day: Number(day) };
  }

  const formatDate = (date: string) => t('formats.date', getDateParts(date));
  const formatTime = (instant: string | number) => getLocalTime(instant, utcOffsetMinutes);

  return {
    decimalMark,
    formatNumber,
    formatWeight: (kilograms: number, maxDecimalPlaces?: number) =>
      t('formats.weight', { value: formatNumber(kilograms, maxDecimalPlaces) }),
    /** `date` is YYYY-MM-DD. */
    formatDate,
    formatDayAndMonth: (date: string) => t('formats.dayAndMonth', getDateParts(date)),
    /** `month` is YYYY-MM. */
    formatMonth: (month: string) => t('formats.month', getDateParts(month)),
    formatTime,
    formatDateTime: (instant: string | number) =>
      t('formats.dateTime', {
        date: formatDate(getLocalDate(instant, utcOffsetMinutes)),
        time: formatTime(instant),
      }),
  };
}

export const FormattersContext = createContext<Formatters | undefined>(undefined);

/** Instants are shown in the organisation's time zone, wherever the device is. */
export const useFormatters = () => useRequiredContext(FormattersContext, 'FormattersContext');
