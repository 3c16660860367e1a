/** A session is one device's sign-in. Its refresh token never rotates, so a lost reply costs nothing. */
import { randomUUID } from 'node:crypto';
import type { Tokens } from '@catch/domain/api/auth';
import { DAY_MS, formatInstant, type Clock } from '@catch/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';
import { logAccessChange } from './access-changes';
import { signAccessToken } from './access-tokens';
import { generateSecret, hashSecret } from './secrets';

/** Six months, counted from the last use. */
const SESSION_LIFETIME_MS = 184 * DAY_MS;

interface NewSession {
  accountId: string;
  deviceName?: string;
  refreshToken?: string;
}

/** A session last used at or before the returned instant has expired. */
export function getSessionCutoff(clock: Clock): string {
  return formatInstant(clock.now() - SESSION_LIFETIME_MS);
}

export async function createSession(
  services: ServerServices,
  queries: Queries,
  { accountId, deviceName, refreshToken = generateSecret() }: NewSession,
): Promise<Tokens> {
  const sessionId = randomUUID();
  const now = formatInstant(services.clock.now());
  await queries
    .insertInto('sessions')
    .values({
      id: sessionId,
      accountId,
      tokenHash: hashSecret(refreshToken),
      deviceName,
      createdAt: now,
      lastUsedAt: now,
    })
    .execute();
  return { ...(await signAccessToken(services, { accountId, sessionId })), refreshToken };
}

/**
 * Returns undefined if the session is unknown, revoked or expired. A deactivated member's session
 * is refreshed too: their next request answers `member_deactivated`, and reactivation resumes it.
 */
export async function refreshSession(
  services: ServerServices,
  refreshToken: string,
): Promise<Tokens | undefined> {
  const claims = await services.database.queries
    .updateTable('sessions')
    .set({ lastUsedAt: formatInstant(services.clock.now()) })
    .where('tokenHash', '=', hashSecret(refreshToken))
    .where('lastUsedAt', '>', getSessionCutoff(services.clock))
    .returning(['id as sessionId', 'accountId'])
    .executeTakeFirst();
  return claims && { ...(await signAccessToken(services, claims)), refreshToken };
}

export async function refreshSessionOrThrow(
  services: ServerServices,
  refreshToken: string,
): Promise<Tokens> {
  const tokens = await refreshSession(services, refreshToken);
  if (tokens) return tokens;
  throw new ProblemError('unauthenticated', 'refreshToken is unknown, revoked or expired.');
}

/** Ends the session that matches `filter`, if there is one. */
export async function endSession(
  queries: Queries,
  log: FastifyBaseLogger,
  filter: { tokenHash: Buffer } | { id: string; accountId: string },
): Promise<void> {
  const session = await queries
    .deleteFrom('sessions')
    .where((row) => row.and(filter))
    .returning('id')
    .executeTakeFirst();
  if (session) logAccessChange(log, { kind: 'sessionEnded', sessionId: session.id });
}
