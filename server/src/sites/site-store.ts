import type { LandingSite } from '@catch/domain/api/sites';
import { sql } from 'kysely';
import type { Queries } from '../database/connect';
import { renewRevision } from '../members/revisions';

/** Sorting here keeps the order independent of the database's locale. */
const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

/** Returns the organisation's sites by name, retired ones included. */
export async function listSites(queries: Queries, orgId: string): Promise<LandingSite[]> {
  const rows = await queries
    .selectFrom('landingSites')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('id')
    .execute();
  return rows
    .map((row) => ({ ...row, lat: row.lat ?? undefined, lon: row.lon ?? undefined }))
    .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

/** Inserts or updates `sites`. The caller holds the organisation's lock. */
export async function saveSites(
  transaction: Queries,
  orgId: string,
  sites: LandingSite[],
): Promise<void> {
  if (sites.length === 0) return;
  await sql`
    INSERT INTO landing_sites (org_id, id, name, lat, lon, active)
    SELECT ${orgId}::uuid, id, name, lat, lon, active
    FROM jsonb_populate_recordset(NULL::landing_sites, ${JSON.stringify(sites)})
    ON CONFLICT (org_id, id) DO UPDATE SET
      name = excluded.name, lat = excluded.lat, lon = excluded.lon, active = excluded.active
  `.execute(transaction);
  await renewRevision(transaction, orgId, 'sitesRevision');
}
