import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

export const ADMIN_URL = `${API_URL}/admin/`;

interface LessonInput {
  title: string;
  thaiLines: string[];
  englishLines: string[];
}

function buildSrtFile(name: string, lines: string[]) {
  const cues = lines.map(
    (text, index) => `${index + 1}\n00:00:${index}1,000 --> 00:00:${index}4,000\n${text}\n`,
  );
  return { name, mimeType: 'application/x-subrip', buffer: Buffer.from(cues.join('\n')) };
}

export async function logInAsEditor(page: Page): Promise<void> {
  await page.goto(ADMIN_URL);
  await page.getByLabel('Username').fill('editor');
  await page.getByLabel('Password').fill('siang-editor');
  await page.getByRole('button', { name: 'Log in' }).click();
  await page.waitForURL(ADMIN_URL);
}

/** Creates a draft from the overview and returns the URL of its transcript editor. */
export async function createLesson(page: Page, lesson: LessonInput): Promise<string> {
  await page.getByRole('link', { name: 'Create a lesson' }).click();
  await page.getByLabel('YouTube link').fill('https://youtu.be/testvideo01');
  await page.getByLabel('Thai subtitles').setInputFiles(buildSrtFile('th.srt', lesson.thaiLines));
  await page
    .getByLabel('English subtitles')
    .setInputFiles(buildSrtFile('en.srt', lesson.englishLines));
  await page.getByRole('textbox', { name: 'Title' }).fill(lesson.title);
  await page.getByLabel('Topic').fill('Weather');
  await page.getByLabel('Level').selectOption('Beginner');
  await page.getByLabel('Free preview').check();
  await page.getByRole('button', { name: 'Create lesson' }).click();
  await page.waitForURL('**/transcript/');
  return page.url();
}

export async function deleteLesson(page: Page, transcriptUrl: string): Promise<void> {
  await page.goto(new URL('../delete/', transcriptUrl).href);
  await page.getByRole('button', { name: 'Yes, I’m sure' }).click();
  await expect(page.getByText('was deleted successfully')).toBeVisible();
}
