import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/testing/renderApp';

import { speechWithoutThaiVoice } from '../../dev/fakes/simulatedSpeech';

async function renderGuide() {
  const { dependencies } = await renderApp({ url: 'siang://tones', isOnline: false });
  return { speakThai: jest.spyOn(dependencies.speech, 'speakThai') };
}

test('choosing a tone shows and speaks its example', async () => {
  const { speakThai } = await renderGuide();

  await pressControl('Low');

  expect(screen.getByText('galangal')).toBeOnTheScreen();
  expect(speakThai.mock.calls).toEqual([['ข่า']]);
});

test.each([
  ['a minimal pair', 'Falling tone: ใกล้, near', 'ใกล้'],
  ['the key to the sounds', /^bp\./, 'ปลา'],
])('a word of %s is spoken when pressed', async (_, label, expectedText) => {
  const { speakThai } = await renderGuide();

  await pressControl(label);

  expect(speakThai.mock.calls).toEqual([[expectedText]]);
});

test('a link with an unknown tone opens the mid tone', async () => {
  await renderApp({ url: 'siang://tones?tone=constructor' });

  expect(screen.getByRole('radio', { name: 'Mid' })).toBeChecked();
});

test('without a Thai voice, the guide says how to install one', async () => {
  await renderApp({ url: 'siang://tones', dependencies: { speech: speechWithoutThaiVoice } });

  expect(await screen.findByText(/^No Thai voice is installed/)).toBeOnTheScreen();
});
