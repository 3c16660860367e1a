import { IdParams } from '@catch/domain/api/common';
import {
  FormConfigQuery,
  FormConfigSchema,
  NewFormConfig,
  PublishedFieldSchema,
} from '@catch/domain/api/forms';
import { MAX_FORM_BYTES } from '@catch/domain/forms/validate-form';
import { formatInstant } from '@catch/domain/time';
import type { FastifySchemaValidationError } from 'fastify';
import { Type } from 'typebox';
import { getCallerMember } from '../auth/access';
import type { Api } from '../http/api';
import { ProblemError } from '../http/problems';
import type { ServerServices } from '../services';
import { findConfig, getActiveConfig, readFieldHistory } from './form-store';
import { publishForm } from './publish-form';

export function registerFormRoutes(
  api: Api,
  { database: { queries }, clock }: ServerServices,
): void {
  api.get(
    '/config',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Returns the newest version of the form',
        querystring: FormConfigQuery,
        response: { 200: FormConfigSchema, 204: Type.Null({ description: 'Unchanged' }) },
      },
    },
    async (request, reply) => {
      const config = await getActiveConfig(queries, getCallerMember(request).orgId);
      // After a restore from a backup, `since` may be higher than the newest version.
      return config.version === request.query.since ? reply.status(204).send(null) : config;
    },
  );

  api.post(
    '/config',
    {
      config: { access: 'admin' },
      bodyLimit: MAX_FORM_BYTES,
      attachValidation: true,
      schema: {
        summary: 'Publishes the next version of the form',
        body: NewFormConfig,
        response: { 201: FormConfigSchema },
      },
    },
    async (request, reply) => {
      if (request.validationError) throw nameInvalidField(request.validationError, request.body);
      const { orgId } = getCallerMember(request);
      const config = await publishForm(queries, orgId, request.body, formatInstant(clock.now()));
      return reply.status(201).send(config);
    },
  );

  api.get(
    '/config/keys',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Lists every key that a version of the form has used, with its last definition',
        response: { 200: Type.Array(PublishedFieldSchema) },
      },
    },
    (request) => readFieldHistory(queries, getCallerMember(request).orgId),
  );

  api.get(
    '/configs/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Returns any version of the form',
        params: IdParams,
        response: { 200: FormConfigSchema },
      },
    },
    async (request) => {
      const config = await findConfig(queries, getCallerMember(request).orgId, request.params.id);
      if (!config) throw new ProblemError('not_found');
      return config;
    },
  );
}

/** Returns `form_invalid` for a schema violation inside a field that has a key, else `error`. */
function nameInvalidField(
  error: Error & { validation: FastifySchemaValidationError[] },
  body: NewFormConfig,
): Error {
  const fieldIndex = /^\/fields\/(\d+)\/(?!key$)/.exec(
    error.validation[0]?.instancePath ?? '',
  )?.[1];
  if (fieldIndex === undefined) return error;
  const { key } = body.fields[Number(fieldIndex)]!;
  return new ProblemError('form_invalid', `"${key}": ${error.message}.`, { field: key });
}
