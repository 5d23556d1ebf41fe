import { FakeSocket, getLatestSocket } from '@/testing/FakeSocket';

import { openReconnectingSocket } from './reconnectingSocket';

function openSocket() {
  return openReconnectingSocket('wss://api.example.com', { onOpen() {}, onMessage() {} });
}

function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  getLatestSocket().close();
  jest.runOnlyPendingTimers();
  return Date.now() - closedAtMs;
}

let random: jest.SpyInstance;
beforeEach(() => {
  random = jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => random.mockRestore());

test('the reconnect delay doubles up to a minute', () => {
  openSocket();

  const delaysMs = Array.from({ length: 8 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('jitter shortens the delay by at most half', () => {
  random.mockReturnValue(0);
  openSocket();

  expect(measureReconnectDelayMs()).toBe(500);
});

test.each([
  ['resets', 10_000, 1000],
  ['does not reset', 100, 2000],
])('the backoff %s after a connection of %d ms', (_description, durationMs, expectedDelayMs) => {
  openSocket();
  measureReconnectDelayMs();

  getLatestSocket().onopen!();
  jest.advanceTimersByTime(durationMs);

  expect(measureReconnectDelayMs()).toBe(expectedDelayMs);
});

test('closing cancels a scheduled reconnect', () => {
  const closeSocket = openSocket();
  getLatestSocket().close();

  closeSocket();
  jest.runOnlyPendingTimers();

  expect(FakeSocket.instances).toHaveLength(1);
});

test('a socket that opens after it was closed, as on Android, is closed again', () => {
  const closeSocket = openSocket();
  const socket = getLatestSocket();
  closeSocket();
  socket.isClosed = false;

  socket.onopen!();

  expect(socket.isClosed).toBe(true);
});
