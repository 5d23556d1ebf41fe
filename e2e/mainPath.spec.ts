import { expect, test } from './support/fixtures';
import { expectActiveLine, FREE_LESSON_TITLE, getWordSheet, tapWord } from './support/lesson';
import { clickButton } from './support/review';

test('a word saved in a playing lesson can be reviewed after a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: FREE_LESSON_TITLE }).click();

  await expectActiveLine(page, 1);
  await expectActiveLine(page, 2);

  await tapWord(page, 2, 'กาแฟ');
  await getWordSheet(page).getByRole('button', { name: 'Save', exact: true }).click();
  await expect(getWordSheet(page).getByRole('button', { name: 'Saved' })).toBeVisible();

  await page.reload();
  await clickButton(page, 'Back');
  await page.getByLabel('Review, 1 card due').click();
  await clickButton(page, 'Start review');
  await expect(page.getByRole('heading', { name: 'กาแฟ' })).toBeVisible();

  await clickButton(page, 'Tap to reveal');
  await expect(page.getByText('coffee', { exact: true })).toBeVisible();
  await clickButton(page, 'Good, 1 day');
  await clickButton(page, 'Done');
  await expect(page.getByText('Nothing due. Next review')).toBeVisible();
});
