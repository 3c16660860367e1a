import type { Language } from '@catch/domain/languages';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createI18n, loadLanguage } from './create-i18n';
import { createFormatters } from './formatters';

const EAST_AFRICA_OFFSET_MINUTES = 180;

async function loadFormatters(language: Language, utcOffsetMinutes = 0) {
  const i18n = createI18n();
  await loadLanguage(i18n, language);
  return createFormatters(i18n.getFixedT(language), utcOffsetMinutes);
}

describe('formatNumber', () => {
  it.each([
    ['en', '1,234,567.5'],
    ['sw', '1,234,567.5'],
    ['mg', '1\u00a0234\u00a0567,5'],
    ['pt', '1\u00a0234\u00a0567,5'],
    ['fr', '1\u00a0234\u00a0567,5'],
    ['af', '1\u00a0234\u00a0567,5'],
    ['xh', '1\u00a0234\u00a0567.5'],
    ['zu', '1,234,567.5'],
  ] as const)('uses the separators of %s', async (language, expected) => {
    const { formatNumber } = await loadFormatters(language);
    expect(formatNumber(1_234_567.5)).toBe(expected);
  });

  it.each([
    ['does not group three digits', 999, '999'],
    ['does not group the fraction', 0.1234, '0.1234'],
    ['puts no separator after a minus sign', -123_456, '-123,456'],
    ['hides floating-point error', 0.1 + 0.2, '0.3'],
    ['omits the sign of a value that rounds to zero', -0.00001, '0'],
  ])('%s', async (_behaviour, value, expected) => {
    const { formatNumber } = await loadFormatters('en');
    expect(formatNumber(value)).toBe(expected);
  });

  it('rounds to maxDecimalPlaces before it groups', async () => {
    const { formatNumber } = await loadFormatters('en');
    expect(formatNumber(999.96, 1)).toBe('1,000');
  });
});

describe('formatWeight', () => {
  it('appends the unit to the rounded number', async () => {
    const { formatWeight } = await loadFormatters('pt');
    expect(formatWeight(12.46, 1)).toBe('12,5 kg');
  });
});

describe('formatDate', () => {
  it.each([
    ['en', '5 Aug 2026'],
    ['sw', '5 Ago 2026'],
    ['mg', '5 Aog 2026'],
    ['pt', '5 ago. 2026'],
    ['fr', '5 août 2026'],
    ['af', '5 Aug. 2026'],
    ['xh', '5 Aga 2026'],
    ['zu', '5 Aga 2026'],
  ] as const)('uses the month names of %s', async (language, expected) => {
    const { formatDate } = await loadFormatters(language);
    expect(formatDate('2026-08-05')).toBe(expected);
  });

  it.each(['America/Bogota', 'Africa/Nairobi'])(
    'keeps the date on a device in %s',
    async (zone) => {
      vi.stubEnv('TZ', zone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const { formatDate } = await loadFormatters('en');
      expect(formatDate('2026-03-10')).toBe('10 Mar 2026');
    },
  );

  it('does not apply the UTC offset to a calendar date', async () => {
    const { formatDate } = await loadFormatters('en', -600);
    expect(formatDate('2026-01-01')).toBe('1 Jan 2026');
  });
});

describe('formatDayAndMonth', () => {
  it('omits the year', async () => {
    const { formatDayAndMonth } = await loadFormatters('sw');
    expect(formatDayAndMonth('2026-03-09')).toBe('9 Mac');
  });
});

describe('formatMonth', () => {
  it('formats a date that has no day', async () => {
    const { formatMonth } = await loadFormatters('fr');
    expect(formatMonth('2026-12')).toBe('déc. 2026');
  });
});

describe('formatTime', () => {
  it('gives the 24-hour time at the UTC offset', async () => {
    const { formatTime } = await loadFormatters('en', EAST_AFRICA_OFFSET_MINUTES);
    expect(formatTime('2026-08-05T14:05:00Z')).toBe('17:05');
  });
});

describe('formatDateTime', () => {
  it('gives the local date when it differs from the UTC date', async () => {
    const { formatDateTime } = await loadFormatters('en', EAST_AFRICA_OFFSET_MINUTES);
    expect(formatDateTime('2026-12-31T22:30:00Z')).toBe('1 Jan 2027, 01:30');
  });

  it('accepts epoch milliseconds', async () => {
    const { formatDateTime } = await loadFormatters('en');
    expect(formatDateTime(Date.UTC(2026, 7, 5, 6, 30))).toBe('5 Aug 2026, 06:30');
  });
});
