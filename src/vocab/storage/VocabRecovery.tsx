import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { formatCount } from '@/components/formatCount';
import { useAppDispatch } from '@/store/hooks';

import type { LoadFailure } from '../actions';
import { formatShortDate } from '../dueDates';
import { useNow } from '../useNow';
import { loadVocab, recoverVocab } from './loadVocab';

function describeFailure({ reason, damagedCount, snapshot }: LoadFailure, now: Date): string {
  const problem = {
    unreadable: 'Your saved words couldn’t be read.',
    damaged: `${formatCount(damagedCount, 'saved word')} couldn’t be read.`,
    missing: 'Your saved words are missing.',
  }[reason];
  if (!snapshot) return `${problem}\nNothing has been changed.`;
  const date = formatShortDate(snapshot.exportedAt, now);
  return `${problem}\nThis device has a backup of ${formatCount(snapshot.wordCount, 'word')} from ${date}.`;
}

export function VocabRecovery({ failure }: { failure: LoadFailure }): ReactNode {
  const dispatch = useAppDispatch();
  const now = useNow();
  return (
    <EmptyState icon="alert-circle-outline" message={describeFailure(failure, now)}>
      {failure.snapshot && (
        <Button
          label="Restore backup"
          onPress={() => void dispatch(recoverVocab({ shouldRestoreSnapshot: true }))}
        />
      )}
      <Button
        label="Retry"
        variant={failure.snapshot ? 'secondary' : 'primary'}
        onPress={() => void dispatch(loadVocab())}
      />
      {failure.reason === 'damaged' && (
        <Button
          label={failure.damagedCount === 1 ? 'Continue without it' : 'Continue without them'}
          variant="plain"
          onPress={() => void dispatch(recoverVocab({ shouldRestoreSnapshot: false }))}
        />
      )}
    </EmptyState>
  );
}
