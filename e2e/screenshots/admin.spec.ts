import type { Page } from '@playwright/test';

import { ADMIN_URL, createLesson, deleteLesson, logInAsEditor } from '../support/admin';
import { captureColorSchemes, captureScreen, DEVICES } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

// Has a homograph (เขา), an unknown word (เหมยขาบ) and a line without English.
const LESSON = {
  title: 'A cold night in the mountains',
  thaiLines: ['เมื่อคืนบนเขาหนาวมาก', 'ตอนเช้ามีเหมยขาบเต็มไปหมด', 'ขอกาแฟร้อนแก้วหนึ่งครับ'],
  englishLines: [
    'It was very cold on the mountain last night.',
    'In the morning there was frost everywhere.',
  ],
};

async function captureAdminPage(page: Page, name: string): Promise<void> {
  await captureColorSchemes(page, `admin-${name}`, 'desktop');
}

async function captureAdminPaths(
  page: Page,
  baseUrl: string,
  pathsByName: Record<string, string>,
): Promise<void> {
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(new URL(path, baseUrl).href);
    await captureAdminPage(page, name);
  }
}

test.use({ viewport: { width: DEVICES.desktop.width, height: DEVICES.desktop.height } });

test.beforeEach(async ({ page }) => {
  // django-unfold reads the colour scheme only when a page loads.
  await page.addInitScript(() => {
    matchMedia('(prefers-color-scheme: dark)').addEventListener('change', ({ matches }) => {
      document.documentElement.classList.toggle('dark', matches);
    });
  });
});

test('Admin lists and forms', async ({ page }) => {
  await captureAdminPaths(page, ADMIN_URL, { login: 'login/' });
  await logInAsEditor(page);
  await captureAdminPaths(page, ADMIN_URL, {
    'create-lesson': 'catalog/lesson/add/',
    series: 'catalog/series/',
    dictionary: 'dictionary/lemma/?q=น้ำ',
    'dictionary-no-results': 'dictionary/lemma/?q=zzzz',
    lemma: 'dictionary/lemma/เย็น/change/',
    users: 'auth/user/',
    'groups-empty': 'auth/group/',
  });
});

test('Admin pages of a draft', async ({ page }) => {
  await logInAsEditor(page);
  const transcriptUrl = await createLesson(page, LESSON);
  await captureAdminPage(page, 'transcript');

  await page.getByRole('link', { name: /^เขา/ }).click();
  await expect(page.getByText('Choose the meaning')).toBeVisible();
  await captureAdminPage(page, 'transcript-homograph');

  await page
    .getByRole('link', { name: /unknown$/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Confirm tones and add' })).toBeVisible();
  await captureAdminPage(page, 'transcript-unknown-word');

  await page.getByRole('link', { name: 'Edit line 1' }).click();
  await expect(page.getByRole('button', { name: 'Save line' })).toBeVisible();
  await captureAdminPage(page, 'transcript-line');

  await captureAdminPaths(page, ADMIN_URL, { overview: '', lessons: 'catalog/lesson/' });
  await captureAdminPaths(page, transcriptUrl, {
    details: '../change/',
    'details-cover': '../change/#id_cover_word',
    reimport: '../reimport/',
    history: '../history/',
    delete: '../delete/',
  });
  await deleteLesson(page, transcriptUrl);
});

test('Web pages', async ({ page }) => {
  for (const path of ['terms', 'privacy', 'delete-account']) {
    await page.goto(`${API_URL}/${path}`);
    await captureScreen(page, `web-${path}`, ['phone', 'desktop']);
  }

  await page.getByLabel('Email address').fill('mali.web@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill('482');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-delete-account-code', ['phone', 'desktop']);

  await page.context().clearCookies();
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('Error 403')).toBeVisible();
  await captureScreen(page, 'web-error', ['phone', 'desktop']);
});
