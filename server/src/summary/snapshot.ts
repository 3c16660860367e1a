import type { Queries } from '../database/connect';

/** Runs `read` on one snapshot, so that an upload or a job between its queries changes nothing. */
export function readInSnapshot<Result>(
  queries: Queries,
  read: (snapshot: Queries) => Promise<Result>,
): Promise<Result> {
  return queries
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}
