import { createSearchIndex } from '@catch/domain/taxonomy/search';
import { convertTaxonToSpecies, getSpeciesSearchNames } from '@catch/domain/taxonomy/species';
import type { CatalogueCommands } from '../client';
import type { ClientContext } from '../context';
import { isSite } from '../http/reply-guards';
import { findActiveProfile, getActiveProfile } from '../store/profiles';
import { memoiseByTables } from '../store/view';
import { listKnownSpecies } from './known-species';

const MAX_SEARCH_RESULTS = 50;
const SPECIES_TABLES = ['activeProfile', 'config', 'species', 'taxon'] as const;

export function createCatalogueCommands({ store, sessions }: ClientContext): CatalogueCommands {
  const getOwnSpecies = memoiseByTables(
    store,
    SPECIES_TABLES,
    () => store.getRow('species', { profileId: findActiveProfile(store)?.id })?.content ?? [],
  );
  const getSpeciesById = memoiseByTables(store, SPECIES_TABLES, () => {
    const profile = findActiveProfile(store);
    const knownSpecies = profile ? listKnownSpecies(store, profile) : [];
    return new Map(knownSpecies.map((species) => [species.id, species]));
  });
  const getSearchIndex = memoiseByTables(store, SPECIES_TABLES, () => {
    const activeSpecies = [...getSpeciesById().values()].filter((species) => species.active);
    return createSearchIndex(activeSpecies, getSpeciesSearchNames);
  });

  return {
    getConfig: (id) => store.getRow('config', { profileId: findActiveProfile(store)?.id, id }),
    // The organisation's own list comes first, so that a tap on a tile never parses the bundled one.
    getSpecies: (id) =>
      getOwnSpecies().find((species) => species.id === id) ?? getSpeciesById().get(id),
    searchSpecies: (query) => getSearchIndex()(query, MAX_SEARCH_RESULTS),

    async cacheTaxon(taxon) {
      const { id: profileId, organisation } = getActiveProfile(store);
      const species = convertTaxonToSpecies(taxon, organisation.id);
      await store.commit((transaction) =>
        transaction.putDocument('taxon', { profileId, id: species.id }, taxon),
      );
      return getSpeciesById().get(species.id) ?? species;
    },

    async addSite(body) {
      const profileId = getActiveProfile(store).id;
      const sendRequest = sessions.createSender(profileId);
      const site = await sendRequest({ method: 'POST', path: '/sites', body, isReply: isSite });
      await store.commit((transaction) => {
        const sites = store.getRow('sites', { profileId })?.content ?? [];
        const content = [...sites.filter(({ id }) => id !== site.id), site];
        // No manifest has an empty revision, so the next sync fetches the whole list.
        transaction.putDocument('sites', { profileId }, { revision: '', content });
      });
      return site;
    },
  };
}
