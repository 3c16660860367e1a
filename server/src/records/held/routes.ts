import { AcceptanceCounts, HeldGroup, HeldGroupParams } from '@catch/domain/api/held-records';
import { HeldRecordsReply, RawHeldRecords, RevisionQuery } from '@catch/domain/api/sync';
import type { FastifyRequest } from 'fastify';
import { Type } from 'typebox';
import { getCallerMember } from '../../auth/access';
import { verifyAuthorProof, type Author } from '../../auth/author-proof';
import { identifyCaller } from '../../auth/identify-caller';
import type { Api } from '../../http/api';
import { ProblemError } from '../../http/problems';
import { assertBatchSize, RECORDS_BODY_LIMIT_BYTES } from '../batch-limits';
import type { RecordServices } from '../record-services';
import { holdRecords } from './hold-records';
import {
  acceptHeldRecords,
  deleteHeldRecords,
  isKnownMember,
  listHeldGroups,
} from './resolve-held';

export function registerHeldRoutes(api: Api, services: RecordServices): void {
  const { queries } = services;

  api.post(
    '/held-records',
    {
      config: { access: 'public' },
      bodyLimit: RECORDS_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Holds records whose form, site, species or author a restored server lacks',
        description:
          "If the server has the author, it also needs the author's own token. " +
          'With no records, the proof alone asks whether it has.',
        querystring: RevisionQuery,
        body: RawHeldRecords,
        response: { 200: HeldRecordsReply },
      },
    },
    async (request) => {
      const { body, query } = request;
      assertBatchSize({ records: body.records });
      const author = await identifyAuthor(services, body.authorProof);
      const isAuthorKnown = await isKnownMember(queries, author);
      // A proof never expires, so it must not override a deactivation or a revoked device.
      if (isAuthorKnown && body.records.length > 0) await assertSignedIn(services, request, author);
      return holdRecords(queries, body, { author, isAuthorKnown, claimedRevision: query.revision });
    },
  );

  api.get(
    '/held-records',
    {
      config: { access: 'admin' },
      schema: { summary: 'Lists held records by author', response: { 200: Type.Array(HeldGroup) } },
    },
    (request) => listHeldGroups(queries, getCallerMember(request).orgId),
  );

  api.post(
    '/held-records/:memberId/accept',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Validates and stores an author's held records, recreating what they need",
        params: HeldGroupParams,
        response: { 200: AcceptanceCounts },
      },
    },
    (request) =>
      acceptHeldRecords(services, getCallerMember(request), request.params.memberId.toLowerCase()),
  );

  api.delete(
    '/held-records/:memberId',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Dismisses an author's held records. The device keeps its copies",
        params: HeldGroupParams,
        response: { 204: Type.Null() },
      },
    },
    async (request, reply) => {
      const { orgId } = getCallerMember(request);
      await deleteHeldRecords(queries, { orgId, memberId: request.params.memberId.toLowerCase() });
      return reply.status(204).send(null);
    },
  );
}

async function identifyAuthor(services: RecordServices, authorProof: string): Promise<Author> {
  const author = await verifyAuthorProof(services, authorProof);
  if (!author) throw new ProblemError('unauthenticated', 'authorProof is not valid.');
  await services.queries
    .selectFrom('organisations')
    .select('id')
    .where('id', '=', author.orgId)
    .executeTakeFirstOrThrow(() => new ProblemError('no_organisation'));
  return author;
}

async function assertSignedIn(services: RecordServices, request: FastifyRequest, author: Author) {
  const { member } = await identifyCaller(services, request);
  if (!member) throw new ProblemError('unauthenticated');
  if (member.orgId !== author.orgId || member.memberId !== author.memberId) {
    throw new ProblemError('forbidden', 'authorProof names another member than the token.');
  }
  if (member.status !== 'active') throw new ProblemError('member_deactivated');
}
