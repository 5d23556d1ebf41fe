import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { openDeepLink, setWindowSize } from '@/testing/device';
import { buildDictionaryEntry } from '@/testing/factories';
import { pressWord, renderLesson, withinWordSheet } from '@/testing/lesson';
import { pressControl } from '@/testing/renderApp';
import { buildSliceEntry } from '@/testing/sliceEntries';

const ANY_ENGLISH_LINE = /Hello, Mali|iced coffee|like it sweet|Some ice|Thank you/;

/** Searches the whole tree, accessibility labels and hidden elements included. */
function getRenderedEnglish() {
  const texts = screen.root
    .findAll((node) => typeof node.type === 'string')
    .flatMap((node) => Object.values(node.props))
    .filter((value) => typeof value === 'string');
  return texts.filter((text) => ANY_ENGLISH_LINE.test(text));
}

beforeEach(() => AsyncStorage.setItem(...buildSliceEntry('settings', { focusDefault: true })));

test('acceptance 8: Focus hides the English, and a tap reveals only that line', async () => {
  await renderLesson();
  expect(getRenderedEnglish()).toEqual([]);
  expect(screen.getAllByText('Tap to reveal')).toHaveLength(5);

  await pressControl('Tap to reveal line 2');

  expect(getRenderedEnglish()).toEqual(['An iced coffee, please.']);
});

test('turning Focus off shows every line', async () => {
  await renderLesson();

  await pressControl('Focus');

  expect(getRenderedEnglish()).toHaveLength(5);
});

test('a revealed line is hidden again when the lesson is reopened', async () => {
  await renderLesson();
  await pressControl('Tap to reveal line 2');
  await pressControl('Back');

  await openDeepLink('siang://lessons/cafe');

  expect(await screen.findAllByText('Tap to reveal')).toHaveLength(5);
});

test('the Word sheet and its examples omit the English of a hidden line', async () => {
  const { server } = await renderLesson();
  server.http.onGet('/dictionary').reply(200, buildDictionaryEntry());
  await pressWord(2, 'กาแฟ');

  await pressControl('More definitions');

  await screen.findByText('Examples');
  expect(getRenderedEnglish()).toEqual([]);
});

test('the Word sheet shows the English of a revealed line', async () => {
  await renderLesson();
  await pressControl('Tap to reveal line 2');

  await pressWord(2, 'กาแฟ');

  expect(withinWordSheet().getByText('An iced coffee, please.')).toBeOnTheScreen();
});

test('the side-by-side glossary shows meanings only once the line is revealed', async () => {
  setWindowSize({ width: 829, height: 690 });
  await renderLesson();
  expect(screen.queryByText('hello')).not.toBeOnTheScreen();

  await pressControl('Tap to reveal line 1');

  expect(screen.getByText('hello')).toBeOnTheScreen();
});
