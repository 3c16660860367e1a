import { randomUUID } from 'node:crypto';
import { registerOrganisation, type MemberSession } from '@catch/dev/testing/api-session';
import { DraftDriver } from '@catch/dev/testing/draft-driver';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import type { FormImport } from '@catch/domain/api/imports';
import type { LandingSite } from '@catch/domain/api/sites';
import type { FormConfig } from '@catch/domain/forms/form';
import { readTable } from '@catch/server/imports/read-table';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { readDataFile } from './data-files';

const KALLUUN = 'forms/somalia-project-kalluun.xlsx';
const KALLUUN_MAPPING = {
  site: 'site',
  date: 'Sample_date',
  position: 'GPS',
  gear: 'gear',
  fishers: 'crew_num',
  hours: 'activefishing',
  species: 'species3Alpha',
  count: 'totalnumber',
  price: 'PriceKg',
  length: 'length',
};
const YELLOWFIN_ID = '127027';

let server: TestServer;
let admin: MemberSession;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await registerOrganisation(server.url);
});
afterAll(() => server.stop());

function importForm(path: string, mapping: Record<string, string> = {}) {
  return admin.fetchBody<FormImport>(
    'POST',
    `/config/import?${new URLSearchParams(mapping)}`,
    readDataFile(path),
  );
}

test.each([
  [KALLUUN, 33],
  ['forms/esri-forage-fish-beach-survey.xlsx', 27],
  ['forms/mozambique-hluvukani-parcels.xlsx', 46],
  ['forms/pyxform/choice_filter_test.xlsx', 3],
  ['forms/pyxform/or_other.xlsx', 3],
  ['forms/pyxform/xlsform_spec_test.xlsx', 23],
])(
  '%s is published with %d fields, and every other question is in a note',
  async (path, fieldCount) => {
    const { fields, notes } = await importForm(path);
    const [survey] = await readTable(readDataFile(path));
    const missingRows = survey!.rows.filter(
      ([type, name], index) =>
        type &&
        !/^(type$|(begin|end)[ _])/.test(type) &&
        !fields.some(({ key }) => key === name) &&
        !notes.some(({ sheet, row }) => sheet === 'survey' && row === index + 1),
    );
    expect(missingRows).toEqual([]);
    expect((await admin.fetchBody<FormConfig>('POST', '/config', { fields })).fields).toHaveLength(
      fieldCount,
    );
  },
);

test("the Kalluun form's suggestions do not take one fish's weight for the line's", async () => {
  expect((await importForm(KALLUUN)).suggestedMapping).toEqual(KALLUUN_MAPPING);
});

test('the Kalluun form is imported, published and filled in', async () => {
  const { fields, sites, species } = await importForm(KALLUUN, KALLUUN_MAPPING);
  const site = await admin.fetchBody<LandingSite>('POST', '/sites', sites[0]);
  await admin.fetchBody('POST', '/species:batch', { rows: species });
  const config = await admin.fetchBody<FormConfig>('POST', '/config', { fields });

  const skipped = undefined;
  const driver = new DraftDriver(config.fields)
    .submitAnswers('MAJSomaliland', 'MINBerbera', ['Not_listed'], 'Hodan')
    .submitAnswers(skipped, 'Houri', 'Somali', 6.5, 3, 'Handline', 12, skipped, '1', 1)
    .submitAnswers('05:00', '11:30', 6.5, '1', '0', 4, '5', '4', '1')
    .addLine(YELLOWFIN_ID, 2, 3.5)
    .addIndividual(0, 82, 9.4)
    .openStep({ kind: 'catch' })
    .goNext()
    .submitAnswers(skipped, '0');
  const now = new Date(server.clock.now()).toISOString();
  const record = {
    ...driver.buildRecord(),
    id: randomUUID(),
    configId: config.id,
    configVersion: config.version,
    landingSiteId: site.id,
    occurredAt: now,
    capturedAt: now,
    updatedAt: now,
  };
  const receipt = await admin.fetchBody('POST', '/records:batch', { records: [record] });

  expect(receipt).toMatchObject({ results: [{ status: 'sent' }] });
  expect(await admin.fetchBody('GET', `/records/${record.id}`)).toMatchObject({
    values: { unknown_enumerator: 'Hodan', gear: 'Handline', fishers: 3, hours: 6.5 },
    lines: [
      {
        values: { species: YELLOWFIN_ID, count: 2, price: 3.5 },
        individuals: [{ length: 82, weight_2: 9.4 }],
      },
    ],
  });
});
