import { screen } from '@testing-library/react-native';

import { advanceTime, returnToForeground, setAppState } from '@/testing/device';
import { buildLesson } from '@/testing/factories';
import { FakeSocket, getLatestSocket } from '@/testing/FakeSocket';
import { renderApp } from '@/testing/renderApp';

const farmLesson = buildLesson({ id: 'farm', title: 'The farm' });

function sendChangeMessage() {
  getLatestSocket().onmessage!({ data: '{"type":"catalogChanged"}' });
}

test('the socket uses the API’s host over TLS', async () => {
  await renderApp();

  expect(getLatestSocket().url).toBe('wss://api.example.com/ws/catalog');
});

test('a change message shows a newly published lesson', async () => {
  const { server } = await renderApp();
  server.lessons = [farmLesson];

  sendChangeMessage();
  await advanceTime(1000);

  expect(await screen.findByText('The farm')).toBeOnTheScreen();
});

test('a burst of change messages causes one request', async () => {
  const { server } = await renderApp();
  server.http.resetHistory();

  for (let index = 0; index < 50; index++) sendChangeMessage();
  await advanceTime(1000);

  expect(server.http.history.get).toHaveLength(1);
});

test('a reconnect catches up on a change made while the socket was closed', async () => {
  const { server } = await renderApp();
  getLatestSocket().close();
  server.lessons = [farmLesson];
  await advanceTime(1000);

  getLatestSocket().onopen!();
  await advanceTime(1000);

  expect(await screen.findByText('The farm')).toBeOnTheScreen();
});

test('no socket is open in the background', async () => {
  await renderApp();

  await setAppState('background');
  await advanceTime(120_000);

  expect(FakeSocket.instances).toMatchObject([{ isClosed: true }]);
});

test('no socket is open while offline', async () => {
  const { dependencies } = await renderApp();

  await dependencies.connectivity.setOnline(false);
  await advanceTime(120_000);

  expect(FakeSocket.instances).toMatchObject([{ isClosed: true }]);
});

test('a return to the foreground opens a new socket', async () => {
  await renderApp();

  await returnToForeground();

  expect(FakeSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});
