import { takeDatabaseSnapshot } from './database-snapshot';
import type { TestServer } from './test-server';

/**
 * Returns a function that restores the server's present rows and time. Passed to `beforeEach`, it
 * costs a tenth of registering an organisation for every test.
 */
export async function createServerReset({ database, clock }: TestServer) {
  const snapshot = await takeDatabaseSnapshot(database.pool);
  const snapshotMs = clock.now();
  return async function resetServer(): Promise<void> {
    clock.setTime(snapshotMs);
    await snapshot.restore();
  };
}
