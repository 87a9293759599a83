import type { WebSocketConnection } from '@/services/types';

export class FakeWebSocket implements WebSocketConnection {
  readonly url: string;
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: ((event: Event) => void) | null = null;
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;

  constructor(url: string) {
    this.url = url;
  }

  send(data: unknown) {
    this.sentMessages.push(JSON.parse(String(data)));
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code } as CloseEvent);
  }

  emitOpen() {
    this.onopen?.({} as Event);
  }

  emitMessage(message: unknown) {
    this.onmessage?.({ data: JSON.stringify(message) } as MessageEvent);
  }
}
