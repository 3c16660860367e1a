/** Revocable links to a report with fixed filters. */
import { randomUUID } from 'node:crypto';
import type {
  CreatedReportShare,
  Report,
  ReportShare,
  ReportShareRequest,
} from '@catch/domain/api/reports';
import { formatInstant, getLocalDate } from '@catch/domain/time';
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
  { database: { queries }, clock, settings }: ServerServices,
  orgId: string,
  { name, filters }: ReportShareRequest,
): Promise<CreatedReportShare> {
  if ((await listShares(queries, orgId)).length >= MAX_SHARE_COUNT) {
    const detail = `An organisation can have ${MAX_SHARE_COUNT} report links. Revoke one first.`;
    throw new ProblemError('conflict', detail);
  }
  const token = orgId.replaceAll('-', '') + generateSecret();
  const share = { id: randomUUID(), name: name.trim(), createdAt: formatInstant(clock.now()) };
  await queries
    .insertInto('reportShares')
    .values({ ...share, orgId, tokenHash: hashSecret(token), filters: JSON.stringify(filters) })
    .execute();
  return { ...share, filters, url: `${settings.publicUrl}/app/shared/${token}` };
}

export async function revokeShare(queries: Queries, orgId: string, id: string): Promise<void> {
  await queries
    .deleteFrom('reportShares')
    .where((share) => share.and({ orgId, id }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new ProblemError('not_found'));
}

/**
 * Computes the report at most once a local day. A visitor therefore cannot load the database, or
 * subtract the totals before one upload from those after it.
 */
export async function openSharedReport(services: ServerServices, token: string): Promise<Report> {
  const { queries } = services.database;
  const tokenOrgId = TOKEN_PATTERN.exec(token)?.[1];
  if (!tokenOrgId) throw new ProblemError('not_found');
  const { orgId, id, filters, report, utcOffsetMinutes } = await queries
    .selectFrom('reportShares')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .select(['orgId', 'reportShares.id', 'filters', 'report', 'utcOffsetMinutes'])
    .where('orgId', '=', tokenOrgId)
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirstOrThrow(() => new ProblemError('not_found'));
  if (report?.computedOn === getLocalDate(services.clock.now(), utcOffsetMinutes)) return report;

  const currentReport = suppressSmallGroups(await readReport(services, orgId, filters));
  await queries
    .updateTable('reportShares')
    .set({ report: JSON.stringify(currentReport) })
    .where((share) => share.and({ orgId, id }))
    .execute();
  return currentReport;
}
