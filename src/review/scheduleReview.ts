import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';

import {
  AGAIN_DELAY_MINUTES,
  EASE_RANGE,
  type Grade,
  MAX_INTERVAL_DAYS,
  type Schedule,
} from '@/vocab/savedWord';

const EASE_CHANGES: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };
/** The intervals of Good, indexed by reps, before ease applies. */
const INITIAL_INTERVALS_DAYS = [1, 3];
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;
const INTERVAL_RANGE_DAYS = { min: 1, max: MAX_INTERVAL_DAYS };

function clampValue(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, value));
}

export function getNextIntervalDays({ intervalDays, ease, reps }: Schedule, grade: Grade): number {
  if (grade === 'again') return 0;
  const goodIntervalDays = INITIAL_INTERVALS_DAYS[reps] ?? intervalDays * ease;
  const intervalDaysByGrade = {
    hard: intervalDays * HARD_MULTIPLIER,
    good: goodIntervalDays,
    easy: goodIntervalDays * EASY_MULTIPLIER,
  };
  return clampValue(intervalDaysByGrade[grade], INTERVAL_RANGE_DAYS);
}

function getDueDate(reviewedAt: Date, intervalDays: number): Date {
  if (intervalDays === 0) return addMinutes(reviewedAt, AGAIN_DELAY_MINUTES);
  // addDays would drop the fraction and follow daylight saving.
  return addMilliseconds(reviewedAt, Math.round(intervalDays * millisecondsInDay));
}

/** Returns a copy of `word` with the schedule that follows from `grade` at `now`. */
export function scheduleReview<Word extends Schedule>(word: Word, grade: Grade, now: Date): Word {
  const isLapse = grade === 'again';
  const intervalDays = getNextIntervalDays(word, grade);
  return {
    ...word,
    ease: clampValue(word.ease + EASE_CHANGES[grade], EASE_RANGE),
    intervalDays,
    dueAt: getDueDate(now, intervalDays).toISOString(),
    reps: isLapse ? 0 : word.reps + 1,
    lapses: isLapse ? word.lapses + 1 : word.lapses,
  };
}
