/** JSON Web Tokens signed with AUTH_SECRET. The audience keeps one kind from serving as another. */
import { webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { ServerServices, ServerSettings } from '../services';

type Audience = 'api' | 'author-proof' | 'download';

/** Importing the key costs as much as a verification, so it is done once. */
const signingKeys = new WeakMap<ServerSettings, Promise<webcrypto.CryptoKey>>();

function getSigningKey(settings: ServerSettings): Promise<webcrypto.CryptoKey> {
  const cachedKey = signingKeys.get(settings);
  if (cachedKey) return cachedKey;
  const key = webcrypto.subtle.importKey(
    'raw',
    Buffer.from(settings.authSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  signingKeys.set(settings, key);
  return key;
}

export async function signToken(
  { settings }: ServerServices,
  audience: Audience,
  payload: JWTPayload,
): Promise<string> {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .sign(await getSigningKey(settings));
}

/** Returns undefined for a token that is malformed, forged, expired or for another audience. */
export async function verifyToken<Payload>(
  { settings, clock }: ServerServices,
  audience: Audience,
  token: string,
): Promise<Payload | undefined> {
  try {
    const { payload } = await jwtVerify<Payload>(token, await getSigningKey(settings), {
      algorithms: ['HS256'],
      audience,
      currentDate: new Date(clock.now()),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
