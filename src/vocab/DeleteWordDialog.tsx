import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useShowToast } from '@/components/Toast';
import { useAppDispatch } from '@/store/hooks';
import { createThemedStyles, radii, spacing } from '@/theme';

import { wordDeleted } from './actions';
import type { SavedWord } from './savedWord';
import { WordSummary } from './WordSummary';

interface DeleteWordDialogProps {
  word: SavedWord;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteWordDialog({ word, onClose, onDeleted }: DeleteWordDialogProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  function deleteWord(): void {
    dispatch(wordDeleted({ lemmaId: word.lemmaId }));
    showToast('Word deleted');
    onClose();
    onDeleted?.();
  }

  return (
    <Dialog
      title="Delete this word?"
      message="Its note and review history will be deleted too."
      onDismiss={onClose}
    >
      <WordSummary word={word} style={styles.summary} />
      <Button label="Delete word" variant="danger" onPress={deleteWord} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.tint,
    borderRadius: radii.button,
  },
}));
