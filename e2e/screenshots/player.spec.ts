import type { Page } from '@playwright/test';

import {
  captureScreen,
  type DeviceName,
  emulateDevice,
  stopTimers,
} from '../support/captureScreen';
import { expect, setSwitch, test } from '../support/fixtures';
import { findLesson, FREE_LESSON_TITLE, openLesson } from '../support/lesson';

// Narrow sizes come first: after an unfolded size they would get the folded layout.
const DEVICE_NAMES: DeviceName[] = [
  'small',
  'phone',
  'phoneLandscape',
  'splitScreen',
  'folded',
  'iphoneFolded',
  'unfolded',
  'unfoldedLandscape',
];

test.use({ isMobile: true });

async function captureState(page: Page, name: string, text: string) {
  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await captureScreen(page, `player-${name}`, DEVICE_NAMES);
}

async function captureTransientState(page: Page, name: string, text: string) {
  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await stopTimers(page);
  await captureState(page, name, text);
}

test.describe('a player that never loads', () => {
  test.use({ switches: { playerFault: 'load timeout' } });

  test('loading', async ({ page }) => {
    await openLesson(page);
    await captureTransientState(page, 'loading', 'Loading video…');
  });

  test('load timeout', async ({ page }) => {
    await openLesson(page);
    await captureState(page, 'load-timeout', 'The video didn’t load');
  });
});

test.describe('an unavailable video', () => {
  test.use({ switches: { playerFault: 'unavailable' } });

  test('message', async ({ page }) => {
    await openLesson(page);
    await captureState(page, 'unavailable', 'This video is unavailable');
  });

  test('listening finished', async ({ page }) => {
    const { durationSec } = await findLesson(page);
    await openLesson(page, FREE_LESSON_TITLE, durationSec * 1000);
    await page.getByLabel('Listen without video').click();
    await captureState(page, 'listening-finished', 'That was the last line');
  });
});

test('blocked autoplay, with Loop and Slow on', async ({ page }) => {
  await openLesson(page);
  await setSwitch(page, 'playerFault', 'blocked autoplay');
  await page.getByLabel('Play', { exact: true }).click();
  await page.getByLabel('Loop line').click();
  await page.getByLabel('Slow, speed').click();
  await captureState(page, 'blocked-autoplay', 'Tap the video to start');
});

test.describe('shadowing', () => {
  test.beforeEach(async ({ page }) => {
    await openLesson(page);
    await page.getByLabel('More', { exact: true }).click();
    await page.getByLabel('Shadowing').click();
  });

  test('options', async ({ page }) => {
    await captureState(page, 'practice-options', 'Repeats');
  });

  test('turn', async ({ page }) => {
    await page.getByLabel('Close', { exact: true }).click();
    await captureTransientState(page, 'your-turn', 'Your turn');
    await emulateDevice(page, 'unfoldedLandscape');
    await page.getByRole('switch', { name: 'Tabletop' }).click();
    await captureScreen(page, 'player-your-turn-tabletop', ['unfoldedLandscape']);
  });
});

test.describe('offline', () => {
  test.beforeEach(async ({ page }) => {
    await openLesson(page);
    await setSwitch(page, 'network', 'offline');
  });

  test('message', async ({ page }) => {
    await captureState(page, 'offline', 'Video needs an internet connection');
  });

  test('listening', async ({ page }) => {
    await page.getByLabel('Listen without video').click();
    await captureTransientState(page, 'listening', 'Listening without video');
  });

  test('no Thai voice', async ({ page }) => {
    await setSwitch(page, 'thaiVoice', 'missing');
    await page.getByLabel('Listen without video').click();
    await captureState(page, 'no-voice', 'Listening needs a Thai voice');
  });
});
