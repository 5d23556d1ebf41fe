import { screen } from '@testing-library/react-native';

import { advanceTime, setAppState } from '@/testing/device';
import { createFakeVideoDependencies } from '@/testing/fakeVideoHost';
import { renderLesson } from '@/testing/lesson';
import { pressControl } from '@/testing/renderApp';

async function renderOfflineLesson(options?: Parameters<typeof renderLesson>[0]) {
  const { dependencies } = await renderLesson(options);
  await dependencies.connectivity.setOnline(false);
  const speakThai = jest.spyOn(dependencies.speech, 'speakThai');
  const getSpokenTexts = () => speakThai.mock.calls.map(([text]) => text);
  return { ...dependencies, speakThai, getSpokenTexts };
}

test('an unavailable video can be listened to', async () => {
  await renderLesson({ dependencies: createFakeVideoDependencies('unavailable') });
  await advanceTime(1000);

  await pressControl('Listen without video');

  expect(screen.getByText('Listening without video')).toBeOnTheScreen();
});

test('without a Thai voice, the pane says how to install one', async () => {
  const { speakThai } = await renderOfflineLesson();
  speakThai.mockResolvedValue('noThaiVoice');

  await pressControl('Listen without video');

  expect(await screen.findByText(/^No Thai voice is installed.*Settings/)).toBeOnTheScreen();
});

test('Try again starts reading once a Thai voice is installed', async () => {
  const { speakThai } = await renderOfflineLesson();
  speakThai.mockResolvedValueOnce('noThaiVoice');
  await pressControl('Listen without video');

  await pressControl('Try again');
  await advanceTime(1000);

  expect(screen.getByText('Listening without video')).toBeOnTheScreen();
});

test('the voice stops in the background', async () => {
  const { getSpokenTexts } = await renderOfflineLesson();
  await pressControl('Listen without video');
  await advanceTime(500);

  await setAppState('background');
  await advanceTime(10_000);

  expect(getSpokenTexts()).toEqual(['สวัสดีมะลิ']);
});

test('Stop listening returns to the offline message', async () => {
  await renderOfflineLesson();
  await pressControl('Listen without video');

  await pressControl('Stop listening');

  expect(screen.getByText('Video needs an internet connection')).toBeOnTheScreen();
});

test('after a reconnect, Back to video continues from the line being read', async () => {
  const { connectivity, videoHost } = await renderOfflineLesson();
  await pressControl('Listen without video');
  await advanceTime(2000);
  await connectivity.setOnline(true);

  await pressControl('Back to video');
  const seekTo = jest.spyOn(videoHost.getPlayer(), 'seekTo');
  await advanceTime(1000);

  expect(seekTo.mock.calls).toEqual([[5, true]]);
});
