/** Replaces the global WebSocket. It stays in its handshake until a test calls one of its handlers. */
export class FakeSocket {
  /** Every socket of the current test, oldest first. */
  static instances: FakeSocket[] = [];

  readonly url: string;
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeSocket.instances.push(this);
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }
}

export function getLatestSocket(): FakeSocket {
  return FakeSocket.instances.at(-1)!;
}

export function installFakeSocket(): void {
  FakeSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
}
