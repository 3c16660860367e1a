import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { ProblemError } from '../http/problems';

/** OWASP's parameters for Argon2id, which is the library's default algorithm. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** At about 30 ms a hash, the last in the queue is answered well within the app's 20 s timeout. */
const MAX_QUEUE_LENGTH = 200;

/** One hash at a time leaves the rest of Node's thread pool, and of the CPU, to uploads. */
const hashQueue = pLimit(1);

function enqueueHash<Result>(computeHash: () => Promise<Result>): Promise<Result> {
  if (hashQueue.pendingCount >= MAX_QUEUE_LENGTH)
    throw new ProblemError('rate_limited', 'Too many passwords are waiting to be checked.');
  return hashQueue(computeHash);
}

/** Keyboards differ in whether they compose accents. */
function normalisePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return enqueueHash(() => hash(normalisePassword(password), ARGON2_OPTIONS));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return enqueueHash(() => verify(passwordHash, normalisePassword(password)));
  await hashPassword(password);
  return false;
}
