import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/testing/device';
import { pressWord, renderLesson } from '@/testing/lesson';
import { pressControl, renderApp } from '@/testing/renderApp';
import { answerCard, pressGuardedControl, REVIEW_TAB_LABEL, startReview } from '@/testing/review';
import { buildReviewLogs, buildSavedWord } from '@/testing/wordFactories';

async function openWordDetail() {
  await pressControl('Vocab');
  await pressControl(/^กาแฟ,/);
}

test('acceptance 6: a known word leaves Review and returns due now with its 3 logs', async () => {
  const logs = buildReviewLogs(3, new Date('2027-01-01T08:00:00Z'));
  await renderApp({ words: [buildSavedWord({ reps: 3, intervalDays: 7.5, logs })] });

  await openWordDetail();
  await pressControl('Mark known');
  await pressControl('Back');
  await pressControl(REVIEW_TAB_LABEL);
  expect(screen.getByText(/^Nothing due/)).toBeOnTheScreen();

  await openWordDetail();
  await pressControl('Return to review');
  expect(screen.getByText('Due now')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem')).toHaveLength(3);

  await pressControl('Back');
  await pressControl(REVIEW_TAB_LABEL);
  expect(screen.getByText('1 card')).toBeOnTheScreen();
});

test('saving, reviewing and exporting make no network request', async () => {
  const { dependencies, server } = await renderLesson();
  await pressWord(2, 'กาแฟ');
  const fetch = jest.spyOn(globalThis, 'fetch').mockImplementation();
  server.http.resetHistory();

  await pressControl('Save');
  await pressControl('Back');
  await startReview();
  await answerCard('Good');
  await pressGuardedControl('Done');
  await pressControl('Profile');
  await pressControl('Export vocab');
  await advanceTime(60_000);

  expect(dependencies.files.sharedFiles[0].text).toContain('"grade":"good"');
  expect(server.http.history).toHaveLength(0);
  expect(fetch).not.toHaveBeenCalled();
});
