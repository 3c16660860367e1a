/** `/openapi.json`, made from the routes' schemas and access rules. */
import { Problem } from '@catch/domain/api/common';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { Type } from 'typebox';
import type { AccessRule } from '../auth/access';

const ALLOWED_CALLERS: Record<AccessRule, string> = {
  public: 'anyone',
  account: 'any signed-in account',
  member: 'active monitors and admins',
  reader: 'active admins and read-only keys',
  admin: 'active admins',
};

const PROBLEM_RESPONSE = {
  description: 'An error, identified by its stable `code`.',
  content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
};

/** Call it before any other route is registered. */
export async function registerOpenApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Small Scale Fisheries Catch', version: '1' },
      components: {
        schemas: { Problem },
        securitySchemes: {
          bearer: {
            type: 'http',
            scheme: 'bearer',
            description: 'An access token, or a read-only key.',
          },
          readKey: { type: 'apiKey', in: 'query', name: 'key', description: 'A read-only key.' },
        },
      },
    },
    transform: describeRoute,
  });
  api.get(
    '/openapi.json',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Describes this API',
        response: { 200: Type.Object({}, { additionalProperties: true }) },
      },
    },
    () => api.swagger(),
  );
}

const describeRoute: SwaggerTransform = ({ schema, url, route }) => {
  const access = route.config?.access ?? 'admin';
  return {
    url,
    schema: {
      ...schema,
      description: `${schema.description ?? ''}\n\nFor ${ALLOWED_CALLERS[access]}.`.trim(),
      security: listSecurityRequirements(access),
      response: { ...(schema.response as object), default: PROBLEM_RESPONSE },
    },
  };
};

function listSecurityRequirements(access: AccessRule): Record<string, string[]>[] {
  if (access === 'public') return [];
  return access === 'reader' ? [{ bearer: [] }, { readKey: [] }] : [{ bearer: [] }];
}
