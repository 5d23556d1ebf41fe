import { expect, setSwitch, test } from './support/fixtures';

const LOCKED_LESSON_TITLE = 'At the convenience store';

test('a learner buys a plan from a locked lesson and lands in it', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: LOCKED_LESSON_TITLE }).click();

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByLabel('Subscribe').click();

  await expect(page.getByRole('heading', { name: LOCKED_LESSON_TITLE })).toBeVisible();
  await expect(page.getByTestId('transcript')).toBeVisible();
});

test.describe('a subscriber', () => {
  test.use({ switches: { subscription: 'yearly' } });

  test('sees lessons lock when the subscription expires', async ({ page }) => {
    const lessonCard = page.getByRole('button', { name: LOCKED_LESSON_TITLE });
    await page.goto('/');
    await expect(lessonCard).not.toHaveAccessibleName(/Locked/);

    await setSwitch(page, 'subscription', 'expired');

    await expect(lessonCard).toHaveAccessibleName(/Locked/);
  });
});
