import createClient, { type Client, type Middleware } from 'openapi-fetch';

import type { DeviceServices } from '@/services/types';

import { ApiError, errorResponseSchema, NetworkError } from './errors';
import type { paths } from './schema';
import { createTokenManager } from './tokenManager';
import { createTransport, type Transport } from './transport';

export const REQUEST_TIMEOUT_MS = 10_000;
export const TRANSFER_TIMEOUT_MS = 90_000;

/** Every call rejects with ApiError or NetworkError unless it succeeds. */
export type ApiClient = Client<paths>;

const throwOnErrorStatus: Middleware = {
  async onResponse({ request, response, schemaPath }) {
    if (response.ok) return;
    const route = `${request.method} ${schemaPath}`;
    const body = errorResponseSchema.safeParse(await response.json().catch(() => null));
    if (body.success) throw new ApiError(route, response.status, body.data);
    throw new NetworkError(`${route} got status ${response.status} without the API's error body`);
  },
};

export function createApiClients(
  { apiBaseUrl, fetch }: Pick<DeviceServices, 'apiBaseUrl' | 'fetch'>,
  onReachabilityChange: (isReachable: boolean) => void,
) {
  function createApiClient(transport: Transport): ApiClient {
    const client = createClient<paths>({ baseUrl: apiBaseUrl, fetch: transport });
    client.use(throwOnErrorStatus);
    return client;
  }

  const options = { fetch, onReachabilityChange };
  const requestTransport = createTransport({ ...options, timeoutMs: REQUEST_TIMEOUT_MS });
  const transferTransport = createTransport({ ...options, timeoutMs: TRANSFER_TIMEOUT_MS });
  const publicApi = createApiClient(requestTransport);
  const tokenManager = createTokenManager((refreshToken) =>
    unwrapData(publicApi.POST('/auth/refresh', { body: { refreshToken } })),
  );

  return {
    /** Sends the member's access token, if there is one. */
    api: createApiClient(tokenManager.authorizeTransport(requestTransport)),
    /** Like `api`, with the longer timeout that a file needs. */
    transferApi: createApiClient(tokenManager.authorizeTransport(transferTransport)),
    /** Sends no access token. */
    publicApi,
    tokenManager,
  };
}

export type ApiClients = ReturnType<typeof createApiClients>;

/** Returns the body of a call: `await unwrapData(api.GET('/me'))`. */
export async function unwrapData<TData>(call: Promise<{ data?: TData }>): Promise<TData> {
  // `data` is absent only after an error status, for which the client has already thrown.
  return (await call).data as TData;
}

/**
 * Returns the call options for a multipart body: `fields`, plus `file` in the part named "file".
 * The generated types declare a binary part as a string, so `body.file` only satisfies the type.
 */
export function createMultipartOptions<const TFields extends Record<string, string>>(
  fields: TFields,
  file: Blob,
) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  formData.append('file', file);
  return { body: { ...fields, file: '' }, bodySerializer: () => formData };
}
