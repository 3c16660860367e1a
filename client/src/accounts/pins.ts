/** PINs isolate the profiles of one device. The delay limits guessing; no hash of 4 digits could. */
import { parseJson } from '@catch/domain/json';
import { MINUTE_MS, SECOND_MS } from '@catch/domain/time';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import type { UnlockResult } from '../client';
import type { ClientServices } from '../services';

const SALT_BYTE_COUNT = 16;
/** Kept low because Hermes interprets it on the thread that draws the screen. */
const HASH_ITERATION_COUNT = 100;
const UNDELAYED_FAILURE_COUNT = 2;
const MIN_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

interface PinSecret {
  salt: string;
  hash: string;
  failureCount: number;
}

const getSecretKey = (profileId: string) => `pin.${profileId}`;

function hashPin(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, strToU8(pin), strToU8(salt), { c: HASH_ITERATION_COUNT }));
}

function getDelay(failureCount: number): number {
  const doublingCount = failureCount - UNDELAYED_FAILURE_COUNT - 1;
  return doublingCount < 0 ? 0 : Math.min(MIN_DELAY_MS * 2 ** doublingCount, MAX_DELAY_MS);
}

/**
 * Delays run on the monotonic clock, from the last failure or else from launch. Setting the wall
 * clock therefore changes nothing, and a restart begins the wait again.
 */
export function createPins({ secrets, clock, getRandomBytes }: ClientServices) {
  const launchMs = clock.getMonotonicMs();
  /** Also counts the failures that a full disk refused to store. */
  const lastFailures = new Map<string, { failureCount: number; monotonicMs: number }>();

  function writeSecret(profileId: string, secret: PinSecret): Promise<void> {
    return secrets.setSecret(getSecretKey(profileId), JSON.stringify(secret));
  }

  async function storeFailureCount(profileId: string, secret: PinSecret, failureCount: number) {
    lastFailures.set(profileId, { failureCount, monotonicMs: clock.getMonotonicMs() });
    if (failureCount === secret.failureCount) return;
    await writeSecret(profileId, { ...secret, failureCount }).catch(() => undefined);
  }

  async function storePin(profileId: string, pin: string): Promise<void> {
    const salt = bytesToHex(getRandomBytes(SALT_BYTE_COUNT));
    await writeSecret(profileId, { salt, hash: hashPin(pin, salt), failureCount: 0 });
    lastFailures.delete(profileId);
  }

  /** Returns undefined if the hash is gone, as after a phone is restored without its keychain. */
  async function verifyPin(profileId: string, pin: string): Promise<UnlockResult | undefined> {
    const text = await secrets.getSecret(getSecretKey(profileId));
    const secret = parseJson(text ?? '') as PinSecret | undefined;
    if (!secret) return undefined;

    const { failureCount, monotonicMs } = lastFailures.get(profileId) ?? {
      failureCount: secret.failureCount,
      monotonicMs: launchMs,
    };
    const retryAfterMs = Math.ceil(monotonicMs + getDelay(failureCount) - clock.getMonotonicMs());
    if (retryAfterMs > 0) return { outcome: 'delayed', retryAfterMs };

    const isCorrect = hashPin(pin, secret.salt) === secret.hash;
    await storeFailureCount(profileId, secret, isCorrect ? 0 : failureCount + 1);
    if (isCorrect) return { outcome: 'unlocked' };
    return { outcome: 'wrong_pin', retryAfterMs: getDelay(failureCount + 1) };
  }

  const deletePin = (profileId: string) => secrets.deleteSecret(getSecretKey(profileId));

  return { storePin, verifyPin, deletePin };
}
