import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { MINUTE_MS } from '@catch/domain/time';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { sendDownload, type Download } from './send-download';

const CHUNK_BYTES = 100_000;

/** Serves `chunks` once. `signal` aborts when the response closes. */
async function serveChunks(chunks: Download['chunks'], stallTimeoutMs = MINUTE_MS) {
  const server = Fastify({ forceCloseConnections: true });
  const controller = new AbortController();
  const { signal } = controller;
  server.get('/', (_request, reply) => {
    reply.raw.once('close', () => controller.abort());
    const download = { fileName: 'a.csv', contentType: 'text/csv', isCompressible: true, chunks };
    return sendDownload(reply, download, { signal, stallTimeoutMs });
  });
  onTestFinished(() => server.close());
  return { url: new URL(await server.listen({ host: '127.0.0.1', port: 0 })), signal };
}

/** Yields one chunk, then throws once `fail` is called. */
function createFailingChunks() {
  const controller = new AbortController();
  const failure = once(controller.signal, 'abort');
  async function* generateChunks() {
    yield randomBytes(CHUNK_BYTES);
    await failure;
    throw new Error('The source failed.');
  }
  return { chunks: generateChunks(), fail: () => controller.abort() };
}

function requestWithHttp10(url: URL) {
  const socket = connect(Number(url.port), url.hostname);
  onTestFinished(() => void socket.destroy());
  socket.write('GET / HTTP/1.0\r\n\r\n');
  return socket;
}

test.each(['identity', 'gzip'])(
  'a failure part-way fails a download in %s encoding',
  async (encoding) => {
    const { chunks, fail } = createFailingChunks();
    const { url } = await serveChunks(chunks);
    const response = await fetch(url, { headers: { 'accept-encoding': encoding } });
    fail();
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  },
);

test('a failure part-way resets an HTTP/1.0 connection, which has no other end marker', async () => {
  const { chunks, fail } = createFailingChunks();
  const socket = requestWithHttp10((await serveChunks(chunks)).url);
  socket.on('data', () => socket.bytesRead > CHUNK_BYTES && fail());
  await expect(once(socket, 'end')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('a reader that stops reading is disconnected', async () => {
  async function* generateEndlessChunks() {
    for (;;) yield randomBytes(CHUNK_BYTES);
  }
  const { url, signal } = await serveChunks(generateEndlessChunks(), 50);
  requestWithHttp10(url).on('error', () => {});
  await once(signal, 'abort');
  expect(signal.aborted).toBe(true);
});
