import { expect, test } from 'vitest';
import { listNamedPeriods } from './named-periods';

test.for([
  { today: '2024-02-10', name: 'thisMonth', from: '2024-02-01', to: '2024-02-29' },
  { today: '2024-01-31', name: 'lastMonth', from: '2023-12-01', to: '2023-12-31' },
  { today: '2024-01-01', name: 'lastYear', from: '2023-01-01', to: '2023-12-31' },
])('on $today, $name is $from to $to', ({ today, ...expected }) => {
  expect(listNamedPeriods(today)).toContainEqual(expected);
});
