import { screen } from '@testing-library/react-native';

import { advanceTime, openDeepLink } from '@/testing/device';
import { buildTranscript } from '@/testing/factories';
import { TRANSCRIPT_PATH_PATTERN } from '@/testing/fakeServer';
import { pressControl, renderApp } from '@/testing/renderApp';

async function renderCatalog() {
  const app = await renderApp();
  await screen.findByText('Ordering at a café');
  return app;
}

async function openLesson() {
  await openDeepLink('siang://lessons/cafe');
  await advanceTime(10);
}

test('a skeleton stands in for a transcript that is loading', async () => {
  const { server } = await renderCatalog();
  server.http.onGet(TRANSCRIPT_PATH_PATTERN).reply(() => new Promise(() => {}));

  await openLesson();

  expect(screen.getByLabelText('Loading the transcript')).toBeOnTheScreen();
});

test('offline, a lesson that is not cached asks for a connection and opens on reconnect', async () => {
  const { connectivity } = (await renderCatalog()).dependencies;
  await connectivity.setOnline(false);
  await openLesson();
  expect(await screen.findByText('Connect to the internet to load this lesson')).toBeOnTheScreen();

  await connectivity.setOnline(true);

  expect(await screen.findByText('Hello, Mali.')).toBeOnTheScreen();
});

test('Retry opens the lesson after a server error', async () => {
  const { server } = await renderCatalog();
  server.http.onGet(TRANSCRIPT_PATH_PATTERN).reply(500);
  await openLesson();
  await screen.findByText('This lesson couldn’t be loaded');
  server.http.onGet(TRANSCRIPT_PATH_PATTERN).reply(200, buildTranscript());

  await pressControl('Retry');

  expect(await screen.findByText('Hello, Mali.')).toBeOnTheScreen();
});

test('a lesson withdrawn since the catalog loaded says so', async () => {
  const { server } = await renderCatalog();
  server.lessons = [];

  await openLesson();

  expect(await screen.findByText(/^This lesson is no longer available/)).toBeOnTheScreen();
});
