import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';

import { useSpeakThai } from './useSpeakThai';

interface SpeakButtonProps {
  thai: string;
  label?: string;
  variant?: 'surface' | 'plain';
  /** Called first; the Lesson screen pauses its video here. */
  onBeforeSpeak?: () => void;
}

export function SpeakButton({
  thai,
  label = 'Hear the word',
  variant,
  onBeforeSpeak,
}: SpeakButtonProps): ReactNode {
  const { speakThai, isSpeaking } = useSpeakThai();
  return (
    <IconButton
      icon={isSpeaking ? 'volume-high' : 'volume-medium-outline'}
      iconSize={22}
      label={label}
      variant={variant}
      onPress={() => {
        onBeforeSpeak?.();
        void speakThai(thai);
      }}
    />
  );
}
