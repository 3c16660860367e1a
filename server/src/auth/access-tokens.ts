import { DAY_MS, formatInstant, SECOND_MS } from '@catch/domain/time';
import type { ServerServices, ServerSettings } from '../services';
import { signToken, verifyToken } from './signed-tokens';

/** Long, to avoid refreshes over 2G. Revocation is still immediate: requests check the session. */
const ACCESS_TOKEN_LIFETIME_MS = 7 * DAY_MS;
const MAX_CACHED_PAYLOADS = 1000;

export interface AccessClaims {
  accountId: string;
  sessionId: string;
}

interface AccessPayload {
  sub: string;
  sid: string;
  exp: number;
}

/** Payloads by token. Checking a signature waits for the thread pool, so it is done once a token. */
const payloadCaches = new WeakMap<ServerSettings, Map<string, AccessPayload>>();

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
  const payload =
    payloadCaches.get(services.settings)?.get(token) ?? (await verifyAndCache(services, token));
  if (!payload || payload.exp * SECOND_MS <= services.clock.now()) return undefined;
  return { accountId: payload.sub, sessionId: payload.sid };
}

async function verifyAndCache(services: ServerServices, token: string) {
  const payload = await verifyToken<AccessPayload>(services, 'api', token);
  if (!payload) return undefined;
  const cache = payloadCaches.get(services.settings) ?? new Map<string, AccessPayload>();
  if (cache.size >= MAX_CACHED_PAYLOADS) cache.clear();
  payloadCaches.set(services.settings, cache.set(token, payload));
  return payload;
}
