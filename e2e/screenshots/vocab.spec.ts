import { TEST_NOW } from '@/testing/factories';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { SAMPLE_WORDS } from '../support/sampleWords';
import { openAppWithData } from '../support/storedData';
import { swipeLeft } from '../support/swipeLeft';

test.use({ timezoneId: 'UTC' });
test.beforeEach(({ page }) => page.clock.install({ time: TEST_NOW }));

test('empty Vocab', async ({ page }) => {
  await page.goto('/vocab');
  await expect(page.getByLabel('Browse lessons')).toBeVisible();
  await captureScreen(page, 'vocab-empty');
});

test('loading Vocab', async ({ page }) => {
  // With no words, the load waits for the snapshot, which the preview keeps in IndexedDB.
  await page.addInitScript(() => (indexedDB.open = () => ({})));
  await page.goto('/vocab');
  await expect(page.getByLabel('Loading your words')).toBeVisible();
  await captureScreen(page, 'vocab-loading');
});

test('word list', async ({ page }) => {
  await openAppWithData(page, '/vocab', { words: SAMPLE_WORDS });
  await expect(page.getByText('coffee')).toBeVisible();
  await captureScreen(page, 'vocab-list');
  await captureScreen(page, 'vocab-list', ['iphoneFolded', 'phoneLandscape', 'splitScreen']);

  await swipeLeft(page.getByRole('button', { name: /^กาแฟ/ }));
  await captureScreen(page, 'vocab-swipe', ['phone']);

  await page.getByLabel('Search saved words').fill('noodles');
  await captureScreen(page, 'vocab-no-match');
});

test('word detail', async ({ page }) => {
  await openAppWithData(page, '/vocab/น้ำแข็ง', { words: SAMPLE_WORDS });
  await expect(page.getByLabel('Open in lesson')).toBeVisible();
  await captureScreen(page, 'word-detail');

  const deleteButton = page.getByRole('button', { name: 'Delete' });
  await deleteButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'word-detail-history', ['phone']);

  await deleteButton.click();
  await captureScreen(page, 'word-delete');
});

test('word detail at 150% text', async ({ page }) => {
  await openAppWithData(page, '/vocab/เย็น', { words: SAMPLE_WORDS, settings: { textScale: 1.5 } });
  await expect(page.getByLabel('Open in lesson')).toBeVisible();
  await captureScreen(page, 'word-detail-150');
});

test('recovery of a damaged word', async ({ page }) => {
  await openAppWithData(page, '/vocab', { words: SAMPLE_WORDS });
  await expect(page.getByText('coffee')).toBeVisible();
  // The snapshot is written after a pause.
  await page.clock.fastForward('01:00');
  await page.waitForTimeout(1000);
  await page.evaluate(() => localStorage.setItem('word:damaged', '{"version'));
  await page.reload();
  await expect(page.getByLabel('Restore backup')).toBeVisible();
  await captureScreen(page, 'vocab-recovery');
});

test('recovery of settings', async ({ page }) => {
  await openAppWithData(page, '/', { settings: { textScale: 9 } });
  await expect(page.getByLabel('Retry')).toBeVisible();
  await captureScreen(page, 'settings-recovery');
});

test('failed write', async ({ page }) => {
  await openAppWithData(page, '/vocab/กาแฟ', { words: SAMPLE_WORDS });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage is full');
    };
  });
  await page.getByLabel('Your note').fill('Order it iced');
  await expect(page.getByLabel('Retry')).toBeVisible();
  await captureScreen(page, 'vocab-write-failure');
});

test('a link to a word that is not saved', async ({ page }) => {
  await page.goto('/vocab/กาแฟ');
  await expect(page.getByLabel('Open Vocab')).toBeVisible();
  await captureScreen(page, 'word-not-saved');
});
