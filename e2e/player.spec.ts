import type { Page } from '@playwright/test';

import { expect, setSwitch, test } from './support/fixtures';
import { expectActiveLine, FREE_LESSON_TITLE, openLesson } from './support/lesson';

const LINE_6_TIME_MS = 18_000;

function getPlayerFrame(page: Page) {
  return page.getByTitle('Video player').contentFrame();
}

// A blocked player stays at its position however slowly the test runs.
test.use({ switches: { playerFault: 'blocked autoplay' } });

test.beforeEach(async ({ page }) => {
  await openLesson(page, FREE_LESSON_TITLE, LINE_6_TIME_MS);
  await expect(page.getByText('Tap the video to start')).toBeVisible();
});

test('a tap inside a blocked player starts playback', async ({ page }) => {
  await getPlayerFrame(page).getByLabel('Simulated video').click();

  await expect(page.getByLabel('Pause', { exact: true })).toBeVisible();
});

test('the player returns to its position after its process ends', async ({ page }) => {
  await setSwitch(page, 'webViewProcess', 'terminated');

  await expect(page.getByText('Tap the video to start')).toBeHidden();
  await expect(getPlayerFrame(page).getByText('0:18 /')).toBeVisible();
  await expectActiveLine(page, 6);
});
