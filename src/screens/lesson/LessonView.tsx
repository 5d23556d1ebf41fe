import type { ReactNode } from 'react';

import type { Lesson } from '@/api/types';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

interface LessonViewProps {
  lesson: Lesson;
  startMs?: number;
  onProgress: (progress: { lineIndex: number; lineCount: number; startMs: number }) => void;
  onComplete: () => void;
}

export function LessonView({ lesson }: LessonViewProps): ReactNode {
  return (
    <Screen>
      <StackHeader title={lesson.title} />
    </Screen>
  );
}
