import type { RouteShorthandOptions } from 'fastify';

/**
 * For routes that answer with hundreds of records. The reply is not filtered by its schema, so
 * the handler must return exactly the documented properties.
 */
export const LARGE_REPLY_OPTIONS = {
  // A compiled serialiser is three times slower on answers, whose keys it cannot know.
  serializerCompiler: () => JSON.stringify,
  // Half the time of the default level, for 15% more bytes.
  compress: { zlibOptions: { level: 3, chunkSize: 64 * 1024 } },
} satisfies RouteShorthandOptions;
