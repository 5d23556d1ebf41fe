import { compareStrings } from '@/vocab/compareStrings';
import type { SavedWord } from '@/vocab/savedWord';

export function findDueWords(words: readonly SavedWord[], now: Date): SavedWord[] {
  const timestamp = now.toISOString();
  return words.filter((word) => word.status === 'review' && word.dueAt <= timestamp);
}

/** The cards of one session: at most `dailyGoal` due words, oldest due first. */
export function buildQueue(words: readonly SavedWord[], dailyGoal: number, now: Date): SavedWord[] {
  return findDueWords(words, now)
    .sort((first, second) => compareStrings(first.dueAt, second.dueAt))
    .slice(0, dailyGoal);
}

/** The earliest dueAt of the words in review, if there are any. */
export function findNextDueAt(words: readonly SavedWord[]): string | undefined {
  let nextDueAt: string | undefined;
  for (const { status, dueAt } of words) {
    if (status === 'review' && (nextDueAt === undefined || dueAt < nextDueAt)) nextDueAt = dueAt;
  }
  return nextDueAt;
}
