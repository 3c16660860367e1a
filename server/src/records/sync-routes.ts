import { RefreshTokenRequest } from '@catch/domain/api/auth';
import { IdParams } from '@catch/domain/api/common';
import {
  BatchReply,
  MAX_BATCH_SIZE,
  RawBatch,
  RecordChanges,
  RecordChangesQuery,
  RecordCheckReply,
  RecordCheckRequest,
  RefreshedManifest,
  RevisionQuery,
  SyncManifest,
} from '@catch/domain/api/sync';
import { Type } from 'typebox';
import { authoriseMember, getCallerMember } from '../auth/access';
import { refreshSessionOrThrow } from '../auth/sessions';
import type { Api } from '../http/api';
import { ProblemError } from '../http/problems';
import { assertBatchSize, RECORDS_BODY_LIMIT_BYTES } from './batch-limits';
import { ingestBatch } from './ingest';
import { findMissingIds, pullChanges } from './pull-changes';
import type { RecordServices } from './record-services';
import { loadRows } from './record-store';
import { formatRevision, readRevision } from './revision-log';
import { readSyncManifest } from './sync-manifest';

/** Receipts are about 3 kB, for which setting up the default 256 kB of state is much of the cost. */
const RECEIPT_ZLIB_OPTIONS = { windowBits: 12, memLevel: 6, chunkSize: 2048 };

export function registerSyncRoutes(api: Api, services: RecordServices): void {
  const { queries } = services;

  api.get(
    '/sync',
    {
      config: { access: 'member' },
      schema: {
        summary: "Returns the server's time and a revision of each thing that a device caches",
        querystring: RevisionQuery,
        response: { 200: SyncManifest },
      },
    },
    (request) => readSyncManifest(services, getCallerMember(request), request.query.revision),
  );

  api.post(
    '/sync',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Does `POST /auth/refresh` and `GET /sync` in one round trip',
        querystring: RevisionQuery,
        body: RefreshTokenRequest,
        response: { 200: RefreshedManifest },
      },
    },
    async (request) => {
      const tokens = await refreshSessionOrThrow(services, request.body.refreshToken);
      const member = await authoriseMember(services, request, tokens.accessToken);
      return { ...(await readSyncManifest(services, member, request.query.revision)), ...tokens };
    },
  );

  api.post(
    '/records::batch',
    {
      config: { access: 'member' },
      bodyLimit: RECORDS_BODY_LIMIT_BYTES,
      compress: { zlibOptions: RECEIPT_ZLIB_OPTIONS },
      schema: {
        summary: "Stores the caller's uploads, withdrawals and mistake reports. Safe to repeat",
        description: `Each list holds at most ${MAX_BATCH_SIZE} items.`,
        querystring: RevisionQuery,
        body: RawBatch,
        response: { 200: BatchReply },
      },
    },
    (request) => {
      assertBatchSize(request.body);
      return ingestBatch(services, getCallerMember(request), request.body, request.query.revision);
    },
  );

  api.delete(
    '/records/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: "Withdraws the caller's record, even if its upload arrives later",
        params: IdParams,
        response: { 204: Type.Null() },
      },
    },
    async (request, reply) => {
      const caller = getCallerMember(request);
      const { id } = request.params;
      const [row] = await loadRows(queries, caller.orgId, [id]);
      if (row && row.memberId !== caller.memberId) {
        throw new ProblemError('forbidden', 'Only its author can withdraw a record.');
      }
      await ingestBatch(services, caller, { records: [], withdrawals: [id] });
      return reply.status(204).send(null);
    },
  );

  api.get(
    '/sync/records',
    {
      config: { access: 'member' },
      schema: {
        summary: "Lists the caller's records that changed after the revision `since`",
        querystring: RecordChangesQuery,
        response: { 200: RecordChanges },
      },
    },
    (request) => pullChanges(queries, getCallerMember(request), request.query),
  );

  api.post(
    '/sync/check',
    {
      config: { access: 'member' },
      schema: {
        summary: "Names those of the caller's records that the server lacks, after a restore",
        querystring: RevisionQuery,
        body: RecordCheckRequest,
        response: { 200: RecordCheckReply },
      },
    },
    async (request) => {
      const caller = getCallerMember(request);
      const missing = await findMissingIds(queries, caller, request.body.records);
      // Read second, so that the revision covers every record that was found.
      const revision = await readRevision(queries, caller, [request.query.revision]);
      return { missing, revision: formatRevision(revision) };
    },
  );
}
