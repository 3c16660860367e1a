import type { Api } from '../http/api';
import type { ServerServices } from '../services';

export function registerMemberRoutes(_api: Api, _services: ServerServices): void {}
