import { createTestContext, type TestContext } from '@test/createTestContext';
import { emitLiveEvent, getLatestSocket } from '@test/liveEvents';
import { waitUntil } from '@test/waitUntil';

const FIRST_RETRY_DELAY_MS = 2000;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  // Removes the jitter.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function measureReconnectDelay(context: TestContext) {
  const socket = getLatestSocket(context);
  const startTime = Date.now();
  socket.close(1006);
  await waitUntil(async () => {
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
    expect(getLatestSocket(context)).not.toBe(socket);
  });
  return Date.now() - startTime;
}

test('sends the access token in the first message and not in the URL', async () => {
  const context = await createTestContext();
  const socket = getLatestSocket(context);

  socket.emitOpen();

  expect(socket.url).toMatch(/^wss?:\/\/[^/]+\/events$/);
  expect(socket.sentMessages).toEqual([
    { accessToken: context.tokenManager.getTokens()?.accessToken },
  ]);
});

test('opens no socket for a guest', async () => {
  const { services } = await createTestContext({ status: 'guest' });

  expect(services.webSockets).toEqual([]);
});

test('doubles the delay between failed connections', async () => {
  const context = await createTestContext();

  const delays = [await measureReconnectDelay(context), await measureReconnectDelay(context)];

  expect(delays).toEqual([FIRST_RETRY_DELAY_MS, 2 * FIRST_RETRY_DELAY_MS]);
});

test('resets the delay once delivery has started', async () => {
  const context = await createTestContext();
  await measureReconnectDelay(context);

  emitLiveEvent(context, 'connected');

  expect(await measureReconnectDelay(context)).toBe(FIRST_RETRY_DELAY_MS);
});

test('reconnects with a refreshed token after the server rejects one', async () => {
  const context = await createTestContext();
  const rejectedSocket = getLatestSocket(context);
  rejectedSocket.emitOpen();

  rejectedSocket.close(4401);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
  await waitUntil(() => expect(getLatestSocket(context)).not.toBe(rejectedSocket));
  getLatestSocket(context).emitOpen();

  expect(getLatestSocket(context).sentMessages).toEqual([{ accessToken: expect.any(String) }]);
  expect(getLatestSocket(context).sentMessages).not.toEqual(rejectedSocket.sentMessages);
});

test('replaces the socket on foreground', async () => {
  const context = await createTestContext();
  const previousSocket = getLatestSocket(context);

  context.services.emitForeground();

  expect([previousSocket.isClosed, getLatestSocket(context).isClosed]).toEqual([true, false]);
});

test('closes the socket at sign-out and does not reconnect', async () => {
  const context = await createTestContext();

  await context.auth.signOut();
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(context.services.webSockets.filter(({ isClosed }) => !isClosed)).toEqual([]);
});
