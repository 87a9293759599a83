import { z } from 'zod';

import { NetworkError } from '@/api/errors';
import { eventTypeValues, type EventType, type LiveEvent } from '@/api/schema';
import type { WebSocketConnection } from '@/services/types';

import type { AccountScope } from './accountScope';
import { createRetryingTask } from './retryingTask';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

const liveEventSchema = z.object({ type: z.enum(eventTypeValues) }) satisfies z.ZodType<LiveEvent>;

/** Keeps a member's WebSocket open until the account closes, and reconnects with backoff. */
export function subscribeToLiveEvents(scope: AccountScope, listener: (type: EventType) => void) {
  if (scope.userId === null) return;
  const { services, signal, tokenManager } = scope;
  const connectionTask = createRetryingTask(scope, runConnection);
  let currentSocket: WebSocketConnection | null = null;
  let rejectedToken: string | null = null;

  /** Rejects when the socket is lost, which schedules the next attempt. */
  async function runConnection() {
    if (tokenManager.getTokens()?.accessToken === rejectedToken) await tokenManager.refreshTokens();
    const accessToken = tokenManager.getTokens()?.accessToken;
    if (!accessToken || signal.aborted) return;

    closeSocket();
    const socket = services.createWebSocket(`${services.apiBaseUrl.replace(/^http/, 'ws')}/events`);
    currentSocket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = ({ data }) => handleMessage(data);

    const { code } = await new Promise<CloseEvent>((resolve) => (socket.onclose = resolve));
    if (code === UNAUTHENTICATED_CLOSE_CODE) rejectedToken = accessToken;
    throw new NetworkError(`The event WebSocket closed with code ${code}`);
  }

  function handleMessage(message: string) {
    // A newer server can send a type that this version of the app does not have.
    const event = liveEventSchema.safeParse(JSON.parse(message)).data;
    if (event?.type === 'connected') connectionTask.resetBackoff();
    if (event) listener(event.type);
  }

  function closeSocket() {
    if (!currentSocket) return;
    currentSocket.onopen = null;
    currentSocket.onmessage = null;
    currentSocket.onclose = null;
    currentSocket.close();
  }

  // Each synchronization replaces the socket, which a suspended app can lose without a close event.
  scope.addSyncTask(async () => void connectionTask.runTask());
  signal.addEventListener('abort', closeSocket);
}
