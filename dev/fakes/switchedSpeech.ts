import { deviceSpeech, type Speech } from '@/pronunciation/speech';

import { createSimulatedSpeech, speechWithoutThaiVoice } from './simulatedSpeech';
import { getSwitches } from '../panel/switches';

const SPEECH_BY_SWITCH_VALUE = {
  device: deviceSpeech,
  simulated: createSimulatedSpeech(),
  missing: speechWithoutThaiVoice,
};

function getSpeech(): Speech {
  return SPEECH_BY_SWITCH_VALUE[getSwitches().thaiVoice];
}

export const switchedSpeech: Speech = {
  hasThaiVoice: () => getSpeech().hasThaiVoice(),
  speakThai: (text, rate) => getSpeech().speakThai(text, rate),
  stopSpeaking: () => getSpeech().stopSpeaking(),
};
