import { screen } from '@testing-library/react-native';

import { advanceTime, returnToForeground } from '@/testing/device';
import { buildLesson, buildTranscript } from '@/testing/factories';
import { createFakeDependencies } from '@/testing/fakeDependencies';
import { TRANSCRIPT_PATH_PATTERN } from '@/testing/fakeServer';
import { renderLesson } from '@/testing/lesson';
import { pressControl, renderApp } from '@/testing/renderApp';
import { restartApp } from '@/testing/restartApp';

const LESSON_URL = 'siang://lessons/cafe';
const LESSON_CARD = /^Ordering at a café/;
const ORIGINAL_LINE = 'Hello, Mali.';
const EDITED_LINE = 'Good morning, Mali.';

const INVALID_REPLIES: [string, number, unknown][] = [
  ['a captive portal’s page', 200, '<html>Log in to Wi-Fi</html>'],
  ['a captive portal’s 404', 404, '<html>Not found</html>'],
  ['truncated JSON', 200, '[{"id":"cafe","tit'],
  ['JSON of another shape', 200, [{ id: 'cafe' }]],
  ['an empty body', 200, ''],
];

/** Caches version 1, then shows the Lessons tab with version 2 published. */
async function publishEditOfCachedLesson() {
  const { dependencies } = await renderLesson();
  const lesson = buildLesson({ transcriptVersion: 2 });
  const transcript = buildTranscript(lesson);
  transcript.lines[0]!.english = EDITED_LINE;
  return restartApp(dependencies, { lessons: [lesson], transcripts: [transcript] });
}

describe('the catalog', () => {
  test('is served offline a year later', async () => {
    const { dependencies } = await renderApp();
    jest.setSystemTime(new Date('2028-01-09'));

    await restartApp(dependencies, { isOnline: false });

    expect(await screen.findByLabelText(LESSON_CARD)).toBeOnTheScreen();
  });

  test.each(INVALID_REPLIES)('is not replaced by %s', async (_description, status, body) => {
    const { dependencies, server } = await renderApp();
    server.http.onGet('/lessons').reply(status, body);
    await returnToForeground();

    await restartApp(dependencies, { isOnline: false });

    expect(await screen.findByLabelText(LESSON_CARD)).toBeOnTheScreen();
  });
});

describe('a transcript', () => {
  test('is served offline after a restart', async () => {
    const { dependencies } = await renderLesson();

    await restartApp(dependencies, { isOnline: false, url: LESSON_URL });

    expect(await screen.findByText(ORIGINAL_LINE)).toBeOnTheScreen();
  });

  test('is not downloaded again while its version is current', async () => {
    const { dependencies } = await renderLesson();

    const { server } = await restartApp(dependencies, { url: LESSON_URL });
    await screen.findByText(ORIGINAL_LINE);

    expect(server.http.history.get.map(({ url }) => url)).toEqual(['/lessons']);
  });

  test('is replaced by a higher transcriptVersion', async () => {
    await publishEditOfCachedLesson();

    await pressControl(LESSON_CARD);

    expect(await screen.findByText(EDITED_LINE)).toBeOnTheScreen();
  });

  test('is served in its old version offline', async () => {
    const { dependencies } = await publishEditOfCachedLesson();
    await dependencies.connectivity.setOnline(false);

    await pressControl(LESSON_CARD);

    expect(await screen.findByText(ORIGINAL_LINE)).toBeOnTheScreen();
  });

  test.each(INVALID_REPLIES)('is not replaced by %s', async (_description, status, body) => {
    const { dependencies, server } = await publishEditOfCachedLesson();
    server.http.onGet(TRANSCRIPT_PATH_PATTERN).reply(status, body);
    await pressControl(LESSON_CARD);

    await restartApp(dependencies, { isOnline: false, url: LESSON_URL });

    expect(await screen.findByText(ORIGINAL_LINE)).toBeOnTheScreen();
  });

  test('is not reported as withdrawn after a captive portal’s 404', async () => {
    const { server } = await renderApp();
    server.http.onGet(TRANSCRIPT_PATH_PATTERN).reply(404, '<html>Not found</html>');

    await pressControl(LESSON_CARD);

    expect(await screen.findByLabelText('Retry')).toBeOnTheScreen();
  });

  test('is deleted when its lesson is withdrawn', async () => {
    const { dependencies } = await renderLesson();

    await restartApp(dependencies, { lessons: [] });

    expect([...dependencies.files.textByPath.keys()]).toEqual(['catalog/v1/lessons.json']);
  });
});

describe('a slow download of a higher transcriptVersion', () => {
  async function openDuringSlowDownload() {
    const { server } = await publishEditOfCachedLesson();
    server.http
      .onGet(TRANSCRIPT_PATH_PATTERN)
      .withDelayInMs(8000)
      .reply(200, server.transcripts[0]);
    await pressControl(LESSON_CARD);
  }

  test('does not hold back the cached transcript', async () => {
    await openDuringSlowDownload();

    await advanceTime(1500);

    expect(await screen.findByText(ORIGINAL_LINE)).toBeOnTheScreen();
  });

  test('is used at the next opening', async () => {
    await openDuringSlowDownload();
    await advanceTime(8000);

    await pressControl('Back');
    await pressControl(LESSON_CARD);

    expect(await screen.findByText(EDITED_LINE)).toBeOnTheScreen();
  });
});

test('corrupt cache files are downloaded again', async () => {
  const { dependencies } = await renderLesson();
  const { textByPath } = dependencies.files;
  textByPath.forEach((text, path) => textByPath.set(path, text.slice(0, 20)));

  await restartApp(dependencies, { url: LESSON_URL });

  expect(await screen.findByText(ORIGINAL_LINE)).toBeOnTheScreen();
});

test('a lesson opens when the disk is full', async () => {
  const { files } = createFakeDependencies();
  files.writeText = () => Promise.reject(new Error('ENOSPC'));

  await renderApp({ dependencies: { files }, url: LESSON_URL });

  expect(await screen.findByText(ORIGINAL_LINE)).toBeOnTheScreen();
});
