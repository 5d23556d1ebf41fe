import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  /** The action: usually one Button. */
  children?: ReactNode;
}

/** An empty, offline or error state. It fills its parent and scrolls in a small window. */
export function EmptyState({ icon, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IconTile icon={icon} size={72} />
      <AppText color="textSecondary" align="center" scale={1.12} style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  message: { maxWidth: 320 },
  actions: { minWidth: 200, gap: spacing.sm, marginTop: spacing.sm },
});
