import { once } from 'node:events';
import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';

/** At the default level, gzip is slower than PostgreSQL's COPY. */
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 64 * 1024 };

type Chunk = string | Uint8Array;

export interface Download {
  fileName: string;
  contentType: string;
  isCompressible: boolean;
  chunks: AsyncGenerator<Chunk, void>;
}

interface TransferLimits {
  signal: AbortSignal;
  /** The transfer is aborted once no byte has been sent for this long. */
  stallTimeoutMs: number;
}

/**
 * Rejects if the first chunk fails, while an error can still be the reply. A later failure resets
 * the TCP connection: an orderly close would look complete to an HTTP/1.0 client or proxy.
 */
export async function sendDownload(
  reply: FastifyReply,
  download: Download,
  { signal, stallTimeoutMs }: TransferLimits,
): Promise<void> {
  const chunks = await prefetchFirstChunk(download.chunks);
  const { request, raw: response } = reply;
  const isGzipped =
    download.isCompressible && new Negotiator(request).encoding(['gzip']) === 'gzip';
  writeHeaders(reply, download, isGzipped);
  if (request.method === 'HEAD') return void response.end();

  const resetConnection = () => response.socket?.resetAndDestroy();
  const writeBody = (body: AsyncIterable<Chunk>) => writeChunks(body, response, signal);
  response.setTimeout(stallTimeoutMs, resetConnection);
  try {
    await (isGzipped ? pipeline(chunks, createGzip(GZIP_OPTIONS), writeBody) : writeBody(chunks));
    response.end();
  } catch (error) {
    if (signal.aborted) request.log.info('Download abandoned');
    else request.log.error({ err: error }, 'Download failed');
    resetConnection();
  }
}

async function prefetchFirstChunk(chunks: Download['chunks']): Promise<Download['chunks']> {
  const first = await chunks.next();
  async function* generateAllChunks() {
    if (!first.done) yield first.value;
    yield* chunks;
  }
  return generateAllChunks();
}

function writeHeaders(reply: FastifyReply, download: Download, isGzipped: boolean): void {
  void reply.headers({
    'content-type': download.contentType,
    'content-disposition': `attachment; filename="${download.fileName}"`,
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...(isGzipped && { 'content-encoding': 'gzip' }),
  });
  reply.hijack().raw.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
}

/** Unlike `pipeline`, it leaves `response` open on failure, for the caller to reset. */
async function writeChunks(
  chunks: AsyncIterable<Chunk>,
  response: ServerResponse,
  signal: AbortSignal,
) {
  for await (const chunk of chunks) {
    if (!response.write(chunk)) await once(response, 'drain', { signal });
  }
}
