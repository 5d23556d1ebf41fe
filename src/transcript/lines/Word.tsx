import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { ThaiText } from '@/components/ThaiText';
import { useAppSelector } from '@/store/hooks';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '@/theme';
import type { WordSource } from '@/vocab/saveWords';
import { selectIsLemmaSaved } from '@/vocab/selectors';

import { selectIsSelected } from '../transcriptSlice';
import { useTranscriptSelector } from '../TranscriptStore';

// Any wider, the gaps around a one-letter word look like the end of a phrase.
const MIN_WORD_WIDTH = 28;

interface WordProps {
  /** The word with any attached marks. */
  text: string;
  label: string;
  /** Undefined if the dictionary lacks the word. */
  word: WordSource | undefined;
  scale: number;
  onPress: () => void;
}

export function Word({ text, label, word, scale, onPress }: WordProps): ReactNode {
  const styles = useStyles();
  const isSaved = useAppSelector((state) => !!word && selectIsLemmaSaved(state, word.lemma.id));
  const isSelected = useTranscriptSelector((state) => !!word && selectIsSelected(state, word));
  return (
    // Not a PressableSurface: an animated style for every word would slow scrolling.
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={isSaved ? 'saved' : undefined}
      accessibilityLanguage="th"
      onPress={onPress}
      style={({ pressed }) => [
        styles.word,
        isSaved && styles.saved,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <ThaiText color={isSelected ? 'onPrimary' : 'text'} scale={scale}>
        {text}
      </ThaiText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  word: {
    minWidth: MIN_WORD_WIDTH,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.token,
  },
  saved: { backgroundColor: colors.savedHighlight },
  pressed: { backgroundColor: colors.tintStrong },
  selected: { backgroundColor: colors.primary },
}));
