import { randomUUID } from 'node:crypto';
import type { NewOrganisation, Organisation, OrganisationChange } from '@catch/domain/api/members';
import { PRESETS } from '@catch/domain/presets/presets';
import { formatInstant } from '@catch/domain/time';
import type { Queries } from '../database/connect';
import { applyPreset } from '../forms/apply-preset';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';
import { renewRevision } from './revisions';

export function readOrganisation(queries: Queries, orgId: string): Promise<Organisation> {
  return queries
    .selectFrom('organisations')
    .select(['id', 'name', 'countryPreset', 'activeConfigId', 'createdAt'])
    .select(['timeZone', 'utcOffsetMinutes', 'currency', 'languages', 'sharesResults'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

/** Creates an organisation from its country's preset, with the account as its admin. */
export function createOrganisation(
  { database, clock }: ServerServices,
  accountId: string,
  { name, countryPreset, language = 'en' }: NewOrganisation,
): Promise<Organisation> {
  const { timeZone, utcOffsetMinutes, currency, languages } = PRESETS[countryPreset];
  const orgId = randomUUID();
  const configId = randomUUID();
  const createdAt = formatInstant(clock.now());

  return database.queries.transaction().execute(async (transaction) => {
    const account = await lockUnaffiliatedAccount(transaction, accountId);
    await transaction
      .insertInto('organisations')
      .values({
        id: orgId,
        name: name.trim(),
        countryPreset,
        timeZone,
        utcOffsetMinutes,
        currency,
        languages: [...languages],
        activeConfigId: configId,
        createdAt,
      })
      .execute();
    await transaction
      .insertInto('members')
      .values({
        ...account,
        orgId,
        id: randomUUID(),
        accountId,
        role: 'admin',
        status: 'active',
        language,
        createdAt,
      })
      .execute();
    await applyPreset(transaction, { orgId, configId, countryPreset, publishedAt: createdAt });
    return readOrganisation(transaction, orgId);
  });
}

/** The row lock makes a concurrent second request wait, and then see the first one's member. */
async function lockUnaffiliatedAccount(transaction: Queries, accountId: string) {
  const account = await transaction
    .selectFrom('accounts')
    .select(['email', 'displayName'])
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const member = await transaction
    .selectFrom('members')
    .select('id')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  if (member) throw new ProblemError('already_member');
  return account;
}

export async function changeOrganisation(
  queries: Queries,
  orgId: string,
  { name, sharesResults }: OrganisationChange,
): Promise<Organisation> {
  return queries.transaction().execute(async (transaction) => {
    const update = transaction.updateTable('organisations').where('id', '=', orgId);
    if (name !== undefined) await update.set({ name: name.trim() }).execute();
    if (sharesResults !== undefined) {
      await update.set({ sharesResults }).execute();
      await renewRevision(transaction, orgId, 'resultsRevision');
    }
    return readOrganisation(transaction, orgId);
  });
}
