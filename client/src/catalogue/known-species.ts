import type { Species } from '@catch/domain/api/species';
import { getBundledTaxa } from '@catch/domain/taxonomy/bundled-taxa';
import { convertTaxonToSpecies } from '@catch/domain/taxonomy/species';
import type { Profile } from '../model';
import type { Store } from '../store/open-store';

/** Lists the organisation's species, then cached look-ups, then the bundled list, each id once. */
export function listKnownSpecies(store: Store, profile: Profile): Species[] {
  const key = { profileId: profile.id };
  const taxa = [...store.listRows('taxon', key), ...getBundledTaxa()];
  const speciesById = new Map<string, Species>();
  for (const species of [
    ...(store.getRow('species', key)?.content ?? []),
    ...taxa.map((taxon) => convertTaxonToSpecies(taxon, profile.organisation.id)),
  ]) {
    if (!speciesById.has(species.id)) speciesById.set(species.id, species);
  }
  return [...speciesById.values()];
}
