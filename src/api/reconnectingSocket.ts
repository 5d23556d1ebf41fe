const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;
/** A connection that closes sooner counts as a failure, so that the backoff keeps growing. */
const STABLE_CONNECTION_MS = 10_000;

interface SocketListeners {
  onOpen: () => void;
  onMessage: () => void;
}

/** From half of the exponential backoff to all of it, so that clients do not reconnect together. */
function getReconnectDelayMs(failureCount: number): number {
  const backoffMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return (backoffMs * (1 + Math.random())) / 2;
}

/** Keeps a WebSocket to `url` connected. Returns the function that closes it permanently. */
export function openReconnectingSocket(url: string, listeners: SocketListeners): () => void {
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    let openedAtMs = Infinity;
    socket = new WebSocket(url);
    socket.onopen = () => {
      openedAtMs = Date.now();
      listeners.onOpen();
    };
    socket.onmessage = listeners.onMessage;
    socket.onclose = () => {
      if (Date.now() - openedAtMs >= STABLE_CONNECTION_MS) failureCount = 0;
      reconnectTimeout = setTimeout(connectSocket, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimeout);
    // React Native on Android ignores close() during the handshake, and the socket still opens.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
