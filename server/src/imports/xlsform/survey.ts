/** Turns the survey sheet's rows into questions, and reports the rows that are not questions. */
import type { FieldType } from '@catch/domain/forms/form';
import { createNote, type ImportNote, type NoteCode } from '@catch/domain/imports/notes';
import { collapseSpaces } from '@catch/domain/text';
import { ImportError } from '../import-error';
import { createWordSet } from '../words';
import type { FormRow } from './form-sheets';

export interface Group extends FormRow {
  name: string;
  isRepeat: boolean;
}

export interface ChoiceRow extends FormRow {
  name: string;
  /** Added by `or_other`, and never filtered. */
  isOther?: boolean;
}

export interface Question extends FormRow {
  name: string;
  /** The XLSForm type, without a list's name. */
  sourceType: string;
  /** Undefined for a geopoint, which can only be mapped to the GPS step. */
  type: FieldType | undefined;
  listName?: string;
  choices: ChoiceRow[];
  /** From outermost to innermost. */
  groups: Group[];
}

/** Types without a counterpart whose answer can still be typed. */
export const TEXT_FALLBACK_TYPES = createWordSet('date time datetime barcode');
const FIELD_TYPES = new Map<string, FieldType>([
  ['text', 'text'],
  ['string', 'text'],
  ['integer', 'integer'],
  ['int', 'integer'],
  ['decimal', 'decimal'],
  ['range', 'integer'],
  ['acknowledge', 'photoless-boolean'],
  ['trigger', 'photoless-boolean'],
  ['select_one', 'choice'],
  ['select_multiple', 'multiChoice'],
  ...[...TEXT_FALLBACK_TYPES].map((type) => [type, 'text'] as const),
]);
const METADATA_TYPES = createWordSet(`
  start end today deviceid imei subscriberid simserial phonenumber username email start-geopoint
`);
const GROUP_TYPE = /^(begin|end)[ _](group|repeat)$/i;
const SELECT_TYPE =
  /^select[ _]?(one|1|multiple|all that apply)(?:[ _](?:from[ _]file|external|from))? (\S+)( or[ _](?:specify )?other)?$/i;

export function readSurvey(surveyRows: FormRow[], choiceRows: FormRow[], notes: ImportNote[]) {
  const choiceLists = groupChoices(choiceRows, notes);
  const questions: Question[] = [];
  const groups: Group[] = [];
  let openGroups: Group[] = [];
  for (const row of surveyRows) {
    const type = collapseSpaces(row.cells.get('type') ?? '');
    const name = row.cells.get('name') ?? '';
    const [, boundary, groupType] = GROUP_TYPE.exec(type.toLowerCase()) ?? [];
    const isRepeat = groupType === 'repeat';
    if (parseBoolean(row.cells.get('disabled')))
      notes.push(createNote('never_asked', { name }, row.location));
    else if (boundary === 'begin') {
      const group = { ...row, name, isRepeat };
      groups.push(group);
      openGroups = [...openGroups, group];
    } else if (boundary === 'end') {
      if (openGroups.at(-1)?.isRepeat !== isRepeat) throw createUnbalancedError(row);
      openGroups = openGroups.slice(0, -1);
    } else
      questions.push(
        ...readQuestion({ ...row, name, groups: openGroups }, type, choiceLists, notes),
      );
  }
  if (openGroups[0]) throw createUnbalancedError(openGroups[0]);
  return { questions, groups };
}

function createUnbalancedError({ cells, location }: FormRow): ImportError {
  return new ImportError('group_unbalanced', { type: cells.get('type') ?? '' }, location);
}

/** Returns undefined for text that is an expression. A blank cell is false. */
export function parseBoolean(text = 'no'): boolean | undefined {
  if (/^(yes|true|true\(\)|1)$/i.test(text)) return true;
  return /^(no|false|false\(\)|0)$/i.test(text) ? false : undefined;
}

function groupChoices(rows: FormRow[], notes: ImportNote[]): Map<string, ChoiceRow[]> {
  const choiceLists = new Map<string, ChoiceRow[]>();
  for (const row of rows) {
    const listName = row.cells.get('list_name');
    const name = row.cells.get('name');
    if (!listName || !name) notes.push(createNote('name_missing', {}, row.location));
    else if (choiceLists.has(listName)) choiceLists.get(listName)?.push({ ...row, name });
    else choiceLists.set(listName, [{ ...row, name }]);
  }
  return choiceLists;
}

/** Returns no question for a row that is left out, and two for `or_other`. */
function readQuestion(
  row: FormRow & Pick<Question, 'name' | 'groups'>,
  typeText: string,
  choiceLists: Map<string, ChoiceRow[]>,
  notes: ImportNote[],
): Question[] {
  const [, cardinality, listName, orOther] = SELECT_TYPE.exec(typeText) ?? [];
  const selectType = /^(one|1)$/i.test(cardinality ?? '') ? 'select_one' : 'select_multiple';
  const sourceType = listName ? selectType : typeText.toLowerCase();
  const skipCode = findSkipCode(row, sourceType);
  if (skipCode) {
    notes.push(createNote(skipCode, { name: row.name || typeText, type: typeText }, row.location));
    return [];
  }
  const choices = choiceLists.get(listName ?? '') ?? [];
  const type = listName && choices.length === 0 ? 'text' : getFieldType(row, sourceType);
  const question = { ...row, sourceType, type, listName, choices };
  return orOther && choices.length > 0 ? expandOrOther(question) : [question];
}

function getFieldType({ cells }: FormRow, sourceType: string): FieldType | undefined {
  const isDecimalRange = sourceType === 'range' && cells.get('parameters')?.includes('.');
  return isDecimalRange ? 'decimal' : FIELD_TYPES.get(sourceType);
}

function findSkipCode({ cells }: FormRow, sourceType: string): NoteCode | undefined {
  if (sourceType === '') return 'type_missing';
  if (METADATA_TYPES.has(sourceType)) return 'metadata_skipped';
  if (sourceType === 'calculate' || sourceType === 'hidden') return 'calculation_skipped';
  if (!FIELD_TYPES.has(sourceType) && sourceType !== 'geopoint') return 'type_unsupported';
  if (!cells.has('name')) return 'name_missing';
  // With a trigger, a calculation only proposes an answer.
  const isCalculated = cells.has('calculation') && !cells.has('trigger');
  return isCalculated || parseBoolean(cells.get('read_only')) ? 'calculation_skipped' : undefined;
}

/** Adds the choice and the question that pyxform adds. */
function expandOrOther(question: Question): Question[] {
  const { name, location, groups, choices } = question;
  const emptyRow = { location, cells: new Map(), hints: {}, isTextChanged: false };
  const otherChoice = { ...emptyRow, name: 'other', labels: { en: 'Other' }, isOther: true };
  const hasOther = choices.some((choice) => choice.name === 'other');
  return [
    { ...question, choices: hasOther ? choices : [...choices, otherChoice] },
    {
      ...emptyRow,
      name: `${name}_other`,
      labels: { en: 'Specify other.' },
      cells: new Map([['relevant', `selected(\${${name}}, 'other')`]]),
      sourceType: 'text',
      type: 'text',
      choices: [],
      groups,
    },
  ];
}
