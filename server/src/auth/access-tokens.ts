import { DAY_MS, formatInstant, SECOND_MS } from '@catch/domain/time';
import type { ServerServices } from '../services';
import { signToken, verifyToken } from './signed-tokens';

/** Long, to avoid refreshes over 2G. Revocation is still immediate: requests check the session. */
const ACCESS_TOKEN_LIFETIME_MS = 7 * DAY_MS;

export interface AccessClaims {
  accountId: string;
  sessionId: string;
}

export async function signAccessToken(services: ServerServices, claims: AccessClaims) {
  const expirySeconds = Math.floor((services.clock.now() + ACCESS_TOKEN_LIFETIME_MS) / SECOND_MS);
  const accessToken = await signToken(services, 'api', {
    sub: claims.accountId,
    sid: claims.sessionId,
    exp: expirySeconds,
  });
  return { accessToken, accessTokenExpiresAt: formatInstant(expirySeconds * SECOND_MS) };
}

/** Returns undefined for a token that is malformed, forged or expired. */
export async function verifyAccessToken(
  services: ServerServices,
  token: string,
): Promise<AccessClaims | undefined> {
  const payload = await verifyToken<{ sub: string; sid: string }>(services, 'api', token);
  return payload && { accountId: payload.sub, sessionId: payload.sid };
}
