/** Runs SQLite on the origin's private file system, which only a worker can write synchronously. */
import type { SqlRow, SqlStatement } from '@catch/client/services';
import initialiseSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

const POOL_DIRECTORY = 'catch';
/** Where the pool keeps its files, inside `POOL_DIRECTORY`. */
const POOL_FILES_DIRECTORY = '.opaque';
/** A reloaded page's earlier worker holds its lock and files for a moment longer. */
const RELEASE_TIMEOUT_MS = 3000;
const RELEASE_POLL_MS = 25;

type WorkerFileHandle = { createSyncAccessHandle(): Promise<{ close(): void }> };

let database: Database;

/** Resolves to false if another tab keeps the lock. Once taken, it is held until the worker ends. */
function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(POOL_DIRECTORY, { signal: AbortSignal.timeout(RELEASE_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

/** `installOpfsSAHPoolVfs` deletes the whole pool if one file fails to open, so each is tried first. */
async function waitForPoolFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_DIRECTORY, { create: true });
  const files = await pool.getDirectoryHandle(POOL_FILES_DIRECTORY, { create: true });
  const timeout = AbortSignal.timeout(RELEASE_TIMEOUT_MS);
  for await (const file of files.values()) {
    await waitForFile(file as unknown as WorkerFileHandle, timeout);
  }
}

async function waitForFile(file: WorkerFileHandle, timeout: AbortSignal): Promise<void> {
  try {
    (await file.createSyncAccessHandle()).close();
  } catch (error) {
    if (timeout.aborted) throw error;
    await new Promise((resolve) => setTimeout(resolve, RELEASE_POLL_MS));
    await waitForFile(file, timeout);
  }
}

function executeStatement({ sql, params }: SqlStatement): SqlRow[] {
  return database.selectObjects(sql, params?.length ? params : undefined) as SqlRow[];
}

const databaseWorker = {
  async openDatabase(): Promise<'opened' | 'in_use'> {
    const [hasLock, sqlite] = await Promise.all([acquireTabLock(), initialiseSqlite()]);
    if (!hasLock) return 'in_use';
    await waitForPoolFiles();
    const pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY });
    database = new pool.OpfsSAHPoolDb('/catch.sqlite');
    // The pool has no shared memory, so WAL needs exclusive locking. WAL is also what makes a crash
    // safe here: the pool always reports a reserved lock, so a rollback journal is never replayed.
    database.exec(
      'PRAGMA locking_mode=EXCLUSIVE; PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL',
    );
    return 'opened';
  },
  queryRows: executeStatement,
  runTransaction(statements: SqlStatement[]): void {
    database.transaction(() => statements.forEach(executeStatement));
  },
};

export type DatabaseWorker = typeof databaseWorker;

expose(databaseWorker);
