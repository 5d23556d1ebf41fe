import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lemma } from '@/api/types';
import { ThaiText } from '@/components/ThaiText';
import { spacing } from '@/theme';

import { Romanisation } from './Romanisation';
import { SpeakButton } from './SpeakButton';
import { getSpokenSpelling } from './spokenSpelling';

interface WordHeadingProps {
  word: Pick<Lemma, 'thai' | 'romanisation'>;
  scale: number;
  isCompact?: boolean;
  onBeforeSpeak?: () => void;
}

/** A word's spellings and its speak button, as the children of a row. */
export function WordHeading({
  word,
  scale,
  isCompact = false,
  onBeforeSpeak,
}: WordHeadingProps): ReactNode {
  return (
    <>
      <View style={[styles.spellings, !isCompact && styles.regularSpellings]}>
        <ThaiText selectable role="heading" variant={isCompact ? 'thai' : 'thaiWord'} scale={scale}>
          {word.thai}
        </ThaiText>
        <Romanisation
          text={word.romanisation}
          variant={isCompact ? 'romanisation' : 'romanisationLarge'}
          scale={scale}
          style={styles.romanisation}
        />
      </View>
      <SpeakButton
        thai={getSpokenSpelling(word)}
        variant={isCompact ? 'plain' : 'surface'}
        onBeforeSpeak={onBeforeSpeak}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spellings: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  // Stacked tone marks reach the top of the line.
  regularSpellings: { paddingTop: spacing.sm },
  romanisation: { paddingBottom: spacing.sm },
});
