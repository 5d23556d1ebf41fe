import { expect, type Locator, type Page } from '@playwright/test';

import type { Lesson } from '@/api/types';

import { API_URL } from './environment';

export const FREE_LESSON_TITLE = 'Ordering at a café';

export async function findLesson(page: Page, title = FREE_LESSON_TITLE): Promise<Lesson> {
  const lessons: Lesson[] = await (await page.request.get(`${API_URL}/lessons`)).json();
  const lesson = lessons.find((candidate) => candidate.title === title);
  if (!lesson) throw new Error(`no published lesson has this title: title=${title}`);
  return lesson;
}

/** Launches the app at a lesson's deep link and waits for the transcript. */
export async function openLesson(page: Page, title = FREE_LESSON_TITLE, startMs = 0) {
  const lesson = await findLesson(page, title);
  await page.goto(`/lessons/${lesson.id}?startMs=${startMs}`);
  await expect(page.getByTestId('transcript')).toBeVisible();
}

export function getLine(page: Page, lineNumber: number): Locator {
  return page.getByTestId(`line-${lineNumber}`);
}

export async function expectActiveLine(page: Page, lineNumber: number) {
  const seekButton = getLine(page, lineNumber).getByLabel('Play line');
  await expect(seekButton).toHaveAttribute('aria-selected', 'true');
}

export async function tapWord(page: Page, lineNumber: number, thai: string) {
  await getLine(page, lineNumber).getByRole('button', { name: thai, exact: true }).click();
}

export function getWordSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Word' });
}
