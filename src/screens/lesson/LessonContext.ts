import { createContext, use } from 'react';

import type { Lemma, Lesson, TranscriptLine } from '@/api/types';
import type { LessonLayout } from '@/player/layout/useLessonLayout';

interface OpenLesson {
  lesson: Lesson;
  lines: TranscriptLine[];
  lemmasById: ReadonlyMap<string | null, Lemma>;
  lessonLayout: LessonLayout;
}

export const LessonContext = createContext<OpenLesson | null>(null);

export function useOpenLesson(): OpenLesson {
  const openLesson = use(LessonContext);
  if (!openLesson) throw new Error('useOpenLesson requires a LessonContext ancestor');
  return openLesson;
}
