import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { useAnnouncement } from '@/device/useAnnouncement';
import { SourceLine } from '@/pronunciation/SourceLine';
import { durationsMs, spacing, useIsWideWindow } from '@/theme';
import type { SavedWord } from '@/vocab/savedWord';

const MAX_HEADLINE_LENGTH = 16;
const REVEAL_ANIMATION = FadeInDown.duration(durationsMs.transition);

export function CardBack({ word, scale }: { word: SavedWord; scale: number }): ReactNode {
  const isWideWindow = useIsWideWindow();
  useAnnouncement(word.meaning);

  return (
    <Animated.View entering={REVEAL_ANIMATION} style={styles.back}>
      <View style={isWideWindow ? styles.wideDefinition : styles.definition}>
        {word.pos !== '' && <SectionLabel align="center">{word.pos}</SectionLabel>}
        <AppText
          variant={word.meaning.length > MAX_HEADLINE_LENGTH ? 'sectionTitle' : 'screenTitle'}
          align="center"
          scale={scale}
        >
          {word.meaning}
        </AppText>
      </View>
      {word.note !== '' && (
        <View accessible aria-label={`Your note: ${word.note}`} style={styles.note}>
          <Icon name="create-outline" size={18} color="textMuted" />
          <AppText color="textSecondary" scale={scale} style={styles.noteText}>
            {word.note}
          </AppText>
        </View>
      )}
      <SourceLine {...word.sourceLine} scale={scale} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  back: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  definition: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  wideDefinition: { gap: spacing.xs, paddingBottom: spacing.md },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  noteText: { flexShrink: 1 },
});
