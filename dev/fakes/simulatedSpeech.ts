import type { Speech, SpeechOutcome } from '@/pronunciation/speech';

const SPEECH_MS_PER_CHARACTER = 90;

/** A silent Thai voice that takes about as long as a real one. */
export function createSimulatedSpeech(): Speech {
  let stopUtterance: (() => void) | undefined;
  return {
    hasThaiVoice: async () => true,
    speakThai(text, rate = 1) {
      stopUtterance?.();
      return new Promise<SpeechOutcome>((resolve) => {
        const durationMs = (text.length * SPEECH_MS_PER_CHARACTER) / rate;
        const timeout = setTimeout(() => resolve('finished'), durationMs);
        stopUtterance = () => {
          clearTimeout(timeout);
          resolve('stopped');
        };
      });
    },
    stopSpeaking: () => stopUtterance?.(),
  };
}

export const speechWithoutThaiVoice: Speech = {
  hasThaiVoice: async () => false,
  speakThai: async () => 'noThaiVoice',
  stopSpeaking() {},
};
