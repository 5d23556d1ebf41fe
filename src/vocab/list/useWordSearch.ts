import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { useAppSelector } from '@/store/hooks';

import type { SavedWord } from '../savedWord';
import { selectWords } from '../selectors';
import { indexWords, searchWords, type StatusFilter } from './searchWords';

export interface WordSearch {
  query: string;
  setQuery: (query: string) => void;
  statusFilter: StatusFilter;
  setStatusFilter: (statusFilter: StatusFilter) => void;
  /** The query of `matchingWords`. It lags `query`, so that rendering rows never delays typing. */
  appliedQuery: string;
  matchingWords: SavedWord[];
}

export function useWordSearch(): WordSearch {
  const words = useAppSelector(selectWords);
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const appliedQuery = useDeferredValue(query);
  const matchingWords = useMemo(
    () => searchWords(words, appliedQuery, statusFilter),
    [words, appliedQuery, statusFilter],
  );

  useEffect(() => void indexWords(words), [words]);

  return { query, setQuery, statusFilter, setStatusFilter, appliedQuery, matchingWords };
}
