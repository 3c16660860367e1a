/** Stores a device's copies of the forms, sites and species that its held records name. */
import type { RawUpload } from '@catch/domain/api/catch-record';
import { sql } from 'kysely';
import type { Queries } from '../../database/connect';
import type { MemberKey } from '../../members/member-queries';
import { listAnswerSets } from '../references';
import type { Definitions } from '../tables';

const KINDS = ['configs', 'sites', 'species'] as const;
const TABLES_BY_KIND = { configs: 'formConfigs', sites: 'landingSites', species: 'species' };

/** Ignores a definition that none of `uploads` names. */
export async function saveDefinitions(
  transaction: Queries,
  { orgId, memberId }: MemberKey,
  definitions: Definitions,
  uploads: RawUpload[],
): Promise<void> {
  const namedIds = new Set(
    uploads.flatMap((upload) => [
      upload.configId,
      upload.landingSiteId,
      ...listAnswerSets(upload).flatMap((answers) => Object.values(answers)),
    ]),
  );
  for (const kind of KINDS) {
    const namedDefinitions = definitions[kind].filter(({ id }) => namedIds.has(id));
    await sql`
      INSERT INTO held_definitions (org_id, member_id, kind, id, size_bytes, definition)
      SELECT ${orgId}, ${memberId}, ${kind}, value ->> 'id', octet_length(value::text), value
      FROM jsonb_array_elements(${JSON.stringify(namedDefinitions)})
      ON CONFLICT DO NOTHING`.execute(transaction);
  }
}

/** Returns those of the author's held definitions that the organisation lacks. */
export async function readMissingDefinitions(
  queries: Queries,
  { orgId, memberId }: MemberKey,
): Promise<Definitions> {
  async function readKind<Kind extends keyof Definitions>(kind: Kind) {
    const { rows } = await sql<{ definition: Definitions[Kind][number] }>`
      SELECT definition FROM held_definitions
      WHERE org_id = ${orgId} AND member_id = ${memberId} AND kind = ${kind} AND id NOT IN (
        SELECT id::text FROM ${sql.table(TABLES_BY_KIND[kind])} WHERE org_id = ${orgId}
      )
      ORDER BY id`.execute(queries);
    return rows.map((row) => row.definition);
  }
  return {
    configs: await readKind('configs'),
    sites: await readKind('sites'),
    species: await readKind('species'),
  };
}

/** Deletes the author's definitions if they have no held record left. Call under `lockAuthor`. */
export async function deleteUnusedDefinitions(
  transaction: Queries,
  { orgId, memberId }: MemberKey,
): Promise<void> {
  const isAuthorRow = sql`org_id = ${orgId} AND member_id = ${memberId}`;
  await sql`
    DELETE FROM held_definitions
    WHERE ${isAuthorRow} AND NOT EXISTS (SELECT FROM held_records WHERE ${isAuthorRow})
  `.execute(transaction);
}
