import { buildLesson } from '@/testing/factories';

import { buildCatalogRows } from './catalogRows';

test('lessons are grouped from Beginner to Advanced, without empty levels', () => {
  const lessons = [buildLesson({ id: 'farm', level: 'advanced' }), buildLesson({ id: 'cafe' })];

  expect(buildCatalogRows(lessons, 1)).toMatchObject([
    { level: 'beginner', lessonCount: 1 },
    { lessons: [{ id: 'cafe' }] },
    { level: 'advanced', lessonCount: 1 },
    { lessons: [{ id: 'farm' }] },
  ]);
});

test('a grid keeps the order of lessons and leaves its last row short', () => {
  const lessons = ['a', 'b', 'c'].map((id) => buildLesson({ id }));

  expect(buildCatalogRows(lessons, 2)).toMatchObject([
    { lessonCount: 3 },
    { lessons: [{ id: 'a' }, { id: 'b' }] },
    { lessons: [{ id: 'c' }] },
  ]);
});
