import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { advanceTime } from '@/testing/device';
import { buildLesson, TEST_NOW } from '@/testing/factories';
import { renderLesson } from '@/testing/lesson';
import { pressControl, renderApp } from '@/testing/renderApp';

const THAI_LINES = ['สวัสดีมะลิ', 'ขอกาแฟเย็น', 'หวานไหม', 'ขอน้ำแข็ง', 'ขอบคุณ'];

/** Caches a paid lesson as a subscriber, then launches the app offline at that lesson. */
async function relaunchOffline(elapsedHours: number) {
  const lessons = [buildLesson({ isPreview: false })];
  const { dependencies } = await renderLesson({ lessons, isSubscribed: true });
  screen.unmount();
  jest.setSystemTime(addHours(TEST_NOW, elapsedHours));
  const speakThai = jest.spyOn(dependencies.speech, 'speakThai');
  await renderApp({ url: 'siang://lessons/cafe', isOnline: false, dependencies });
  return { getSpokenTexts: () => speakThai.mock.calls.map(([text]) => text) };
}

test('a cached lesson can be listened to offline', async () => {
  const { getSpokenTexts } = await relaunchOffline(1);

  await pressControl('Listen without video');
  await advanceTime(10_000);

  expect(getSpokenTexts()).toEqual(THAI_LINES);
  expect(screen.getByText('That was the last line')).toBeOnTheScreen();
});

test('a cached lesson can be shadowed offline', async () => {
  const { getSpokenTexts } = await relaunchOffline(1);
  await pressControl('More');
  await pressControl('Shadowing');
  await pressControl('Close');

  await pressControl('Listen without video');
  await advanceTime(2000);
  expect(screen.getByText('Your turn')).toBeOnTheScreen();
  await advanceTime(60_000);

  expect(getSpokenTexts()).toEqual(THAI_LINES.flatMap((thai) => [thai, thai]));
});

test('a cached lesson that has become locked cannot be listened to offline', async () => {
  await relaunchOffline(73);

  expect(await screen.findByText(/confirm your subscription/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Listen without video')).toBeNull();
});
