import type { FileChooser, Page } from '@playwright/test';

import { captureScreen, stopTimers } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { SAMPLE_WORDS } from '../support/sampleWords';
import { openAppWithData } from '../support/storedData';

async function importFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByLabel('Import vocab').click();
  await (await fileChooser).setFiles(file);
}

async function captureToast(page: Page, name: string, text: string) {
  await expect(page.getByRole('alert')).toContainText(text);
  await stopTimers(page);
  await captureScreen(page, name);
}

test('deletion of all data, and an import', async ({ page }) => {
  await openAppWithData(page, '/profile', { words: SAMPLE_WORDS });
  const download = page.waitForEvent('download');
  await page.getByLabel('Export vocab').click();
  const exportPath = await (await download).path();

  await page.getByLabel('Delete all local data').click();
  await captureScreen(page, 'data-delete');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'data-delete-typed', ['phone', 'phoneLandscape', 'splitScreen']);
  await page.getByLabel('Delete everything').click();

  await importFile(page, exportPath);
  await captureToast(page, 'data-imported', 'Added 8 words.');
});

test('an import of another app’s file', async ({ page }) => {
  await page.goto('/profile');
  await importFile(page, {
    name: 'words.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"words": []}'),
  });
  await captureToast(page, 'data-import-error', 'Nothing was imported.');
});
