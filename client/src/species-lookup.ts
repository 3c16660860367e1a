import type { Taxon } from '@catch/domain/api/species';
import type { ServerApi } from './client';
import { ClientError } from './errors';
import { isTaxonList } from './http/reply-guards';

export interface SpeciesLookup {
  /** Returns matches, best first. An empty list means "No match". */
  searchTaxa(name: string): Promise<Taxon[]>;
}

export function createRemoteSpeciesLookup(api: ServerApi): SpeciesLookup {
  return {
    async searchTaxa(name) {
      const path = `/species/search?name=${encodeURIComponent(name)}`;
      const taxa = (await api.sendRequest('GET', path)) ?? [];
      if (isTaxonList(taxa)) return taxa;
      throw new ClientError('foreign_reply', `GET ${path} answered with an unexpected body.`);
    },
  };
}
