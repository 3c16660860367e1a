import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { enforceAccessRules } from './auth/access';
import { handleError } from './http/error-handler';
import { ProblemError } from './http/problems';
import { createValidatorCompiler } from './http/validation';
import { registerRoutes } from './routes';
import type { ServerServices } from './services';

/** Applies to the body after decompression. A route may set its own. */
const BODY_LIMIT_BYTES = 1024 * 1024;
const COMPRESSION_THRESHOLD_BYTES = 512;

export async function buildServer(
  services: ServerServices,
  options: Pick<FastifyServerOptions, 'logger' | 'trustProxy'> = {},
): Promise<FastifyInstance> {
  const server = Fastify({ ...options, bodyLimit: BODY_LIMIT_BYTES, frameworkErrors: handleError });
  server.setValidatorCompiler(createValidatorCompiler());
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ProblemError('not_found');
  });

  await server.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip', 'identity'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
  });
  await server.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Small Scale Fisheries Catch', version: '1' } },
  });
  await server.register(async (api) => {
    enforceAccessRules(api, services);
    api.get(
      '/openapi.json',
      { config: { access: 'public' }, schema: { summary: 'Describes this API' } },
      () => server.swagger(),
    );
    registerRoutes(api, services);
  });
  return server;
}
