import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@/theme';

import { GridRow } from './GridRow';
import { useGridLayout } from './useGridLayout';

const ROW_COUNT = 7;

function SkeletonCard({ isVertical }: { isVertical: boolean }): ReactNode {
  return (
    <Card style={[styles.card, !isVertical && styles.horizontalCard]}>
      {isVertical ? <Skeleton height={110} /> : <Skeleton width="35%" height={72} />}
      <View style={styles.text}>
        <Skeleton width="40%" height={10} />
        <Skeleton width="85%" height={16} />
        <Skeleton width="25%" height={10} />
      </View>
    </Card>
  );
}

export function CatalogSkeleton(): ReactNode {
  const { columnCount, hasVerticalCards } = useGridLayout();
  return (
    <View accessible role="progressbar" aria-label="Loading lessons" style={styles.skeleton}>
      <View style={styles.heading}>
        <Skeleton width={110} height={24} />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <GridRow
          key={rowIndex}
          columnCount={columnCount}
          renderCell={() => <SkeletonCard isVertical={hasVerticalCards} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  card: { padding: 10, borderRadius: radii.row },
  horizontalCard: { flexDirection: 'row' },
  text: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
});
