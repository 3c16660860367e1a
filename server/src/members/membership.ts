import type { Membership } from '@catch/domain/api/members';
import { signAuthorProof } from '../auth/author-proof';
import type { ServerServices } from '../services';
import { readMember } from './member-queries';
import { readOrganisation } from './organisations';

/** Returns the reply of `GET /me`. */
export async function readMembership(
  services: ServerServices,
  orgId: string,
  memberId: string,
): Promise<Membership> {
  const { queries } = services.database;
  const member = await readMember(queries, { orgId, memberId });
  return {
    member,
    organisation: await readOrganisation(queries, orgId),
    authorProof: await signAuthorProof(services, {
      orgId,
      memberId,
      displayName: member.displayName,
    }),
  };
}
