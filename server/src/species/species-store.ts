import type { Species } from '@catch/domain/api/species';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { renewRevision } from '../members/revisions';

/** Returns the organisation's species in tile order, retired ones included. */
export async function listSpecies(queries: Queries, orgId: string): Promise<Species[]> {
  const rows = await queries
    .selectFrom('species')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('sortIndex')
    .execute();
  return rows.map((row) => ({
    ...row,
    aphiaId: row.aphiaId ?? undefined,
    scientificName: row.scientificName ?? undefined,
    synonyms: row.synonyms.length > 0 ? row.synonyms : undefined,
    faoCode: row.faoCode ?? undefined,
  }));
}

/** Updates the listed entries and appends the others. The caller holds the organisation's lock. */
export async function saveSpecies(
  transaction: Queries,
  orgId: string,
  entries: Species[],
): Promise<void> {
  if (entries.length === 0) return;
  await sql`
    INSERT INTO species (
      org_id, id, aphia_id, scientific_name, synonyms, fao_code, local_names, icon, active, sort_index
    )
    SELECT ${orgId}::uuid, id, "aphiaId", "scientificName", coalesce(synonyms, '{}'), "faoCode",
      "localNames", icon, active,
      ordinality + (SELECT coalesce(max(sort_index), 0) FROM species WHERE org_id = ${orgId})
    FROM ROWS FROM (jsonb_to_recordset(${JSON.stringify(entries)}) AS (
      id text, "aphiaId" integer, "scientificName" text, synonyms text[], "faoCode" text,
      "localNames" jsonb, icon text, active boolean
    )) WITH ORDINALITY
    ON CONFLICT (org_id, id) DO UPDATE SET
      scientific_name = excluded.scientific_name,
      local_names = excluded.local_names,
      icon = excluded.icon,
      active = excluded.active
  `.execute(transaction);
  await renewRevision(transaction, orgId, 'speciesRevision');
}

/** `orderedIds` holds all the organisation's species. The caller holds the organisation's lock. */
export async function saveSpeciesOrder(
  transaction: Queries,
  orgId: string,
  orderedIds: string[],
): Promise<void> {
  // A lookup in a jsonb object is logarithmic, whatever plan stale statistics would give a join.
  const indexesById = Object.fromEntries(orderedIds.map((id, index) => [id, index]));
  await transaction
    .updateTable('species')
    .set({ sortIndex: sql`(${JSON.stringify(indexesById)}::jsonb ->> id)::integer` })
    .where('orgId', '=', orgId)
    .execute();
  await renewRevision(transaction, orgId, 'speciesRevision');
}
