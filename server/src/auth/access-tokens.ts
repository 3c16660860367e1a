import { DAY_MS } from '@catch/domain/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { ServerServices } from '../services';

/** Long, to spare 2G links a refresh. Revocation does not wait for it: requests check the session. */
const ACCESS_TOKEN_LIFETIME_MS = 7 * DAY_MS;
const AUDIENCE = 'api';

export interface AccessClaims {
  accountId: string;
  sessionId: string;
}

export function signAccessToken(
  { settings, clock }: ServerServices,
  claims: AccessClaims,
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(AUDIENCE)
    .setSubject(claims.accountId)
    .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(settings.authSecret));
}

/** Returns undefined for a token that is malformed, forged or expired. */
export async function verifyAccessToken(
  { settings, clock }: ServerServices,
  token: string,
): Promise<AccessClaims | undefined> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      token,
      Buffer.from(settings.authSecret),
      {
        algorithms: ['HS256'],
        audience: AUDIENCE,
        currentDate: new Date(clock.now()),
      },
    );
    return { accountId: payload.sub, sessionId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
