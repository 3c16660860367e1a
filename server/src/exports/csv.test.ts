import { createExportFixture } from '@catch/dev/testing/export-fixture';
import { createServerReset } from '@catch/dev/testing/server-reset';
import { startTestServer } from '@catch/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);
server.clock.setTime('2026-03-20T09:00:00Z');
const fixture = await createExportFixture(server);
beforeEach(await createServerReset(server));

async function readColumn(path: string, name: string) {
  return (await fixture.readCsv(path)).map((row) => row[name]);
}

describe('rows', () => {
  test('an organisation without records gets the header alone', async () => {
    const text = await (await fixture.fetchExport('landings.csv')).text();
    expect(text).toMatch(/^record_id,occurred_at,date,landing_site,.*,lat,lon,.*\n$/);
  });

  test('time and date are local, with the offset', async () => {
    await fixture.storeRecord({ occurredAt: '2026-03-09T21:20:00Z' });
    expect(await fixture.readCsv('landings.csv')).toMatchObject([
      { occurred_at: '2026-03-10T00:20:00+03:00', date: '2026-03-10' },
    ]);
  });

  test('landings come oldest first, whatever the order of upload', async () => {
    await fixture.storeRecord({ occurredAt: '2026-03-12T08:00:00Z' });
    await fixture.storeRecord({ occurredAt: '2026-03-11T08:00:00Z' });
    expect(await readColumn('catches.csv', 'date')).toEqual(['2026-03-11', '2026-03-12']);
  });

  test('an unknown weight is blank, and an empty trip weighs 0', async () => {
    await fixture.storeRecord({ lines: fixture.buildLines(10) });
    await fixture.storeRecord({ lines: [] });
    await fixture.storeRecord({ lines: [{ values: { species: fixture.species.id } }] });
    expect(await fixture.readCsv('landings.csv')).toMatchObject([
      { 'record/weight_kg': '10.0', 'record/fully_weighed': 'true' },
      { 'record/weight_kg': '0.0', 'record/fully_weighed': 'true' },
      { 'record/weight_kg': '', 'record/fully_weighed': 'false' },
    ]);
    expect(await readColumn('catches.csv', 'weight')).toEqual(['10.0', '']);
  });

  test('a catch carries its scientific name, AphiaID and FAO code', async () => {
    await fixture.storeRecord({ lines: [{ values: { species: '127027', weight: 4.5 } }] });
    expect(await fixture.readCsv('catches.csv')).toMatchObject([
      {
        'species/scientific_name': 'Thunnus albacares',
        'species/aphia_id': '127027',
        'species/fao_code': 'YFT',
      },
    ]);
  });

  test('any other species field carries its names too', async () => {
    const form = await fixture.publishForm({ key: 'target', type: 'species' });
    await fixture.storeRecord({ ...form, values: { target: fixture.species.id }, lines: [] });
    expect(await readColumn('landings.csv', 'target/local_name')).toEqual(['Reef mix']);
  });

  test('ids join individuals to their catch line', async () => {
    const values = { species: fixture.species.id };
    const { id } = await fixture.storeRecord({
      lines: [{ values }, { values, individuals: [{ length: 21.5 }, { length: 30 }] }],
    });
    expect(await readColumn('catches.csv', 'line/id')).toEqual([`${id}_1`, `${id}_2`]);
    expect(await fixture.readCsv('individuals.csv')).toMatchObject([
      { record_id: id, 'line/id': `${id}_2`, 'individual/id': `${id}_2_1`, length: '21.5' },
      { 'individual/id': `${id}_2_2`, 'line/species/local_name': 'Reef mix', length: '30.0' },
    ]);
  });

  test("another organisation's records are left out", async () => {
    await (await createExportFixture(server)).storeRecord();
    expect(await fixture.readCsv('landings.csv')).toEqual([]);
  });
});

describe('filters', () => {
  test('both dates are local and included', async () => {
    for (const time of ['09T20:59:59', '09T21:00:00', '11T20:59:59', '11T21:00:00']) {
      await fixture.storeRecord({ occurredAt: `2026-03-${time}Z` });
    }
    const dates = await readColumn('landings.csv?from=2026-03-10&to=2026-03-11', 'date');
    expect(dates).toEqual(['2026-03-10', '2026-03-11']);
  });

  test('a site narrows the export', async () => {
    const site = await fixture.addSite('South beach');
    await fixture.storeRecord();
    await fixture.storeRecord({ landingSiteId: site.id });
    const names = await readColumn(`catches.csv?landingSiteId=${site.id}`, 'landing_site');
    expect(names).toEqual(['South beach']);
  });

  test.each([
    ['', ['counted']],
    ['includeWithdrawn=true', ['counted', 'withdrawn']],
    ['includeExcluded=true', ['counted', 'excluded']],
  ])('the query "%s" gives the records that are %j', async (query, expectedStatuses) => {
    await fixture.storeRecord();
    await fixture.monitor.fetchBody('DELETE', `/records/${(await fixture.storeRecord()).id}`);
    await fixture.correctRecord((await fixture.storeRecord()).id, { excluded: true });
    expect(await readColumn(`landings.csv?${query}`, 'record/status')).toEqual(expectedStatuses);
  });

  test.each([
    'from=2026-02-31',
    'from=0000-01-01',
    'from=2026-03-02&to=2026-03-01',
    'landingSiteId=x',
  ])('the query "%s" is refused', async (query) => {
    const response = await fixture.fetchExport(`landings.csv?${query}`);
    expect(await response.json()).toMatchObject({ status: 400, code: 'malformed_request' });
  });
});

describe('form versions', () => {
  test('a retired field keeps its column, and a new field is blank in older records', async () => {
    await fixture.storeRecord({ values: { fishers: 3 } });
    const form = await fixture.publishForm({ key: 'iced', type: 'photoless-boolean' });
    await fixture.storeRecord({ ...form, values: { iced: false }, lines: [] });
    expect(await fixture.readCsv('landings.csv')).toMatchObject([
      { fishers: '3', iced: '' },
      { fishers: '', iced: 'false' },
    ]);
  });

  test("a gear's FAO code comes from the record's own version", async () => {
    for (const faoCode of ['08.2', '08.9', undefined]) {
      const choices = [{ value: 'trap', faoCode }];
      const form = await fixture.publishForm({ key: 'gear', type: 'choice', choices });
      await fixture.storeRecord({ ...form, values: { gear: 'trap' }, lines: [] });
    }
    expect(await readColumn('landings.csv', 'gear/fao_code')).toEqual(['08.2', '08.9', '']);
  });

  test('no form can have a key that names an added column', async () => {
    const lines = [{ values: { species: fixture.species.id }, individuals: [{ length: 9 }] }];
    await fixture.storeRecord({ lines });
    const { rows } = await server.database.pool.query<{ key: string }>(
      `SELECT jsonb_path_query(fields, '$[*].key') AS key FROM form_configs`,
    );
    const tables = await Promise.all(
      ['landings.csv', 'catches.csv', 'individuals.csv'].map(fixture.readCsv),
    );
    const addedNames = new Set(tables.flat().flatMap((row) => Object.keys(row)));
    for (const { key } of rows) addedNames.delete(key);

    expect(addedNames).toContain('record/status');
    for (const key of addedNames) {
      await expect(fixture.publishForm({ key, type: 'text' }), key).rejects.toThrow('form_invalid');
    }
  });

  test("keys longer than PostgreSQL's identifiers stay whole", async () => {
    const key = 'é'.repeat(100);
    const form = await fixture.publishForm({ key, type: 'integer' });
    await fixture.storeRecord({ ...form, values: { [key]: 7 }, lines: [] });
    expect(await readColumn('landings.csv', key)).toEqual(['7']);
  });

  test('several choices share one cell', async () => {
    const choices = [{ value: 'reef flat' }, { value: 'lagoon' }];
    const form = await fixture.publishForm({ key: 'zones', type: 'multiChoice', choices });
    await fixture.storeRecord({ ...form, values: { zones: ['reef flat', 'lagoon'] }, lines: [] });
    expect(await readColumn('landings.csv', 'zones')).toEqual(['reef flat|lagoon']);
  });

  test('a table with too many columns is refused, naming the feed', async () => {
    for (const prefix of ['a', 'b']) {
      const fields = Array.from({ length: 900 }, (_, index) => ({
        key: prefix + index,
        type: 'integer',
      }));
      await fixture.publishForm(...fields);
    }
    const problem: unknown = await (await fixture.fetchExport('landings.csv')).json();
    expect(problem).toMatchObject({ status: 422, detail: expect.stringContaining('/feed') });
  });
});

describe('for a reader that infers the format from the first rows', () => {
  test('the header shows the quote character', async () => {
    expect(await (await fixture.fetchExport('catches.csv')).text()).toContain(',"record/status"\n');
  });

  test('a decimal field always has a decimal mark, and keeps every digit', async () => {
    await fixture.storeRecord({ lines: fixture.buildLines(4, 0.0125) });
    expect(await readColumn('catches.csv', 'weight')).toEqual(['4.0', '0.0125']);
  });
});

describe('in a spreadsheet', () => {
  test('a byte-order mark declares the encoding of accented names', async () => {
    await fixture.storeRecord({ landingSiteId: (await fixture.addSite('Ilha de Moçambique')).id });
    const bytes = Buffer.from(await (await fixture.fetchExport('landings.csv')).arrayBuffer());
    expect(bytes.subarray(0, 3).toString('hex')).toBe('efbbbf');
    expect(bytes.toString()).toContain(',Ilha de Moçambique,');
  });

  test('an answer is never a formula', async () => {
    const notes = ['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1', '\r=1', '  =1', '＝1', '-1\n=1'];
    for (const note of notes) await fixture.storeRecord({ values: { fishers: 1, note } });
    expect(await readColumn('landings.csv', 'note')).toEqual(notes.map((note) => `'${note}`));
  });

  test('an answer is never an error value', async () => {
    for (const note of ['#N/A', '#DIV/0!', '#3 net'])
      await fixture.storeRecord({ values: { fishers: 1, note } });
    expect(await readColumn('landings.csv', 'note')).toEqual(["'#N/A", "'#DIV/0!", '#3 net']);
  });

  test('a name is never a formula', async () => {
    const site = await fixture.addSite('=site');
    const species = await fixture.addSpecies('=species');
    await fixture.storeRecord({
      landingSiteId: site.id,
      lines: [{ values: { species: species.id } }],
    });
    expect(await fixture.readCsv('catches.csv')).toMatchObject([
      { landing_site: "'=site", 'species/local_name': "'=species" },
    ]);
  });

  test('a note with line breaks, commas and quotes stays in one cell', async () => {
    const note = 'Engine "failed",\nrowed home \\ late';
    await fixture.storeRecord({ values: { fishers: 1, note } });
    expect(await readColumn('landings.csv', 'note')).toEqual([note]);
  });

  test('negative numbers stay numbers', async () => {
    const position = { gpsStatus: 'ok', lat: -4.05, lon: 39.7, gpsAccuracyM: 5 } as const;
    await fixture.storeRecord({ ...position, values: { fishers: 1, note: '-99' } });
    expect(await fixture.readCsv('landings.csv')).toMatchObject([{ lat: '-4.05', note: '-99' }]);
  });

  test('decimalComma gives semicolons and decimal commas', async () => {
    await fixture.storeRecord({ lines: fixture.buildLines(4.5) });
    const text = await (await fixture.fetchExport('catches.csv?decimalComma=true')).text();
    expect(text).toMatch(/^record_id;occurred_at;.*\n.*;North beach;.*;4,5;/);
  });
});
