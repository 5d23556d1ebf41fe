import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import type { StatusFilter } from './searchWords';
import type { WordSearch } from './useWordSearch';

const SUBJECTS: Record<StatusFilter, string> = {
  all: 'No saved words',
  review: 'No words in review',
  known: 'No known words',
};

export function NoMatchState({ search }: { search: WordSearch }): ReactNode {
  const query = search.appliedQuery.trim();
  const subject = SUBJECTS[search.statusFilter];

  function showAllWords(): void {
    search.setQuery('');
    search.setStatusFilter('all');
  }

  return (
    <EmptyState
      icon={query === '' ? 'filter' : 'search'}
      message={
        query === ''
          ? `${subject}. Swipe left on a word to move it here.`
          : `${subject} match “${query}”.`
      }
    >
      <Button label="Show all words" onPress={showAllWords} />
    </EmptyState>
  );
}
