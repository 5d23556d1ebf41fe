import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/theme';

const LINE_WIDTH_PERCENTAGES = [80, 95, 60, 85, 70, 90];

export function TranscriptSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading the transcript" style={styles.lines}>
      {LINE_WIDTH_PERCENTAGES.map((percentage) => (
        <View key={percentage} style={styles.line}>
          <Skeleton width={`${percentage}%`} height={30} />
          <Skeleton width={`${percentage - 15}%`} height={14} />
          <Skeleton width={`${percentage - 25}%`} height={14} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.xxl, padding: spacing.xl, overflow: 'hidden' },
  line: { gap: 10 },
});
