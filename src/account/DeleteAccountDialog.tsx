import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeApiError, hasApiErrorCode } from '@/api/apiErrors';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { InlineAlert } from '@/components/InlineAlert';
import { useShowToast } from '@/components/Toast';
import { useDependencies } from '@/dependencies';
import { useAppDispatch } from '@/store/hooks';

import { signedOut } from './accountSlice';
import { useAccountApi } from './useAccountApi';

interface DeleteAccountDialogProps {
  email: string;
  onClose: () => void;
}

export function DeleteAccountDialog({ email, onClose }: DeleteAccountDialogProps): ReactNode {
  const accountApi = useAccountApi();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { tokenStorage } = useDependencies();

  function endSession(message: string): void {
    dispatch(signedOut());
    showToast(message);
    onClose();
  }

  const deletion = useMutation({
    mutationFn: async () => accountApi.deleteAccount(await tokenStorage.readToken()),
    onSuccess: () => endSession('Account deleted'),
    onError(error) {
      if (hasApiErrorCode(error, 'not_authenticated')) {
        endSession('You’ve been signed out. Sign in again to delete your account.');
      }
    },
  });

  return (
    <Dialog
      title="Delete your account?"
      message={`This permanently deletes the account for ${email}. Your saved words stay on this device. A subscription continues until you cancel it under Manage.`}
      onDismiss={() => !deletion.isPending && onClose()}
    >
      {deletion.isError && <InlineAlert message={describeApiError(deletion.error)} />}
      <Button
        label="Delete my account"
        variant="danger"
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button label="Cancel" variant="secondary" disabled={deletion.isPending} onPress={onClose} />
    </Dialog>
  );
}
