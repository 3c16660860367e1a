/** The caller's own organisation and membership. */
import { LanguageTag } from '@catch/domain/api/auth';
import {
  Membership,
  NewOrganisation,
  Organisation,
  OrganisationChange,
} from '@catch/domain/api/members';
import { Type } from 'typebox';
import { getCallerMember, getCallerSession } from '../auth/access';
import type { Api } from '../http/api';
import type { ServerServices } from '../services';
import { updateMember } from './member-queries';
import { readMembership } from './membership';
import { changeOrganisation, createOrganisation } from './organisations';

export function registerOrganisationRoutes(api: Api, services: ServerServices): void {
  const { queries } = services.database;

  api.post(
    '/orgs',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Creates an organisation, with the caller as its admin',
        body: NewOrganisation,
        response: { 201: Organisation },
      },
    },
    async (request, reply) => {
      const { accountId } = getCallerSession(request);
      return reply.status(201).send(await createOrganisation(services, accountId, request.body));
    },
  );

  api.patch(
    '/organisation',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Changes the caller's organisation",
        body: OrganisationChange,
        response: { 200: Organisation },
      },
    },
    (request) => changeOrganisation(queries, getCallerMember(request).orgId, request.body),
  );

  api.get(
    '/me',
    {
      config: { access: 'member' },
      schema: {
        summary: "Reads the caller's member and organisation",
        response: { 200: Membership },
      },
    },
    (request) => {
      const { orgId, memberId } = getCallerMember(request);
      return readMembership(services, orgId, memberId);
    },
  );

  api.patch(
    '/me',
    {
      config: { access: 'member' },
      schema: {
        summary: "Sets the caller's language",
        body: Type.Object({ language: LanguageTag }),
        response: { 200: Membership },
      },
    },
    async (request) => {
      const { orgId, memberId } = getCallerMember(request);
      await updateMember(queries, { orgId, memberId }, { language: request.body.language });
      return readMembership(services, orgId, memberId);
    },
  );
}
