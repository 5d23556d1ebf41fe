import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { splitSyllables } from '@/pronunciation/paiboon';
import type { StorageEntry } from '@/store/keyValueStorage';
import type { ReviewLog, SavedWord } from '@/vocab/savedWord';
import { createWordKey, serialiseWord } from '@/vocab/storage/wordRecords';

import { TEST_NOW } from './factories';

export function buildReviewLog(overrides: Partial<ReviewLog> = {}): ReviewLog {
  const { reviewedAt = TEST_NOW.toISOString() } = overrides;
  return {
    id: randomUUID(),
    savedWordId: randomUUID(),
    grade: 'good',
    reviewedAt,
    dueAt: reviewedAt,
    prevIntervalDays: 0,
    newIntervalDays: 1,
    ...overrides,
  };
}

/**
 * A new word that is due at TEST_NOW. Its lemmaId, tones, senses and source line follow from `thai`,
 * `romanisation` and `meaning`, and its logs take its id.
 */
export function buildSavedWord(overrides: Partial<SavedWord> = {}): SavedWord {
  const {
    id = randomUUID(),
    thai = 'กาแฟ',
    romanisation = 'gaa-fɛɛ',
    meaning = 'coffee',
    pos = 'noun',
    logs = [],
  } = overrides;
  return {
    id,
    lemmaId: thai,
    thai,
    romanisation,
    tones: splitSyllables(romanisation).map((syllable) => syllable.tone),
    meaning,
    pos,
    senses: [{ pos, meaning }],
    sourceLessonId: 'cafe',
    sourceLineIndex: 1,
    sourceLine: {
      thai: `ขอ${thai}หน่อย`,
      english: `Some ${meaning}, please.`,
      startMs: 5000,
      startChar: 2,
      endChar: 2 + thai.length,
    },
    note: '',
    status: 'review',
    createdAt: TEST_NOW.toISOString(),
    ease: 2.5,
    intervalDays: 0,
    dueAt: TEST_NOW.toISOString(),
    reps: 0,
    lapses: 0,
    ...overrides,
    logs: logs.map((log) => ({ ...log, savedWordId: id })),
  };
}

/** What storage holds after `words` have been saved. */
export function buildWordEntries(words: SavedWord[]): StorageEntry[] {
  return words.flatMap((word) => serialiseWord(word, createWordKey()));
}

/** One log a minute from `firstReviewedAt`. */
export function buildReviewLogs(count: number, firstReviewedAt = TEST_NOW): ReviewLog[] {
  return Array.from({ length: count }, (_, index) =>
    buildReviewLog({ reviewedAt: addMinutes(firstReviewedAt, index).toISOString() }),
  );
}
