import { buildSavedWord } from '@/testing/wordFactories';

import { emulateDevice } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/review';
import { openAppWithData } from './support/storedData';

const dueWord = buildSavedWord({ dueAt: '2020-01-01T00:00:00.000Z' });

test('a double tap on the reveal button gives no grade', async ({ page }) => {
  await page.clock.install();
  await openAppWithData(page, '/review', { words: [dueWord] });
  await clickButton(page, 'Start review');
  // The point is on Again once the card is revealed.
  await page.getByLabel('Tap to reveal').hover({ position: { x: 40, y: 30 } });
  // With the clock paused, a slow machine cannot stretch the double tap.
  await page.clock.pauseAt(Date.now() + 60_000);

  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
  }

  await expect(page.getByLabel('Again, 10 min')).toBeVisible();
  await expect(page.getByLabel('Undo')).toBeDisabled();
});

for (const deviceName of ['small', 'phoneLandscape', 'splitScreen'] as const) {
  test(`the meaning and the grades are in view at 150% text on ${deviceName}`, async ({ page }) => {
    const words = [{ ...dueWord, note: 'A long note. '.repeat(38) }];
    await emulateDevice(page, deviceName);
    await openAppWithData(page, '/review', { words, settings: { textScale: 1.5 } });
    await clickButton(page, 'Start review');

    await clickButton(page, 'Tap to reveal');

    await expect(page.getByText('coffee', { exact: true })).toBeInViewport({ ratio: 1 });
    await expect(page.getByLabel('Easy, 1.3 days')).toBeInViewport({ ratio: 1 });
  });
}

test.describe('in New York, the night before daylight saving starts', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the forecast follows local midnights', async ({ page }) => {
    const words = ['2027-03-14T23:50-04:00', '2027-03-15T00:10-04:00'].map((time) =>
      buildSavedWord({ lemmaId: time, dueAt: new Date(time).toISOString() }),
    );
    await page.clock.install({ time: '2027-03-13T23:30-05:00' });

    await openAppWithData(page, '/review', { words });

    await expect(page.getByLabel('Sunday: 1 card')).toBeVisible();
    await expect(page.getByLabel('Monday: 1 card')).toBeVisible();
  });
});
