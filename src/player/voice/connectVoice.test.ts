import { createTestController } from '@/testing/playbackHarness';

import { connectVoice } from './connectVoice';
import { createSimulatedSpeech } from '../../../dev/fakes/simulatedSpeech';

function startVoice(setup?: Parameters<typeof createTestController>[0]) {
  const testController = createTestController(setup);
  const speech = createSimulatedSpeech();
  const speakThai = jest.spyOn(speech, 'speakThai');
  const onInterrupted = jest.fn();
  const disconnectVoice = connectVoice(testController.controller, speech, onInterrupted);
  const getSpokenTexts = () => speakThai.mock.calls.map(([text]) => text);
  return { ...testController, speech, speakThai, getSpokenTexts, onInterrupted, disconnectVoice };
}

test('the voice reads from the current line to the end of the lesson', async () => {
  const { controller, getSpokenTexts } = startVoice({ startMs: 10_000 });

  await jest.advanceTimersByTimeAsync(20_000);

  expect(getSpokenTexts()).toEqual(['หวานไหม', 'ขอน้ำแข็ง', 'ขอบคุณ']);
  expect(controller.getSnapshot().hasEnded).toBe(true);
});

test('the highlight follows the voice', async () => {
  const { recordChanges } = startVoice();
  const activeIndexes = recordChanges('activeLineIndex');

  await jest.advanceTimersByTimeAsync(20_000);

  expect(activeIndexes).toEqual([1, 2, 3, 4, null]);
});

test('Slow sets the rate of the voice', async () => {
  const { speakThai } = startVoice({ playbackRate: 0.5 });

  await jest.advanceTimersByTimeAsync(500);

  expect(speakThai).toHaveBeenCalledWith('สวัสดีมะลิ', 0.5);
});

test('Loop repeats the spoken line', async () => {
  const { controller, getSpokenTexts } = startVoice({ startMs: 17_000 });

  controller.toggleLoop();
  await jest.advanceTimersByTimeAsync(3000);

  expect(getSpokenTexts()).toEqual(['ขอบคุณ', 'ขอบคุณ', 'ขอบคุณ']);
});

test('Replay interrupts the line and reads it again', async () => {
  const { controller, getSpokenTexts } = startVoice({ startMs: 13_000 });
  await jest.advanceTimersByTimeAsync(500);

  controller.replayLine();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getSpokenTexts()).toEqual(['ขอน้ำแข็ง', 'ขอน้ำแข็ง', 'ขอบคุณ']);
});

test('with pause after each line, Play reads exactly the next line', async () => {
  const { controller, getSpokenTexts } = startVoice({ practiceMode: 'pauseAfterLine' });
  await jest.advanceTimersByTimeAsync(10_000);

  controller.startPlayback();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getSpokenTexts()).toEqual(['สวัสดีมะลิ', 'ขอกาแฟเย็น']);
});

test('disconnecting stops the utterance', async () => {
  const { disconnectVoice, speakThai } = startVoice();
  await jest.advanceTimersByTimeAsync(500);

  disconnectVoice();

  await expect(speakThai.mock.results[0]?.value).resolves.toBe('stopped');
});

test('a suspended lesson does not stop a word that the voice is speaking', async () => {
  const { controller, speech } = startVoice();
  await jest.advanceTimersByTimeAsync(500);
  controller.suspendPlayback();
  const wordUtterance = speech.speakThai('กาแฟ');

  controller.suspendPlayback();
  await jest.advanceTimersByTimeAsync(1000);

  await expect(wordUtterance).resolves.toBe('finished');
});

test('a failed utterance pauses on its line and is reported', async () => {
  const { controller, speakThai, onInterrupted } = startVoice();
  speakThai.mockResolvedValue('failed');

  await jest.advanceTimersByTimeAsync(10_000);

  expect(controller.getSnapshot()).toMatchObject({ activeLineIndex: 0, isPlaying: false });
  expect(onInterrupted.mock.calls).toEqual([['failed']]);
});
