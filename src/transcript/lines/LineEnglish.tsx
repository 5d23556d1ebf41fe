import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { TranscriptLine } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '@/theme';

import { lineRevealed, selectIsEnglishHidden } from '../transcriptSlice';
import { useTranscriptDispatch, useTranscriptSelector } from '../TranscriptStore';

interface LineEnglishProps {
  line: TranscriptLine;
  isActive: boolean;
  scale: number;
}

/** A line's English or, while Focus hides it, the button that reveals it. */
export function LineEnglish({ line, isActive, scale }: LineEnglishProps): ReactNode {
  const styles = useStyles();
  const dispatch = useTranscriptDispatch();
  const isHidden = useTranscriptSelector((state) => selectIsEnglishHidden(state, line.index));

  if (line.english === '') return null;
  if (!isHidden) {
    return (
      <AppText color={isActive ? 'text' : 'textSecondary'} scale={scale}>
        {line.english}
      </AppText>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`Tap to reveal line ${line.index + 1}`}
      onPress={() => dispatch(lineRevealed(line.index))}
      style={styles.revealButton}
    >
      {({ pressed }) => (
        <View style={[styles.pill, pressed && styles.pressedPill]}>
          <Icon name="eye-outline" size={15} color="textSecondary" />
          <AppText variant="captionStrong" color="textSecondary">
            Tap to reveal
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  revealButton: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -6,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    backgroundColor: colors.tint,
    borderRadius: radii.pill,
  },
  pressedPill: { backgroundColor: colors.tintStrong },
}));
