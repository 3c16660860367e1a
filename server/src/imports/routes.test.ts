import { registerOrganisation, type MemberSession } from '@catch/dev/testing/api-session';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import { createWorkbook, parseRows } from '@catch/dev/testing/workbook';
import type { FormImport, SiteImport } from '@catch/domain/api/imports';
import type { LandingSite } from '@catch/domain/api/sites';
import type { FormConfig } from '@catch/domain/forms/form';
import { MAX_IMPORT_BYTES } from '@catch/domain/imports/limits';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

let server: TestServer;
let admin: MemberSession;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await registerOrganisation(server.url);
});
afterAll(() => server.stop());

it('reads 5,000 sites and stores none', async () => {
  const sitesBefore = await admin.fetchBody('GET', '/sites');
  const lines = Array.from({ length: 5000 }, (_, index) => `Cove ${index},-4.${index},39.5`);
  const file = Buffer.from(['Site,Lat,Lon', ...lines].join('\n'));
  const { rows } = await admin.fetchBody<SiteImport>('POST', '/sites/import', file);
  expect(rows).toHaveLength(5000);
  expect(await admin.fetchBody('GET', '/sites')).toEqual(sitesBefore);
});

it('refuses a file above the limit, and names the limit', async () => {
  const { body } = await admin.sendRequest(
    'POST',
    '/sites/import',
    Buffer.alloc(MAX_IMPORT_BYTES + 1),
  );
  expect(body).toMatchObject({
    status: 413,
    note: { code: 'file_too_large', params: { max: 10 } },
  });
});

it('names the cause when a file is not an XLSForm', async () => {
  const { body } = await admin.sendRequest('POST', '/config/import', Buffer.from('Site\nGazi'));
  expect(body).toMatchObject({
    status: 422,
    code: 'file_unreadable',
    note: { code: 'survey_missing' },
  });
});

it('publishes conditions on the mapped site and species with their ids', async () => {
  const site = await admin.fetchBody<LandingSite>('POST', '/sites', { name: 'North Cove' });
  const file = createWorkbook({
    survey: parseRows(`
      type             | name  | relevant
      select_one coves | cove
      begin_repeat     | catch
      select_one fish  | kind
      text             | den   | \${cove} = 'north' and \${kind} = 'pweza'
      end_repeat`),
    choices: parseRows(`
      list_name | name  | label
      coves     | north | North Cove
      fish      | pweza | Octopus (Octopus cyanea)`),
  });
  const { fields, species } = await admin.fetchBody<FormImport>(
    'POST',
    '/config/import?site=cove&species=kind',
    file,
  );
  const config = await admin.fetchBody<FormConfig>('POST', '/config', { fields });
  expect(config.fields[1]?.showWhen).toEqual({
    all: [
      { field: '$site', operator: 'eq', value: site.id },
      { field: 'species', operator: 'eq', value: String(species[0]?.aphiaId) },
    ],
  });
});
