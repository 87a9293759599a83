import type { ErrorCode, ErrorResponse } from '@/api/schema';

export interface FakeRequest {
  /** The key of the handler that matched, or the method and path if none did. */
  route: string;
  params: Record<string, string>;
  query: URLSearchParams;
  /** The JSON body, or the parts of a multipart body. */
  body: Record<string, unknown>;
  accessToken: string | null;
}

/** Returns the JSON body of a 200 reply, `undefined` for a 204, or a Response. */
export type RouteHandler = (request: FakeRequest) => unknown;

/** Handlers by method and route template: `'PUT /favorites/{productId}'`. */
export type Routes = Record<string, RouteHandler>;

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  overrides: Partial<ErrorResponse> = {},
): Response {
  const body: ErrorResponse = { code, message: code, fields: [], productId: null, ...overrides };
  return createJsonResponse(body, status);
}

/** A `fetch` that dispatches to route handlers, with controls for network faults. */
export function createFakeServer() {
  const routes: Routes = {};
  const requests: FakeRequest[] = [];
  let isOffline = false;

  async function handleRequest(request: Request): Promise<Response> {
    if (isOffline) throw new TypeError('Network request failed');
    const { pathname, searchParams } = new URL(request.url);
    const fakeRequest = {
      ...matchRoute(Object.keys(routes), `${request.method} ${pathname}`),
      query: searchParams,
      body: await readBody(request),
      accessToken: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
    };
    requests.push(fakeRequest);

    const result = await getHandler(fakeRequest.route)(fakeRequest);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : createJsonResponse(result);
  }

  function getHandler(route: string): RouteHandler {
    return routes[route] ?? (() => createErrorResponse(404, 'not-found'));
  }

  /** Handles the next request to `route` with `handler`, which also receives the usual handler. */
  function handleOnce(
    route: string,
    handler: (request: FakeRequest, defaultHandler: RouteHandler) => unknown,
  ) {
    const defaultHandler = getHandler(route);
    routes[route] = (request) => {
      routes[route] = defaultHandler;
      return handler(request, defaultHandler);
    };
  }

  return {
    fetch: (input: string | Request, init?: RequestInit) =>
      new Promise<Response>((resolve, reject) => {
        init?.signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
        handleRequest(typeof input === 'string' ? new Request(input) : input).then(resolve, reject);
      }),

    setRoutes: (newRoutes: Routes) => void Object.assign(routes, newRoutes),
    handleOnce,

    /** Returns the requests that reached `route`, or all that reached the server. */
    getRequests: (route?: string) =>
      requests.filter((request) => !route || request.route === route),

    setOffline(value: boolean) {
      isOffline = value;
    },

    /** The next request to `route` takes effect, but its response is lost. */
    dropNextResponse(route: string) {
      handleOnce(route, async (request, defaultHandler) => {
        await defaultHandler(request);
        throw new TypeError('Network request failed');
      });
    },

    /** The next request to `route` takes effect, but responds only when the result is called. */
    delayNextResponse(route: string): () => void {
      let sendResponse = () => {};
      const delay = new Promise<void>((resolve) => (sendResponse = resolve));
      handleOnce(route, async (request, defaultHandler) => {
        const result = await defaultHandler(request);
        await delay;
        return result;
      });
      return sendResponse;
    },
  };
}

/** A literal route takes precedence over a template: `/products/count` is no product id. */
function matchRoute(routes: string[], target: string): Pick<FakeRequest, 'route' | 'params'> {
  for (const route of routes.includes(target) ? [] : routes) {
    const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(target);
    if (match) return { route, params: { ...match.groups } };
  }
  return { route: target, params: {} };
}

async function readBody(request: Request): Promise<FakeRequest['body']> {
  if (request.headers.get('Content-Type') === 'application/json') return request.json();
  const formData = await request.formData().catch(() => []);
  return Object.fromEntries(formData as Iterable<[string, unknown]>);
}

function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}
