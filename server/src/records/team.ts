import type { TeamActivity } from '@catch/domain/api/team';
import { listDatesOfMonth } from '@catch/domain/calendar';
import { DAY_MS } from '@catch/domain/time';
import { sql } from 'kysely';
import type { CallerMember } from '../auth/identify-caller';
import type { Queries } from '../database/connect';
import { selectFilteredRecords } from './read-records';
import type { RecordServices } from './record-services';

const SILENT_AFTER_DAYS = 7;

/** `month` is YYYY-MM. */
export async function readTeamActivity(
  { queries, clock }: RecordServices,
  admin: CallerMember,
  month: string,
): Promise<TeamActivity> {
  const rows = await queries
    .selectFrom('members')
    .leftJoin(selectMonthCounts(queries, admin, month).as('counts'), 'memberId', 'members.id')
    .select(['members.id as memberId', 'displayName', 'status', 'daysWorked', 'recordCount'])
    .select((builder) =>
      builder
        .selectFrom('sessions')
        .select(({ fn }) => fn.max('lastUsedAt').as('lastUsedAt'))
        .whereRef('sessions.accountId', '=', 'members.accountId')
        .as('lastSeenAt'),
    )
    .where('orgId', '=', admin.orgId)
    .where(sql<boolean>`(record_count > 0 OR (role = 'monitor' AND status = 'active'))`)
    .orderBy('displayName')
    .execute();

  const silenceCutoffMs = clock.now() - SILENT_AFTER_DAYS * DAY_MS;
  const members = rows.map(({ status, ...row }) => ({
    ...row,
    daysWorked: row.daysWorked ?? 0,
    recordCount: row.recordCount ?? 0,
    isSilent:
      status === 'active' && (!row.lastSeenAt || Date.parse(row.lastSeenAt) < silenceCutoffMs),
  }));
  return { silentAfterDays: SILENT_AFTER_DAYS, members };
}

function selectMonthCounts(queries: Queries, admin: CallerMember, month: string) {
  const dates = listDatesOfMonth(month);
  return selectFilteredRecords(queries, admin, {
    from: dates[0],
    to: dates.at(-1),
    excluded: false,
  })
    .select(({ fn }) => [
      'memberId',
      fn.count<number>('localDate').distinct().as('daysWorked'),
      fn.countAll<number>().as('recordCount'),
    ])
    .groupBy('memberId');
}
