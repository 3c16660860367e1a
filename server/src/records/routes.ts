import type { Api } from '../http/api';
import type { ServerServices } from '../services';

export function registerRecordRoutes(_api: Api, _services: ServerServices): void {}
