/** Serialises a `RecordPage` from rows that the database layer has already turned into JSON. */
import type { ListedRecord } from '@catch/domain/api/records';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import type { JsonRow } from '../database/json-rows';
import { splitPage, type Cursor } from './paging';
import { REPLY_COLUMNS, toCatchRecord, type ReplyRow } from './record-rows';
import { loadRows } from './record-store';

export type PageRow = JsonRow<ReplyRow, 'duplicateOf'>;

/** The properties of a `ListedRecord`, with `duplicateOf` in place of `duplicatedRecord`. */
export const PAGE_COLUMNS = [
  ...REPLY_COLUMNS.filter((column) => column !== 'answers'),
  'answers as values' as const,
  sql.lit('sent').as('status'),
];

/** `rows` comes from a query whose limit is `pageSize + 1`. */
export async function serialisePage(
  queries: Queries,
  orgId: string,
  rows: PageRow[],
  pageSize: number,
): Promise<string> {
  const { pageRows, nextCursor } = splitPage(rows, pageSize, getCursor);
  const duplicatedRecords = await loadDuplicatedRecords(queries, orgId, pageRows);
  const records = pageRows.map((row) => {
    if (row.duplicateOf === null) return row.json;
    const duplicatedRecord = duplicatedRecords.get(row.duplicateOf);
    return JSON.stringify({ ...parseRecord(row), duplicateOf: undefined, duplicatedRecord });
  });
  return `{"records":[${records.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

function getCursor(row: PageRow): Cursor {
  const { occurredAt, id } = parseRecord(row);
  return { sortKey: Date.parse(occurredAt), id };
}

function parseRecord(row: PageRow): ListedRecord {
  return JSON.parse(row.json) as ListedRecord;
}

/** Returns, by id, the records of which some of `rows` are possible duplicates. */
export async function loadDuplicatedRecords(
  queries: Queries,
  orgId: string,
  rows: Pick<ReplyRow, 'duplicateOf'>[],
) {
  const ids = rows.map((row) => row.duplicateOf).filter((id) => id !== null);
  const duplicatedRows = ids.length > 0 ? await loadRows(queries, orgId, ids) : [];
  return new Map(duplicatedRows.map((row) => [row.id, toCatchRecord(row)]));
}
