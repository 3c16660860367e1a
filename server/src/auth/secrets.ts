import { createHash, createHmac, randomBytes } from 'node:crypto';

/** Returns 256 random bits in URL-safe form. */
export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For secrets from `generateSecret` only: their entropy makes a slow hash unnecessary. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

/** Returns a keyed hash, which a copy of the database is not enough to compute. */
export function computeHmac(authSecret: string, purpose: string, message: string): Buffer {
  return createHmac('sha256', authSecret).update(`${purpose}\n${message}`).digest();
}
