/** Rewrites the question types that only Kobo's form builder has as standard XLSForm rows. */
import { createNote, type ImportNote } from '@catch/domain/imports/notes';
import type { FormRow } from './form-sheets';

/** By the type that opens a rating or ranking, the column that names its choice list. */
const LIST_COLUMNS = new Map([
  ['begin_score', 'kobo--score-choices'],
  ['begin_rank', 'kobo--rank-items'],
]);

/** A rating or ranking becomes a group of single choices. A matrix has no counterpart. */
export function convertKoboGroups(rows: FormRow[], notes: ImportNote[]): FormRow[] {
  let listName: string | undefined;
  return removeMatrices(rows, notes).map((row) => {
    const type = getRowType(row);
    const cells = new Map(row.cells);
    const listColumn = LIST_COLUMNS.get(type);
    if (listColumn) {
      listName = cells.get(listColumn);
      cells.delete(listColumn);
      cells.set('type', 'begin_group');
    }
    if (listName && (type === 'score__row' || type === 'rank__level'))
      cells.set('type', `select_one ${listName}`);
    if (type === 'end_score' || type === 'end_rank') cells.set('type', 'end_group');
    return { ...row, cells };
  });
}

/** A matrix asks its questions for each item of a list, so they have no meaning when asked once. */
function removeMatrices(rows: FormRow[], notes: ImportNote[]): FormRow[] {
  const otherRows: FormRow[] = [];
  let isInMatrix = false;
  for (const row of rows) {
    const type = getRowType(row);
    if (type === 'begin_kobomatrix') isInMatrix = true;
    if (type === 'end_kobomatrix') isInMatrix = false;
    else if (isInMatrix) {
      const params = { name: row.cells.get('name') ?? type, type: 'kobomatrix' };
      notes.push(createNote('type_unsupported', params, row.location));
    } else otherRows.push(row);
  }
  return otherRows;
}

function getRowType({ cells }: FormRow): string {
  return (cells.get('type') ?? '').toLowerCase().replace(' ', '_');
}
