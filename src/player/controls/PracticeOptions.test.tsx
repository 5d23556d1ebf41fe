import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, setAppState } from '@/testing/device';
import { renderLesson } from '@/testing/lesson';
import { PLAYER_STATE_CODES } from '@/testing/playbackHarness';
import { pressControl } from '@/testing/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const FIRST_TURN_MS = 5000;

function isScreenKeptAwake() {
  const activationCount = jest.mocked(activateKeepAwakeAsync).mock.calls.length;
  return activationCount > jest.mocked(deactivateKeepAwake).mock.calls.length;
}

async function renderFirstTurn(settings = {}) {
  const { dependencies } = await renderLesson({
    settings: { practiceMode: 'shadowing', ...settings },
  });
  await advanceTime(FIRST_TURN_MS);
  return dependencies.videoHost.getPlayer();
}

test('shadowing runs a whole lesson with no input after the start', async () => {
  const { dependencies } = await renderLesson();
  await advanceTime(1000);
  const player = dependencies.videoHost.getPlayer();
  const pauseVideo = jest.spyOn(player, 'pauseVideo');
  const seekTo = jest.spyOn(player, 'seekTo');
  await pressControl('More');
  await pressControl('Shadowing');
  await pressControl('3');
  await pressControl('Close');
  await advanceTime(500);
  seekTo.mockClear();

  await advanceTime(130_000);

  expect(pauseVideo).toHaveBeenCalledTimes(15);
  const seekTimesSec = seekTo.mock.calls.map(([seconds]) => seconds);
  expect(seekTimesSec).toEqual([1, 1, 5, 5, 9, 9, 13, 13, 17, 17]);
  expect(player.getPlayerState()).toBe(PLAYER_STATE_CODES.ended);
});

test('"Your turn" shows the repeat count and counts down', async () => {
  await renderFirstTurn();

  await advanceTime(1000);

  expect(screen.getByText('Your turn')).toBeOnTheScreen();
  expect(screen.getByText('Repeat 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: '3 seconds left' })).toBeOnTheScreen();
});

test('screen readers announce "Your turn"', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await renderFirstTurn();

  expect(announce).toHaveBeenLastCalledWith('Your turn');
});

test('the screen stays awake during the turn, although the video is paused', async () => {
  await renderFirstTurn();

  expect(isScreenKeptAwake()).toBe(true);
});

test('the screen may sleep once shadowing has finished', async () => {
  await renderFirstTurn({ shadowingRepeatCount: 1 });

  await advanceTime(45_000);

  expect(isScreenKeptAwake()).toBe(false);
});

test('shadowing stops in the background', async () => {
  const player = await renderFirstTurn();

  await setAppState('background');
  await advanceTime(30_000);

  expect(player.getCurrentTime()).toBeCloseTo(4.25, 1);
  expect(screen.getByText('Shadowing paused')).toBeOnTheScreen();
});

test('Focus keeps the English hidden and does not interrupt the turn', async () => {
  await renderFirstTurn();

  await pressControl('Focus');

  expect(screen.queryByText('Hello, Mali.')).toBeNull();
  expect(screen.getByText('Your turn')).toBeOnTheScreen();
});

test('"Pause after each line" stops the video after the current line', async () => {
  const { dependencies } = await renderLesson();
  await pressControl('More');

  await pressControl('Pause after each line');
  await advanceTime(10_000);

  expect(dependencies.videoHost.getPlayer().getCurrentTime()).toBeCloseTo(4.25, 1);
});

test('switching on "Pause after each line" switches shadowing off', async () => {
  await renderFirstTurn();
  await pressControl('More');

  await pressControl('Pause after each line');

  expect(screen.getByLabelText('Shadowing')).not.toBeChecked();
});
