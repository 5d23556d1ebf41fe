import * as ExpoSpeech from 'expo-speech';

import { deviceSpeech } from './speech';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const { getAvailableVoicesAsync, speak, stop } = jest.mocked(ExpoSpeech);

function buildVoice(identifier: string, language = 'th-TH', quality = 'Default') {
  return { identifier, name: identifier, language, quality };
}

/** Returns the pending outcome and the options that reached the speech engine. */
async function startUtterance(text = 'กาแฟ', rate?: number) {
  const outcome = deviceSpeech.speakThai(text, rate);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, options: speak.mock.lastCall?.[1] };
}

beforeEach(() => {
  jest.clearAllMocks();
  getAvailableVoicesAsync.mockResolvedValue([buildVoice('samantha', 'en-US'), buildVoice('kanya')]);
});

test('an utterance names the Thai voice, the language without a region, and the rate', async () => {
  const { options } = await startUtterance('กาแฟ', 0.75);

  expect(options).toMatchObject({ voice: 'kanya', language: 'th', rate: 0.75 });
});

test('an enhanced Thai voice is preferred', async () => {
  getAvailableVoicesAsync.mockResolvedValue([
    buildVoice('kanya'),
    buildVoice('narisa', 'th-TH', 'Enhanced'),
  ]);

  const { options } = await startUtterance();

  expect(options.voice).toBe('narisa');
});

test.each([
  ['voices of other languages', async () => [buildVoice('en', 'en-TH'), buildVoice('thl', 'thl')]],
  ['only a network voice', async () => [buildVoice('th-th-x-thc-network')]],
  ['no voice list', () => Promise.reject(new Error('unable to get voices'))],
])('a device with %s speaks nothing', async (_, getVoices) => {
  getAvailableVoicesAsync.mockImplementation(getVoices);

  expect(await deviceSpeech.hasThaiVoice()).toBe(false);
  expect(await deviceSpeech.speakThai('กาแฟ')).toBe('noThaiVoice');
  expect(speak).not.toHaveBeenCalled();
});

test('the engine is stopped before an utterance, so utterances never queue', async () => {
  await startUtterance();

  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

test('of two simultaneous requests, only the later is spoken', async () => {
  void deviceSpeech.speakThai('ชา');
  await startUtterance('กาแฟ');

  expect(speak.mock.calls.map(([text]) => text)).toEqual(['กาแฟ']);
});

test('a stop during the voice look-up cancels the utterance', async () => {
  const outcome = deviceSpeech.speakThai('กาแฟ');

  deviceSpeech.stopSpeaking();

  expect(await outcome).toBe('stopped');
  expect(speak).not.toHaveBeenCalled();
});

test.each([
  ['onDone', 'finished'],
  ['onStopped', 'stopped'],
  ['onError', 'failed'],
])('%s resolves the utterance as %s', async (callbackName, expectedOutcome) => {
  const { outcome, options } = await startUtterance();

  options[callbackName]();

  expect(await outcome).toBe(expectedOutcome);
});

test('a stopped utterance that iOS reports as done resolves as stopped', async () => {
  const { outcome, options } = await startUtterance();

  deviceSpeech.stopSpeaking();
  options.onDone();

  expect(await outcome).toBe('stopped');
});
