import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsWideWindow } from '@/theme';

import { ScreenScrollView } from './ScreenScrollView';

/** Its Column children are side by side in a wide window and stacked in a narrow one. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isWideWindow = useIsWideWindow();
  return <View style={[styles.column, isWideWindow && styles.row]}>{children}</View>;
}

export function ColumnsScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenScrollView>
      <Columns>{children}</Columns>
    </ScreenScrollView>
  );
}

export function Column({ children }: { children: ReactNode }): ReactNode {
  const isWideWindow = useIsWideWindow();
  return <View style={[styles.column, isWideWindow && styles.wideColumn]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { gap: spacing.lg },
  wideColumn: { flex: 1 },
});
