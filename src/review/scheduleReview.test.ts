import fc from 'fast-check';

import { buildSavedWord } from '@/testing/wordFactories';
import { type Grade, GRADES, savedWordSchema } from '@/vocab/savedWord';

import { scheduleReview } from './scheduleReview';

const NOW = new Date('2027-01-09T08:00:00Z');
const matureWord = buildSavedWord({ intervalDays: 10, ease: 2, reps: 4, lapses: 1 });

test.each([
  ['again', { intervalDays: 0, dueAt: '2027-01-09T08:10:00.000Z', ease: 1.8, reps: 0, lapses: 2 }],
  ['hard', { intervalDays: 12, dueAt: '2027-01-21T08:00:00.000Z', ease: 1.85, reps: 5, lapses: 1 }],
  ['good', { intervalDays: 20, dueAt: '2027-01-29T08:00:00.000Z', ease: 2, reps: 5, lapses: 1 }],
  ['easy', { intervalDays: 26, dueAt: '2027-02-04T08:00:00.000Z', ease: 2.15, reps: 5, lapses: 1 }],
])('%s changes the schedule of a mature word and nothing else', (grade, expectedSchedule) => {
  expect(scheduleReview(matureWord, grade, NOW)).toEqual({ ...matureWord, ...expectedSchedule });
});

test.each([
  ['hard', '2027-01-10T08:00:00.000Z'],
  ['good', '2027-01-10T08:00:00.000Z'],
  ['easy', '2027-01-10T15:12:00.000Z'],
])('%s schedules a new word for %s', (grade, expectedDueAt) => {
  expect(scheduleReview(buildSavedWord(), grade, NOW).dueAt).toBe(expectedDueAt);
});

test('the second Good gives three days', () => {
  const word = buildSavedWord({ reps: 1, intervalDays: 1 });

  expect(scheduleReview(word, 'good', NOW).intervalDays).toBe(3);
});

test('Good after a lapse starts again at one day', () => {
  const lapsedWord = scheduleReview(matureWord, 'again', NOW);

  expect(scheduleReview(lapsedWord, 'good', NOW).intervalDays).toBe(1);
});

test('an interval is at most 36,500 days', () => {
  const word = buildSavedWord({ reps: 12, intervalDays: 30_000 });

  expect(scheduleReview(word, 'easy', NOW).intervalDays).toBe(36_500);
});

describe('for any sequence of grades', () => {
  function assertAfterEachGrade(assertWord) {
    const grades = fc.array(fc.constantFrom<Grade>(...GRADES), { maxLength: 60, size: 'max' });
    const property = fc.property(grades, (gradeSequence) => {
      let word = buildSavedWord();
      for (const grade of gradeSequence) {
        word = scheduleReview(word, grade, NOW);
        assertWord(word, grade);
      }
    });
    // Random sequences rarely reach the limits, and runs of one grade do.
    const examples = GRADES.map((grade) => [Array(60).fill(grade)]);
    fc.assert(property, { seed: 4, examples });
  }

  test('ease stays within 1.3 and 3', () => {
    assertAfterEachGrade((word) => {
      expect(word.ease).toBeGreaterThanOrEqual(1.3);
      expect(word.ease).toBeLessThanOrEqual(3);
    });
  });

  test('every grade but Again gives at least one day', () => {
    assertAfterEachGrade((word, grade) => {
      expect(word.dueAt >= '2027-01-10T08:00:00.000Z').toBe(grade !== 'again');
    });
  });

  test('the word stays valid for storage', () => {
    assertAfterEachGrade((word) => expect(savedWordSchema.safeParse(word).error).toBeUndefined());
  });
});
