import { test } from '@catch/dev/testing/survey-test';
import { expect } from 'vitest';

test.for([
  '/aggregates?from=&to=',
  '/exports/landings.csv?from=&to=',
  '/records?memberId=&flag=&limit=&cursor=',
  '/config?since=',
])('%s is answered as if it had no query', async (url, { survey: { admin } }) => {
  const path = url.split('?')[0]!;
  expect(await admin.fetchBody('GET', url)).toEqual(await admin.fetchBody('GET', path));
});
