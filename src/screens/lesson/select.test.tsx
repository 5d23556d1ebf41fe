import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { advanceTime, pressAndroidBack } from '@/testing/device';
import { buildLemma, buildTranscript } from '@/testing/factories';
import { pressWord, renderLesson } from '@/testing/lesson';
import { pressControl } from '@/testing/renderApp';
import { buildSavedWord } from '@/testing/wordFactories';
import { selectWords } from '@/vocab/selectors';

function buildOneLineTranscript(words: string[]) {
  const transcript = buildTranscript();
  const thai = words.join('');
  const tokens = words.map((text) => {
    const startChar = thai.indexOf(text);
    return { text, lemmaId: text, startChar, endChar: startChar + text.length, meaningIndex: 0 };
  });
  const lemmas = words.map((word) => buildLemma(word, 'kam', 'word'));
  return { ...transcript, lemmas, lines: [{ ...transcript.lines[0]!, thai, tokens }] };
}

test('acceptance 4: saving three words, one already saved, adds no duplicate', async () => {
  const { store } = await renderLesson({ words: [buildSavedWord({ thai: 'กาแฟ' })] });
  await pressControl('Select');
  await pressWord(2, 'กาแฟ');
  await pressWord(2, 'เย็น');
  await pressWord(3, 'หวาน');

  await pressControl('Save 3 words');

  expect(screen.getByText('Saved 2, 1 already saved')).toBeOnTheScreen();
  const savedSpellings = selectWords(store.getState()).map((word) => word.thai);
  expect(savedSpellings.sort()).toEqual(['กาแฟ', 'หวาน', 'เย็น']);
});

test('a lemma selected in two lines is saved as one word', async () => {
  await renderLesson();
  await pressControl('Select');
  await pressWord(2, 'ขอ');
  await pressWord(4, 'ขอ');

  await pressControl('Save 1 word');

  expect(screen.getByText('Saved 1')).toBeOnTheScreen();
});

test('a word without a lemma cannot be selected', async () => {
  await renderLesson();
  await pressControl('Select');

  await pressWord(1, 'มะลิ');

  expect(screen.getByLabelText('Tap words')).toBeDisabled();
});

test('the 51st word is refused with an explanation', async () => {
  const words = Array.from({ length: 51 }, (_, index) => `คำ${index + 10}`);
  await renderLesson({ transcripts: [buildOneLineTranscript(words)] });
  await pressControl('Select');

  for (const word of words) await pressWord(1, word);

  expect(screen.getByText('You can save up to 50 words at a time')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save 50 words')).toBeOnTheScreen();
});

test('if the saved words cannot be read, saving explains it and keeps the selection', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('read failure'));
  await renderLesson();
  await pressControl('Select');
  await pressWord(2, 'กาแฟ');

  await pressControl('Save 1 word');

  expect(screen.getByText(/^Your saved words couldn.t be read/)).toBeOnTheScreen();
  expect(screen.getByLabelText('กาแฟ')).toBeSelected();
});

test('Cancel clears the selection', async () => {
  await renderLesson();
  await pressControl('Select');
  await pressWord(2, 'กาแฟ');
  expect(screen.getByLabelText('กาแฟ')).toBeSelected();

  await pressControl('Cancel');

  expect(screen.getByLabelText('กาแฟ')).not.toBeSelected();
});

test('Android Back leaves Select mode and stays in the lesson', async () => {
  await renderLesson();
  await pressControl('Select');

  await pressAndroidBack();

  expect(screen.getByLabelText('Select')).not.toBeChecked();
});

test('playback is suspended for as long as Select mode lasts', async () => {
  await renderLesson();
  await advanceTime(2000);

  await pressControl('Select');
  await advanceTime(500);
  expect(screen.getByLabelText('Play')).toBeOnTheScreen();

  await pressControl('Cancel');
  await advanceTime(500);
  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
});
