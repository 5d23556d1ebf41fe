import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';

import { formatDueDate } from './dueDates';
import type { SavedWord } from './savedWord';

export function formatWordStatus(word: SavedWord, now: Date): string {
  return word.status === 'known' ? 'Known' : formatDueDate(word.dueAt, now);
}

export function DueBadge({ word, now }: { word: SavedWord; now: Date }): ReactNode {
  const isDue = word.status === 'review' && word.dueAt <= now.toISOString();
  return <Badge label={formatWordStatus(word, now)} isEmphasised={isDue} />;
}
