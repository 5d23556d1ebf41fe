import { compareStrings } from './compareStrings';
import { getSchedule, MAX_NOTE_LENGTH, type ReviewLog, type SavedWord } from './savedWord';

export interface MergeSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Incoming notes left out because both notes together exceed MAX_NOTE_LENGTH. */
  skippedNoteCount: number;
}

function mergeNotes(currentNote: string, incomingNote: string): string {
  if (currentNote.includes(incomingNote)) return currentNote;
  if (incomingNote.includes(currentNote)) return incomingNote;
  const joinedNote = `${currentNote}\n${incomingNote}`;
  return joinedNote.length <= MAX_NOTE_LENGTH ? joinedNote : currentNote;
}

function findNewLogs(currentWord: SavedWord, incomingWord: SavedWord): ReviewLog[] {
  const currentLogIds = new Set(currentWord.logs.map((log) => log.id));
  return incomingWord.logs
    .filter((log) => !currentLogIds.has(log.id))
    .map((log) => ({ ...log, savedWordId: currentWord.id }));
}

function getLastReviewedAt(word: SavedWord): string {
  return word.logs.at(-1)?.reviewedAt ?? '';
}

/**
 * Combines two copies of a lemma: all logs, both notes, and the schedule and status of the copy
 * reviewed last. Returns `currentWord` itself if `incomingWord` adds nothing.
 */
export function mergeWord(currentWord: SavedWord, incomingWord: SavedWord): SavedWord {
  const note = mergeNotes(currentWord.note, incomingWord.note);
  const newLogs = findNewLogs(currentWord, incomingWord);
  if (newLogs.length === 0) {
    return note === currentWord.note ? currentWord : { ...currentWord, note };
  }

  const isIncomingNewer = getLastReviewedAt(incomingWord) > getLastReviewedAt(currentWord);
  const newerWord = isIncomingNewer ? incomingWord : currentWord;
  const logs = [...currentWord.logs, ...newLogs].sort((first, second) =>
    compareStrings(first.reviewedAt, second.reviewedAt),
  );
  return { ...currentWord, ...getSchedule(newerWord), status: newerWord.status, note, logs };
}

/** Merges by lemmaId. No current word is removed. */
export function mergeWords(
  currentWords: readonly SavedWord[],
  incomingWords: readonly SavedWord[],
): { words: SavedWord[]; summary: MergeSummary } {
  const wordsByLemmaId = new Map(currentWords.map((word) => [word.lemmaId, word]));
  const summary = { addedCount: 0, updatedCount: 0, unchangedCount: 0, skippedNoteCount: 0 };

  for (const incomingWord of incomingWords) {
    const currentWord = wordsByLemmaId.get(incomingWord.lemmaId);
    const mergedWord = currentWord ? mergeWord(currentWord, incomingWord) : incomingWord;
    wordsByLemmaId.set(mergedWord.lemmaId, mergedWord);

    if (!currentWord) summary.addedCount += 1;
    else if (mergedWord === currentWord) summary.unchangedCount += 1;
    else summary.updatedCount += 1;
    if (!mergedWord.note.includes(incomingWord.note)) summary.skippedNoteCount += 1;
  }
  return { words: Array.from(wordsByLemmaId.values()), summary };
}
