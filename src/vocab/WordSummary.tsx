import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { ThaiText } from '@/components/ThaiText';
import { Romanisation } from '@/pronunciation/Romanisation';
import { spacing, useIsShortWindow } from '@/theme';

import type { SavedWord } from './savedWord';

interface WordSummaryProps {
  word: Pick<SavedWord, 'thai' | 'romanisation' | 'meaning'>;
  style: StyleProp<ViewStyle>;
}

/** The Thai and its romanisation above the saved meaning. */
export function WordSummary({ word, style }: WordSummaryProps): ReactNode {
  const isShortWindow = useIsShortWindow('tabScreen');
  return (
    <View style={[isShortWindow ? styles.shortSummary : styles.summary, style]}>
      <View style={styles.headword}>
        <ThaiText style={styles.text}>{word.thai}</ThaiText>
        <Romanisation text={word.romanisation} style={styles.text} />
      </View>
      <AppText color="textSecondary" numberOfLines={1}>
        {word.meaning}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  shortSummary: { paddingVertical: spacing.xs },
  headword: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
