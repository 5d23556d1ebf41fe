import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface StackHeaderProps {
  title: string;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

/** The header of a pushed screen: Back, the title and optional controls. */
export function StackHeader({ title, children }: StackHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <BackButton />
      <AppText role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  title: { flex: 1, marginRight: spacing.sm },
  controls: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
