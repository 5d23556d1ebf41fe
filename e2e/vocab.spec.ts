import { expect, test } from './support/fixtures';
import { SAMPLE_WORDS } from './support/sampleWords';
import { swipeLeft } from './support/swipeLeft';

test.use({ storedData: { words: SAMPLE_WORDS } });

test('a word marked known by a swipe is still known after a reload', async ({ page }) => {
  await page.goto('/vocab');

  await swipeLeft(page.getByRole('button', { name: /^กาแฟ/ }));
  await page.getByRole('button', { name: 'Mark known' }).click();
  await page.reload();

  await expect(page.getByRole('button', { name: /^กาแฟ.*Known$/ })).toBeVisible();
});

test('swiping a second row closes the first', async ({ page }) => {
  await page.goto('/vocab');
  await swipeLeft(page.getByRole('button', { name: /^กาแฟ/ }));

  await swipeLeft(page.getByRole('button', { name: /^อร่อย/ }));

  await expect(page.getByRole('button', { name: 'Return to review' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark known' })).toHaveCount(0);
});

test('the focused note stays in view when a keyboard takes half of the window', async ({
  page,
}) => {
  await page.goto('/vocab/กาแฟ');
  await page.getByLabel('Your note').click();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(page.getByLabel('Your note')).toBeInViewport({ ratio: 1 });
});

test('an exported file restores the words after all data is deleted', async ({ page }) => {
  await page.goto('/profile');
  const download = page.waitForEvent('download');
  await page.getByLabel('Export vocab').click();
  const exportPath = await (await download).path();
  await page.getByLabel('Delete all local data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByLabel('Delete everything').click();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByLabel('Import vocab').click();
  await (await fileChooser).setFiles(exportPath);

  await expect(page.getByText('Added 8 words.')).toBeVisible();
  await page.goto('/vocab/น้ำแข็ง');
  await expect(page.getByLabel('Your note')).toHaveValue(/hard water/);
});
