import { registerOrganisation } from '@catch/dev/testing/api-session';
import { startTestServer } from '@catch/dev/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { readTaxa } from './read-taxa';
import { extendBundledTaxonomy, storeTaxa } from './taxonomy-store';

const HEADINGS = 'AphiaID,scientificname,rank,status,valid_name,valid_AphiaID,name_en';
const COD = '126436,Gadus morhua,Species,accepted,Gadus morhua,126436,Atlantic cod';

function readLines(...lines: string[]) {
  return readTaxa(Buffer.from(lines.join('\n')));
}

test('a synonym without valid_AphiaID is linked by valid_name', async () => {
  const { taxa } = await readLines(
    HEADINGS,
    '7,Gadus callarias,Species,unaccepted,Gadus morhua,NA,',
    COD,
  );
  expect(taxa[0]).toMatchObject({ AphiaID: 7, valid_AphiaID: 126436 });
});

test('Darwin Core headings and identifiers are read', async () => {
  const { taxa } = await readLines(
    'taxonID\tscientificName\ttaxonomicStatus\tfamily',
    'urn:lsid:marinespecies.org:taxname:126417\tClupea harengus\taccepted\tClupeidae',
  );
  expect(taxa).toMatchObject([{ AphiaID: 126417, valid_name: 'Clupea harengus', icon: 'sardine' }]);
});

test('rows that lead to no accepted taxon are reported', async () => {
  const orphan = '7,Gadus orbus,Species,unaccepted,Gadus absens,8,';
  const doubtful = '9,Gadus dubius,Species,nomen dubium,Gadus dubius,9,';
  expect((await readLines(HEADINGS, COD, orphan, doubtful)).skippedRowNumbers).toEqual([3, 4]);
});

test('a malformed id names its row', async () => {
  await expect(readLines(HEADINGS, COD, '1.2E+05,Gadus,Genus,accepted,,,')).rejects.toThrow(
    'Row 3: "1.2E+05" is not an AphiaID.',
  );
});

test('a table of another kind names the expected headings', async () => {
  await expect(readLines('name,lat', 'Gazi,-4.4')).rejects.toThrow(
    'AphiaID, scientificname and status',
  );
});

test('a loaded table cannot change the id under which phones record a bundled taxon', async () => {
  const renamed = '127027,Thunnus albacares,Species,unaccepted,Gadus morhua,126436,';
  const { taxa } = await readLines(HEADINGS, COD, renamed);
  expect(extendBundledTaxonomy(taxa).findById(127027)?.AphiaID).toBe(127027);
});

test('a running server finds newly stored taxa', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const admin = await registerOrganisation(server.url);
  const searchCod = () => admin.sendRequest('GET', '/species/search?name=atlantic%20cod');
  expect((await searchCod()).status).toBe(204);

  await storeTaxa(server.database.queries, (await readLines(HEADINGS, COD)).taxa);

  expect((await searchCod()).body).toMatchObject([{ AphiaID: 126436 }]);
});
