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

test('an optional property that is null counts as left out', async ({ survey: { admin } }) => {
  const body = { displayName: 'Juma', email: null, role: 'monitor' };
  expect(await admin.fetchBody('POST', '/members', body)).toHaveProperty('code');
});

test('a required property that is null is refused by name', async ({ survey: { admin } }) => {
  const { body } = await admin.sendRequest('POST', '/sites', { name: null });
  expect(body).toMatchObject({ status: 400, detail: expect.stringContaining('name') });
});
