import { IdParams, Uuid } from '@catch/domain/api/common';
import { DeviceSession, Member, MemberChange } from '@catch/domain/api/members';
import { sql } from 'kysely';
import { Type } from 'typebox';
import { getCallerMember } from '../auth/access';
import { endSession, getSessionCutoff } from '../auth/sessions';
import type { Api } from '../http/api';
import type { ServerServices } from '../services';
import { changeMember } from './change-member';
import { registerEnrolmentRoutes } from './enrolment-routes';
import { readMember, selectMembers } from './member-queries';
import { registerOrganisationRoutes } from './organisation-routes';

export function registerMemberRoutes(api: Api, services: ServerServices): void {
  const { queries } = services.database;
  registerOrganisationRoutes(api, services);
  registerEnrolmentRoutes(api, services);

  api.get(
    '/members',
    {
      config: { access: 'admin' },
      schema: { summary: 'Lists the members by name', response: { 200: Type.Array(Member) } },
    },
    (request) =>
      selectMembers(queries, getCallerMember(request).orgId)
        .orderBy(sql`lower(display_name)`)
        .orderBy('id')
        .execute(),
  );

  api.patch(
    '/members/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Changes a member's role, status or name",
        params: IdParams,
        body: MemberChange,
        response: { 200: Member },
      },
    },
    (request) => {
      const { orgId } = getCallerMember(request);
      const key = { orgId, memberId: request.params.id };
      return changeMember(services, request.log, key, request.body);
    },
  );

  api.get(
    '/members/:id/sessions',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Lists a member's signed-in devices, last used first",
        params: IdParams,
        response: { 200: Type.Array(DeviceSession) },
      },
    },
    async (request) => {
      const { orgId } = getCallerMember(request);
      const { authUid } = await readMember(queries, { orgId, memberId: request.params.id });
      if (authUid === null) return [];
      return queries
        .selectFrom('sessions')
        .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
        .where('accountId', '=', authUid)
        .where('lastUsedAt', '>', getSessionCutoff(services.clock))
        .orderBy('lastUsedAt', 'desc')
        .execute();
    },
  );

  api.delete(
    '/members/:id/sessions/:sessionId',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Revokes one device, from its next request',
        params: Type.Object({ id: Uuid, sessionId: Uuid }),
        response: { 204: Type.Null() },
      },
    },
    async (request, reply) => {
      const { orgId } = getCallerMember(request);
      const { authUid } = await readMember(queries, { orgId, memberId: request.params.id });
      if (authUid !== null) {
        await endSession(queries, request.log, {
          id: request.params.sessionId,
          accountId: authUid,
        });
      }
      return reply.status(204).send(null);
    },
  );
}
