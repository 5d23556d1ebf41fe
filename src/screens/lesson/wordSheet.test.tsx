import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressAndroidBack } from '@/testing/device';
import { buildLesson, buildTranscript } from '@/testing/factories';
import { pressWord, renderLesson, withinWordSheet } from '@/testing/lesson';
import { pressControl } from '@/testing/renderApp';
import { buildSavedWord } from '@/testing/wordFactories';
import { selectWordCount } from '@/vocab/selectors';

const PLAYING_STATE = 1;
const PAUSED_STATE = 2;

/** In line 2, เย็น has the meaning "evening". */
function buildEveningTranscript() {
  const transcript = buildTranscript();
  transcript.lines[1]!.tokens[2]!.meaningIndex = 1;
  const senses = { meanings: ['cold', 'evening'], meaningPos: ['adjective', 'noun'] };
  const lemmas = transcript.lemmas.map((lemma) =>
    lemma.id === 'เย็น' ? { ...lemma, ...senses } : lemma,
  );
  return { ...transcript, lemmas };
}

test('acceptance 3: a subscriber sees the tones of a word and saves it to Vocab', async () => {
  await renderLesson({
    lessons: [buildLesson({ isPreview: false })],
    isSubscribed: true,
    words: [buildSavedWord({ thai: 'กาแฟ' })],
  });

  await pressWord(4, 'น้ำแข็ง');
  expect(withinWordSheet().getByText('nám-kɛ̌ng')).toBeOnTheScreen();
  expect(withinWordSheet().getAllByLabelText(/ tone$/)).toHaveLength(2);
  expect(withinWordSheet().getByLabelText('nám, high tone')).toBeOnTheScreen();
  expect(withinWordSheet().getByLabelText('kɛ̌ng, rising tone')).toBeOnTheScreen();

  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Vocab');
  expect(screen.getByText('2 words')).toBeOnTheScreen();
});

test('Save stores the word and changes to "Saved ✓"', async () => {
  const { store } = await renderLesson();
  await pressWord(2, 'กาแฟ');

  await pressControl('Save');

  expect(screen.getByLabelText('Saved ✓')).toBeOnTheScreen();
  expect(selectWordCount(store.getState())).toBe(1);
});

test('saving a saved word says "Already saved"', async () => {
  await renderLesson({ words: [buildSavedWord({ thai: 'กาแฟ' })] });
  await pressWord(2, 'กาแฟ');

  await pressControl('Saved ✓');

  expect(withinWordSheet().getByText('Already saved')).toBeOnTheScreen();
});

test('the meaning that fits the line comes first, with its part of speech', async () => {
  await renderLesson({ transcripts: [buildEveningTranscript()] });

  await pressWord(2, 'เย็น');

  expect(screen.getByLabelText('Word')).toHaveTextContent(/noun.*evening.*adjective.*cold/);
});

test('the sheet shows the line that the word came from', async () => {
  await renderLesson();

  await pressWord(2, 'กาแฟ');

  expect(withinWordSheet().getByText('ขอกาแฟเย็น')).toBeOnTheScreen();
});

test('the text size setting applies to the sheet', async () => {
  await renderLesson({ settings: { textScale: 1.5 } });

  await pressWord(2, 'กาแฟ');

  expect(withinWordSheet().getByText('ขอกาแฟเย็น')).toHaveStyle({ fontSize: 28.5 });
});

test('a word without a lemma gets an explanation and no sheet', async () => {
  await renderLesson();

  await pressWord(1, 'มะลิ');

  expect(
    screen.getByText('This word isn’t in the dictionary. It may be a name.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Word')).not.toBeOnTheScreen();
});

test('screen readers cannot reach the transcript behind the sheet', async () => {
  await renderLesson();

  await pressWord(2, 'กาแฟ');

  expect(screen.queryByLabelText('Play line 1')).not.toBeOnTheScreen();
});

test.each([
  ['the Close button', () => pressControl('Close')],
  ['Android Back', pressAndroidBack],
  ['the scrim', () => fireEvent.press(screen.getByTestId('sheet-scrim', { hidden: true }))],
  ['a swipe', () => fireEvent(screen.UNSAFE_getByType(BottomSheet), 'close')],
  ['the escape gesture', () => fireEvent(screen.getByLabelText('Word'), 'accessibilityEscape')],
])('%s closes the sheet', async (_control, closeSheet) => {
  await renderLesson();
  await pressWord(2, 'กาแฟ');

  await closeSheet();

  expect(screen.queryByLabelText('Word')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Play line 1')).toBeOnTheScreen();
});

describe('during playback', () => {
  async function renderPlayingLesson() {
    const { dependencies } = await renderLesson();
    await advanceTime(2000);
    return { player: dependencies.videoHost.getPlayer(), speech: dependencies.speech };
  }

  test('opening the sheet pauses the video', async () => {
    const { player } = await renderPlayingLesson();

    await pressWord(2, 'กาแฟ');
    await advanceTime(500);

    expect(player.getPlayerState()).toBe(PAUSED_STATE);
  });

  test('closing the sheet resumes the video', async () => {
    const { player } = await renderPlayingLesson();
    await pressWord(2, 'กาแฟ');
    await advanceTime(500);

    await pressControl('Close');
    await advanceTime(500);

    expect(player.getPlayerState()).toBe(PLAYING_STATE);
  });

  test('closing the sheet leaves a paused video paused', async () => {
    const { player } = await renderPlayingLesson();
    await pressControl('Pause');
    await pressWord(2, 'กาแฟ');

    await pressControl('Close');
    await advanceTime(500);

    expect(player.getPlayerState()).toBe(PAUSED_STATE);
  });

  test.each([
    ['Hear the word', 'กาแฟ'],
    ['Hear the line', 'ขอกาแฟเย็น'],
  ])('"%s" pauses a video that was restarted, and speaks', async (label, expectedText) => {
    const { player, speech } = await renderPlayingLesson();
    const speakThai = jest.spyOn(speech, 'speakThai');
    await pressWord(2, 'กาแฟ');
    await advanceTime(500);
    player.playVideo();
    await advanceTime(500);

    await pressControl(label);
    await advanceTime(100);

    expect(player.getPlayerState()).toBe(PAUSED_STATE);
    expect(speakThai).toHaveBeenCalledWith(expectedText);
  });
});
