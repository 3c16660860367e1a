import type { Species } from '@catch/domain/api/species';
import { createNote, type ImportNote, type NoteLocation } from '@catch/domain/imports/notes';
import { normaliseText } from '@catch/domain/text';
import { createSpeciesIndex } from '../../species/species-index';

/**
 * Returns a function that reports a new entry with the local name of a taxon in `listedSpecies`.
 * The two are not merged, because one local name often covers several species.
 */
export function createSharedNameCheck(listedSpecies: Species[]) {
  const index = createSpeciesIndex(listedSpecies);
  const scientificNamesByLocalName = new Map(
    listedSpecies
      .filter(({ active, scientificName }) => active && scientificName)
      .flatMap(({ localNames, scientificName }) =>
        Object.values(localNames).map((name) => [normaliseText(name), scientificName] as const),
      ),
  );
  return (entry: Species, location: NoteLocation): ImportNote[] => {
    if (index.findMatch(entry)) return [];
    for (const name of Object.values(entry.localNames)) {
      const scientificName = scientificNamesByLocalName.get(normaliseText(name));
      if (scientificName) return [createNote('name_shared', { name, scientificName }, location)];
    }
    return [];
  };
}
