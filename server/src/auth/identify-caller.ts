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

type SessionRow = { lastUsedAt: string } & (CallerMember | { memberId: null });

/** Every upload runs it. Its name makes it a prepared statement, planned once a connection. */
const SESSION_QUERY = {
  name: 'identify-session',
  text: `
    SELECT last_used_at AS "lastUsedAt", members.id AS "memberId", org_id AS "orgId",
      role, status, utc_offset_minutes AS "utcOffsetMinutes"
    FROM sessions
    LEFT JOIN members USING (account_id)
    LEFT JOIN organisations ON organisations.id = members.org_id
    WHERE sessions.id = $1`,
};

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

export async function identifySession(
  { database: { pool, queries }, clock }: ServerServices,
  session: AccessClaims,
): Promise<Caller> {
  const { rows } = await pool.query<SessionRow>({ ...SESSION_QUERY, values: [session.sessionId] });
  const [row] = rows;
  if (!row) return {};

  const { lastUsedAt, ...member } = row;
  if (clock.now() - Date.parse(lastUsedAt) > SESSION_TOUCH_INTERVAL_MS) {
    await queries
      .updateTable('sessions')
      .set({ lastUsedAt: formatInstant(clock.now()) })
      .where('id', '=', session.sessionId)
      .execute();
  }
  return { session, member: member.memberId === null ? undefined : member };
}
