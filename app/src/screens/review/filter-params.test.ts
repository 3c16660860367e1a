import { expect, it } from 'vitest';
import { removeInvalidDates } from './filter-params';

it.each(['yesterday', '2027-03', '2027-02-31', '2027-13-45'])(
  'ignores the date "%s" in an address',
  (from) => {
    expect(removeInvalidDates({ from, to: '2027-03-10' })).toEqual({ to: '2027-03-10' });
  },
);
