import * as ExpoSpeech from 'expo-speech';

export type SpeechOutcome = 'finished' | 'stopped' | 'failed' | 'noThaiVoice';

export interface Speech {
  hasThaiVoice: () => Promise<boolean>;
  /** Stops any current utterance, then speaks `text`. Resolves when the utterance ends. */
  speakThai: (text: string, rate?: number) => Promise<SpeechOutcome>;
  stopSpeaking: () => void;
}

const THAI_LANGUAGE_PATTERN = /^th(-|$)/;

async function findThaiVoice(): Promise<ExpoSpeech.Voice | undefined> {
  // The look-up rejects when Android's speech engine has no voice list.
  const voices = await ExpoSpeech.getAvailableVoicesAsync().catch(() => []);
  const thaiVoices = voices.filter(
    // An Android "-network" voice would upload the text, and fails offline.
    (voice) => THAI_LANGUAGE_PATTERN.test(voice.language) && !voice.identifier.endsWith('-network'),
  );
  return (
    thaiVoices.find((voice) => voice.quality === ExpoSpeech.VoiceQuality.Enhanced) ?? thaiVoices[0]
  );
}

let latestRequestId = 0;

export const deviceSpeech: Speech = {
  hasThaiVoice: async () => (await findThaiVoice()) !== undefined,

  async speakThai(text, rate = 1) {
    const requestId = ++latestRequestId;
    const voice = await findThaiVoice();
    if (!voice) return 'noThaiVoice';
    await ExpoSpeech.stop();
    if (requestId !== latestRequestId) return 'stopped';
    return new Promise((resolve) => {
      ExpoSpeech.speak(text, {
        // Android rejects "th-TH" and then speaks in the device's language.
        language: 'th',
        voice: voice.identifier,
        rate,
        // iOS then lowers other apps' audio during the utterance instead of stopping it.
        useApplicationAudioSession: false,
        // From iOS 15, a stopped utterance can be reported as done.
        onDone: () => resolve(requestId === latestRequestId ? 'finished' : 'stopped'),
        onStopped: () => resolve('stopped'),
        onError: () => resolve('failed'),
      });
    });
  },

  stopSpeaking() {
    latestRequestId++;
    void ExpoSpeech.stop();
  },
};
