import { expect, test } from 'vitest';
import { addMonths, listDatesOfMonth, listMonths } from './calendar';

test('subtracts months across the start of a year', () => {
  expect(addMonths('2024-02', -11)).toBe('2023-03');
});

test('lists months with both ends', () => {
  expect(listMonths('2023-12', '2024-02')).toEqual(['2023-12', '2024-01', '2024-02']);
});

test('lists the leap day', () => {
  expect(listDatesOfMonth('2024-02').at(-1)).toBe('2024-02-29');
});
