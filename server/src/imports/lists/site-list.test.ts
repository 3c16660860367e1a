import { createWorkbook } from '@catch/dev/testing/workbook';
import type { ListImportQuery } from '@catch/domain/api/imports';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { readTable } from '../read-table';
import { readSiteList } from './site-list';

const GAZI = { name: 'Gazi', lat: -4.425, lon: 39.505 };
const DIANI = { name: 'Diani Beach', lat: -4.305, lon: 39.585 };

async function readSites(file: string | Buffer, query: ListImportQuery = {}) {
  return readSiteList(await readTable(Buffer.from(file)), query);
}

it('gives the same sites for any headings, separator, decimal mark, case, titles and empty rows', async () => {
  const layouts = fc.record({
    headings: fc.constantFrom(
      ['Landing site', 'Latitude', 'Longitude', 'County'],
      ['Jina la bandari', 'Latitudo', 'Longitudo', 'Wilaya'],
      ['Centro de pesca', 'Lat', 'Long', 'Nome do distrito'],
      ['Débarcadère', 'Y', 'X', 'Région'],
    ),
    columnOrder: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    decimalMark: fc.constantFrom('.', ','),
    newline: fc.constantFrom('\n', '\r\n', '\n\n'),
    isUpperCase: fc.boolean(),
    titles: fc.subarray(['Landing sites', 'Kwale, March 2024', '']),
  });
  const property = fc.asyncProperty(layouts, async (layout) => {
    const formatNumber = (value: number) => String(value).replace('.', layout.decimalMark);
    const table = [
      layout.headings.map((heading) => (layout.isUpperCase ? heading.toUpperCase() : heading)),
      ...[GAZI, DIANI].map(({ name, lat, lon }) => [
        name,
        formatNumber(lat),
        formatNumber(lon),
        'Kwale',
      ]),
    ].map((cells) => layout.columnOrder.map((index) => cells[index]));
    const text = [...layout.titles, Papa.unparse(table, layout)].join(layout.newline);
    expect((await readSites(text)).rows).toEqual([GAZI, DIANI]);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

it.each([
  ['no headings', 'Gazi,-4.425,39.505\nDiani Beach,-4.305,39.585'],
  ['unknown headings', 'Plek,Oos,Suid\nGazi,39.505,-4.425\nDiani Beach,39.585,-4.305'],
  ['one column for the position', 'Site;GPS\nGazi;S04.425, E039.505\nDiani Beach;-4.305 39.585'],
  [
    'tables side by side',
    'Site,Lat,Lon,,Site,Lat,Lon\nGazi,-4.425,39.505,,Diani Beach,-4.305,39.585',
  ],
  [
    'another table beside it',
    'Site,Lat,Lon,,Name,Phone\nGazi,-4.425,39.505,,Amina,1\nDiani Beach,-4.305,39.585,,Juma,2',
  ],
  [
    'a repeated heading and a total',
    'Site,Lat,Lon\nGazi,-4.425,39.505\nSite,Lat,Lon\nDiani Beach,-4.305,39.585\nTotal,,',
  ],
  [
    'a total that is labelled in a column that is not read',
    'No,Site,Lat,Lon\n1,Gazi,-4.425,39.505\n2,Diani Beach,-4.305,39.585\nTotal,2,,',
  ],
  [
    'columns of minutes',
    'Site,Lat deg,Lat min,N/S,Lon deg,Lon min\nGazi,4,25.5,S,39,30.3\nDiani Beach,4,18.3,S,39,35.1',
  ],
])('reads a list with %s', async (_description, text) => {
  expect((await readSites(text)).rows).toEqual([GAZI, DIANI]);
});

it('keeps the first name of a bare list of names', async () => {
  expect((await readSites('Diani Beach\nGazi')).rows).toEqual([
    { name: 'Diani Beach' },
    { name: 'Gazi' },
  ]);
});

it.each([[['Site 1', 'Site 2']], [['Port', 'Gazi']], [['Gazi', 'Landing Beach']]])(
  'does not take one of the names %j for the heading',
  async (names) => {
    const { rows } = await readSites(['Name', ...names].join('\n'));
    expect(rows.map(({ name }) => name)).toEqual(names);
  },
);

it('finds the list behind a sheet of instructions', async () => {
  const file = createWorkbook({
    About: [['Fill in one row for each place']],
    Data: [['Site', 'Lat', 'Lon'], Object.values(GAZI)],
  });
  expect(await readSites(file)).toMatchObject({ rows: [GAZI], layout: { sheet: 'Data' } });
});

it("follows the admin's choice of columns", async () => {
  const { rows } = await readSites('Site,Village\nNorth,Gazi', { columns: 'B:name' });
  expect(rows).toEqual([{ name: 'Gazi' }]);
});

it.each([
  ['half a position', 'Gazi,-4.4,'],
  ['a zero position', 'Gazi,0,0'],
  ['UTM coordinates', 'Gazi,9510000,556000'],
  ['unquoted decimal commas', 'Gazi,-4,42,39,51'],
])('keeps a site with %s, and names its row', async (_description, line) => {
  const { rows, notes } = await readSites(`Site,Lat,Lon\n${line}`);
  expect(rows).toEqual([{ name: 'Gazi' }]);
  expect(notes.at(-1)).toMatchObject({ code: 'position_unreadable', row: 2 });
});

it('reports a repeated site whose position differs', async () => {
  expect(await readSites('Site,Lat,Lon\nGazi,-4.425,39.505\nGAZI,-4.5,39.5')).toMatchObject({
    rows: [GAZI],
    notes: [{ code: 'position_conflict', row: 3, params: { firstRow: 2 } }],
  });
});

it('reports a latitude that has lost its minus sign', async () => {
  const { notes } = await readSites('Site,Lat,Lon\nGazi,-4.4,39.5\nWaa,4.2,39.6\nVanga,-4.6,39.2');
  expect(notes).toMatchObject([{ code: 'position_distant', row: 3 }]);
});

it('says so when no column holds names', async () => {
  expect(await readSites('District,Lat,Lon\nKwale,-4.4,39.5')).toMatchObject({
    rows: [],
    notes: [{ code: 'name_column_missing' }],
  });
});

it('accounts for every row of any table as a site or a note', () => {
  const cell = fc.oneof(
    fc.stringMatching(/^[a-z]{4,8}$/),
    fc.constantFrom('', 'Gazi', '-4.4', 'Total'),
  );
  const property = fc.property(fc.array(fc.tuple(cell, cell, cell), { maxLength: 20 }), (table) => {
    const sheet = { name: '', rows: [['Site', 'Lat', 'Lon'], ...table] };
    const { rows, notes } = readSiteList([sheet], { headerRow: 1, columns: 'A:name,B:lat,C:lon' });
    const lostRows = table.filter(
      (cells, index) =>
        cells.some(Boolean) &&
        !rows.some(({ name }) => name === cells[0]) &&
        !notes.some(({ row }) => row === index + 2),
    );
    expect(lostRows).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

it('refuses an XLSForm, and says where to import it', async () => {
  const form = createWorkbook({ survey: [['type', 'name']], choices: [['list_name', 'name']] });
  await expect(readSites(form)).rejects.toThrow('Import it under Form');
});
