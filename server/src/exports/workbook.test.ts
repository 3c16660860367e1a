import { createExportFixture } from '@catch/dev/testing/export-fixture';
import { createServerReset } from '@catch/dev/testing/server-reset';
import { startTestServer } from '@catch/dev/testing/test-server';
import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2026-03-20T09:00:00Z');
const fixture = await createExportFixture(server);
beforeEach(await createServerReset(server));

async function readSheet(name: string) {
  const response = await fixture.fetchExport('workbook.xlsx');
  const sheets = await readWorkbook(Buffer.from(await response.arrayBuffer()));
  const [header = [], ...rows] = sheets.find(({ sheet }) => sheet === name)!.data;
  return rows.map((row) => Object.fromEntries(header.map((key, index) => [key, row[index]])));
}

async function readLandingsXml() {
  const response = await fixture.fetchExport('workbook.xlsx');
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return strFromU8(files['xl/worksheets/sheet1.xml']!);
}

test('numbers, booleans and local dates have their own types', async () => {
  await fixture.storeRecord({
    occurredAt: '2026-03-10T03:00:00Z',
    gpsStatus: 'ok',
    lat: -4.05,
    lon: 39.7,
    gpsAccuracyM: 5,
  });
  expect(await readSheet('Landings')).toMatchObject([
    {
      occurred_at: new Date('2026-03-10T06:00:00Z'),
      date: new Date('2026-03-10'),
      fishers: 2,
      lat: -4.05,
      'record/fully_weighed': true,
    },
  ]);
});

test('text is kept as typed, and is never a formula', async () => {
  const notes = ['=1+1', 'two\nlines', 'Ilha de Moçambique', '<b>&amp;', '007'];
  for (const note of notes) await fixture.storeRecord({ values: { fishers: 1, note } });
  expect(await readSheet('Landings')).toMatchObject(notes.map((note) => ({ note })));
});

test('text is never an error cell', async () => {
  const notes = ['#N/A', '#DIV/0!', '#NAME?', '#GETTING_DATA'];
  for (const note of notes) await fixture.storeRecord({ values: { fishers: 1, note } });
  expect(await readLandingsXml()).not.toContain('t="e"');
  expect(await readSheet('Landings')).toMatchObject(notes.map((note) => ({ note })));
});

test("text in the form of Excel's character escape is itself escaped", async () => {
  await fixture.storeRecord({ values: { fishers: 1, note: 'tag_x0041_' } });
  expect(await readLandingsXml()).toContain('>tag_x005F_x0041_<');
});

test('a character that XML forbids is replaced', async () => {
  await fixture.storeRecord({ values: { fishers: 1, note: 'a\uFFFFb' } });
  expect(await readSheet('Landings')).toMatchObject([{ note: 'a\uFFFDb' }]);
});

test('an unknown weight is an empty cell', async () => {
  await fixture.storeRecord({
    lines: [...fixture.buildLines(0), { values: { species: fixture.species.id } }],
  });
  expect(await readSheet('Catches')).toMatchObject([{ weight: 0 }, { weight: null }]);
});

test('the dictionary gives each field its type, unit, versions and newest label', async () => {
  expect(await readSheet('Dictionary')).toContainEqual({
    sheet: 'Catches',
    column: 'weight',
    type: 'decimal',
    unit: 'kg',
    form_versions: '1, 2',
    description: 'Weight',
  });
});

test('a retired choice keeps its label and FAO code', async () => {
  const choices = [{ value: 'dema', labels: { sw: 'Dema' }, faoCode: '08.2' }];
  await fixture.publishForm({ key: 'gear', type: 'choice', choices });
  await fixture.publishForm({ key: 'fishers', type: 'integer' });
  expect(await readSheet('Choices')).toContainEqual({
    column: 'gear',
    value: 'dema',
    label: 'Dema',
    fao_code: '08.2',
    form_versions: '3',
  });
});

test("a workbook one row past Excel's limit is refused, with what to do instead", async () => {
  await fixture.exceedWorkbookLimit();
  expect(await (await fixture.fetchExport('workbook.xlsx')).json()).toMatchObject({
    status: 422,
    code: 'workbook_too_large',
    rowCount: 1_048_576,
    detail: expect.stringContaining('download the CSV files'),
  });
});
