import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/theme';

// FlashList's estimate for an unmeasured row, so that measuring a skeleton row moves no other row.
const ROW_HEIGHT = 200;
const ROW_COUNT = 4;
const LINE_WIDTH_PERCENTAGES = [90, 70];

/** Stands in for two lines. */
export function SkeletonRow(): ReactNode {
  return (
    <View style={styles.row}>
      {LINE_WIDTH_PERCENTAGES.map((percentage) => (
        <View key={percentage} style={styles.line}>
          <Skeleton width={`${percentage}%`} height={28} />
          <Skeleton width={`${percentage - 15}%`} height={12} />
          <Skeleton width={`${percentage - 25}%`} height={12} />
        </View>
      ))}
    </View>
  );
}

export function TranscriptSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading the transcript" style={styles.rows}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingTop: spacing.xs },
  row: { height: ROW_HEIGHT, justifyContent: 'space-around', paddingHorizontal: spacing.xl },
  line: { gap: spacing.sm },
});
