import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from '@/testing/device';
import { createFakeVideoDependencies } from '@/testing/fakeVideoHost';
import { renderLesson } from '@/testing/lesson';
import { PLAYER_STATE_CODES } from '@/testing/playbackHarness';
import { pressControl } from '@/testing/renderApp';

/** Returns the player, which is in line 2 (5–8 s). */
async function renderPlayer(dependencies = createFakeVideoDependencies()) {
  await renderLesson({ dependencies });
  await advanceTime(6500);
  return dependencies.videoHost.getPlayer();
}

test('acceptance 9: with line 4 selected, Loop returns playback to its start', async () => {
  const player = await renderPlayer();
  const seekButton = within(screen.getByTestId('line-4')).getByLabelText(/^Play line/);
  fireEvent.press(seekButton);
  await pressControl('Loop line');
  await advanceTime(3000);
  expect(player.getCurrentTime()).toBeGreaterThan(15.5);

  await advanceTime(400);

  expect(player.getCurrentTime()).toBe(13);
  expect(seekButton).toBeSelected();
});

test('Pause pauses the video and becomes Play', async () => {
  const player = await renderPlayer();

  await pressControl('Pause');
  await advanceTime(100);

  expect(player.getPlayerState()).toBe(PLAYER_STATE_CODES.paused);
  expect(screen.getByLabelText('Play')).toBeEnabled();
});

test.each([
  ['Previous line', 1],
  ['Replay line', 5],
  ['Next line', 9],
])('%s seeks to %i s', async (label, expectedTimeSec) => {
  const player = await renderPlayer();

  await pressControl(label);
  await advanceTime(100);

  expect(player.getCurrentTime()).toBe(expectedTimeSec);
});

test('Slow cycles through 0.75×, 0.5× and 1×', async () => {
  const player = await renderPlayer();
  const rates = [];

  for (const currentRate of ['1×', '0.75×', '0.5×']) {
    await pressControl(`Slow, speed ${currentRate}`);
    await advanceTime(100);
    rates.push(player.getPlaybackRate());
  }

  expect(rates).toEqual([0.75, 0.5, 1]);
});

test('the speed is remembered after a restart', async () => {
  await renderPlayer();
  await pressControl(/^Slow/);
  await advanceTime(100);
  screen.unmount();

  const player = await renderPlayer();

  expect(player.getPlaybackRate()).toBe(0.75);
});

test('a rejected rate falls back to 1× with a toast', async () => {
  await renderPlayer(createFakeVideoDependencies('rejected rate'));

  await pressControl(/^Slow/);
  await advanceTime(2000);

  expect(screen.getByText('This video can’t be slowed down. Playing at 1×.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Slow, speed 1×')).toBeOnTheScreen();
});
