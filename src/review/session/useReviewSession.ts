import { useState } from 'react';

import { playLightHaptic } from '@/device/haptics';
import { useSetting } from '@/settings/useSetting';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Grade, SavedWord } from '@/vocab/savedWord';
import { selectWords, selectWordsByLemmaId } from '@/vocab/selectors';

import { buildQueue } from '../dueWords';
import { type GradedCard, gradeWord, undoGrade } from '../grading';

export interface ReviewSession {
  /** The first is the current card. Empty when the session has ended. */
  remainingWords: SavedWord[];
  gradedCards: GradedCard[];
  isRevealed: boolean;
  revealCard: () => void;
  gradeCard: (word: SavedWord, grade: Grade) => void;
  undoLastGrade: () => void;
  /** Starts another session with the words that are due by now. */
  restartSession: () => void;
}

/** With `lemmaIds`, the first session takes only the due words among those lemmas. */
export function useReviewSession(lemmaIds?: string[]): ReviewSession {
  const dispatch = useAppDispatch();
  const dailyGoal = useSetting('dailyGoal');
  const words = useAppSelector(selectWords);
  const wordsByLemmaId = useAppSelector(selectWordsByLemmaId);
  const [queue, setQueue] = useState(() => {
    const candidates = lemmaIds ? words.filter((word) => lemmaIds.includes(word.lemmaId)) : words;
    return buildQueue(candidates, dailyGoal, new Date());
  });
  const [gradedCards, setGradedCards] = useState<GradedCard[]>([]);
  const [revealedLemmaId, setRevealedLemmaId] = useState<string | null>(null);

  const gradedLemmaIds = new Set(gradedCards.map((card) => card.word.lemmaId));
  // A link can open Word detail above the session, where a queued word may be changed or deleted.
  const remainingWords = queue
    .flatMap((word) => wordsByLemmaId.get(word.lemmaId) ?? [])
    .filter((word) => word.status === 'review' && !gradedLemmaIds.has(word.lemmaId));
  const currentLemmaId = remainingWords[0]?.lemmaId;

  return {
    remainingWords,
    gradedCards,
    isRevealed: revealedLemmaId === currentLemmaId,
    revealCard: () => setRevealedLemmaId(currentLemmaId ?? null),
    gradeCard(word, grade) {
      playLightHaptic();
      setGradedCards([...gradedCards, dispatch(gradeWord(word, grade, new Date()))]);
      setRevealedLemmaId(null);
    },
    undoLastGrade() {
      const lastCard = gradedCards.at(-1);
      if (!lastCard) return;
      dispatch(undoGrade(lastCard));
      setGradedCards(gradedCards.slice(0, -1));
      setRevealedLemmaId(lastCard.word.lemmaId);
    },
    restartSession() {
      setQueue(buildQueue(words, dailyGoal, new Date()));
      setGradedCards([]);
    },
  };
}
