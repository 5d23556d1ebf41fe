import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ProgressHeader } from '@/components/ProgressHeader';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { RootScreenProps } from '@/navigation/routes';
import { ReviewCard } from '@/review/session/ReviewCard';
import { SessionFooter } from '@/review/session/SessionFooter';
import { SessionSummary } from '@/review/session/SessionSummary';
import { useReviewSession } from '@/review/session/useReviewSession';
import { WriteFailureBanner } from '@/store/WriteFailureBanner';

export function ReviewSessionScreen({ route }: RootScreenProps<'ReviewSession'>): ReactNode {
  const session = useReviewSession(route.params?.lemmaIds);
  const { gradedCards, remainingWords } = session;
  const [word] = remainingWords;
  const cardCount = gradedCards.length + remainingWords.length;
  const footer = <SessionFooter session={session} />;

  if (cardCount === 0) {
    return (
      <Screen footer={footer}>
        <StackHeader title="Review" />
        <EmptyState icon="checkmark-done" message="None of these words is due for review." />
      </Screen>
    );
  }
  return (
    <Screen footer={footer}>
      <ProgressHeader
        closeLabel="Close review"
        completedCount={gradedCards.length}
        totalCount={cardCount}
      >
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          disabled={gradedCards.length === 0}
          onPress={session.undoLastGrade}
        />
      </ProgressHeader>
      <WriteFailureBanner />
      {word ? (
        <ReviewCard
          key={word.lemmaId}
          word={word}
          isRevealed={session.isRevealed}
          onReveal={session.revealCard}
        />
      ) : (
        <SessionSummary gradedCards={gradedCards} />
      )}
    </Screen>
  );
}
