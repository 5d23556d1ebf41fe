import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WordSource } from '@/vocab/saveWords';

import { isSamePosition } from './selection/selectionRules';

type Sheet = { kind: 'word'; word: WordSource } | { kind: 'options' };

/** What the learner has done in one visit to a lesson. It is not stored. */
export interface TranscriptViewState {
  isFocusOn: boolean;
  revealedLineIndexes: number[];
  /** Null outside Select mode. */
  selection: WordSource[] | null;
  sheet: Sheet | null;
  /** The lemmas saved in this visit, for the review that the end of the lesson offers. */
  savedLemmaIds: string[];
}

const initialState: TranscriptViewState = {
  isFocusOn: false,
  revealedLineIndexes: [],
  selection: null,
  sheet: null,
  savedLemmaIds: [],
};

export const transcriptSlice = createSlice({
  name: 'transcript',
  initialState,
  reducers: {
    focusToggled(state) {
      state.isFocusOn = !state.isFocusOn;
      state.revealedLineIndexes = [];
    },
    lineRevealed(state, action: PayloadAction<number>) {
      state.revealedLineIndexes.push(action.payload);
    },
    selectionChanged(state, action: PayloadAction<WordSource[] | null>) {
      state.selection = action.payload;
      state.sheet = null;
    },
    sheetChanged(state, action: PayloadAction<Sheet | null>) {
      state.sheet = action.payload;
    },
    lemmasSaved(state, action: PayloadAction<string[]>) {
      state.savedLemmaIds.push(...action.payload);
    },
  },
});

export const { focusToggled, lemmasSaved, lineRevealed, selectionChanged, sheetChanged } =
  transcriptSlice.actions;

export function selectIsEnglishHidden(state: TranscriptViewState, lineIndex: number): boolean {
  return state.isFocusOn && !state.revealedLineIndexes.includes(lineIndex);
}

export function selectIsSelecting(state: TranscriptViewState): boolean {
  return state.selection !== null;
}

export function selectIsSelected(state: TranscriptViewState, word: WordSource): boolean {
  return state.selection?.some((selectedWord) => isSamePosition(selectedWord, word)) ?? false;
}
