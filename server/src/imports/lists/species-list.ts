import type { ListImportQuery } from '@catch/domain/api/imports';
import { createNote } from '@catch/domain/imports/notes';
import type { Translations } from '@catch/domain/languages';
import { listLanguageNotes } from '../language-names';
import type { Sheet } from '../sheet';
import { mergeLocalNames, type SpeciesCandidate } from './match-species';
import { getEntryText, readList, type ListEntry } from './read-list';
import { cleanSpeciesName, extractScientificName, looksScientific } from './scientific-name';
import { isScientificColumn, SPECIES_LIST } from './species-columns';

/** Reads the names as typed. `matchSpecies` then looks them up in the taxonomy. */
export function readSpeciesList(sheets: Sheet[], query: ListImportQuery, defaultLanguage: string) {
  const { entries, layout, notes } = readList(sheets, SPECIES_LIST, query);
  const language = query.language ?? defaultLanguage;
  for (const column of layout.columns) {
    if (column.role !== 'localName' || column.language) continue;
    column.language = language;
    notes.push(createNote('language_assumed', { column: column.letters, language }));
  }
  const nameColumn = entries[0]?.cells.find(({ role }) => role === 'scientificName')?.column;
  const isScientific = nameColumn !== undefined && isScientificColumn(nameColumn);
  const candidates = entries.map((entry) => readCandidate(entry, language, isScientific));
  notes.push(...listLanguageNotes(candidates.map(({ localNames }) => localNames)));
  return { candidates, notes, layout };
}

function readCandidate(
  entry: ListEntry,
  language: string,
  isInScientificColumn: boolean,
): SpeciesCandidate {
  const { scientificName, localNames } = extractScientificName(readLocalNames(entry, language));
  const name = cleanSpeciesName(getEntryText(entry, 'scientificName')) || scientificName;
  // Catch statistics mix local names such as "Changu" into a column of binomials.
  const isScientific = looksScientific(name) || (isInScientificColumn && name.includes(' '));
  return {
    location: entry.location,
    name,
    nameLanguage: isScientific ? undefined : language,
    aphiaId: getEntryText(entry, 'aphiaId'),
    faoCode: getEntryText(entry, 'faoCode'),
    localNames,
  };
}

function readLocalNames({ cells }: ListEntry, defaultLanguage: string): Translations {
  return cells
    .filter(({ role, text }) => role === 'localName' && text)
    .map(({ language = defaultLanguage, text }) => ({ [language]: text }))
    .reduce(mergeLocalNames, {});
}
