import type { Taxon } from '../api/species';
import { normaliseScientificName } from './scientific-name';
import { createSearchIndex, type SearchIndex } from './search';

/** Every lookup follows synonyms and returns accepted taxa only. */
export interface Taxonomy {
  findById: (aphiaId: number) => Taxon | undefined;
  findByName: (scientificName: string) => Taxon | undefined;
  findByFaoCode: (faoCode: string) => Taxon | undefined;
  /** Searches scientific names, synonyms and common names. */
  searchTaxa: SearchIndex<Taxon>;
}

/**
 * Where two of `taxa` share a name, an accepted one wins over a synonym, then the earlier one.
 * A synonym may point to an earlier synonym; one that leads to no accepted taxon is ignored.
 */
export function createTaxonomy(taxa: Taxon[]): Taxonomy {
  const synonyms = taxa.filter((taxon) => !isAccepted(taxon));
  const acceptedTaxa = taxa
    .filter(isAccepted)
    .map((taxon): Taxon & { synonyms: string[] } => ({ ...taxon, synonyms: [] }));

  const taxaById = new Map(acceptedTaxa.map((taxon) => [taxon.AphiaID, taxon]));
  for (const synonym of synonyms) {
    const acceptedTaxon = taxaById.get(synonym.valid_AphiaID);
    if (!acceptedTaxon) continue;
    acceptedTaxon.synonyms.push(synonym.scientificname);
    taxaById.set(synonym.AphiaID, acceptedTaxon);
  }

  const taxaByName = new Map<string, Taxon | undefined>();
  for (const { AphiaID, scientificname } of [...acceptedTaxa, ...synonyms]) {
    const name = normaliseScientificName(scientificname);
    taxaByName.set(name, taxaByName.get(name) ?? taxaById.get(AphiaID));
  }

  const taxaByFaoCode = new Map(acceptedTaxa.map((taxon) => [taxon.faoCode, taxon]));

  return {
    findById: (aphiaId) => taxaById.get(aphiaId),
    findByName: (scientificName) => taxaByName.get(normaliseScientificName(scientificName)),
    findByFaoCode: (faoCode) => taxaByFaoCode.get(faoCode.trim().toUpperCase()),
    searchTaxa: createSearchIndex(acceptedTaxa, (taxon) => [
      taxon.scientificname,
      ...taxon.synonyms,
      ...Object.values(taxon.commonNames),
    ]),
  };
}

export function isAccepted(taxon: Taxon): boolean {
  return taxon.AphiaID === taxon.valid_AphiaID;
}
