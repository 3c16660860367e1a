import { expect, test } from 'vitest';
import { PICTURE_NAMES } from '../pictures';
import { getBundledTaxa } from './bundled-taxa';
import { convertTaxonToSpecies, getSpeciesName } from './species';
import { getTaxonPicture } from './taxon-picture';
import { createTaxonomy, isAccepted } from './taxonomy';

const taxonomy = createTaxonomy(getBundledTaxa());

test('the bundled list has at least 600 accepted taxa', () => {
  expect(getBundledTaxa().filter(isAccepted).length).toBeGreaterThanOrEqual(600);
});

test('every bundled taxon has a drawn picture', () => {
  const pictures = new Set<string>(Object.values(PICTURE_NAMES).flat());
  expect(getBundledTaxa().filter((taxon) => !pictures.has(taxon.icon))).toEqual([]);
});

test.each([
  ['thunnus  ALBACARES', 'Thunnus albacares'],
  ['Sepia pharaonis', 'Acanthosepion pharaonis'],
  ['Penaeus monodon', 'Penaeus (Penaeus) monodon'],
  ['Penaeus (Penaeus) monodon Fabricius, 1798', 'Penaeus (Penaeus) monodon'],
  ['Siganus sutor (Valenciennes, 1835)', 'Siganus sutor'],
  ['Siganus_sutor', 'Siganus sutor'],
  ['Lethrinus spp.', 'Lethrinus'],
])('the name "%s" matches %s', (name, expected) => {
  expect(taxonomy.findByName(name)?.scientificname).toBe(expected);
});

test.each(['Lethrinus harrak', 'LETHRINUS HARRAK FORSSKAL, 1775'])(
  'the misspelt species "%s" does not match its genus',
  (name) => {
    expect(taxonomy.findByName(name)).toBeUndefined();
  },
);

test('a search for a synonym returns the accepted taxon once', () => {
  expect(taxonomy.searchTaxa('carangoides ferdau', 10)).toMatchObject([
    { scientificname: 'Ferdauia ferdau', status: 'accepted' },
  ]);
});

test('a synonym becomes the species of its accepted taxon', () => {
  const synonym = getBundledTaxa().find((taxon) => taxon.scientificname === 'Sepia pharaonis')!;
  expect(convertTaxonToSpecies(synonym, 'org')).toMatchObject({
    id: String(taxonomy.findByName('Acanthosepion pharaonis')!.AphiaID),
    scientificName: 'Acanthosepion pharaonis',
  });
});

test.each([
  [{ localNames: { sw: 'Pweza', en: 'Octopus' } }, 'Pweza'],
  [{ localNames: { pt: 'Polvo', en: 'Octopus' } }, 'Octopus'],
  [{ localNames: { pt: 'Polvo' }, scientificName: 'Octopodidae' }, 'Octopodidae'],
  [{ localNames: { pt: 'Polvo' } }, 'Polvo'],
])('in Swahili, %j is named %s', (species, expected) => {
  expect(getSpeciesName(species, 'sw')).toBe(expected);
});

test.each([
  ['genus', { scientificName: 'Scomberomorus cavalla', family: 'Scombridae' }, 'kingfish'],
  ['family', { scientificName: 'Anchoa', family: 'Engraulidae', order: 'Clupeiformes' }, 'anchovy'],
  ['order', { scientificName: 'Raja', order: 'Rajiformes', class: 'Elasmobranchii' }, 'ray'],
  ['class', { scientificName: 'Conus', class: 'Gastropoda' }, 'gastropod'],
  ['group', { scientificName: 'Maja', class: 'Malacostraca', group: 'crab' }, 'crab'],
])('a taxon takes the picture of its %s', (_, classification, expected) => {
  expect(getTaxonPicture(classification)).toBe(expected);
});
