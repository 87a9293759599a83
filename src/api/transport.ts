import type { DeviceServices } from '@/services/types';

import { NetworkError } from './errors';

export type Transport = (request: Request) => Promise<Response>;

interface TransportOptions {
  fetch: DeviceServices['fetch'];
  timeoutMs: number;
  onReachabilityChange: (isReachable: boolean) => void;
}

/** Returns a `fetch` that resolves only with a reply of the API, and otherwise throws NetworkError. */
export function createTransport(options: TransportOptions): Transport {
  const { fetch, timeoutMs, onReachabilityChange } = options;

  return async (request) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    request.signal.addEventListener('abort', abortRequest);
    try {
      const response = await readApiResponse(await fetch(request, { signal: controller.signal }));
      onReachabilityChange(true);
      return response;
    } catch (cause) {
      if (!request.signal.aborted) onReachabilityChange(false);
      throw new NetworkError(`${request.method} request got no reply from the API`, { cause });
    } finally {
      clearTimeout(timer);
    }
  };
}

async function readApiResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  const contentType = headers.get('Content-Type') ?? '';
  if (status === 204 || contentType === 'application/zip') return response;
  if (!contentType.startsWith('application/json')) {
    throw new Error(`Expected a JSON response, got status ${status} and type "${contentType}"`);
  }
  // Buffer the body here, so that the timeout also covers a stalled download.
  return new Response(await response.text(), { status, headers: { 'Content-Type': contentType } });
}
