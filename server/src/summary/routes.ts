import {
  Aggregates,
  AggregatesQuery,
  PlausibilityBoundsSchema,
  SiteResults,
} from '@catch/domain/api/summary';
import { getCallerMember, getCallerOrganisation } from '../auth/access';
import type { Api } from '../http/api';
import type { ServerServices } from '../services';
import { readAggregates } from './aggregates';
import { readBounds } from './bounds';
import { assertDateOrder } from './date-range';
import { registerReportRoutes } from './report-routes';
import { readResults } from './results';
import { readInSnapshot } from './snapshot';

export function registerSummaryRoutes(api: Api, services: ServerServices): void {
  const { queries } = services.database;

  api.get(
    '/aggregates',
    {
      config: { access: 'reader' },
      schema: {
        summary: "Returns the daily totals of the job's last run, both dates included",
        querystring: AggregatesQuery,
        response: { 200: Aggregates },
      },
    },
    (request) => {
      assertDateOrder(request.query);
      const { orgId } = getCallerOrganisation(request);
      return readInSnapshot(queries, (snapshot) => readAggregates(snapshot, orgId, request.query));
    },
  );

  api.get(
    '/bounds',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Returns the usual ranges that a device checks answers against',
        response: { 200: PlausibilityBoundsSchema },
      },
    },
    (request) => readBounds(queries, getCallerMember(request).orgId),
  );

  api.get(
    '/results',
    {
      config: { access: 'member' },
      schema: {
        summary: "Returns the results of the caller's sites, if the organisation shares them",
        response: { 200: SiteResults },
      },
    },
    (request) =>
      readInSnapshot(queries, (snapshot) => readResults(snapshot, getCallerMember(request))),
  );

  registerReportRoutes(api, services);
}
