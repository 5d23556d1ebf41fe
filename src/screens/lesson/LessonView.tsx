import { type ReactNode, useState } from 'react';

import type { Transcript } from '@/api/types';
import { useTranscript } from '@/catalog/useTranscript';
import { StackHeader } from '@/components/StackHeader';
import { LessonScaffold } from '@/player/layout/LessonScaffold';
import { useLessonLayout } from '@/player/layout/useLessonLayout';
import { TranscriptSkeleton } from '@/transcript/TranscriptSkeleton';

import { UnreachableLesson, WithdrawnLesson } from './LessonNotice';
import { LessonPlayer, type LessonPlayerProps } from './LessonPlayer';

type LessonViewProps = Omit<LessonPlayerProps, 'transcript' | 'lessonLayout'>;

/** An unlocked lesson. It reads `startMs` once, so another lesson or start needs a new key. */
export function LessonView(props: LessonViewProps): ReactNode {
  const { title } = props.lesson;
  const lessonLayout = useLessonLayout();
  const transcriptState = useTranscript(props.lesson);
  // An edit or a withdrawal must not disturb a lesson that is being played.
  const [transcript, setTranscript] = useState<Transcript>();

  if (transcript) {
    return <LessonPlayer {...props} transcript={transcript} lessonLayout={lessonLayout} />;
  }
  switch (transcriptState.status) {
    case 'ready':
      setTranscript(transcriptState.transcript);
      return null;
    case 'loading':
      return (
        <LessonScaffold
          lessonLayout={lessonLayout}
          header={<StackHeader title={title} />}
          video={null}
          study={<TranscriptSkeleton />}
        />
      );
    case 'unreachable':
      return <UnreachableLesson title={title} onRetry={transcriptState.retry} />;
    case 'withdrawn':
      return <WithdrawnLesson title={title} />;
  }
}
