import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridRow } from './GridRow';
import { useGridLayout } from './useGridLayout';
import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@/theme';

const ROW_COUNT = 7;

export function CatalogSkeleton(): ReactNode {
  const { columnCount, hasVerticalCards } = useGridLayout();
  const cardHeight = hasVerticalCards ? 210 : 94;
  return (
    <View accessible role="progressbar" aria-label="Loading lessons" style={styles.skeleton}>
      <View style={styles.heading}>
        <Skeleton width={110} height={24} />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <GridRow
          key={rowIndex}
          columnCount={columnCount}
          renderCell={() => <Skeleton height={cardHeight} borderRadius={radii.row} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
