import { findDueWords } from './dueWords';
import { useAppSelector } from '@/store/hooks';
import { selectWords } from '@/vocab/selectors';
import { useNow } from '@/vocab/useNow';

export function useDueCount(): number {
  return findDueWords(useAppSelector(selectWords), useNow()).length;
}
