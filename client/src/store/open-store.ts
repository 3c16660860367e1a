/**
 * The device's store: SQLite is authoritative, and TinyBase holds a reactive copy of part of it.
 * TinyBase's own persisters are not used, because they report a failed write as a success.
 */
import { ClientError } from '../errors';
import { createSerialQueue } from '../serial-queue';
import type { SqlExecutor, SqlStatement } from '../services';
import { createChangeWriter, type Change, type ChangeWriter } from './change-set';
import { createDiskReader, RECORD_PAGE_SIZE, type DiskReader } from './disk-reader';
import type { RowKey } from './documents';
import { createMemoryTables, type MemoryTables, type TransientRows } from './memory-tables';
import { migrateStore } from './migrations';
import type { StoredRecord } from './stored-record';

/** Its reads see the state before the commit, not its own writes. */
export type Transaction = DiskReader & ChangeWriter;

type Commit = <Result>(
  buildChanges: (transaction: Transaction) => Result | Promise<Result>,
) => Promise<Result>;

export interface Store extends Omit<MemoryTables, 'setRow' | 'deleteRow' | 'runBatch'> {
  /**
   * Runs `buildChanges` after all earlier commits and before any later one, then applies its
   * writes to the disk and, only if that succeeds, to memory. It must not start another commit.
   */
  commit: Commit;
  /**
   * Like `commit`, for the bookkeeping of uploads, which a full disk must not stop. Writes that the
   * disk refuses apply to memory and are retried before any later write, so the disk always holds
   * an earlier consistent state. They are lost if the process ends first.
   */
  commitOrDefer: Commit;
  /** Rejects if the disk still refuses a deferred write. */
  flushDeferredWrites(): Promise<void>;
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
  const queuedTransactions: SqlStatement[][] = [];
  let isClosed = false;

  await migrateStore(sql);
  await reader.loadDocuments();
  await reader.loadUnsentRecords();
  for (const profile of memory.listRows('profile')) {
    if (!profile.isSignedOut) await reader.loadSentRecords(profile.id, RECORD_PAGE_SIZE);
  }

  async function flushQueuedTransactions(): Promise<void> {
    while (queuedTransactions[0]) {
      await sql.runTransaction(queuedTransactions[0]);
      queuedTransactions.shift();
    }
  }

  function createCommit(writeStatements: (statements: SqlStatement[]) => Promise<void>): Commit {
    return (buildChanges) =>
      enqueue(async () => {
        const changes: Change[] = [];
        const result = await buildChanges({ ...reader, ...createChangeWriter(changes) });
        if (changes.length === 0) return result;
        if (isClosed) throw new ClientError('storage_write_failed', 'The store is closed.');
        await writeStatements(changes.map((change) => change.statement));
        memory.runBatch(() => changes.forEach((change) => change.applyToMemory(memory)));
        return result;
      });
  }

  return {
    ...memory,
    commit: createCommit(async (statements) => {
      await flushQueuedTransactions();
      await sql.runTransaction(statements);
    }),
    commitOrDefer: createCommit(async (statements) => {
      queuedTransactions.push(statements);
      await flushQueuedTransactions().catch(() => undefined);
    }),
    flushDeferredWrites: () => enqueue(flushQueuedTransactions),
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
