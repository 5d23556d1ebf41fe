import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '@/theme';

interface TabHeaderProps {
  title: string;
  caption?: string;
}

export function TabHeader({ title, caption }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
