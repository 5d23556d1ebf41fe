import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { MAIL_DIRECTORY } from './environment';

function findEmailedCode(email: string): string | undefined {
  if (!existsSync(MAIL_DIRECTORY)) return undefined;
  const message = readdirSync(MAIL_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.txt'))
    .map((fileName) => readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8'))
    .find((text) => text.startsWith(`To: ${email}\n`));
  return message?.match(/code is (\d{6})/)?.[1];
}

/** Submits `email` on the Sign in screen and returns the emailed code. Use each address once. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Send code').click();
  await expect.poll(() => findEmailedCode(email)).toBeDefined();
  return findEmailedCode(email)!;
}

/** Launches the app, signs in and ends on Profile. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('/profile');
  await page.getByLabel('Sign in').click();
  const code = await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(code);
  await expect(page.getByLabel('Sign out')).toBeVisible();
}

export function buildWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
