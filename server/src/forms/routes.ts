import type { Api } from '../http/api';
import type { ServerServices } from '../services';

export function registerFormRoutes(_api: Api, _services: ServerServices): void {}
