/** What redeeming a card or an invitation does to the member. */
import { randomUUID } from 'node:crypto';
import type { Member } from '@catch/domain/api/members';
import { formatInstant, type Clock } from '@catch/domain/time';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import { deleteMemberCodes, lockMember, updateMember, type MemberKey } from './member-queries';

/** Links the member to an account, which it creates if need be, and returns the account's id. */
export async function activateMember(
  transaction: Queries,
  clock: Clock,
  key: MemberKey,
): Promise<string> {
  const member = await lockMember(transaction, key);
  if (member.status === 'deactivated') throw new ProblemError('member_deactivated');
  await deleteMemberCodes(transaction, key).execute();
  if (member.authUid !== null) return member.authUid;

  const accountId = await findOrCreateAccount(transaction, clock, member);
  await releaseAccount(transaction, accountId);
  await updateMember(transaction, key, { accountId, status: 'active' });
  return accountId;
}

async function findOrCreateAccount(
  transaction: Queries,
  clock: Clock,
  { email, displayName }: Member,
): Promise<string> {
  const { id } = await transaction
    .insertInto('accounts')
    .values({ id: randomUUID(), email, displayName, createdAt: formatInstant(clock.now()) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ displayName }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Unlinks the account from an organisation in which it is deactivated, or which is unused. */
async function releaseAccount(transaction: Queries, accountId: string): Promise<void> {
  const previous = await transaction
    .selectFrom('members')
    .select(['orgId', 'id as memberId', 'status'])
    .where('accountId', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!previous) return;
  if (previous.status !== 'deactivated' && (await isOrganisationInUse(transaction, previous))) {
    throw new ProblemError(
      'already_member',
      'The email address is active in another organisation.',
    );
  }
  await updateMember(transaction, previous, { accountId: null, status: 'deactivated' });
}

/** True if the organisation has a record, or a member other than `memberId`. */
async function isOrganisationInUse(
  transaction: Queries,
  { orgId, memberId }: MemberKey,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '<>', memberId)
    .unionAll(transaction.selectFrom('records').select('id').where('orgId', '=', orgId))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
