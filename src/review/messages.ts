import { formatDuePhrase } from '@/vocab/dueDates';
import type { SavedWord } from '@/vocab/savedWord';

import { findNextDueAt } from './dueWords';

export function describeNextReview(words: readonly SavedWord[], now: Date): string {
  const nextDueAt = findNextDueAt(words);
  return nextDueAt === undefined
    ? 'All your words are marked as known.'
    : `Next review ${formatDuePhrase(nextDueAt, now)}.`;
}
