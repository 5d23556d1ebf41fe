import type { Lesson } from '@/api/types';

/** The next published part of the lesson's series. It skips a part that has been withdrawn. */
export function findNextPart({ seriesId, part }: Lesson, lessons: Lesson[]): Lesson | undefined {
  if (part === null) return undefined;
  const getPart = (lesson: Lesson) => lesson.part ?? 0;
  return lessons
    .filter((lesson) => lesson.seriesId === seriesId && getPart(lesson) > part)
    .sort((first, second) => getPart(first) - getPart(second))[0];
}
