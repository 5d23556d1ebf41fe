import { type ReactNode, useState } from 'react';

import { LessonPlaceholder } from './LessonPlaceholder';
import { LessonPlayer, type LessonPlayerProps } from './LessonPlayer';
import type { Transcript } from '@/api/types';
import { useTranscript } from '@/catalog/useTranscript';
import { useLessonLayout } from '@/player/layout/useLessonLayout';

type LessonViewProps = Omit<LessonPlayerProps, 'transcript' | 'lessonLayout'>;

/** An unlocked lesson. It reads `startMs` once, so another lesson or start needs a new key. */
export function LessonView(props: LessonViewProps): ReactNode {
  const lessonLayout = useLessonLayout();
  const transcriptState = useTranscript(props.lesson);
  // An edit or a withdrawal must not disturb a lesson that is being played.
  const [transcript, setTranscript] = useState<Transcript>();

  if (transcript) {
    return <LessonPlayer {...props} transcript={transcript} lessonLayout={lessonLayout} />;
  }
  if (transcriptState.status === 'ready') {
    setTranscript(transcriptState.transcript);
    return null;
  }
  return (
    <LessonPlaceholder lesson={props.lesson} state={transcriptState} lessonLayout={lessonLayout} />
  );
}
