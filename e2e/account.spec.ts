import { expect, runManageCommand, test } from './support/fixtures';
import { buildWrongCode, requestCode, signIn } from './support/signIn';

function countAccounts(email: string): number {
  const script = `print(Account.objects.filter(email="${email}").count())`;
  return Number(runManageCommand('shell', '--verbosity=0', '--command', script));
}

test('a learner signs in with the emailed code and stays signed in after a restart', async ({
  page,
}) => {
  await signIn(page, 'mali@example.com');

  await page.reload();

  await expect(page.getByLabel('Sign out')).toBeVisible();
  await expect(page.getByText('mali@example.com')).toBeVisible();
});

test('a wrong code is refused with a message', async ({ page }) => {
  await page.goto('/sign-in');
  const code = await requestCode(page, 'wrong-code@example.com');

  await page.getByLabel('Six-digit code').fill(buildWrongCode(code));

  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
});

test('a revoked token signs the app out at the next launch', async ({ page }) => {
  await signIn(page, 'revoked@example.com');
  runManageCommand('shell', '--command', 'Token.objects.all().delete()');

  await page.reload();

  await expect(page.getByLabel('Sign in')).toBeVisible();
});

test('deleting the account removes it from the server', async ({ page }) => {
  await signIn(page, 'deleted@example.com');
  expect(countAccounts('deleted@example.com')).toBe(1);

  await page.getByLabel('Delete account').click();
  await page.getByLabel('Delete my account').click();

  await expect(page.getByLabel('Sign in')).toBeVisible();
  expect(countAccounts('deleted@example.com')).toBe(0);
});
