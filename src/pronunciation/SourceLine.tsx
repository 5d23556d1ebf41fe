import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ThaiText } from '@/components/ThaiText';
import { createThemedStyles, radii, spacing } from '@/theme';

import { SpeakButton } from './SpeakButton';

interface SourceLineProps {
  thai: string;
  english: string;
  /** The word's UTF-16 offsets in `thai`, end exclusive. */
  startChar: number;
  endChar: number;
  scale?: number;
  onBeforeSpeak?: () => void;
}

/** The line that a word came from, with the word highlighted and a button that speaks the line. */
export function SourceLine({
  thai,
  english,
  startChar,
  endChar,
  scale = 1,
  onBeforeSpeak,
}: SourceLineProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.text}>
        <ThaiText variant="thaiSmall" scale={scale}>
          {thai.slice(0, startChar)}
          <Text style={styles.word}>{thai.slice(startChar, endChar)}</Text>
          {thai.slice(endChar)}
        </ThaiText>
        {english !== '' && (
          <AppText variant="caption" color="textSecondary" scale={scale}>
            {english}
          </AppText>
        )}
      </View>
      <SpeakButton
        thai={thai}
        label="Hear the line"
        variant="plain"
        onBeforeSpeak={onBeforeSpeak}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tint,
    borderRadius: radii.button,
  },
  text: { flex: 1, paddingBottom: spacing.xs },
  word: { backgroundColor: colors.savedHighlight },
}));
