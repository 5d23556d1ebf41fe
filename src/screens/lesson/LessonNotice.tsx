import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { useIsOnline } from '@/device/connectivity';
import { SkeletonRow } from '@/transcript/TranscriptSkeleton';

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

export function UnreachableLesson({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => void;
}): ReactNode {
  const message = useIsOnline()
    ? 'This lesson couldn’t be loaded'
    : 'Connect to the internet to load this lesson';
  return (
    <LessonNotice title={title} icon="cloud-offline-outline" message={message}>
      <Button label="Retry" onPress={onRetry} />
    </LessonNotice>
  );
}

export function WithdrawnLesson({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <LessonNotice
      title={title}
      icon="archive-outline"
      message="This lesson is no longer available. Your saved words are still in Vocab."
    >
      <Button
        label="Back to lessons"
        onPress={() => navigation.navigate('Tabs', { screen: 'Lessons' }, { pop: true })}
      />
    </LessonNotice>
  );
}

/** Shown until it is known whether a lesson can open. */
export function PendingLesson({ title }: { title: string }): ReactNode {
  return (
    <Screen>
      <StackHeader title={title} />
      <View accessible role="progressbar" aria-label="Loading lesson" style={styles.skeleton}>
        <Skeleton height={220} borderRadius={0} />
        <SkeletonRow />
        <SkeletonRow />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
});
