/** Limits on guessing and mailing, counted in each process's memory. Uploads have none. */
import { SECOND_MS } from '@catch/domain/time';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerSettings } from '../services';
import { ProblemError, type ProblemCode } from './problems';

/** Limits by address have high counts and short windows, because many users can share one IP address. */
export const RATE_LIMITS = {
  registrationsByAddress: { maxCount: 30, windowSeconds: 60 },
  signInsByAddress: { maxCount: 120, windowSeconds: 60 },
  wrongCodesByAddress: { maxCount: 100, windowSeconds: 60 },
  // Never by email alone, which would let an attacker lock the owner out.
  wrongPasswordsByAddressAndEmail: { maxCount: 10, windowSeconds: 300 },
  resetsByAddress: { maxCount: 20, windowSeconds: 60 },
  resetsByEmail: { maxCount: 5, windowSeconds: 3600 },
  invitationsByMember: { maxCount: 10, windowSeconds: 3600 },
  invitationsByOrganisation: { maxCount: 200, windowSeconds: 3600 },
  // Anyone can register organisations, each of which would have a limit of its own.
  invitationsByAddress: { maxCount: 400, windowSeconds: 3600 },
};

export function createRateLimiter(
  { rateLimitFactor = 1 }: ServerSettings,
  limitName: keyof typeof RATE_LIMITS,
) {
  const { maxCount, windowSeconds } = RATE_LIMITS[limitName];
  const points = maxCount * rateLimitFactor;
  const limiter = new RateLimiterMemory({ points, duration: windowSeconds });

  /** Throws `rate_limited` once `key` has passed the limit. */
  async function countAttempt(key: string): Promise<void> {
    await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new ProblemError(
        'rate_limited',
        `${limitName} allows ${points} in ${windowSeconds} s.`,
        {
          retryAfterSeconds: Math.ceil(msBeforeNext / SECOND_MS),
        },
      );
    });
  }

  /**
   * Counts `attempt` only if it fails with `failureCode`. It is counted first and refunded
   * afterwards, so that concurrent guesses cannot pass the limit.
   */
  async function countFailure<Result>(
    key: string,
    failureCode: ProblemCode,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await countAttempt(key);
    try {
      const result = await attempt();
      await limiter.reward(key);
      return result;
    } catch (error) {
      const isCounted = error instanceof ProblemError && error.problem.code === failureCode;
      if (!isCounted) await limiter.reward(key);
      throw error;
    }
  }

  return { countAttempt, countFailure };
}

/** Returns the caller's IPv4 address or IPv6 /64, since one IPv6 subscriber holds a whole /64. */
export function getAddressKey({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
