import type { ReactNode, RefAttributes } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

import { Card } from './Card';

/** A card that fills the screen between its header and footer, and scrolls its content. */
export function ScrollCard({
  contentContainerStyle,
  ...scrollViewProps
}: Omit<ScrollViewProps, 'style'> & RefAttributes<ScrollView>): ReactNode {
  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        {...scrollViewProps}
        style={styles.viewport}
        contentContainerStyle={[styles.content, contentContainerStyle]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: spacing.lg, padding: 0 },
  viewport: { borderRadius: radii.card },
  content: { flexGrow: 1 },
});
