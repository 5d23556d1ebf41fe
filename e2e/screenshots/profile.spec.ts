import { captureScreen } from '../support/captureScreen';
import { expect, setSwitch, test } from '../support/fixtures';
import { buildWrongCode, requestCode, signIn } from '../support/signIn';
import { openAppWithData } from '../support/storedData';

test('Profile', async ({ page }) => {
  await page.goto('/profile');
  await expect(page.getByLabel('See plans')).toBeVisible();
  await captureScreen(page, 'profile-free');
  await setSwitch(page, 'subscription', 'trial');
  await captureScreen(page, 'profile');
});

test('Profile at 150% text, after the subscription ended', async ({ page }) => {
  await openAppWithData(page, '/profile', { settings: { textScale: 1.5, dailyGoal: 100 } });
  await setSwitch(page, 'subscription', 'expired');
  await captureScreen(page, 'profile-expired-150');
});

test('Profile when signed in', async ({ page }) => {
  await signIn(page, 'mali.srisawat@example.com');
  await expect(page.getByRole('alert')).toBeHidden();
  await page.getByLabel('About Siang').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-signed-in');
  await page.getByLabel('Delete account').click();
  await captureScreen(page, 'profile-delete-account');
});

test('Sign in', async ({ page }) => {
  await page.goto('/sign-in');
  await expect(page.getByLabel('Send code')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('textbox', { name: 'Email' }).fill('mali@example');
  await page.getByLabel('Send code').click();
  await captureScreen(page, 'sign-in-invalid-email');

  const code = await requestCode(page, 'mali@example.com');
  await page.getByLabel('Six-digit code').fill('482');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('Six-digit code').fill(buildWrongCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('About', async ({ page }) => {
  await page.goto('/about');
  await expect(page.getByLabel('Volubilis')).toBeVisible();
  await captureScreen(page, 'about');
});
