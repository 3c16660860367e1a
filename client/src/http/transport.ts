/** One HTTP exchange. A reply is accepted only if it is our server's own JSON. */
import { parseJson } from '@catch/domain/json';
import { SECOND_MS } from '@catch/domain/time';
import { gzipSync, strToU8 } from 'fflate';
import { ClientError } from '../errors';
import type { ClientServices, HttpRequest } from '../services';
import { isProblem, type ReplyGuard } from './reply-guards';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
/** Below this length, gzip's framing and header cost more than it saves. */
const GZIP_THRESHOLD_LENGTH = 512;

export interface ApiRequest<Reply> {
  method: string;
  path: string;
  query?: Record<string, string | undefined>;
  /** A Uint8Array is sent as a file, and anything else as JSON. */
  body?: unknown;
  /** Without it, any JSON is accepted, and a 204 gives undefined. */
  isReply?: ReplyGuard<Reply>;
}

export type SendRequest = <Reply>(request: ApiRequest<Reply>) => Promise<Reply>;
export type Transport = ReturnType<typeof createTransport>;

interface RawReply {
  status: number;
  contentType: string;
  text: string;
}

export function createTransport({ fetch, clock, settings }: ClientServices) {
  const activeControllers = new Set<AbortController>();
  let isClosed = false;

  async function fetchReply(url: string, request: HttpRequest): Promise<RawReply> {
    const response = await fetch(url, request);
    const contentType = response.headers.get('content-type') ?? '';
    return { status: response.status, contentType, text: await response.text() };
  }

  /** The timeout covers the body, and holds even where `fetch` ignores its signal. */
  async function fetchWithTimeout(url: string, request: Omit<HttpRequest, 'signal'>) {
    if (isClosed) throw new ClientError('network', 'The client is closed.');
    const controller = new AbortController();
    const { signal } = controller;
    const cancelTimeout = clock.startTimer(REQUEST_TIMEOUT_MS, () => controller.abort());
    activeControllers.add(controller);
    try {
      return await Promise.race([rejectOnAbort(signal), fetchReply(url, { ...request, signal })]);
    } catch (cause) {
      const code = signal.aborted && !isClosed ? 'timeout' : 'network';
      throw new ClientError(code, `${request.method} ${url} got no reply (${code}).`, { cause });
    } finally {
      cancelTimeout();
      activeControllers.delete(controller);
    }
  }

  function createSender(serverUrl: string, accessToken?: string): SendRequest {
    return async (request) => {
      const { headers, body } = encodeBody(request.body, settings.fetchCompressesBody);
      if (accessToken) headers.authorization = `Bearer ${accessToken}`;
      const url = serverUrl + request.path + formatQuery(request.query);
      const reply = await fetchWithTimeout(url, { method: request.method, headers, body });
      return parseReply(request, reply);
    };
  }

  function close(): void {
    isClosed = true;
    for (const controller of activeControllers) controller.abort();
  }

  return { createSender, close };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
  });
}

function formatQuery(query: ApiRequest<unknown>['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function encodeBody(
  body: unknown,
  fetchCompressesBody = false,
): Pick<HttpRequest, 'headers' | 'body'> {
  if (body === undefined) return { headers: {} };
  if (body instanceof Uint8Array) {
    return { headers: { 'content-type': 'application/octet-stream' }, body: new Uint8Array(body) };
  }
  const json = JSON.stringify(body);
  const headers = { 'content-type': 'application/json' };
  if (json.length < GZIP_THRESHOLD_LENGTH) return { headers, body: json };
  return {
    headers: { ...headers, 'content-encoding': 'gzip' },
    body: fetchCompressesBody
      ? json
      : new Uint8Array(gzipSync(strToU8(json), { level: 9, mtime: 0 })),
  };
}

function parseReply<Reply>(
  { method, path, isReply }: ApiRequest<Reply>,
  { status, contentType, text }: RawReply,
): Reply {
  const body = contentType.includes('json') ? parseJson(text) : undefined;
  const description = `${method} ${path} answered ${status}`;
  if (status >= 200 && status < 300) {
    const isExpected = isReply ? isReply(body) : body !== undefined || status === 204;
    if (isExpected) return body as Reply;
  } else if (contentType.includes('problem+json') && isProblem(body) && body.status === status) {
    throw new ClientError('problem', `${description} ${body.code}: ${body.detail ?? body.title}`, {
      problem: body,
      status,
    });
  }
  throw new ClientError('foreign_reply', `${description} with an unexpected body.`, { status });
}
