import type { Page } from '@playwright/test';

import { buildEntitlement, buildLesson } from '@/testing/factories';
import { buildSavedWord } from '@/testing/wordFactories';

import { captureScreen, emulateDevice } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, setSwitch, test } from '../support/fixtures';
import { findLesson, FREE_LESSON_TITLE, openLesson } from '../support/lesson';
import { openAppWithData } from '../support/storedData';

const LESSONS_URL = `${API_URL}/lessons`;

async function waitForCatalog(page: Page) {
  await expect(page.getByRole('button', { name: FREE_LESSON_TITLE })).toBeVisible();
}

test('Lessons on the first launch', async ({ page }) => {
  await page.goto('/');
  await waitForCatalog(page);
  await captureScreen(page, 'lessons');
  await captureScreen(page, 'lessons', [
    'iphoneFolded',
    'iphoneUnfolded',
    'phoneLandscape',
    'splitScreen',
  ]);
});

test('Lessons with progress', async ({ page }) => {
  const completedLesson = await findLesson(page);
  const startedLesson = await findLesson(page, 'Floating market: by boat');
  await openLesson(page);
  await openAppWithData(page, '/', {
    words: ['กาแฟ', 'เย็น', 'หวาน', 'ขอ', 'สวัสดี'].map((thai) => buildSavedWord({ thai })),
    progress: {
      resumePoints: [{ lessonId: startedLesson.id, lineIndex: 8, lineCount: 24, startMs: 40_000 }],
      completedLessonIds: [completedLesson.id],
    },
  });
  await expect(page.getByText('your words')).toBeVisible();
  await captureScreen(page, 'lessons-progress');
});

test('Lessons without covers', async ({ page }) => {
  const json = [
    buildLesson({ coverWord: 'กาแฟ' }),
    buildLesson({
      id: 'long',
      title: 'A very long interview about growing mangoes, mangosteens and durians in Chanthaburi',
      topic: 'Agriculture and life in the provinces',
      durationSec: 6300,
      part: 12,
      partCount: 24,
      isPreview: false,
      coverWord: 'เกษตรกรรมยั่งยืน',
    }),
    buildLesson({ id: 'no-word', title: 'Taxi', coverWord: '' }),
  ];
  await page.route(LESSONS_URL, (route) => route.fulfill({ json }));
  await page.goto('/');
  await waitForCatalog(page);
  await captureScreen(page, 'lessons-no-covers');
  await emulateDevice(page, 'small');
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await captureScreen(page, 'lessons-empty-level');
});

test('Lessons while loading', async ({ page }) => {
  await page.route(LESSONS_URL, () => {});
  await page.goto('/');
  await expect(page.getByLabel('Loading lessons')).toBeVisible();
  await captureScreen(page, 'lessons-loading', ['phone', 'unfolded']);
});

test('Lessons with nothing published', async ({ page }) => {
  await page.route(LESSONS_URL, (route) => route.fulfill({ json: [] }));
  await page.goto('/');
  await expect(page.getByLabel('Check again')).toBeVisible();
  await captureScreen(page, 'lessons-empty');
});

test('a lesson that is not in the catalog', async ({ page }) => {
  await page.goto('/lessons/withdrawn');
  await expect(page.getByLabel('Back to lessons')).toBeVisible();
  await captureScreen(page, 'lesson-unlisted');
});

test('the error boundary', async ({ page }) => {
  // formatCount calls this while the catalog renders.
  await page.addInitScript(() => Object.assign(Number.prototype, { toLocaleString: undefined }));
  await page.goto('/');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});

test.describe('offline', () => {
  test.use({ switches: { network: 'offline' } });

  test('Lessons with no cache', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByLabel('Retry')).toBeVisible();
    await captureScreen(page, 'lessons-offline');
  });
});

test.describe('an entitlement older than 72 hours', () => {
  test.use({
    switches: { billingService: 'slow' },
    storedData: { entitlement: buildEntitlement({ checkedAt: '2026-01-01T00:00:00.000Z' }) },
  });

  test('while it is checked', async ({ page }) => {
    await page.goto(`/lessons/${(await findLesson(page, 'Seeing a doctor')).id}`);
    await expect(page.getByRole('heading', { name: 'Seeing a doctor' })).toBeVisible();
    await captureScreen(page, 'lesson-checking', ['phone']);
  });

  test.describe('offline', () => {
    test.use({ switches: { billingService: 'unavailable' } });

    test('asks for a connection', async ({ page }) => {
      await page.goto('/');
      await waitForCatalog(page);
      await setSwitch(page, 'network', 'offline');
      await page.getByRole('button', { name: 'At the convenience store' }).click();
      await captureScreen(page, 'lesson-unconfirmed');
    });
  });
});
