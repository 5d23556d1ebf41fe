import type { Page } from '@playwright/test';

import { emulateDevice } from './support/captureScreen';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getWordSheet, openLesson, tapWord } from './support/lesson';

const TITLE = 'A cold night';
// The segmenter reads น้ำแข็ง as "ice". In the second line it is น้ำ "water" and แข็ง "hard".
const THAI_LINES = ['เมื่อคืนหนาวมาก', 'หนาวจนน้ำแข็ง'];
const ENGLISH_LINES = ['It was very cold last night.', 'So cold that the water froze.'];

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

function buildSrtFile(name: string, lines: string[]) {
  const cues = lines.map(
    (text, index) => `${index + 1}\n00:00:${index}1,000 --> 00:00:${index}4,000\n${text}\n`,
  );
  return { name, mimeType: 'application/x-subrip', buffer: Buffer.from(cues.join('\n')) };
}

async function logInAsEditor(page: Page) {
  await page.goto(`${API_URL}/admin/`);
  await page.getByLabel('Username').fill('editor');
  await page.getByLabel('Password').fill('siang-editor');
  await page.getByRole('button', { name: 'Log in' }).click();
}

async function createLesson(page: Page) {
  await page.getByRole('link', { name: 'Create a lesson' }).click();
  await page.getByLabel('YouTube link').fill('https://youtu.be/testvideo01');
  await page.getByLabel('Thai subtitles').setInputFiles(buildSrtFile('th.srt', THAI_LINES));
  await page.getByLabel('English subtitles').setInputFiles(buildSrtFile('en.srt', ENGLISH_LINES));
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await page.getByLabel('Topic').fill('Weather');
  await page.getByLabel('Level').selectOption('Beginner');
  await page.getByLabel('Free preview').check();
  await page.getByRole('button', { name: 'Create lesson' }).click();
  await page.waitForURL('**/transcript/');
}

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
  await page.route('https://www.youtube.com/**', (route) => route.abort());
  await logInAsEditor(page);
  await createLesson(page);
  transcriptUrl = page.url();
});

// Other tests share the catalog.
test.afterEach(async ({ context }) => {
  const page = await context.newPage();
  await page.goto(new URL('../delete/', transcriptUrl).href);
  await page.getByRole('button', { name: 'Yes, I’m sure' }).click();
  await expect(page.getByText('was deleted successfully')).toBeVisible();
});

test('a learner taps a word whose split the editor corrected before publishing', async ({
  page,
}) => {
  await correctWordSplit(page);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();

  await emulateDevice(page, 'phone');
  await openLesson(page, TITLE);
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
