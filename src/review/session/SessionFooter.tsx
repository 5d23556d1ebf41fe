import type { ReactNode } from 'react';

import { ResultActions } from '@/components/ResultActions';
import { StepButton } from '@/components/StepButton';

import { useDueCount } from '../useDueCount';
import { GradeButtons } from './GradeButtons';
import type { ReviewSession } from './useReviewSession';

function SummaryActions({ onRestart }: { onRestart: () => void }): ReactNode {
  const hasDueCards = useDueCount() > 0;
  return (
    <ResultActions restartLabel="Review more" onRestart={hasDueCards ? onRestart : undefined} />
  );
}

export function SessionFooter({ session }: { session: ReviewSession }): ReactNode {
  const [word] = session.remainingWords;
  if (!word) return <SummaryActions onRestart={session.restartSession} />;
  if (session.isRevealed) {
    return <GradeButtons schedule={word} onGrade={(grade) => session.gradeCard(word, grade)} />;
  }
  return <StepButton label="Tap to reveal" onAdvance={session.revealCard} />;
}
