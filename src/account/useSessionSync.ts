import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasApiErrorCode } from '@/api/apiErrors';
import { useShowToast } from '@/components/Toast';
import { useDependencies } from '@/dependencies';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { selectAccount, signedOut } from './accountSlice';
import { useAccountApi } from './useAccountApi';

/** Deletes the token of a signed-out app, and signs out when the token is revoked or missing. */
export function useSessionSync(): void {
  const accountApi = useAccountApi();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { tokenStorage } = useDependencies();
  const account = useAppSelector(selectAccount);

  // Also runs at launch: the iOS keychain outlives a reinstall, and a failed deletion is repeated.
  useEffect(() => {
    if (!account) tokenStorage.deleteToken().catch(() => {});
  }, [account, tokenStorage]);

  const { error } = useQuery({
    queryKey: ['session', account?.uid],
    queryFn: async () => accountApi.getAccount(await tokenStorage.readToken()),
    enabled: account !== null,
    // The error of a previous session must not end the next one.
    gcTime: 0,
  });
  const isRevoked = hasApiErrorCode(error, 'not_authenticated');

  useEffect(() => {
    if (!isRevoked) return;
    dispatch(signedOut());
    showToast('You’ve been signed out');
  }, [dispatch, isRevoked, showToast]);
}
