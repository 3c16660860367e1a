/** Enforces the access rule that each route declares in `config.access`. */
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';
import { verifyAccessToken, type AccessClaims } from './access-tokens';
import {
  identifyCaller,
  identifySession,
  type Caller,
  type CallerMember,
  type OrganisationScope,
} from './identify-caller';

/**
 * - public: anyone
 * - account: a signed-in account, with or without an organisation
 * - member: an active monitor or admin
 * - reader: an active admin or a read-only key
 * - admin: an active admin
 */
export type AccessRule = 'public' | 'account' | 'member' | 'reader' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function enforceAccessRules(api: Api, services: ServerServices): void {
  api.decorateRequest('caller', null);
  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access)
      throw new Error(`Route ${String(method)} ${url} declares no config.access.`);
  });
  api.addHook('onRequest', async (request) => {
    const rule = request.routeOptions.config.access;
    if (rule === 'public') return;
    request.caller = await identifyCaller(services, request);
    assertAccess(rule, request.caller);
  });
}

function assertAccess(rule: AccessRule | undefined, { session, member, readKey }: Caller): void {
  if (readKey && rule === 'reader') return;
  if (readKey) throw new ProblemError('forbidden');
  if (!session) throw new ProblemError('unauthenticated');
  if (rule === 'account') return;
  if (!member) throw new ProblemError('no_organisation');
  if (member.status !== 'active') throw new ProblemError('member_deactivated');
  if (rule !== 'member' && member.role !== 'admin') throw new ProblemError('forbidden');
}

/** Applies the rule `member` to an access token that a `public` route has just issued. */
export async function authoriseMember(
  services: ServerServices,
  request: FastifyRequest,
  accessToken: string,
): Promise<CallerMember> {
  const claims = await verifyAccessToken(services, accessToken);
  request.caller = claims ? await identifySession(services, claims) : {};
  assertAccess('member', request.caller);
  return getCallerMember(request);
}

/** For routes whose rule is `account`, `member` or `admin`. */
export function getCallerSession(request: FastifyRequest): AccessClaims {
  return requireIdentity(request, request.caller?.session);
}

/** For routes whose rule is `member` or `admin`. */
export function getCallerMember(request: FastifyRequest): CallerMember {
  return requireIdentity(request, request.caller?.member);
}

/** For routes whose rule is `member`, `reader` or `admin`. */
export function getCallerOrganisation(request: FastifyRequest): OrganisationScope {
  return requireIdentity(request, request.caller?.member ?? request.caller?.readKey);
}

function requireIdentity<Identity>(
  request: FastifyRequest,
  identity: Identity | undefined,
): Identity {
  if (identity) return identity;
  throw new Error(`config.access of ${request.routeOptions.url} does not guarantee this identity.`);
}
