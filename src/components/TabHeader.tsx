import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsShortWindow } from '@/theme';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  caption?: string;
}

export function TabHeader({ title, caption }: TabHeaderProps): ReactNode {
  const isShortWindow = useIsShortWindow('tabScreen');
  return (
    <View style={[styles.header, isShortWindow && styles.shortHeader]}>
      <AppText role="heading" variant={isShortWindow ? 'sectionTitle' : 'screenTitle'}>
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
  shortHeader: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
