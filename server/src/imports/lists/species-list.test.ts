import type { Species } from '@catch/domain/api/species';
import { getBundledTaxa } from '@catch/domain/taxonomy/bundled-taxa';
import { createTaxonomy } from '@catch/domain/taxonomy/taxonomy';
import { expect, it } from 'vitest';
import { readTable } from '../read-table';
import { createIndexEntry, matchSpecies } from './match-species';
import { readSpeciesList } from './species-list';

const taxonomy = createTaxonomy(getBundledTaxa());
const YELLOWFIN = { aphiaId: 127027, scientificName: 'Thunnus albacares' };

async function readSpecies(text: string, listedSpecies: Species[] = []) {
  const { candidates } = readSpeciesList(await readTable(Buffer.from(text)), {}, 'sw');
  return matchSpecies(candidates, taxonomy, listedSpecies);
}

it.each([
  'Scientific name,Local name\nThunnus albacares,Jodari',
  'JINA LA KIENYEJI;JINA LA KISAYANSI\nJodari;THUNNUS  ALBACARES',
  'Species,Latin name\nJodari,"Thunnus albacares (Bonnaterre, 1788)"',
  'Family,Genus,Species,Swahili\nScombridae,Thunnus,albacares,Jodari',
  'AphiaID,name_sw\n127027,Jodari',
  'FAO code,Name\nyft,Jodari',
  'Jodari,Thunnus albacares',
  'list_name,name,label\nfish,f01,Jodari (Thunnus albacares)',
  'Local name\nThunnus albacares - Jodari',
])('reads the yellowfin tuna from %j', async (text) => {
  expect((await readSpecies(text)).rows).toEqual([{ ...YELLOWFIN, localNames: { sw: 'Jodari' } }]);
});

it("takes each name's language from its heading", async () => {
  const { rows } = await readSpecies(
    'Nom scientifique,Nom commun,Nome comum,Nom anglais\nThunnus albacares,Albacore,Atum,Yellowfin',
  );
  expect(rows[0]?.localNames).toEqual({ fr: 'Albacore', pt: 'Atum', en: 'Yellowfin' });
});

it('follows a synonym and says so', async () => {
  expect(await readSpecies('Species\nCarangoides ferdau')).toMatchObject({
    rows: [{ scientificName: 'Ferdauia ferdau' }],
    notes: [{ code: 'species_renamed', row: 2 }],
  });
});

it('keeps a misspelt species without an aphiaId', async () => {
  const { rows } = await readSpecies('Scientific name\nThunus albacore');
  expect(rows).toEqual([{ scientificName: 'Thunus albacore', localNames: {} }]);
});

it('reads a column of common names headed "Species" as local names', async () => {
  expect((await readSpecies('Species\nChangu doa')).rows).toEqual([
    { localNames: { sw: 'Changu doa' } },
  ]);
});

it('keeps every local name of a repeated species', async () => {
  const { rows } = await readSpecies(
    'Species,Swahili\nThunnus albacares,Jodari\nThunnus albacares,Kiboma',
  );
  expect(rows).toEqual([{ ...YELLOWFIN, localNames: { sw: 'Jodari / Kiboma' } }]);
});

it('keeps apart two species with one local name', async () => {
  const { rows } = await readSpecies(
    'Species,Swahili\nLethrinus harak,Changu\nLethrinus lentjan,Changu',
  );
  expect(rows).toHaveLength(2);
});

it('prefers the name to an AphiaID that contradicts it', async () => {
  expect(await readSpecies('Species,AphiaID\nThunnus albacares,219688')).toMatchObject({
    rows: [YELLOWFIN],
    notes: [{ code: 'identifier_ignored', params: { value: '219688' } }],
  });
});

const LISTED_YELLOWFIN = createIndexEntry({ ...YELLOWFIN, localNames: { sw: 'Jodari' } });

it('reports a new entry that has the local name of a listed species', async () => {
  const { notes } = await readSpecies('Local name\nJODARI', [LISTED_YELLOWFIN]);
  expect(notes.at(-1)).toMatchObject({
    code: 'name_shared',
    params: { scientificName: 'Thunnus albacares' },
  });
});

it('reports no shared name for the listed species itself', async () => {
  const { notes } = await readSpecies('Jodari,Thunnus albacares', [LISTED_YELLOWFIN]);
  expect(notes).toEqual([]);
});

it('keeps a second local name in brackets, although it has Latin endings', async () => {
  const { rows } = await readSpecies('Local name\nUmhure (Meia agulha)');
  expect(rows).toEqual([{ localNames: { sw: 'Umhure (Meia agulha)' } }]);
});
