import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import { v4 as formatUuid } from 'uuid';
import type { ClientServices } from './services';

const ID_BYTE_COUNT = 16;

export function createUuid(services: Pick<ClientServices, 'getRandomBytes'>): string {
  return formatUuid({ random: services.getRandomBytes(ID_BYTE_COUNT) });
}

/** Returns the same id whenever `parts` are the same. */
export function deriveId(...parts: string[]): string {
  return bytesToHex(sha256(strToU8(JSON.stringify(parts))).subarray(0, ID_BYTE_COUNT));
}
