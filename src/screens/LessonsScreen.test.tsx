import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '@/testing/device';
import { buildLesson } from '@/testing/factories';
import { advanceSeconds, renderLesson } from '@/testing/lesson';
import { pressControl, renderApp } from '@/testing/renderApp';
import { restartApp } from '@/testing/restartApp';
import { buildSavedWord } from '@/testing/wordFactories';

const OFFLINE_MESSAGE = 'Connect to the internet to load lessons';
const farmLesson = buildLesson({ id: 'farm', title: 'The farm', level: 'advanced' });
const marketLesson = buildLesson({
  id: 'market',
  title: 'By boat',
  topic: 'Slow vlog',
  durationSec: 245,
  part: 2,
  partCount: 5,
  isPreview: false,
});

async function pullToRefresh() {
  act(() => screen.getByTestId('catalog').props.refreshControl.props.onRefresh());
  await advanceTime(1);
}

test('a locked card gives the title, topic, duration, part and lock', async () => {
  await renderApp({ lessons: [marketLesson] });

  expect(
    await screen.findByLabelText('By boat, Slow vlog, 4 min, Part 2 of 5, Locked'),
  ).toBeOnTheScreen();
});

test('a subscriber sees no lock', async () => {
  await renderApp({ lessons: [marketLesson], isSubscribed: true });

  expect(await screen.findByLabelText('By boat, Slow vlog, 4 min, Part 2 of 5')).toBeOnTheScreen();
});

test('a level chip hides the other levels', async () => {
  await renderApp({ lessons: [marketLesson, farmLesson] });

  await pressControl('Advanced');

  expect(await screen.findByText('The farm')).toBeOnTheScreen();
  expect(screen.queryByText('By boat')).toBeNull();
});

test('a level with no lessons offers all lessons', async () => {
  await renderApp({ lessons: [farmLesson] });
  await pressControl('Intermediate');

  await pressControl('Show all lessons');

  expect(await screen.findByText('The farm')).toBeOnTheScreen();
});

test('pull to refresh reloads the catalog', async () => {
  const { server } = await renderApp();
  server.lessons = [farmLesson];

  await pullToRefresh();

  expect(await screen.findByText('The farm')).toBeOnTheScreen();
});

test('a failed refresh is silent', async () => {
  const { server } = await renderApp({ lessons: [farmLesson] });
  server.http.onGet('/lessons').timeout();

  await pullToRefresh();

  expect(screen.getByText('The farm')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the catalog request has a timeout of 10 s', async () => {
  const { server } = await renderApp();

  expect(server.http.history.get[0]).toMatchObject({ url: '/lessons', timeout: 10_000 });
});

describe('offline with no cache', () => {
  test('the tab asks for a connection', async () => {
    await renderApp({ isOnline: false });

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('Retry loads the catalog even if no reconnect was reported', async () => {
    const { dependencies } = await renderApp({ lessons: [farmLesson], isOnline: false });
    dependencies.connectivity.isOnline = true;

    await pressControl('Retry');

    expect(await screen.findByText('The farm')).toBeOnTheScreen();
  });

  test('a reconnect loads the catalog', async () => {
    const { dependencies } = await renderApp({ lessons: [farmLesson], isOnline: false });

    await dependencies.connectivity.setOnline(true);

    expect(await screen.findByText('The farm')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  async function leaveLessonAtLineFour() {
    const app = await renderLesson({ url: 'siang://lessons/cafe?startMs=13000' });
    await advanceSeconds(2);
    await pressControl('Back');
    return app;
  }

  test('Continue watching names the last line played, also after a restart', async () => {
    const { dependencies } = await leaveLessonAtLineFour();

    await restartApp(dependencies);

    expect(await screen.findByText('Line 4 of 5')).toBeOnTheScreen();
  });

  test('Continue resumes at that line', async () => {
    await leaveLessonAtLineFour();

    await pressControl('Continue');
    await screen.findByTestId('transcript');
    await advanceSeconds(1);

    expect(screen.getByLabelText('Play line 4')).toBeSelected();
  });

  test('a link’s start time takes precedence over the resume point', async () => {
    const { dependencies } = await leaveLessonAtLineFour();

    await restartApp(dependencies, { url: 'siang://lessons/cafe?startMs=5000' });
    await screen.findByTestId('transcript');
    await advanceSeconds(1);

    expect(screen.getByLabelText('Play line 2')).toBeSelected();
  });

  test('a withdrawn lesson is not offered under Continue watching', async () => {
    const { server } = await leaveLessonAtLineFour();
    server.lessons = [farmLesson];

    await pullToRefresh();

    expect(screen.queryByText('Continue watching')).toBeNull();
  });

  test('a lesson played to its end is completed and no longer in progress', async () => {
    await renderLesson({ url: 'siang://lessons/cafe?startMs=17000' });
    await advanceSeconds(5);

    await pressControl('Back');

    expect(screen.getByLabelText(/^Ordering at a café.*Completed/)).toBeOnTheScreen();
    expect(screen.queryByText('Continue watching')).toBeNull();
  });
});

describe('the saved share', () => {
  const words = [buildSavedWord({ thai: 'กาแฟ' }), buildSavedWord({ thai: 'เย็น' })];

  test('appears once the lesson is cached', async () => {
    await renderApp({ words });
    await pressControl(/^Ordering at a café/);
    await screen.findByTestId('transcript');

    await pressControl('Back');

    expect(await screen.findByLabelText(/25% your words/)).toBeOnTheScreen();
  });

  test('is computed at launch without reading a transcript', async () => {
    const { dependencies } = await renderLesson({ words });
    const readText = jest.spyOn(dependencies.files, 'readText');

    await restartApp(dependencies);

    expect(await screen.findByLabelText(/25% your words/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalledWith(expect.stringContaining('transcripts'));
  });
});
