import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useShowToast } from '@/components/Toast';
import { useDependencies } from '@/dependencies';

import type { SpeechOutcome } from './speech';
import { NO_THAI_VOICE_MESSAGE, SPEECH_FAILED_MESSAGE } from './speechMessages';

interface ThaiSpeaker {
  speakThai: (text: string) => Promise<void>;
  isSpeaking: boolean;
}

/** Speaks with the device's Thai voice, explains a failure, and stops on blur or unmount. */
export function useSpeakThai(): ThaiSpeaker {
  const { speech } = useDependencies();
  const showToast = useShowToast();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const currentUtteranceRef = useRef<Promise<SpeechOutcome>>(null);

  const speakThai = useCallback(
    async (text: string) => {
      const utterance = speech.speakThai(text);
      currentUtteranceRef.current = utterance;
      setIsSpeaking(true);
      const outcome = await utterance;
      if (currentUtteranceRef.current !== utterance) return;
      currentUtteranceRef.current = null;
      setIsSpeaking(false);
      if (outcome === 'noThaiVoice') showToast(NO_THAI_VOICE_MESSAGE);
      if (outcome === 'failed') showToast(SPEECH_FAILED_MESSAGE);
    },
    [showToast, speech],
  );

  useFocusEffect(
    useCallback(() => {
      return function stopOwnUtterance() {
        if (currentUtteranceRef.current) speech.stopSpeaking();
      };
    }, [speech]),
  );

  return { speakThai, isSpeaking };
}
