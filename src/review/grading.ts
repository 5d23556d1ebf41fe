import { randomUUID } from 'expo-crypto';

import type { AppThunk } from '@/store/createAppStore';
import { gradeUndone, wordGraded } from '@/vocab/actions';
import type { Grade, ReviewLog, SavedWord } from '@/vocab/savedWord';

import { scheduleReview } from './scheduleReview';

export interface GradedCard {
  /** The word before the grade. */
  word: SavedWord;
  log: ReviewLog;
}

export function gradeWord(word: SavedWord, grade: Grade, now: Date): AppThunk<GradedCard> {
  return (dispatch) => {
    const schedule = scheduleReview(word, grade, now);
    const log: ReviewLog = {
      id: randomUUID(),
      savedWordId: word.id,
      grade,
      dueAt: word.dueAt,
      reviewedAt: now.toISOString(),
      prevIntervalDays: word.intervalDays,
      newIntervalDays: schedule.intervalDays,
    };
    dispatch(wordGraded({ lemmaId: word.lemmaId, schedule, log }));
    return { word, log };
  };
}

export function undoGrade({ word, log }: GradedCard): ReturnType<typeof gradeUndone> {
  return gradeUndone({ lemmaId: word.lemmaId, previousSchedule: word, logId: log.id });
}
