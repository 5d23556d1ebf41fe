import { randomUUID } from 'expo-crypto';

import type { Lemma, Token, TranscriptLine } from '@/api/types';
import type { AppThunk } from '@/store/createAppStore';

import { wordsSaved } from './actions';
import { listSenses } from './listSenses';
import type { SavedWord } from './savedWord';
import { selectIsLemmaSaved } from './selectors';
import { waitForVocabLoad } from './storage/loadVocab';

const INITIAL_EASE = 2.5;

export interface WordSource {
  lemma: Lemma;
  token: Token;
  line: TranscriptLine;
}

export interface SaveResult {
  savedCount: number;
  alreadySavedCount: number;
  savedLemmaIds: string[];
}

function createSavedWord({ lemma, token, line }: WordSource, now: Date): SavedWord {
  const senses = listSenses(lemma);
  const { meaning, pos } = senses[token.meaningIndex] ?? senses[0] ?? { ...lemma, meaning: '' };
  return {
    id: randomUUID(),
    lemmaId: lemma.id,
    thai: lemma.thai,
    romanisation: lemma.romanisation,
    tones: lemma.tones,
    meaning,
    pos,
    senses,
    sourceLessonId: line.lessonId,
    sourceLineIndex: line.index,
    sourceLine: {
      thai: line.thai,
      english: line.english,
      startMs: line.startMs,
      startChar: token.startChar,
      endChar: token.endChar,
    },
    note: '',
    status: 'review',
    createdAt: now.toISOString(),
    ease: INITIAL_EASE,
    intervalDays: 0,
    dueAt: now.toISOString(),
    reps: 0,
    lapses: 0,
    logs: [],
  };
}

/**
 * Saves each lemma once, from its first source, after the vocabulary has loaded. Resolves to null
 * and saves nothing if the load failed.
 */
export function saveWords(sources: WordSource[]): AppThunk<Promise<SaveResult | null>> {
  return async (dispatch, getState) => {
    const isReady = await dispatch(waitForVocabLoad());
    if (!isReady) return null;

    const uniqueSources = sources.filter(
      ({ lemma }, index) => sources.findIndex((source) => source.lemma.id === lemma.id) === index,
    );
    const now = new Date();
    const newWords = uniqueSources
      .filter(({ lemma }) => !selectIsLemmaSaved(getState(), lemma.id))
      .map((source) => createSavedWord(source, now));
    if (newWords.length > 0) dispatch(wordsSaved(newWords));

    return {
      savedCount: newWords.length,
      alreadySavedCount: uniqueSources.length - newWords.length,
      savedLemmaIds: newWords.map((word) => word.lemmaId),
    };
  };
}
