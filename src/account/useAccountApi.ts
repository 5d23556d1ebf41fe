import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import type { Account, CodeRequest, CodeSent, Session, VerifyRequest } from '@/api/types';
import { useApiClient } from '@/api/useApiClient';

import { accountSchema } from './accountSlice';

const codeSentSchema: z.ZodType<CodeSent> = z.object({ resendAfterSec: z.number() });
const sessionSchema: z.ZodType<Session> = z.object({ token: z.string(), account: accountSchema });

interface AccountApi {
  sendCode: (request: CodeRequest) => Promise<CodeSent>;
  verifyCode: (request: VerifyRequest) => Promise<Session>;
  getAccount: (token: string | null) => Promise<Account>;
  revokeToken: (token: string | null) => Promise<unknown>;
  deleteAccount: (token: string | null) => Promise<unknown>;
}

/** The server answers a request without a token as it does a revoked one: `not_authenticated`. */
function buildAuthConfig(token: string | null): AxiosRequestConfig {
  return token === null ? {} : { headers: { Authorization: `Bearer ${token}` } };
}

export function useAccountApi(): AccountApi {
  const apiClient = useApiClient();
  return {
    sendCode: async (request) =>
      codeSentSchema.parse((await apiClient.post('/auth/code', request)).data),
    verifyCode: async (request) =>
      sessionSchema.parse((await apiClient.post('/auth/verify', request)).data),
    getAccount: async (token) =>
      accountSchema.parse((await apiClient.get('/auth/account', buildAuthConfig(token))).data),
    revokeToken: (token) => apiClient.post('/auth/logout', undefined, buildAuthConfig(token)),
    deleteAccount: (token) =>
      apiClient.delete('/auth/account', {
        ...buildAuthConfig(token),
        // A captive portal answers 200 without deleting anything.
        validateStatus: (status) => status === 204,
      }),
  };
}
