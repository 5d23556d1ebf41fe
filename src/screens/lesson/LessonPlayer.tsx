import { type ReactNode, useMemo } from 'react';

import type { Lesson, Transcript } from '@/api/types';
import { LessonScaffold } from '@/player/layout/LessonScaffold';
import { TabletopKeepAwake } from '@/player/layout/TabletopKeepAwake';
import type { LessonLayout } from '@/player/layout/useLessonLayout';
import { PlaybackContext } from '@/player/PlaybackContext';
import { usePlaybackController } from '@/player/usePlaybackController';
import { VideoPane } from '@/player/video/VideoPane';
import { TranscriptStoreProvider } from '@/transcript/TranscriptStore';

import { LessonContext } from './LessonContext';
import { LessonDetails } from './LessonDetails';
import { LessonHeader } from './LessonHeader';
import { type ProgressCallbacks, ProgressReporter } from './ProgressReporter';
import { StudyPane } from './StudyPane';

export interface LessonPlayerProps extends ProgressCallbacks {
  lesson: Lesson;
  startMs?: number;
  transcript: Transcript;
  lessonLayout: LessonLayout;
}

export function LessonPlayer({
  lesson,
  startMs,
  transcript: { lines, lemmas },
  lessonLayout,
  ...progressCallbacks
}: LessonPlayerProps): ReactNode {
  const controller = usePlaybackController({ lines, startMs });
  const lemmasById = useMemo(() => new Map(lemmas.map((lemma) => [lemma.id, lemma])), [lemmas]);
  return (
    <LessonContext value={{ lesson, lines, lemmasById, lessonLayout }}>
      <PlaybackContext value={controller}>
        <TranscriptStoreProvider>
          <LessonScaffold
            lessonLayout={lessonLayout}
            header={<LessonHeader />}
            video={<VideoPane lesson={lesson} />}
            details={<LessonDetails />}
            study={<StudyPane />}
          />
        </TranscriptStoreProvider>
        <ProgressReporter {...progressCallbacks} />
        {lessonLayout.layout === 'tabletop' && <TabletopKeepAwake />}
      </PlaybackContext>
    </LessonContext>
  );
}
