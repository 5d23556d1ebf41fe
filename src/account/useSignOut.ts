import { useShowToast } from '@/components/Toast';
import { useDependencies } from '@/dependencies';
import { useAppDispatch } from '@/store/hooks';

import { signedOut } from './accountSlice';
import { useAccountApi } from './useAccountApi';

/** Signs out on the device at once, whether or not the server can be reached. */
export function useSignOut(): () => Promise<void> {
  const accountApi = useAccountApi();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { tokenStorage } = useDependencies();

  return async () => {
    const token = await tokenStorage.readToken().catch(() => null);
    dispatch(signedOut());
    showToast('Signed out');
    await accountApi.revokeToken(token).catch(() => {});
  };
}
