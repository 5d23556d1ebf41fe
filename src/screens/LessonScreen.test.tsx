import { screen } from '@testing-library/react-native';

import { advanceTime, openDeepLink, returnToForeground } from '@/testing/device';
import { buildLesson } from '@/testing/factories';
import { renderLesson } from '@/testing/lesson';
import { pressControl, renderApp } from '@/testing/renderApp';
import { restartApp } from '@/testing/restartApp';
import { buildSavedWord } from '@/testing/wordFactories';

import type { BillingSwitches } from '../../dev/fakes/fakeBilling';

const LESSON_URL = 'siang://lessons/cafe';
const CONFIRM_MESSAGE = 'Connect to the internet to confirm your subscription';
const lessons = [buildLesson({ isPreview: false })];

/** Caches the lesson and an entitlement checked at 2027-01-09 08:00, then reopens it at `now`. */
async function reopenAsSubscriber(now: string, { isOnline }: { isOnline: boolean }) {
  const { dependencies } = await renderLesson({ lessons, isSubscribed: true });
  jest.setSystemTime(new Date(now));
  return restartApp(dependencies, { lessons, isOnline, url: LESSON_URL });
}

describe('access', () => {
  test('a free preview opens without a subscription', async () => {
    await renderApp({ lessons: [buildLesson({ isPreview: true })], url: LESSON_URL });

    expect(await screen.findByTestId('transcript')).toBeOnTheScreen();
  });

  test('a deep link to a locked lesson shows the Paywall', async () => {
    await renderApp({ lessons, url: LESSON_URL });

    expect(await screen.findByText('$59.99 / year')).toBeOnTheScreen();
    expect(screen.queryByTestId('transcript')).toBeNull();
  });

  test('a deep link that arrives during a free preview is checked too', async () => {
    await renderLesson({
      lessons: [buildLesson(), buildLesson({ id: 'market', isPreview: false })],
    });

    await openDeepLink('siang://lessons/market');

    expect(await screen.findByText('$59.99 / year')).toBeOnTheScreen();
  });

  test('"Open in lesson" shows the Paywall for a locked lesson', async () => {
    const word = buildSavedWord({ sourceLessonId: 'cafe' });
    await renderApp({
      lessons,
      words: [word],
      url: `siang://vocab/${encodeURIComponent(word.lemmaId)}`,
    });

    await pressControl('Open in lesson');

    expect(await screen.findByText('$59.99 / year')).toBeOnTheScreen();
  });

  test('offline just under 72 hours after the check, the lesson opens', async () => {
    await reopenAsSubscriber('2027-01-12T07:59:00Z', { isOnline: false });

    expect(await screen.findByTestId('transcript')).toBeOnTheScreen();
  });

  test('offline just over 72 hours after the check, the lesson asks for a connection', async () => {
    await reopenAsSubscriber('2027-01-12T08:01:00Z', { isOnline: false });

    expect(await screen.findByText(CONFIRM_MESSAGE)).toBeOnTheScreen();
  });

  test('offline with the clock set back, the lesson asks for a connection', async () => {
    await reopenAsSubscriber('2027-01-09T07:00:00Z', { isOnline: false });

    expect(await screen.findByText(CONFIRM_MESSAGE)).toBeOnTheScreen();
  });

  test('online with the clock set back, a refresh opens the lesson', async () => {
    await reopenAsSubscriber('2027-01-09T07:00:00Z', { isOnline: true });

    expect(await screen.findByTestId('transcript')).toBeOnTheScreen();
  });
});

describe('back online after more than 72 hours', () => {
  async function reconnectWith(switches: Partial<BillingSwitches>) {
    const { dependencies } = await reopenAsSubscriber('2027-01-13', { isOnline: false });
    Object.assign(dependencies.billing.switches, switches);
    await dependencies.connectivity.setOnline(true);
    await advanceTime(1);
  }

  test('the lesson opens if the refresh confirms the subscription', async () => {
    await reconnectWith({ subscription: 'yearly' });

    expect(await screen.findByTestId('transcript')).toBeOnTheScreen();
  });

  test('the Paywall shows if the subscription has expired', async () => {
    await reconnectWith({ subscription: 'expired' });

    expect(await screen.findByText('$59.99 / year')).toBeOnTheScreen();
  });

  test('the Paywall shows if the refresh fails', async () => {
    await reconnectWith({ billingService: 'unavailable' });

    expect(await screen.findByText(/^Purchases aren’t available/)).toBeOnTheScreen();
  });

  test('the Paywall does not show while the refresh is pending', async () => {
    await reconnectWith({ billingService: 'slow' });

    expect(screen.getByLabelText('Loading lesson')).toBeOnTheScreen();
  });
});

describe('look-up', () => {
  test('a lesson that the server does not list is reported as withdrawn', async () => {
    await renderApp({ url: 'siang://lessons/market' });

    expect(await screen.findByText(/^This lesson is no longer available/)).toBeOnTheScreen();
  });

  test('offline, a lesson that the cached catalog lacks asks for a connection', async () => {
    const { dependencies } = await renderApp();

    await restartApp(dependencies, { isOnline: false, url: 'siang://lessons/market' });

    expect(
      await screen.findByText('Connect to the internet to load this lesson'),
    ).toBeOnTheScreen();
  });

  test('a lesson published since the last refresh opens', async () => {
    const word = buildSavedWord({ sourceLessonId: 'market' });
    const { server } = await renderApp({ words: [word] });
    server.lessons = [buildLesson({ id: 'market' })];

    await pressControl('Vocab');
    await pressControl(new RegExp(`^${word.thai}`));
    await pressControl('Open in lesson');

    expect(await screen.findByTestId('transcript')).toBeOnTheScreen();
  });
});

describe('a lesson that is being played', () => {
  test('continues when the subscription expires', async () => {
    const { dependencies } = await renderLesson({ lessons, isSubscribed: true });
    dependencies.billing.switches.subscription = 'expired';

    await returnToForeground();

    expect(screen.getByTestId('transcript')).toBeOnTheScreen();
    expect(dependencies.videoHost.loadCount).toBe(1);
  });

  test.each([
    ['withdrawn', []],
    ['locked', [buildLesson({ isPreview: false })]],
    [
      'given another video and transcript',
      [buildLesson({ videoId: 'sample-2', transcriptVersion: 2 })],
    ],
  ])('continues when it is %s', async (_description, changedLessons) => {
    const { dependencies, server } = await renderLesson();
    server.lessons = changedLessons;

    await returnToForeground();

    expect(screen.getByTestId('transcript')).toBeOnTheScreen();
    expect(dependencies.videoHost.loadCount).toBe(1);
  });
});
