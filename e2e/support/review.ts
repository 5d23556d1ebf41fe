import type { Page } from '@playwright/test';

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Reveals the current card and grades it. */
export async function answerCard(page: Page, gradeLabel: string) {
  await clickButton(page, 'Tap to reveal');
  await clickButton(page, new RegExp(`^${gradeLabel},`));
}
