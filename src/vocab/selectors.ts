import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/createAppStore';

import type { SavedWord } from './savedWord';
import type { LoadState, WordsByLemmaId } from './vocabSlice';

export function selectVocabStatus(state: RootState): LoadState['status'] {
  return state.vocab.loadState.status;
}

/** Empty until the status is `ready`. */
export function selectWordsByLemmaId(state: RootState): WordsByLemmaId {
  return state.vocab.words;
}

/** Oldest first. */
export const selectWords = createSelector([selectWordsByLemmaId], (words): readonly SavedWord[] =>
  Array.from(words.values()),
);

export function selectWordCount(state: RootState): number {
  return state.vocab.words.size;
}

export function selectWord(state: RootState, lemmaId: string): SavedWord | undefined {
  return state.vocab.words.get(lemmaId);
}

export function selectIsLemmaSaved(state: RootState, lemmaId: string): boolean {
  return state.vocab.words.has(lemmaId);
}
