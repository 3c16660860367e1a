import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits in URL-safe form. */
export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For secrets from `generateSecret` only: their entropy makes a slow hash unnecessary. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
