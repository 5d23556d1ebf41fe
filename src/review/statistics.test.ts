import { buildSavedWord } from '@/testing/wordFactories';
import type { SavedWord } from '@/vocab/savedWord';

import { gradeWord } from './grading';
import { ReviewCalendar } from './ReviewCalendar';
import { scheduleReview } from './scheduleReview';
import { getStatistics } from './statistics';

/** Noon UTC on that day of January 2027. */
function getNoon(dayOfMonth: number): string {
  return new Date(Date.UTC(2027, 0, dayOfMonth, 12)).toISOString();
}

function gradeGood(word: SavedWord, reviewedAt: string): SavedWord {
  const now = new Date(reviewedAt);
  const { log } = gradeWord(word, 'good', now)(jest.fn());
  return { ...scheduleReview(word, 'good', now), logs: [...word.logs, log] };
}

/** A word saved at the first time and graded Good at each: its intervals are 1, 3 and 7.5 days. */
function buildReviewedWord(...reviewTimes: string[]): SavedWord {
  const [savedAt] = reviewTimes;
  return reviewTimes.reduce(gradeGood, buildSavedWord({ createdAt: savedAt, dueAt: savedAt }));
}

function computeStatistics(words: SavedWord[], time: string, calendar = new ReviewCalendar()) {
  const now = new Date(time);
  return getStatistics(calendar.countDays(new Map(words.map((word) => [word.id, word])), now), now);
}

/** Jest cannot change the process's time zone. `getUtcOffsetHours` takes an ISO timestamp. */
function mockTimeZone(getUtcOffsetHours: (timestamp: string) => number) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
    return -60 * getUtcOffsetHours(this.toISOString());
  });
}

beforeEach(() => mockTimeZone(() => 0));

describe('the streak', () => {
  test.each([
    ['counts consecutive days with a review', [1, 2], 2, 2],
    ['survives while the due cards can still be reviewed today', [1], 2, 1],
    ['survives days with nothing due, and does not count them', [1, 2, 5], 9, 3],
    ['ends after a day with a due card and no review', [1, 2], 6, 0],
    ['restarts at a late review', [1, 2, 7], 7, 1],
  ])('%s', (_, reviewDays, today, expectedDays) => {
    const word = buildReviewedWord(...reviewDays.map(getNoon));

    expect(computeStatistics([word], getNoon(today)).streakDays).toBe(expectedDays);
  });

  test('survives a day on which only some of the due cards were reviewed', () => {
    const words = [
      buildReviewedWord(getNoon(1), getNoon(2)),
      buildSavedWord({ dueAt: getNoon(1) }),
    ];

    expect(computeStatistics(words, getNoon(3)).streakDays).toBe(2);
  });

  test('survives the due date of a known word', () => {
    const word = { ...buildReviewedWord(getNoon(1)), status: 'known' };

    expect(computeStatistics([word], getNoon(9)).streakDays).toBe(1);
  });

  test('survives the days on which a word was known after it returns to review', () => {
    const returnedWord = { ...buildReviewedWord(getNoon(1)), dueAt: getNoon(9) };

    expect(computeStatistics([gradeGood(returnedWord, getNoon(9))], getNoon(9)).streakDays).toBe(2);
  });
});

test('the forecast covers seven days and counts overdue cards as due today', () => {
  const words = [2, 9, 10, 10, 15, 16].map((day) => buildSavedWord({ dueAt: getNoon(day) }));

  expect(computeStatistics(words, getNoon(9)).forecastCounts).toEqual([2, 2, 0, 0, 0, 0, 1]);
});

describe('local days', () => {
  const word = buildReviewedWord('2027-01-08T16:59:00.000Z', '2027-01-08T17:00:00.000Z');

  test('today starts at local midnight', () => {
    mockTimeZone(() => 7);

    expect(computeStatistics([word], getNoon(9)).reviewedTodayCount).toBe(1);
  });

  test('the days are counted again in a new time zone', () => {
    const calendar = new ReviewCalendar();
    computeStatistics([word], getNoon(9), calendar);

    mockTimeZone(() => 9);

    expect(computeStatistics([word], getNoon(9), calendar).reviewedTodayCount).toBe(2);
  });

  test('the day on which daylight saving ends has 25 hours', () => {
    mockTimeZone((timestamp) => (timestamp < '2027-10-31T01:00' ? 1 : 0));
    const words = [buildReviewedWord('2027-10-30T23:10:00.000Z', '2027-10-31T23:50:00.000Z')];

    expect(computeStatistics(words, '2027-10-31T23:55:00Z').reviewedTodayCount).toBe(2);
  });
});

describe('after a change to one word', () => {
  const word = buildReviewedWord(getNoon(1));
  const gradedWord = gradeGood(word, getNoon(2));

  test('an undone grade is no longer counted', () => {
    const calendar = new ReviewCalendar();
    computeStatistics([gradedWord], getNoon(2), calendar);

    expect(computeStatistics([word], getNoon(2), calendar)).toEqual({
      reviewedTodayCount: 0,
      streakDays: 1,
      forecastCounts: [1, 0, 0, 0, 0, 0, 0],
    });
  });

  test('the logs of the other words are not read again', () => {
    const calendar = new ReviewCalendar();
    const readLogs = jest.fn(() => []);
    const otherWord = Object.defineProperty(buildSavedWord(), 'logs', { get: readLogs });
    computeStatistics([word, otherWord], getNoon(2), calendar);

    computeStatistics([gradedWord, otherWord], getNoon(2), calendar);

    expect(readLogs).toHaveBeenCalledTimes(1);
  });
});
