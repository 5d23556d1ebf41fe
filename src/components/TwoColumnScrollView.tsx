import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from './ScreenScrollView';
import { spacing, useIsWideWindow } from '@/theme';

interface TwoColumnScrollViewProps {
  children: [firstColumn: ReactNode, secondColumn: ReactNode];
}

/** Puts its two children side by side in a wide window, and one above the other otherwise. */
export function TwoColumnScrollView({
  children: [firstColumn, secondColumn],
}: TwoColumnScrollViewProps): ReactNode {
  const isWideWindow = useIsWideWindow();
  const columnStyle = [styles.column, isWideWindow && styles.halfColumn];
  return (
    <ScreenScrollView contentContainerStyle={isWideWindow && styles.row}>
      <View style={columnStyle}>{firstColumn}</View>
      <View style={columnStyle}>{secondColumn}</View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: spacing.lg },
  halfColumn: { flex: 1 },
});
