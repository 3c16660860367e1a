/** Runs the daily job at start, at 00:30 UTC, and again soon after a failure. */
import { MINUTE_MS } from '@catch/domain/time';
import { Cron } from 'croner';
import type { FastifyBaseLogger } from 'fastify';
import { runAggregation, type AggregationServices } from './aggregation';

const DAILY_PATTERN = '30 0 * * *';
const EVERY_MINUTE_PATTERN = '* * * * *';
export const RETRY_DELAY_MS = 5 * MINUTE_MS;

type Logger = Pick<FastifyBaseLogger, 'error'>;

/** Returns a function that runs the job if `services.clock` says that it is due. It never rejects. */
export function createAggregationTrigger(
  services: AggregationServices,
  logger: Logger,
  signal?: AbortSignal,
): () => Promise<void> {
  const dailySchedule = new Cron(DAILY_PATTERN, { timezone: 'UTC' });
  let dueMs = -Infinity;
  return async () => {
    const startMs = services.clock.now();
    if (startMs < dueMs) return;
    try {
      await runAggregation(services, signal);
      dueMs = dailySchedule.nextRun(new Date(startMs))!.getTime();
    } catch (error) {
      logger.error({ err: error }, 'Aggregation failed');
      dueMs = startMs + RETRY_DELAY_MS;
    }
  };
}

/** Returns a function that stops the schedule and waits for the transaction in progress. */
export function startAggregationSchedule(
  services: AggregationServices,
  logger: Logger,
): () => Promise<void> {
  const shutdown = new AbortController();
  const runIfDue = createAggregationTrigger(services, logger, shutdown.signal);
  let currentRun = runIfDue();
  const timer = new Cron(EVERY_MINUTE_PATTERN, () => {
    currentRun = currentRun.then(runIfDue);
  });
  return async () => {
    timer.stop();
    shutdown.abort();
    await currentRun;
  };
}
