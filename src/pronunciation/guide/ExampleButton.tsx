import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';

import { useSpeakThai } from '../useSpeakThai';
import type { ExampleWord } from './guideContent';

interface ExampleButtonProps {
  word: ExampleWord;
  /** What the word is an example of, for screen readers. */
  subject: string;
  style: StyleProp<ViewStyle>;
  iconStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Speaks `word` when pressed. A speaker icon follows its children. */
export function ExampleButton({
  word,
  subject,
  style,
  iconStyle,
  children,
}: ExampleButtonProps): ReactNode {
  const { speakThai, isSpeaking } = useSpeakThai();
  return (
    <PressableSurface
      aria-label={`${subject}: ${word.thai}, ${word.meaning}`}
      accessibilityHint="Speaks the word"
      onPress={() => void speakThai(word.thai)}
      style={style}
    >
      {children}
      <View style={iconStyle}>
        <Icon
          name={isSpeaking ? 'volume-high' : 'volume-medium-outline'}
          color={isSpeaking ? 'text' : 'textMuted'}
        />
      </View>
    </PressableSurface>
  );
}
