import { registerOrganisation, type MemberSession } from '@catch/dev/testing/api-session';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import type { SiteImport, SpeciesImport } from '@catch/domain/api/imports';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readDataCsv, readDataFile } from './data-files';

let server: TestServer;
let admin: MemberSession;

beforeAll(async () => {
  server = await startTestServer();
  admin = await registerOrganisation(server.url, { countryPreset: 'MZ' });
});
afterAll(() => server.stop());

function importSites(fileName: string, query = '') {
  return admin.fetchBody<SiteImport>(
    'POST',
    `/sites/import${query}`,
    readDataFile(`lists/${fileName}`),
  );
}

function importSpecies(fileName: string) {
  return admin.fetchBody<SpeciesImport>(
    'POST',
    '/species/import',
    readDataFile(`lists/${fileName}`),
  );
}

function readKenyanSites() {
  return readDataCsv('lists/sites-kenya-bmus.csv').map((row) => ({
    name: row['Study sites (BMUs)'],
    lat: Number(row.Latitude),
    lon: Number(row.Longitude),
  }));
}

test('the Kenyan beach management units keep their names and positions', async () => {
  expect((await importSites('sites-kenya-bmus.csv')).rows).toEqual(readKenyanSites());
});

test('the same list with a title, semicolons, decimal commas and empty rows reads the same', async () => {
  const table = Papa.unparse(readDataCsv('lists/sites-kenya-bmus.csv'), {
    delimiter: ';',
    newline: '\r\n;;;;;;\r\n',
  });
  const file = Buffer.from(`Landing sites;;;;;;\r\n\r\n${table.replaceAll('.', ',')}`);
  const { rows } = await admin.fetchBody<SiteImport>('POST', '/sites/import', file);
  expect(rows).toEqual(readKenyanSites());
});

test.each(['', '?columns=B:name,D:position'])(
  'typed positions give each site its first readable one %s',
  async (query) => {
    expect((await importSites('sites-kenya-gps-as-typed.csv', query)).rows).toEqual([
      { name: 'Bamburi', lat: -4.02602, lon: 39.73455 },
      ...['Mazizini-Tanzania', 'Kibuyuni', 'Bogowa', 'Mwaepe', 'Chale', 'Chale Jeza'].map(
        (name) => ({ name }),
      ),
      { name: 'Mpunguti Ya Chini', lat: -4.68155, lon: 39.4052 },
      { name: 'Mpunguti Ya Juu', lat: -4.69283, lon: 39.41849 },
    ]);
  },
);

test('the Windows-1252 list gives its twenty names, and no area as a position', async () => {
  const fileName = 'sites-west-africa-cp1252-semicolon.csv';
  const lines = readDataFile(`lists/${fileName}`).toString('latin1').trim().split('\n').slice(1);
  const { rows, layout } = await importSites(fileName);
  expect(rows).toEqual(lines.map((line) => ({ name: line.split(';')[3] })));
  expect(layout.columns[0]?.heading).toBe('Numéro');
});

test('the Kenyan species key matches all but its four misspelt names', async () => {
  const { rows } = await importSpecies('species-kenya-wcs-key.xlsx');
  expect(rows).toHaveLength(93);
  expect(
    rows.filter(({ aphiaId }) => !aphiaId).map(({ scientificName }) => scientificName),
  ).toEqual([
    'Acanthurus nigricaudus',
    'Acanthururus nigrofuscus',
    'Acanthurus tennenti',
    'Chlorurus strongycephalus',
  ]);
});

test('the Mozambican list keeps each local name with each of its species', async () => {
  const { rows } = await importSpecies('species-mozambique-ourfish.csv');
  const acceptedIds = new Map(
    readDataCsv('reference/taxa.csv').map((taxon) => [
      taxon.scientificname?.toLowerCase(),
      Number(taxon.valid_AphiaID),
    ]),
  );
  const missingRows = readDataCsv('lists/species-mozambique-ourfish.csv').filter(
    ({ label = '', species = '' }) => {
      const name = species.replace('*', '').replace(/\s/g, ' ').toLowerCase();
      return !rows.some((row) => {
        const text = JSON.stringify(row).toLowerCase();
        const isSameSpecies = row.aphiaId
          ? row.aphiaId === acceptedIds.get(name)
          : text.includes(name);
        return isSameSpecies && text.includes(label.trim().toLowerCase());
      });
    },
  );
  expect(missingRows).toEqual([]);
});

test('the Tanzanian workbook gives the species of its tables side by side', async () => {
  const { rows, layout } = await importSpecies('species-tanzania-catch-workbook.xlsx');
  expect(layout).toMatchObject({ sheet: 'Sheet3', headerRow: 3 });
  expect(rows).toHaveLength(89);
  expect(rows).toContainEqual({
    aphiaId: 212064,
    scientificName: 'Lethrinus borbonicus',
    localNames: {},
  });
});

test.each([
  ['sites', 'kenya-gps-as-typed.csv'],
  ['species', 'mozambique-ourfish.csv'],
  ['species', 'tanzania-catch-workbook.xlsx'],
])('storing %s-%s twice doubles nothing', async (list, fileName) => {
  const { rows } = await admin.fetchBody<{ rows: unknown[] }>(
    'POST',
    `/${list}/import`,
    readDataFile(`lists/${list}-${fileName}`),
  );
  await admin.fetchBody('POST', `/${list}:batch`, { rows });
  expect(await admin.fetchBody('POST', `/${list}:batch`, { rows })).toEqual({
    added: 0,
    updated: 0,
    unchanged: rows.length,
  });
});
