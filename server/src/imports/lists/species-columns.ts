/** Recognises the columns of a list of species by their headings and contents. */
import { isLanguage } from '@catch/domain/languages';
import { findLanguageTag } from '../language-names';
import { findMaximum, getShare } from '../statistics';
import { createWordSet, hasAnyWord } from '../words';
import {
  getTextShare,
  NAME_WORDS,
  OTHER_SUBJECT_WORDS,
  type Assignment,
  type Column,
  type ListKind,
} from './list-kind';
import { cleanSpeciesName, isHigherTaxonName, looksScientific } from './scientific-name';
import { SITE_WORDS } from './site-columns';

const SPECIES_WORDS = createWordSet(`
  species specie sp spp spishi especie especies espece especes fish samaki peixe poisson
`);
const SCIENTIFIC_WORDS = createWordSet(`
  scientific scientificname sci sciname latin binomial taxon taxa valid accepted
  kisayansi kitaalamu kilatini cientifico latim scientifique
`);
const LOCAL_WORDS = createWordSet(`
  local locais locaux localname common commonname vernacular vernacularname kienyeji kawaida
  comum vulgar vernaculo commun vernaculaire
`);
const GENUS_WORDS = createWordSet('genus jenasi genero genre');
const RANK_WORDS = createWordSet(`
  family familia famille order ordem ordre class classe group grupo groupe kundi rank
`);
const APHIA_WORDS = createWordSet('aphia aphiaid worms');
const FAO_WORDS = createWordSet('fao asfis alpha faocode');
const LANGUAGES_BY_WORD = new Map([
  ['common', 'en'],
  ['commonname', 'en'],
  ['comum', 'pt'],
  ['vulgar', 'pt'],
  ['commun', 'fr'],
  ['jina', 'sw'],
]);

const MIN_SCIENTIFIC_SHARE = 0.4;

export const SPECIES_LIST: ListKind = {
  nameRoles: ['scientificName', 'localName', 'aphiaId', 'faoCode'],
  isHeadingWord: (word) =>
    [
      SPECIES_WORDS,
      SCIENTIFIC_WORDS,
      LOCAL_WORDS,
      NAME_WORDS,
      GENUS_WORDS,
      RANK_WORDS,
      APHIA_WORDS,
      FAO_WORDS,
    ].some((words) => words.has(word)) || findLanguageTag(word) !== undefined,
  isDataCell: (cell) => looksScientific(cleanSpeciesName(cell)),
  scoreNameColumn,
  guessRoles,
};

function guessRoles(columns: Column[]): Assignment[] {
  const assignments = [
    ...guessScientificName(columns),
    ...guessIdentifier(columns, 'aphiaId', APHIA_WORDS, /\d/),
    ...guessIdentifier(columns, 'faoCode', FAO_WORDS, /^[a-z]{3}$/i),
  ];
  const textColumns = columns.filter(
    (column) =>
      getTextShare(column) > 0.5 && !assignments.some((assigned) => assigned.column === column),
  );
  return [...assignments, ...guessLocalNames(textColumns, assignments.length === 0)];
}

function holdsScientificNames(column: Column): boolean {
  return getScientificShare(column) >= MIN_SCIENTIFIC_SHARE;
}

function getScientificShare({ values }: Column): number {
  return getShare(values.map(cleanSpeciesName), looksScientific);
}

/** A column of families scores below a column of species. */
function scoreNameColumn(column: Column): number {
  const { words, values } = column;
  if (getTextShare(column) < 0.5) return 0;
  const higherTaxonShare = getShare(values.map(cleanSpeciesName), isHigherTaxonName);
  const contentScore = holdsScientificNames(column)
    ? getScientificShare(column) - 0.7 * higherTaxonShare
    : 0;
  if (hasAnyWord(words, OTHER_SUBJECT_WORDS) || hasAnyWord(words, RANK_WORDS)) return contentScore;
  if (hasAnyWord(words, SCIENTIFIC_WORDS)) return contentScore + 1;
  if (hasAnyWord(words, LOCAL_WORDS) || findNamedLanguage(words)) return 0;
  return contentScore + (hasAnyWord(words, SPECIES_WORDS) ? 0.4 : 0);
}

/** A genus and an epithet in neighbouring columns both get the role, and are joined. */
function guessScientificName(columns: Column[]): Assignment[] {
  const role = 'scientificName';
  const genus = columns.find(({ words }) => hasAnyWord(words, GENUS_WORDS));
  const epithet = genus && columns[columns.indexOf(genus) + 1];
  if (genus && epithet && isEpithetColumn(epithet)) {
    return [genus, epithet].map((column) => ({ column, role }));
  }
  const column = findMaximum(columns, scoreNameColumn) ?? genus;
  if (!column) return [];
  return [{ column, role, isFromContents: !column.words.some(SPECIES_LIST.isHeadingWord) }];
}

function isEpithetColumn({ words, values }: Column): boolean {
  return (
    hasAnyWord(words, SPECIES_WORDS) && getShare(values, (value) => /^[a-z.]+$/i.test(value)) > 0.5
  );
}

function guessIdentifier(
  columns: Column[],
  role: 'aphiaId' | 'faoCode',
  headingWords: ReadonlySet<string>,
  pattern: RegExp,
): Assignment[] {
  const column = columns.find(
    ({ words, values }) =>
      hasAnyWord(words, headingWords) && getShare(values, (value) => pattern.test(value)) > 0.5,
  );
  return column ? [{ column, role }] : [];
}

function guessLocalNames(columns: Column[], isOnlyName: boolean): Assignment[] {
  const role = 'localName';
  // In a Kobo or ODK choice list, "name" holds a code and "label" the name.
  const hasLabelColumn = columns.some(({ words }) => words[0] === 'label');
  const namedColumns = columns
    .filter(isLocalNameColumn)
    .filter(({ heading }) => !hasLabelColumn || heading.toLowerCase() !== 'name');
  if (namedColumns.length > 0) {
    return namedColumns.map((column) => ({
      column,
      role,
      language: findHeadingLanguage(column.words),
    }));
  }
  const column = columns.find(
    (candidate) => (isOnlyName || candidate.heading === '') && !holdsScientificNames(candidate),
  );
  return column ? [{ column, role, isFromContents: true }] : [];
}

function isLocalNameColumn({ words }: Column): boolean {
  const hasWordOf = (wordSets: ReadonlySet<string>[]) =>
    wordSets.some((wordSet) => hasAnyWord(words, wordSet));
  if (hasWordOf([OTHER_SUBJECT_WORDS, RANK_WORDS, GENUS_WORDS, SCIENTIFIC_WORDS, SITE_WORDS]))
    return false;
  return (
    hasWordOf([LOCAL_WORDS, NAME_WORDS]) ||
    (words.length === 1 && hasWordOf([SPECIES_WORDS])) ||
    (words.length <= 2 && findNamedLanguage(words) !== undefined)
  );
}

/** "Swahili name" and "name_sw" name a language; "Nom commun" implies one. */
function findHeadingLanguage(words: string[]): string | undefined {
  return findNamedLanguage(words) ?? words.map((word) => LANGUAGES_BY_WORD.get(word)).find(Boolean);
}

function findNamedLanguage(words: string[]): string | undefined {
  const [firstWord = '', lastWord = ''] = [words[0], words.at(-1)];
  if (NAME_WORDS.has(words.at(-2) ?? '') && /^[a-z]{2}$/.test(lastWord)) return lastWord;
  return words.map(findLanguageTag).find(Boolean) ?? [lastWord, firstWord].find(isLanguage);
}

/** False for a column that is only headed "Species", and may hold names in any language. */
export function isScientificColumn(column: Column): boolean {
  const { words } = column;
  return (
    hasAnyWord(words, SCIENTIFIC_WORDS) ||
    hasAnyWord(words, GENUS_WORDS) ||
    holdsScientificNames(column)
  );
}
