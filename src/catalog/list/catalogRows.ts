import type { Lesson, Level } from '@/api/types';

import { LEVELS } from '../levels';

export type CatalogRow =
  | { type: 'heading'; key: string; level: Level; lessonCount: number }
  | { type: 'lessons'; key: string; lessons: Lesson[] };

/** A heading for each level that has lessons, then its lessons in rows of `columnCount`. */
export function buildCatalogRows(lessons: Lesson[], columnCount: number): CatalogRow[] {
  const rows: CatalogRow[] = [];
  for (const level of LEVELS) {
    const levelLessons = lessons.filter((lesson) => lesson.level === level);
    if (levelLessons.length === 0) continue;
    rows.push({ type: 'heading', key: level, level, lessonCount: levelLessons.length });
    for (let index = 0; index < levelLessons.length; index += columnCount) {
      const rowLessons = levelLessons.slice(index, index + columnCount);
      rows.push({ type: 'lessons', key: `${level}:${index}`, lessons: rowLessons });
    }
  }
  return rows;
}
