import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { advanceTime, openDeepLink, pressAndroidBack, setAppState } from '@/testing/device';
import { pressWord, renderLesson } from '@/testing/lesson';
import { pressControl, renderApp } from '@/testing/renderApp';
import { answerCard, pressGuardedControl, revealCard, startReview } from '@/testing/review';
import { buildSavedWord } from '@/testing/wordFactories';
import { wordDeleted } from '@/vocab/actions';
import { selectWord } from '@/vocab/selectors';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const coffee = buildSavedWord({ dueAt: '2027-01-08T08:00:00.000Z', note: 'Sounds like café' });
const ice = buildSavedWord({ thai: 'น้ำแข็ง', romanisation: 'nám-kɛ̌ng', meaning: 'ice' });

async function renderSession(words = [coffee, ice], settings = {}) {
  const app = await renderApp({ words, settings, isOnline: false, url: 'siang://review' });
  await startReview();
  return app;
}

test('acceptance 5: Good makes a new word due in 1 day, and Good the next day 3 days later', async () => {
  const { store } = await renderSession([buildSavedWord()]);

  await answerCard('Good');
  expect(screen.getByText('Next review tomorrow at 08:00.')).toBeOnTheScreen();
  expect(selectWord(store.getState(), 'กาแฟ').dueAt).toMatch(/^2027-01-10T08:00/);

  await pressGuardedControl('Done');
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-10T09:00:00Z'));
  await setAppState('active');
  await startReview();
  await answerCard('Good');
  expect(screen.getByText('Next review in 3 days.')).toBeOnTheScreen();
  expect(selectWord(store.getState(), 'กาแฟ').dueAt).toMatch(/^2027-01-13T09:00/);
});

test('the front has the Thai, its romanisation and its tones, and no English', async () => {
  await renderSession([ice]);

  expect(screen.getByText('น้ำแข็ง')).toBeOnTheScreen();
  expect(screen.getByText('nám-kɛ̌ng')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tones: high, rising')).toBeOnTheScreen();
  expect(screen.queryByText(/\bice\b/)).toBeNull();
});

test('a tap on the card reveals the meaning, the source line and the note', async () => {
  await renderSession();
  await advanceTime(1000);

  fireEvent.press(screen.getByText('กาแฟ'));

  expect(screen.getByText('coffee')).toBeOnTheScreen();
  expect(screen.getByText('Some coffee, please.')).toBeOnTheScreen();
  expect(screen.getByText('Sounds like café')).toBeOnTheScreen();
});

test('each grade button previews its interval', async () => {
  await renderSession([buildSavedWord({ reps: 3, intervalDays: 10, ease: 2 })]);

  await revealCard();

  for (const label of ['Again, 10 min', 'Hard, 12 days', 'Good, 20 days', 'Easy, 26 days']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('the text size setting scales the back of the card', async () => {
  await renderSession([coffee], { textScale: 1.5 });

  await revealCard();

  expect(screen.getByText('coffee')).toHaveStyle({ fontSize: 42 });
});

test('a grade gives one haptic', async () => {
  await renderSession();
  jest.mocked(impactAsync).mockClear();

  await answerCard('Hard');

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a double tap on "Start review" leaves the first card hidden', async () => {
  await renderSession();

  await advanceTime(150);
  fireEvent.press(screen.getByText('กาแฟ'));

  expect(screen.queryByText('coffee')).toBeNull();
});

test('a double tap on the reveal button gives no grade', async () => {
  const { store } = await renderSession();

  await revealCard();
  await advanceTime(150);
  await pressControl('Good, 1 day');

  expect(selectWord(store.getState(), 'กาแฟ').logs).toEqual([]);
});

test('a double tap on a grade grades one card and leaves the next one hidden', async () => {
  await renderSession();

  await answerCard('Good');
  await advanceTime(150);
  await pressControl('Tap to reveal');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.queryByText('ice')).toBeNull();
});

test('a double tap on the last grade does not close the summary', async () => {
  await renderSession([coffee]);

  await answerCard('Good');
  await advanceTime(150);
  await pressControl('Done');

  expect(screen.getByText('1 card done')).toBeOnTheScreen();
});

test('Undo is disabled before the first grade', async () => {
  await renderSession();

  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('Undo steps back from the summary through every grade', async () => {
  const { store } = await renderSession();
  await answerCard('Again');
  await answerCard('Easy');

  await pressControl('Undo');
  await pressControl('Undo');

  expect(screen.getByText('coffee')).toBeOnTheScreen();
  expect(selectWord(store.getState(), 'กาแฟ')).toEqual(coffee);
  expect(selectWord(store.getState(), 'น้ำแข็ง')).toEqual(ice);
});

test('a card graded Again does not rejoin the session, and the summary says when it is due', async () => {
  await renderSession();

  await answerCard('Again');
  await answerCard('Good');

  expect(screen.getByText('2 cards done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Again: 1')).toBeOnTheScreen();
  expect(screen.getByText('Next review today at 08:10.')).toBeOnTheScreen();
});

test('the summary counts every grade but Again as recalled', async () => {
  await renderSession([...'abcd'].map((lemmaId) => buildSavedWord({ lemmaId })));

  for (const gradeLabel of ['Again', 'Hard', 'Good', 'Easy']) await answerCard(gradeLabel);

  expect(screen.getByLabelText('75% recalled')).toBeOnTheScreen();
});

test('the cards beyond the daily goal are offered as another session', async () => {
  const words = [...'abcdefg'].map((lemmaId) => buildSavedWord({ lemmaId }));
  await renderSession(words, { dailyGoal: 5 });
  for (let index = 0; index < 5; index++) await answerCard('Good');
  expect(screen.getByText('2 more cards due now.')).toBeOnTheScreen();

  await pressGuardedControl('Review more');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('a word deleted during the session is skipped', async () => {
  const { store } = await renderSession();

  act(() => void store.dispatch(wordDeleted({ lemmaId: 'กาแฟ' })));

  expect(screen.getByText('น้ำแข็ง')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

describe('from the end of a lesson', () => {
  async function reviewNewWord() {
    await renderLesson({ words: [ice] });
    await pressWord(2, 'กาแฟ');
    await pressControl('Save');
    await pressAndroidBack();
    await pressControl('Review 1 new word');
  }

  test('the session takes only the words that were just saved', async () => {
    await reviewNewWord();

    expect(screen.getByRole('heading', { name: 'กาแฟ' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  test('a session whose only word is marked known says that none is due', async () => {
    await reviewNewWord();
    await openDeepLink(`siang://vocab/${encodeURIComponent('กาแฟ')}`);
    await pressControl('Mark known');

    await pressControl('Back');

    expect(screen.getByText('None of these words is due for review.')).toBeOnTheScreen();
  });
});
