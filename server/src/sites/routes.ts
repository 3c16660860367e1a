import { BatchCounts, BatchQuery, MAX_BATCH_BYTES } from '@catch/domain/api/batch';
import { IdParams } from '@catch/domain/api/common';
import { LandingSite, NewSite, SiteBatch, SiteChanges } from '@catch/domain/api/sites';
import { Type } from 'typebox';
import { getCallerMember } from '../auth/access';
import type { Api } from '../http/api';
import type { ServerServices } from '../services';
import { addSite, importSites, updateSite } from './edit-sites';
import { listSites } from './site-store';

export function registerSiteRoutes(api: Api, { database: { queries } }: ServerServices): void {
  api.get(
    '/sites',
    {
      config: { access: 'member' },
      schema: {
        summary: "Lists the organisation's landing sites by name, retired ones included",
        response: { 200: Type.Array(LandingSite) },
      },
    },
    (request) => listSites(queries, getCallerMember(request).orgId),
  );

  api.post(
    '/sites',
    {
      config: { access: 'admin' },
      schema: {
        summary:
          'Adds a landing site, or returns the one of that name. Another position gets a 409',
        body: NewSite,
        response: { 201: LandingSite },
      },
    },
    async (request, reply) => {
      const site = await addSite(queries, getCallerMember(request).orgId, request.body);
      return reply.status(201).send(site);
    },
  );

  api.post(
    '/sites::batch',
    {
      config: { access: 'admin' },
      bodyLimit: MAX_BATCH_BYTES,
      schema: {
        summary: 'Adds or updates many landing sites. Repeating it changes nothing',
        querystring: BatchQuery,
        body: SiteBatch,
        response: { 200: BatchCounts },
      },
    },
    (request) =>
      importSites(queries, getCallerMember(request).orgId, {
        rows: request.body.rows,
        dryRun: request.query.dryRun,
      }),
  );

  api.patch(
    '/sites/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Renames, moves or retires a landing site',
        params: IdParams,
        body: SiteChanges,
        response: { 200: LandingSite },
      },
    },
    (request) =>
      updateSite(queries, getCallerMember(request).orgId, request.params.id, request.body),
  );
}
