/**
 * The device's store: SQLite is authoritative, and TinyBase holds a reactive copy of part of it.
 * TinyBase's own persisters are not used, because they report a failed write as a success.
 */
import { ClientError } from '../errors';
import { createSerialQueue } from '../serial-queue';
import type { SqlExecutor } from '../services';
import { createChangeWriter, type Change, type ChangeWriter } from './change-set';
import { createDiskReader, RECORD_PAGE_SIZE, type DiskReader } from './disk-reader';
import type { RowKey } from './documents';
import { createMemoryTables, type MemoryTables, type TransientRows } from './memory-tables';
import { migrateStore } from './migrations';
import type { StoredRecord } from './stored-record';

/** Its reads see the state before the commit, not its own writes. */
export type Transaction = DiskReader & ChangeWriter;

export interface Store extends Omit<MemoryTables, 'setRow' | 'deleteRow' | 'runBatch'> {
  /**
   * Runs `buildChanges` after all earlier commits and before any later one, then applies its
   * writes to the disk and, only if that succeeds, to memory. It must not start another commit.
   */
  commit<Result>(
    buildChanges: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result>;
  /** Reads from the disk between commits. */
  query<Result>(readRows: (reader: DiskReader) => Promise<Result>): Promise<Result>;
  /** Calls `visitPage` with all of the profile's records, a page at a time. It may commit. */
  visitRecords(
    profileId: string,
    visitPage: (records: StoredRecord[]) => Promise<void>,
  ): Promise<void>;
  setTransient<Table extends keyof TransientRows>(
    table: Table,
    key: RowKey,
    row: TransientRows[Table],
  ): void;
  /** Waits for queued commits, and refuses later ones. */
  close(): Promise<void>;
}

export async function openStore(sql: SqlExecutor): Promise<Store> {
  const memory = createMemoryTables();
  const reader = createDiskReader(sql, memory);
  const enqueue = createSerialQueue();
  let isClosed = false;

  await migrateStore(sql);
  await reader.loadDocuments();
  await reader.loadUnsentRecords();
  for (const profile of memory.listRows('profile')) {
    if (!profile.isSignedOut) await reader.loadSentRecords(profile.id, RECORD_PAGE_SIZE);
  }

  async function applyChanges(changes: Change[]): Promise<void> {
    if (isClosed) throw new ClientError('storage_write_failed', 'The store is closed.');
    await sql.runTransaction(changes.map((change) => change.statement));
    memory.runBatch(() => changes.forEach((change) => change.applyToMemory(memory)));
  }

  return {
    ...memory,
    commit: (buildChanges) =>
      enqueue(async () => {
        const changes: Change[] = [];
        const result = await buildChanges({ ...reader, ...createChangeWriter(changes) });
        if (changes.length > 0) await applyChanges(changes);
        return result;
      }),
    query: (readRows) => enqueue(() => readRows(reader)),
    async visitRecords(profileId, visitPage) {
      let afterId = '';
      for (;;) {
        const { records, lastId } = await enqueue(() => reader.scanRecords(profileId, afterId));
        if (lastId === undefined) return;
        await visitPage(records);
        afterId = lastId;
      }
    },
    setTransient: (table, key, row) => memory.setRow(table, key, JSON.stringify(row)),
    close: () =>
      enqueue(() => {
        isClosed = true;
      }),
  };
}
