import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { SavedWord } from '@/vocab/savedWord';
import type { WordsByLemmaId } from '@/vocab/vocabSlice';

interface DayCounts {
  /** Grades given on the day. */
  reviewCount: number;
  /** Cards that fell due on the day and have been graded. */
  completedCount: number;
  /** Cards that fall due on the day and have not been graded. */
  pendingCount: number;
}

/** The keys are results of `getLocalDay`. */
export type CountsByDay = ReadonlyMap<number, DayCounts>;

/** The number of calendar days since 1 January 1970 in the device's time zone. */
export function getLocalDay(time: Date | string): number {
  const date = new Date(time);
  const localMs = date.getTime() - date.getTimezoneOffset() * millisecondsInMinute;
  return Math.floor(localMs / millisecondsInDay);
}

/** Totals per local day. It reads the logs only of words that changed since the previous call. */
export class ReviewCalendar {
  private readonly countsByDay = new Map<number, DayCounts>();
  private countedWords: WordsByLemmaId = new Map();
  private timezoneOffset: number | undefined;

  countDays(words: WordsByLemmaId, now: Date): CountsByDay {
    if (now.getTimezoneOffset() !== this.timezoneOffset) {
      this.timezoneOffset = now.getTimezoneOffset();
      this.countedWords = new Map();
      this.countsByDay.clear();
    }
    if (words !== this.countedWords) {
      this.countedWords.forEach((word, lemmaId) => {
        if (words.get(lemmaId) !== word) this.countWord(word, -1);
      });
      words.forEach((word, lemmaId) => {
        if (this.countedWords.get(lemmaId) !== word) this.countWord(word, 1);
      });
      this.countedWords = words;
    }
    return this.countsByDay;
  }

  private countWord(word: SavedWord, increment: 1 | -1): void {
    for (const log of word.logs) {
      this.getCounts(getLocalDay(log.reviewedAt)).reviewCount += increment;
      this.getCounts(getLocalDay(log.dueAt)).completedCount += increment;
    }
    if (word.status === 'review') this.getCounts(getLocalDay(word.dueAt)).pendingCount += increment;
  }

  private getCounts(day: number): DayCounts {
    let counts = this.countsByDay.get(day);
    if (!counts) {
      counts = { reviewCount: 0, completedCount: 0, pendingCount: 0 };
      this.countsByDay.set(day, counts);
    }
    return counts;
  }
}
