import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import {
  addOrientationChangeListener,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { advanceTime, openDeepLink, setWindowSize } from '@/testing/device';
import { pressWord, renderLesson } from '@/testing/lesson';
import { pressControl, renderApp } from '@/testing/renderApp';
import { restartApp } from '@/testing/restartApp';

const PHONE = { width: 390, height: 844 };
const FOLDED = { width: 344, height: 882 };
const UNFOLDED_PORTRAIT = { width: 690, height: 830 };
const UNFOLDED_LANDSCAPE = { width: 830, height: 690 };

const wakeLockTags = new Set<string>();

jest.mock('expo-keep-awake');
jest.mocked(useKeepAwake).mockImplementation(function useFakeKeepAwake(tag = '') {
  useEffect(() => {
    wakeLockTags.add(tag);
    return () => void wakeLockTags.delete(tag);
  }, [tag]);
});

function getLayout() {
  return screen.getByTestId(/-layout$/).props.testID.replace('-layout', '');
}

test('acceptance 11: tabletop has the video above large controls and stays awake', async () => {
  setWindowSize(UNFOLDED_PORTRAIT);
  await renderLesson();

  await advanceTime(5 * 60_000);

  expect(screen.getByTestId('video-region')).toHaveStyle({ top: 0, width: 690, height: 415 });
  const lowerHalf = screen.getByTestId('study-region');
  expect(lowerHalf).toHaveStyle({ top: 471 });
  for (const label of ['Replay line', /^Slow/, 'Loop line']) {
    const button = screen.getByLabelText(label);
    const { minWidth, minHeight } = StyleSheet.flatten(button.props.style);
    expect(lowerHalf).toContainElement(button);
    expect(Math.min(minWidth, minHeight)).toBeGreaterThanOrEqual(64);
  }
  expect([...wakeLockTags]).toEqual(['tabletop']);
});

test('the Tabletop toggle puts the video on the upper half of a landscape window', async () => {
  setWindowSize(UNFOLDED_LANDSCAPE);
  await renderLesson();

  await pressControl('Tabletop');

  expect(screen.getByTestId('video-region')).toHaveStyle({ top: 0, width: 830, height: 345 });
});

test('leaving the tabletop layout releases the wake lock', async () => {
  setWindowSize(UNFOLDED_PORTRAIT);
  await renderLesson();

  await pressControl('Tabletop');

  expect([...wakeLockTags]).toEqual([]);
});

test('a screen pushed over the tabletop layout releases the wake lock', async () => {
  setWindowSize(UNFOLDED_PORTRAIT);
  await renderLesson();
  await pressWord(2, 'เย็น');

  await pressControl('yen, mid tone');

  expect([...wakeLockTags]).toEqual([]);
});

test('layout changes keep the player, the line, the loop and the selection', async () => {
  const { dependencies } = await renderLesson();
  await advanceTime(1000);
  await pressControl('Play line 3');
  await pressControl('Loop line');
  await pressControl('Select');
  await pressWord(2, 'กาแฟ');

  for (const size of [UNFOLDED_PORTRAIT, UNFOLDED_LANDSCAPE, FOLDED]) {
    setWindowSize(size);
    await advanceTime(500);
  }

  expect(dependencies.videoHost.loadCount).toBe(1);
  expect(screen.getByLabelText('Play line 3')).toBeSelected();
  expect(screen.getByLabelText('Loop line')).toBeChecked();
  expect(screen.getByLabelText('กาแฟ')).toBeSelected();
});

test('the orientation that the device reports selects the layout', async () => {
  setWindowSize({ width: 841, height: 701 });
  await renderLesson();
  const [handleChange] = jest.mocked(addOrientationChangeListener).mock.lastCall!;

  const orientationInfo = { orientation: Orientation.PORTRAIT_UP };
  act(() => handleChange({ orientationInfo, orientationLock: OrientationLock.DEFAULT }));

  expect(getLayout()).toBe('tabletop');
});

test('a device that was unfolded outside a lesson opens one in the folded layout', async () => {
  await renderApp();
  setWindowSize(UNFOLDED_PORTRAIT);
  setWindowSize(PHONE);

  await openDeepLink('siang://lessons/cafe');

  await screen.findByTestId('transcript');
  expect(getLayout()).toBe('folded');
});

test('a layout chosen in More is remembered after a restart', async () => {
  const { dependencies } = await renderLesson();
  await pressControl('More');
  await pressControl('Folded');

  await restartApp(dependencies, { url: 'siang://lessons/cafe' });

  expect(await screen.findByTestId('folded-layout')).toBeOnTheScreen();
});

test('an override applies only to its own window class and orientation', async () => {
  setWindowSize(UNFOLDED_PORTRAIT);
  await renderLesson();
  await pressControl('Tabletop');

  const layouts = [UNFOLDED_LANDSCAPE, FOLDED, UNFOLDED_PORTRAIT].map((size) => {
    setWindowSize(size);
    return getLayout();
  });

  expect(layouts).toEqual(['sideBySide', 'folded', 'portrait']);
});

test.each(['Got it', 'Tabletop'])('"%s" dismisses the Tabletop hint', async (label) => {
  setWindowSize(UNFOLDED_LANDSCAPE);
  await renderLesson();
  expect(screen.getByText(/^Propped on a table\?/)).toBeOnTheScreen();

  await pressControl(label);

  expect(screen.queryByLabelText('Got it')).not.toBeOnTheScreen();
});

test('a phone has no Tabletop toggle in its header', async () => {
  await renderLesson();

  expect(screen.queryByLabelText('Tabletop')).not.toBeOnTheScreen();
});
