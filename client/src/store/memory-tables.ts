/** The reactive in-memory copy of the store, on TinyBase. Each row holds one JSON value. */
import { createIndexes, createStore } from 'tinybase';
import type { SyncStatus } from '../model';
import type { Unsubscribe } from '../services';
import type { Documents, RowKey } from './documents';
import type { StoredRecord } from './stored-record';

/** State that ends with the process. */
export interface TransientRows {
  connectivity: { isOnline: boolean };
  activeProfile: { profileId?: string };
  syncActivity: Pick<SyncStatus, 'isSyncing' | 'failure'>;
  uploading: { recordIds: string[] };
  paging: { hasMore: boolean };
  /** Marks a row on disk that could not be read. */
  unreadable: { isOnServer: boolean };
}

export interface Rows extends Documents, TransientRows {
  record: StoredRecord;
}

export type TableName = keyof Rows;
export type MemoryTables = ReturnType<typeof createMemoryTables>;

/** `category` divides one profile's rows into separate lists. */
interface ListKey extends Pick<RowKey, 'profileId'> {
  category?: string;
}

const formatRowId = ({ profileId = '', id = '' }: RowKey) => `${profileId}/${id}`;
const formatListId = ({ profileId = '', category = '' }: ListKey) => `${profileId}/${category}`;

export function createMemoryTables() {
  const store = createStore();
  const indexes = createIndexes(store);
  const versions = new Map<string, number>();
  /** Parsed bodies by table and row id, so that a row keeps its identity until it changes. */
  const parsedTables = new Map<TableName, Map<string, unknown>>();

  // TinyBase calls mutator listeners first, so every version is current when subscribers run.
  store.addTableListener(null, (_, table) => versions.set(table, getVersion(table) + 1), true);

  function getVersion(table: string): number {
    return versions.get(table) ?? 0;
  }

  function getParsedRows<Table extends TableName>(table: Table) {
    if (!parsedTables.has(table)) parsedTables.set(table, new Map());
    return parsedTables.get(table) as Map<string, Rows[Table] | undefined>;
  }

  function readRow<Table extends TableName>(table: Table, rowId: string): Rows[Table] {
    const parsedRows = getParsedRows(table);
    const cachedRow = parsedRows.get(rowId);
    if (cachedRow) return cachedRow;
    const row = JSON.parse(store.getCell(table, rowId, 'body') as string) as Rows[Table];
    parsedRows.set(rowId, row);
    return row;
  }

  function listRowIds(table: TableName, key: ListKey): string[] {
    if (!indexes.hasIndex(table)) indexes.setIndexDefinition(table, table, 'listId');
    return indexes.getSliceRowIds(table, formatListId(key));
  }

  return {
    getRow<Table extends TableName>(table: Table, key: RowKey = {}): Rows[Table] | undefined {
      const rowId = formatRowId(key);
      return store.hasRow(table, rowId) ? readRow(table, rowId) : undefined;
    },
    /** In order of insertion. Without `key`, lists the whole table. */
    listRows<Table extends TableName>(table: Table, key?: ListKey): Rows[Table][] {
      const rowIds = key ? listRowIds(table, key) : store.getRowIds(table);
      return rowIds.map((rowId) => readRow(table, rowId));
    },
    countRows(table: TableName, key: ListKey): number {
      return listRowIds(table, key).length;
    },
    /** `parsedBody` saves parsing `body` again. */
    setRow<Table extends TableName>(
      table: Table,
      key: RowKey & ListKey,
      body: string,
      parsedBody?: Rows[Table],
    ): void {
      const rowId = formatRowId(key);
      if (store.getCell(table, rowId, 'body') === body) return;
      getParsedRows(table).set(rowId, parsedBody);
      store.setRow(table, rowId, { listId: formatListId(key), body });
    },
    deleteRow(table: TableName, key: RowKey): void {
      getParsedRows(table).delete(formatRowId(key));
      store.delRow(table, formatRowId(key));
    },
    /** Subscribers see all of the changes that `applyChanges` makes, or none. */
    runBatch(applyChanges: () => void): void {
      store.transaction(applyChanges);
    },
    /** Returns a number that rises whenever one of `tables` changes. */
    getCombinedVersion(tables: readonly TableName[]): number {
      return tables.reduce((total, table) => total + getVersion(table), 0);
    },
    subscribe(tables: readonly TableName[], listener: () => void): Unsubscribe {
      const listenerIds = tables.map((table) => store.addTableListener(table, () => listener()));
      // TinyBase reuses listener ids, so each may be deleted only once.
      return () => listenerIds.splice(0).forEach((listenerId) => store.delListener(listenerId));
    },
  };
}
