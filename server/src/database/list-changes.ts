import { isDeepStrictEqual } from 'node:util';
import { MAX_LIST_LENGTH, type BatchCounts } from '@catch/domain/api/batch';
import { ProblemError } from '../http/problems';

/** Compares the entries that `rowCount` submitted rows describe with an organisation's stored list. */
export function findListChanges<Entry extends { id: string }>(
  storedEntries: Entry[],
  mergedEntries: Entry[],
  rowCount: number,
): { changedEntries: Entry[]; counts: BatchCounts } {
  const storedById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const changedEntries = mergedEntries.filter(
    (entry) => !isDeepStrictEqual(entry, storedById.get(entry.id)),
  );
  const added = changedEntries.filter((entry) => !storedById.has(entry.id)).length;
  if (added > 0 && storedEntries.length + added > MAX_LIST_LENGTH) {
    throw new ProblemError('unprocessable', `A list can hold at most ${MAX_LIST_LENGTH} entries.`);
  }
  const updated = changedEntries.length - added;
  return { changedEntries, counts: { added, updated, unchanged: rowCount - added - updated } };
}
