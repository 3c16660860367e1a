import { addDays, getLocalDate } from '@catch/domain/time';
import type { ServerServices } from '../services';

export type AggregationServices = Pick<ServerServices, 'database' | 'clock'>;

export async function runAggregation({ database, clock }: AggregationServices): Promise<void> {
  const { queries } = database;
  const organisations = await queries
    .selectFrom('organisations')
    .select(['id', 'utcOffsetMinutes'])
    .execute();
  for (const { id, utcOffsetMinutes } of organisations) {
    const asOf = addDays(getLocalDate(clock.now(), utcOffsetMinutes), -1);
    await queries
      .insertInto('aggregationRuns')
      .values({ orgId: id, asOf })
      .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ asOf }))
      .execute();
  }
}
