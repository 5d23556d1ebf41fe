import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsShortWindow, useIsWideWindow } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { type Score, ScoreRing } from './ScoreRing';

const LARGE_WINDOW_RING_SCALE = 1.4;

interface ResultCardProps {
  score: Score;
  title: string;
  message: string;
}

/** The outcome of a finished exercise. It takes the height that the details below it leave. */
export function ResultCard({ score, title, message }: ResultCardProps): ReactNode {
  const isWideWindow = useIsWideWindow();
  const isShortWindow = useIsShortWindow('wordCard');
  const align = isWideWindow ? 'left' : 'center';
  return (
    <Card style={[styles.card, isWideWindow && styles.wideCard]}>
      <ScoreRing {...score} scale={isWideWindow && !isShortWindow ? LARGE_WINDOW_RING_SCALE : 1} />
      <View style={styles.text}>
        <AppText role="heading" variant="screenTitle" align={align}>
          {title}
        </AppText>
        <AppText color="textSecondary" align={align}>
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  wideCard: { flexDirection: 'row', gap: spacing.xxl, paddingVertical: spacing.lg },
  text: { flexShrink: 1, gap: spacing.xs },
});
