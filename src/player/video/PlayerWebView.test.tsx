import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime, openDeepLink, setAppState } from '@/testing/device';
import { renderLesson } from '@/testing/lesson';
import { PLAYER_STATE_CODES } from '@/testing/playbackHarness';
import { pressControl } from '@/testing/renderApp';

const WATCH_URL = 'https://video.example.com/watch';

async function renderPlayingLesson(options?: Parameters<typeof renderLesson>[0]) {
  const { dependencies } = await renderLesson(options);
  await advanceTime(3000);
  return dependencies.videoHost;
}

function getWebView() {
  return screen.getByTestId('player-web-view');
}

test('the page has the application ID as its base URL, which becomes the Referer', async () => {
  await renderLesson();

  expect(getWebView().props.source.baseUrl).toBe('https://app.siang');
});

test('the WebView plays inline without a gesture, and neither scrolls nor floats', async () => {
  await renderLesson();

  expect(getWebView().props).toMatchObject({
    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: false,
    allowsPictureInPictureMediaPlayback: false,
    scrollEnabled: false,
  });
});

describe('links', () => {
  const openURL = jest.mocked(Linking.openURL);

  beforeEach(async () => {
    openURL.mockReset().mockResolvedValue(undefined);
    await renderLesson();
  });

  test('every URL reaches the app’s own handler', () => {
    expect(getWebView().props.originWhitelist).toEqual(['*']);
  });

  test('a link to a new window opens outside the app', () => {
    fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: WATCH_URL } });

    expect(openURL.mock.calls).toEqual([[WATCH_URL]]);
  });

  test.each([
    ['the page itself loads', 'https://app.siang/', true, true, []],
    ['the player’s own frame loads', 'https://video.example.com/embed', false, true, []],
    ['a link that would replace the page opens outside', WATCH_URL, true, false, [[WATCH_URL]]],
    ['a link without isTopFrame opens outside', WATCH_URL, undefined, false, [[WATCH_URL]]],
    ['a link that is not a web address is dropped', 'sms:123', true, false, []],
  ])('%s', (_description, url, isTopFrame, expectedResult, expectedCalls) => {
    const shouldLoad = getWebView().props.onShouldStartLoadWithRequest({ url, isTopFrame });

    expect(shouldLoad).toBe(expectedResult);
    expect(openURL.mock.calls).toEqual(expectedCalls);
  });
});

test('a looping video pauses in the background and stays paused on return', async () => {
  const videoHost = await renderPlayingLesson();
  await pressControl('Loop line');

  await setAppState('background');
  await advanceTime(10_000);
  await setAppState('active');
  await advanceTime(1000);

  expect(videoHost.getPlayer().getPlayerState()).toBe(PLAYER_STATE_CODES.paused);
});

test('the video pauses under another screen', async () => {
  const videoHost = await renderPlayingLesson();

  await openDeepLink('siang://vocab/กาแฟ');
  await advanceTime(1000);

  expect(videoHost.getPlayer().getPlayerState()).toBe(PLAYER_STATE_CODES.paused);
});

describe.each(['contentProcessDidTerminate', 'renderProcessGone'])('after %s', (eventName) => {
  test('a new page is cued at the last time', async () => {
    const videoHost = await renderPlayingLesson();
    const timeBeforeSec = videoHost.getPlayer().getCurrentTime();

    fireEvent(getWebView(), eventName);
    await advanceTime(1000);

    expect(videoHost.loadCount).toBe(2);
    expect(videoHost.getPlayer().getPlayerState()).toBe(PLAYER_STATE_CODES.cued);
    expect(videoHost.getPlayer().getCurrentTime()).toBeCloseTo(timeBeforeSec, 0);
  });

  test('the video plays at the same rate', async () => {
    const videoHost = await renderPlayingLesson({ settings: { playbackRate: 0.5 } });
    fireEvent(getWebView(), eventName);
    await advanceTime(1000);

    await pressControl('Play');
    await advanceTime(1000);

    expect(videoHost.getPlayer().getPlaybackRate()).toBe(0.5);
  });
});
