import type { Page } from '@playwright/test';

import { buildLesson } from '@/testing/factories';

import { API_URL } from './support/environment';
import { expect, runManageCommand, test } from './support/fixtures';
import { expectActiveLine, FREE_LESSON_TITLE, getLine, tapWord } from './support/lesson';

const NEW_LESSON_TITLE = 'A second coffee';

function publishNewLesson(): void {
  runManageCommand(
    'import_lesson',
    '--video=sample-live',
    '--thai-file=server/content/lessons/01-cafe/th.srt',
    `--title=${NEW_LESSON_TITLE}`,
    '--topic=Food & drink',
    '--level=advanced',
    '--publish',
  );
}

async function simulateServerOutage(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));
  await page.routeWebSocket(/\/ws\/catalog$/, (socket) => socket.close());
}

test.afterAll(() => {
  runManageCommand(
    'shell',
    '--command',
    `Lesson.objects.filter(title="${NEW_LESSON_TITLE}").delete()`,
  );
});

test('a newly published lesson appears without a refresh', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await expect(page.getByRole('heading', { name: 'Advanced' })).toBeVisible();
  // The refresh that follows the socket's handshake must not be what finds the lesson.
  await page.waitForTimeout(2000);

  publishNewLesson();

  await expect(page.getByRole('button', { name: NEW_LESSON_TITLE })).toBeVisible();
});

test('with the server down, a restarted app opens a cached lesson and saves a word', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: FREE_LESSON_TITLE }).click();
  await expect(page.getByTestId('transcript')).toBeVisible();
  await simulateServerOutage(page);

  await page.goto('/');
  await page.getByRole('button', { name: FREE_LESSON_TITLE }).click();
  await tapWord(page, 1, 'สวัสดี');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Saved ✓')).toBeVisible();
});

test('a catalog of 500 lessons mounts only the cards near the window', async ({ page }) => {
  const json = Array.from({ length: 500 }, (_, index) => buildLesson({ id: `lesson-${index}` }));
  await page.route(`${API_URL}/lessons`, (route) => route.fulfill({ json }));

  await page.goto('/');

  await expect(page.getByText('500 lessons')).toBeVisible();
  expect(await page.getByRole('button', { name: FREE_LESSON_TITLE }).count()).toBeLessThan(30);
});

test('Continue watching keeps its line after a restart', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: FREE_LESSON_TITLE }).click();
  await expectActiveLine(page, 1);
  await page.getByLabel('Loop line').click();
  await getLine(page, 3).getByLabel('Play line').click();
  await expectActiveLine(page, 3);
  await page.getByLabel('Back', { exact: true }).click();
  await expect(page.getByText(/^Line 3 of/)).toBeVisible();

  await page.reload();

  await expect(page.getByText(/^Line 3 of/)).toBeVisible();
});
