import { enrolMonitor, registerOrganisation } from '@catch/dev/testing/api-session';
import { createServerReset } from '@catch/dev/testing/server-reset';
import { startTestServer } from '@catch/dev/testing/test-server';
import type { LandingSite } from '@catch/domain/api/sites';
import { SITE_FIELD } from '@catch/domain/forms/condition';
import type { FormConfig } from '@catch/domain/forms/form';
import { PRESETS } from '@catch/domain/presets/presets';
import { afterAll, beforeEach, expect, test } from 'vitest';

const NOTE = { key: 'note', type: 'text' };

const server = await startTestServer();
afterAll(server.stop);

const admin = await registerOrganisation(server.url);
beforeEach(await createServerReset(server));

function publishFields(fields: object[], basedOn?: number | string) {
  return admin.sendRequest<FormConfig>('POST', '/config', { fields, basedOn });
}

test("a new organisation starts with its preset's form", async () => {
  const config = await admin.fetchBody('GET', '/config');
  expect(config).toMatchObject({
    id: admin.organisation.activeConfigId,
    version: 1,
    fields: PRESETS.KE.fields,
  });
});

test('an unchanged form answers 204', async () => {
  expect((await admin.sendRequest('GET', '/config?since=1')).status).toBe(204);
});

test('a caller that holds no version can leave since empty', async () => {
  expect(await admin.fetchBody('GET', '/config?since=')).toMatchObject({ version: 1 });
});

test('a phone that is ahead of a restored server gets the form', async () => {
  expect(await admin.fetchBody('GET', '/config?since=5')).toMatchObject({ version: 1 });
});

test('a monitor receives a published version', async () => {
  const monitor = await enrolMonitor(admin);
  const { status, body } = await publishFields([NOTE], 1);
  expect(status).toBe(201);
  expect(await monitor.fetchBody('GET', '/config?since=1')).toEqual({ ...body, version: 2 });
});

test('missing and null properties take their defaults', async () => {
  const { body } = await publishFields([
    { ...NOTE, min: null, unit: null, choices: null, showWhen: null },
    { key: 'weight', type: 'decimal', max: null },
    { key: 'price', type: 'decimal' },
  ]);
  const common = { required: false, labels: {}, prompts: {} };
  const lineNumber = { ...common, type: 'decimal', level: 'line', min: 0 };
  expect(body.fields).toEqual([
    { ...common, ...NOTE, level: 'trip', icon: 'question' },
    { ...lineNumber, key: 'weight', icon: 'weight', max: 5000, unit: 'kg' },
    { ...lineNumber, key: 'price', icon: 'price', unit: 'KES' },
  ]);
});

test("a nested condition on one of the organisation's sites is stored whole", async () => {
  const [site] = await admin.fetchBody<LandingSite[]>('GET', '/sites');
  const showWhen = { any: [{ all: [{ field: SITE_FIELD, operator: 'eq', value: site!.id }] }] };
  await publishFields([{ ...NOTE, showWhen }]);
  expect(await admin.fetchBody('GET', '/config')).toMatchObject({ fields: [{ showWhen }] });
});

test('an unsatisfiable form is refused, naming the field', async () => {
  const { body } = await publishFields([NOTE, { key: 'bait', type: 'choice', required: true }]);
  expect(body).toMatchObject({
    status: 422,
    code: 'form_invalid',
    field: 'bait',
    problems: [{ field: 'bait', code: 'no_choices' }],
  });
});

test('a retired key cannot return with another type', async () => {
  await publishFields([NOTE]);
  const { body } = await publishFields([{ key: 'boat', type: 'text' }]);
  expect(body).toMatchObject({ status: 422, problems: [{ field: 'boat', code: 'type_changed' }] });
});

test('the list of keys includes retired ones', async () => {
  await publishFields([NOTE]);
  const keys = await admin.fetchBody('GET', '/config/keys');
  expect(keys).toContainEqual(
    expect.objectContaining({ key: 'boat', type: 'choice', level: 'trip' }),
  );
});

test('the list of keys includes the choices that earlier versions had', async () => {
  const tide = { key: 'tide', type: 'choice' };
  await publishFields([{ ...tide, choices: [{ value: 'high' }, { value: 'low' }] }]);
  await publishFields([{ ...tide, choices: [{ value: 'high' }] }]);
  await publishFields([NOTE]);
  const keys = await admin.fetchBody<{ key: string }[]>('GET', '/config/keys');
  expect(keys.find(({ key }) => key === 'tide')).toMatchObject({
    choices: [{ value: 'high' }],
    retiredChoices: [{ value: 'low' }],
  });
});

test('of concurrent edits of one version, only one is published', async () => {
  const replies = await Promise.all([1, 1, 1].map((basedOn) => publishFields([NOTE], basedOn)));
  expect(replies.map((reply) => reply.status).sort((a, b) => a - b)).toEqual([201, 409, 409]);
});

test('concurrent forms without basedOn get consecutive versions', async () => {
  const replies = await Promise.all([publishFields([NOTE]), publishFields([NOTE])]);
  expect(new Set(replies.map((reply) => reply.body.version))).toEqual(new Set([2, 3]));
});

test("basedOn can be the form's id", async () => {
  expect((await publishFields([NOTE], admin.organisation.activeConfigId)).status).toBe(201);
});

test('an earlier version stays readable', async () => {
  const firstConfig = await admin.fetchBody<FormConfig>('GET', '/config');
  await publishFields([NOTE]);
  expect(await admin.fetchBody('GET', `/configs/${firstConfig.id}`)).toEqual(firstConfig);
});

test("another organisation's form is not found", async () => {
  const { organisation } = await registerOrganisation(server.url);
  const { status } = await admin.sendRequest('GET', `/configs/${organisation.activeConfigId}`);
  expect(status).toBe(404);
});

test('a form of 250 questions and 10,000 choices is published', async () => {
  const labels = { en: 'Fishing village', sw: 'Kijiji cha wavuvi', pt: 'Aldeia de pescadores' };
  const choices = Array.from({ length: 40 }, (_, index) => ({ value: `village_${index}`, labels }));
  const fields = Array.from({ length: 250 }, (_, index) => ({
    key: `q${index}`,
    type: 'choice',
    choices,
  }));
  expect((await publishFields(fields)).status).toBe(201);
});

test('a condition nested 100,000 deep is refused', async () => {
  const showWhen = `${'{"all":['.repeat(100_000)}${']}'.repeat(100_000)}`;
  const response = await fetch(`${server.url}/config`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.tokens.accessToken}`,
      'content-type': 'application/json',
    },
    body: `{"fields":[{"key":"note","type":"text","showWhen":${showWhen}}]}`,
  });
  expect(response.status).toBe(400);
});

test('a label that PostgreSQL cannot store is a malformed request', async () => {
  expect((await publishFields([{ ...NOTE, labels: { en: 'a\0b' } }])).status).toBe(400);
});

test('a field of an unknown type is refused by its key', async () => {
  const { body } = await admin.sendRequest('POST', '/config', {
    fields: [NOTE, { key: 'photo', type: 'image' }],
  });
  expect(body).toMatchObject({ status: 422, code: 'form_invalid', field: 'photo' });
});
