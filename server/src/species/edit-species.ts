/** An admin's changes to the organisation's species list. */
import type { BatchCounts } from '@catch/domain/api/batch';
import type { NewSpecies, Species, SpeciesChanges } from '@catch/domain/api/species';
import type { Queries } from '../database/connect';
import { findListChanges } from '../database/list-changes';
import { runWithOrganisationLock } from '../database/organisation-lock';
import { ProblemError } from '../http/problems';
import { assertNamed, mergeSpecies, trimNames } from './merge-species';
import { listSpecies, saveSpecies, saveSpeciesOrder } from './species-store';
import { loadTaxonomy } from './taxonomy-store';

/** A species that is already listed takes the given names, and is reactivated if it was retired. */
export function addSpecies(queries: Queries, orgId: string, row: NewSpecies): Promise<Species> {
  return runWithOrganisationLock(queries, orgId, async (transaction) => {
    const { listedSpecies, entries } = await mergeWithList(transaction, orgId, [row]);
    const entry = { ...entries[0]!, active: true };
    const { changedEntries } = findListChanges(listedSpecies, [entry], 1);
    await saveSpecies(transaction, orgId, changedEntries);
    return entry;
  });
}

/** A retired species stays retired, so that importing an old file again does not bring it back. */
export function importSpecies(
  queries: Queries,
  orgId: string,
  { rows, dryRun }: { rows: NewSpecies[]; dryRun?: boolean },
): Promise<BatchCounts> {
  return runWithOrganisationLock(queries, orgId, async (transaction) => {
    const { listedSpecies, entries } = await mergeWithList(transaction, orgId, rows);
    const { changedEntries, counts } = findListChanges(listedSpecies, entries, rows.length);
    if (!dryRun) await saveSpecies(transaction, orgId, changedEntries);
    return counts;
  });
}

export function updateSpecies(
  queries: Queries,
  orgId: string,
  speciesId: string,
  changes: SpeciesChanges,
): Promise<Species> {
  return runWithOrganisationLock(queries, orgId, async (transaction) => {
    const entry = (await listSpecies(transaction, orgId)).find(({ id }) => id === speciesId);
    if (!entry) throw new ProblemError('not_found');
    const updatedEntry = {
      ...entry,
      scientificName: resolveScientificName(entry, changes.scientificName),
      localNames: trimNames(changes.localNames ?? entry.localNames),
      icon: changes.icon ?? entry.icon,
      active: changes.active ?? entry.active,
    };
    assertNamed(updatedEntry);
    await saveSpecies(transaction, orgId, [updatedEntry]);
    return updatedEntry;
  });
}

/** Puts `firstIds` first. The other species follow in their current order. */
export function reorderSpecies(
  queries: Queries,
  orgId: string,
  firstIds: string[],
): Promise<Species[]> {
  return runWithOrganisationLock(queries, orgId, async (transaction) => {
    const listedIds = new Set((await listSpecies(transaction, orgId)).map(({ id }) => id));
    const unknownId = firstIds.find((id) => !listedIds.has(id));
    if (unknownId) {
      throw new ProblemError('unprocessable', `The species "${unknownId}" is not listed.`, {
        field: 'ids',
      });
    }
    await saveSpeciesOrder(transaction, orgId, [...new Set([...firstIds, ...listedIds])]);
    return listSpecies(transaction, orgId);
  });
}

async function mergeWithList(transaction: Queries, orgId: string, rows: NewSpecies[]) {
  const taxonomy = await loadTaxonomy(transaction);
  const listedSpecies = await listSpecies(transaction, orgId);
  return { listedSpecies, entries: mergeSpecies(rows, { orgId, taxonomy, listedSpecies }) };
}

function resolveScientificName(
  entry: Species,
  name: string | null | undefined,
): string | undefined {
  if (name === undefined) return entry.scientificName;
  const newName = name?.trim() || undefined;
  if (entry.aphiaId === undefined || newName === entry.scientificName) return newName;
  throw new ProblemError(
    'unprocessable',
    'The scientificName of a species with an aphiaId cannot change.',
    {
      field: 'scientificName',
    },
  );
}
