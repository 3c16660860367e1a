import { BatchCounts, BatchQuery, MAX_BATCH_BYTES } from '@catch/domain/api/batch';
import {
  NewSpecies,
  Species,
  SpeciesBatch,
  SpeciesChanges,
  SpeciesOrder,
  SpeciesParams,
  Taxon,
  TaxonQuery,
} from '@catch/domain/api/species';
import { Type } from 'typebox';
import { getCallerMember } from '../auth/access';
import type { Api } from '../http/api';
import type { ServerServices } from '../services';
import { addSpecies, importSpecies, reorderSpecies, updateSpecies } from './edit-species';
import { listSpecies } from './species-store';
import { loadTaxonomy } from './taxonomy-store';

const MAX_SEARCH_RESULTS = 30;

export function registerSpeciesRoutes(api: Api, { database: { queries } }: ServerServices): void {
  api.get(
    '/species',
    {
      config: { access: 'member' },
      schema: {
        summary: "Lists the organisation's species in tile order, retired ones included",
        response: { 200: Type.Array(Species) },
      },
    },
    (request) => listSpecies(queries, getCallerMember(request).orgId),
  );

  api.get(
    '/species/search',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Finds accepted taxa by scientific name, synonym or common name, best first',
        querystring: TaxonQuery,
        response: { 200: Type.Array(Taxon), 204: Type.Null({ description: 'No match' }) },
      },
    },
    async (request, reply) => {
      const taxonomy = await loadTaxonomy(queries);
      const taxa = taxonomy.searchTaxa(request.query.name, MAX_SEARCH_RESULTS);
      return taxa.length > 0 ? taxa : reply.status(204).send(null);
    },
  );

  api.post(
    '/species',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Adds a species, or updates it if it is already listed',
        body: NewSpecies,
        response: { 201: Species },
      },
    },
    async (request, reply) => {
      const entry = await addSpecies(queries, getCallerMember(request).orgId, request.body);
      return reply.status(201).send(entry);
    },
  );

  api.post(
    '/species::batch',
    {
      config: { access: 'admin' },
      bodyLimit: MAX_BATCH_BYTES,
      schema: {
        summary: 'Adds or updates many species. Repeating it changes nothing',
        querystring: BatchQuery,
        body: SpeciesBatch,
        response: { 200: BatchCounts },
      },
    },
    (request) =>
      importSpecies(queries, getCallerMember(request).orgId, {
        rows: request.body.rows,
        dryRun: request.query.dryRun,
      }),
  );

  api.put(
    '/species/order',
    {
      config: { access: 'admin' },
      bodyLimit: MAX_BATCH_BYTES,
      schema: {
        summary: 'Sets the order of the species tiles',
        body: SpeciesOrder,
        response: { 200: Type.Array(Species) },
      },
    },
    (request) => reorderSpecies(queries, getCallerMember(request).orgId, request.body.ids),
  );

  api.patch(
    '/species/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Changes a species' names or picture, or retires it",
        params: SpeciesParams,
        body: SpeciesChanges,
        response: { 200: Species },
      },
    },
    (request) =>
      updateSpecies(queries, getCallerMember(request).orgId, request.params.id, request.body),
  );
}
