/** The network between a test's client and its server, with the faults of a real one. */
import type { Connectivity, Fetch, HttpRequest } from '@catch/client/services';
import { gunzipSync } from 'node:zlib';

export interface LinkRequest extends HttpRequest {
  url: string;
  /** The method and path, such as "POST /records:batch". */
  route: string;
}

/** Handles a request. `forward` delivers it to the server, and may be called late or twice. */
export type Interceptor = (
  request: LinkRequest,
  forward: () => Promise<Response>,
) => Promise<Response>;

export const ANY_ROUTE = '*';
export const UPLOAD_ROUTE = 'POST /records:batch';

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('The request is lost.'));

export const dropReply: Interceptor = async (_request, forward) => {
  await (await forward()).arrayBuffer();
  throw new TypeError('The reply is lost.');
};

export const neverReply: Interceptor = () => new Promise(() => {});

/** Answers instead of the server, as an operator's out-of-credit page or a proxy does. */
export function replyWithPage(status: number): Interceptor {
  const headers = { 'content-type': 'text/html' };
  return async () => new Response('<html>Top up your airtime</html>', { status, headers });
}

export function replyWithProblem(status: number, code: string): Interceptor {
  const headers = { 'content-type': 'application/problem+json' };
  return async () => Response.json({ status, code, title: code }, { status, headers });
}

export function readRequestBody<Body>({ body, headers }: HttpRequest): Body {
  const isGzipped = body !== undefined && headers['content-encoding'] === 'gzip';
  return JSON.parse(String(isGzipped ? gunzipSync(body) : body)) as Body;
}

export function createTestLink(deliverRequest: Fetch = fetch) {
  const listeners = new Set<(isOnline: boolean) => void>();
  /** Every request that the client has made while connected. */
  const requests: LinkRequest[] = [];
  let rules: { route: string; interceptor: Interceptor; remainingCount: number }[] = [];
  let isConnected = true;
  let isReportedOnline = true;

  const connectivity: Connectivity = {
    subscribe(listener) {
      listeners.add(listener);
      listener(isReportedOnline);
      return () => void listeners.delete(listener);
    },
  };

  const fetchThroughLink: Fetch = async (url, httpRequest) => {
    if (!isConnected) throw new TypeError('The device is offline.');
    const route = `${httpRequest.method} ${new URL(url).pathname}`;
    const request = { ...httpRequest, url, route };
    requests.push(request);

    const rule = rules.find(
      (candidate) => candidate.remainingCount > 0 && [route, ANY_ROUTE].includes(candidate.route),
    );
    if (!rule) return deliverRequest(url, httpRequest);
    rule.remainingCount -= 1;
    // A request that has left the device arrives even if the client has stopped waiting.
    const { signal } = new AbortController();
    return rule.interceptor(request, () => deliverRequest(url, { ...httpRequest, signal }));
  };

  /** Changes only what the platform reports, which may be wrong. */
  function reportOnline(isOnline: boolean): void {
    isReportedOnline = isOnline;
    for (const listener of listeners) listener(isOnline);
  }

  /** Applies `interceptor` to the next `count` requests for `route`, or to all of them. */
  function intercept(route: string, interceptor: Interceptor, count = Infinity): void {
    rules.push({ route, interceptor, remainingCount: count });
  }

  /** Resolves once the server has answered the next request for `route`, whose reply then waits. */
  function holdNextReply(route: string): Promise<{ releaseReply: () => void }> {
    return new Promise((resolveHeld) => {
      const holdReply: Interceptor = async (_request, forward) => {
        const response = await forward();
        await new Promise<void>((releaseReply) => resolveHeld({ releaseReply }));
        return response;
      };
      intercept(route, holdReply, 1);
    });
  }

  return {
    fetch: fetchThroughLink,
    connectivity,
    requests,
    reportOnline,
    /** Switches airplane mode. */
    setOnline(isOnline: boolean): void {
      isConnected = isOnline;
      reportOnline(isOnline);
    },
    intercept,
    holdNextReply,
    clearInterceptors(): void {
      rules = [];
    },
  };
}
