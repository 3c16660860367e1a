/** What `findTable` needs to know about a kind of list, and the scoring that kinds share. */
import type { ColumnRole } from '@catch/domain/imports/roles';
import { getShare } from '../statistics';
import { createWordSet } from '../words';

export interface Column {
  index: number;
  heading: string;
  words: string[];
  /** The first non-empty cells. */
  values: string[];
  /** The share of rows in which the column has a value. */
  filledShare: number;
}

export interface Assignment {
  column: Column;
  role: ColumnRole;
  language?: string;
  /** The heading gave no sign of the role. */
  isFromContents?: boolean;
}

export interface ListKind {
  /** A table needs a column with one of these roles. */
  nameRoles: ColumnRole[];
  isHeadingWord: (word: string) => boolean;
  /** True for a cell that cannot be a heading. */
  isDataCell: (cell: string) => boolean;
  /** How likely it is that `column` names the list's items; 0 if it cannot. */
  scoreNameColumn: (column: Column) => number;
  guessRoles: (columns: Column[]) => Assignment[];
}

export const NAME_WORDS = createWordSet(`
  name names jina majina nome nomes nom noms label designacao designation libelle
`);

/** Words that show a column to be about something else, as in "District name" or "Site code". */
export const OTHER_SUBJECT_WORDS = createWordSet(`
  id code codigo msimbo number num numero namba type tipo list count sum average total
  country county district districts region province ward nchi kaunti wilaya mkoa kata
  pais provincia distrito regiao pays commune departement
  contact chairman chairperson leader officer monitor enumerator fisher boat gear
  author reference source notes comment comments remarks description status
`);

export function getTextShare({ values }: Column): number {
  return getShare(values, (value) => /\p{L}/u.test(value));
}
