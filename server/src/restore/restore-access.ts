/** Keeps a database that was restored from a backup from reopening access revoked since. */
import type {
  AccessChange,
  MemberChanged,
  PasswordReplaced,
  SessionEnded,
} from '../auth/access-changes';
import { replacePassword } from '../auth/redeem-code';
import type { Queries } from '../database/connect';
import { getNextStatus, hasActiveAdmin } from '../members/change-member';
import { selectMembers, updateMember } from '../members/member-queries';
import { readOrganisation } from '../members/organisations';

export interface RestoreOutcome {
  /** Counts the changes that the backup lacked. */
  appliedCount: number;
  /** Their only active admins joined after the backup. */
  organisationNamesWithoutAdmin: string[];
}

/**
 * Applies `changes`, which may be in any order and may predate the backup. Keys, links and unused
 * codes are all revoked, since an admin can replace them and no signed-in device depends on one.
 */
export function restoreAccess(queries: Queries, changes: AccessChange[]): Promise<RestoreOutcome> {
  return queries.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('readKeys').execute();
    await transaction.deleteFrom('reportShares').execute();
    await transaction.deleteFrom('codes').execute();

    const appliedChanges: AccessChange[] = [];
    for (const change of changes) {
      if (await applyChange(transaction, change)) appliedChanges.push(change);
    }
    return {
      appliedCount: appliedChanges.length,
      organisationNamesWithoutAdmin: await listNamesWithoutAdmin(transaction, appliedChanges),
    };
  });
}

/** Returns false if the database already has the change or a later one, or lacks its row. */
function applyChange(transaction: Queries, change: AccessChange): Promise<boolean> {
  if (change.kind === 'memberChanged') return applyMemberChange(transaction, change);
  if (change.kind === 'passwordReplaced') return removeOldPassword(transaction, change);
  return deleteSession(transaction, change);
}

async function applyMemberChange(transaction: Queries, change: MemberChanged): Promise<boolean> {
  const member = await selectMembers(transaction, change.orgId)
    .where('id', '=', change.memberId)
    .where((row) => row('accessChangedAt', 'is', null).or('accessChangedAt', '<', change.changedAt))
    .executeTakeFirst();
  if (!member) return false;
  await updateMember(transaction, change, {
    role: change.role,
    status: getNextStatus(member, change.status === 'deactivated' ? 'deactivated' : 'active'),
    accessChangedAt: change.changedAt,
  });
  return true;
}

/** The new password is never logged, so its owner resets it by mail. */
async function removeOldPassword(
  transaction: Queries,
  { accountId, changedAt }: PasswordReplaced,
): Promise<boolean> {
  const account = await transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .where((row) => row('passwordChangedAt', 'is', null).or('passwordChangedAt', '<', changedAt))
    .executeTakeFirst();
  if (!account) return false;
  await replacePassword(transaction, accountId, {
    passwordHash: null,
    passwordChangedAt: changedAt,
  });
  return true;
}

async function deleteSession(transaction: Queries, { sessionId }: SessionEnded): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

async function listNamesWithoutAdmin(transaction: Queries, changes: AccessChange[]) {
  const orgIds = changes.flatMap((change) => (change.kind === 'memberChanged' ? change.orgId : []));
  const names: string[] = [];
  for (const orgId of new Set(orgIds)) {
    if (await hasActiveAdmin(transaction, orgId)) continue;
    names.push((await readOrganisation(transaction, orgId)).name);
  }
  return names;
}
