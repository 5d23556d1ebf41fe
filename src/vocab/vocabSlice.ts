// These are plain reducers because createSlice would traverse and freeze every log on load.
import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { localDataDeleted } from '@/store/actions';

import {
  gradeUndone,
  type LoadFailure,
  noteChanged,
  vocabLoaded,
  vocabLoadFailed,
  vocabLoadStarted,
  wordDeleted,
  wordGraded,
  wordMarkedKnown,
  wordReturnedToReview,
  wordsImported,
  wordsSaved,
} from './actions';
import { compareStrings } from './compareStrings';
import { getSchedule, MAX_NOTE_LENGTH, type SavedWord } from './savedWord';

/** Oldest first. Unlike an object, a Map keeps its order and accepts any key, such as `__proto__`. */
export type WordsByLemmaId = ReadonlyMap<string, SavedWord>;

export type LoadState =
  | { status: 'loading' }
  | { status: 'ready'; isComplete: boolean }
  | { status: 'failed'; failure: LoadFailure };

const NO_WORDS: WordsByLemmaId = new Map();
const LOADING: LoadState = { status: 'loading' };

function compareByCreation(first: SavedWord, second: SavedWord): number {
  return (
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.lemmaId, second.lemmaId)
  );
}

function appendWords(words: WordsByLemmaId, newWords: SavedWord[]): WordsByLemmaId {
  const nextWords = new Map(words);
  for (const word of [...newWords].sort(compareByCreation)) {
    if (!nextWords.has(word.lemmaId)) nextWords.set(word.lemmaId, word);
  }
  return nextWords;
}

function updateWord(
  words: WordsByLemmaId,
  lemmaId: string,
  getChanges: (word: SavedWord) => Partial<SavedWord>,
): WordsByLemmaId {
  const word = words.get(lemmaId);
  return word ? new Map(words).set(lemmaId, { ...word, ...getChanges(word) }) : words;
}

function reduceWords(words = NO_WORDS, action: UnknownAction): WordsByLemmaId {
  if (vocabLoaded.match(action)) return appendWords(NO_WORDS, action.payload.words);
  if (wordsImported.match(action)) return appendWords(NO_WORDS, action.payload);
  if (wordsSaved.match(action)) return appendWords(words, action.payload);
  if (localDataDeleted.match(action)) return NO_WORDS;

  if (wordDeleted.match(action)) {
    const nextWords = new Map(words);
    nextWords.delete(action.payload.lemmaId);
    return nextWords;
  }
  if (noteChanged.match(action)) {
    const { lemmaId, note } = action.payload;
    return updateWord(words, lemmaId, () => ({ note: note.slice(0, MAX_NOTE_LENGTH) }));
  }
  if (wordMarkedKnown.match(action)) {
    return updateWord(words, action.payload.lemmaId, () => ({ status: 'known' }));
  }
  if (wordReturnedToReview.match(action)) {
    const { lemmaId, dueAt } = action.payload;
    return updateWord(words, lemmaId, () => ({ status: 'review', dueAt }));
  }
  if (wordGraded.match(action)) {
    const { lemmaId, schedule, log } = action.payload;
    return updateWord(words, lemmaId, ({ logs }) => ({
      ...getSchedule(schedule),
      logs: [...logs, log],
    }));
  }
  if (gradeUndone.match(action)) {
    const { lemmaId, previousSchedule, logId } = action.payload;
    if (words.get(lemmaId)?.logs.at(-1)?.id !== logId) return words;
    return updateWord(words, lemmaId, ({ logs }) => ({
      ...getSchedule(previousSchedule),
      logs: logs.slice(0, -1),
    }));
  }
  return words;
}

function reduceLoadState(loadState = LOADING, action: UnknownAction): LoadState {
  if (vocabLoadStarted.match(action)) return LOADING;
  if (vocabLoadFailed.match(action)) return { status: 'failed', failure: action.payload };
  if (vocabLoaded.match(action)) return { status: 'ready', isComplete: action.payload.isComplete };
  if (localDataDeleted.match(action)) return { status: 'ready', isComplete: true };
  return loadState;
}

export const reduceVocab = combineReducers({ loadState: reduceLoadState, words: reduceWords });
