import type { Member, MemberChange } from '@catch/domain/api/members';
import type { Queries } from '../database/connect';
import { runWithOrganisationLock } from '../database/organisation-lock';
import { ProblemError } from '../http/problems';
import { lockMember, selectMembers, updateMember, type MemberKey } from './member-queries';

export function changeMember(
  queries: Queries,
  key: MemberKey,
  change: MemberChange,
): Promise<Member> {
  return runWithOrganisationLock(queries, key.orgId, async (transaction) => {
    const member = await lockMember(transaction, key);
    if (change.role === 'admin' && member.email === null) throw new ProblemError('email_required');

    const changedMember = await updateMember(transaction, key, {
      role: change.role ?? member.role,
      status: getNextStatus(member, change.status),
      displayName: change.displayName?.trim() ?? member.displayName,
    });
    if (!(await hasActiveAdmin(transaction, key.orgId))) throw new ProblemError('last_admin');
    return changedMember;
  });
}

/** Only redeeming a code makes a member active, so one without an account returns to `invited`. */
function getNextStatus(member: Member, requestedStatus: MemberChange['status']): Member['status'] {
  if (requestedStatus === 'active' && member.authUid === null) return 'invited';
  return requestedStatus ?? member.status;
}

async function hasActiveAdmin(transaction: Queries, orgId: string): Promise<boolean> {
  const admin = await selectMembers(transaction, orgId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .limit(1)
    .executeTakeFirst();
  return admin !== undefined;
}
