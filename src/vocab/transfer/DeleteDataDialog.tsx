import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';
import { useShowToast } from '@/components/Toast';
import { deleteLocalData } from '@/store/deleteLocalData';
import { useAppDispatch } from '@/store/hooks';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteDataDialog({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [confirmation, setConfirmation] = useState('');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  async function deleteData(): Promise<void> {
    setStatus('deleting');
    try {
      await dispatch(deleteLocalData());
      void queryClient.resetQueries();
      showToast('All local data deleted');
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Dialog
      title="Delete all local data?"
      message="Your words, notes, review history, lesson progress, settings and backups will be deleted for good, and you will be signed out. This does not cancel your subscription."
      onDismiss={onClose}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        error={status === 'failed' ? 'Some data couldn’t be deleted. Try again.' : undefined}
      />
      <Button
        label="Delete everything"
        variant="danger"
        disabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
        isBusy={status === 'deleting'}
        onPress={() => void deleteData()}
      />
      <Button
        label="Cancel"
        variant="secondary"
        disabled={status === 'deleting'}
        onPress={onClose}
      />
    </Dialog>
  );
}
