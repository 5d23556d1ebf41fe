import { captureScreen } from '../support/captureScreen';
import { expect, setSwitch, test } from '../support/fixtures';

const LOCKED_LESSON_TITLE = 'At the convenience store';

test.beforeEach(({ page }) => page.goto('/'));

test('Paywall from a locked lesson', async ({ page }) => {
  await page.getByRole('button', { name: LOCKED_LESSON_TITLE }).click();
  await expect(page.getByLabel('Subscribe')).toBeEnabled();
  await captureScreen(page, 'paywall');
  await captureScreen(page, 'paywall', ['pixelFolded', 'iphoneFolded', 'phoneLandscape']);

  await page.getByLabel('Restore').click();
  await captureScreen(page, 'paywall-nothing-to-restore', ['phone']);

  await setSwitch(page, 'purchaseResult', 'refused');
  await page.getByLabel('Subscribe').click();
  await captureScreen(page, 'paywall-refused');

  await setSwitch(page, 'purchaseResult', 'awaiting approval');
  await page.getByLabel('Subscribe').click();
  await captureScreen(page, 'paywall-awaiting-approval', ['phone']);

  await setSwitch(page, 'billingService', 'slow');
  await page.getByLabel('Subscribe').click();
  await captureScreen(page, 'paywall-pending', ['phone']);
});

test('Paywall without a trial, from Profile', async ({ page }) => {
  await setSwitch(page, 'subscription', 'expired');
  await page.goto('/plus');
  await expect(page.getByLabel('Subscribe')).toBeEnabled();
  await captureScreen(page, 'paywall-no-trial');
});

test('Paywall while plans load', async ({ page }) => {
  await setSwitch(page, 'billingService', 'slow');
  await page.getByRole('button', { name: LOCKED_LESSON_TITLE }).click();
  await captureScreen(page, 'paywall-loading', ['phone']);
});

test('Paywall with plans unavailable', async ({ page }) => {
  await setSwitch(page, 'billingService', 'unavailable');
  await page.getByRole('button', { name: LOCKED_LESSON_TITLE }).click();
  await captureScreen(page, 'paywall-unavailable');
});
