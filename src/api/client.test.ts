import { createErrorResponse, createFakeApi } from '@test/fakeApi';
import { createFakeDeviceServices } from '@test/fakeDeviceServices';
import { waitUntil } from '@test/waitUntil';

import { createApiClients, createMultipartOptions, unwrapData } from './client';
import { ApiError, NetworkError } from './errors';

function createSignedInClients() {
  const fakeApi = createFakeApi();
  const user = fakeApi.addMember();
  const onReachabilityChange = jest.fn();
  const services = createFakeDeviceServices({ fetch: fakeApi.fetch });
  const clients = createApiClients(services, onReachabilityChange);
  const session = {
    tokens: fakeApi.createSession(user),
    onTokensRefreshed: jest.fn(),
    onRefreshRejected: jest.fn(),
  };
  clients.tokenManager.setSession(session);
  return { ...clients, fakeApi, user, session, onReachabilityChange };
}

test('throws an ApiError with the route template, status and body', async () => {
  const { api } = createSignedInClients();

  const call = api.GET('/products/{productId}', { params: { path: { productId: 'missing' } } });

  await expect(call).rejects.toThrow(ApiError);
  await expect(call).rejects.toMatchObject({
    route: 'GET /products/{productId}',
    status: 404,
    body: { code: 'not-found' },
  });
});

test.each([
  ['a failed connection', () => Promise.reject(new TypeError('Network request failed'))],
  ["a proxy's 404 page", () => new Response('Not found', { status: 404 })],
  ["a proxy's JSON 404", () => Response.json({ detail: 'No route' }, { status: 404 })],
])('throws a NetworkError for %s', async (_, handler) => {
  const { api, fakeApi } = createSignedInClients();

  fakeApi.handleOnce('GET /me', handler);

  await expect(api.GET('/me')).rejects.toThrow(NetworkError);
});

test('does not count a cancelled request as a connection failure', async () => {
  const { api, onReachabilityChange } = createSignedInClients();
  const controller = new AbortController();
  const call = api.GET('/me', { signal: controller.signal });

  controller.abort();

  await expect(call).rejects.toThrow();
  expect(onReachabilityChange).not.toHaveBeenCalled();
});

test('shares one refresh between parallel 401s', async () => {
  const { api, fakeApi, user } = createSignedInClients();
  fakeApi.expireAccessTokens();

  const users = await Promise.all([unwrapData(api.GET('/me')), unwrapData(api.GET('/me'))]);

  expect(users).toEqual([user, user]);
  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('does not refresh again for a 401 that arrives after the refresh', async () => {
  const { api, fakeApi } = createSignedInClients();
  fakeApi.expireAccessTokens();
  const sendResponse = fakeApi.delayNextResponse('GET /me/profile');
  const delayedCall = api.GET('/me/profile');
  await api.GET('/me');

  sendResponse();
  await delayedCall;

  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('sends a multipart body again after a refresh', async () => {
  const { transferApi, fakeApi } = createSignedInClients();
  fakeApi.expireAccessTokens();

  const options = createMultipartOptions({ id: 'photo', purpose: 'review' }, new Blob(['jpeg']));
  await transferApi.POST('/media', options);

  expect([...fakeApi.mediaIds]).toEqual(['photo']);
});

test.each([
  ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
  ['a 429', () => createErrorResponse(429, 'rate-limited')],
  ['a 503', () => createErrorResponse(503, 'service-unavailable')],
  ["a proxy's 401 page", () => new Response('Log in', { status: 401 })],
])('keeps the session when the refresh ends in %s', async (_, handler) => {
  const { api, fakeApi, session } = createSignedInClients();
  fakeApi.expireAccessTokens();
  fakeApi.handleOnce('POST /auth/refresh', handler);

  await expect(api.GET('/me')).rejects.toThrow();

  expect(session.onRefreshRejected).not.toHaveBeenCalled();
});

test("never repeats a request with the next account's token", async () => {
  const { api, fakeApi, tokenManager, session } = createSignedInClients();
  fakeApi.expireAccessTokens();
  const sendResponse = fakeApi.delayNextResponse('GET /me');
  const call = api.GET('/me');
  await waitUntil(() => expect(fakeApi.getRequests()).toHaveLength(1));

  tokenManager.setSession({ ...session, tokens: fakeApi.createSession(fakeApi.addMember()) });
  sendResponse();

  await expect(call).rejects.toThrow(NetworkError);
  expect(fakeApi.getRequests()).toHaveLength(1);
});
