import type { Locator, Page } from '@playwright/test';

import type { Lesson, Transcript } from '@/api/types';

import { type DeviceName, emulateDevice } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import {
  expectActiveLine,
  FREE_LESSON_TITLE,
  getLine,
  getWordSheet,
  openLesson,
  tapWord,
} from './support/lesson';

const LINE_2_START_MS = 5480;

// A phone comes first: once a window has been unfolded, a narrow one counts as a cover screen.
const POSTURES: [DeviceName, layout: string][] = [
  ['phone', 'portrait'],
  ['folded', 'folded'],
  ['unfoldedLandscape', 'sideBySide'],
  ['unfolded', 'tabletop'],
  ['iphoneFolded', 'folded'],
  ['phoneLandscape', 'sideBySide'],
  ['splitScreen', 'portrait'],
];

// Playwright reports a portrait orientation only for a mobile device.
test.use({ isMobile: true });

async function getOverlapArea(first: Locator, second: Locator) {
  const boxes = [(await first.boundingBox())!, (await second.boundingBox())!];
  const getOverlap = (start: 'x' | 'y', size: 'width' | 'height') =>
    Math.min(...boxes.map((box) => box[start] + box[size])) -
    Math.max(...boxes.map((box) => box[start]));
  return Math.max(0, getOverlap('x', 'width')) * Math.max(0, getOverlap('y', 'height'));
}

async function changePosture(page: Page, deviceName: DeviceName, layout: string) {
  await emulateDevice(page, deviceName);
  await expect(page.getByTestId(`${layout}-layout`)).toBeVisible();
}

async function loopLine(page: Page, lineNumber: number) {
  await page.getByLabel('Loop line').click();
  await getLine(page, lineNumber).getByLabel('Play line').click();
  await expect(page.getByLabel('Pause', { exact: true })).toBeVisible();
}

test('playback, the loop and the selection continue through all layouts with one player load', async ({
  page,
}) => {
  let playerLoadCount = 0;
  page.on('framenavigated', (frame) => {
    if (frame.url() === 'about:srcdoc') playerLoadCount++;
  });
  await openLesson(page, FREE_LESSON_TITLE, LINE_2_START_MS);
  await loopLine(page, 3);
  await page.getByLabel('Select').click();
  await tapWord(page, 3, 'หวาน');
  await page.getByLabel('Play', { exact: true }).click();

  for (const [deviceName, layout] of POSTURES) {
    await changePosture(page, deviceName, layout);
    await expectActiveLine(page, 3);
    await expect(getLine(page, 3)).toBeInViewport({ ratio: 0.95 });
    await expect(page.getByLabel('Pause', { exact: true })).toBeVisible();
    await expect(page.getByLabel('Save 1 word')).toBeVisible();
  }

  // Line 3 runs from 0:09 to 0:11.
  await expect(page.getByTitle('Video player').contentFrame().getByText('0:10 /')).toBeVisible();
  await page.getByLabel('Cancel').click();
  await expect(page.getByLabel('Loop line')).toBeChecked();
  expect(playerLoadCount).toBe(1);
});

test.describe('with the Word sheet open', () => {
  test.beforeEach(async ({ page }) => {
    await openLesson(page, FREE_LESSON_TITLE, LINE_2_START_MS);
    await tapWord(page, 2, 'กาแฟ');
    await expect(getWordSheet(page).getByLabel('Save')).toBeInViewport({ ratio: 1 });
  });

  test('nothing covers the player and Save is in view in every layout', async ({ page }) => {
    const player = page.getByTitle('Video player');

    for (const [deviceName, layout] of POSTURES) {
      await changePosture(page, deviceName, layout);
      await expect(getWordSheet(page).getByLabel('Save')).toBeInViewport({ ratio: 1 });
      const { width, height } = (await player.boundingBox())!;
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(200);
      expect(await getOverlapArea(player, getWordSheet(page))).toBe(0);
      expect(await getOverlapArea(player, page.getByTestId('sheet-scrim'))).toBe(0);
    }
  });

  test('a downward swipe closes it', async ({ page }) => {
    await getWordSheet(page).hover({ position: { x: 195, y: 6 } });
    await page.mouse.down();
    await page.mouse.move(195, 800, { steps: 10 });
    await page.mouse.up();

    await expect(getWordSheet(page)).toBeHidden();
  });
});

test('after the learner scrolls away, "Current line" returns to the active line', async ({
  page,
}) => {
  await openLesson(page, FREE_LESSON_TITLE, LINE_2_START_MS);
  await loopLine(page, 2);
  await expect(getLine(page, 1)).toBeInViewport({ ratio: 1 });

  await page.mouse.wheel(0, 1500);
  await expect(getLine(page, 2)).not.toBeInViewport();
  await page.getByLabel('Current line').click();

  await expect(getLine(page, 2)).toBeInViewport({ ratio: 1 });
});

test('a transcript of 1,400 lines opens at a late line and follows playback', async ({ page }) => {
  await page.route('**/lessons', async (route) => {
    const lessons: Lesson[] = await (await route.fetch()).json();
    await route.fulfill({ json: lessons.map((lesson) => ({ ...lesson, durationSec: 2800 })) });
  });
  await page.route('**/transcript', async (route) => {
    const transcript: Transcript = await (await route.fetch()).json();
    const lines = Array.from({ length: 1400 }, (_, index) => ({
      ...transcript.lines[index % transcript.lines.length],
      index,
      startMs: index * 2000,
      endMs: (index + 1) * 2000,
    }));
    await route.fulfill({ json: { ...transcript, lines } });
  });

  await openLesson(page, FREE_LESSON_TITLE, 2_600_000);

  await expect(getLine(page, 1301)).toBeInViewport({ ratio: 0.95 });
  await expect(getLine(page, 1306)).toBeInViewport({ ratio: 0.95 });
});
