import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Lesson } from '@/api/types';
import type { TranscriptState } from '@/catalog/useTranscript';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useIsOnline } from '@/device/connectivity';
import { LessonScaffold } from '@/player/layout/LessonScaffold';
import type { LessonLayout } from '@/player/layout/useLessonLayout';
import { TranscriptSkeleton } from '@/transcript/TranscriptSkeleton';

interface LessonPlaceholderProps {
  lesson: Lesson;
  state: Exclude<TranscriptState, { status: 'ready' }>;
  lessonLayout: LessonLayout;
}

/** The lesson without its transcript: loading, unreachable or withdrawn. */
export function LessonPlaceholder({
  lesson,
  state,
  lessonLayout,
}: LessonPlaceholderProps): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const header = <StackHeader title={lesson.title} />;

  if (state.status === 'loading') {
    return (
      <LessonScaffold
        lessonLayout={lessonLayout}
        header={header}
        video={null}
        study={<TranscriptSkeleton />}
      />
    );
  }
  return (
    <Screen>
      {header}
      {state.status === 'withdrawn' ? (
        <EmptyState
          icon="archive-outline"
          message="This lesson is no longer available. Words you saved from it are still in Vocab."
        >
          <Button
            label="Back to lessons"
            onPress={() => navigation.navigate('Tabs', { screen: 'Lessons' }, { pop: true })}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          message={
            isOnline
              ? 'This lesson couldn’t be loaded'
              : 'Connect to the internet to load this lesson'
          }
        >
          <Button label="Retry" onPress={state.retry} />
        </EmptyState>
      )}
    </Screen>
  );
}
