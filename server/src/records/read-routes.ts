import { IdParams } from '@catch/domain/api/common';
import { RecordDetail, RecordPage, RecordQuery } from '@catch/domain/api/records';
import { TeamActivity, TeamQuery } from '@catch/domain/api/team';
import { getCallerMember } from '../auth/access';
import type { Api } from '../http/api';
import { LARGE_REPLY_OPTIONS } from '../http/large-replies';
import { listRecords, readRecordDetail } from './read-records';
import type { RecordServices } from './record-services';
import { readTeamActivity } from './team';

export function registerReadRoutes(api: Api, services: RecordServices): void {
  const { queries } = services;

  api.get<{ Querystring: RecordQuery; Reply: string }>(
    '/records',
    {
      ...LARGE_REPLY_OPTIONS,
      config: { access: 'member' },
      schema: {
        summary: "Lists records, newest first: a monitor's own, or all for an admin",
        description: 'Withdrawn records are listed only with `flag=withdrawn`.',
        querystring: RecordQuery,
        response: { 200: RecordPage },
      },
    },
    async (request, reply) => {
      const page = await listRecords(services.database, getCallerMember(request), request.query);
      return reply.type('application/json').send(page);
    },
  );

  api.get(
    '/records/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Returns a record with its flags and history',
        params: IdParams,
        response: { 200: RecordDetail },
      },
    },
    (request) => readRecordDetail(queries, getCallerMember(request), request.params.id),
  );

  api.get(
    '/team',
    {
      config: { access: 'admin' },
      schema: {
        summary:
          "Returns each monitor's days worked and records in a month, and their last contact",
        querystring: TeamQuery,
        response: { 200: TeamActivity },
      },
    },
    (request) => readTeamActivity(services, getCallerMember(request), request.query.month),
  );
}
