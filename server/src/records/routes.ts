import type { Api } from '../http/api';
import type { ServerServices } from '../services';
import { FormCache } from './form-cache';
import { registerHeldRoutes } from './held/routes';
import { registerReadRoutes } from './read-routes';
import { registerReviewRoutes } from './review-routes';
import { registerSyncRoutes } from './sync-routes';

export function registerRecordRoutes(api: Api, services: ServerServices): void {
  const { queries } = services.database;
  const recordServices = { ...services, queries, formCache: new FormCache() };
  registerSyncRoutes(api, recordServices);
  registerReadRoutes(api, recordServices);
  registerReviewRoutes(api, recordServices);
  registerHeldRoutes(api, recordServices);
}
