import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDueCount } from '../useDueCount';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './GradeButtons';
import type { ReviewSession } from './useReviewSession';
import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ResultActions } from '@/components/ResultActions';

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
  return (
    <DoubleTapGuard>
      <Button label="Tap to reveal" onPress={session.revealCard} style={styles.revealButton} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ revealButton: { minHeight: GRADE_BUTTON_HEIGHT } });
