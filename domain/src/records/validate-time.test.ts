import { describe, expect, it } from 'vitest';
import { DAY_MS, formatInstant, MINUTE_MS } from '../time';
import { isClockSuspect, validateRecordTime } from './validate-time';

const NOW_MS = Date.parse('2027-03-10T00:20:00+03:00');
const formatOffset = (offsetMs: number) => formatInstant(NOW_MS + offsetMs);

describe('validateRecordTime', () => {
  it.each([
    ['10 minutes ahead', 10 * MINUTE_MS, undefined],
    ['over 10 minutes ahead', 10 * MINUTE_MS + 1, 'time_in_future'],
    ['30 days back', -30 * DAY_MS, undefined],
    ['over 30 days back', -30 * DAY_MS - 1, 'time_too_old'],
  ])('judges an occurredAt that is %s', (_description, offsetMs, code) => {
    const record = { occurredAt: formatOffset(offsetMs), capturedAt: formatOffset(0) };
    expect(validateRecordTime(record, NOW_MS)?.code).toBe(code);
  });

  it('accepts now at 00:20 in Madagascar, which is still yesterday in UTC', () => {
    const record = { occurredAt: '2027-03-10T00:20:00+03:00', capturedAt: '2027-03-09T21:20:00Z' };
    expect(validateRecordTime(record, NOW_MS)).toBeUndefined();
  });

  it('counts the 30 days from capturedAt, however late the upload', () => {
    const record = {
      occurredAt: formatOffset(-45 * DAY_MS),
      capturedAt: formatOffset(-40 * DAY_MS),
    };
    expect(validateRecordTime(record, NOW_MS)).toBeUndefined();
  });

  it("blames the device's clock if capturedAt is as far ahead as occurredAt", () => {
    const instant = formatOffset(3 * DAY_MS);
    const record = { occurredAt: instant, capturedAt: instant };
    expect(validateRecordTime(record, NOW_MS)?.code).toBe('clock_ahead');
  });
});

describe('isClockSuspect', () => {
  it.each([
    [-40, false],
    [-366, true],
    [1, true],
  ])('for a capturedAt %d days from now is %s', (dayCount, expected) => {
    expect(isClockSuspect({ capturedAt: formatOffset(dayCount * DAY_MS) }, NOW_MS)).toBe(expected);
  });

  it.each([
    [-11, true],
    [10, false],
    [11, true],
  ])('for a deviceTime %d minutes from now is %s', (minuteCount, expected) => {
    const deviceTime = formatOffset(minuteCount * MINUTE_MS);
    expect(isClockSuspect({ capturedAt: formatOffset(0) }, NOW_MS, deviceTime)).toBe(expected);
  });
});
