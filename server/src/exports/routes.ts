import type { Api } from '../http/api';
import type { ServerServices } from '../services';

export function registerExportRoutes(_api: Api, _services: ServerServices): void {}
