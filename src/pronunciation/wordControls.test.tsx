// SpeakButton, SourceLine and ToneTiles, as Word detail shows them.
import { screen, within } from '@testing-library/react-native';

import { advanceTime } from '@/testing/device';
import { pressControl, renderApp } from '@/testing/renderApp';
import { buildSavedWord } from '@/testing/wordFactories';

import { createSimulatedSpeech } from '../../dev/fakes/simulatedSpeech';

const ice = buildSavedWord({ thai: 'น้ำแข็ง', romanisation: 'nám-kɛ̌ng', meaning: 'ice' });

async function renderWordDetail() {
  const speech = createSimulatedSpeech();
  const spies = {
    speakThai: jest.spyOn(speech, 'speakThai'),
    stopSpeaking: jest.spyOn(speech, 'stopSpeaking'),
  };
  await renderApp({ url: 'siang://vocab/น้ำแข็ง', words: [ice], dependencies: { speech } });
  return spies;
}

test.each([
  ['Hear the word', 'น้ำแข็ง'],
  ['Hear the line', 'ขอน้ำแข็งหน่อย'],
])('"%s" speaks %s', async (label, expectedText) => {
  const { speakThai } = await renderWordDetail();

  await pressControl(label);

  expect(speakThai.mock.calls).toEqual([[expectedText]]);
});

test.each([
  ['noThaiVoice', /^No Thai voice is installed\..*Settings/],
  ['failed', /^The Thai voice could not speak/],
])('the outcome %s is explained', async (outcome, expectedMessage) => {
  const { speakThai } = await renderWordDetail();
  speakThai.mockResolvedValue(outcome);

  await pressControl('Hear the word');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('leaving the screen stops its utterance', async () => {
  const { stopSpeaking } = await renderWordDetail();
  await pressControl('Hear the line');

  await pressControl('Back');

  expect(stopSpeaking).toHaveBeenCalled();
});

test('leaving the screen after its utterance has ended does not stop the shared voice', async () => {
  const { stopSpeaking } = await renderWordDetail();
  await pressControl('Hear the word');
  await advanceTime(2000);

  await pressControl('Back');

  expect(stopSpeaking).not.toHaveBeenCalled();
});

test('the source line highlights the word', async () => {
  await renderWordDetail();

  const sourceLine = screen.getByText('ขอน้ำแข็งหน่อย');

  expect(within(sourceLine).getByText('น้ำแข็ง')).toHaveStyle({ backgroundColor: '#FCEFC7' });
});

test('a tone tile opens the guide at its tone', async () => {
  await renderWordDetail();

  await pressControl('kɛ̌ng, rising tone');

  expect(screen.getByRole('heading', { name: 'Rising tone' })).toBeOnTheScreen();
});
