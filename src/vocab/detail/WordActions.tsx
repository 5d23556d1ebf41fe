import { type ReactNode, useState } from 'react';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';

import { DeleteWordDialog } from '../DeleteWordDialog';
import type { SavedWord } from '../savedWord';
import { useKnownToggle } from '../useKnownToggle';

const STATUS_DESCRIPTIONS: Record<SavedWord['status'], string> = {
  review: 'Pauses reviews and keeps the history',
  known: 'Makes it due now and keeps the history',
};

interface WordActionsProps {
  word: SavedWord;
  onDeleted?: () => void;
}

export function WordActions({ word, onDeleted }: WordActionsProps): ReactNode {
  const { label, icon, toggleKnown } = useKnownToggle(word);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          isImmediate
          icon={icon}
          label={label}
          description={STATUS_DESCRIPTIONS[word.status]}
          onPress={toggleKnown}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          label="Delete"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </ListCard>
      {isDeleteDialogOpen && (
        <DeleteWordDialog
          word={word}
          onClose={() => setIsDeleteDialogOpen(false)}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
