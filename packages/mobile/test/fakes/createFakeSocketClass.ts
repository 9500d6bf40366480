export interface FakeSocket {
  sentMessages: string[];
  receive: (data: string) => void;
}

type Listener = (event: Event) => void;

/** Returns a WebSocket class whose instances open at once and are in `openSockets` until closed. */
export function createFakeSocketClass(openSockets: Set<FakeSocket>): typeof WebSocket {
  class Socket implements FakeSocket {
    readyState = 0;
    sentMessages: string[] = [];
    private listeners = new Map<string, Listener>();

    constructor() {
      queueMicrotask(() => {
        if (this.readyState !== 0) return;
        this.readyState = 1;
        openSockets.add(this);
        this.listeners.get('open')?.(new Event('open'));
      });
    }

    addEventListener(type: string, listener: Listener): void {
      this.listeners.set(type, listener);
    }

    removeEventListener(type: string): void {
      this.listeners.delete(type);
    }

    send(data: string): void {
      this.sentMessages.push(data);
    }

    receive(data: string): void {
      this.listeners.get('message')?.(Object.assign(new Event('message'), { data }));
    }

    close(): void {
      this.readyState = 3;
      openSockets.delete(this);
    }
  }
  return Socket as unknown as typeof WebSocket;
}
