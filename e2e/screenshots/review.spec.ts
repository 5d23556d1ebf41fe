import { TEST_NOW } from '@/testing/factories';
import { buildReviewLog, buildSavedWord } from '@/testing/wordFactories';

import { captureScreen, type DeviceName, emulateDevice } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { answerCard, clickButton } from '../support/review';
import { getTimestamp, SAMPLE_WORDS } from '../support/sampleWords';
import { openAppWithData } from '../support/storedData';

const CARD_DEVICES: DeviceName[] = ['small', 'phone', 'phoneLandscape', 'unfolded'];

const DUE_WORDS = SAMPLE_WORDS.slice(0, 6).map((word, index) => ({
  ...word,
  dueAt: getTimestamp(-1 + index / 10),
}));

/** The cards of each coming day were last reviewed on another past day, which makes a streak. */
const SCHEDULED_WORDS = [8, 15, 4, 9, 2, 6].flatMap((cardCount, dayIndex) =>
  Array.from({ length: cardCount }, (_, cardIndex) =>
    buildSavedWord({
      lemmaId: `${dayIndex}:${cardIndex}`,
      dueAt: getTimestamp(dayIndex + 0.9),
      logs: [buildReviewLog({ reviewedAt: getTimestamp(-dayIndex) })],
    }),
  ),
);

test.use({ timezoneId: 'UTC', contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ page }) => page.clock.install({ time: TEST_NOW }));

const TAB_STATES = [
  { name: 'review-empty', words: [], text: 'No cards yet' },
  { name: 'review-due', words: [...DUE_WORDS, ...SCHEDULED_WORDS], text: '5 cards' },
  { name: 'review-nothing-due', words: SCHEDULED_WORDS, text: 'Next review' },
  {
    name: 'review-all-known',
    words: [buildSavedWord({ status: 'known' })],
    text: 'All your words',
  },
];

for (const { name, words, text } of TAB_STATES) {
  test(name, async ({ page }) => {
    await openAppWithData(page, '/review', { words });
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('review session', async ({ page }) => {
  await openAppWithData(page, '/review', { words: DUE_WORDS });
  await clickButton(page, 'Start review');
  await captureScreen(page, 'review-card-front');

  await clickButton(page, 'Tap to reveal');
  await captureScreen(page, 'review-card-back');

  await clickButton(page, /^Good,/);
  for (const gradeLabel of ['Easy', 'Again', 'Good', 'Hard']) await answerCard(page, gradeLabel);
  await expect(page.getByText('5 cards done')).toBeVisible();
  await captureScreen(page, 'review-summary');
  await captureScreen(page, 'review-summary', ['phoneLandscape', 'splitScreen']);
});

for (const [name, word] of [
  ['review-card-150', DUE_WORDS[0]],
  ['review-card-long-150', DUE_WORDS[4]],
]) {
  test(name, async ({ page }) => {
    await openAppWithData(page, '/review', { words: [word], settings: { textScale: 1.5 } });
    // The scroll position depends on the window in which the card is revealed.
    for (const deviceName of CARD_DEVICES) {
      await emulateDevice(page, deviceName);
      await clickButton(page, 'Start review');
      await clickButton(page, 'Tap to reveal');
      await captureScreen(page, name, [deviceName]);
      await clickButton(page, 'Close review');
    }
  });
}
