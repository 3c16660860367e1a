import { registerOrganisation } from '@catch/dev/testing/api-session';
import { startTestServer } from '@catch/dev/testing/test-server';
import { COUNTRY_PRESETS } from '@catch/domain/accounts';
import type { Taxon } from '@catch/domain/api/species';
import { PRESETS } from '@catch/domain/presets/presets';
import { getBundledTaxa } from '@catch/domain/taxonomy/bundled-taxa';
import { createTaxonomy } from '@catch/domain/taxonomy/taxonomy';
import { readTaxa } from '@catch/server/species/read-taxa';
import { storeTaxa } from '@catch/server/species/taxonomy-store';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readDataCsv, readDataFile } from './data-files';

const SEARCH_SAMPLE_INTERVAL = 100;

const referenceRows = readDataCsv('reference/taxa.csv');
const referenceById = new Map(referenceRows.map((row) => [Number(row.AphiaID), row]));
const bundledTaxonomy = createTaxonomy(getBundledTaxa());
const fullTable = await readTaxa(readDataFile('reference/taxa.csv'));

describe('the bundled list', () => {
  test('agrees with WoRMS and FAO on every taxon', () => {
    const expected = getBundledTaxa().map(({ AphiaID }) => {
      const row = referenceById.get(AphiaID);
      return {
        scientificname: row?.scientificname,
        rank: row?.rank,
        status: row?.status,
        valid_name: row?.valid_name,
        valid_AphiaID: Number(row?.valid_AphiaID),
        faoCode: referenceById.get(Number(row?.valid_AphiaID))?.fao_code || undefined,
      };
    });
    expect(getBundledTaxa()).toMatchObject(expected);
  });

  test("has each country's common taxa, except one whose name holds a slur", () => {
    const rows = readDataCsv('reference/common-taxa-by-country.csv').filter((row) => row.AphiaID);
    const missingRows = rows.filter((row) => !bundledTaxonomy.findById(Number(row.AphiaID)));
    expect(missingRows).toMatchObject([{ name_en: 'Zebra fish' }]);
  });

  test('has every species of the Kenyan trap landings', () => {
    const lines = readDataCsv('landings/kenya-wcs-traps/tidy/catch-lines.csv');
    expect(lines.filter((line) => !bundledTaxonomy.findByName(line.species!))).toEqual([]);
  });
});

describe.each(COUNTRY_PRESETS)('the %s preset', (country) => {
  const { species, fields, sites } = PRESETS[country];

  test('gives each taxon its accepted AphiaID', () => {
    const taxa = species.filter((entry) => entry.aphiaId);
    expect(taxa.map((entry) => referenceById.get(entry.aphiaId!))).toMatchObject(
      taxa.map((entry) => ({ scientificname: entry.scientificName, status: 'accepted' })),
    );
  });

  test('gives each named gear an ISSCFG code', () => {
    const codes = new Set(readDataCsv('reference/gears.csv').map((row) => row.isscfg_code));
    const gears = fields.find((field) => field.key === 'gear')!.choices!;
    expect(gears.filter((gear) => !codes.has(gear.faoCode))).toMatchObject([{ value: 'other' }]);
  });

  test('has each site at its published position', () => {
    const rows = readDataCsv('reference/landing-sites.csv').filter(
      (row) => row.country === country,
    );
    const expected = sites.map(({ name }) => {
      const row = rows.find((candidate) => candidate.name === name);
      return {
        name,
        lat: expect.closeTo(Number(row?.lat), 3),
        lon: expect.closeTo(Number(row?.lon), 3),
      };
    });
    expect(sites).toEqual(expected);
  });
});

test('no common name holds the slur that the sources use for Pachymetopon', () => {
  const names = [
    ...[...getBundledTaxa(), ...fullTable.taxa].map((taxon) => taxon.commonNames),
    ...Object.values(PRESETS).flatMap(({ species }) => species.map((entry) => entry.localNames)),
  ].flatMap((translations) => Object.values(translations));
  expect(names.filter((name) => /hottentot/i.test(name))).toEqual([]);
});

describe('the full table', () => {
  test('loads all 14,395 taxa', () => {
    expect(fullTable.taxa).toHaveLength(14_395);
  });

  test('answers a search for a name or synonym with its accepted taxon first', async () => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    const admin = await registerOrganisation(server.url);
    await storeTaxa(server.database.queries, fullTable.taxa);

    for (const row of referenceRows.filter((_, index) => index % SEARCH_SAMPLE_INTERVAL === 0)) {
      const path = `/species/search?name=${encodeURIComponent(row.scientificname!)}`;
      const [bestMatch] = await admin.fetchBody<Taxon[]>('GET', path);
      expect(bestMatch?.scientificname).toBe(row.valid_name);
    }
  });
});
