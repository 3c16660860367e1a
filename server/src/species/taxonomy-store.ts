/** The server's taxonomy: the bundled list, extended by the table that the operator has loaded. */
import { randomUUID } from 'node:crypto';
import type { Taxon } from '@catch/domain/api/species';
import { getBundledTaxa } from '@catch/domain/taxonomy/bundled-taxa';
import { createTaxonomy, type Taxonomy } from '@catch/domain/taxonomy/taxonomy';
import type { Queries } from '../database/connect';

/** Revisions are random, so the cache stays correct when a process uses several databases. */
let cache: { revision: string | undefined; taxonomy: Taxonomy } | undefined;

/** Costs one small query unless another process has stored a new table. Lookups are in memory. */
export async function loadTaxonomy(queries: Queries): Promise<Taxonomy> {
  const current = await queries.selectFrom('taxonomy').select('revision').executeTakeFirst();
  if (!cache || cache.revision !== current?.revision) {
    const stored = await queries.selectFrom('taxonomy').selectAll().executeTakeFirst();
    cache = { revision: stored?.revision, taxonomy: extendBundledTaxonomy(stored?.taxa ?? []) };
  }
  return cache.taxonomy;
}

/** Replaces the operator's table. */
export async function storeTaxa(queries: Queries, taxa: Taxon[]): Promise<void> {
  const row = { revision: randomUUID(), taxa: JSON.stringify(taxa) };
  await queries
    .insertInto('taxonomy')
    .values(row)
    .onConflict((conflict) => conflict.column('singleton').doUpdateSet(row))
    .execute();
}

/** A bundled taxon takes precedence over a loaded one, because phones record it under its bundled id. */
export function extendBundledTaxonomy(loadedTaxa: Taxon[]): Taxonomy {
  const bundledTaxa = getBundledTaxa();
  const bundledIds = new Set(bundledTaxa.map((taxon) => taxon.AphiaID));
  return createTaxonomy([
    ...bundledTaxa,
    ...loadedTaxa.filter((taxon) => !bundledIds.has(taxon.AphiaID)),
  ]);
}
