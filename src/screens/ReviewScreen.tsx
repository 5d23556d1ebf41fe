import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { ReviewOverview } from '@/review/overview/ReviewOverview';
import { useAppSelector } from '@/store/hooks';
import { selectWordCount } from '@/vocab/selectors';
import { VocabGate } from '@/vocab/VocabGate';

import { BrowseLessonsButton } from './BrowseLessonsButton';

export function ReviewScreen(): ReactNode {
  const hasWords = useAppSelector(selectWordCount) > 0;
  return (
    <Screen>
      <TabHeader title="Review" />
      <VocabGate>
        {hasWords ? (
          <ReviewOverview />
        ) : (
          <EmptyState
            icon="albums-outline"
            message="No cards yet. Each word that you save in a lesson becomes one."
          >
            <BrowseLessonsButton />
          </EmptyState>
        )}
      </VocabGate>
    </Screen>
  );
}
