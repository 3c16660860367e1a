/**
 * Revocable links to a snapshot of a report. It is never updated, because the difference between
 * two readings would be the landings uploaded or corrected in between.
 */
import { randomUUID } from 'node:crypto';
import type {
  CreatedReportShare,
  Report,
  ReportFilters,
  ReportShare,
  ReportShareRequest,
} from '@catch/domain/api/reports';
import { formatInstant } from '@catch/domain/time';
import { generateSecret, hashSecret } from '../auth/secrets';
import type { Queries } from '../database/connect';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';
import { readReport } from './report';
import { suppressSmallGroups } from './suppression';

export const MAX_SHARE_COUNT = 200;

/** A token starts with its organisation's id, so that its look-up needs only that shard. */
const TOKEN_PATTERN = /^([0-9a-f]{32})[\w-]+$/;

export function listShares(queries: Queries, orgId: string): Promise<ReportShare[]> {
  return queries
    .selectFrom('reportShares')
    .select(['id', 'name', 'filters', 'createdAt'])
    .where('orgId', '=', orgId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function createShare(
  services: ServerServices,
  orgId: string,
  { name, filters, allowOverlap = false }: ReportShareRequest,
): Promise<CreatedReportShare> {
  const { database, clock, settings } = services;
  const activeShares = await listShares(database.queries, orgId);
  if (activeShares.length >= MAX_SHARE_COUNT) {
    const detail = `An organisation can have ${MAX_SHARE_COUNT} report links. Revoke one first.`;
    throw new ProblemError('conflict', detail);
  }
  const shareNames = activeShares
    .filter((share) => canMatchSameLanding(share.filters, filters))
    .map((share) => share.name);
  if (!allowOverlap && shareNames.length > 0) {
    const detail =
      'Subtracting the two reports can reveal a small group. Set allowOverlap to accept that.';
    throw new ProblemError('share_overlaps', detail, { shareNames });
  }

  const report = suppressSmallGroups(await readReport(services, orgId, filters));
  const token = orgId.replaceAll('-', '') + generateSecret();
  const share = { id: randomUUID(), name: name.trim(), createdAt: formatInstant(clock.now()) };
  await database.queries
    .insertInto('reportShares')
    .values({
      ...share,
      orgId,
      tokenHash: hashSecret(token),
      filters: JSON.stringify(filters),
      report: JSON.stringify(report),
    })
    .execute();
  return { ...share, filters, url: `${settings.publicUrl}/app/shared/${token}` };
}

/** Ignores `speciesId`, because a species' report includes the effort of every trip. */
function canMatchSameLanding(first: ReportFilters, second: ReportFilters): boolean {
  const endsBefore = ({ to }: ReportFilters, { from }: ReportFilters) => to && from && to < from;
  const differsIn = (key: 'landingSiteId' | 'gear') =>
    first[key] && second[key] && first[key].toLowerCase() !== second[key].toLowerCase();
  return !(
    endsBefore(first, second) ||
    endsBefore(second, first) ||
    differsIn('landingSiteId') ||
    differsIn('gear')
  );
}

export async function revokeShare(queries: Queries, orgId: string, id: string): Promise<void> {
  await queries
    .deleteFrom('reportShares')
    .where((share) => share.and({ orgId, id }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new ProblemError('not_found'));
}

export async function readSharedReport(queries: Queries, token: string): Promise<Report> {
  const orgId = TOKEN_PATTERN.exec(token)?.[1];
  if (!orgId) throw new ProblemError('not_found');
  const { report } = await queries
    .selectFrom('reportShares')
    .select('report')
    .where('orgId', '=', orgId)
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirstOrThrow(() => new ProblemError('not_found'));
  return report;
}
