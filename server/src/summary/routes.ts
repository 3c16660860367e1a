import { PlausibilityBoundsSchema, SiteResults } from '@catch/domain/api/summary';
import type { Api } from '../http/api';
import type { ServerServices } from '../services';

export function registerSummaryRoutes(api: Api, _services: ServerServices): void {
  api.get(
    '/bounds',
    {
      config: { access: 'member' },
      schema: { summary: 'Returns the usual ranges', response: { 200: PlausibilityBoundsSchema } },
    },
    () => ({ sites: {}, organisation: { species: {} }, groups: {} }),
  );
  api.get(
    '/results',
    {
      config: { access: 'member' },
      schema: { summary: "Returns the caller's sites' results", response: { 200: SiteResults } },
    },
    () => ({ asOf: null, sites: [] }),
  );
}
