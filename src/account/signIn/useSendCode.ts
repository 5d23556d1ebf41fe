import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CodeSent } from '@/api/types';

import { useAccountApi } from '../useAccountApi';

export interface SentCode {
  email: string;
  /** The epoch time from which the server accepts a request for another code. */
  resendAtMs: number;
}

export function useSendCode(
  onSent: (sentCode: SentCode) => void,
): UseMutationResult<CodeSent, Error, string> {
  const accountApi = useAccountApi();
  return useMutation({
    mutationFn: (email) => accountApi.sendCode({ email }),
    onSuccess: ({ resendAfterSec }, email) =>
      onSent({ email, resendAtMs: Date.now() + resendAfterSec * 1000 }),
  });
}
