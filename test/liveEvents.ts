import type { EventType } from '@/api/schema';

import type { TestContext } from './createTestContext';

export function getLatestSocket({ services }: TestContext) {
  const socket = services.webSockets.at(-1);
  if (!socket) throw new Error('The app has opened no WebSocket');
  return socket;
}

export function emitLiveEvent(context: TestContext, type: EventType) {
  getLatestSocket(context).emitMessage({ type });
}
