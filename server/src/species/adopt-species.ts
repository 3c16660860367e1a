import { convertTaxonToSpecies } from '@catch/domain/taxonomy/species';
import { isStorableText } from '@catch/domain/text';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { runWithOrganisationLock } from '../database/organisation-lock';
import { saveSpecies } from './species-store';
import { loadTaxonomy } from './taxonomy-store';

/**
 * Returns those of `speciesIds` that a record may use. An accepted AphiaID that only the taxonomy
 * knows is first appended to the organisation's list, so what "look up" finds can be recorded.
 */
export async function adoptSpecies(
  queries: Queries,
  orgId: string,
  speciesIds: Iterable<string>,
): Promise<Set<string>> {
  const ids = [...new Set(speciesIds)].filter(isStorableText);
  const listedIds = await findListedIds(queries, orgId, ids);
  if (listedIds.size === ids.length) return listedIds;

  const taxonomy = await loadTaxonomy(queries);
  const entries = ids
    .filter((id) => !listedIds.has(id))
    .flatMap((id) => {
      const taxon = taxonomy.findById(Number(id));
      return taxon && String(taxon.AphiaID) === id ? [convertTaxonToSpecies(taxon, orgId)] : [];
    });
  if (entries.length === 0) return listedIds;

  const adoptedIds = entries.map((entry) => entry.id);
  await runWithOrganisationLock(queries, orgId, async (transaction) => {
    // An admin may have added one since the first query, with names that must not be overwritten.
    const concurrentIds = await findListedIds(transaction, orgId, adoptedIds);
    const newEntries = entries.filter((entry) => !concurrentIds.has(entry.id));
    await saveSpecies(transaction, orgId, newEntries);
  });
  return new Set([...listedIds, ...adoptedIds]);
}

async function findListedIds(queries: Queries, orgId: string, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await queries
    .selectFrom('species')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  return new Set(rows.map((row) => row.id));
}
