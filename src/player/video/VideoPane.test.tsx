import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, setAppState } from '@/testing/device';
import { buildTranscript } from '@/testing/factories';
import { createFakeVideoDependencies } from '@/testing/fakeVideoHost';
import { renderLesson } from '@/testing/lesson';
import { PLAYER_STATE_CODES } from '@/testing/playbackHarness';
import { pressControl } from '@/testing/renderApp';

import type { PlayerFault } from '../../../dev/fakes/player/fakeIframeApi';

const OFFLINE_MESSAGE = 'Video needs an internet connection';
const LOAD_FAILED_MESSAGE = 'The video didn’t load';

/** Returns one second after opening the lesson at 0:10. */
async function renderVideo(fault?: PlayerFault) {
  const { dependencies } = await renderLesson({
    url: 'siang://lessons/cafe?startMs=10000',
    dependencies: createFakeVideoDependencies(fault),
  });
  await advanceTime(1000);
  return dependencies;
}

function withinPane() {
  return within(screen.getByTestId('video-pane'));
}

test('acceptance 10: in airplane mode the video area explains and the transcript scrolls', async () => {
  const { dependencies } = await renderLesson({ transcripts: [buildTranscript(undefined, 40)] });
  expect(screen.queryByTestId('line-40')).toBeNull();

  await dependencies.connectivity.setOnline(false);
  fireEvent.scroll(screen.getByTestId('line-1'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 3100 },
      contentSize: { width: 390, height: 4000 },
      layoutMeasurement: { width: 390, height: 900 },
    },
  });

  expect(withinPane().getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(await screen.findByTestId('line-40')).toBeOnTheScreen();
});

test('a reconnect cues the video where it stopped', async () => {
  const { connectivity, videoHost } = await renderVideo();
  const timeBeforeSec = videoHost.getPlayer().getCurrentTime();
  await connectivity.setOnline(false);

  await connectivity.setOnline(true);
  await advanceTime(1000);

  expect(videoHost.loadCount).toBe(2);
  expect(videoHost.getPlayer().getPlayerState()).toBe(PLAYER_STATE_CODES.cued);
  expect(videoHost.getPlayer().getCurrentTime()).toBeCloseTo(timeBeforeSec, 0);
});

test('a loading state shows until the player is ready', async () => {
  await renderVideo('load timeout');

  expect(withinPane().getByLabelText('Loading video')).toBeOnTheScreen();
  expect(screen.getByLabelText('Play')).toBeDisabled();
});

test('a ready player is alone in a pane of at least 200×200', async () => {
  await renderVideo();

  expect(screen.getByTestId('video-pane')).toHaveStyle({ minWidth: 200, minHeight: 200 });
  expect(withinPane().getByTestId('player-web-view')).toBeVisible();
  expect(withinPane().queryByText(/./)).toBeNull();
});

test('an unavailable video is replaced by a message, and the transcript stays', async () => {
  await renderVideo('unavailable');

  expect(withinPane().getByText('This video is unavailable')).toBeOnTheScreen();
  expect(screen.queryByTestId('player-web-view')).toBeNull();
  expect(screen.getByText('Would you like it sweet?')).toBeOnTheScreen();
});

test('a player that is not ready after 15 seconds times out', async () => {
  await renderVideo('load timeout');

  await advanceTime(14_000);

  expect(withinPane().getByText(LOAD_FAILED_MESSAGE)).toBeOnTheScreen();
});

test('time in the background does not count toward the load timeout', async () => {
  await renderVideo('load timeout');

  await setAppState('background');
  await advanceTime(60_000);

  expect(screen.queryByText(LOAD_FAILED_MESSAGE)).toBeNull();
});

test('Retry after a load timeout plays the video', async () => {
  const { videoHost } = await renderVideo('load timeout');
  await advanceTime(15_000);
  videoHost.fault = 'none';

  await pressControl('Retry');
  await advanceTime(1000);

  expect(videoHost.getPlayer().getPlayerState()).toBe(PLAYER_STATE_CODES.playing);
});

test('blocked autoplay shows a hint outside the player and does not count as playing', async () => {
  await renderVideo('blocked autoplay');

  expect(screen.getByText('Tap the video to start')).toBeOnTheScreen();
  expect(withinPane().queryByText(/./)).toBeNull();
  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
});

test('after blocked autoplay, a tap inside the player starts at the lesson’s position', async () => {
  const { videoHost } = await renderVideo('blocked autoplay');

  videoHost.getPlayer().tapVideo();
  await advanceTime(1200);

  expect(videoHost.getPlayer().getCurrentTime()).toBeCloseTo(11, 1);
  expect(screen.queryByText('Tap the video to start')).toBeNull();
});
