import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { radii, spacing } from '@/theme';

const SKELETON_LINE_WIDTHS = ['80%', '60%', '70%'] as const;

interface LessonNoticeProps extends ComponentProps<typeof EmptyState> {
  title: string;
}

/** Says why a lesson cannot open. */
export function LessonNotice({ title, ...emptyStateProps }: LessonNoticeProps): ReactNode {
  return (
    <Screen>
      <StackHeader title={title} />
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}

/** Shown until it is known whether a lesson can open. */
export function PendingLesson({ title }: { title: string }): ReactNode {
  return (
    <Screen>
      <StackHeader title={title} />
      <View accessible role="progressbar" aria-label="Loading lesson" style={styles.skeleton}>
        <Skeleton height={200} borderRadius={radii.row} />
        {SKELETON_LINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={28} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingHorizontal: spacing.lg },
});
