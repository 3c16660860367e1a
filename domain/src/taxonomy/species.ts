import type { Species, Taxon } from '../api/species';
import { getTranslation } from '../languages';

type SpeciesNames = Pick<Species, 'localNames' | 'scientificName' | 'synonyms'>;

/** A synonym gives its accepted taxon's entry, so that every device arrives at the same id. */
export function convertTaxonToSpecies(taxon: Taxon, orgId: string): Species {
  return {
    id: String(taxon.valid_AphiaID),
    orgId,
    aphiaId: taxon.valid_AphiaID,
    scientificName: taxon.valid_name,
    synonyms: taxon.synonyms,
    faoCode: taxon.faoCode,
    localNames: taxon.commonNames,
    icon: taxon.icon,
    active: true,
  };
}

/** Falls back to English, then to the scientific name, then to a name in any language. */
export function getSpeciesName(species: SpeciesNames, language: string): string {
  const { localNames, scientificName } = species;
  const fallback = scientificName || (Object.values(localNames).find(Boolean) ?? '');
  return getTranslation(localNames, language, fallback);
}

/** Returns every name by which a search should find `species`. */
export function getSpeciesSearchNames(species: SpeciesNames): (string | undefined)[] {
  const { localNames, scientificName, synonyms = [] } = species;
  return [...Object.values(localNames), scientificName, ...synonyms];
}
