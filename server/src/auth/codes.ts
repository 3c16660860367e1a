/** Random, single-use, expiring codes: cards, invitations and password resets. */
import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, formatCode, normaliseCode } from '@catch/domain/accounts';
import { formatInstant } from '@catch/domain/time';
import type { ServerServices, ServerSettings } from '../services';
import { computeHmac } from './secrets';

export interface GeneratedCode {
  code: string;
  codeHash: Buffer;
  expiresAt: string;
}

export function generateCode(
  { settings, clock }: ServerServices,
  lifetimeMs: number,
): GeneratedCode {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  const code = formatCode(characters.join(''));
  return {
    code,
    codeHash: hashCode(settings, code),
    expiresAt: formatInstant(clock.now() + lifetimeMs),
  };
}

/** Keyed, because 60 bits are few enough to search offline from a plain hash. */
export function hashCode({ authSecret }: ServerSettings, code: string): Buffer {
  return computeHmac(authSecret, 'code', normaliseCode(code));
}

/** `code` is the last parameter, so that a script can read it to the end of the link. */
export function buildJoinLink(
  { publicUrl }: ServerSettings,
  { code, ...parameters }: { kind?: 'mail'; lang: string; code: string },
): string {
  return `${publicUrl}/join?${new URLSearchParams({ ...parameters, code }).toString()}`;
}
