/** The routes that enrol members: mailed invitations and cards. */
import { IdParams } from '@catch/domain/api/common';
import {
  AddedMember,
  MemberWithCard,
  NewMember,
  NewMonitors,
  type Member,
} from '@catch/domain/api/members';
import type { FastifyRequest } from 'fastify';
import { Type } from 'typebox';
import { getCallerMember } from '../auth/access';
import type { Api } from '../http/api';
import { ProblemError } from '../http/problems';
import { createRateLimiter, getAddressKey } from '../http/rate-limits';
import type { ServerServices } from '../services';
import { addMonitors, createMonitorName, issueNewCard } from './cards';
import { sendInvitation, upsertInvitedMember } from './invitations';
import { readMember } from './member-queries';

export function registerEnrolmentRoutes(api: Api, services: ServerServices): void {
  const { queries } = services.database;
  const organisationMails = createRateLimiter(services.settings, 'invitationsByOrganisation');
  const memberMails = createRateLimiter(services.settings, 'invitationsByMember');
  const addressMails = createRateLimiter(services.settings, 'invitationsByAddress');

  async function sendLimitedInvitation(request: FastifyRequest, member: Member): Promise<void> {
    await memberMails.countAttempt(member.orgId + member.id);
    await organisationMails.countAttempt(member.orgId);
    await addressMails.countAttempt(getAddressKey(request));
    await sendInvitation(services, member);
  }

  api.post(
    '/members',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Invites a member by email, or adds a monitor with a card',
        description:
          "`language` defaults to the caller's. A monitor without an email or a name gets a numbered name.",
        body: NewMember,
        response: { 201: AddedMember },
      },
    },
    async (request, reply) => {
      const admin = await readMember(queries, getCallerMember(request));
      const { email, displayName, role, language = admin.language } = request.body;
      if (email !== undefined) {
        const member = await upsertInvitedMember(services, admin.orgId, {
          email,
          displayName,
          role,
          language,
        });
        await sendLimitedInvitation(request, member);
        return reply.status(201).send(member);
      }
      if (role === 'admin') throw new ProblemError('email_required');
      const [monitor] = await addMonitors(services, admin.orgId, {
        monitors: [{ displayName: displayName ?? (await createMonitorName(queries, admin.orgId)) }],
        language,
      });
      return reply.status(201).send(monitor!);
    },
  );

  api.post(
    '/members::batch',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Adds monitors by name, each with a card',
        body: NewMonitors,
        response: { 201: Type.Array(MemberWithCard) },
      },
    },
    async (request, reply) => {
      const admin = await readMember(queries, getCallerMember(request));
      const { monitors, language = admin.language } = request.body;
      return reply
        .status(201)
        .send(await addMonitors(services, admin.orgId, { monitors, language }));
    },
  );

  api.post(
    '/members/:id/card',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Issues a new card and revokes the unused one',
        params: IdParams,
        response: { 201: MemberWithCard },
      },
    },
    async (request, reply) => {
      const { orgId } = getCallerMember(request);
      return reply
        .status(201)
        .send(await issueNewCard(services, { orgId, memberId: request.params.id }));
    },
  );

  api.post(
    '/members/:id/invitation',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Mails the invitation again, with a new code',
        params: IdParams,
        response: { 204: Type.Null() },
      },
    },
    async (request, reply) => {
      const { orgId } = getCallerMember(request);
      const member = await readMember(queries, { orgId, memberId: request.params.id });
      await sendLimitedInvitation(request, member);
      return reply.status(204).send(null);
    },
  );
}
