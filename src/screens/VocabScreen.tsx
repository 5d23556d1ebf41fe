import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { formatCount } from '@/components/formatCount';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useAppSelector } from '@/store/hooks';
import { WordBrowser } from '@/vocab/list/WordBrowser';
import { WordListSkeleton } from '@/vocab/list/WordListSkeleton';
import { selectWordCount } from '@/vocab/selectors';
import { VocabGate } from '@/vocab/VocabGate';

import { BrowseLessonsButton } from './BrowseLessonsButton';

export function VocabScreen(): ReactNode {
  const wordCount = useAppSelector(selectWordCount);
  const hasWords = wordCount > 0;
  return (
    <Screen>
      <TabHeader title="Vocab" caption={hasWords ? formatCount(wordCount, 'word') : undefined} />
      <VocabGate skeleton={<WordListSkeleton />}>
        {hasWords ? (
          <WordBrowser />
        ) : (
          <EmptyState
            icon="bookmark-outline"
            message="No saved words yet. Tap a word in a lesson to save it."
          >
            <BrowseLessonsButton />
          </EmptyState>
        )}
      </VocabGate>
    </Screen>
  );
}
