import type { FastifyLoggerOptions } from 'fastify';

export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  // The route's pattern and never the URL, whose path or query can hold a code or a key.
  req: ({ method, routeOptions, ip }) => ({ method, route: routeOptions.url, remoteAddress: ip }),
  // Leaves out a database error's `detail` and `where`, which quote rows.
  err: ({ name, code, message, stack = '', cause }) => ({
    type: name,
    code,
    message,
    stack,
    cause: cause instanceof Error ? cause.message : undefined,
  }),
};
