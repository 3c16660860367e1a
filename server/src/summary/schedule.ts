import { Cron } from 'croner';
import type { FastifyBaseLogger } from 'fastify';
import { runAggregation, type AggregationServices } from './aggregation';

export function startAggregationSchedule(
  services: AggregationServices,
  logger: Pick<FastifyBaseLogger, 'error'>,
): () => Promise<void> {
  let currentRun = Promise.resolve();
  const job = new Cron('30 0 * * *', { timezone: 'UTC', protect: true }, () => {
    currentRun = runAggregation(services).catch((error: unknown) =>
      logger.error({ err: error }, 'Aggregation failed'),
    );
    return currentRun;
  });
  void job.trigger();
  return async () => {
    job.stop();
    await currentRun;
  };
}
