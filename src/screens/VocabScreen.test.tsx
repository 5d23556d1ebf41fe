import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, setAppState, setWindowSize } from '@/testing/device';
import { pressControl, renderApp } from '@/testing/renderApp';
import { buildSavedWord } from '@/testing/wordFactories';

const VOCAB_URL = 'siang://vocab';
const coffee = buildSavedWord();
const ice = buildSavedWord({
  thai: 'น้ำแข็ง',
  romanisation: 'nám-kɛ̌ng',
  meaning: 'ice',
  status: 'known',
});

function performRowAction(rowName: RegExp, actionName: string) {
  const row = screen.getByRole('button', { name: rowName });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search saved words'), query);
}

test('acceptance 1: a fresh install that is offline shows the empty state in Vocab', async () => {
  await renderApp({ isOnline: false });

  await pressControl('Vocab');

  expect(
    screen.getByText('No saved words yet. Tap a word in a lesson to save it.'),
  ).toBeOnTheScreen();
});

test('the empty state leads to Lessons', async () => {
  await renderApp({ url: VOCAB_URL });

  await pressControl('Browse lessons');

  expect(screen.getByRole('heading', { name: 'Lessons' })).toBeOnTheScreen();
});

test('the list shows the count and the status of each word', async () => {
  await renderApp({ url: VOCAB_URL, words: [coffee, ice] });

  expect(screen.getByText('2 words')).toBeOnTheScreen();
  expect(screen.getByLabelText('กาแฟ, gaa-fɛɛ, coffee, Due now')).toBeOnTheScreen();
  expect(screen.getByLabelText('น้ำแข็ง, nám-kɛ̌ng, ice, Known')).toBeOnTheScreen();
});

test('a word becomes due as time passes', async () => {
  await renderApp({
    url: VOCAB_URL,
    words: [buildSavedWord({ dueAt: '2027-01-09T08:00:40.000Z' })],
  });
  expect(screen.getByText('Today 08:00')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText('Due now')).toBeOnTheScreen();
});

test('due dates update on return to the foreground', async () => {
  await renderApp({
    url: VOCAB_URL,
    words: [buildSavedWord({ dueAt: '2027-01-14T08:00:00.000Z' })],
  });
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-11T08:00:00Z'));

  await setAppState('active');

  expect(screen.getByText('In 3 days')).toBeOnTheScreen();
});

test('the Known filter hides words in review', async () => {
  await renderApp({ url: VOCAB_URL, words: [coffee, ice] });

  await pressControl('Known');

  expect(screen.getByText('ice')).toBeOnTheScreen();
  expect(screen.queryByText('coffee')).not.toBeOnTheScreen();
});

test('typing a query narrows the list', async () => {
  await renderApp({ url: VOCAB_URL, words: [coffee, ice] });

  typeQuery('gaafae');

  expect(screen.getByText('coffee')).toBeOnTheScreen();
  expect(screen.queryByText('ice')).not.toBeOnTheScreen();
});

test('a query with no match offers to show all words', async () => {
  await renderApp({ url: VOCAB_URL, words: [coffee] });
  typeQuery('tea');
  expect(screen.getByText('No saved words match “tea”.')).toBeOnTheScreen();

  await pressControl('Show all words');

  expect(screen.getByText('coffee')).toBeOnTheScreen();
});

test('an accessibility action marks a word known', async () => {
  await renderApp({ url: VOCAB_URL, words: [coffee] });

  performRowAction(/^กาแฟ/, 'toggleKnown');

  expect(screen.getByLabelText('กาแฟ, gaa-fɛɛ, coffee, Known')).toBeOnTheScreen();
});

test('a word is deleted after confirmation', async () => {
  await renderApp({ url: VOCAB_URL, words: [coffee, ice] });
  performRowAction(/^กาแฟ/, 'delete');

  await pressControl('Delete word');

  expect(screen.getByText('1 word')).toBeOnTheScreen();
  expect(screen.queryByText('coffee')).not.toBeOnTheScreen();
});

test('cancelling the confirmation keeps the word', async () => {
  await renderApp({ url: VOCAB_URL, words: [coffee, ice] });
  performRowAction(/^กาแฟ/, 'delete');

  await pressControl('Cancel');

  expect(screen.getByText('2 words')).toBeOnTheScreen();
});

test('a wide window shows the pressed word beside the list', async () => {
  setWindowSize({ width: 829, height: 690 });
  await renderApp({ url: VOCAB_URL, words: [coffee, ice] });

  await pressControl(/^กาแฟ/);

  expect(screen.getByRole('button', { name: /^กาแฟ/ })).toBeSelected();
  expect(screen.getByText('Some coffee, please.')).toBeOnTheScreen();
});

test('a word stays open beside the list when its edited note no longer matches', async () => {
  setWindowSize({ width: 829, height: 690 });
  await renderApp({ url: VOCAB_URL, words: [{ ...coffee, note: 'morning' }, ice] });
  typeQuery('morning');
  await pressControl(/^กาแฟ/);

  fireEvent.changeText(screen.getByLabelText('Your note'), 'evening');
  await advanceTime(5000);

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('evening');
});
