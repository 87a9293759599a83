import { z } from 'zod';

import { eventTypeValues, type EventType, type LiveEvent } from '@/api/schema';
import type { WebSocketConnection } from '@/services/types';

import type { AccountScope } from './accountScope';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

const liveEventSchema = z.object({ type: z.enum(eventTypeValues) }) satisfies z.ZodType<LiveEvent>;

/**
 * Keeps a member's WebSocket open until the account closes, and reconnects with backoff.
 *
 * Each synchronization also replaces the socket, because a suspended app or a changed network can
 * leave one that is dead without having closed.
 */
export function subscribeToLiveEvents(scope: AccountScope, listener: (type: EventType) => void) {
  if (scope.userId === null) return;
  const { services, signal, tokenManager } = scope;
  const connectTask = scope.addSyncTask(openSocket);
  let socket: WebSocketConnection | null = null;
  let rejectedToken: string | null = null;

  async function openSocket() {
    if (tokenManager.getTokens()?.accessToken === rejectedToken) await tokenManager.refreshTokens();
    const accessToken = tokenManager.getTokens()?.accessToken;
    if (!accessToken || signal.aborted) return;

    closeSocket();
    socket = services.createWebSocket(`${services.apiBaseUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket?.send(JSON.stringify({ accessToken }));
    socket.onmessage = ({ data }) => handleMessage(data);
    socket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) rejectedToken = accessToken;
      connectTask.scheduleRetry();
    };
  }

  function handleMessage(message: string) {
    // A newer server can send a type that this version of the app does not have.
    const event = liveEventSchema.safeParse(JSON.parse(message)).data;
    if (event?.type === 'connected') connectTask.resetBackoff();
    if (event) listener(event.type);
  }

  function closeSocket() {
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  signal.addEventListener('abort', closeSocket);
}
