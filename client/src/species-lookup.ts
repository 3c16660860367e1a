import type { Taxon } from '@catch/domain/api/species';
import type { ServerApi } from './client';

export interface SpeciesLookup {
  /** Returns matches, best first. An empty list means "No match". */
  searchTaxa(name: string): Promise<Taxon[]>;
}

export function createRemoteSpeciesLookup(api: ServerApi): SpeciesLookup {
  return {
    async searchTaxa(name) {
      const path = `/species/search?name=${encodeURIComponent(name)}`;
      return (await api.sendRequest<Taxon[] | undefined>('GET', path)) ?? [];
    },
  };
}
