import type { SqlExecutor } from '@catch/client/services';
import { wrap } from 'comlink';
import { DatabaseInUseError, InsecurePageError } from '../../services';
import type { DatabaseWorker } from './database-worker';

export async function openBrowserDatabase(): Promise<SqlExecutor> {
  if (!isSecureContext) throw new InsecurePageError('OPFS needs HTTPS or localhost.');

  const worker = new Worker(new URL('./database-worker.ts', import.meta.url), { type: 'module' });
  const remote = wrap<DatabaseWorker>(worker);
  const loadFailure = new Promise<never>((_resolve, reject) => {
    worker.addEventListener('error', () => reject(new Error('The database worker did not load.')));
  });
  try {
    const outcome = await Promise.race([remote.openDatabase(), loadFailure]);
    if (outcome === 'in_use') throw new DatabaseInUseError('Another tab holds the database.');
  } catch (error) {
    worker.terminate();
    throw error;
  }

  // Without this, a browser short of space may evict unsent records.
  void navigator.storage.persist();
  return {
    queryRows: (statement) => remote.queryRows(statement),
    runTransaction: (statements) => remote.runTransaction(statements),
  };
}
