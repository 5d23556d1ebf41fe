import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, setAppState } from '@/testing/device';
import { advanceSeconds } from '@/testing/lesson';
import { pressControl, renderApp } from '@/testing/renderApp';
import { buildReviewLog, buildReviewLogs, buildSavedWord } from '@/testing/wordFactories';
import type { SavedWord } from '@/vocab/savedWord';

const WORD_URL = 'siang://vocab/กาแฟ';

function renderWordDetail(overrides: Partial<SavedWord> = {}) {
  return renderApp({ url: WORD_URL, words: [buildSavedWord(overrides)] });
}

test('a row of Vocab opens the word with a tone for each syllable', async () => {
  const word = buildSavedWord({ thai: 'น้ำแข็ง', romanisation: 'nám-kɛ̌ng' });
  await renderApp({ url: 'siang://vocab', words: [word] });

  await pressControl(/^น้ำแข็ง/);

  expect(screen.getByLabelText('nám, high tone')).toBeOnTheScreen();
  expect(screen.getByLabelText('kɛ̌ng, rising tone')).toBeOnTheScreen();
});

test("the lemma's other meanings are listed", async () => {
  await renderWordDetail({
    senses: [
      { pos: 'noun', meaning: 'coffee' },
      { pos: 'adjective', meaning: 'brown' },
    ],
  });

  expect(screen.getByText('adjective · brown')).toBeOnTheScreen();
});

test('"Open in lesson" plays the lesson from the source line', async () => {
  await renderWordDetail();

  await pressControl('Open in lesson');
  await screen.findByTestId('transcript');
  await advanceSeconds(2);

  expect(within(screen.getByTestId('line-2')).getByLabelText(/^Play line/)).toBeSelected();
});

test.each([
  ['a pause in typing', () => advanceTime(500)],
  ['going back', () => pressControl('Back')],
  ['leaving the app', () => setAppState('background')],
])('a note is stored after %s', async (_, finishTyping) => {
  await renderWordDetail();
  fireEvent.changeText(screen.getByLabelText('Your note'), 'Order it iced');

  await finishTyping();

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(storedEntries.join()).toContain('"note":"Order it iced"');
});

test('the history lists the latest review first', async () => {
  await renderWordDetail({
    logs: [
      buildReviewLog({ grade: 'hard', reviewedAt: '2027-01-02T09:30:00.000Z' }),
      buildReviewLog({ grade: 'good', reviewedAt: '2027-01-03T18:05:00.000Z', newIntervalDays: 3 }),
    ],
  });

  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent('Good3 Jan, 18:05Next in 3 days');
});

test('a long history is shown on request', async () => {
  await renderWordDetail({ logs: buildReviewLogs(8) });
  expect(screen.getAllByRole('listitem')).toHaveLength(5);

  await pressControl('Show earlier reviews');

  expect(screen.getAllByRole('listitem')).toHaveLength(8);
});

test('a word returned to review between two clock ticks is due at once', async () => {
  await renderWordDetail({ status: 'known' });
  await advanceTime(3000);

  await pressControl('Return to review');

  expect(screen.getByText('Due now')).toBeOnTheScreen();
});

test('deleting the word returns to Vocab', async () => {
  await renderWordDetail();
  await pressControl('Delete');

  await pressControl('Delete word');

  expect(screen.getByText(/^No saved words yet/)).toBeOnTheScreen();
});

test('a link to a word that is not saved says so', async () => {
  await renderApp({ url: WORD_URL });

  expect(screen.getByText('This word is not among your saved words.')).toBeOnTheScreen();
});
