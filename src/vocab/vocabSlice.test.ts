import type { UnknownAction } from '@reduxjs/toolkit';

import { buildReviewLogs, buildSavedWord } from '@/testing/wordFactories';

import {
  gradeUndone,
  noteChanged,
  vocabLoaded,
  wordMarkedKnown,
  wordReturnedToReview,
  wordsSaved,
} from './actions';
import { reduceVocab } from './vocabSlice';

const word = buildSavedWord({ ease: 2.2, intervalDays: 7.5, reps: 3, logs: buildReviewLogs(3) });
const { lemmaId } = word;

function getWordAfter(action: UnknownAction) {
  const state = reduceVocab(undefined, vocabLoaded({ words: [word], isComplete: true }));
  return reduceVocab(state, action).words.get(lemmaId);
}

test('marking a word known keeps every other field', () => {
  expect(getWordAfter(wordMarkedKnown({ lemmaId }))).toEqual({ ...word, status: 'known' });
});

test('returning a word to review keeps its ease, interval, reps and logs', () => {
  const dueAt = '2027-03-01T00:00:00.000Z';

  expect(getWordAfter(wordReturnedToReview({ lemmaId, dueAt }))).toEqual({ ...word, dueAt });
});

test('saving a lemma again does not replace its word', () => {
  expect(getWordAfter(wordsSaved([buildSavedWord()]))).toBe(word);
});

test('only the latest grade can be undone', () => {
  const action = gradeUndone({
    lemmaId,
    previousSchedule: buildSavedWord(),
    logId: word.logs[0].id,
  });

  expect(getWordAfter(action)).toBe(word);
});

test('a note is limited to 500 characters', () => {
  expect(getWordAfter(noteChanged({ lemmaId, note: 'a'.repeat(501) })).note).toHaveLength(500);
});
