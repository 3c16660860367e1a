/** Matches the species of a file to the taxonomy, and merges those that are the same. */
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { ImportedSpecies } from '@catch/domain/api/imports';
import type { Species, Taxon } from '@catch/domain/api/species';
import { createNote, type ImportNote, type NoteLocation } from '@catch/domain/imports/notes';
import type { Translations } from '@catch/domain/languages';
import { normaliseScientificName } from '@catch/domain/taxonomy/scientific-name';
import { getSpeciesName } from '@catch/domain/taxonomy/species';
import type { Taxonomy } from '@catch/domain/taxonomy/taxonomy';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, normaliseText } from '@catch/domain/text';
import { createSpeciesIndex } from '../../species/species-index';
import { formatScientificName } from './scientific-name';
import { createSharedNameCheck } from './shared-names';

/** A species as a file gives it. A missing text is empty. */
export interface SpeciesCandidate {
  location: Required<NoteLocation>;
  name: string;
  /** Set if `name` is a local name in this language, unless the taxonomy knows it. */
  nameLanguage?: string;
  aphiaId: string;
  faoCode: string;
  localNames: Translations;
}

const ROWS_PER_TURN = 200;
const NAME_SEPARATOR = ' / ';

/** Runs on the main thread, which holds the taxonomy, so it yields to other requests. */
export async function matchSpecies(
  candidates: SpeciesCandidate[],
  taxonomy: Taxonomy,
  listedSpecies: Species[],
) {
  const notes: ImportNote[] = [];
  const listSharedNameNotes = createSharedNameCheck(listedSpecies);
  const index = createSpeciesIndex([]);
  const firstRowsById = new Map<string, { species: ImportedSpecies; row: number }>();
  for (const [candidateIndex, candidate] of candidates.entries()) {
    if (candidateIndex % ROWS_PER_TURN === 0) await setImmediate();
    const { location } = candidate;
    const { species, notes: matchNotes } = matchCandidate(candidate, taxonomy);
    const entry = createIndexEntry(species);
    const first = firstRowsById.get(index.findMatch(entry)?.id ?? entry.id);
    const localNames = mergeLocalNames(first?.species.localNames ?? {}, species.localNames);
    const fault = validateNames({ ...species, localNames }, location);
    if (fault) notes.push(fault);
    else if (first) {
      first.species.localNames = localNames;
      const name = candidate.name || getSpeciesName(species, 'en');
      notes.push(createNote('row_repeated', { name, firstRow: first.row }, location));
    } else {
      index.addEntry(entry);
      firstRowsById.set(entry.id, { species, row: location.row });
      notes.push(...matchNotes, ...listSharedNameNotes(entry, location));
    }
  }
  return { rows: [...firstRowsById.values()].map(({ species }) => species), notes };
}

/** Completes `species` so that `createSpeciesIndex` can compare it. */
export function createIndexEntry(species: ImportedSpecies): Species {
  return {
    ...species,
    id: String(species.aphiaId ?? randomUUID()),
    orgId: '',
    icon: '',
    active: true,
  };
}

export function matchCandidate(candidate: SpeciesCandidate, taxonomy: Taxonomy) {
  const { location, localNames } = candidate;
  const notes: ImportNote[] = [];
  const name = candidate.name || getSpeciesName(candidate, 'en');
  const taxon = findTaxon(candidate, taxonomy, notes);
  if (!taxon) notes.push(createNote('species_unmatched', { name }, location));
  else if (name && normaliseScientificName(name) !== normaliseScientificName(taxon.valid_name)) {
    notes.push(createNote('species_renamed', { name, scientificName: taxon.valid_name }, location));
  }
  const species: ImportedSpecies = taxon
    ? { aphiaId: taxon.valid_AphiaID, scientificName: taxon.valid_name, localNames }
    : createOwnEntry(candidate);
  return { species, notes };
}

/** The name wins over a code that contradicts it, because a wrong code is harder to notice. */
function findTaxon(
  candidate: SpeciesCandidate,
  taxonomy: Taxonomy,
  notes: ImportNote[],
): Taxon | undefined {
  const { name, aphiaId, faoCode, location } = candidate;
  const identifiers = [
    { value: aphiaId, taxon: taxonomy.findById(Number(aphiaId.replace(/^urn:.*:/, ''))) },
    { value: faoCode, taxon: taxonomy.findByFaoCode(faoCode.toUpperCase()) },
  ].filter(({ value }) => value !== '');
  const match = taxonomy.findByName(name) ?? identifiers.find(({ taxon }) => taxon)?.taxon;
  for (const { value, taxon } of identifiers) {
    if (!taxon || taxon !== match)
      notes.push(createNote('identifier_ignored', { value }, location));
  }
  return match;
}

function createOwnEntry({ name, nameLanguage, localNames }: SpeciesCandidate): ImportedSpecies {
  if (!name) return { localNames };
  if (nameLanguage) return { localNames: mergeLocalNames({ [nameLanguage]: name }, localNames) };
  return { scientificName: formatScientificName(name), localNames };
}

function validateNames(
  { scientificName = '', localNames }: ImportedSpecies,
  location: NoteLocation,
): ImportNote | undefined {
  const names = [
    { value: scientificName, max: MAX_NAME_LENGTH },
    ...Object.values(localNames).map((value) => ({ value, max: MAX_LABEL_LENGTH })),
  ];
  if (names.every(({ value }) => value === '')) return createNote('name_missing', {}, location);
  const longName = names.find(({ value, max }) => value.length > max);
  return longName && createNote('name_too_long', longName, location);
}

/** Keeps every distinct name of a language, as in "Vermelho / Voga". */
export function mergeLocalNames(names: Translations, addedNames: Translations): Translations {
  const mergedNames = { ...names };
  for (const [language, addedName] of Object.entries(addedNames)) {
    const existingNames = names[language]?.split(NAME_SEPARATOR) ?? [];
    const knownNames = new Set(existingNames.map(normaliseText));
    const newNames = addedName
      .split(NAME_SEPARATOR)
      .filter((name) => !knownNames.has(normaliseText(name)));
    mergedNames[language] = [...existingNames, ...newNames].join(NAME_SEPARATOR);
  }
  return mergedNames;
}
