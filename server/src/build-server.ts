import { MINUTE_MS } from '@catch/domain/time';
import compress from '@fastify/compress';
import cors, { type FastifyCorsOptions } from '@fastify/cors';
import Fastify, {
  type FastifyInstance,
  type FastifyLoggerOptions,
  type FastifyRequest,
} from 'fastify';
import { enforceAccessRules } from './auth/access';
import { handleError } from './http/error-handler';
import { LOG_SERIALIZERS } from './http/logging';
import { registerOpenApi } from './http/openapi';
import { ProblemError } from './http/problems';
import { acceptJsonBodies, BODY_LIMIT_BYTES } from './http/request-bodies';
import {
  compileValidator,
  ignoreEmptyQueryParameters,
  ignoreNullBodyProperties,
} from './http/validation';
import { registerPages } from './pages/routes';
import { registerRoutes } from './routes';
import type { ServerServices } from './services';

const COMPRESSION_THRESHOLD_BYTES = 512;
/** For receiving a whole request. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
const PREFLIGHT_CACHE_SECONDS = 86_400;

export interface ServerOptions {
  /** Without it, nothing is logged. */
  logger?: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  /** Comma-separated addresses or ranges whose X-Forwarded-For header is trusted. */
  trustProxy?: string | false;
}

export async function buildServer(
  services: ServerServices,
  { logger, trustProxy }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: logger && { ...logger, serializers: LOG_SERIALIZERS },
    trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(compileValidator);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ProblemError('not_found');
  });
  acceptJsonBodies(server);
  ignoreEmptyQueryParameters(server);
  ignoreNullBodyProperties(server);
  closeConnectionsWhenDrained(server);

  await server.register(cors, { delegator: getCorsOptions });
  await server.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    threshold: COMPRESSION_THRESHOLD_BYTES,
  });
  await server.register(async (api) => {
    enforceAccessRules(api, services);
    await registerOpenApi(api);
    registerRoutes(api, services);
    await api.register((pages) => registerPages(pages, services.settings));
  });
  return server;
}

/** Any origin is safe, since no cookie authenticates. A phone sends no Origin and gets no CORS headers. */
async function getCorsOptions(request: FastifyRequest): Promise<FastifyCorsOptions> {
  return {
    origin: request.headers.origin === undefined ? false : '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  };
}

/** Otherwise a connection that was busy at `close()` delays it for the whole keep-alive timeout. */
function closeConnectionsWhenDrained(server: FastifyInstance): void {
  server.addHook('onResponse', async () => {
    if (!server.server.listening) server.server.closeIdleConnections();
  });
}
