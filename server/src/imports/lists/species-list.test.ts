import { getBundledTaxa } from '@catch/domain/taxonomy/bundled-taxa';
import { createTaxonomy } from '@catch/domain/taxonomy/taxonomy';
import { expect, it } from 'vitest';
import { readTable } from '../read-table';
import { matchSpecies } from './match-species';
import { readSpeciesList } from './species-list';

const taxonomy = createTaxonomy(getBundledTaxa());
const YELLOWFIN = { aphiaId: 127027, scientificName: 'Thunnus albacares' };

async function readSpecies(text: string) {
  const { candidates } = readSpeciesList(await readTable(Buffer.from(text)), {}, 'sw');
  return matchSpecies(candidates, taxonomy);
}

it.each([
  'Scientific name,Local name\nThunnus albacares,Jodari',
  'JINA LA KIENYEJI;JINA LA KISAYANSI\nJodari;THUNNUS  ALBACARES',
  'Species,Latin name\nJodari,"Thunnus albacares (Bonnaterre, 1788)"',
  'Family,Genus,Species,Swahili\nScombridae,Thunnus,albacares,Jodari',
  'AphiaID,name_sw\n127027,Jodari',
  'FAO code,Name\nyft,Jodari',
  'Jodari,Thunnus albacares',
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
