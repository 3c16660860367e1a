import type { Member, MemberChange } from '@catch/domain/api/members';
import { formatInstant } from '@catch/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { logAccessChange } from '../auth/access-changes';
import type { Queries } from '../database/connect';
import { runWithOrganisationLock } from '../database/organisation-lock';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';
import { lockMember, selectMembers, updateMember, type MemberKey } from './member-queries';

export async function changeMember(
  { database, clock }: ServerServices,
  log: FastifyBaseLogger,
  key: MemberKey,
  change: MemberChange,
): Promise<Member> {
  const outcome = await runWithOrganisationLock(
    database.queries,
    key.orgId,
    async (transaction) => {
      const member = await lockMember(transaction, key);
      if (change.role === 'admin' && member.email === null)
        throw new ProblemError('email_required');

      const changedAt = formatInstant(clock.now());
      const changedMember = await updateMember(transaction, key, {
        role: change.role ?? member.role,
        status: getNextStatus(member, change.status),
        displayName: change.displayName?.trim() ?? member.displayName,
        accessChangedAt: changedAt,
      });
      if (!(await hasActiveAdmin(transaction, key.orgId))) throw new ProblemError('last_admin');
      return { member: changedMember, changedAt };
    },
  );
  const { role, status } = outcome.member;
  logAccessChange(log, {
    kind: 'memberChanged',
    ...key,
    role,
    status,
    changedAt: outcome.changedAt,
  });
  return outcome.member;
}

/** Only redeeming a code makes a member active, so one without an account returns to `invited`. */
export function getNextStatus(
  member: Member,
  requestedStatus: MemberChange['status'],
): Member['status'] {
  if (requestedStatus === 'active' && member.authUid === null) return 'invited';
  return requestedStatus ?? member.status;
}

export async function hasActiveAdmin(transaction: Queries, orgId: string): Promise<boolean> {
  const admin = await selectMembers(transaction, orgId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .limit(1)
    .executeTakeFirst();
  return admin !== undefined;
}
