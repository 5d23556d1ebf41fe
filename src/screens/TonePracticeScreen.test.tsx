import { screen } from '@testing-library/react-native';

import { setAppState } from '@/testing/device';
import { pressControl, renderApp } from '@/testing/renderApp';
import { pressGuardedControl } from '@/testing/review';
import { buildSavedWord } from '@/testing/wordFactories';
import { selectWords } from '@/vocab/selectors';

import { createSimulatedSpeech } from '../../dev/fakes/simulatedSpeech';

const ice = buildSavedWord({ thai: 'น้ำแข็ง', romanisation: 'nám-kɛ̌ng', meaning: 'ice' });
const horse = buildSavedWord({ thai: 'ม้า', romanisation: 'máa', meaning: 'horse' });

async function renderPractice(word, { hasThaiVoice = true } = {}) {
  const speech = createSimulatedSpeech();
  jest.spyOn(speech, 'speakThai');
  jest.spyOn(speech, 'hasThaiVoice').mockResolvedValue(hasThaiVoice);
  const { store } = await renderApp({
    url: 'siang://review',
    isOnline: false,
    words: [word],
    dependencies: { speech },
  });
  await pressControl('Practise tones');
  return { speech, store };
}

/** Answers one question about a word of one syllable with each of `toneLabels`. */
async function answerQuestions(toneLabels: string[]) {
  for (const toneLabel of toneLabels) {
    await pressGuardedControl(toneLabel);
    await pressGuardedControl('Continue');
  }
}

test('each question speaks its word once', async () => {
  const { speech } = await renderPractice(horse);

  await answerQuestions(['High']);

  expect(speech.speakThai.mock.calls).toEqual([['ม้า'], ['ม้า']]);
});

test('the tones are absent from text, labels and colours until the last syllable is answered', async () => {
  await renderPractice(ice);

  await pressGuardedControl('Low');

  expect(screen.queryByText(/nám|kɛ̌ng/)).toBeNull();
  expect(screen.queryByLabelText(/nám|kɛ̌ng|high|rising/)).toBeNull();
  expect(screen.getByText('nam')).toHaveStyle({ color: '#102A43' });
  expect(screen.getByText('kɛng')).toHaveStyle({ color: '#102A43' });
});

test('the feedback gives the tone of each syllable and any wrong choice', async () => {
  await renderPractice(ice);

  await pressGuardedControl('High');
  await pressControl('Low');

  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(screen.getByLabelText('nám, high tone, correct')).toBeOnTheScreen();
  expect(screen.getByLabelText('kɛ̌ng, rising tone, not low')).toBeOnTheScreen();
});

test('a choice can be cleared before the last syllable is answered', async () => {
  await renderPractice(ice);
  await pressGuardedControl('Low');

  await pressControl('nam, you chose low');

  expect(screen.getByLabelText('nam, current syllable')).toBeOnTheScreen();
});

test('a double tap on a tone does not skip the feedback', async () => {
  await renderPractice(horse);

  await pressGuardedControl('High');
  await pressControl('Continue');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

describe('after ten questions', () => {
  const toneLabels = ['Rising', 'Mid', 'Rising', ...Array(7).fill('High')];

  test('the result names the tones most often confused', async () => {
    await renderPractice(horse);

    await answerQuestions(toneLabels);

    expect(screen.getByText('7 of 10 correct')).toBeOnTheScreen();
    expect(screen.getByLabelText('High and rising, 2 times')).toBeOnTheScreen();
  });

  test('the review schedule is unchanged', async () => {
    const { store } = await renderPractice(horse);

    await answerQuestions(toneLabels);

    expect(selectWords(store.getState())).toEqual([horse]);
  });

  test('"Practise again" starts a new round', async () => {
    await renderPractice(horse);
    await answerQuestions(toneLabels);

    await pressGuardedControl('Practise again');

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });
});

describe('without a Thai voice', () => {
  test('the learner can practise without sound', async () => {
    const { speech } = await renderPractice(horse, { hasThaiVoice: false });

    await pressControl('Practise without sound');

    expect(screen.getByText('Which tone is it?')).toBeOnTheScreen();
    expect(speech.speakThai).not.toHaveBeenCalled();
  });

  test('the practice starts when the learner returns with a voice installed', async () => {
    const { speech } = await renderPractice(horse, { hasThaiVoice: false });
    await screen.findByText(/^No Thai voice is installed/);

    await setAppState('background');
    speech.hasThaiVoice.mockResolvedValue(true);
    await setAppState('active');

    expect(await screen.findByText('Which tone is it?')).toBeOnTheScreen();
  });
});

test('without saved words, the screen says how to get some', async () => {
  await renderApp({ url: 'siang://tones/practice' });

  expect(await screen.findByText(/^Save a few words in a lesson/)).toBeOnTheScreen();
});
