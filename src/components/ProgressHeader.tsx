import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';

interface ProgressHeaderProps {
  closeLabel: string;
  completedCount: number;
  totalCount: number;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

/** The header of an exercise with several steps: Close, a progress bar and the current step. */
export function ProgressHeader({
  closeLabel,
  completedCount,
  totalCount,
  children,
}: ProgressHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="close" label={closeLabel} onPress={() => navigation.goBack()} />
      <View style={styles.progress}>
        <ProgressBar label="Progress" fraction={completedCount / totalCount} />
      </View>
      <AppText variant="captionStrong" color="textMuted" style={styles.step}>
        {Math.min(completedCount + 1, totalCount)} of {totalCount}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  progress: { flex: 1 },
  step: { fontVariant: ['tabular-nums'] },
});
