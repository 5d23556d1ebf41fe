import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Headword } from '@/pronunciation/Headword';
import { Romanisation } from '@/pronunciation/Romanisation';
import { SpeakButton } from '@/pronunciation/SpeakButton';
import { getSpokenSpelling } from '@/pronunciation/spokenSpelling';
import { ToneContour } from '@/pronunciation/ToneContour';
import { durationsMs, spacing, useIsShortWindow } from '@/theme';
import type { SavedWord } from '@/vocab/savedWord';

const MOVE_TRANSITION = LinearTransition.duration(durationsMs.transition);

export function CardFront({ word, scale }: { word: SavedWord; scale: number }): ReactNode {
  const isShortWindow = useIsShortWindow('wordCard');
  return (
    <Animated.View layout={MOVE_TRANSITION}>
      <Headword thai={word.thai} scale={scale} />
      <View style={[styles.pronunciation, isShortWindow && styles.row]}>
        <View style={styles.syllables}>
          <Romanisation
            text={word.romanisation}
            variant="romanisationLarge"
            align="center"
            scale={scale}
          />
          <View
            accessible
            role="img"
            aria-label={`Tones: ${word.tones.join(', ')}`}
            style={styles.contours}
          >
            {word.tones.map((tone, index) => (
              <ToneContour key={index} tone={tone} width={40} />
            ))}
          </View>
        </View>
        <SpeakButton thai={getSpokenSpelling(word)} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pronunciation: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  row: { flexDirection: 'row' },
  syllables: { flexShrink: 1, gap: spacing.xs },
  contours: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
