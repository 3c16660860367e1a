/** Decides when two species entries are the same, so that adding a list twice doubles nothing. */
import type { Species } from '@catch/domain/api/species';
import { normaliseScientificName } from '@catch/domain/taxonomy/scientific-name';
import { normaliseText } from '@catch/domain/text';
import { ProblemError } from '../http/problems';

/** Bounds the comparisons that one row costs. */
const MAX_ENTRIES_PER_NAME = 100;

const SCIENTIFIC_NAME_TAG = 'scientific';

/** Normalised names by language tag. */
type IdentifyingNames = Map<string, string>;

interface IndexedEntry {
  entry: Species;
  names: IdentifyingNames;
}

/**
 * Entries match by id, or else by scientific name. Without one they match if they share a local
 * name and differ in no language, because one local name often covers several groups.
 */
export function createSpeciesIndex(entries: Species[]) {
  const entriesById = new Map<string, Species>();
  const entriesByName = new Map<string, Map<string, IndexedEntry>>();

  function addEntry(entry: Species): void {
    entriesById.set(entry.id, entry);
    const names = getIdentifyingNames(entry);
    for (const [tag, name] of names) {
      const candidates = entriesByName.get(`${tag}:${name}`) ?? new Map();
      entriesByName.set(`${tag}:${name}`, candidates.set(entry.id, { entry, names }));
    }
  }

  function findByName(entry: Species): Species | undefined {
    const names = getIdentifyingNames(entry);
    for (const [tag, name] of names) {
      const candidates = [...(entriesByName.get(`${tag}:${name}`)?.values() ?? [])];
      const match = candidates.find((candidate) => areCompatible(names, candidate.names));
      if (match) return match.entry;
      if (candidates.length >= MAX_ENTRIES_PER_NAME) {
        const detail = `More than ${MAX_ENTRIES_PER_NAME} entries without a scientificName are named "${name}".`;
        throw new ProblemError('unprocessable', detail, { field: 'localNames' });
      }
    }
    return undefined;
  }

  entries.forEach(addEntry);
  return {
    addEntry,
    findMatch: (entry: Species) => entriesById.get(entry.id) ?? findByName(entry),
  };
}

function getIdentifyingNames({ scientificName, localNames }: Species): IdentifyingNames {
  return scientificName
    ? new Map([[SCIENTIFIC_NAME_TAG, normaliseScientificName(scientificName)]])
    : new Map(Object.entries(localNames).map(([tag, name]) => [tag, normaliseText(name)]));
}

function areCompatible(names: IdentifyingNames, otherNames: IdentifyingNames): boolean {
  return [...names].every(([tag, name]) => (otherNames.get(tag) ?? name) === name);
}
