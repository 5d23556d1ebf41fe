import { Platform } from 'react-native';

export const NO_THAI_VOICE_MESSAGE =
  Platform.OS === 'ios'
    ? 'No Thai voice is installed. Add one in Settings › Accessibility › Spoken Content › Voices › Thai.'
    : 'No Thai voice is installed. In Settings, open Text-to-speech output › Install voice data › Thai.';

export const SPEECH_FAILED_MESSAGE = 'The Thai voice could not speak. Try again.';
