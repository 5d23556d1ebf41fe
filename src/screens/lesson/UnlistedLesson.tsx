import type { ReactNode } from 'react';

import { useLessons } from '@/catalog/useLessons';

import { PendingLesson, UnreachableLesson, WithdrawnLesson } from './LessonNotice';

const TITLE = 'Lesson';

/** A lesson that the catalog lacks. A refresh tells a withdrawn lesson from a newly published one. */
export function UnlistedLesson(): ReactNode {
  const { refreshStatus, refreshLessons } = useLessons({ maxAgeMs: 0 });

  if (refreshStatus === 'loading') return <PendingLesson title={TITLE} />;
  if (refreshStatus === 'failed')
    return <UnreachableLesson title={TITLE} onRetry={refreshLessons} />;
  return <WithdrawnLesson title={TITLE} />;
}
