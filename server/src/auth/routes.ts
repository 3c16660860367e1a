import type { Api } from '../http/api';
import type { ServerServices } from '../services';

export function registerAuthRoutes(_api: Api, _services: ServerServices): void {}
