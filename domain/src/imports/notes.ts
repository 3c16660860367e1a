/** What an import reports. The app translates by `code`; `message` is for other clients. */
import { truncateText } from '../text';

const FILE_MESSAGES = {
  file_empty: 'The file is empty.',
  file_too_large: 'The file is larger than {{max}} MB. Save only the sheets that you need.',
  unpacked_too_large:
    'The workbook is larger than {{max}} MB when unpacked. Save only the sheets that you need.',
  too_many_cells: 'The file has more than {{max}} cells. Delete unused rows and columns.',
  too_many_rows: 'The sheet has more than {{max}} rows. Split it.',
  too_many_columns: 'The sheet has more than {{max}} columns. Delete unused columns.',
  file_too_complex: 'The file needs too much time or memory. Save only the sheets that you need.',
  legacy_workbook:
    'This is an old .xls file or has a password. Save it as .xlsx, with no password.',
  workbook_damaged: 'This is not an .xlsx workbook, or it is damaged. Save it again as .xlsx.',
  not_a_table: 'This is not a CSV file or an .xlsx workbook.',
  quote_unclosed: 'A quotation mark is not closed. Correct it, or save the file as .xlsx.',
  sheet_missing: 'The file has no sheet named "{{name}}".',
  column_missing: 'The sheet has no column "{{name}}".',
  not_a_list:
    'This is a Kobo or ODK form. Import it under Form, which also offers its sites and species.',
  survey_missing: 'This is not an XLSForm: it has no sheet named "survey".',
  no_questions: 'The form has no question that can be imported.',
  group_unbalanced: '"{{type}}" has no matching begin or end. Add the missing row.',
  too_many_questions: 'The form has more than {{max}} questions. Shorten it.',
  too_many_choices: 'The questions have more than {{max}} choices in all. Shorten the lists.',
};

const LIST_MESSAGES = {
  sheet_not_read: 'The sheet "{{name}}" was not read.',
  columns_not_read: 'These columns were not read: {{columns}}.',
  name_column_missing: 'No column of names was found. Choose the sheet and the column.',
  column_guessed: 'Column {{column}} was recognised only by its contents. Check it.',
  language_assumed: 'Column {{column}} names no language, and was read as "{{language}}".',
  row_skipped: '"{{value}}" is a title, heading or total, and was left out.',
  name_missing: 'The row has no name, and was left out.',
  name_too_long: '"{{value}}" is longer than {{max}} characters, and was left out. Shorten it.',
  row_repeated: '"{{name}}" repeats row {{firstRow}}. They are imported as one.',
  position_conflict:
    '"{{name}}" has another position in row {{firstRow}}, which is kept. Rename one to keep both.',
  position_unreadable:
    'The position "{{value}}" was left out. Write latitude and longitude like -4.05 and 39.67.',
  position_distant: '"{{name}}" at {{value}} is far from the other sites. Check signs and order.',
  species_unmatched:
    '"{{name}}" is not in the taxonomy, and is kept as your own entry. Check the spelling.',
  name_shared:
    '"{{name}}" is also your name for {{scientificName}}, so monitors will see it twice. Retire or rename one.',
  species_renamed: '"{{name}}" was matched to {{scientificName}}.',
  identifier_ignored:
    'The code "{{value}}" is unknown or is for another species, and was not used.',
};

const FORM_MESSAGES = {
  type_unsupported: '"{{name}}" was left out: the app has no question of type "{{type}}".',
  metadata_skipped: '"{{name}}" was left out: each record has its own time, place and author.',
  calculation_skipped: '"{{name}}" was left out: it is calculated or read-only.',
  never_asked: '"{{name}}" was left out: it is disabled, or its condition is never true.',
  type_missing: 'The row has no type, and was left out.',
  asked_as_text: '"{{name}}" is asked as text: the app has no question of type "{{type}}".',
  list_missing:
    'The list "{{list}}" of "{{name}}" is not in this file. Import it under Sites or Species.',
  choices_missing: '"{{name}}" is asked as text: its list "{{list}}" is not in this file.',
  choice_merged: 'The choice "{{value}}" of "{{name}}" is repeated, and is offered once.',
  choice_renamed: 'The choice "{{value}}" of "{{name}}" is stored as "{{key}}".',
  choice_never_offered: 'The choice "{{value}}" was left out of "{{name}}" by its filter.',
  key_renamed: '"{{name}}" is stored as "{{key}}": its name is taken or not allowed.',
  settings_ignored: 'These settings of "{{name}}" were not carried over: {{columns}}.',
  label_changed: 'The text of "{{name}}" lost its formatting, inserted answers or end. Check it.',
  hint_merged: 'The hint of "{{name}}" is shown as part of its question.',
  language_unavailable:
    'The "{{language}}" texts are kept, but monitors cannot choose that language in the app.',
  language_unknown: 'Column {{column}} was left out. Name its language like label::Swahili (sw).',
  english_missing: '"{{name}}" has no English text, so its "{{language}}" text is shown instead.',
  condition_lost:
    'The condition {{expression}} was not carried over, so "{{name}}" is optional. Set a new one.',
  filter_lost:
    'The filter {{expression}} was not carried over, so "{{name}}" offers every choice and is optional.',
  condition_unknown_choice: 'A condition of "{{name}}" names "{{value}}", which is not a choice.',
  condition_needs_list:
    'A condition of "{{name}}" names "{{value}}". Add that site or species, then import again.',
  constraint_lost: 'The rule {{expression}} of "{{name}}" was not carried over in full.',
  required_lost: '"{{name}}" is optional: it was required only when {{expression}}.',
  bound_changed: 'The limit {{value}} of "{{name}}" became {{limit}}.',
  repeat_as_lines: 'The repeat "{{name}}" became the lines of the catch.',
  repeat_as_individuals: 'The repeat "{{name}}" became the measured individuals.',
  repeat_flattened:
    'Only the catch repeats, so the questions of "{{name}}" are optional and asked once.',
  moved_to_lines: '"{{name}}" is now asked for each line of the catch.',
  moved_to_individuals: '"{{name}}" is now asked for each measured individual.',
  group_empty: 'The group "{{name}}" was left out: none of its questions was imported.',
  group_title_skipped: 'The title of the group "{{name}}" is not shown. Its questions are kept.',
  order_changed: '"{{name}}" is now asked before the repeat that it followed.',
  replaced_by_step: '"{{name}}" is replaced by the app\'s own step, without its rules.',
  fixed_key: '"{{name}}" counts in totals and reports as "{{key}}".',
  unit_assumed: '"{{name}}" names no unit, and is read as {{unit}}. Check it.',
  type_changed: '"{{name}}" changed from type "{{type}}" to "{{newType}}".',
  mapping_unit_conflict: '"{{name}}" is not in {{unit}}, so it stays an ordinary question.',
  mapping_refused: '"{{name}}" cannot be "{{key}}": no free question of that name, type and level.',
};

const NOTE_MESSAGES = { ...FILE_MESSAGES, ...LIST_MESSAGES, ...FORM_MESSAGES };

export type NoteCode = keyof typeof NOTE_MESSAGES;
export type NoteParams = Record<string, string | number>;

export interface NoteLocation {
  /** Absent for a CSV. */
  sheet?: string;
  /** Counted from 1, as a spreadsheet shows it. */
  row?: number;
}

export interface ImportNote extends NoteLocation {
  code: NoteCode;
  params: NoteParams;
  message: string;
}

const MAX_PARAM_LENGTH = 200;

export function createNote(
  code: NoteCode,
  fullParams: NoteParams = {},
  { sheet, row }: NoteLocation = {},
): ImportNote {
  const params = Object.fromEntries(
    Object.entries(fullParams).map(([name, value]) => [
      name,
      typeof value === 'string' ? truncateText(value, MAX_PARAM_LENGTH) : value,
    ]),
  );
  const sentence = NOTE_MESSAGES[code].replace(
    /{{(\w+)}}/g,
    (_, name: string) => `${params[name]}`,
  );
  const prefix = row === undefined ? '' : `Row ${row}${sheet ? ` of ${sheet}` : ''}: `;
  return { code, params, message: prefix + sentence, sheet: sheet || undefined, row };
}
