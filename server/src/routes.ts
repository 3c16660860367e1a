import { registerAuthRoutes } from './auth/routes';
import { registerExportRoutes } from './exports/routes';
import { registerFormRoutes } from './forms/routes';
import { registerImportRoutes } from './imports/routes';
import { registerMemberRoutes } from './members/routes';
import { registerRecordRoutes } from './records/routes';
import { registerSiteRoutes } from './sites/routes';
import { registerSpeciesRoutes } from './species/routes';
import { registerSummaryRoutes } from './summary/routes';
import type { Api } from './http/api';
import { registerHealthRoutes } from './http/health-routes';
import type { ServerServices } from './services';

export function registerRoutes(api: Api, services: ServerServices): void {
  registerHealthRoutes(api, services);
  registerAuthRoutes(api, services);
  registerExportRoutes(api, services);
  registerFormRoutes(api, services);
  registerImportRoutes(api, services);
  registerMemberRoutes(api, services);
  registerRecordRoutes(api, services);
  registerSiteRoutes(api, services);
  registerSpeciesRoutes(api, services);
  registerSummaryRoutes(api, services);
}
