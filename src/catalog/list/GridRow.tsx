import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface GridRowProps {
  columnCount: number;
  renderCell: (columnIndex: number) => ReactNode;
}

/** Cells of equal width. They are keyed by column, so that a recycled row reuses them. */
export function GridRow({ columnCount, renderCell }: GridRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  cell: { flex: 1 },
});
