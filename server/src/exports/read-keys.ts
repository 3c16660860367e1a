import type { FastifyRequest } from 'fastify';
import type { OrganisationScope } from '../auth/identify-caller';
import { hashSecret } from '../auth/secrets';
import type { ServerServices } from '../services';

/** Accepts the key as a bearer token, or as `?key=` for tools that take only an address. */
export async function findReadKeyOrganisation(
  { database }: ServerServices,
  request: FastifyRequest,
  bearerToken: string | undefined,
): Promise<OrganisationScope | undefined> {
  const key = bearerToken ?? (request.query as { key?: unknown }).key;
  if (typeof key !== 'string') return undefined;
  return database.queries
    .selectFrom('readKeys')
    .innerJoin('organisations', 'organisations.id', 'readKeys.orgId')
    .select(['orgId', 'utcOffsetMinutes'])
    .where('keyHash', '=', hashSecret(key))
    .executeTakeFirst();
}
