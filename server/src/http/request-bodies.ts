/** Reads request bodies, gzipped or not, within limits of size and nesting. */
import { gunzipSync } from 'node:zlib';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import secureJson from 'secure-json-parse';
import { ProblemError } from './problems';

/** Applies both before and after decompression. A route may set its own `bodyLimit`. */
export const BODY_LIMIT_BYTES = 1024 * 1024;
const MAX_NESTING_DEPTH = 64;
/** Holds the usual batch of records, which then needs no concatenation. */
const GUNZIP_CHUNK_BYTES = 64 * 1024;

type ParserScope = Pick<FastifyInstance, 'addContentTypeParser' | 'removeAllContentTypeParsers'>;

/** Makes the routes of `scope` take `application/json` alone. */
export function acceptJsonBodies(scope: ParserScope): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) =>
      body.length === 0 ? undefined : parseJson(decompressBody(request, body)),
  );
}

/** Makes the routes of `scope` take `application/octet-stream` alone, as a Buffer. */
export function acceptFileBodies(scope: ParserScope): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) => decompressBody(request, body),
  );
}

/** `maxOutputLength` stops at the limit, whereas a gunzip stream inflates on after the 413. */
function decompressBody(request: FastifyRequest, body: Buffer): Buffer {
  const encoding = request.headers['content-encoding']?.toLowerCase() ?? 'identity';
  if (encoding === 'identity') return body;
  if (encoding !== 'gzip')
    throw new ProblemError('unsupported_media_type', 'Content-Encoding must be gzip or identity.');

  const { bodyLimit } = request.routeOptions;
  try {
    return gunzipSync(body, { maxOutputLength: bodyLimit, chunkSize: GUNZIP_CHUNK_BYTES });
  } catch (error) {
    if (error instanceof RangeError)
      throw new ProblemError('too_large', `The body exceeds ${bodyLimit} bytes once decompressed.`);
    throw new ProblemError('malformed_request', 'The body is not valid gzip.');
  }
}

function parseJson(body: Buffer): unknown {
  let value: unknown;
  try {
    value = secureJson.parse(body);
  } catch (error) {
    throw new ProblemError('malformed_request', `The body is not valid JSON: ${String(error)}`);
  }
  if (exceedsDepth(value, MAX_NESTING_DEPTH))
    throw new ProblemError(
      'malformed_request',
      `The body is nested deeper than ${MAX_NESTING_DEPTH} levels.`,
    );
  return value;
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (maxDepth === 0) return true;
  if (Array.isArray(value)) return value.some((child) => exceedsDepth(child, maxDepth - 1));
  for (const key in value) {
    if (exceedsDepth(value[key as keyof object], maxDepth - 1)) return true;
  }
  return false;
}
