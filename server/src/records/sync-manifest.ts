import { createHash } from 'node:crypto';
import type { RecordsRevision, SyncManifest } from '@catch/domain/api/sync';
import { formatInstant } from '@catch/domain/time';
import type { CallerMember } from '../auth/identify-caller';
import { readMembership } from '../members/membership';
import type { RecordServices } from './record-services';
import { formatRevision, readRevision } from './revision-log';

const MEMBERSHIP_REVISION_LENGTH = 8;

export async function readSyncManifest(
  services: RecordServices,
  caller: CallerMember,
  claimedRevision: RecordsRevision | undefined,
): Promise<SyncManifest> {
  const recordsRevision = await readRevision(services.queries, caller, [claimedRevision]);
  const membership = await readMembership(services, caller.orgId, caller.memberId);
  const membershipHash = createHash('sha256').update(JSON.stringify(membership));
  const { configId, configVersion, ...revisions } = await services.queries
    .selectFrom('organisations')
    .innerJoin('formConfigs', 'formConfigs.orgId', 'organisations.id')
    .select(['formConfigs.id as configId', 'version as configVersion'])
    .select(['sitesRevision as sites', 'speciesRevision as species'])
    .select(['boundsRevision as bounds', 'resultsRevision as results'])
    .where('organisations.id', '=', caller.orgId)
    .whereRef('formConfigs.id', '=', 'activeConfigId')
    .executeTakeFirstOrThrow();
  return {
    serverTime: formatInstant(services.clock.now()),
    role: caller.role,
    configId,
    configVersion,
    revisions: {
      ...revisions,
      membership: membershipHash.digest('base64url').slice(0, MEMBERSHIP_REVISION_LENGTH),
      records: formatRevision(recordsRevision),
    },
  };
}
