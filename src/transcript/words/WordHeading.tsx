import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lemma } from '@/api/types';
import { ThaiText } from '@/components/ThaiText';
import { usePlayback } from '@/player/PlaybackContext';
import { Romanisation } from '@/pronunciation/Romanisation';
import { SpeakButton } from '@/pronunciation/SpeakButton';
import { getSpokenSpelling } from '@/pronunciation/spokenSpelling';
import { spacing } from '@/theme';

interface WordHeadingProps {
  lemma: Lemma;
  isCompact: boolean;
  scale: number;
}

export function WordHeading({ lemma, isCompact, scale }: WordHeadingProps): ReactNode {
  const { suspendPlayback } = usePlayback();
  return (
    <>
      <View style={styles.spellings}>
        <ThaiText role="heading" variant={isCompact ? 'thai' : 'thaiWord'} scale={scale}>
          {lemma.thai}
        </ThaiText>
        <Romanisation
          text={lemma.romanisation}
          variant={isCompact ? 'romanisation' : 'romanisationLarge'}
          scale={scale}
          style={styles.romanisation}
        />
      </View>
      <SpeakButton
        thai={getSpokenSpelling(lemma)}
        variant={isCompact ? 'plain' : 'surface'}
        onBeforeSpeak={suspendPlayback}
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
  romanisation: { paddingBottom: spacing.sm },
});
