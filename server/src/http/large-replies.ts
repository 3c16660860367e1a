import type { RouteShorthandOptions } from 'fastify';

/**
 * For routes that answer with hundreds of records. The reply is not filtered by its schema, so
 * the handler must return exactly the documented properties.
 */
export const LARGE_REPLY_OPTIONS = {
  // A compiled serialiser is three times slower on answers, whose keys it cannot know.
  serializerCompiler: () => JSON.stringify,
  // Level 2 takes under half the default's time, for 18% more bytes. Up to the threshold, gzip
  // blocks for less time than the serialiser does.
  compress: { zlibOptions: { level: 2, chunkSize: 64 * 1024 }, syncThreshold: 512 * 1024 },
} satisfies RouteShorthandOptions;
