import type { Speech, SpeechOutcome } from '@/pronunciation/speech';

import type { PlaybackController } from '../playback/createPlaybackController';
import { findLineIndex, getLine } from '../playback/timeline';
import type { EngineCommand } from '../playback/types';

/** The silence before and after each utterance, which keeps lines apart. */
const SILENCE_MS = 250;

/**
 * Makes the device's Thai voice the engine of `controller` and starts playback. `onInterrupted`
 * receives the outcome of an utterance that did not finish. Returns the function that disconnects.
 */
export function connectVoice(
  controller: PlaybackController,
  speech: Speech,
  onInterrupted: (outcome: SpeechOutcome) => void,
): () => void {
  let rate = 1;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let currentUtterance: Promise<SpeechOutcome> | null = null;

  async function speakLine(thai: string): Promise<void> {
    const utterance = speech.speakThai(thai, rate);
    currentUtterance = utterance;
    const outcome = await utterance;
    if (currentUtterance !== utterance) return;
    currentUtterance = null;
    if (outcome === 'finished') {
      silenceTimer = setTimeout(() => controller.dispatch({ type: 'lineSpoken' }), SILENCE_MS);
    } else {
      controller.pausePlayback();
      onInterrupted(outcome);
    }
  }

  function stopLine(): void {
    clearTimeout(silenceTimer);
    // The Word sheet shares the voice, and its utterance must not be stopped.
    if (currentUtterance) speech.stopSpeaking();
    currentUtterance = null;
  }

  function runCommand(command: EngineCommand): void {
    if (command.type === 'setRate') {
      rate = command.rate;
    } else if (command.type === 'pause') {
      stopLine();
    } else if (command.type === 'playFrom') {
      stopLine();
      const { thai } = getLine(controller.lines, findLineIndex(controller.lines, command.timeMs));
      silenceTimer = setTimeout(() => void speakLine(thai), SILENCE_MS);
    }
  }

  const detachEngine = controller.attachEngine(
    { kind: 'voice', runCommand },
    { shouldAutoplay: true },
  );
  return function disconnectVoice() {
    stopLine();
    detachEngine();
  };
}
