import type { Page } from '@playwright/test';

import {
  captureColorSchemes,
  captureScreen,
  type DeviceName,
  DEVICES,
  emulateDevice,
  filterEnabledDevices,
} from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { expectActiveLine, findLesson, getWordSheet, openLesson, tapWord } from '../support/lesson';
import { answerCard, clickButton } from '../support/review';

const ANIMATION_MS = 600;
const CAFE_LINE_2_MS = 5480;
const PIER_LAST_LINE_MS = 92_110;
const APP_DEVICES = Object.keys(DEVICES).filter((name) => name !== 'desktop') as DeviceName[];
const STATE_DEVICES: DeviceName[] = [
  'splitScreen',
  'small',
  'phone',
  'folded',
  'unfoldedLandscape',
];

// Playwright reports a portrait orientation only for a mobile device.
test.use({ isMobile: true });

function createCapturer(page: Page, deviceName: DeviceName, suffix = '') {
  return async function captureState(state: string) {
    await page.waitForTimeout(ANIMATION_MS);
    await captureColorSchemes(page, `lesson-${state}${suffix}`, deviceName);
  };
}

async function openPausedLesson(page: Page, deviceName: DeviceName) {
  await emulateDevice(page, deviceName);
  await openLesson(page, undefined, CAFE_LINE_2_MS);
  await page.getByLabel('Loop line').click();
  await page.getByLabel('Pause', { exact: true }).click();
  await expectActiveLine(page, 2);
}

for (const textPercent of [85, 100, 150]) {
  test.describe(`at ${textPercent}% text`, () => {
    test.use({ storedData: { settings: { textScale: textPercent / 100 } } });

    for (const deviceName of filterEnabledDevices(APP_DEVICES)) {
      test(`layouts on ${deviceName}`, async ({ page }) => {
        const captureState = createCapturer(page, deviceName, `-${textPercent}`);
        await openPausedLesson(page, deviceName);

        await tapWord(page, 2, 'กาแฟ');
        await captureState('word');
        await getWordSheet(page).getByLabel('Save').click();
        await page.getByLabel('Close', { exact: true }).click();
        await captureState('default');

        const tabletopToggle = page.getByRole('switch', { name: 'Tabletop' });
        if (await tabletopToggle.isVisible()) {
          await tabletopToggle.click();
          await captureState('toggled');
        }
      });
    }
  });
}

for (const deviceName of filterEnabledDevices(STATE_DEVICES)) {
  test(`sheets and modes on ${deviceName}`, async ({ page }) => {
    const captureState = createCapturer(page, deviceName);
    await openPausedLesson(page, deviceName);

    await tapWord(page, 2, 'เย็น');
    await captureState('meanings');
    await page.route('**/dictionary?*', (route) => route.abort(), { times: 1 });
    await page.getByLabel('More definitions').click();
    await expect(page.getByText('Unavailable offline')).toBeInViewport();
    await captureState('definitions-offline');
    await page.getByLabel('More definitions').click();
    await expect(page.getByRole('heading', { name: 'Dictionary' })).toBeInViewport();
    await getWordSheet(page).getByLabel('Save').click();
    await captureState('definitions');
    await page.getByLabel('Close', { exact: true }).click();

    await page.getByLabel('More', { exact: true }).click();
    await captureState('options');
    await page.getByLabel('Close', { exact: true }).click();

    await page.getByLabel('Focus').click();
    await page.getByLabel('Select').click();
    for (const word of ['ขอ', 'เย็น', 'แก้ว']) await tapWord(page, 2, word);
    await captureState('focus-select');
    await page.getByLabel('Save 3 words').click();
    await captureState('toast');

    await page.getByLabel('Focus').click();
    await expect(page.getByRole('alert')).toBeHidden();
    await page.getByTestId('transcript').evaluate((list) => list.scrollBy(0, 900));
    await expect(page.getByLabel('Current line')).toBeVisible();
    await captureState('scrolled');
  });

  test.describe(() => {
    test.use({ switches: { subscription: 'yearly' } });

    test(`the end of a lesson on ${deviceName}`, async ({ page }) => {
      await emulateDevice(page, deviceName);
      await openLesson(page, 'Floating market: the pier', PIER_LAST_LINE_MS);
      await tapWord(page, 22, 'เรือ');
      await getWordSheet(page).getByLabel('Save').click();
      await page.getByLabel('Close', { exact: true }).click();
      await page.getByLabel('Play line 22').click();
      await expect(page.getByText('Lesson complete')).toBeInViewport();
      await createCapturer(page, deviceName)('complete');
    });
  });
}

for (const layout of ['Folded', 'Tabletop']) {
  test(`a phone with the ${layout} override`, async ({ page }) => {
    await openPausedLesson(page, 'phone');
    await page.getByLabel('More', { exact: true }).click();
    await page.getByRole('radio', { name: layout }).click();
    await page.getByLabel('Close', { exact: true }).click();
    await createCapturer(page, 'phone')(`override-${layout.toLowerCase()}`);
  });
}

async function saveWordAndScrollToEnd(page: Page) {
  await openPausedLesson(page, 'phone');
  await tapWord(page, 2, 'กาแฟ');
  await getWordSheet(page).getByLabel('Save').click();
  await page.getByLabel('Close', { exact: true }).click();
  await expect(async () => {
    await page.getByTestId('transcript').evaluate((list) => list.scrollBy(0, 900));
    await expect(page.getByLabel('Review 1 new word')).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('a review of a lesson’s words', async ({ page }) => {
  await saveWordAndScrollToEnd(page);
  await clickButton(page, 'Review 1 new word');
  await answerCard(page, 'Good');
  await captureScreen(page, 'review-summary-one-card', ['small', 'phone']);
});

test('a review of a lesson’s words after the clock is set back', async ({ page }) => {
  await saveWordAndScrollToEnd(page);
  await page.clock.setSystemTime('2020-01-01');
  await clickButton(page, 'Review 1 new word');
  await expect(page.getByText('None of these words is due')).toBeVisible();
  await captureScreen(page, 'review-none-due');
});

test('a transcript that is loading', async ({ page }) => {
  await page.route('**/transcript', () => {});
  await page.goto(`/lessons/${(await findLesson(page)).id}`);
  await expect(page.getByLabel('Loading the transcript')).toBeVisible();
  await captureScreen(page, 'lesson-loading', ['phone', 'unfoldedLandscape']);
});

for (const [state, status, code, action] of [
  ['unreachable', 503, 'unavailable', 'Retry'],
  ['withdrawn', 404, 'not_found', 'Back to lessons'],
] as const) {
  test(`a transcript that is ${state}`, async ({ page }) => {
    await page.route('**/transcript', (route) =>
      route.fulfill({ status, json: { code, message: '' } }),
    );
    await page.goto(`/lessons/${(await findLesson(page)).id}`);
    await expect(page.getByLabel(action)).toBeVisible();
    await captureScreen(page, `lesson-${state}`);
  });
}
