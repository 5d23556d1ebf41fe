import { useAppSelector } from '@/store/hooks';
import { selectWords } from '@/vocab/selectors';
import { useNow } from '@/vocab/useNow';

import { findDueWords } from './dueWords';

export function useDueCount(): number {
  return findDueWords(useAppSelector(selectWords), useNow()).length;
}
