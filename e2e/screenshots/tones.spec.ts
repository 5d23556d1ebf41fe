import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/review';
import { SAMPLE_WORDS } from '../support/sampleWords';
import { openAppWithData } from '../support/storedData';

const ice = SAMPLE_WORDS.find((word) => word.thai === 'น้ำแข็ง');
const convenienceStore = SAMPLE_WORDS.find((word) => word.thai === 'ร้านสะดวกซื้อ');

async function clickButtons(page, names) {
  for (const name of names) await clickButton(page, name);
}

test('tone guide', async ({ page }) => {
  await page.goto('/tones?tone=falling');
  await expect(page.getByRole('heading', { name: 'Falling tone' })).toBeVisible();
  await captureScreen(page, 'tone-guide');

  await page.getByText('Hear the difference').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'tone-guide-pairs', ['phone', 'small']);

  await page.getByText('snake').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tone-guide-sounds', ['phone', 'small']);
});

test('tone practice', async ({ page }) => {
  await openAppWithData(page, '/tones/practice', { words: [ice] });
  await clickButton(page, 'High');
  await captureScreen(page, 'tone-practice-question');

  await clickButton(page, 'High');
  await captureScreen(page, 'tone-practice-wrong');

  await clickButtons(page, ['Continue', 'Rising', 'Low', 'Continue', 'High', 'Rising']);
  await captureScreen(page, 'tone-practice-correct', ['phone']);

  await clickButton(page, 'Continue');
  await clickButtons(page, Array(7).fill(['High', 'Rising', 'Continue']).flat());
  await expect(page.getByText('8 of 10 correct')).toBeVisible();
  await captureScreen(page, 'tone-practice-result');

  await clickButton(page, 'Practise again');
  await clickButtons(page, Array(10).fill(['High', 'Rising', 'Continue']).flat());
  await captureScreen(page, 'tone-practice-no-mistakes', ['phone']);
});

test('tone practice with a long word at 150% text', async ({ page }) => {
  const storedData = { words: [convenienceStore], settings: { textScale: 1.5 } };
  await openAppWithData(page, '/tones/practice', storedData);
  await clickButtons(page, ['Falling', 'Low', 'Low', 'Rising']);
  await captureScreen(page, 'tone-practice-150', ['small', 'phone', 'phoneLandscape']);
});

test('tone practice without saved words', async ({ page }) => {
  await page.goto('/tones/practice');
  await expect(page.getByLabel('Browse lessons')).toBeVisible();
  await captureScreen(page, 'tone-practice-empty');
});

test.describe('without a Thai voice', () => {
  test.use({ switches: { thaiVoice: 'missing' }, storedData: { words: [ice] } });

  for (const [name, path] of [
    ['tone-guide-no-voice', '/tones'],
    ['tone-practice-no-voice', '/tones/practice'],
  ]) {
    test(name, async ({ page }) => {
      await page.goto(path);
      await expect(page.getByText('No Thai voice is installed')).toBeVisible();
      await captureScreen(page, name);
    });
  }
});
