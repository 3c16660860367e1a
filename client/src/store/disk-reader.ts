/** Every query of the SQL store. An unreadable row is reported, skipped and left on disk. */
import { roundDecimal } from '@catch/domain/records/decimal';
import type { Tally } from '../model';
import type { SqlExecutor, SqlRow, SqlValue } from '../services';
import { parseDocument, PRELOADED_KINDS, type DocumentKind, type RowKey } from './documents';
import type { MemoryTables, TableName } from './memory-tables';
import { getRecordCategory, parseStoredRecord, type StoredRecord } from './stored-record';

export const RECORD_PAGE_SIZE = 50;
const SCAN_PAGE_SIZE = 200;

export type DiskReader = ReturnType<typeof createDiskReader>;

interface DiskRow extends Required<RowKey> {
  body: string;
  isOnServer: boolean;
}

export function getUnreadableKey(table: TableName, { profileId, id = '' }: RowKey): RowKey {
  return { profileId, id: `${table}/${id}` };
}

function convertRow({ profile_id, id, body, category }: SqlRow): DiskRow {
  const isOnServer = category === 'sent' || category === 'withdrawn';
  return { profileId: String(profile_id), id: String(id), body: String(body), isOnServer };
}

function formatPlaceholders(values: unknown[]): string {
  return values.map(() => '?').join(', ');
}

export function createDiskReader(sql: SqlExecutor, memory: MemoryTables) {
  function reportUnreadable(table: TableName, row: DiskRow): void {
    const { isOnServer } = row;
    memory.setRow('unreadable', getUnreadableKey(table, row), JSON.stringify({ isOnServer }));
  }

  async function queryRecordRows(condition: string, params: SqlValue[]): Promise<DiskRow[]> {
    const statement = `SELECT profile_id, id, body, category FROM records WHERE ${condition}`;
    return (await sql.queryRows({ sql: statement, params })).map(convertRow);
  }

  async function queryRecordRowsById(profileId: string, ids: string[]): Promise<DiskRow[]> {
    if (ids.length === 0) return [];
    const condition = `profile_id = ? AND id IN (${formatPlaceholders(ids)})`;
    return queryRecordRows(condition, [profileId, ...ids]);
  }

  function parseRecordRow(row: DiskRow): StoredRecord | undefined {
    const record = parseStoredRecord(row.id, row.body);
    if (!record) reportUnreadable('record', row);
    return record;
  }

  function loadRecordRow(row: DiskRow): void {
    const record = parseRecordRow(row);
    if (!record) return;
    memory.setRow('record', { ...row, category: getRecordCategory(record) }, row.body, record);
  }

  function loadDocumentRow(kind: DocumentKind, row: DiskRow): void {
    const document = parseDocument(kind, row.body);
    if (document) memory.setRow(kind, row, row.body, document);
    else reportUnreadable(kind, row);
  }

  async function loadDocuments(): Promise<void> {
    const rows = await sql.queryRows({
      sql: `SELECT kind, profile_id, id, body FROM documents
            WHERE kind IN (${formatPlaceholders(PRELOADED_KINDS)}) ORDER BY rowid`,
      params: PRELOADED_KINDS,
    });
    memory.runBatch(() => {
      for (const row of rows) loadDocumentRow(row.kind as DocumentKind, convertRow(row));
    });
  }

  async function loadUnsentRecords(): Promise<void> {
    const rows = await queryRecordRows("category IN ('outbox', 'rejected')", []);
    memory.runBatch(() => rows.forEach(loadRecordRow));
  }

  /** Makes sure that the newest `recordCount` sent records are in memory. */
  async function loadSentRecords(profileId: string, recordCount: number): Promise<void> {
    const idRows = await sql.queryRows({
      sql: `SELECT id FROM records WHERE category = 'sent' AND profile_id = ?
            ORDER BY occurred_ms DESC, id DESC LIMIT ?`,
      params: [profileId, recordCount + 1],
    });
    const unloadedIds = idRows
      .slice(0, recordCount)
      .map((row) => String(row.id))
      .filter((id) => !memory.getRow('record', { profileId, id }));
    const rows = await queryRecordRowsById(profileId, unloadedIds);
    const paging = { hasMore: idRows.length > recordCount };
    memory.runBatch(() => {
      rows.forEach(loadRecordRow);
      memory.setRow('paging', { profileId }, JSON.stringify(paging));
    });
  }

  async function findRecords(profileId: string, ids: string[]): Promise<Map<string, StoredRecord>> {
    const getLoadedRecord = (id: string) => memory.getRow('record', { profileId, id });
    const unloadedIds = ids.filter((id) => !getLoadedRecord(id));
    const rows = await queryRecordRowsById(profileId, unloadedIds);
    const records = [...ids.map(getLoadedRecord), ...rows.map(parseRecordRow)];
    return new Map(records.flatMap((record) => (record ? [[record.upload.id, record]] : [])));
  }

  async function findRecord(profileId: string, id: string): Promise<StoredRecord | undefined> {
    return (await findRecords(profileId, [id])).get(id);
  }

  /** Reads one page in id order. `lastId` is the next `afterId`, and undefined at the end. */
  async function scanRecords(profileId: string, afterId: string) {
    const condition = 'profile_id = ? AND id > ? ORDER BY id LIMIT ?';
    const rows = await queryRecordRows(condition, [profileId, afterId, SCAN_PAGE_SIZE]);
    const records = rows.flatMap(
      (row) => memory.getRow('record', row) ?? parseRecordRow(row) ?? [],
    );
    return { records, lastId: rows.at(-1)?.id };
  }

  /** Counts records that occurred at or after `fromMs` and before `toMs`. */
  async function readTally(profileId: string, fromMs: number, toMs: number): Promise<Tally> {
    const [row] = await sql.queryRows({
      sql: `SELECT count(tally_kg) AS record_count, total(tally_kg) AS weight_kg FROM records
            WHERE category IN ('outbox', 'rejected', 'sent') AND profile_id = ?
              AND occurred_ms >= ? AND occurred_ms < ?`,
      params: [profileId, fromMs, toMs],
    });
    return {
      recordCount: Number(row?.record_count),
      totalWeightKg: roundDecimal(Number(row?.weight_kg)),
    };
  }

  async function readCacheEntry(profileId: string, id: string): Promise<unknown> {
    const [row] = await sql.queryRows({
      sql: "SELECT body FROM documents WHERE kind = 'cache' AND profile_id = ? AND id = ?",
      params: [profileId, id],
    });
    return row && parseDocument('cache', String(row.body))?.value;
  }

  return {
    loadDocuments,
    loadUnsentRecords,
    loadSentRecords,
    findRecords,
    findRecord,
    scanRecords,
    readTally,
    readCacheEntry,
  };
}
