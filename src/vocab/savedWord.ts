import { z } from 'zod';

import { TONES } from '@/pronunciation/tones';
import type { Migration } from '@/store/migrations';
import type { ColorName } from '@/theme';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export const GRADE_LABELS: Record<Grade, string> = {
  again: 'Again',
  hard: 'Hard',
  good: 'Good',
  easy: 'Easy',
};
export const GRADE_COLORS: Record<Grade, ColorName> = {
  again: 'danger',
  hard: 'low',
  good: 'rising',
  easy: 'high',
};
/** Again sets the interval to 0 days and makes the word due after this delay. */
export const AGAIN_DELAY_MINUTES = 10;
export const EASE_RANGE = { min: 1.3, max: 3 };
export const MAX_INTERVAL_DAYS = 36_500;
export const MAX_NOTE_LENGTH = 500;

/** For stored words and export files alike. Append one for each change to `savedWordSchema`. */
export const WORD_MIGRATIONS: Migration[] = [];

// Timestamps are always in the format of Date.toISOString, so they can be compared as strings.
const utcTimestampSchema = z.iso.datetime({ precision: 3 });
const offsetTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString())
  .pipe(utcTimestampSchema);
export const timestampSchema = z.union([utcTimestampSchema, offsetTimestampSchema]);

const intervalDaysSchema = z.number().min(0).max(MAX_INTERVAL_DAYS);
const nonNegativeIntegerSchema = z.int().min(0);

const reviewLogSchema = z.object({
  id: z.uuid(),
  savedWordId: z.uuid(),
  grade: z.enum(GRADES),
  reviewedAt: timestampSchema,
  /** The word's dueAt before this review. */
  dueAt: timestampSchema,
  prevIntervalDays: intervalDaysSchema,
  newIntervalDays: intervalDaysSchema,
});

// Compiled, because every word and log is validated at each launch.
export const savedWordSchema = z.compile(
  z.object({
    id: z.uuid(),
    lemmaId: z.string(),
    thai: z.string(),
    romanisation: z.string(),
    tones: z.array(z.enum(TONES)),
    /** The meaning that fits the source line. `pos` is its part of speech. */
    meaning: z.string(),
    pos: z.string(),
    /** Every meaning of the lemma, in dictionary order. */
    senses: z.array(z.object({ pos: z.string(), meaning: z.string() })),
    sourceLessonId: z.string(),
    sourceLineIndex: nonNegativeIntegerSchema,
    /** A copy, because a new transcriptVersion can change or renumber lines. */
    sourceLine: z.object({
      thai: z.string(),
      english: z.string(),
      startMs: nonNegativeIntegerSchema,
      startChar: nonNegativeIntegerSchema,
      endChar: nonNegativeIntegerSchema,
    }),
    note: z.string().max(MAX_NOTE_LENGTH),
    status: z.enum(['review', 'known']),
    createdAt: timestampSchema,
    ease: z.number().min(EASE_RANGE.min).max(EASE_RANGE.max),
    intervalDays: intervalDaysSchema,
    dueAt: timestampSchema,
    reps: nonNegativeIntegerSchema,
    lapses: nonNegativeIntegerSchema,
    /** Oldest first. */
    logs: z.array(reviewLogSchema),
  }),
);

export type Grade = (typeof GRADES)[number];
export type ReviewLog = z.infer<typeof reviewLogSchema>;
export type SavedWord = z.infer<typeof savedWordSchema>;

/** The fields that a grade changes. */
export type Schedule = Pick<SavedWord, 'ease' | 'intervalDays' | 'dueAt' | 'reps' | 'lapses'>;

export function getSchedule({ ease, intervalDays, dueAt, reps, lapses }: Schedule): Schedule {
  return { ease, intervalDays, dueAt, reps, lapses };
}
