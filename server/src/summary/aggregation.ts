/** The daily job: recomputes every day that has changed, up to each organisation's yesterday. */
import { addDays, getLocalDate } from '@catch/domain/time';
import type { OrganisationScope } from '../auth/identify-caller';
import type { Queries } from '../database/connect';
import { renewRevision } from '../members/revisions';
import type { ServerServices } from '../services';
import { updateBounds } from './bounds';
import { storeDayTotals } from './store-totals';

/** Limits the memory that one statement needs after a bulk import. */
const MAX_DATES_PER_STATEMENT = 31;

export type AggregationServices = Pick<ServerServices, 'database' | 'clock'>;

/** One organisation's failure does not stop the others. `signal` stops before the next one. */
export async function runAggregation(
  { database: { queries }, clock }: AggregationServices,
  signal?: AbortSignal,
): Promise<void> {
  const organisations = await queries
    .selectFrom('organisations')
    .select(['id as orgId', 'utcOffsetMinutes'])
    .execute();
  const errors: unknown[] = [];
  for (const organisation of organisations) {
    if (signal?.aborted) break;
    const asOf = addDays(getLocalDate(clock.now(), organisation.utcOffsetMinutes), -1);
    await queries
      .transaction()
      .execute((transaction) => aggregateOrganisation(transaction, organisation, asOf))
      .catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    const failedShare = `${errors.length} of ${organisations.length} organisations`;
    throw new AggregateError(errors, `Aggregation failed for ${failedShare}: ${String(errors[0])}`);
  }
}

async function aggregateOrganisation(
  transaction: Queries,
  organisation: OrganisationScope,
  asOf: string,
): Promise<void> {
  const { orgId } = organisation;
  // The row lock makes a second server wait here, after which it finds no changed day.
  await transaction
    .insertInto('aggregationRuns')
    .values({ orgId, asOf })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ asOf }))
    .execute();

  const dates = await claimChangedDates(transaction, orgId, asOf);
  if (dates.length === 0) return;
  for (let index = 0; index < dates.length; index += MAX_DATES_PER_STATEMENT) {
    const batch = dates.slice(index, index + MAX_DATES_PER_STATEMENT);
    await storeDayTotals(transaction, organisation, batch);
  }
  await updateBounds(transaction, orgId, asOf);
  await renewSharedResults(transaction, orgId);
}

/** Unshared results are always empty, so a new revision would cost every phone a request. */
async function renewSharedResults(transaction: Queries, orgId: string): Promise<void> {
  // With the lock, an admin who starts sharing now renews the revision after these totals commit.
  const { sharesResults } = await transaction
    .selectFrom('organisations')
    .select('sharesResults')
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (sharesResults) await renewRevision(transaction, orgId, 'resultsRevision');
}

/** Markers go before the records are read, so an upload that commits later keeps its marker. */
async function claimChangedDates(transaction: Queries, orgId: string, asOf: string) {
  const rows = await transaction
    .with('claimed', (builder) =>
      builder
        .deleteFrom('changedDays')
        .where('orgId', '=', orgId)
        .where('localDate', '<=', asOf)
        .returning('localDate'),
    )
    .selectFrom('claimed')
    .select('localDate')
    .distinct()
    .orderBy('localDate')
    .execute();
  return rows.map((row) => row.localDate);
}

/** Returns null before the job's first run. */
export async function readAsOf(queries: Queries, orgId: string): Promise<string | null> {
  const run = await queries
    .selectFrom('aggregationRuns')
    .select('asOf')
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return run?.asOf ?? null;
}
