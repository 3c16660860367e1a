/** An admin's list of held records, and their acceptance or dismissal, one author at a time. */
import type { AcceptanceCounts, HeldGroup } from '@catch/domain/api/held-records';
import type { RawUpload } from '@catch/domain/api/catch-record';
import { formatInstant } from '@catch/domain/time';
import { sql } from 'kysely';
import type { CallerMember } from '../../auth/identify-caller';
import type { Queries } from '../../database/connect';
import { selectMembers, type MemberKey } from '../../members/member-queries';
import { splitIntoBatches } from '../batch-limits';
import { ingestBatch } from '../ingest';
import { toStorableText } from '../parse-input';
import type { RecordServices } from '../record-services';
import { lockAuthor } from '../record-store';
import { changeRecords } from '../review';
import { deleteUnusedDefinitions, readMissingDefinitions } from './definitions';
import { getCorrectedAt } from './hold-records';
import { recreateMissing } from './recreate-missing';

export async function isKnownMember(queries: Queries, { orgId, memberId }: MemberKey) {
  const member = await selectMembers(queries, orgId).where('id', '=', memberId).executeTakeFirst();
  return member !== undefined;
}

export async function listHeldGroups(queries: Queries, orgId: string): Promise<HeldGroup[]> {
  const rows = await queries
    .selectFrom('heldRecords')
    .select(({ fn }) => [
      'memberId',
      fn.max('authorName').as('authorName'),
      fn.countAll<number>().as('recordCount'),
      fn.min('occurredAt').as('firstOccurredAt'),
      fn.max('occurredAt').as('lastOccurredAt'),
      fn.max('rejectReason').as('rejectReason'),
    ])
    .where('orgId', '=', orgId)
    .groupBy('memberId')
    .orderBy('authorName')
    .execute();

  const groups: HeldGroup[] = [];
  for (const row of rows) {
    groups.push({ ...row, ...(await describeMissing(queries, { orgId, memberId: row.memberId })) });
  }
  return groups;
}

async function describeMissing(queries: Queries, author: MemberKey) {
  const { configs, sites, species } = await readMissingDefinitions(queries, author);
  return {
    isAuthorKnown: await isKnownMember(queries, author),
    missingFormVersions: configs.map(({ version }) => version),
    missingSiteNames: sites.map(({ name }) => name),
    missingSpeciesNames: species.map(
      ({ scientificName, localNames, id }) => scientificName ?? Object.values(localNames)[0] ?? id,
    ),
  };
}

/** Safe to repeat after a failure: a record leaves the held ones only once it is stored. */
export async function acceptHeldRecords(
  services: RecordServices,
  admin: CallerMember,
  memberId: string,
): Promise<AcceptanceCounts> {
  const { queries, clock } = services;
  const author = { orgId: admin.orgId, memberId };
  const rows = await queries
    .selectFrom('heldRecords')
    .select(['authorName', 'upload'])
    .where(matchAuthor(author))
    .orderBy('occurredAt')
    .execute();
  const displayName = rows.at(-1)?.authorName;
  if (displayName === undefined) return { acceptedCount: 0, rejectedCount: 0 };

  await recreateMissing(queries, { ...author, displayName }, formatInstant(clock.now()));
  let acceptedCount = 0;
  for (const uploads of splitIntoBatches(rows.map((row) => row.upload))) {
    acceptedCount += await acceptBatch(services, admin, memberId, uploads);
  }
  return { acceptedCount, rejectedCount: rows.length - acceptedCount };
}

async function acceptBatch(
  services: RecordServices,
  admin: CallerMember,
  memberId: string,
  uploads: RawUpload[],
): Promise<number> {
  const author = { ...admin, memberId };
  const { results } = await ingestBatch(services, author, { records: uploads });
  for (const { id, reason } of results) {
    if (reason === undefined) continue;
    await services.queries
      .updateTable('heldRecords')
      .set({ rejectReason: toStorableText(reason) })
      .where(matchAuthor(author))
      .where('id', '=', id)
      .execute();
  }

  const accepted = uploads.filter((_upload, index) => results[index]?.status === 'sent');
  const ids = accepted.map(({ id }) => id);
  const targets = ids.map((id) => ({ id }));
  await changeRecords(services, admin, targets, (changes, row) =>
    changes.updateRow(row, {}, { action: 'recovered' }),
  );
  // A newer version that the device has sent in the meantime stays held.
  const isAccepted = sql<boolean>`(id, updated_at, corrected_at) IN (SELECT * FROM unnest(
    ${ids}::uuid[],
    ${accepted.map(({ updatedAt }) => updatedAt)}::timestamptz[],
    ${accepted.map(getCorrectedAt)}::timestamptz[]))`;
  await deleteHeldRecords(services.queries, author, isAccepted);
  return accepted.length;
}

export async function deleteHeldRecords(
  queries: Queries,
  author: MemberKey,
  condition = sql<boolean>`true`,
): Promise<void> {
  await queries.transaction().execute(async (transaction) => {
    await lockAuthor(transaction, author);
    await transaction
      .deleteFrom('heldRecords')
      .where(matchAuthor(author))
      .where(condition)
      .execute();
    await deleteUnusedDefinitions(transaction, author);
  });
}

function matchAuthor({ orgId, memberId }: MemberKey) {
  return sql<boolean>`org_id = ${orgId} AND member_id = ${memberId}`;
}
