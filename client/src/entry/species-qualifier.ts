/** Distinguishes species that share a local name. */
import type { Species } from '@catch/domain/api/species';
import { groupByKey } from '@catch/domain/arrays';
import { getSpeciesName } from '@catch/domain/taxonomy/species';

type NameIndex = Map<string, Species[]>;

/** By species list and language. A list may hold thousands, and is read on every page. */
const nameIndexCache = new WeakMap<Species[], Record<string, NameIndex>>();

/**
 * Returns a second name for `species` if another entry of `speciesList` has its name in `language`:
 * the scientific name, else its name in another language.
 */
export function findSpeciesQualifier(
  species: Species,
  speciesList: Species[],
  language: string,
): string | undefined {
  const name = getSpeciesName(species, language);
  const matches = getNameIndex(speciesList, language).get(name.toLowerCase()) ?? [];
  if (matches.every(({ id }) => id === species.id)) return undefined;
  const otherNames = [species.scientificName, ...Object.values(species.localNames)];
  return otherNames.find((otherName) => otherName && otherName !== name);
}

function getNameIndex(speciesList: Species[], language: string): NameIndex {
  const indexes = nameIndexCache.get(speciesList) ?? {};
  nameIndexCache.set(speciesList, indexes);
  return (indexes[language] ??= groupByKey(speciesList, (species) =>
    getSpeciesName(species, language).toLowerCase(),
  ));
}
