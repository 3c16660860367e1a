/** A statement of membership that stays verifiable after a restore has lost the member's row. */
import type { ServerServices } from '../services';
import { signToken, verifyToken } from './signed-tokens';

export interface Author {
  orgId: string;
  memberId: string;
  displayName: string;
}

/** Deterministic and without expiry, so that `GET /me` changes only when the member does. */
export function signAuthorProof(services: ServerServices, author: Author): Promise<string> {
  return signToken(services, 'author-proof', {
    org: author.orgId,
    sub: author.memberId,
    name: author.displayName,
  });
}

/** Returns undefined for a proof that is malformed or forged. */
export async function verifyAuthorProof(
  services: ServerServices,
  proof: string,
): Promise<Author | undefined> {
  type Payload = { org: string; sub: string; name: string };
  const payload = await verifyToken<Payload>(services, 'author-proof', proof);
  return payload && { orgId: payload.org, memberId: payload.sub, displayName: payload.name };
}
