import type { Page } from '@playwright/test';

import { createLesson, deleteLesson, logInAsEditor } from './support/admin';
import { emulateDevice } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { getWordSheet, openLesson, tapWord } from './support/lesson';

const LESSON = {
  title: 'A cold night',
  // The segmenter reads น้ำแข็ง as "ice". In the second line it is น้ำ "water" and แข็ง "hard".
  thaiLines: ['เมื่อคืนหนาวมาก', 'หนาวจนน้ำแข็ง'],
  englishLines: ['It was very cold last night.', 'So cold that the water froze.'],
};

const STUB_PLAYER_API = `
  class Player {
    seconds = 0;
    constructor(elementId, { events }) { events.onReady({ target: this }); }
    getCurrentTime() { return this.seconds; }
    getPlayerState() { return this.state; }
    seekTo(seconds) { this.seconds = seconds; }
    playVideo() { this.state = 1; }
  }
  window.YT = { Player, PlayerState: { PLAYING: 1 } };
  onYouTubeIframeAPIReady();
`;

async function correctWordSplit(page: Page) {
  await page.getByRole('link', { name: /^น้ำแข็ง/ }).click();
  await page.getByRole('button', { name: 'Split after น้ำ', exact: true }).click();
  await expect(page.getByRole('status')).toHaveText('Split น้ำแข็ง into น้ำ and แข็ง.');
}

async function typeEnglish(page: Page, english: string) {
  await page.getByRole('link', { name: 'Edit line 2' }).click();
  await page.getByRole('textbox', { name: 'English' }).fill(english);
}

test.use({ viewport: { width: 1440, height: 900 } });

let transcriptUrl: string;

test.beforeEach(async ({ page }) => {
  await logInAsEditor(page);
  transcriptUrl = await createLesson(page, LESSON);
});

// Other tests share the catalog.
test.afterEach(async ({ context }) => {
  await deleteLesson(await context.newPage(), transcriptUrl);
});

test('a learner taps a word whose split the editor corrected before publishing', async ({
  page,
}) => {
  await correctWordSplit(page);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();

  await emulateDevice(page, 'phone');
  await openLesson(page, LESSON.title);
  await tapWord(page, 2, 'แข็ง');

  await expect(getWordSheet(page)).toContainText('kɛ̌ng');
  await expect(getWordSheet(page)).toContainText('hard, stiff');
});

test('the line that the editor plays stays active through an edit', async ({ page }) => {
  await page.route('https://www.youtube.com/iframe_api', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: STUB_PLAYER_API }),
  );
  await page.reload();
  await page.getByRole('button', { name: 'Play line 2' }).click();

  await correctWordSplit(page);

  await expect(page.locator('li[aria-current]')).toContainText('So cold that the water froze.');
});

test('an edit from a stale tab is refused and keeps the typed text', async ({ page, context }) => {
  await typeEnglish(page, 'The water froze.');
  const otherTab = await context.newPage();
  await otherTab.goto(transcriptUrl);
  await correctWordSplit(otherTab);

  await page.getByRole('button', { name: 'Save line' }).click();

  await expect(page.getByRole('alert')).toContainText('This line was changed elsewhere');
  await expect(page.getByRole('textbox', { name: 'English' })).toHaveValue('The water froze.');
});

test('a rejected form in the word panel stays open with its error', async ({ page }) => {
  await page.getByRole('link', { name: /^น้ำแข็ง/ }).click();
  await page.getByText('Mark as a name').click();
  await page.getByRole('textbox', { name: 'Pronunciation' }).fill('123');

  await page.getByRole('button', { name: 'Confirm for this line' }).click();

  await expect(page.locator('form[data-rejected]')).toBeVisible();
});

test('the editor is asked before typed text is discarded', async ({ page }) => {
  const questions: string[] = [];
  page.on('dialog', (dialog) => {
    questions.push(dialog.message());
    return dialog.dismiss();
  });
  await typeEnglish(page, 'The water froze.');

  await page.getByRole('link', { name: 'Edit line 1' }).click();

  expect(questions).toEqual(['Discard what you typed?']);
});
