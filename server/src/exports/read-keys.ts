/** Read-only keys. Each starts with its organisation's id, so that a look-up reads one shard. */
import { randomUUID } from 'node:crypto';
import type { CreatedReadKey, ReadKey } from '@catch/domain/api/exports';
import { formatInstant, MINUTE_MS } from '@catch/domain/time';
import type { FastifyRequest } from 'fastify';
import type { OrganisationScope } from '../auth/identify-caller';
import { generateSecret, hashSecret } from '../auth/secrets';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';

export const MAX_READ_KEYS = 50;
/** `lastUsedAt` is written at most this often. */
const TOUCH_INTERVAL_MS = MINUTE_MS;
const KEY_PATTERN = /^([0-9a-f]{32})_[\w-]+$/;

export async function createReadKey(
  { database: { queries }, clock }: ServerServices,
  orgId: string,
  name: string,
): Promise<CreatedReadKey> {
  const existingKeys = await listReadKeys(queries, orgId);
  if (existingKeys.length >= MAX_READ_KEYS) {
    throw new ProblemError('conflict', `The limit is ${MAX_READ_KEYS} keys. Revoke one first.`);
  }
  const key = `${orgId.replaceAll('-', '')}_${generateSecret()}`;
  const readKey = {
    id: randomUUID(),
    name: name.trim(),
    createdAt: formatInstant(clock.now()),
    lastUsedAt: null,
  };
  await queries
    .insertInto('readKeys')
    .values({ ...readKey, orgId, keyHash: hashSecret(key) })
    .execute();
  return { ...readKey, key };
}

export function listReadKeys(queries: Queries, orgId: string): Promise<ReadKey[]> {
  return queries
    .selectFrom('readKeys')
    .select(['id', 'name', 'createdAt', 'lastUsedAt'])
    .where('orgId', '=', orgId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function revokeReadKey(queries: Queries, orgId: string, id: string): Promise<void> {
  const { numDeletedRows } = await queries
    .deleteFrom('readKeys')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new ProblemError('not_found', `No key has the id ${id}.`);
}

/** Accepts the key as a bearer token, or as `?key=` for tools that take only an address. */
export async function findReadKeyOrganisation(
  { database: { queries }, clock }: ServerServices,
  request: FastifyRequest,
  bearerToken: string | undefined,
): Promise<OrganisationScope | undefined> {
  const key = bearerToken ?? (request.query as { key?: unknown }).key;
  if (typeof key !== 'string') return undefined;
  const claimedOrgId = KEY_PATTERN.exec(key)?.[1];
  if (!claimedOrgId) return undefined;

  const row = await queries
    .selectFrom('readKeys')
    .innerJoin('organisations', 'organisations.id', 'readKeys.orgId')
    .select(['readKeys.id', 'orgId', 'utcOffsetMinutes', 'lastUsedAt'])
    .where('orgId', '=', claimedOrgId)
    .where('keyHash', '=', hashSecret(key))
    .executeTakeFirst();
  if (!row) return undefined;

  const { id, orgId, utcOffsetMinutes, lastUsedAt } = row;
  if (lastUsedAt === null || clock.now() - Date.parse(lastUsedAt) > TOUCH_INTERVAL_MS) {
    await queries
      .updateTable('readKeys')
      .set({ lastUsedAt: formatInstant(clock.now()) })
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .execute();
  }
  return { orgId, utcOffsetMinutes };
}
