import type { Page, Route } from '@playwright/test';

import type { ErrorCode } from '@/api/schema';

import { getRunVariable } from './runEnvironment';

/** A method and an API path, in which `*` matches one segment: `GET /products/barcode/*`. */
type RoutePattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface ErrorResponse {
  status: number;
  json?: unknown;
}

export type Network = ReturnType<typeof createNetwork>;

export function createNetwork(page: Page) {
  const context = page.context();
  const apiOrigin = getRunVariable('E2E_API_URL');
  const apiUrls = `${apiOrigin}/**`;
  let offlineScript: { dispose(): Promise<void> } | undefined;

  async function interceptRoute(pattern: RoutePattern, handle: (route: Route) => Promise<void>) {
    await page.route(apiUrls, (route, request) =>
      matchesPattern(pattern, request.method(), request.url()) ? handle(route) : route.fallback(),
    );
  }

  return {
    /** Fails every API request. The app's own files still load, so it can be restarted. */
    async goOffline() {
      await context.route(apiUrls, abortRoute);
      offlineScript = await page.addInitScript(overrideOnlineStatus, false);
      await page.evaluate(overrideOnlineStatus, false);
    },

    async goOnline() {
      await context.unroute(apiUrls, abortRoute);
      await offlineScript?.dispose();
      await page.evaluate(overrideOnlineStatus, true);
    },

    /** Blocks matching requests until the returned function is called. */
    async delayRoute(pattern: RoutePattern) {
      let releaseRequests = () => {};
      const releasePromise = new Promise<void>((resolve) => (releaseRequests = resolve));
      await interceptRoute(pattern, (route) => releasePromise.then(() => route.fallback()));
      return releaseRequests;
    },

    /** Answers with `response`, or a network error, until the returned function is called. */
    async failRoute(pattern: RoutePattern, response?: ErrorResponse) {
      let isFailing = true;
      await interceptRoute(pattern, (route) => {
        if (!isFailing) return route.fallback();
        return response ? route.fulfill(response) : abortRoute(route);
      });
      return () => {
        isFailing = false;
      };
    },

    /** Lets the next matching request commit on the server, then discards its response. */
    async dropNextResponse(pattern: RoutePattern) {
      // Uses the DevTools protocol because route.fetch() resends a multipart body without its files.
      const session = await context.newCDPSession(page);
      let isDropped = false;
      session.on('Fetch.requestPaused', ({ requestId, request }) => {
        const shouldDrop = !isDropped && matchesPattern(pattern, request.method, request.url);
        isDropped ||= shouldDrop;
        const command = shouldDrop
          ? session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
          : session.send('Fetch.continueRequest', { requestId });
        // The command fails if the page has cancelled the request or closed.
        command.catch(() => {});
      });
      await session.send('Fetch.enable', {
        patterns: [{ urlPattern: apiUrls, requestStage: 'Response' }],
      });
      return { isDropped: () => isDropped };
    },

    /** Returns an array that collects `METHOD /path` for each API request from now on. */
    recordRequests() {
      const requests: string[] = [];
      page.on('request', (request) => {
        const { origin, pathname } = new URL(request.url());
        if (origin === apiOrigin) requests.push(`${request.method()} ${pathname}`);
      });
      return requests;
    },
  };
}

export function createErrorResponse(status: number, code: ErrorCode): ErrorResponse {
  return { status, json: { code, message: 'Simulated', fields: [], productId: null } };
}

function abortRoute(route: Route) {
  return route.abort('internetdisconnected');
}

function overrideOnlineStatus(isOnline: boolean) {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

function matchesPattern(pattern: RoutePattern, method: string, url: string) {
  const expression = new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`);
  return expression.test(`${method} ${new URL(url).pathname}`);
}
