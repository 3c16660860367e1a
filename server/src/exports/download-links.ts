/** Signed addresses, with which the app hands an export to a browser that has no session. */
import type { DownloadLink, ExportRequest } from '@catch/domain/api/exports';
import { formatInstant, MINUTE_MS, SECOND_MS } from '@catch/domain/time';
import type { CallerMember, OrganisationScope } from '../auth/identify-caller';
import { signToken, verifyToken } from '../auth/signed-tokens';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';

export const LINK_LIFETIME_MS = 5 * MINUTE_MS;

interface DownloadClaims extends Pick<CallerMember, 'orgId' | 'memberId'> {
  request: ExportRequest;
}

export async function signDownloadLink(
  services: ServerServices,
  { orgId, memberId }: CallerMember,
  request: ExportRequest,
): Promise<DownloadLink> {
  const exp = Math.floor((services.clock.now() + LINK_LIFETIME_MS) / SECOND_MS);
  const claims: DownloadClaims = { orgId, memberId, request };
  const token = await signToken(services, 'download', { ...claims, exp });
  return { path: `/downloads?token=${token}`, expiresAt: formatInstant(exp * SECOND_MS) };
}

/** A link works only while the member who asked for it is an active admin. */
export async function verifyDownloadToken(
  services: ServerServices,
  token: string,
): Promise<{ organisation: OrganisationScope; request: ExportRequest }> {
  const claims = await verifyToken<DownloadClaims>(services, 'download', token);
  if (!claims) {
    throw new ProblemError(
      'unauthenticated',
      'The link is invalid or expired. Download again from the app.',
    );
  }
  const organisation = await services.database.queries
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .select(['orgId', 'utcOffsetMinutes'])
    .where('orgId', '=', claims.orgId)
    .where('members.id', '=', claims.memberId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!organisation) throw new ProblemError('forbidden');
  return { organisation, request: claims.request };
}
