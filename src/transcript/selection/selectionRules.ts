import type { SaveResult, WordSource } from '@/vocab/saveWords';

export const MAX_SELECTED_WORD_COUNT = 50;

export function isSamePosition(first: WordSource, second: WordSource): boolean {
  return first.line.index === second.line.index && first.token.startChar === second.token.startChar;
}

/** A lemma that is selected in several positions counts once. */
export function countSelectedWords(selection: WordSource[]): number {
  return new Set(selection.map(({ lemma }) => lemma.id)).size;
}

/** Adds or removes `word`. Returns null if adding it would exceed MAX_SELECTED_WORD_COUNT. */
export function toggleSelectedWord(selection: WordSource[], word: WordSource): WordSource[] | null {
  const otherWords = selection.filter((selectedWord) => !isSamePosition(selectedWord, word));
  if (otherWords.length < selection.length) return otherWords;
  const extendedSelection = [...selection, word];
  return countSelectedWords(extendedSelection) > MAX_SELECTED_WORD_COUNT ? null : extendedSelection;
}

export function formatSaveResult({ savedCount, alreadySavedCount }: SaveResult): string {
  return alreadySavedCount === 0
    ? `Saved ${savedCount}`
    : `Saved ${savedCount}, ${alreadySavedCount} already saved`;
}
