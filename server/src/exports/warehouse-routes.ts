import { IdParams } from '@catch/domain/api/common';
import {
  CreatedReadKey,
  FeedPage,
  FeedQuery,
  NewReadKey,
  ReadKey,
} from '@catch/domain/api/exports';
import { Type } from 'typebox';
import { getCallerOrganisation } from '../auth/access';
import type { Api } from '../http/api';
import { LARGE_REPLY_OPTIONS } from '../http/large-replies';
import type { ServerServices } from '../services';
import { readFeedPage } from './feed';
import { createReadKey, listReadKeys, revokeReadKey } from './read-keys';

export function registerWarehouseRoutes(api: Api, services: ServerServices): void {
  const { queries } = services.database;

  api.get(
    '/feed',
    {
      ...LARGE_REPLY_OPTIONS,
      config: { access: 'reader' },
      schema: {
        summary: 'Lists the records that were added, corrected or withdrawn since a cursor',
        description:
          'Without a cursor it starts with every record. After a restore it answers 410 ' +
          '`cursor_expired`: empty your copy and start again.',
        querystring: FeedQuery,
        response: { 200: FeedPage },
      },
    },
    (request) => readFeedPage(queries, getCallerOrganisation(request).orgId, request.query),
  );

  api.get(
    '/read-keys',
    {
      config: { access: 'admin' },
      schema: { summary: 'Lists the read-only keys', response: { 200: Type.Array(ReadKey) } },
    },
    (request) => listReadKeys(queries, getCallerOrganisation(request).orgId),
  );

  api.post(
    '/read-keys',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Creates a read-only key for the exports and the feed',
        body: NewReadKey,
        response: { 201: CreatedReadKey },
      },
    },
    async (request, reply) => {
      const { orgId } = getCallerOrganisation(request);
      return reply.status(201).send(await createReadKey(services, orgId, request.body.name));
    },
  );

  api.delete(
    '/read-keys/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Revokes a read-only key',
        params: IdParams,
        response: { 204: Type.Null() },
      },
    },
    async (request, reply) => {
      await revokeReadKey(queries, getCallerOrganisation(request).orgId, request.params.id);
      return reply.status(204).send(null);
    },
  );
}
