import axios, { type AxiosInstance } from 'axios';
import { useMemo } from 'react';

import { useDependencies } from '@/dependencies';

export const REQUEST_TIMEOUT_MS = 10_000;

/** The client sends no token, so a request identifies an account only if it adds the header. */
export function useApiClient(): AxiosInstance {
  const { apiUrl } = useDependencies();
  return useMemo(() => axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS }), [apiUrl]);
}
