import type { ListImportQuery } from '@catch/domain/api/imports';
import { createNote } from '@catch/domain/imports/notes';
import type { Sheet } from '../read-table';
import { mergeLocalNames, type SpeciesCandidate } from './match-species';
import { getEntryText, readList, type ListEntry } from './read-list';
import { cleanSpeciesName, looksScientific } from './scientific-name';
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
  return { candidates, notes, layout };
}

function readCandidate(
  entry: ListEntry,
  language: string,
  isInScientificColumn: boolean,
): SpeciesCandidate {
  const name = cleanSpeciesName(getEntryText(entry, 'scientificName'));
  // Catch statistics mix local names such as "Changu" into a column of binomials.
  const isScientific = looksScientific(name) || (isInScientificColumn && name.includes(' '));
  return {
    location: entry.location,
    name,
    nameLanguage: isScientific ? undefined : language,
    aphiaId: getEntryText(entry, 'aphiaId'),
    faoCode: getEntryText(entry, 'faoCode'),
    localNames: entry.cells
      .filter(({ role, text }) => role === 'localName' && text)
      .map((cell) => ({ [cell.language ?? language]: cell.text }))
      .reduce(mergeLocalNames, {}),
  };
}
