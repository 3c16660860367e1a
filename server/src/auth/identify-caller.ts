import type { Member } from '@catch/domain/api/members';
import { MINUTE_MS, formatInstant } from '@catch/domain/time';
import type { FastifyRequest } from 'fastify';
import { findReadKeyOrganisation } from '../exports/read-keys';
import type { ServerServices } from '../services';
import { verifyAccessToken, type AccessClaims } from './access-tokens';

/** `sessions.lastUsedAt` is written at most this often. */
const SESSION_TOUCH_INTERVAL_MS = 10 * MINUTE_MS;

export interface OrganisationScope {
  orgId: string;
  utcOffsetMinutes: number;
}

export interface CallerMember extends OrganisationScope, Pick<Member, 'role' | 'status'> {
  memberId: string;
}

export interface Caller {
  session?: AccessClaims;
  member?: CallerMember;
  readKey?: OrganisationScope;
}

/** Reads role and status from the database, so that a change holds from the next request. */
export async function identifyCaller(
  services: ServerServices,
  request: FastifyRequest,
): Promise<Caller> {
  const bearerToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const claims = bearerToken && (await verifyAccessToken(services, bearerToken));
  if (claims) return identifySession(services, claims);
  return { readKey: await findReadKeyOrganisation(services, request, bearerToken) };
}

async function identifySession(
  { database: { queries }, clock }: ServerServices,
  session: AccessClaims,
): Promise<Caller> {
  const row = await queries
    .selectFrom('sessions')
    .leftJoin('members', 'members.accountId', 'sessions.accountId')
    .leftJoin('organisations', 'organisations.id', 'members.orgId')
    .select(['lastUsedAt', 'members.id as memberId', 'orgId', 'role', 'status', 'utcOffsetMinutes'])
    .where('sessions.id', '=', session.sessionId)
    .executeTakeFirst();
  if (!row) return {};

  const { lastUsedAt, ...member } = row;
  if (clock.now() - Date.parse(lastUsedAt) > SESSION_TOUCH_INTERVAL_MS) {
    await queries
      .updateTable('sessions')
      .set({ lastUsedAt: formatInstant(clock.now()) })
      .where('id', '=', session.sessionId)
      .execute();
  }
  return { session, member: member.memberId === null ? undefined : (member as CallerMember) };
}
