/** Reads an XLSForm's sheets as rows with canonical column names and texts by language tag. */
import { collapseSpaces, MAX_LABEL_LENGTH, truncateText } from '@catch/domain/text';
import { MAX_ROW_COUNT } from '@catch/domain/imports/limits';
import { createNote, type ImportNote, type NoteLocation } from '@catch/domain/imports/notes';
import type { Translations } from '@catch/domain/languages';
import { ImportError } from '../import-error';
import { findLanguageTag } from '../language-names';
import { hasValues, type Sheet } from '../sheet';
import { splitWords } from '../words';
import { convertToPlainText } from './plain-text';

export interface FormRow {
  location: Required<NoteLocation>;
  /** The non-empty cells other than labels and hints. */
  cells: Map<string, string>;
  labels: Translations;
  hints: Translations;
  /** A label or hint lost its markup, its `${references}` or its end. */
  isTextChanged: boolean;
}

interface FormColumn {
  name: string;
  /** For a label or hint. */
  text?: { property: 'labels' | 'hints'; language: string; isDefault: boolean };
}

/** pyxform's other spellings of the columns that are read. */
const COLUMN_ALIASES = new Map([
  ['caption', 'label'],
  ['command', 'type'],
  ['tag', 'name'],
  ['value', 'name'],
  ['relevance', 'relevant'],
  ['calculate', 'calculation'],
  ['readonly', 'read_only'],
]);

export function readFormSheets(sheets: Sheet[], language: string | undefined, notes: ImportNote[]) {
  const findSheet = (name: string) =>
    sheets.find((sheet) => sheet.name.trim().toLowerCase() === name);
  const settings = readRows(findSheet('settings'), 'default_language', undefined, [])?.[0];
  const defaultLanguage = language ?? parseLanguage(settings?.cells.get('default_language') ?? '');
  const surveySheet = sheets.length === 1 ? sheets[0] : findSheet('survey');
  const surveyRows = readRows(surveySheet, 'type', defaultLanguage, notes);
  if (!surveyRows) throw new ImportError('survey_missing');
  const choiceRows = ['choices', 'external_choices'].flatMap(
    (name) => readRows(findSheet(name), 'list_name', defaultLanguage, notes) ?? [],
  );
  const readSheets = [surveySheet, ...['choices', 'external_choices', 'settings'].map(findSheet)];
  for (const { name, rows } of sheets.filter((sheet) => !readSheets.includes(sheet))) {
    if (rows.some(hasValues)) notes.push(createNote('sheet_not_read', { name }));
  }
  return { surveyRows, choiceRows };
}

/** Returns undefined if no row of `sheet` has the heading `keyColumn`. */
function readRows(
  sheet: Sheet | undefined,
  keyColumn: string,
  defaultLanguage: string | undefined,
  notes: ImportNote[],
): FormRow[] | undefined {
  const headings = sheet?.rows.find((cells) => getColumnNames(cells).includes(keyColumn));
  if (!sheet || !headings) return undefined;
  const headerRow = sheet.rows.indexOf(headings) + 1;
  const rows = sheet.rows
    .map((cells, index) => ({ cells, location: { sheet: sheet.name, row: index + 1 } }))
    .filter(({ cells, location }) => location.row > headerRow && hasValues(cells));
  if (rows.length > MAX_ROW_COUNT) throw new ImportError('too_many_rows', { max: MAX_ROW_COUNT });

  const headerLocation = { sheet: sheet.name, row: headerRow };
  const columns = getColumnNames(headings).map((name, index) => {
    if (!rows.some(({ cells }) => cells[index])) return undefined;
    const column = parseColumn(name || `#${index + 1}`, defaultLanguage ?? 'en');
    const params = { column: headings[index] ?? '' };
    if (!column) notes.push(createNote('language_unknown', params, headerLocation));
    if (column?.text?.isDefault && !defaultLanguage) {
      notes.push(createNote('language_assumed', { ...params, language: 'en' }, headerLocation));
    }
    return column;
  });
  return rows.map(({ cells, location }) => readRow(cells, columns, location));
}

/** An alias applies only where the sheet lacks the column that it stands for. */
function getColumnNames(headings: string[]): string[] {
  const names = headings.map(normaliseColumnName);
  const nameSet = new Set(names);
  return names.map((name) => {
    const alias = COLUMN_ALIASES.get(name);
    return alias && !nameSet.has(alias) ? alias : name;
  });
}

export function normaliseColumnName(heading: string): string {
  return collapseSpaces(heading)
    .toLowerCase()
    .replace(/ ?::? ?/g, '::')
    .replace(/^bind::/, '')
    .replaceAll(' ', '_');
}

/** Returns undefined for a label or hint in a language that has no known tag. */
function parseColumn(name: string, defaultLanguage: string): FormColumn | undefined {
  const [baseName, languageName = 'default'] = name.split('::');
  if (baseName !== 'label' && baseName !== 'hint') return { name };
  const isDefault = languageName === 'default';
  const language = isDefault ? defaultLanguage : parseLanguage(languageName);
  return language ? { name, text: { property: `${baseName}s`, language, isDefault } } : undefined;
}

/** Reads "Swahili (sw)", "Português (pt-MZ)", "Kiswahili" and "sw". */
function parseLanguage(text: string): string | undefined {
  const [, bracketedTag] = /\(([a-z]{2,3})([-_][\w-]{1,12})?\)$/i.exec(text) ?? [];
  const [, bareTag] = /^([a-z]{2,3})([-_][a-z]{2})?$/i.exec(text) ?? [];
  const tag = bracketedTag ?? splitWords(text).map(findLanguageTag).find(Boolean) ?? bareTag;
  return tag && new Intl.Locale(tag).language;
}

function readRow(
  cells: string[],
  columns: (FormColumn | undefined)[],
  location: FormRow['location'],
): FormRow {
  const row: FormRow = { location, cells: new Map(), labels: {}, hints: {}, isTextChanged: false };
  for (const [index, cell] of cells.entries()) {
    const column = columns[index];
    if (!column || cell === '') continue;
    if (column.text) addText(row, column.text, cell);
    else row.cells.set(column.name, cell);
  }
  return row;
}

/** pyxform writes "-" for a missing translation. */
function addText(
  row: FormRow,
  { property, language, isDefault }: NonNullable<FormColumn['text']>,
  cell: string,
): void {
  const text = truncateText(convertToPlainText(cell), MAX_LABEL_LENGTH);
  const otherText = row[property][language];
  if (text !== collapseSpaces(cell) || (otherText && otherText !== text)) row.isTextChanged = true;
  if (text !== '' && text !== '-' && !(otherText && isDefault)) row[property][language] = text;
}
