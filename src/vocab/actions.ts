import { createAction } from '@reduxjs/toolkit';

import type { ReviewLog, SavedWord, Schedule } from './savedWord';

export interface LoadFailure {
  /**
   * `unreadable`: storage rejected the read. `damaged`: some words are unreadable or invalid.
   * `missing`: storage has no words although the learner did not delete them.
   */
  reason: 'unreadable' | 'damaged' | 'missing';
  damagedCount: number;
  snapshot: { exportedAt: string; wordCount: number } | null;
}

export const vocabLoadStarted = createAction('vocab/loadStarted');
export const vocabLoadFailed = createAction<LoadFailure>('vocab/loadFailed');
/** `isComplete` is false if storage may hold further words that could not be read. */
export const vocabLoaded = createAction<{ words: SavedWord[]; isComplete: boolean }>(
  'vocab/loaded',
);

export const wordsSaved = createAction<SavedWord[]>('vocab/wordsSaved');
/** The payload is the whole vocabulary after the merge. */
export const wordsImported = createAction<SavedWord[]>('vocab/wordsImported');
export const wordDeleted = createAction<{ lemmaId: string }>('vocab/wordDeleted');

export const noteChanged = createAction<{ lemmaId: string; note: string }>('vocab/noteChanged');
export const wordMarkedKnown = createAction<{ lemmaId: string }>('vocab/wordMarkedKnown');
export const wordReturnedToReview = createAction<{ lemmaId: string; dueAt: string }>(
  'vocab/wordReturnedToReview',
);

export const wordGraded = createAction<{ lemmaId: string; schedule: Schedule; log: ReviewLog }>(
  'vocab/wordGraded',
);
/** Has no effect unless `logId` is the word's latest log. */
export const gradeUndone = createAction<{
  lemmaId: string;
  previousSchedule: Schedule;
  logId: string;
}>('vocab/gradeUndone');
